"""Settings, read from environment variables."""

from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    database_url: SecretStr
    secret_key: SecretStr = Field(min_length=32)
    public_url: HttpUrl

    def build_public_url(self, path: str) -> str:
        """Return the absolute URL of `path`, which starts with a slash."""
        return str(self.public_url).rstrip("/") + path
