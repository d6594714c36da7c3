{% extends "layout.html" %}
{% block heading %}You missed check-in{% endblock %}
{% block content %}
<p>{% include "booking_no_show/summary.txt" %}</p>
{% include "booking_list.html" %}
<p>{% include "booking_no_show/hint.txt" %}</p>
{% endblock %}
