<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    {% block head %}{% endblock %}
    <title>{{ self.heading() }} · Pindesk</title>
    <style>{% include "page.css" %}</style>
  </head>
  <body>
    <header>{% include "logo.svg" %} Pindesk</header>
    <main>
      {% block icon %}{% endblock %}
      <h1>{% block heading %}{% endblock %}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
