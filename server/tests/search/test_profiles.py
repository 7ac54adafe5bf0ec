from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories.coaches import create_coach, insert_block
from tests.factories.matches import create_match, insert_match
from tests.factories.search import create_coach_with_team
from tests.factories.teams import VINCENNES, archive_team, create_team
from tests.harness import get_error


def get_profile(viewer, coach):
    return viewer.get(f"/coaches/{coach.id}").raise_for_status().json()


def create_coach_with_history(api):
    """Return a coach who lost a match, then won one, and has a third one scheduled."""
    match = create_match(api)
    for day_count, score in ((14, (0, 1)), (7, (2, 0))):
        kickoff = api.clock.now() - timedelta(days=day_count)
        insert_match(api, match.home_team, match.away_team, kickoff, score)
    return match.home_coach


def test_profile_shows_team_preferences(api):
    preferences = {"prefDays": ["saturday"], "prefSide": "home", "prefNote": "Le matin."}

    [team] = get_profile(create_coach(api), create_coach_with_team(api, **preferences))["teams"]

    assert team.items() >= preferences.items()


def test_profile_shows_distance_to_each_ground(api):
    coach = create_coach_with_team(api, ground=VINCENNES)

    [team] = get_profile(create_coach_with_team(api), coach)["teams"]

    assert team["distanceKm"] == pytest.approx(1.77, abs=0.01)


def test_profile_excludes_archived_teams(api):
    coach = create_coach(api)
    archive_team(coach, create_team(coach))

    assert get_profile(create_coach(api), coach)["teams"] == []


def test_profile_counts_confirmed_matches(api):
    assert get_profile(create_coach(api), create_coach_with_history(api))["playedMatchCount"] == 2


def test_profile_shows_recent_form(api):
    [team] = get_profile(create_coach(api), create_coach_with_history(api))["teams"]

    assert team["recentForm"] == ["won", "lost"]


def test_profile_of_blocker_is_not_found(api):
    viewer, blocker = create_coach(api), create_coach(api)
    insert_block(blocker, viewer)

    assert get_error(viewer.get(f"/coaches/{blocker.id}")) == (404, "not_found")


def test_unknown_profile_is_not_found(api):
    assert get_error(create_coach(api).get(f"/coaches/{uuid4()}")) == (404, "not_found")
