{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}This link doesn’t work{% endblock %}

{% block content %}
{% call ui.outcome("link-off", self.title(), "credit") %}
  It is incomplete or didn’t come from Jukepin. Close this page and tap Sign in or Register in the app.
{% endcall %}
{% endblock %}
