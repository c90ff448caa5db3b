{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}Sign in{% endblock %}

{% block content %}
{% call ui.header("Welcome back") %}Sign in and pick what plays next.{% endcall %}
{% call ui.form("/auth/sign-in") %}
  {{ ui.email_field() }}
  {{ ui.current_password_field() }}
  <button class="button">Sign in</button>
{% endcall %}
<p class="alternative">New to Jukepin? <a href="/auth/register{{ authorization_query }}">Register</a></p>
{% endblock %}
