{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}That didn’t go through{% endblock %}

{% block content %}
{% call ui.outcome("alert", self.title(), "danger") %}
  The form was too long or arrived damaged. Go back, check what you typed and send it again.
{% endcall %}
{% endblock %}
