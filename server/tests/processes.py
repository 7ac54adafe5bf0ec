"""Production API processes on free loopback ports, and network sockets to them."""

import json

from websockets.sync.client import connect

from tests.factories.sockets import REPLY_TYPES
from tests.production.servers import AMICAL_COMMAND, LoggedProcess, find_free_port

RECEIVE_TIMEOUT_SECONDS = 30


def build_environment(database_url, redis_port, smtp_port):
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


class ApiProcess(LoggedProcess):
    """`amical serve` on `database_url`. It contacts neither Redis nor SMTP."""

    def __init__(self, database_url, log_directory):
        self.port = find_free_port()
        # Identifies the database connections of this process in pg_stat_activity.
        self.application_name = f"amical-api-{self.port}"
        variables = build_environment(database_url, find_free_port(), find_free_port())
        variables["PGAPPNAME"] = self.application_name
        assignments = [f"{name}={value}" for name, value in variables.items()]
        super().__init__(
            ["env", *assignments, AMICAL_COMMAND, "serve", f"--port={self.port}"],
            log_directory / f"{self.application_name}.log",
        )

    def __enter__(self):
        return self

    def __exit__(self, *_exception_details):
        self.kill()

    def connect_socket(self, coach):
        self.wait_for_log("running on")
        url = f"ws://127.0.0.1:{self.port}/ws"
        return connect(url, subprotocols=["bearer", coach.token], proxy=None, close_timeout=1)


def receive_frame(connection, *frame_types):
    """Return the next frame on `connection` whose type is one of `frame_types`."""
    while True:
        frame = json.loads(connection.recv(RECEIVE_TIMEOUT_SECONDS))
        if frame["type"] in frame_types:
            return frame


def request_reply(connection, frame):
    connection.send(json.dumps(frame))
    return receive_frame(connection, *REPLY_TYPES)
