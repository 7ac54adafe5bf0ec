"""Development entry: `python -m dev`."""

import argparse
import asyncio
import logging
import sys
from datetime import UTC, datetime

import uvicorn
from sqlalchemy.exc import OperationalError

from amical.core.schemas import MAX_BODY_BYTES
from dev.app import create_dev_app
from dev.databases import prepare_database
from dev.seed import seed_database
from dev.seed.coaches import TEST_LOGIN_EMAILS, TEST_PASSWORD
from dev.settings import API_PORT, DATABASE_URL, create_dev_settings


def run_dev_server(database_url: str, host: str) -> None:
    settings = create_dev_settings(database_url)
    asyncio.run(seed_database(database_url, datetime.now(UTC)))
    print(f"Test logins: {', '.join(TEST_LOGIN_EMAILS)} (password: {TEST_PASSWORD})", flush=True)
    logging.basicConfig(level=logging.INFO, format="%(levelname)s %(name)s: %(message)s")
    uvicorn.run(
        create_dev_app(settings),
        host=host,
        port=API_PORT,
        log_level="warning",
        ws_max_size=MAX_BODY_BYTES,
        ws_per_message_deflate=False,
    )


def main() -> None:
    parser = argparse.ArgumentParser(description="Run the API with stand-in adapters.")
    parser.add_argument("--host", default="127.0.0.1", help="interface to listen on")
    parser.add_argument(
        "--prepare-only", action="store_true", help="create and migrate the database, then exit"
    )
    arguments = parser.parse_args()
    try:
        prepare_database(DATABASE_URL)
        if not arguments.prepare_only:
            run_dev_server(DATABASE_URL, arguments.host)
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(
            f"Cannot reach PostgreSQL: start it, or set DATABASE_URL to its address ({reason})"
        )


if __name__ == "__main__":
    main()
