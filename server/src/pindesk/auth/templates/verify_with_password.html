{% extends "layout.html" %}
{% from "macros.html" import render_icon, render_verification_form %}
{% block icon %}{{ render_icon("mail") }}{% endblock %}
{% block heading %}Verify your email{% endblock %}
{% block content %}
{% if error and error.retry_after_seconds %}
  {% set minutes = (error.retry_after_seconds / 60) | round(method="ceil") | int %}
  {% set error_message = "Too many attempts. Try again in %d %s." % (minutes, "minute" if minutes == 1 else "minutes") %}
{% elif error %}
  {% set error_message = "That isn’t the password you registered with." %}
{% endif %}
<p>To confirm it’s you, enter the password you chose when you registered.</p>
{{ render_verification_form(token, error_message) }}
{% endblock %}
