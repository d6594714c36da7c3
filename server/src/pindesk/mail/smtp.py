import asyncio
from email.message import EmailMessage

import aiosmtplib

from pindesk.config import Config

COMMAND_TIMEOUT_SECONDS = 15
SESSION_TIMEOUT_SECONDS = 30


async def send_message(message: EmailMessage, *, config: Config) -> None:
    async with asyncio.timeout(SESSION_TIMEOUT_SECONDS):
        await aiosmtplib.send(
            message,
            hostname=config.smtp_host,
            port=config.smtp_port,
            username=config.smtp_username,
            password=config.smtp_password.get_secret_value() if config.smtp_password else None,
            use_tls=config.smtp_security == "tls",
            start_tls=config.smtp_security == "starttls",
            cert_bundle=str(config.smtp_ca_file) if config.smtp_ca_file else None,
            timeout=COMMAND_TIMEOUT_SECONDS,
        )
