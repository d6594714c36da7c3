"""Renders the HTML pages that emailed links open."""

import re
from http import HTTPStatus

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader

from pindesk.auth.errors import InvalidLinkError
from pindesk.models import LinkPurpose

PHONE_USER_AGENT_PATTERN = re.compile("Android|iPhone|iPad")

# Both the URL and the form of a page hold a link token.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; "
        "form-action 'self'; frame-ancestors 'none'"
    ),
    "X-Robots-Tag": "noindex",
}

environment = Environment(loader=PackageLoader("pindesk.auth"), autoescape=True)


def is_phone(user_agent: str) -> bool:
    return PHONE_USER_AGENT_PATTERN.search(user_agent) is not None


def render_page(
    template_name: str, status_code: HTTPStatus = HTTPStatus.OK, **context: object
) -> HTMLResponse:
    html = environment.get_template(template_name).render(context)
    return HTMLResponse(html, status_code, headers=PAGE_HEADERS)


def render_link_error(error: InvalidLinkError, *, purpose: LinkPurpose) -> HTMLResponse:
    return render_page("link_error.html", HTTPStatus.GONE, code=error.code, purpose=purpose)
