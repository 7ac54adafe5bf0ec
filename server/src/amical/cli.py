"""The `amical` command."""

import argparse
import asyncio
import sys
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Text, or_, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from amical.coaches.models import Coach
from amical.core.clock import SystemClock
from amical.core.database import Database
from amical.core.errors import NotFoundError
from amical.main import run_api
from amical.moderation.report_text import describe_report
from amical.moderation.reports import list_abuse_reports
from amical.moderation.suspension import restore_coach, suspend_coach
from amical.production import load_settings
from amical.worker import run_worker

MAX_INTEGER_ARGUMENT = 65535


def parse_positive_integer(text: str) -> int:
    if not text.isdecimal() or not 1 <= int(text) <= MAX_INTEGER_ARGUMENT:
        raise argparse.ArgumentTypeError(f"expected 1 to {MAX_INTEGER_ARGUMENT}, got {text!r}")
    return int(text)


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(
        prog="amical", description="Run and moderate Amical. Settings are environment variables."
    )
    commands = parser.add_subparsers(dest="command", required=True)

    serve = commands.add_parser("serve", help="run the API")
    serve.add_argument("--host", default="127.0.0.1", help="interface (default: %(default)s)")
    serve.add_argument(
        "--port", type=parse_positive_integer, default=8000, help="port (default: %(default)s)"
    )
    serve.add_argument(
        "--processes", type=parse_positive_integer, default=1, help="count (default: %(default)s)"
    )

    commands.add_parser("worker", help="run the background jobs")

    reports = commands.add_parser("reports", help="list the abuse reports, oldest first")
    reports.add_argument(
        "--days", type=parse_positive_integer, default=30, help="maximum age (default: %(default)s)"
    )

    suspend = commands.add_parser("suspend", help="sign out and hide a coach")
    restore = commands.add_parser("restore", help="end the suspension of a coach")
    for command in (suspend, restore):
        command.add_argument("coach", help="e-mail address or id")
    return parser


async def get_coach_id(session: AsyncSession, email_or_id: str) -> UUID:
    value = email_or_id.strip().lower()
    coach_id = await session.scalar(
        select(Coach.id).where(or_(Coach.email == value, Coach.id.cast(Text) == value))
    )
    if coach_id is None:
        raise NotFoundError(f"No coach has the e-mail address or id {email_or_id!r}")
    return coach_id


async def execute_moderation_command(session: AsyncSession, arguments: argparse.Namespace) -> str:
    """Return the text to print once `session` has committed."""
    now = SystemClock().now()
    match arguments.command:
        case "suspend":
            await suspend_coach(session, await get_coach_id(session, arguments.coach), now)
            return f"Suspended {arguments.coach}"
        case "restore":
            await restore_coach(session, await get_coach_id(session, arguments.coach))
            return f"Restored {arguments.coach}"
        case _:
            reports = await list_abuse_reports(session, now - timedelta(days=arguments.days))
            return "\n\n".join(map(describe_report, reports)) or "No reports"


async def run_moderation_command(database: Database, arguments: argparse.Namespace) -> None:
    try:
        async with database.begin_transaction() as session:
            output = await execute_moderation_command(session, arguments)
    except NotFoundError as error:
        sys.exit(error.message)
    except OperationalError as error:
        sys.exit(f"Cannot use the database at DATABASE_URL: {error.orig}")
    finally:
        await database.engine.dispose()
    print(output)


def main(argv: list[str] | None = None) -> None:
    arguments = build_parser().parse_args(argv)
    settings = load_settings()
    match arguments.command:
        case "serve":
            run_api(arguments.host, arguments.port, arguments.processes)
        case "worker":
            run_worker(settings)
        case _:
            database = Database(settings.database_url.get_secret_value())
            asyncio.run(run_moderation_command(database, arguments))
