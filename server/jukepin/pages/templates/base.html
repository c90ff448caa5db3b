<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="theme-color" media="(prefers-color-scheme: light)" content="#d9e3f8">
  <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#14213f">
  <title>{% block title %}{% endblock %} · Jukepin</title>
  <link rel="icon" href="/static/mark.svg" type="image/svg+xml">
  <link rel="stylesheet" href="/static/pages.css">
  <link rel="stylesheet" href="/static/components.css">
</head>
<body>
  <main class="{% block layout %}{% endblock %}">
    <p class="brand"><img src="/static/mark.svg" alt="" width="33" height="44">Jukepin</p>
    {% block content %}{% endblock %}
    <footer>{% block footer %}<a href="/privacy">Privacy</a>{% endblock %}</footer>
  </main>
</body>
</html>
