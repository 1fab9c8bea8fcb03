<article class="card suggestion">
  <header class="row">
    <span class="badge {{ suggestion.category }}">{{ suggestion.category | capitalize }}</span>
    <time class="muted" datetime="{{ suggestion.created_at_utc.isoformat(timespec='seconds') }}">{{ suggestion.created_at_utc.strftime("%Y-%m-%d %H:%M UTC") }}</time>
  </header>
  <p class="body" dir="auto">{{ suggestion.body }}</p>
  {% if suggestion.screenshot_filename %}
    {% set screenshot_url = url_for(".get_screenshot", filename=suggestion.screenshot_filename) %}
    <a class="screenshot" href="{{ screenshot_url }}"><img src="{{ screenshot_url }}" alt="Attached screenshot" loading="lazy"></a>
  {% endif %}
  {% if suggestion.device_info %}
    <dl class="device-info">
      <div><dt>App version</dt><dd>{{ suggestion.device_info.appVersion }}</dd></div>
      <div><dt>System</dt><dd>{{ suggestion.device_info.operatingSystem }}</dd></div>
      <div><dt>Model</dt><dd>{{ suggestion.device_info.model }}</dd></div>
      <div><dt>Language</dt><dd>{{ suggestion.device_info.language }}</dd></div>
    </dl>
  {% endif %}
  <footer class="row">
    {% if suggestion.is_resolved %}
      <button class="button tonal" form="action-form" formaction="{{ build_url('.reopen_suggestion', id=suggestion.id) }}">Reopen</button>
    {% else %}
      <button class="button tonal" form="action-form" formaction="{{ build_url('.resolve_suggestion', id=suggestion.id) }}">Mark resolved</button>
    {% endif %}
    <button class="button error" form="action-form" formaction="{{ build_url('.delete_suggestion', id=suggestion.id) }}" data-confirmation="Delete this suggestion permanently?">Delete</button>
  </footer>
</article>
