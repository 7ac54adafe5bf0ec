from datetime import datetime
from uuid import uuid4

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tests.factories.coaches import create_coach
from tests.factories.messages import (
    create_coach_pair,
    list_message_texts,
)
from tests.factories.sockets import get_rejection, open_socket

PING = '{"type": "ping"}'
MALFORMED_FRAMES = {
    "empty": "",
    "invalid_json": "{",
    "array": "[]",
    "null": "null",
    "deep_nesting": "[" * 60_000,
    "huge_integer": "9" * 60_000,
    "missing_type": "{}",
    "unknown_type": '{"type": "match.delete"}',
    "object_as_type": '{"type": {}}',
    "nul_in_type": r'{"type": "\u0000"}',
    "lone_surrogate_in_type": r'{"type": "\ud83d"}',
    "lone_surrogate_in_key": r'{"type": "message.send", "\ud83d": 1}',
    "lone_surrogate_in_client_id": r'{"type": "message.send", "clientId": "\ud83d"}',
    "missing_fields": '{"type": "message.send"}',
}


@pytest.fixture
def socket(api):
    with open_socket(create_coach(api)) as socket:
        yield socket


def test_ping_is_answered_with_server_time(api, socket):
    pong = socket.send_text(PING)

    assert datetime.fromisoformat(pong["serverTime"]) == api.clock.current_time


@pytest.mark.parametrize("text", MALFORMED_FRAMES.values(), ids=MALFORMED_FRAMES)
def test_malformed_frame_is_rejected_without_closing_socket(socket, text):
    assert get_rejection(socket.send_text(text)) == (422, "invalid_request")
    assert socket.send_text(PING)["type"] == "pong"


def test_binary_frame_is_rejected_without_closing_socket(socket):
    socket.websocket.send_bytes(PING.encode())

    assert get_rejection(socket.receive_reply()) == (422, "invalid_request")
    assert socket.send_text(PING)["type"] == "pong"


@pytest.mark.parametrize("command_type", ["message.send", "match.delete"])
def test_rejection_of_invalid_command_repeats_client_id(socket, command_type):
    client_id = str(uuid4())

    reply = socket.send_command(command_type, clientId=client_id, text="\ud83d")

    assert reply["clientId"] == client_id


@pytest.mark.parametrize(
    ("error", "expected_rejection"),
    [
        (RuntimeError("simulated defect"), (500, "internal_error")),
        (OperationalError("COMMIT", None, OSError()), (503, "service_unavailable")),
    ],
)
def test_failed_commit_is_rejected_with_5xx(api, error, expected_rejection):
    karim, sophie = create_coach_pair(api)
    with open_socket(karim) as socket:

        @event.listens_for(Session, "before_commit", once=True)
        def fail_commit(_session):
            raise error

        reply = socket.send_command("message.send", recipientId=sophie.id, text="a")

    assert get_rejection(reply) == expected_rejection
    assert list_message_texts(sophie, karim) == []
