{% extends "base.html" %}
{% set headings = {
  "used": "This pass has been used",
  "expired": "This pass has expired",
  "cancelled": "This pass was cancelled",
  "unknown": "We can't find this pass",
} %}
{% block content %}
<article class="card message">
  <img src="{{ url_for('static', filename='ticket.webp') }}" alt="" width="96" height="96" />
  <h1>{{ headings[status] }}</h1>
  <p>Ask your host to send you a new one.</p>
</article>
{% endblock %}
