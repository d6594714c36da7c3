{% extends "layout.html" %}
{% block heading %}{{ "Booking" if bookings | length == 1 else "Bookings" }} cancelled{% endblock %}
{% block content %}
<p>{% include "booking_cancelled/reason.txt" %}</p>
{% if note %}
<p style="padding: 12px 16px; background: #FFF3D6; border-radius: 12px; color: #7D5100;">Reason: {{ note }}</p>
{% endif %}
{% include "booking_list.html" %}
{% endblock %}
