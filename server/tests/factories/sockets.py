import json
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from starlette.testclient import WebSocketTestSession
from starlette.websockets import WebSocketDisconnect

from amical.events.service import EventType, publish_event
from tests.factories.coaches import CoachClient

REPLY_TYPES = {"command.accepted", "command.rejected", "pong"}


@dataclass
class SocketClient:
    """The socket of one coach. No method waits for a frame that might never arrive."""

    coach: CoachClient
    websocket: WebSocketTestSession
    unread_events: list = field(default_factory=list)

    def send_command(self, command_type, **fields):
        """Return the reply to a command. `fields` may override the generated `clientId`."""
        return self.send_text(json.dumps(build_command(command_type, **fields)))

    def send_text(self, text):
        self.websocket.send_text(text)
        return self.receive_reply()

    def receive_reply(self):
        while (frame := self.websocket.receive_json())["type"] not in REPLY_TYPES:
            self.unread_events.append(frame)
        return frame

    def list_events(self, event_type=None):
        """Return the events committed since the last call, or those of them with `event_type`."""
        # Events arrive in commit order, so a sentinel event follows all earlier ones.
        sentinel_id = publish_test_event(self.coach, EventType.NOTIFICATION_NEW)
        events, self.unread_events = self.unread_events, []
        while (frame := self.websocket.receive_json()).get("subjectId") != sentinel_id:
            events.append(frame)
        return [event for event in events if event_type in (None, event["type"])]

    def get_close_code(self):
        """Return the code that the server closed the socket with, or None if it is open."""
        try:
            self.list_events()
        except WebSocketDisconnect as disconnection:
            return disconnection.code
        return None


@contextmanager
def open_socket(coach):
    with coach.api.websocket_connect("/ws", subprotocols=["bearer", coach.token]) as websocket:
        yield SocketClient(coach, websocket)


def build_command(command_type, **fields):
    return {"type": command_type, "clientId": str(uuid4()), **fields}


def send_command(coach, command_type, **fields):
    """Send one command on a new socket and return its reply."""
    with open_socket(coach) as socket:
        return socket.send_command(command_type, **fields)


def get_rejection(reply):
    """Return the status and the error code of the `command.rejected` frame `reply`."""
    assert reply["type"] == "command.rejected", reply
    return reply["status"], reply["code"]


def publish_test_event(recipient, event_type):
    """Publish an event with a random subject id to `recipient`, and return that id."""
    subject_id = uuid4()

    async def commit_event():
        async with recipient.api.context.database.begin_transaction() as session:
            await publish_event(session, event_type, subject_id, [UUID(recipient.id)])

    recipient.api.portal.call(commit_event)
    return str(subject_id)
