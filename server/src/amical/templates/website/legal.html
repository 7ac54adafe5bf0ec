{% extends "page.html" %}
{% set contact_link %}<a href="mailto:{{ operator_email }}">{{ operator_email }}</a>{% endset %}
{% block width %}720px{% endblock %}
