{% extends "page.html" %}
{% block title %}{{ texts.DELETED_TITLE.format(language) }}{% endblock %}
{% block content %}
<p>{{ texts.DELETED_MESSAGE.format(language) }}</p>
{% endblock %}
