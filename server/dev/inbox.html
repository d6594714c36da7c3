<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Pindesk development inbox</title>
  <style>
    body { max-width: 720px; margin: 32px auto; padding: 0 16px; background: #f5f6f5; color: #101310; font: 16px/1.5 system-ui, sans-serif; }
    article { margin: 16px 0; padding: 20px 24px; background: #fff; border-radius: 16px; }
    input { box-sizing: border-box; width: 100%; padding: 12px 16px; border: 1px solid #e0e0e0; border-radius: 12px; font: inherit; }
    h2 { margin: 0; font-size: 18px; }
    small { color: #5c635c; }
    pre { margin: 12px 0 0; font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }
    a { color: #1b7230; }
  </style>
  <h1>Development inbox</h1>
  <form><input type="search" name="to" value="{{ recipient_filter }}" placeholder="Filter by recipient" aria-label="Filter by recipient"></form>
  {% for message in messages %}
  <article>
    <h2>{{ message.subject or "SMS" }}</h2>
    <small>To {{ message.to }}</small>
    <pre>{{ message.text | urlize }}</pre>
  </article>
  {% else %}
  <article>No messages. Emails and SMS codes appear here, newest first, when you reload.</article>
  {% endfor %}
</html>
