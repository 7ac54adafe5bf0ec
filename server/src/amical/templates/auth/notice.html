{% extends "page.html" %}
{% block title %}{{ title.format(language) }}{% endblock %}
{% block content %}
<p>{{ message.format(language) }}</p>
<a class="button" href="{{ app_url }}sign-in">{{ texts.OPEN_APP.format(language) }}</a>
{% endblock %}
