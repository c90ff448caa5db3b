{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}Create your account{% endblock %}

{% block content %}
{% call ui.header(self.title()) %}You are a minute from your first track.{% endcall %}
{% call ui.form("/auth/register") %}
  {{ ui.field("display_name", "Display name", autocomplete="nickname", autocapitalize="words", dir="auto") }}
  {{ ui.email_field() }}
  {{ ui.new_password_field("Password") }}
  <button class="button">Create account</button>
{% endcall %}
<p class="alternative">Already registered? <a href="/auth/sign-in{{ authorization_query }}">Sign in</a></p>
{% endblock %}
