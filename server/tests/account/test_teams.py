from functools import partial
from uuid import uuid4

from tests.factories.announcements import create_announcement
from tests.factories.coaches import create_coach
from tests.factories.matches import create_live_match, create_match, get_match
from tests.factories.notifications import list_notification_kinds
from tests.factories.scenarios import create_open_items, list_open_item_kinds
from tests.factories.teams import archive_team, build_team_body, create_team, update_team
from tests.harness import get_field_errors, run_concurrently


def test_preview_lists_each_item_with_its_opponent(api):
    scenario = create_open_items(api)

    items = scenario.coach.list_items(f"/teams/{scenario.team['id']}/open-items")

    assert {item["id"]: item["opponentClub"] for item in items} == {
        scenario.announcement_id: None,
        scenario.sent_interest_id: "FC Vincennes",
        scenario.sent_challenge_id: "FC Vincennes",
        scenario.received_challenge_id: "FC Vincennes",
        scenario.match_id: "FC Vincennes",
    }


def test_archived_team_is_hidden(api):
    coach = create_coach(api)

    archive_team(coach, create_team(coach))

    assert coach.list_items("/me/teams") == []


def test_repeated_archiving_succeeds(api):
    coach = create_coach(api)
    team = create_team(coach)
    archive_team(coach, team)

    assert archive_team(coach, team).status_code == 204


def test_archiving_cancels_items_shared_with_opponent(api):
    scenario = create_open_items(api)

    archive_team(scenario.coach, scenario.team)

    assert list_open_item_kinds(scenario.opponent, scenario.opponent_team) == ["announcement"]


def test_archiving_notifies_opponent_of_each_cancellation(api):
    scenario = create_open_items(api)

    archive_team(scenario.coach, scenario.team)

    assert set(list_notification_kinds(scenario.opponent)) >= {
        "announcement_withdrawn",
        "interest_withdrawn",
        "challenge_withdrawn",
        "challenge_declined",
        "match_cancelled",
    }


def test_archiving_keeps_items_of_other_team(api):
    scenario = create_open_items(api)

    archive_team(scenario.coach, create_team(scenario.coach, name="U15"))

    assert len(list_open_item_kinds(scenario.coach, scenario.team)) == 5


def test_archiving_keeps_live_match(api):
    match = create_live_match(api)

    archive_team(match.home_coach, match.home_team)

    assert get_match(match.home_coach, match.id)["state"] == "live"


def test_sport_cannot_change_with_scheduled_match(api):
    match = create_match(api)

    response = update_team(match.home_coach, match.home_team, sport="futsal")

    assert get_field_errors(response) == {"sport": "sport_locked"}


def test_sport_cannot_change_through_repeated_creation(api):
    coach, client_id = create_coach(api), str(uuid4())
    create_announcement(coach, create_team(coach, clientId=client_id))

    response = coach.post("/teams", json=build_team_body(clientId=client_id, sport="futsal"))

    assert get_field_errors(response) == {"sport": "sport_locked"}


def test_sport_can_change_once_announcement_has_expired(api):
    coach = create_coach(api)
    team = create_team(coach)
    create_announcement(coach, team)

    api.clock.advance(days=7)

    assert update_team(coach, team, sport="futsal").json()["sport"] == "futsal"


def test_category_can_change_with_open_items(api):
    scenario = create_open_items(api)

    assert update_team(scenario.coach, scenario.team, category="U14").json()["category"] == "U14"


def test_opponents_can_archive_their_teams_concurrently(api):
    scenario = create_open_items(api)

    responses = run_concurrently(
        partial(archive_team, scenario.coach, scenario.team),
        partial(archive_team, scenario.opponent, scenario.opponent_team),
    )

    assert [response.status_code for response in responses] == [204, 204]
