"""The servers and production processes that these tests start on the loopback interface."""

import email
import email.policy
import socket
import subprocess
import sys
import time
from pathlib import Path

from aiosmtpd.controller import Controller

AMICAL_COMMAND = str(Path(sys.executable).with_name("amical"))


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def wait_until(condition, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        assert time.monotonic() < deadline, f"condition still false after {timeout_seconds} s"
        time.sleep(0.05)


class SmtpServer:
    """Records the mails that it receives. `recipient_reply` is its answer to RCPT TO."""

    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.recipient_reply = "250 OK"
        self.controller = None

    def start(self, **options):
        self.stop()
        self.controller = Controller(self, "127.0.0.1", self.port, **options)
        self.controller.start()

    def stop(self):
        if self.controller is not None:
            self.controller.stop()
            self.controller = None

    def wait_for_message(self, index=0):
        wait_until(lambda: len(self.messages) > index)
        return self.messages[index]

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


class LoggedProcess:
    """A child process whose output goes to `log_path`."""

    def __init__(self, arguments, log_path):
        self.log_path = log_path
        with log_path.open("w") as log_file:
            self.process = subprocess.Popen(
                arguments, stdout=log_file, stderr=subprocess.STDOUT, cwd=log_path.parent
            )

    def read_log(self):
        return self.log_path.read_text()

    def wait_for_log(self, text):
        wait_until(lambda: text in self.read_log() or self.process.poll() is not None)
        assert text in self.read_log()

    def kill(self):
        self.process.kill()
        self.process.wait()
