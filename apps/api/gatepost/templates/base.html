<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="format-detection" content="telephone=no" />
    <title>{% block title %}Gate pass{% endblock %} · Gatepost</title>
    <link rel="icon" href="{{ url_for('static', filename='logo.svg') }}" />
    <link rel="stylesheet" href="{{ url_for('static', filename='page.css') }}" />
  </head>
  <body>
    <header class="brand">
      <img src="{{ url_for('static', filename='logo.svg') }}" alt="" width="36" height="36" />
      Gatepost
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
