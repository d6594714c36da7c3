{% import "parts.html" as parts %}
<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ self.heading() }}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #F5F6F5;">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
      style="max-width: 520px; color: #101310; font: 16px/24px 'Noto Sans', -apple-system, 'Segoe UI', Roboto, Arial, sans-serif;">
      <tr>
        <td style="padding: 0 4px 16px; font-size: 20px; font-weight: 700;">
          <img src="cid:{{ logo_content_id }}" alt="" width="36" height="36" style="margin-right: 6px; vertical-align: middle;">
          <span style="vertical-align: middle;">Pindesk</span>
        </td>
      </tr>
      <tr>
        <td style="padding: 28px 24px 12px; background: #FFFFFF; border-radius: 16px; word-break: break-word;">
          <h1 style="margin: 0 0 16px; font-size: 24px; line-height: 30px;">{% block heading %}{% endblock %}</h1>
          <p>Hi {{ name }},</p>
          {% block content %}{% endblock %}
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 4px; color: #5C635C; font-size: 12px; line-height: 16px;">
          Sent by Pindesk, your workplace’s desk booking app.
        </td>
      </tr>
    </table>
  </body>
</html>
