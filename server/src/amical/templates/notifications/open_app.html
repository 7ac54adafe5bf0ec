{% extends "page.html" %}
{% block title %}{{ title.format(language) }}{% endblock %}
{% block content %}
<p>{{ message.format(language) }}</p>
<a id="app-link" class="button" href="{{ app_url }}{{ app_path }}">{{ action.format(language) }}</a>
<script nonce="{{ nonce }}">document.getElementById("app-link").click();</script>
{% endblock %}
