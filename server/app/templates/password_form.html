{% extends "page.html" %}
{% block title %}{{ text.form_title }}{% endblock %}
{% block content %}
<form method="post">
  {# Password managers store the new password under this field's value. #}
  <div class="field">
    <label for="email">{{ text.email_label }}</label>
    <input id="email" value="{{ email }}" autocomplete="username" readonly>
  </div>
  <div class="field">
    <label for="password">{{ text.password_label }}</label>
    <input id="password" name="password" type="password" autocomplete="new-password"
      autocapitalize="none" autocorrect="off" spellcheck="false" autofocus
      required minlength="{{ min_length }}"
      aria-describedby="password-note" {% if problem %}aria-invalid="true"{% endif %}>
    {% if problem %}
    <p id="password-note" role="alert">{{ text[problem] }}</p>
    {% else %}
    <p id="password-note">{{ text.password_hint }}</p>
    {% endif %}
  </div>
  <label class="checkbox"><input id="reveal" type="checkbox">{{ text.show_password }}</label>
  <button id="save">{{ text.submit }}</button>
</form>
<script nonce="{{ nonce }}">
  const form = document.forms[0];
  const { password, reveal, save } = form.elements;
  reveal.addEventListener('change', () => (password.type = reveal.checked ? 'text' : 'password'));
  // A second tap would find the link consumed and hide that the first one succeeded.
  form.addEventListener('submit', () => (save.disabled = true));
  window.addEventListener('pageshow', () => (save.disabled = false));
</script>
{% endblock %}
