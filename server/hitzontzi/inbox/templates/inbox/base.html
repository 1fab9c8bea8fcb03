<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %} · Hitzontzi</title>
    <link rel="icon" href="{{ url_for('inbox.static', filename='icon.svg') }}">
    <link rel="stylesheet" href="{{ url_for('inbox.static', filename='inbox.css') }}">
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
