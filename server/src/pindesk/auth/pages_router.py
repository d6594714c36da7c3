"""The pages behind emailed links. GET and HEAD change nothing: mail scanners fetch links."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Header
from fastapi.responses import HTMLResponse
from pydantic import TypeAdapter, ValidationError

from pindesk.auth.email_verification import verify_email_with_password
from pindesk.auth.errors import InvalidLinkError, WrongPasswordError
from pindesk.auth.field_types import NewPassword
from pindesk.auth.links import get_link_user
from pindesk.auth.pages import is_phone, render_link_error, render_page
from pindesk.auth.password_changes import confirm_password_reset
from pindesk.dependencies import DatabaseSession, Now
from pindesk.errors import RateLimitedError
from pindesk.models import LinkPurpose

router = APIRouter(include_in_schema=False)

FormText = Annotated[str, Form()]
NEW_PASSWORD_ADAPTER: TypeAdapter[str] = TypeAdapter(NewPassword)


@router.api_route("/verify-email", methods=["GET", "HEAD"])
async def show_verification_page(
    session: DatabaseSession, now: Now, token: str = "", user_agent: Annotated[str, Header()] = ""
) -> HTMLResponse:
    purpose = LinkPurpose.EMAIL_VERIFICATION
    try:
        await get_link_user(session, token=token, purpose=purpose, now=now)
    except InvalidLinkError as error:
        return render_link_error(error, purpose=purpose)
    template_name = "verify_in_app.html" if is_phone(user_agent) else "verify_with_password.html"
    return render_page(template_name, token=token)


@router.post("/verify-email")
async def submit_verification_form(
    session: DatabaseSession, now: Now, token: FormText = "", password: FormText = ""
) -> HTMLResponse:
    try:
        user = await verify_email_with_password(session, token=token, password=password, now=now)
    except InvalidLinkError as error:
        return render_link_error(error, purpose=LinkPurpose.EMAIL_VERIFICATION)
    except (WrongPasswordError, RateLimitedError) as error:
        return render_page("verify_with_password.html", error.status_code, token=token, error=error)
    return render_page("email_verified.html", is_mobile_verified=user.mobile_verified)


@router.api_route("/reset-password", methods=["GET", "HEAD"])
async def show_reset_page(session: DatabaseSession, now: Now, token: str = "") -> HTMLResponse:
    purpose = LinkPurpose.PASSWORD_RESET
    try:
        await get_link_user(session, token=token, purpose=purpose, now=now)
    except InvalidLinkError as error:
        return render_link_error(error, purpose=purpose)
    return render_page("new_password.html", token=token)


def find_password_error(*, password: str, confirmation: str) -> str | None:
    try:
        NEW_PASSWORD_ADAPTER.validate_python(password)
    except ValidationError as error:
        return error.errors()[0]["type"]
    return None if password == confirmation else "confirmation_mismatch"


@router.post("/reset-password")
async def submit_reset_form(
    session: DatabaseSession,
    now: Now,
    token: FormText = "",
    password: FormText = "",
    confirmation: FormText = "",
) -> HTMLResponse:
    if error_type := find_password_error(password=password, confirmation=confirmation):
        status_code = HTTPStatus.UNPROCESSABLE_ENTITY
        return render_page("new_password.html", status_code, token=token, error_type=error_type)
    try:
        await confirm_password_reset(session, token=token, password=password, now=now)
    except InvalidLinkError as error:
        return render_link_error(error, purpose=LinkPurpose.PASSWORD_RESET)
    return render_page("password_changed.html")
