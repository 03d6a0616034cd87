{% extends "page.html" %}
{% block title %}Development inbox{% endblock %}
{% block content %}
<style>
  main { max-width: 44rem; }
  article { margin-top: 16px; padding-top: 16px; border-top: 1px solid var(--border); }
  h2 { font-size: 1.0625rem; }
  a { color: var(--primary); font-weight: 600; }
  pre { margin: 12px 0; padding: 12px; border-radius: 10px; background: var(--inset); white-space: pre-wrap; }
</style>
<p>The development server's mail appears here, newest first, and is sent nowhere.</p>
{% for message in messages %}
<article>
  <h2>{{ message.subject }}</h2>
  <p>To {{ message.to }}{% if message.reply_to %} · Reply to {{ message.reply_to }}{% endif %}</p>
  <pre>{{ message.text }}</pre>
  {% if message.link %}<a href="{{ message.link }}">Open the link</a>{% endif %}
</article>
{% else %}
<article>No mail yet. Create an account or request a quote in the app.</article>
{% endfor %}
{% endblock %}
