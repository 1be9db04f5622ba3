{% extends "base.html" %}
{% block title %}Payment{% endblock %}
{% block content %}
<article class="card message">
  {% if is_paid %}
  <h1>Payment received</h1>
  <p>Go back to Gatepost to see your receipt.</p>
  {% else %}
  <h1>Go back to Gatepost</h1>
  <p>The app shows where your payment stands.</p>
  {% endif %}
</article>
{% endblock %}
