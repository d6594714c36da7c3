{% macro render_button(label, url) %}
<p style="margin: 24px 0;">
  <a href="{{ url }}"
    style="display: inline-block; padding: 14px 28px; background: #62C268; border-radius: 999px; color: #07230B; font-weight: 600; text-decoration: none;">{{ label }}</a>
</p>
{% endmacro %}

{% macro render_footnote(text) %}
<p style="color: #5C635C; font-size: 14px; line-height: 20px;">{{ text }}</p>
{% endmacro %}
