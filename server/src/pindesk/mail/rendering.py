"""Builds the MIME message of an outbox row."""

from datetime import date
from email.headerregistry import Address
from email.message import EmailMessage
from email.policy import SMTP
from importlib.resources import files

from jinja2 import Environment, PackageLoader, StrictUndefined

from pindesk.config import Config
from pindesk.mail.calendar import CalendarData, render_calendar_files
from pindesk.models import EmailLog

# 7-bit transfer encodings pass through any relay and keep every line short.
MESSAGE_POLICY = SMTP.clone(cte_type="7bit")
LOGO_CONTENT_ID = "logo@pindesk"
LOGO = (files("pindesk.mail") / "templates" / "logo.png").read_bytes()


def format_date(iso_date: str) -> str:
    """Format "2027-03-02" as "Tue 2 March"."""
    value = date.fromisoformat(iso_date)
    return f"{value:%a} {value.day} {value:%B}"


def create_environment(*, autoescape: bool) -> Environment:
    environment = Environment(
        loader=PackageLoader("pindesk.mail"),
        autoescape=autoescape,
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
    environment.filters["format_date"] = format_date
    return environment


# An email's one template extends each of these layouts in turn.
ENVIRONMENTS_BY_LAYOUT = {
    "subject.txt": create_environment(autoescape=False),
    "body.txt": create_environment(autoescape=False),
    "body.html": create_environment(autoescape=True),
}


def render_template(email_log: EmailLog, *, layout: str, config: Config) -> str:
    template = ENVIRONMENTS_BY_LAYOUT[layout].get_template(f"emails/{email_log.template}.jinja")
    return template.render(
        email_log.context,
        layout=layout,
        secret=email_log.secret,
        public_url=config.build_public_url(""),
        logo_content_id=LOGO_CONTENT_ID,
    )


def build_html_part(html: str) -> EmailMessage:
    part = EmailMessage(MESSAGE_POLICY)
    part.set_content(html, subtype="html")
    part.add_related(LOGO, "image", "png", cid=f"<{LOGO_CONTENT_ID}>")
    return part


def attach_calendar_files(message: EmailMessage, *, email_log: EmailLog, organizer: str) -> None:
    data = CalendarData.model_validate(email_log.calendar)
    contents = render_calendar_files(data, organizer=organizer, created_at=email_log.created_at)
    for number, content in enumerate(contents, start=1):
        message.add_attachment(
            content,
            "text",
            "calendar",
            filename=f"booking-{number}.ics" if len(contents) > 1 else "booking.ics",
            params={"method": data.method, "charset": "utf-8"},
        )


def build_message(email_log: EmailLog, *, config: Config) -> EmailMessage:
    sender = Address(config.smtp_sender.name, addr_spec=config.smtp_sender.email)
    message = EmailMessage(MESSAGE_POLICY)
    message["From"] = sender
    message["To"] = email_log.recipient
    message["Subject"] = render_template(email_log, layout="subject.txt", config=config).strip()
    message["Date"] = email_log.created_at
    # A stable id lets the recipient's server drop the duplicate that a crash can cause.
    message["Message-ID"] = f"<{email_log.id}@{sender.domain}>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(render_template(email_log, layout="body.txt", config=config))
    message.make_alternative()
    message.attach(build_html_part(render_template(email_log, layout="body.html", config=config)))
    if email_log.calendar is not None:
        attach_calendar_files(message, email_log=email_log, organizer=sender.addr_spec)
    return message
