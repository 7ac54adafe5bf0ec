"""Writes openapi.json: `python -m dev.export_openapi`."""

import json

from dev.app import create_dev_app
from dev.databases import SERVER_DIRECTORY
from dev.settings import create_dev_settings

if __name__ == "__main__":
    document = create_dev_app(create_dev_settings()).openapi()
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(document, indent=2) + "\n")
