<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#1b7a30">
  <title>{% block title %}{% endblock %} · Amical</title>
  <link rel="icon" href="/static/icon.svg">
  <link rel="stylesheet" href="/static/page.css">
  {% block head %}{% endblock %}
</head>
<body>
  {% block body %}
  <header class="banner">
    {% block brand %}
    <a class="brand" href="/?language={{ language }}"><img src="/static/icon.svg" width="40" height="40" alt="">Amical</a>
    {% endblock %}
  </header>
  <main class="card" style="max-width: {% block width %}440px{% endblock %}">
    <h1>{{ self.title() }}</h1>
    {% block content %}{% endblock %}
  </main>
  {% endblock %}
  <footer>
    {% for path, label in footer_links.items() %}
    <a href="{{ path }}?language={{ language }}">{{ label.format(language) }}</a>
    {% endfor %}
  </footer>
</body>
</html>
