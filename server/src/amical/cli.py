"""The `amical` command."""

import argparse

from amical.main import run_api
from amical.production import load_settings
from amical.worker import run_worker


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(
        prog="amical", description="Run and moderate Amical. Settings are environment variables."
    )
    commands = parser.add_subparsers(dest="command", required=True)

    serve = commands.add_parser("serve", help="run the API")
    serve.add_argument("--host", default="127.0.0.1", help="interface (default: %(default)s)")
    serve.add_argument("--port", type=int, default=8000, help="port (default: %(default)s)")
    serve.add_argument("--processes", type=int, default=1, help="count (default: %(default)s)")

    commands.add_parser("worker", help="run the background jobs")
    return parser


def main() -> None:
    arguments = build_parser().parse_args()
    settings = load_settings()
    match arguments.command:
        case "serve":
            run_api(arguments.host, arguments.port, arguments.processes)
        case "worker":
            run_worker(settings)
