"""Process configuration, read from environment variables of the same names in upper case."""

from typing import Annotated, Literal, Self

from pydantic import (
    BeforeValidator,
    Field,
    FilePath,
    HttpUrl,
    IPvAnyNetwork,
    NameEmail,
    PostgresDsn,
    SecretStr,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def split_at_commas(value: object) -> object:
    return [item.strip() for item in value.split(",")] if isinstance(value, str) else value


NetworkList = Annotated[list[IPvAnyNetwork], NoDecode, BeforeValidator(split_at_commas)]


class DatabaseConfig(BaseSettings):
    """The subset that commands need when they send no messages."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn
    database_pool_size: int = Field(default=10, ge=1)


class Config(DatabaseConfig):
    database_timeout_seconds: float = Field(default=30, gt=0)

    public_url: HttpUrl
    background_jobs_enabled: bool = True
    # The peers whose X-Forwarded-For header names the client.
    trusted_proxies: NetworkList = []

    smtp_host: str = Field(min_length=1)
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["plain", "starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_ca_file: FilePath | None = None
    smtp_sender: NameEmail

    sms_gateway_url: HttpUrl
    sms_gateway_token: SecretStr
    sms_hourly_limit: int = Field(default=500, ge=1)

    @model_validator(mode="after")
    def validate_smtp_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self

    def build_public_url(self, path: str) -> str:
        """Return the absolute URL of `path`, which starts with a slash."""
        return str(self.public_url).rstrip("/") + path
