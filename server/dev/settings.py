"""Development defaults for the settings that production must provide."""

import os

from amical.core.settings import Settings

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql:///amical_dev")
API_PORT = int(os.environ.get("API_PORT", "8000"))


def create_dev_settings(database_url: str = DATABASE_URL) -> Settings:
    return Settings.model_validate(
        {
            "database_url": database_url,
            "secret_key": "development-secret-key-never-use-in-production",
            "public_url": os.environ.get("PUBLIC_URL", f"http://localhost:{API_PORT}"),
            "operator_name": "Association Amical",
            "operator_email": "operator@example.org",
        }
    )
