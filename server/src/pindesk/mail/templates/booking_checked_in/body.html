{% extends "layout.html" %}
{% block heading %}You’re checked in{% endblock %}
{% block content %}
<p>{% include "booking_checked_in/summary.txt" %}</p>
{% include "booking_list.html" %}
<p>{% include "booking_checked_in/hint.txt" %}</p>
{% endblock %}
