{% extends "layout.html" %}
{% from "macros.html" import render_icon, render_open_app_button %}
{% set headings = {
  "linkExpired": "This link has expired",
  "linkUsed": "This link has already been used",
  "linkInvalid": "This link doesn’t work",
} %}
{% set is_email_verified = purpose == "emailVerification" and code == "linkUsed" %}
{% block icon %}
{% if is_email_verified %}
{{ render_icon("check") }}
{% else %}
{{ render_icon("clock" if code == "linkExpired" else "alert", tone="warning") }}
{% endif %}
{% endblock %}
{% block heading %}{{ headings[code] }}{% endblock %}
{% block content %}
{% if is_email_verified %}
<p>Your email is verified. Carry on in Pindesk on your phone.</p>
{% elif purpose == "emailVerification" %}
<p>For a new link, open Pindesk on your phone and tap <strong>Resend</strong>. Each link works for 24 hours.</p>
{% else %}
<p>For a new link, open Pindesk on your phone and tap <strong>Forgot password</strong>. Each link works once, for 1 hour.</p>
{% endif %}
{{ render_open_app_button() }}
{% endblock %}
