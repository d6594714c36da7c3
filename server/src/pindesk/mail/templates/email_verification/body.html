{% extends "layout.html" %}
{% from "macros.html" import render_button, render_footnote %}
{% block heading %}Verify your email{% endblock %}
{% block content %}
<p>Confirm that this is your work email to finish creating your Pindesk account.</p>
{{ render_button("Verify email", public_url ~ "/verify-email?token=" ~ secret) }}
{{ render_footnote("The link works once, for 24 hours. If you didn’t register, you can ignore this email.") }}
{% endblock %}
