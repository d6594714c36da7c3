import pytest
from pydantic import ValidationError

from pindesk.config import Config

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://pindesk:database-password@db.example.com/pindesk",
    "PUBLIC_URL": "https://example.com/desks/",
    "SMTP_HOST": "smtp.example.com",
    "SMTP_SENDER": "Pindesk <pindesk@example.com>",
    "SMS_GATEWAY_URL": "https://sms.example.com/messages",
    "SMS_GATEWAY_TOKEN": "gateway-token",
}


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_empty_required_variable_is_named_in_the_error(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(ValidationError, match=name.lower()):
        Config()


def test_smtp_username_needs_a_password(monkeypatch):
    monkeypatch.setenv("SMTP_USERNAME", "mailer")

    with pytest.raises(ValidationError, match="must be set together"):
        Config()


def test_smtp_is_encrypted_by_default():
    assert Config().smtp_security == "starttls"


def test_public_url_keeps_its_path_prefix():
    assert Config().build_public_url("/reset") == "https://example.com/desks/reset"
