{% extends "page.html" %}
{% block title %}{{ title.format(language) }}{% endblock %}
{% block content %}
<p>{{ message.format(language) }}</p>
<a class="button" href="{{ app_url }}{{ app_path }}">{{ texts.OPEN_ANNOUNCEMENT.format(language) }}</a>
<p style="margin: 16px 0 0; text-align: center"><a href="{{ landing_url }}">{{ texts.GET_APP.format(language) }}</a></p>
{% endblock %}
