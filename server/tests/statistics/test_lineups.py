import pytest

from tests.factories.coaches import create_coach
from tests.factories.matches import create_ended_match, create_match
from tests.factories.statistics import replace_lineup
from tests.harness import get_error, get_field_errors


def get_lineup(coach, match):
    players = coach.get(f"/matches/{match.id}/lineup").json()["players"]
    return {player["name"]: player["played"] for player in players}


def test_lineup_replaces_previous_one(api):
    match = create_ended_match(api)
    ines, noah = match.home_team["players"]
    replace_lineup(match.home_coach, match.id, [ines])

    replace_lineup(match.home_coach, match.id, [noah])

    assert get_lineup(match.home_coach, match) == {"Inès": False, "Noah": True}


def test_each_coach_has_separate_lineup(api):
    match = create_ended_match(api)
    replace_lineup(match.away_coach, match.id, match.away_team["players"])

    replace_lineup(match.home_coach, match.id, match.home_team["players"])

    assert get_lineup(match.away_coach, match) == {"Jade": True}


def test_repeated_player_id_is_accepted(api):
    match = create_ended_match(api)

    replace_lineup(match.away_coach, match.id, match.away_team["players"] * 2)

    assert get_lineup(match.away_coach, match) == {"Jade": True}


def test_player_of_another_team_is_rejected(api):
    match = create_ended_match(api)

    response = replace_lineup(match.home_coach, match.id, match.away_team["players"])

    assert get_field_errors(response) == {"playerIds.0": "unknown_player"}


@pytest.mark.parametrize(
    ("state", "code"), [("scheduled", "match_not_started"), ("cancelled", "match_cancelled")]
)
def test_unplayed_match_takes_no_lineup(api, state, code):
    match = create_match(api, state=state)

    assert get_error(replace_lineup(match.home_coach, match.id, [])) == (409, code)


@pytest.mark.parametrize("method", ["GET", "PUT"])
def test_lineup_of_other_coaches_is_not_found(api, method):
    path = f"/matches/{create_ended_match(api).id}/lineup"

    response = create_coach(api).request(method, path, json={"playerIds": []})

    assert get_error(response) == (404, "not_found")
