{% extends "inbox/base.html" %}
{% block title %}{{ title }}{% endblock %}
{% block body %}
  <main class="card dialog">
    <h1>{{ title }}</h1>
    <p>{{ message }}</p>
    <a class="button primary" href="{{ url_for('inbox.suggestions.list_suggestions') }}">Back to the inbox</a>
  </main>
{% endblock %}
