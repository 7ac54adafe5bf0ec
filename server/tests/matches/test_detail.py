from datetime import timedelta

import pytest

from tests.factories.coaches import create_coach, insert_block
from tests.factories.matches import create_match, get_match, insert_match
from tests.factories.teams import create_team, update_team
from tests.harness import START_TIME, get_error

LAST_WEEK = START_TIME - timedelta(weeks=1)


def list_players(players):
    return [(player["number"], player["name"]) for player in players]


def test_match_of_other_coaches_is_not_found(api):
    response = create_coach(api).get(f"/matches/{create_match(api).id}")

    assert get_error(response) == (404, "not_found")


def test_detail_names_opponent_coach(api):
    match = create_match(api)

    assert get_match(match.home_coach, match.id)["opponentCoach"]["firstName"] == "Sophie"


def test_detail_hides_blocked_opponent_coach(api):
    match = create_match(api)
    insert_block(match.away_coach, match.home_coach)

    assert get_match(match.home_coach, match.id)["opponentCoach"] is None


def test_start_is_allowed_thirty_minutes_before_kickoff(api):
    match = create_match(api, kickoff=START_TIME + timedelta(hours=2))

    assert get_match(match.home_coach, match.id)["startAllowedAt"] == "2027-01-11T10:30:00Z"


def test_only_own_players_have_names(api):
    match = create_match(api)

    detail = get_match(match.away_coach, match.id)

    assert list_players(detail["homePlayers"]) == [(7, None), (9, None)]
    assert list_players(detail["awayPlayers"]) == [(10, "Jade")]


@pytest.mark.parametrize("options", [{"score": (1, 0)}, {"kickoff": LAST_WEEK}])
def test_played_match_keeps_its_team_name_and_category(api, options):
    match = create_match(api, **options)

    update_team(match.home_coach, match.home_team, name="U14 A", category="U14").raise_for_status()

    team = get_match(match.home_coach, match.id)["homeTeam"]
    assert (team["name"], team["category"]) == ("U13 A", "U13")


def test_future_match_follows_team_name_and_category(api):
    match = create_match(api)

    update_team(match.home_coach, match.home_team, name="U14 A", category="U14")

    team = get_match(match.away_coach, match.id)["homeTeam"]
    assert (team["name"], team["category"]) == ("U14 A", "U14")


def test_last_meeting_is_latest_confirmed_match_on_either_ground(api):
    match = create_match(api)
    insert_match(api, match.home_team, match.away_team, LAST_WEEK, score=(0, 0))
    latest_id = insert_match(api, match.away_team, match.home_team, START_TIME, score=(2, 1))

    assert get_match(match.home_coach, match.id)["lastMeeting"]["id"] == latest_id


def test_last_meeting_ignores_unconfirmed_matches(api):
    match = create_match(api)
    insert_match(api, match.home_team, match.away_team, LAST_WEEK, state="ended")

    assert get_match(match.home_coach, match.id)["lastMeeting"] is None


def test_last_meeting_ignores_other_teams_of_opponent(api):
    match = create_match(api)
    insert_match(api, match.home_team, create_team(match.away_coach), LAST_WEEK, score=(1, 0))

    assert get_match(match.home_coach, match.id)["lastMeeting"] is None
