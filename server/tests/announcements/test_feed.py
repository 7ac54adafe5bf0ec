import pytest
from sqlalchemy import update

from amical.coaches.models import Coach
from tests.factories.announcements import (
    KICKOFF,
    create_announcement,
    create_interest,
    create_opponent,
    create_pending_interest,
)
from tests.factories.coaches import create_coach, insert_block
from tests.factories.teams import VILLEURBANNE, VINCENNES, create_team, update_team
from tests.harness import get_field_errors


@pytest.fixture
def viewer(api):
    return create_coach(api)


def post_as_new_coach(api, team_fields=None, **fields):
    return create_announcement(*create_opponent(api, **team_fields or {}), **fields)["id"]


def list_feed_values(viewer, field="id", **parameters):
    return [card[field] for card in viewer.list_items("/announcements", **parameters)]


def test_most_recently_posted_is_first_by_default(api, viewer):
    older_id = post_as_new_coach(api, date="2027-01-16")
    newer_id = post_as_new_coach(api, date="2027-01-23")

    assert list_feed_values(viewer) == [newer_id, older_id]


def test_soonest_sort_orders_by_kickoff(api, viewer):
    for time in ("14:00", "10:00", "18:00"):
        post_as_new_coach(api, time=time)

    assert list_feed_values(viewer, "time", sort="soonest") == ["10:00", "14:00", "18:00"]


@pytest.mark.parametrize("sort", ["recent", "soonest"])
def test_pages_hold_each_announcement_once(api, viewer, sort):
    posted_ids = [post_as_new_coach(api) for _ in range(3)]

    first_page = viewer.get("/announcements", params={"sort": sort, "limit": 2}).json()
    next_ids = list_feed_values(viewer, sort=sort, cursor=first_page["nextCursor"])

    assert sorted([card["id"] for card in first_page["items"]] + next_ids) == sorted(posted_ids)


def test_announcement_is_hidden_from_its_kickoff(api, viewer):
    post_as_new_coach(api)

    api.clock.current_time = KICKOFF

    assert list_feed_values(viewer) == []


def test_announcement_posted_180_days_ahead_is_listed_until_kickoff(api, viewer):
    announcement_id = post_as_new_coach(api, date="2027-07-10", time="23:30")

    api.clock.advance(days=180, hours=12)

    assert list_feed_values(viewer) == [announcement_id]


def test_announcement_of_blocked_coach_is_hidden(api, viewer):
    poster, team = create_opponent(api)
    create_announcement(poster, team)

    insert_block(viewer, poster)

    assert list_feed_values(viewer) == []


def test_block_hides_only_announcements_of_blocker(api, viewer):
    poster, team = create_opponent(api)
    create_announcement(poster, team)
    visible_id = post_as_new_coach(api)

    insert_block(poster, viewer)

    assert list_feed_values(viewer) == [visible_id]


def test_announcement_of_suspended_coach_is_hidden(api, viewer):
    poster, team = create_opponent(api)
    create_announcement(poster, team)

    with api.begin_transaction() as session:
        session.execute(update(Coach).filter_by(id=poster.id).values(suspended_at=api.clock.now()))

    assert list_feed_values(viewer) == []


def test_team_filter_keeps_its_sport_and_category(api, viewer):
    expected_id = post_as_new_coach(api, {"level": "beginner"})
    post_as_new_coach(api, {"sport": "futsal"})
    post_as_new_coach(api, {"category": "U14"})

    assert list_feed_values(viewer, teamId=create_team(viewer)["id"]) == [expected_id]


def test_team_filter_follows_category_change_of_poster(api, viewer):
    poster, team = create_opponent(api, category="U12")
    announcement = create_announcement(poster, team)

    update_team(poster, team, category="U13").raise_for_status()

    assert list_feed_values(viewer, teamId=create_team(viewer)["id"]) == [announcement["id"]]


def test_team_of_another_coach_matches_nothing(api, viewer):
    poster, team = create_opponent(api)
    create_announcement(poster, team)

    assert list_feed_values(viewer, teamId=team["id"]) == []


def test_radius_is_around_selected_team(api, viewer):
    create_team(viewer)
    selected_team = create_team(viewer, ground=VILLEURBANNE)
    post_as_new_coach(api, **VINCENNES)
    expected_id = post_as_new_coach(api, **VILLEURBANNE)

    assert list_feed_values(viewer, teamId=selected_team["id"], radiusKm=30) == [expected_id]


def test_radius_excludes_corners_of_its_bounding_box(api, viewer):
    create_team(viewer)
    inside_id = post_as_new_coach(api, lat=48.94)
    post_as_new_coach(api, lat=48.94, lng=2.56)

    assert list_feed_values(viewer, radiusKm=10) == [inside_id]


def test_hidden_announcements_do_not_shorten_page(api, viewer):
    visible_id = post_as_new_coach(api)
    poster, team = create_opponent(api)
    for _ in range(3):
        create_announcement(poster, team)

    insert_block(viewer, poster)

    assert list_feed_values(viewer, limit=1) == [visible_id]


def test_zero_radius_is_rejected(viewer):
    response = viewer.get("/announcements", params={"radiusKm": 0})

    assert get_field_errors(response) == {"radiusKm": "too_small"}


def test_date_range_includes_both_bounds(api, viewer):
    for day in (15, 16, 17, 18):
        post_as_new_coach(api, date=f"2027-01-{day}")

    dates = list_feed_values(viewer, "date", dateFrom="2027-01-16", dateTo="2027-01-17")

    assert dates == ["2027-01-17", "2027-01-16"]


def test_own_announcement_is_flagged(api, viewer):
    post_as_new_coach(api)
    create_announcement(viewer, create_team(viewer))

    assert list_feed_values(viewer, "isOwn") == [True, False]


def test_exclude_own_hides_own_announcements(api, viewer):
    expected_id = post_as_new_coach(api)
    create_announcement(viewer, create_team(viewer))

    assert list_feed_values(viewer, excludeOwn=True) == [expected_id]


def test_distance_is_from_first_team_by_default(api, viewer):
    create_team(viewer, ground=VILLEURBANNE)
    create_team(viewer)
    post_as_new_coach(api)

    assert list_feed_values(viewer, "distanceKm") == [pytest.approx(390, abs=1)]


def test_distance_is_null_without_team(api, viewer):
    post_as_new_coach(api)

    assert list_feed_values(viewer, "distanceKm") == [None]


@pytest.mark.parametrize(
    ("team_fields", "expected"),
    [({}, True), ({"level": "elite"}, False), ({"category": "senior"}, False)],
)
def test_same_level_flag_compares_level_and_category(api, viewer, team_fields, expected):
    create_team(viewer)
    post_as_new_coach(api, team_fields)

    assert list_feed_values(viewer, "isSameLevel") == [expected]


def test_interest_count_counts_each_coach_once(api, viewer):
    interest = create_pending_interest(api)
    create_interest(interest.author, interest.announcement, create_team(interest.author))
    create_interest(viewer, interest.announcement, create_team(viewer))
    post_as_new_coach(api)

    assert list_feed_values(viewer, "interestCount") == [0, 2]


def test_only_announcement_that_viewer_answered_is_flagged(api):
    interest = create_pending_interest(api)
    create_pending_interest(api)

    assert list_feed_values(interest.author, "isAnswered") == [False, True]
