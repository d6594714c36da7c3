{% extends "layout.html" %}
{% block heading %}Welcome to Pindesk{% endblock %}
{% block content %}
<p>Your email and mobile number are verified, and your account is ready.</p>
<p>Open the app, pick your days and tap a green desk on the floor plan. When you arrive, scan the code on the desk to check in.</p>
{% endblock %}
