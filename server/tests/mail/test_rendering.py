from importlib.resources import files

import pytest

from pindesk.mail.rendering import render_template
from pindesk.models import EmailLog

TEMPLATES = sorted(
    path.name.removesuffix(".jinja")
    for path in (files("pindesk.mail") / "templates" / "emails").iterdir()
)
USER_TEXT = "Zoë <b>"
BOOKING = {
    "date": "2027-03-02",
    "start": "09:00",
    "end": "17:00",
    **dict.fromkeys(["desk_label", "floor_name", "location_name", "city"], USER_TEXT),
}
CONTEXT = {
    "bookings": [BOOKING],
    "check_in_after_min": 30,
    "reason": "adminRequest",
    "timezone": "Europe/Berlin",
    **dict.fromkeys(["check_in_time", "previous_start", "previous_end"], "10:00"),
    **dict.fromkeys(["name", "note", "recipient_name", "sender_name"], USER_TEXT),
}


@pytest.fixture(params=TEMPLATES)
def email_log(request):
    return EmailLog(template=request.param, context=CONTEXT, secret="token")


def test_html_holds_no_markup_of_a_user(email_log, config):
    html = render_template(email_log, layout="body.html", config=config)

    assert "Hi Zoë &lt;b&gt;," in html
    assert "<b>" not in html


def test_plain_text_is_not_escaped(email_log, config):
    text = render_template(email_log, layout="body.txt", config=config)

    assert "Hi Zoë <b>," in text
    assert "&lt;" not in text
