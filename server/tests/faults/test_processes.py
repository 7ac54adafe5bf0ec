import json

import pytest
from websockets.exceptions import ConnectionClosedError

from amical.core.schemas import MAX_BODY_BYTES
from tests.factories.coaches import create_coach
from tests.factories.messages import (
    build_message_command,
    create_coach_pair,
    record_sent_messages,
)
from tests.factories.sockets import get_rejection
from tests.processes import connect_socket, receive_frame, request_reply


def build_padded_ping(byte_count):
    return json.dumps({"type": "ping"}).ljust(byte_count)


def test_event_reaches_socket_of_another_process(api, shared_process, temporary_process):
    karim, sophie = create_coach_pair(api)
    with (
        connect_socket(shared_process, karim) as sender_connection,
        connect_socket(temporary_process, sophie) as recipient_connection,
    ):
        reply = request_reply(sender_connection, build_message_command(sophie))

        assert receive_frame(recipient_connection, "message.new")["message"] == reply["message"]


def test_processes_share_message_rate_limit(api, shared_process, temporary_process):
    karim, sophie = create_coach_pair(api)
    # The window must not expire while the processes start.
    api.clock.advance(hours=1)
    record_sent_messages(karim, message_count=119)
    with (
        connect_socket(shared_process, karim) as first_connection,
        connect_socket(temporary_process, karim) as second_connection,
    ):
        first_reply = request_reply(first_connection, build_message_command(sophie))
        second_reply = request_reply(second_connection, build_message_command(sophie))

    assert first_reply["type"] == "command.accepted"
    assert get_rejection(second_reply) == (429, "rate_limited")


def test_sign_out_closes_socket_of_another_process(api, shared_process):
    coach = create_coach(api)
    with connect_socket(shared_process, coach) as connection:
        coach.post("/auth/logout").raise_for_status()

        with pytest.raises(ConnectionClosedError, match="received 4401"):
            receive_frame(connection)


def test_frame_of_64_kib_is_answered(api, shared_process):
    with connect_socket(shared_process, create_coach(api)) as connection:
        connection.send(build_padded_ping(MAX_BODY_BYTES))

        assert "serverTime" in receive_frame(connection, "pong")


def test_frame_over_64_kib_closes_socket_with_1009(api, shared_process):
    with connect_socket(shared_process, create_coach(api)) as connection:
        connection.send(build_padded_ping(MAX_BODY_BYTES + 1))

        with pytest.raises(ConnectionClosedError, match=f"received 1009.*{MAX_BODY_BYTES} bytes"):
            receive_frame(connection)
