{% extends "layout.html" %}
{% block heading %}Time changed{% endblock %}
{% block content %}
<p>Your booking was for {{ previous_start }}–{{ previous_end }}. Here is its new time.</p>
{% include "booking_list.html" %}
{% endblock %}
