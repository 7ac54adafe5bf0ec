from dataclasses import replace

import pytest

from tests.factories.accounts import sign_in
from tests.factories.coaches import create_coach
from tests.factories.messages import create_coach_pair
from tests.factories.sockets import get_rejection, open_socket


def test_handshake_selects_bearer_subprotocol(api):
    with open_socket(create_coach(api)) as socket:
        assert socket.websocket.accepted_subprotocol == "bearer"


@pytest.mark.parametrize("subprotocols", [None, ["bearer"], ["bearer", "unknown"]])
def test_socket_without_valid_token_is_closed_with_4401(api, subprotocols):
    with api.websocket_connect("/ws", subprotocols=subprotocols) as websocket:
        assert websocket.receive()["code"] == 4401


def test_sign_out_closes_socket_with_4401(api):
    coach = create_coach(api)
    with open_socket(coach) as socket:
        coach.post("/auth/logout").raise_for_status()

        assert socket.get_close_code() == 4401


def test_sign_out_keeps_socket_of_another_session_open(api):
    coach = create_coach(api)
    other_session = replace(coach, token=sign_in(api, coach.email).json()["token"])
    with open_socket(other_session) as socket:
        coach.post("/auth/logout").raise_for_status()

        assert socket.get_close_code() is None


def test_command_after_token_expiry_is_rejected_with_401(api):
    karim, sophie = create_coach_pair(api)
    with open_socket(karim) as socket:
        api.clock.advance(days=366)

        reply = socket.send_command("message.send", recipientId=sophie.id, text="a")

    assert get_rejection(reply) == (401, "unauthorized")


def test_request_without_upgrade_gets_426(api):
    assert api.get("/ws").status_code == 426
