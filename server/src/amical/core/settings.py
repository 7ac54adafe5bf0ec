"""Settings, read from environment variables."""

from enum import StrEnum, auto

from pydantic import EmailStr, Field, HttpUrl, RedisDsn, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy.exc import ArgumentError

from amical.core.database import parse_database_url


class Settings(BaseSettings):
    """What the application needs, whichever adapters it runs with."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr
    secret_key: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    operator_name: str
    operator_email: EmailStr
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, database_url: SecretStr) -> SecretStr:
        try:
            parse_database_url(database_url.get_secret_value())
        except (ArgumentError, ValueError):
            raise ValueError("expected postgresql://user:password@host:port/name") from None
        return database_url

    def build_public_url(self, path: str) -> str:
        """Return the absolute URL of `path`, which starts with a slash."""
        return str(self.public_url).rstrip("/") + path


class SmtpSecurity(StrEnum):
    STARTTLS = auto()
    TLS = auto()
    NONE = auto()


class ProductionSettings(Settings):
    """Adds what the production adapters and the worker need."""

    redis_url: RedisDsn = Field(repr=False)
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: SmtpSecurity = SmtpSecurity.STARTTLS
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr
