<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="border-top: 1px solid #E0E0E0; font-size: 16px; line-height: 22px;">
  {% for booking in bookings %}
  <tr valign="top">
    <td style="padding: 12px 16px 12px 0; border-bottom: 1px solid #E0E0E0; white-space: nowrap;">
      <strong>{{ booking.date | format_date }}</strong><br>
      <span style="color: #5C635C; font-size: 14px;">{{ booking.start }}–{{ booking.end }}</span>
    </td>
    <td align="right" style="padding: 12px 0; border-bottom: 1px solid #E0E0E0;">
      <strong>Desk {{ booking.desk_label }}</strong><br>
      <span style="color: #5C635C; font-size: 14px;">{{ booking.floor_name }} · {{ booking.location_name }}</span>
    </td>
  </tr>
  {% endfor %}
</table>
<p style="margin-top: 8px; color: #5C635C; font-size: 12px; line-height: 16px;">Times are in the {{ timezone | replace("_", " ") }} timezone.</p>
