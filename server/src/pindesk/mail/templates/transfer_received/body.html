{% extends "layout.html" %}
{% block heading %}A desk for you{% endblock %}
{% block content %}
<p>{{ sender_name }} has handed this booking over to you. If you don’t need it, cancel it in My bookings.</p>
{% include "booking_list.html" %}
<p>{% include "check_in_hint.txt" %}</p>
{% endblock %}
