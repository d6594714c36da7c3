{% extends "layout.html" %}
{% from "macros.html" import render_button, render_footnote %}
{% block heading %}Reset your password{% endblock %}
{% block content %}
<p>We’ve had a request to reset your Pindesk password.</p>
{{ render_button("Choose a new password", public_url ~ "/reset-password?token=" ~ secret) }}
{{ render_footnote("The link works once, for 1 hour. If you didn’t ask for it, ignore this email and your password stays the same.") }}
{% endblock %}
