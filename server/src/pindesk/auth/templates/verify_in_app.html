{% extends "layout.html" %}
{% from "macros.html" import render_icon, render_verification_form %}
{% set app_url = "pindesk://verify-email?token=" ~ token %}
{% block head %}<meta http-equiv="refresh" content="0; url={{ app_url }}">{% endblock %}
{% block icon %}{{ render_icon("mail") }}{% endblock %}
{% block heading %}Verify your email{% endblock %}
{% block content %}
<p>Open Pindesk on this phone to finish.</p>
<a class="button" href="{{ app_url }}">Open Pindesk</a>
<details>
  <summary>Use your password instead</summary>
  {{ render_verification_form(token) }}
</details>
{% endblock %}
