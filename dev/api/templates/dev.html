{% extends "base.html" %}
{% block title %}Development{% endblock %}
{% block content %}
<meta http-equiv="refresh" content="5" />
<style>
  body { max-width: 720px; }
  h1 { margin: 24px 0 12px; font-size: 20px; }
  .card p { padding: 10px 16px; }
  .card p + p { border-top: 1px solid var(--border); }
</style>
<h1>Test logins</h1>
<section class="card">
  {% for login in logins %}
  <p><b>{{ login.name }}</b>, {{ login.role }}: {{ login.phone }} or {{ login.email }}</p>
  {% endfor %}
</section>
<h1>Sent messages</h1>
<section class="card">
  {% for message in messages %}
  <p><b>{{ message.channel }} to {{ message.recipient }}</b> {{ message.title }}<br />{{ message.body | urlize }}</p>
  {% else %}
  <p>Nothing yet. Ask for a sign-in code in the app, and it appears here.</p>
  {% endfor %}
</section>
{% endblock %}
