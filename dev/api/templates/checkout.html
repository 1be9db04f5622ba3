{% extends "base.html" %}
{% block title %}Test checkout{% endblock %}
{% block content %}
<style>
  .brand { display: none; }
  .summary { display: grid; gap: 6px; justify-items: center; padding: 24px 20px 8px; text-align: center; }
  .summary .pill { margin-bottom: 10px; font-weight: 700; }
  .summary h1 { font-size: 36px; line-height: 44px; }
  .actions { display: grid; gap: 12px; margin-top: 20px; }
  button { min-height: 52px; padding: 8px 20px; border: 0; border-radius: 99px; background: var(--surface); color: var(--foreground); font: 800 16px "Nunito Sans", system-ui, sans-serif; cursor: pointer; }
  button[value="success"] { background: #0b7a3e; color: #fff; }
  button[value="notCompleted"] { background: none; color: var(--accent-text); }
  button:active { opacity: 0.8; }
</style>
<article class="card">
  <div class="summary">
    <span class="pill upcoming">Test checkout · no money moves</span>
    <p>Pay {{ estate.name }}</p>
    <h1>{{ estate.format_amount(checkout.amount_minor) }}</h1>
  </div>
  <dl class="details">
    <dt>For</dt>
    <dd>{{ checkout.description }}</dd>
    <dt>Reference</dt>
    <dd>{{ checkout.reference }}</dd>
    <dt>Card</dt>
    <dd>Test card •••• 4242</dd>
  </dl>
</article>
<form class="actions">
  <button value="success">Pay {{ estate.format_amount(checkout.amount_minor) }}</button>
  <button value="failed">Decline the card</button>
  <button value="notCompleted">Leave without paying</button>
</form>
<p class="hint" role="alert" hidden>That didn't go through. Try again.</p>
<script>
  const returnUrl = {{ checkout.return_url | tojson }};
  document.querySelector("form").addEventListener("submit", async (event) => {
    event.preventDefault();
    const response = await fetch("/dev/payments/{{ checkout.reference }}", {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ status: event.submitter.value }),
    }).catch(() => null);
    if (!response?.ok) {
      document.querySelector(".hint").hidden = false;
      return;
    }
    // The browser preview frames this page, and cannot observe its navigation.
    parent.postMessage(returnUrl, "*");
    location.replace(returnUrl);
  });
</script>
{% endblock %}
