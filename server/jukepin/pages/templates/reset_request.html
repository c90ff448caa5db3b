{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}Reset your password{% endblock %}

{% block content %}
{% call ui.header(self.title(), overline="Step 1 of 3") %}We’ll e-mail you a code to set a new one.{% endcall %}
{% call ui.form("/auth/password-reset") %}
  {{ ui.email_field() }}
  <button class="button">Send code</button>
{% endcall %}
{% if authorization_query %}
<p class="alternative">Remembered it? <a href="/auth/sign-in{{ authorization_query }}">Sign in</a></p>
{% endif %}
{% endblock %}
