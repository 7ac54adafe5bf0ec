{% extends "page.html" %}
{% block title %}{{ texts.RESET_ACTION.format(language) }}{% endblock %}
{% block content %}
<p>{{ texts.RESET_FORM_MESSAGE.format(language) }}</p>
<form method="post" action="/auth/reset-password/submit?language={{ language }}">
  <input type="hidden" name="token" value="{{ token }}">
  <label for="password">{{ texts.NEW_PASSWORD.format(language) }}</label>
  <input id="password" name="password" type="password" autocomplete="new-password" required autofocus>
  {% if error %}
  <p class="error" role="alert">{{ error }}</p>
  {% endif %}
  <button class="button">{{ texts.SAVE_PASSWORD.format(language) }}</button>
</form>
{% endblock %}
