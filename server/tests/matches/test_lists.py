from datetime import timedelta

import pytest

from tests.factories.coaches import create_coach
from tests.factories.matches import create_match, insert_match
from tests.factories.teams import create_team
from tests.harness import START_TIME

YESTERDAY = START_TIME - timedelta(days=1)
VIEWS = ["upcoming", "awaiting_confirmation", "history"]


def list_match_ids(coach, view, **parameters):
    return [match["id"] for match in coach.list_items("/matches", view=view, **parameters)]


def insert_matches(api, day_offsets, **options):
    coach = create_coach(api)
    teams = create_team(coach), create_team(create_coach(api))
    return coach, [
        insert_match(api, *teams, START_TIME + timedelta(days=offset), **options)
        for offset in day_offsets
    ]


@pytest.mark.parametrize(
    ("columns", "expected_view"),
    [
        ({"state": "scheduled"}, "upcoming"),
        ({"state": "live"}, "upcoming"),
        ({"state": "paused", "paused_at": START_TIME}, "upcoming"),
        ({"state": "cancelled", "cancelled_by_side": "home"}, "upcoming"),
        ({"state": "ended"}, "awaiting_confirmation"),
        ({"state": "disputed"}, "awaiting_confirmation"),
        ({"score": (2, 0)}, "history"),
    ],
)
def test_match_is_listed_in_one_view_for_both_coaches(api, columns, expected_view):
    match = create_match(api, **columns)

    for coach in (match.home_coach, match.away_coach):
        assert [view for view in VIEWS if list_match_ids(coach, view)] == [expected_view]


def test_list_excludes_matches_of_other_coaches(api):
    match = create_match(api)

    assert list_match_ids(create_coach(api), "upcoming", teamId=match.home_team["id"]) == []


def test_unstarted_match_needs_score_after_kickoff(api):
    match = create_match(api, kickoff=YESTERDAY)

    [listed_match] = match.home_coach.list_items("/matches", view="upcoming")

    assert listed_match["needsScore"]


@pytest.mark.parametrize(("minutes_after_midnight", "expected_count"), [(-1, 1), (0, 0)])
def test_cancelled_match_is_listed_until_local_midnight(
    api, minutes_after_midnight, expected_count
):
    match = create_match(api, kickoff=START_TIME, state="cancelled", cancelled_by_side="home")

    api.clock.advance(hours=14, minutes=minutes_after_midnight)

    assert len(list_match_ids(match.home_coach, "upcoming")) == expected_count


def test_upcoming_lists_earliest_kickoff_first(api):
    coach, (later_id, earlier_id) = insert_matches(api, [5, 1])

    assert list_match_ids(coach, "upcoming") == [earlier_id, later_id]


def test_history_lists_latest_kickoff_first(api):
    coach, (earlier_id, later_id) = insert_matches(api, [-5, -1], score=(1, 0))

    assert list_match_ids(coach, "history") == [later_id, earlier_id]


@pytest.mark.parametrize(("view", "score"), [("upcoming", None), ("history", (1, 0))])
def test_cursor_continues_among_equal_kickoffs(api, view, score):
    coach, _ = insert_matches(api, [-1, -1, -1], score=score)

    cursor = coach.get("/matches", params={"view": view, "limit": 2}).json()["nextCursor"]

    assert list_match_ids(coach, view, cursor=cursor) == [list_match_ids(coach, view)[2]]


def test_list_is_filtered_by_team(api):
    match = create_match(api, score=(1, 0))
    insert_match(api, create_team(match.home_coach), match.away_team, score=(0, 0))

    assert list_match_ids(match.home_coach, "history", teamId=match.home_team["id"]) == [match.id]


def test_list_is_filtered_by_opponent_coach(api):
    match = create_match(api)
    insert_match(api, match.home_team, create_team(create_coach(api)))

    match_ids = list_match_ids(match.home_coach, "upcoming", opponentCoachId=match.away_coach.id)

    assert match_ids == [match.id]


def test_outcome_is_that_of_viewer(api):
    match = create_match(api, score=(2, 0))

    [listed_match] = match.away_coach.list_items("/matches", view="history")

    assert (listed_match["viewerSide"], listed_match["outcome"]) == ("away", "lost")
