{% extends "inbox/base.html" %}
{% block title %}Sign in{% endblock %}
{% block body %}
  <main>
    <form class="card dialog" method="post">
      <img src="{{ url_for('inbox.static', filename='icon.svg') }}" alt="" width="48" height="48">
      <h1>Hitzontzi inbox</h1>
      <p class="muted">Sign in with your maintainer account.</p>
      {% if has_failed %}
        <p class="error" role="alert">The email or password is incorrect.</p>
      {% endif %}
      <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
      <div>{{ form.email.label }} {{ form.email(autocomplete="username", autofocus=true) }}</div>
      <div>{{ form.password.label }} {{ form.password(autocomplete="current-password") }}</div>
      <button class="button primary">Sign in</button>
    </form>
  </main>
{% endblock %}
