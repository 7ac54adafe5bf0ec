from datetime import timedelta

import pytest

from amical.challenges.ranking import OpponentFit, compute_ranking_cost
from tests.factories.announcements import (
    KICKOFF,
    create_announcement,
    create_interest,
    create_opponent,
    withdraw_announcement,
)
from tests.factories.challenges import create_challenge
from tests.factories.coaches import create_coach, insert_block
from tests.factories.matches import insert_match
from tests.factories.teams import VILLEURBANNE, create_team


@pytest.fixture
def poster(api):
    return create_coach(api)


@pytest.fixture
def announcement(poster):
    return create_announcement(poster, create_team(poster))


def list_suggestions(poster, announcement):
    return poster.list_items(f"/announcements/{announcement['id']}/suggestions")


def test_suggestions_are_ranked_by_level_and_preferred_day(api, poster, announcement):
    create_opponent(api, name="Close level", level="elite", prefDays=["saturday"])
    create_opponent(api, name="Other day", prefDays=["sunday"])
    create_opponent(api, name="Best", prefDays=["saturday"])

    names = [item["team"]["name"] for item in list_suggestions(poster, announcement)]

    assert names == ["Best", "Other day", "Close level"]


def test_near_team_of_close_level_ranks_before_far_team_of_same_level():
    near_fit = OpponentFit(distance_km=5, level_gap=1, prefers_day=True)
    far_fit = OpponentFit(distance_km=40, level_gap=0, prefers_day=True)

    assert compute_ranking_cost(near_fit) < compute_ranking_cost(far_fit)


@pytest.mark.parametrize(
    ("team_fields", "expected_reasons"),
    [
        ({"prefDays": ["saturday"]}, ["same_level", "nearby", "prefers_day", "free_that_day"]),
        ({"level": "elite", "groundLat": 49.2}, ["close_level", "free_that_day"]),
    ],
)
def test_suggestion_lists_its_reasons(api, poster, announcement, team_fields, expected_reasons):
    create_opponent(api, **team_fields)

    assert list_suggestions(poster, announcement)[0]["reasons"] == expected_reasons


@pytest.mark.parametrize(
    "team_fields",
    [{"sport": "futsal"}, {"category": "U14"}, {"level": "beginner"}, {"ground": VILLEURBANNE}],
)
def test_mismatched_team_is_not_suggested(api, poster, announcement, team_fields):
    create_opponent(api, **team_fields)

    assert list_suggestions(poster, announcement) == []


@pytest.mark.parametrize(("offset_hours", "expected_count"), [(8, 0), (-14, 1)])
def test_only_match_that_day_excludes_team(api, poster, announcement, offset_hours, expected_count):
    _, team = create_opponent(api)
    insert_match(api, team, announcement["team"], KICKOFF + timedelta(hours=offset_hours))

    assert len(list_suggestions(poster, announcement)) == expected_count


def test_interested_team_is_not_suggested(api, poster, announcement):
    coach, team = create_opponent(api)
    create_interest(coach, announcement, team)

    assert list_suggestions(poster, announcement) == []


def test_challenged_team_is_not_suggested(api, poster, announcement):
    _, team = create_opponent(api)
    create_challenge(poster, announcement["team"], team)

    assert list_suggestions(poster, announcement) == []


def test_team_of_blocked_coach_is_not_suggested(api, poster, announcement):
    coach, _ = create_opponent(api)
    insert_block(poster, coach)

    assert list_suggestions(poster, announcement) == []


def test_closed_announcement_has_no_suggestions(api, poster, announcement):
    create_opponent(api)
    withdraw_announcement(poster, announcement)

    assert list_suggestions(poster, announcement) == []


def test_suggestions_are_not_found_by_another_coach(api, announcement):
    response = create_coach(api).get(f"/announcements/{announcement['id']}/suggestions")

    assert response.status_code == 404
