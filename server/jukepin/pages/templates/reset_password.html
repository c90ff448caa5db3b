{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}Set a new password{% endblock %}

{% block content %}
{% call ui.header(self.title(), overline="Step 3 of 3") %}Saving it logs you out on every device.{% endcall %}
{% call ui.form("/auth/password-reset/password") %}
  {# Password managers ignore type="hidden" when they look for the account to update. #}
  <input hidden name="email" autocomplete="username" value="{{ values.get('email', '') }}">
  {{ ui.hidden_field("code") }}
  {{ ui.new_password_field("New password") }}
  <button class="button">Save password</button>
{% endcall %}
{% endblock %}
