from uuid import uuid4

import pytest

from tests.factories.announcements import KICKOFF, create_announcement, post_announcement
from tests.factories.coaches import create_coach
from tests.factories.teams import create_team
from tests.harness import get_error, get_field_errors


@pytest.fixture
def coach(api):
    return create_coach(api)


@pytest.fixture
def team(coach):
    return create_team(coach)


@pytest.fixture
def team_at_limit(coach, team):
    for _ in range(30):
        create_announcement(coach, team)
    return team


def test_posted_announcement_has_submitted_fields(coach, team):
    fields = {"date": "2027-01-12", "time": "18:00", "side": "away", "note": "Arbitre fourni"}

    announcement = create_announcement(coach, team, **fields)

    assert announcement.items() >= {**fields, "teamId": team["id"], "status": "open"}.items()


def test_repeated_client_id_posts_one_announcement(coach, team):
    client_id = str(uuid4())

    create_announcement(coach, team, clientId=client_id)
    create_announcement(coach, team, clientId=client_id)

    assert len(coach.list_items("/me/announcements")) == 1


def test_team_of_another_coach_is_not_found(api, team):
    assert get_error(post_announcement(create_coach(api), team)) == (404, "not_found")


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"date": "2027-01-10"}, {"date": "kickoff_in_past"}),
        ({"date": "2027-01-11", "time": "10:00"}, {"time": "kickoff_in_past"}),
        ({"date": "2027-07-11"}, {"date": "kickoff_too_far"}),
        ({"date": "2027-03-28", "time": "02:30"}, {"time": "nonexistent_time"}),
        ({"time": "10:30+02:00"}, {"time": "invalid_request"}),
        ({"lat": 0, "lng": 0}, {"place": "outside_france"}),
        ({"place": " "}, {"place": "too_short"}),
        ({"note": "é" * 501}, {"note": "too_long"}),
    ],
)
def test_invalid_field_is_rejected(coach, team, fields, expected_errors):
    assert get_field_errors(post_announcement(coach, team, **fields)) == expected_errors


def test_date_180_days_ahead_is_accepted(coach, team):
    assert post_announcement(coach, team, date="2027-07-10").status_code == 201


@pytest.mark.parametrize(
    ("fields", "expected_kickoff", "expected_offset"),
    [
        pytest.param({}, "2027-01-16T09:30:00Z", 60, id="winter"),
        pytest.param({"date": "2027-03-28"}, "2027-03-28T08:30:00Z", 120, id="summer"),
        pytest.param({"lat": -21.34, "lng": 55.48}, "2027-01-16T06:30:00Z", 240, id="la_reunion"),
        pytest.param({"lat": -12.78, "lng": 45.23}, "2027-01-16T07:30:00Z", 180, id="mayotte"),
        pytest.param({"lat": 4.93, "lng": -52.33}, "2027-01-16T13:30:00Z", -180, id="guyane"),
        pytest.param({"lat": 16.27, "lng": -61.5}, "2027-01-16T14:30:00Z", -240, id="guadeloupe"),
        pytest.param({"lat": 14.6, "lng": -61.07}, "2027-01-16T14:30:00Z", -240, id="martinique"),
    ],
)
def test_time_is_local_to_venue(coach, team, fields, expected_kickoff, expected_offset):
    announcement = create_announcement(coach, team, **fields)

    assert announcement["kickoff"] == expected_kickoff
    assert announcement["utcOffsetMinutes"] == expected_offset


def test_team_is_limited_to_30_open_announcements(coach, team_at_limit):
    assert get_error(post_announcement(coach, team_at_limit)) == (409, "announcement_limit_reached")


def test_expired_announcements_do_not_count_towards_limit(api, coach, team_at_limit):
    api.clock.current_time = KICKOFF

    assert post_announcement(coach, team_at_limit, date="2027-01-23").status_code == 201
