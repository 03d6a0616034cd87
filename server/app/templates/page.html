<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{{ self.title() }} · Rodestein</title>
  <style nonce="{{ nonce }}">{% include "page.css" %}</style>
</head>
<body>
  <main>
    <p class="brand"><span aria-hidden="true">{% include "mark.svg" %}</span>Rodestein</p>
    <div class="card">
      {% block icon %}{% endblock %}
      <h1>{% block title %}{% endblock %}</h1>
      {% block content %}{% endblock %}
    </div>
  </main>
</body>
</html>
