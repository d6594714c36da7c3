{% macro render_icon(name, tone="success") %}
{% set paths = {
  "check": "M4.5 12.5l5 5 10-11",
  "clock": "M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20zM12 6.5V12l3.5 2.5",
  "alert": "M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20zM12 7.5v5M12 16.4v.1",
  "lock": "M6 10h12a2 2 0 0 1 2 2v7a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2v-7a2 2 0 0 1 2-2zM7.5 10V7a4.5 4.5 0 0 1 9 0v3M12 14.5v2",
  "mail": "M4 4.5h16a2 2 0 0 1 2 2v11a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2v-11a2 2 0 0 1 2-2zM2.5 7.5l9.5 6 9.5-6",
} %}
<div class="icon {{ tone }}" aria-hidden="true">
  <svg viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="1.75" stroke-linecap="round" stroke-linejoin="round">
    <path d="{{ paths[name] }}"/>
  </svg>
</div>
{% endmacro %}

{% macro render_password_field(name, label, autocomplete, hint=none, error_message=none) %}
<label for="{{ name }}">{{ label }}</label>
<input id="{{ name }}" name="{{ name }}" type="password" autocomplete="{{ autocomplete }}" required
  {% if error_message or hint %}aria-describedby="{{ name }}-message"{% endif %}
  {% if error_message %}aria-invalid="true"{% endif %}>
{% if error_message %}
<p id="{{ name }}-message" class="field-message" role="alert">{{ error_message }}</p>
{% elif hint %}
<p id="{{ name }}-message" class="field-message">{{ hint }}</p>
{% endif %}
{% endmacro %}

{% macro render_verification_form(token, error_message=none) %}
<form method="post" action="verify-email">
  <input type="hidden" name="token" value="{{ token }}">
  {{ render_password_field("password", "Password", "current-password",
    hint="Forgotten it? Register again in the app with the same email.", error_message=error_message) }}
  <button class="button">Verify email</button>
</form>
{% endmacro %}

{% macro render_open_app_button() %}
<a class="button phone-only" href="pindesk://open">Open Pindesk</a>
{% endmacro %}
