"""Production processes on free loopback ports, for the tests and the benchmark."""

import socket
import subprocess
import sys
import time
from collections.abc import Callable, Mapping, Sequence
from pathlib import Path
from typing import Self

AMICAL_COMMAND = str(Path(sys.executable).with_name("amical"))


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def wait_until(condition: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition still false after {timeout_seconds} s")
        time.sleep(0.05)


def build_environment(database_url: str, redis_port: int, smtp_port: int) -> dict[str, str]:
    """Return the environment variables of a deployment on the loopback interface."""
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "secret-key-of-the-production-tests",
        "PUBLIC_URL": "https://amical.example.org",
        "OPERATOR_NAME": "Association Amical",
        "OPERATOR_EMAIL": "operator@example.org",
        "REDIS_URL": f"redis://127.0.0.1:{redis_port}",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "MAIL_FROM": "no-reply@example.org",
    }


def build_amical_command(variables: Mapping[str, str], *arguments: str) -> list[str]:
    assignments = [f"{name}={value}" for name, value in variables.items()]
    return ["env", *assignments, AMICAL_COMMAND, *arguments]


class LoggedProcess:
    """A child process whose output goes to `log_path`."""

    def __init__(self, arguments: Sequence[str], log_path: Path) -> None:
        self.log_path = log_path
        with log_path.open("w") as log_file:
            self.process = subprocess.Popen(
                arguments, stdout=log_file, stderr=subprocess.STDOUT, cwd=log_path.parent
            )

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *_exception_details: object) -> None:
        self.kill()

    def read_log(self) -> str:
        return self.log_path.read_text()

    def wait_for_log(self, text: str) -> None:
        wait_until(lambda: text in self.read_log() or self.process.poll() is not None)
        if text not in self.read_log():
            raise RuntimeError(f"The process exited before it logged {text!r}:\n{self.read_log()}")

    def kill(self) -> None:
        self.process.kill()
        self.process.wait()


class ApiProcess(LoggedProcess):
    """`amical serve` on `database_url`. It contacts neither Redis nor SMTP."""

    def __init__(self, database_url: str, log_directory: Path) -> None:
        self.port = find_free_port()
        self.base_url = f"http://127.0.0.1:{self.port}"
        self.socket_url = f"ws://127.0.0.1:{self.port}/ws"
        # Identifies the database connections of this process in pg_stat_activity.
        self.application_name = f"amical-api-{self.port}"
        self.variables = build_environment(database_url, find_free_port(), find_free_port())
        variables = {**self.variables, "PGAPPNAME": self.application_name}
        super().__init__(
            build_amical_command(variables, "serve", f"--port={self.port}"),
            log_directory / f"{self.application_name}.log",
        )

    def wait_for_startup(self) -> None:
        self.wait_for_log("running on")
