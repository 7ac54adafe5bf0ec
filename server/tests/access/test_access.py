import json
from typing import get_args
from uuid import UUID

import pytest
from fastapi.routing import iter_route_contexts
from starlette.websockets import WebSocketDisconnect

from amical.account.export import build_export
from amical.realtime.client_frames import Command
from tests.access.cases import (
    PROTECTED_ROUTES,
    PUBLIC_ROUTES,
    SOCKET_COMMANDS,
    request_route,
    substitute_ids,
)
from tests.factories.coaches import create_coach
from tests.factories.matches import AWAY_PLAYERS, HOME_PLAYERS
from tests.factories.scenarios import PUSH_TOKEN, RECEIVED_TEXT, SENT_TEXT
from tests.factories.sockets import build_command, send_command

CASES = PROTECTED_ROUTES | SOCKET_COMMANDS


def run_as_unrelated_coach(api, case_name, target_ids):
    """Return the status and the text of the reply to a route or a socket command."""
    coach = create_coach(api, "Hugo", "Petit")
    if case_name in PROTECTED_ROUTES:
        response = request_route(coach, case_name, target_ids)
        return response.status_code, response.text
    reply = send_command(coach, case_name, **substitute_ids(CASES[case_name].body, target_ids))
    return reply.get("status", 200), str(reply)


def read_coach_data(coach):
    async def export_rows():
        async with coach.api.context.database.begin_read() as session:
            return json.loads(await build_export(session, UUID(coach.id)))

    document = coach.api.portal.call(export_rows)
    return {section: sorted(rows, key=str) for section, rows in document.items()}


def test_every_route_has_access_case(running_api):
    routes = {
        f"{method} {route.path}"
        for route in iter_route_contexts(running_api.app.routes)
        for method in route.methods or ()
        if method != "HEAD"
    }

    assert routes == PUBLIC_ROUTES | PROTECTED_ROUTES.keys()


def test_every_socket_command_has_access_case():
    command_types = {
        command_type
        for model in get_args(Command)
        for command_type in get_args(model.model_fields["type"].annotation)
    }

    assert command_types == SOCKET_COMMANDS.keys()


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
def test_visitor_is_unauthorized(running_api, target_ids, route):
    assert request_route(running_api, route, target_ids).status_code == 401


@pytest.mark.parametrize("command_type", SOCKET_COMMANDS)
def test_visitor_command_closes_socket(running_api, target_ids, command_type):
    fields = substitute_ids(SOCKET_COMMANDS[command_type].body, target_ids)

    with running_api.websocket_connect("/ws") as websocket:
        websocket.send_json(build_command(command_type, **fields))
        with pytest.raises(WebSocketDisconnect) as raised:
            websocket.receive_json()

    assert raised.value.code == 4401


@pytest.mark.parametrize("case_name", CASES)
def test_unrelated_coach_reaches_no_private_data(running_api, scenario, target_ids, case_name):
    private_values = [
        *(scenario.coach.email, scenario.opponent.email, PUSH_TOKEN, SENT_TEXT, RECEIVED_TEXT),
        *(player["name"] for player in HOME_PLAYERS + AWAY_PLAYERS),
        *(target_ids[name] for name in ("interest", "challenge", "match", "alert", "notification")),
    ]
    # An error repeats the id that the request sent.
    sent_values = str(substitute_ids([CASES[case_name].path_id, CASES[case_name].body], target_ids))
    data_before = read_coach_data(scenario.coach)

    status, text = run_as_unrelated_coach(running_api, case_name, target_ids)

    assert status == CASES[case_name].expected_status, text
    assert [value for value in private_values if value in text and value not in sent_values] == []
    assert read_coach_data(scenario.coach) == data_before
