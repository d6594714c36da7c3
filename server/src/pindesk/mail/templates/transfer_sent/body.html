{% extends "layout.html" %}
{% block heading %}Desk handed over{% endblock %}
{% block content %}
<p>This booking now belongs to {{ recipient_name }}.</p>
{% include "booking_list.html" %}
{% endblock %}
