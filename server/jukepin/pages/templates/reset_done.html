{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}Password changed{% endblock %}

{% block content %}
{% call ui.outcome("done", self.title(), "success") %}
  Open the Jukepin app and sign in with your new password.
{% endcall %}
{% endblock %}
