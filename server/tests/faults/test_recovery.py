"""A fault interrupts a series of commands, and the client retries as its offline queue does."""

import json
from collections.abc import Callable
from dataclasses import dataclass

import pytest
from sqlalchemy import text
from starlette.testclient import WebSocketDenialResponse
from websockets.exceptions import ConnectionClosedError, InvalidStatus

from dev.databases import create_temporary_database, drop_database
from tests.factories.coaches import CoachClient, create_coach
from tests.factories.matches import create_live_match, get_match
from tests.factories.messages import (
    build_message_command,
    create_coach_pair,
    list_messages,
    send_message,
)
from tests.factories.sockets import build_command, send_command
from tests.harness import ApiClient, get_error
from tests.processes import connect_socket, receive_frame, request_reply

COMMAND_COUNT = 20
ACKNOWLEDGED_COUNT = 5


@dataclass
class Workload:
    sender: CoachClient
    commands: list[dict]
    list_stored_items: Callable[[], list[dict]]


@pytest.fixture
def chat_workload(api):
    karim, sophie = create_coach_pair(api)
    return Workload(
        sender=karim,
        commands=[build_message_command(sophie) for _ in range(COMMAND_COUNT)],
        list_stored_items=lambda: list_messages(sophie, karim),
    )


@pytest.fixture
def live_match_workload(api):
    match = create_live_match(api)
    fields = {"matchId": match.id, "teamId": match.home_team["id"]}
    return Workload(
        sender=match.home_coach,
        commands=[build_command("goal.add", **fields) for _ in range(COMMAND_COUNT)],
        list_stored_items=lambda: get_match(match.away_coach, match.id)["goals"],
    )


@pytest.fixture(params=["chat_workload", "live_match_workload"])
def workload(request):
    return request.getfixturevalue(request.param)


def start_workload(connection, workload):
    """Send every command, and return after the first `ACKNOWLEDGED_COUNT` acknowledgements."""
    for command in workload.commands:
        connection.send(json.dumps(command))
    for _ in range(ACKNOWLEDGED_COUNT):
        receive_frame(connection, "command.accepted")


def finish_workload(connection, workload):
    """Resend the unacknowledged commands, treating the last acknowledgement as lost."""
    for command in workload.commands[ACKNOWLEDGED_COUNT - 1 :]:
        assert request_reply(connection, command)["type"] == "command.accepted"


def list_client_ids(items):
    return [item["clientId"] for item in items]


def drop_database_connections(api, process, connection):
    """Terminate the database connections of `process`, and wait until it closes `connection`."""
    statement = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :application_name"
    )
    with api.begin_transaction() as session:
        session.execute(statement, {"application_name": process.application_name})
    with pytest.raises(ConnectionClosedError, match="received 1013"):
        receive_frame(connection)


def reconnect_socket(process, coach):
    """Retry once, since the handshake that detects the stale connection pool gets a 503."""
    try:
        return connect_socket(process, coach)
    except InvalidStatus:
        return connect_socket(process, coach)


def test_commands_are_stored_once_after_process_kill(workload, shared_process, temporary_process):
    with connect_socket(temporary_process, workload.sender) as connection:
        start_workload(connection, workload)
        temporary_process.kill()

    with reconnect_socket(shared_process, workload.sender) as connection:
        finish_workload(connection, workload)

    assert list_client_ids(workload.list_stored_items()) == list_client_ids(workload.commands)


def test_commands_are_stored_once_after_database_disconnection(api, workload, shared_process):
    with connect_socket(shared_process, workload.sender) as connection:
        start_workload(connection, workload)
        drop_database_connections(api, shared_process, connection)

    with reconnect_socket(shared_process, workload.sender) as connection:
        finish_workload(connection, workload)

    assert list_client_ids(workload.list_stored_items()) == list_client_ids(workload.commands)


def test_events_resume_after_database_disconnection(api, shared_process):
    karim, sophie = create_coach_pair(api)
    with connect_socket(shared_process, sophie) as connection:
        drop_database_connections(api, shared_process, connection)

    with reconnect_socket(shared_process, sophie) as connection:
        message = send_message(karim, sophie)

        assert receive_frame(connection, "message.new")["message"] == message


def test_handshake_without_database_gets_503():
    with create_temporary_database() as database_url, ApiClient(database_url) as api:
        coach = create_coach(api)
        api.engine.dispose()
        drop_database(database_url)

        with pytest.raises(WebSocketDenialResponse) as denial:
            send_command(coach, "ping")

    assert get_error(denial.value) == (503, "service_unavailable")
