{% extends "page.html" %}
{% block icon %}
<svg class="icon success" viewBox="0 0 24 24" aria-hidden="true"><path d="m4 13 5 5L20 6" /></svg>
{% endblock %}
{% block title %}{{ text.saved_title }}{% endblock %}
{% block content %}
<p>{{ text.saved_message }} <strong>{{ email }}</strong>.</p>
{% endblock %}
