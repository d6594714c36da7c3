{% extends "layout.html" %}
{% from "macros.html" import render_icon, render_password_field %}
{% block icon %}{{ render_icon("lock") }}{% endblock %}
{% block heading %}Choose a new password{% endblock %}
{% block content %}
{% set password_errors = {
  "string_too_short": "Use at least 8 characters.",
  "string_too_long": "Use at most 128 characters.",
  "weak_password": "Include at least one letter and one digit.",
} %}
<p>You’ll be signed out of Pindesk on every phone.</p>
<form method="post" action="reset-password">
  <input type="hidden" name="token" value="{{ token }}">
  {{ render_password_field("password", "New password", "new-password",
    hint="At least 8 characters, with a letter and a digit.", error_message=password_errors.get(error_type)) }}
  {{ render_password_field("confirmation", "Type it again", "new-password",
    error_message="The two passwords don’t match." if error_type == "confirmation_mismatch") }}
  <button class="button">Save password</button>
</form>
{% endblock %}
