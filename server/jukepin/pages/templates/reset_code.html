{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}Check your e-mail{% endblock %}

{% block content %}
{% call ui.header(self.title(), overline="Step 2 of 3") %}
  If this address has an account, we’ve sent it a code:
  <strong class="account">{{ values.get("email", "") }}</strong>
{% endcall %}
{% call ui.form("/auth/password-reset/code") %}
  {{ ui.hidden_field("email") }}
  {{ ui.field("code", "%d-digit code"|format(RESET_CODE_LENGTH), autocomplete="one-time-code", inputmode="numeric", hint="Valid for %d minutes. Check spam too."|format(RESET_CODE_LIFETIME_MIN)) }}
  <button class="button">Continue</button>
{% endcall %}
<div class="alternative">
  {% call ui.form("/auth/password-reset/resend") %}
    {{ ui.hidden_field("email") }}
    <p>No code? <button>Send a new one</button></p>
  {% endcall %}
  <a href="/auth/password-reset{{ authorization_query }}">Use another e-mail</a>
</div>
{% endblock %}
