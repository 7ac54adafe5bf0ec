"""The SMTP server that these tests start on the loopback interface."""

import email
import email.policy

from aiosmtpd.controller import Controller

from dev.processes import find_free_port, wait_until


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
