from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.factories.coaches import create_coach
from tests.factories.matches import add_goal, create_live_match, create_match, get_match
from tests.factories.sockets import get_rejection, send_command
from tests.factories.teams import update_team
from tests.harness import START_TIME, get_error


def get_score(match):
    detail = get_match(match.away_coach, match.id)
    return detail["homeScore"], detail["awayScore"]


def list_goal_values(match, field_name):
    return [goal[field_name] for goal in get_match(match.home_coach, match.id)["goals"]]


def get_scorer(coach, match):
    [goal] = get_match(coach, match.id)["goals"]
    return goal["playerNumber"], goal["playerName"]


def add_goal_by_noah(match):
    reply = add_goal(match.home_coach, match, playerId=match.home_team["players"][1]["id"])
    return reply["match"]["goals"][0]


def remove_home_players(match):
    update_team(match.home_coach, match.home_team, players=[]).raise_for_status()


def end_match(match):
    send_command(match.away_coach, "match.end", matchId=match.id)


def test_goal_increments_score_of_its_team(api):
    match = create_live_match(api)

    add_goal(match.home_coach, match, teamId=match.away_team["id"])

    assert get_score(match) == (0, 1)


def test_own_goal_counts_for_given_team(api):
    match = create_live_match(api)

    add_goal(match.home_coach, match, ownGoal=True)

    assert (get_score(match), list_goal_values(match, "ownGoal")) == ((1, 0), [True])


def test_goal_is_accepted_during_pause(api):
    match = create_live_match(api)
    send_command(match.away_coach, "match.pause", matchId=match.id)

    add_goal(match.home_coach, match)

    assert get_score(match) == (1, 0)


def test_only_own_coach_receives_scorer_name(api):
    match = create_live_match(api)

    add_goal_by_noah(match)

    assert get_scorer(match.home_coach, match) == (9, "Noah")
    assert get_scorer(match.away_coach, match) == (9, None)


def test_late_goal_keeps_minute_of_its_tap(api):
    match = create_live_match(api)
    api.clock.advance(minutes=40)
    add_goal(match.home_coach, match)

    add_goal(match.home_coach, match, minute=12)

    assert list_goal_values(match, "minute") == [12, 41]


def test_removing_player_keeps_goal(api):
    match = create_live_match(api)
    add_goal_by_noah(match)

    remove_home_players(match)

    assert get_scorer(match.home_coach, match) == (9, None)


def test_goal_of_player_removed_before_sync_has_no_scorer(api):
    match = create_live_match(api)
    remove_home_players(match)

    add_goal_by_noah(match)

    assert get_scorer(match.home_coach, match) == (None, None)


def test_scorer_of_other_team_is_rejected(api):
    match = create_live_match(api)

    reply = add_goal(match.home_coach, match, playerId=match.away_team["players"][0]["id"])

    assert get_rejection(reply) == (422, "invalid_request")


@pytest.mark.parametrize(
    "fields",
    [
        {"teamId": str(uuid4())},
        {"ownGoal": True, "playerId": str(uuid4())},
        {"minute": 0},
        {"minute": 121},
    ],
)
def test_invalid_goal_is_rejected(api, fields):
    match = create_live_match(api)

    assert get_rejection(add_goal(match.home_coach, match, **fields)) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("state", "expected_code"),
    [
        ("scheduled", "match_not_started"),
        ("ended", "match_ended"),
        ("disputed", "match_ended"),
        ("confirmed", "match_confirmed"),
        ("cancelled", "match_cancelled"),
    ],
)
def test_goal_outside_play_is_rejected(api, state, expected_code):
    match = create_match(api, state=state)

    assert get_rejection(add_goal(match.home_coach, match)) == (409, expected_code)


def test_hundredth_goal_is_rejected(api):
    match = create_match(api, state="live", started_at=START_TIME, home_score=99)

    assert get_rejection(add_goal(match.home_coach, match)) == (409, "goal_limit_reached")


def test_replay_after_end_is_accepted_and_counts_once(api):
    match = create_live_match(api)
    goal = add_goal_by_noah(match)
    end_match(match)

    reply = add_goal(match.home_coach, match, clientId=goal["clientId"])

    assert (reply["type"], get_score(match)) == ("command.accepted", (1, 0))


def test_replay_does_not_restore_deleted_goal(api):
    match = create_live_match(api)
    goal = add_goal_by_noah(match)
    match.away_coach.delete(f"/goals/{goal['id']}")

    add_goal(match.home_coach, match, clientId=goal["clientId"])

    assert get_score(match) == (0, 0)


def test_goal_deleted_by_both_coaches_decrements_score_once(api):
    match = create_live_match(api)
    goal = add_goal_by_noah(match)
    add_goal(match.away_coach, match)

    for coach in (match.home_coach, match.away_coach):
        coach.delete(f"/goals/{goal['id']}").raise_for_status()

    assert get_score(match) == (1, 0)


def test_goal_cannot_be_deleted_after_end(api):
    match = create_live_match(api)
    goal = add_goal_by_noah(match)
    end_match(match)

    assert get_error(match.home_coach.delete(f"/goals/{goal['id']}")) == (409, "match_ended")


def test_unrelated_coach_cannot_delete_goal(api):
    goal = add_goal_by_noah(create_live_match(api))

    assert get_error(create_coach(api).delete(f"/goals/{goal['id']}")) == (404, "not_found")


@pytest.mark.parametrize(("second_minute", "expected"), [(10, True), (11, True), (12, False)])
def test_close_goals_from_both_coaches_are_possible_duplicates(api, second_minute, expected):
    match = create_live_match(api)

    add_goal(match.home_coach, match, minute=10)
    add_goal(match.away_coach, match, minute=second_minute)

    assert list_goal_values(match, "possibleDuplicate") == [expected, expected]


def test_goals_from_one_coach_are_not_duplicates(api):
    match = create_live_match(api)

    add_goal(match.home_coach, match)
    add_goal(match.home_coach, match)

    assert list_goal_values(match, "possibleDuplicate") == [False, False]


def test_goals_for_different_teams_are_not_duplicates(api):
    match = create_live_match(api)

    add_goal(match.home_coach, match)
    add_goal(match.away_coach, match, teamId=match.away_team["id"])

    assert list_goal_values(match, "possibleDuplicate") == [False, False]


def test_concurrent_goals_and_replays_each_count_once(api):
    match = create_live_match(api)
    client_ids = [str(uuid4()) for _ in range(8)]

    with ThreadPoolExecutor(max_workers=8) as executor:
        replies = [
            executor.submit(add_goal, coach, match, clientId=client_id)
            for client_id in client_ids
            for coach in (match.home_coach, match.away_coach)
        ]

    assert {reply.result()["type"] for reply in replies} == {"command.accepted"}
    assert get_score(match) == (8, 0)


def test_deleting_both_copies_of_duplicate_keeps_one_goal(api):
    match = create_live_match(api)
    add_goal(match.home_coach, match)
    goals = add_goal(match.away_coach, match)["match"]["goals"]

    for coach, goal in zip((match.home_coach, match.away_coach), goals, strict=True):
        coach.delete(f"/goals/{goal['id']}", params={"onlyIfDuplicate": True}).raise_for_status()

    assert get_score(match) == (1, 0)
