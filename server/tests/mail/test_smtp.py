import asyncio
import ssl
from contextlib import ExitStack
from email.message import EmailMessage

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from aiosmtplib import SMTPAuthenticationError, SMTPException
from pydantic import SecretStr

from dev.smtp_sink import SmtpSink
from pindesk.mail.smtp import send_message

CREDENTIALS = {"smtp_username": "mailer", "smtp_password": SecretStr("smtp-password")}


def authenticate(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"mailer", b"smtp-password"), handled=False)


@pytest.fixture(scope="module")
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def ca_file(certificate_authority):
    with certificate_authority.cert_pem.tempfile() as path:
        yield path


@pytest.fixture
def start_server(certificate_authority):
    """Start a sink in the given security mode. The TLS modes offer only AUTH LOGIN."""

    def start(security, hostname="127.0.0.1"):
        context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        certificate_authority.issue_cert(hostname).configure_cert(context)
        options_by_security = {
            "plain": {},
            "starttls": {"tls_context": context, "require_starttls": True, "auth_required": True},
            # aiosmtpd counts only STARTTLS as encryption.
            "tls": {"ssl_context": context, "auth_require_tls": False},
        }
        server = SmtpSink().listen(
            authenticator=authenticate,
            auth_exclude_mechanism=["PLAIN"],
            **options_by_security[security],
        )
        return stack.enter_context(server)

    with ExitStack() as stack:
        yield start


@pytest.fixture
def send_email(config):
    def send(sink, security, **overrides):
        message = EmailMessage()
        message["From"] = "pindesk@example.com"
        message["To"] = "ann@example.com"
        overrides |= {"smtp_port": sink.port, "smtp_security": security}
        asyncio.run(send_message(message, config=config.model_copy(update=overrides)))

    return send


def test_plain_mode_delivers(start_server, send_email):
    sink = start_server("plain")

    send_email(sink, "plain")

    assert [email.to for email in sink.messages] == ["ann@example.com"]


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_tls_mode_delivers_with_auth_login(start_server, send_email, ca_file, security):
    sink = start_server(security)

    send_email(sink, security, smtp_ca_file=ca_file, **CREDENTIALS)

    assert [email.to for email in sink.messages] == ["ann@example.com"]


def test_wrong_password_is_an_error(start_server, send_email, ca_file):
    credentials = CREDENTIALS | {"smtp_password": SecretStr("wrong")}

    with pytest.raises(SMTPAuthenticationError):
        send_email(start_server("starttls"), "starttls", smtp_ca_file=ca_file, **credentials)


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_untrusted_certificate_is_refused(start_server, send_email, security):
    with pytest.raises(OSError, match="CERTIFICATE_VERIFY_FAILED"):
        send_email(start_server(security), security, **CREDENTIALS)


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_certificate_of_another_host_is_refused(start_server, send_email, ca_file, security):
    sink = start_server(security, hostname="other.example.com")

    with pytest.raises(OSError, match="mismatch"):
        send_email(sink, security, smtp_ca_file=ca_file, **CREDENTIALS)


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_tls_mode_never_falls_back_to_plain(start_server, send_email, security):
    sink = start_server("plain")

    with pytest.raises(SMTPException):
        send_email(sink, security)

    assert sink.messages == []
