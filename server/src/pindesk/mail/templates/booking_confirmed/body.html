{% extends "layout.html" %}
{% block heading %}You’re booked{% endblock %}
{% block content %}
<p>Your booking is confirmed.</p>
{% include "booking_list.html" %}
<p>{% include "check_in_hint.txt" %}</p>
{% endblock %}
