{% from "icons.html" import icon %}

{% macro banner(text, tone, icon_name) %}
<p class="banner tone-{{ tone }}" role="{{ 'status' if tone == 'success' else 'alert' }}">
  {{ icon(icon_name) }}<span>{{ text }}</span>
</p>
{% endmacro %}

{# The call body is the lead paragraph. The page's notice or error follows it. #}
{% macro header(title, overline=none) %}
<header>
  {% if overline %}<p class="overline">{{ overline }}</p>{% endif %}
  <h1>{{ title }}</h1>
  <p class="lead">{{ caller() }}</p>
</header>
{% if notice %}{{ banner(notice, "success", "check") }}{% endif %}
{% if error_message and status_code in (429, 503) %}
{{ banner(error_message, "credit", "clock") }}
{% elif error_message %}
{{ banner(error_message, "danger", "alert") }}
{% endif %}
{% endmacro %}

{# `novalidate` leaves each field's rules and messages to the server's form models. #}
{% macro form(action) %}
<form method="post" action="{{ action }}" novalidate>
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
  {% for name, value in authorization_fields.items() %}
  <input type="hidden" name="{{ name }}" value="{{ value }}">
  {% endfor %}
  {{ caller() }}
</form>
{% endmacro %}

{% macro hidden_field(name) %}
<input type="hidden" name="{{ name }}" value="{{ values.get(name, '') }}">
{% endmacro %}

{# Further keyword arguments become attributes of the input. A password is never echoed. #}
{% macro field(name, label, type="text", hint=none) %}
{% set error = field_errors.get(name) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <input id="{{ name }}" name="{{ name }}" type="{{ type }}" required{{ kwargs|xmlattr }}
    {%- if type != "password" %} value="{{ values.get(name, '') }}"{% endif %}
    {%- if error or hint %} aria-describedby="{{ name }}-description"{% endif %}
    {%- if error %} aria-invalid="true"{% endif %}
    {%- if error and name == field_errors|first %} autofocus{% endif %}>
  {% if error %}
  <p class="field-error" id="{{ name }}-description" role="alert">{{ icon("alert") }}<span>{{ error }}</span></p>
  {% elif hint %}
  <p class="field-hint" id="{{ name }}-description">{{ hint }}</p>
  {% endif %}
</div>
{% endmacro %}

{% macro email_field() %}
{{ field("email", "E-mail", type="email", autocomplete="username", autocapitalize="none", spellcheck="false") }}
{% endmacro %}

{% macro current_password_field() %}
{{ field("password", "Password", type="password", autocomplete="current-password") }}
<a class="field-link" href="/auth/password-reset{{ authorization_query }}">Forgot password?</a>
{% endmacro %}

{% macro new_password_field(label) %}
{{ field("password", label, type="password", autocomplete="new-password", minlength=PASSWORD_MIN_LENGTH, hint="At least %d characters."|format(PASSWORD_MIN_LENGTH)) }}
{% endmacro %}

{% macro fact(icon_name, title, tone="accent") %}
<li class="tone-{{ tone }}">{{ icon(icon_name) }}<p><strong>{{ title }}</strong> {{ caller() }}</p></li>
{% endmacro %}

{% macro outcome(icon_name, title, tone) %}
<section class="outcome tone-{{ tone }}">
  <div class="outcome-icon">{{ icon(icon_name) }}</div>
  <h1>{{ title }}</h1>
  <p class="lead">{{ caller() }}</p>
</section>
{% endmacro %}
