from dev.ports import LOOPBACK_HOST
from pindesk.config import Config


def create_local_config(*, database_url: str, smtp_port: int, public_url: str) -> Config:
    """Return a configuration that delivers to the SMTP sink, whatever the environment says."""
    return Config(
        database_url=database_url,
        public_url=public_url,
        smtp_host=LOOPBACK_HOST,
        smtp_port=smtp_port,
        smtp_security="plain",
        smtp_username=None,
        smtp_password=None,
        smtp_sender="Pindesk <pindesk@example.com>",
        # Required settings that the recording SMS sender does not read.
        sms_gateway_url=f"{public_url}/unused",
        sms_gateway_token="unused",
    )
