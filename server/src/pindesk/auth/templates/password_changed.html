{% extends "layout.html" %}
{% from "macros.html" import render_icon, render_open_app_button %}
{% block icon %}{{ render_icon("check") }}{% endblock %}
{% block heading %}Password changed{% endblock %}
{% block content %}
<p>Sign in to Pindesk on your phone with your new password.</p>
{{ render_open_app_button() }}
{% endblock %}
