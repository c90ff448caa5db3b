{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}Nothing was deleted{% endblock %}

{% block content %}
{% call ui.outcome("account", self.title(), "accent") %}
  Your account and credits are just as you left them. You can close this page.
{% endcall %}
{% endblock %}
