from tests.factories.matches import (
    add_home_goal,
    create_ended_match,
    create_live_match,
    create_match,
    report_score,
)
from tests.factories.sockets import open_socket, send_command


def test_clock_commands_are_acknowledged_with_resulting_state(api):
    match = create_match(api, kickoff=api.clock.now())

    replies = [
        send_command(match.home_coach, command_type, matchId=match.id)
        for command_type in ("match.start", "match.pause", "match.resume", "match.end")
    ]

    assert [reply["match"]["state"] for reply in replies] == ["live", "paused", "live", "ended"]


def test_goal_is_acknowledged_with_match_that_holds_it(api):
    reply = add_home_goal(create_live_match(api))

    assert [goal["clientId"] for goal in reply["match"]["goals"]] == [reply["clientId"]]


def test_match_update_carries_view_of_each_recipient(api):
    match = create_live_match(api)
    with open_socket(match.home_coach) as home_socket, open_socket(match.away_coach) as away_socket:
        add_home_goal(match)

        events = home_socket.list_events("match.updated") + away_socket.list_events("match.updated")

    assert [event["match"]["goals"][0]["playerName"] for event in events] == ["Inès", None]


def test_result_request_carries_report_of_opponent(api):
    match = create_ended_match(api)
    with open_socket(match.away_coach) as socket:
        report_score(match.home_coach, match.id, 2, 0)

        [event] = socket.list_events("result.requested")

    assert event["match"]["opponentReport"]["homeScore"] == 2
