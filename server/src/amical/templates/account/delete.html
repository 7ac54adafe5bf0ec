{% extends "page.html" %}
{% block title %}{{ texts.DELETION_TITLE.format(language) }}{% endblock %}
{% block content %}
<ul>
  {% for consequence in texts.DELETION_CONSEQUENCES %}
  <li>{{ consequence.format(language) }}</li>
  {% endfor %}
</ul>
<form method="post" action="/delete-account?language={{ language }}">
  <label for="email">{{ texts.EMAIL.format(language) }}</label>
  <input id="email" name="email" inputmode="email" autocomplete="username" autocapitalize="none" spellcheck="false" value="{{ email }}" required>
  <label for="password">{{ texts.PASSWORD.format(language) }}</label>
  <input id="password" name="password" type="password" autocomplete="current-password" required{{ " autofocus" if error }}>
  {% if error %}
  <p class="error" role="alert">{{ error }}</p>
  {% endif %}
  <button class="button destructive">{{ texts.DELETION_ACTION.format(language) }}</button>
</form>
<p class="hint">{{ texts.FORGOTTEN_PASSWORD_HINT.format(language) }} <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.</p>
{% endblock %}
