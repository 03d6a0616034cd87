{% extends "page.html" %}
{% block icon %}
<svg class="icon warning" viewBox="0 0 24 24" aria-hidden="true">
  <circle cx="12" cy="12" r="10" /><path d="M12 6v6l4 3" />
</svg>
{% endblock %}
{% block title %}{{ text.invalid_title }}{% endblock %}
{% block content %}
<p>{{ text.invalid_message }}</p>
{% endblock %}
