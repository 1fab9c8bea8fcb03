{% extends "inbox/base.html" %}
{% block title %}Inbox ({{ page.counts_by_state["open"] }}){% endblock %}
{% block head %}
  <script type="module" src="{{ url_for('inbox.static', filename='inbox.js') }}"></script>
{% endblock %}
{% block body %}
  {# Every button submits this form. The token differs in each response, so it stays outside <main>, whose children inbox.js compares. #}
  <form id="action-form" method="post">
    <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
  </form>
  <header class="row page-header">
    <img src="{{ url_for('inbox.static', filename='icon.svg') }}" alt="Hitzontzi" width="32" height="32">
    <h1>Inbox</h1>
    <span id="connection-status" class="badge" role="status" data-socket-path="{{ socket_path }}">Connecting…</span>
    <span class="muted account">{{ current_user.email }}</span>
    <button class="button" form="action-form" formaction="{{ url_for('inbox.authentication.sign_out_maintainer') }}">Sign out</button>
  </header>
  <main>
    <div class="row filters">
      <nav class="segments" aria-label="State">
        {% for state in states %}
          <a href="{{ build_url(state=state, page=none) }}" aria-current="{{ (state == query.state) | tojson }}">
            {{ state | capitalize }} <span class="count">{{ "{:,}".format(page.counts_by_state[state]) }}</span>
          </a>
        {% endfor %}
      </nav>
      <nav class="segments" aria-label="Category">
        {% for category in (none,) + categories %}
          <a href="{{ build_url(category=category, page=none) }}" aria-current="{{ (category == query.category) | tojson }}">{{ (category or "all") | capitalize }}</a>
        {% endfor %}
      </nav>
    </div>
    {% for suggestion in page.suggestions %}
      {% include "inbox/suggestion.html" %}
    {% else %}
      <section class="card empty">
        <h2>No {{ query.state }} suggestions{{ " in this category" if query.category }}</h2>
        <p class="muted">{{ "New messages appear here as they arrive." if query.state == "open" else "Messages that you mark as resolved appear here." }}</p>
      </section>
    {% endfor %}
    {% if page.page_count > 1 %}
      <nav class="pagination" aria-label="Pages">
        {% if page.number > 1 %}
          <a class="button" rel="prev" href="{{ build_url(page=page.number - 1) }}">Newer</a>
        {% endif %}
        <span class="muted">Page {{ page.number }} of {{ page.page_count }}</span>
        {% if page.number < page.page_count %}
          <a class="button" rel="next" href="{{ build_url(page=page.number + 1) }}">Older</a>
        {% endif %}
      </nav>
    {% endif %}
  </main>
{% endblock %}
