{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}Check your e-mail{% endblock %}

{% block content %}
{% call ui.header(self.title(), overline="Step 2 of 3") %}
  If <strong><bdi>{{ values.get("email", "") }}</bdi></strong> has an account, a code is on its way.
{% endcall %}
{% call ui.form("/auth/password-reset/code") %}
  {{ ui.hidden_field("email") }}
  {{ ui.field("code", "%d-digit code"|format(RESET_CODE_LENGTH), autocomplete="one-time-code", inputmode="numeric", hint="It works for %d minutes. Check your spam folder too."|format(RESET_CODE_LIFETIME_MIN)) }}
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
