{% extends "layout.html" %}
{% from "macros.html" import render_footnote %}
{% block heading %}Password changed{% endblock %}
{% block content %}
<p>Your Pindesk password has been changed. Use the new one the next time you sign in.</p>
{{ render_footnote("Wasn’t you? Tap Forgot password in the app straight away, and tell your workplace administrator.") }}
{% endblock %}
