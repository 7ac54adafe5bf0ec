{% extends "page.html" %}

{% macro draw_crest(initials, color) %}
<svg viewBox="0 0 48 54">
  <path d="M24 1l22 7v19c0 13-9 21-22 26C11 48 2 40 2 27V8z" fill="{{ color }}"/>
  <path d="M24 1l22 7v19c0 13-9 21-22 26z" opacity=".14"/>
  <path d="M24 5l18.5 6v16c0 10.5-7.5 17.5-18.5 22C13 44.5 5.5 37.5 5.5 27V11z" fill="none" stroke="#ffffff" opacity=".5"/>
  <text x="24" y="31" fill="#ffffff" font-size="12" font-weight="700" text-anchor="middle">{{ initials }}</text>
</svg>
{% endmacro %}

{% block title %}{{ texts.TITLE.format(language) }}{% endblock %}

{% block head %}
<meta name="description" content="{{ texts.SUMMARY.format(language) }}">
<meta property="og:title" content="Amical · {{ self.title() }}">
<meta property="og:description" content="{{ texts.SUMMARY.format(language) }}">
<link rel="stylesheet" href="/static/landing.css">
{% endblock %}

{% block body %}
{% set other_language = "en" if language == "fr" else "fr" %}
<header class="pitch">
  <nav class="container">
    {{ self.brand() }}
    <a class="language" href="/?language={{ other_language }}" lang="{{ other_language }}">{{ texts.OTHER_LANGUAGE.format(language) }}</a>
  </nav>
  <div class="container hero">
    <div class="illustration" aria-hidden="true">
      <svg viewBox="0 0 100 100"><circle cx="50" cy="50" r="49"/><path d="M-22 50h144"/></svg>
      <div class="fixture">
        <div>{{ draw_crest("ESM", "#2157be") }}<b>ES Montreuil</b>U13 A</div>
        <div class="kickoff">{{ texts.SATURDAY.format(language) }}<b>10:30</b></div>
        <div>{{ draw_crest("FCV", "#c62a2f") }}<b>FC Vincennes</b>U13 B</div>
        <div class="badge">{{ texts.MATCH_CONFIRMED.format(language) }}</div>
      </div>
    </div>
    <div>
      <h1>{{ texts.HEADLINE_HTML.format(language) | safe }}</h1>
      <p>{{ texts.SUMMARY.format(language) }}</p>
      <div class="stores">
        {% for label, url in store_links if url %}
        <a class="button" href="{{ url }}">{{ label.format(language) }}</a>
        {% else %}
        <a class="button" href="{{ app_url }}">{{ open_app_label.format(language) }}</a>
        {% endfor %}
      </div>
    </div>
  </div>
</header>
<main class="container">
  <section class="steps">
    <h2>{{ texts.STEPS_TITLE.format(language) }}</h2>
    <ol>
      {% for title, description in texts.STEPS %}
      <li class="card">
        <h3>{{ title.format(language) }}</h3>
        <p>{{ description.format(language) }}</p>
      </li>
      {% endfor %}
    </ol>
  </section>
  <section class="privacy">
    <h2>{{ texts.PRIVACY_TITLE.format(language) }}</h2>
    <p>{{ texts.PRIVACY_MESSAGE.format(language) }}</p>
  </section>
</main>
{% endblock %}
