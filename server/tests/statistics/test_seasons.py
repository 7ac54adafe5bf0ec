from datetime import datetime
from uuid import uuid4

import pytest

from amical.matches.models import Goal
from tests.factories.matches import create_ended_match, create_match, insert_match
from tests.factories.statistics import replace_lineup
from tests.harness import START_TIME, get_error


def get_season(match, **parameters):
    path = f"/teams/{match.home_team['id']}/season"
    return match.home_coach.get(path, params=parameters).raise_for_status().json()


def insert_home_goal(api, match, player, deleted=False):
    with api.begin_transaction() as session:
        session.add(
            Goal(
                match_id=match.id,
                client_id=uuid4(),
                side="home",
                entered_by_side="home",
                player_id=player["id"],
                minute=1,
                created_at=START_TIME,
                deleted=deleted,
            )
        )


def list_counts(players, field_name):
    return [(player["name"], player[field_name]) for player in players]


def test_season_counts_home_and_away_outcomes(api):
    match = create_match(api, score=(3, 1))
    for score in [(0, 1), (2, 2), (4, 0)]:
        insert_match(api, match.away_team, match.home_team, score=score)

    season = get_season(match)

    assert [season[name] for name in ("matchCount", "won", "drawn", "lost")] == [4, 2, 1, 1]


def test_season_sums_home_and_away_goals(api):
    match = create_match(api, score=(3, 1))
    insert_match(api, match.away_team, match.home_team, score=(0, 2))

    season = get_season(match)

    assert (season["goalsFor"], season["goalsAgainst"]) == (5, 1)


def test_unconfirmed_match_is_outside_season(api):
    match = create_ended_match(api)
    empty_season = get_season(match)

    insert_home_goal(api, match, match.home_team["players"][0])
    replace_lineup(match.home_coach, match.id, match.home_team["players"])

    assert get_season(match) == empty_season | {"matchCount": 0}


@pytest.mark.parametrize(
    ("kickoff", "expected_count"),
    [
        ("2026-06-30T23:30+02:00", 0),
        ("2026-07-01T00:30+02:00", 1),
        ("2027-06-30T23:30+02:00", 1),
        ("2027-07-01T00:30+02:00", 0),
    ],
)
def test_season_runs_from_july_to_june(api, kickoff, expected_count):
    match = create_match(api, kickoff=datetime.fromisoformat(kickoff), score=(1, 0))

    assert get_season(match)["matchCount"] == expected_count


def test_start_year_selects_earlier_season(api):
    match = create_match(api, kickoff=START_TIME.replace(year=2026), score=(1, 0))

    assert get_season(match, startYear=2025)["matchCount"] == 1


def test_recent_form_has_last_five_outcomes(api):
    match = create_match(api)
    for day, score in enumerate([(0, 1), (1, 0), (1, 0), (1, 0), (0, 1), (1, 1)], start=1):
        insert_match(api, match.home_team, match.away_team, START_TIME.replace(day=day), score)

    assert get_season(match)["recentForm"] == ["drawn", "lost", "won", "won", "won"]


def test_top_scorers_are_ranked_by_goals(api):
    match = create_match(api, score=(3, 0))
    ines, noah = match.home_team["players"]
    for player in (ines, noah, noah):
        insert_home_goal(api, match, player)

    assert list_counts(get_season(match)["topScorers"], "goalCount") == [("Noah", 2), ("Inès", 1)]


def test_deleted_goal_makes_no_top_scorer(api):
    match = create_match(api, score=(0, 0))
    insert_home_goal(api, match, match.home_team["players"][0], deleted=True)

    assert get_season(match)["topScorers"] == []


def test_players_with_fewest_matches_come_first(api):
    match = create_match(api, score=(0, 0))
    replace_lineup(match.home_coach, match.id, match.home_team["players"][:1])

    assert list_counts(get_season(match)["players"], "matchCount") == [("Noah", 0), ("Inès", 1)]


def test_season_of_opponent_is_not_found(api):
    match = create_match(api)

    response = match.away_coach.get(f"/teams/{match.home_team['id']}/season")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(("lineup_size", "expected"), [(0, []), (1, [("Noah", 0)]), (2, [])])
def test_least_used_players_are_below_squad_average(api, lineup_size, expected):
    match = create_match(api)
    played_match_id = insert_match(api, match.home_team, match.away_team, START_TIME, (0, 0))
    replace_lineup(match.home_coach, played_match_id, match.home_team["players"][:lineup_size])

    players = match.home_coach.list_items(f"/matches/{match.id}/least-used-players")

    assert list_counts(players, "matchCount") == expected
