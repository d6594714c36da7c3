{% extends "layout.html" %}
{% from "macros.html" import render_icon, render_open_app_button %}
{% block icon %}{{ render_icon("check") }}{% endblock %}
{% block heading %}Email verified{% endblock %}
{% block content %}
{% if is_mobile_verified %}
<p>Your account is ready. Go back to Pindesk on your phone to book a desk.</p>
{% else %}
<p>One step left: go back to Pindesk on your phone and enter the code we texted you.</p>
{% endif %}
{{ render_open_app_button() }}
{% endblock %}
