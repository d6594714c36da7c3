{% extends "layout.html" %}
{% block heading %}Account deleted{% endblock %}
{% block content %}
<p>As you asked, we’ve deleted your Pindesk account, with your name, email and mobile number. Any upcoming bookings are cancelled, and past ones no longer show who made them.</p>
<p>You’re welcome to register again at any time.</p>
{% endblock %}
