{% extends "base.html" %}
{% block content %}
<article class="card">
  <div class="banner">
    <div>
      <p>{{ estate.name }}</p>
      <h1>{{ invite.guest_name }}</h1>
    </div>
    <img src="{{ url_for('static', filename=invite.visitor_kind ~ '.webp') }}" alt="" width="56" height="56" />
  </div>
  <img class="qr" src="{{ qr_image_uri }}" alt="QR code to show at the gate" width="216" height="216" />
  <p class="overline">Passcode</p>
  <p class="passcode">{{ invite.code }}</p>
  <dl class="details">
    <dt>Status</dt>
    <dd><span class="pill {{ status }}">{{ status | capitalize }}</span></dd>
    <dt>Visiting</dt>
    <dd>{{ invite.host_name }} · {{ invite.unit_label }}</dd>
    <dt>Valid</dt>
    <dd>{{ visit_window }}</dd>
    <dt>Entries</dt>
    <dd>{{ "Single" if invite.type == "single" else "Multiple" }}</dd>
  </dl>
</article>
<p class="hint">
  {% if status == "upcoming" %}This pass isn't valid right now. From the start time above, show{% else %}Show{% endif %}
  the QR code at the gate, or tell the guard the passcode.
</p>
{% endblock %}
