{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}We’ll be right back{% endblock %}

{% block content %}
{% call ui.outcome("cloud-off", self.title(), "credit") %}
  Jukepin is having trouble on our side. Wait a moment, then reload this page.
{% endcall %}
{% endblock %}
