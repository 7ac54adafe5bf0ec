from datetime import timedelta

import pytest

from tests.factories.coaches import create_coach
from tests.factories.matches import create_ended_match, create_live_match, create_match, get_match
from tests.factories.sockets import get_rejection, open_socket, send_command
from tests.harness import START_TIME

COMMANDS = ["match.start", "match.pause", "match.resume", "match.end"]


def send_clock_command(match, command_type):
    return send_command(match.home_coach, command_type, matchId=match.id)


def get_clock(match):
    detail = get_match(match.away_coach, match.id)
    return detail["state"], detail["minute"]


def test_start_is_rejected_more_than_thirty_minutes_before_kickoff(api):
    match = create_match(api, kickoff=START_TIME + timedelta(minutes=31))

    assert get_rejection(send_clock_command(match, "match.start")) == (409, "start_too_early")


def test_start_is_accepted_thirty_minutes_before_kickoff(api):
    match = create_match(api, kickoff=START_TIME + timedelta(minutes=30))

    send_clock_command(match, "match.start")

    assert get_clock(match) == ("live", 1)


@pytest.mark.parametrize(("seconds", "expected_minute"), [(59, 1), (60, 2), (3 * 3600, 120)])
def test_minute_follows_elapsed_time(api, seconds, expected_minute):
    match = create_live_match(api)

    api.clock.advance(seconds=seconds)

    assert get_clock(match) == ("live", expected_minute)


@pytest.mark.parametrize(
    ("command_types", "expected_state"),
    [
        (["match.pause"], "paused"),
        (["match.end"], "ended"),
        (["match.pause", "match.end"], "ended"),
    ],
)
def test_minute_is_frozen_once_play_stops(api, command_types, expected_state):
    match = create_live_match(api)

    for command_type in command_types:
        api.clock.advance(minutes=10)
        send_clock_command(match, command_type)
    api.clock.advance(minutes=20)

    assert get_clock(match) == (expected_state, 11)


def test_minute_excludes_every_pause(api):
    match = create_live_match(api)

    for command_type in ["match.pause", "match.resume"] * 2:
        api.clock.advance(minutes=5)
        send_clock_command(match, command_type)

    assert get_clock(match) == ("live", 11)


@pytest.mark.parametrize("repeated_command", COMMANDS)
def test_command_repeated_by_opponent_changes_nothing(api, repeated_command):
    match = create_match(api, kickoff=START_TIME)
    for command_type in COMMANDS[: COMMANDS.index(repeated_command) + 1]:
        send_clock_command(match, command_type)
    expected = get_match(match.away_coach, match.id)
    api.clock.advance(seconds=20)

    actual = send_command(match.away_coach, repeated_command, matchId=match.id)["match"]

    assert actual == expected | {"serverTime": actual["serverTime"]}


@pytest.mark.parametrize("command_type", COMMANDS)
def test_late_command_does_not_reopen_ended_match(api, command_type):
    assert send_clock_command(create_ended_match(api), command_type)["match"]["state"] == "ended"


@pytest.mark.parametrize("command_type", COMMANDS[1:])
def test_command_before_start_is_rejected(api, command_type):
    match = create_match(api, kickoff=START_TIME)

    assert get_rejection(send_clock_command(match, command_type)) == (409, "match_not_started")


def test_cancelled_match_cannot_start(api):
    match = create_match(api, kickoff=START_TIME, state="cancelled")

    assert get_rejection(send_clock_command(match, "match.start")) == (409, "match_cancelled")


@pytest.mark.parametrize("command_type", COMMANDS)
def test_unrelated_coach_cannot_operate_match(api, command_type):
    reply = send_command(create_coach(api), command_type, matchId=create_live_match(api).id)

    assert get_rejection(reply) == (404, "not_found")


def test_end_records_coach(api):
    match = create_live_match(api)

    assert send_clock_command(match, "match.end")["match"]["endedBy"] == match.home_coach.id


def test_opponent_receives_update_with_higher_version(api):
    match = create_live_match(api)
    version = get_match(match.away_coach, match.id)["version"]

    with open_socket(match.away_coach) as socket:
        send_clock_command(match, "match.pause")
        [event] = socket.list_events("match.updated")

    assert (event["match"]["state"], event["match"]["version"]) == ("paused", version + 1)
