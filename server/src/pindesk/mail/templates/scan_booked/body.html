{% extends "layout.html" %}
{% block heading %}The desk is yours{% endblock %}
{% block content %}
<p>Your booking is confirmed and you’re checked in. If you leave early, release the desk in My bookings.</p>
{% include "booking_list.html" %}
{% endblock %}
