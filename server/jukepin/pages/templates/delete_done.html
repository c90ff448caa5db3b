{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}Account deleted{% endblock %}

{% block content %}
{% call ui.outcome("done", self.title(), "success") %}
  Your profile and history are gone, and you are logged out everywhere. Thanks for the music.
{% endcall %}
{% endblock %}
