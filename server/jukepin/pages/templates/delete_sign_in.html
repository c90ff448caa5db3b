{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}Delete your account{% endblock %}

{% block content %}
{% call ui.header(self.title(), overline="Step 1 of 2") %}
  Sign in first. Nothing is deleted until you confirm on the next page.
{% endcall %}
{% call ui.form("/auth/delete-account") %}
  {{ ui.email_field() }}
  {{ ui.current_password_field() }}
  <button class="button">Continue</button>
{% endcall %}
{% endblock %}
