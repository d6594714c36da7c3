{# The parts of an email's content. parts.txt defines the same macros for plain text. #}
{% from "phrases.txt" import describe_timezone %}

{% macro render_paragraph(text, reason=none) %}
<p>{{ text }}</p>
{% if reason %}
<p style="padding: 12px 16px; background: #FFF3D6; border-radius: 12px; color: #7D5100;">Reason: {{ reason }}</p>
{% endif %}
{% endmacro %}

{% macro render_footnote(text) %}
<p style="color: #5C635C; font-size: 14px; line-height: 20px;">{{ text }}</p>
{% endmacro %}

{% macro render_link(label, url) %}
<p style="margin: 24px 0;">
  <a href="{{ url }}"
    style="display: inline-block; padding: 14px 28px; background: #62C268; border-radius: 999px; color: #07230B; font-weight: 600; text-align: center; text-decoration: none;">{{ label }}</a>
</p>
{% endmacro %}

{% macro render_bookings(bookings, timezone) %}
{% for date, date_bookings in bookings | groupby("date") %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-bottom: 8px;">
  <tr>
    <td style="padding: 12px 16px; background: #F5F6F5; border-radius: 12px; line-height: 22px;">
      <strong>{{ date | format_date }}</strong>
      {% for booking in date_bookings %}
      <div style="margin-top: 6px;">
        Desk {{ booking.desk_label }} · <span style="white-space: nowrap;">{{ booking.start }}–{{ booking.end }}</span>
      </div>
      <div style="color: #5C635C; font-size: 14px; line-height: 20px;">
        {{ booking.floor_name }} · {{ booking.location_name }}, {{ booking.city }}
      </div>
      {% endfor %}
    </td>
  </tr>
</table>
{% endfor %}
<p style="margin-top: 0; color: #5C635C; font-size: 12px; line-height: 16px;">{{ describe_timezone(timezone) }}</p>
{% endmacro %}
