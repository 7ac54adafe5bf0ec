{% extends "page.html" %}
{% block title %}{{ texts.VERIFICATION_TITLE.format(language) }}{% endblock %}
{% block content %}
<form method="post" action="/auth/verify/submit?language={{ language }}">
  <input type="hidden" name="token" value="{{ token }}">
  <button class="button">{{ texts.VERIFICATION_ACTION.format(language) }}</button>
</form>
<script nonce="{{ nonce }}">document.forms[0].submit();</script>
{% endblock %}
