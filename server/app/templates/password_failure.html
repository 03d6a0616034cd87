{% extends "page.html" %}
{% block icon %}
<svg class="icon warning" viewBox="0 0 24 24" aria-hidden="true">
  <circle cx="12" cy="12" r="10" /><path d="M12 7v6M12 16v1" />
</svg>
{% endblock %}
{% block title %}{{ text.failure_title }}{% endblock %}
{% block content %}
<p>{{ text.failure_message }}</p>
{% endblock %}
