from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories.announcements import KICKOFF, create_opponent
from tests.factories.challenges import (
    build_challenge_body,
    create_challenge,
    create_pending_challenge,
    get_challenge,
    post_challenge,
)
from tests.factories.coaches import create_coach, insert_block
from tests.factories.matches import insert_match
from tests.factories.teams import create_team
from tests.harness import get_error, get_field_errors


@pytest.fixture
def challenge(api):
    return create_pending_challenge(api)


def repeat_challenge(challenge, **fields):
    return post_challenge(challenge.sender, challenge.from_team, challenge.to_team, **fields)


def test_challenge_is_listed_as_sent_and_as_received(challenge):
    [sent] = challenge.sender.list_items("/challenges")
    [received] = challenge.receiver.list_items("/challenges")

    assert (sent["direction"], sent["opponentTeam"]["club"]) == ("sent", "FC Vincennes")
    assert (received["direction"], received["opponentTeam"]["club"]) == ("received", "ES Montreuil")


@pytest.mark.parametrize("direction", ["sent", "received"])
def test_list_is_filtered_by_direction(challenge, direction):
    create_challenge(challenge.receiver, challenge.to_team, challenge.from_team)

    cards = challenge.sender.list_items("/challenges", direction=direction)

    assert [card["direction"] for card in cards] == [direction]


def test_list_is_paged_by_kickoff(challenge):
    repeat_challenge(challenge, date="2027-01-13")

    cursor = challenge.sender.get("/challenges", params={"limit": 1}).json()["nextCursor"]
    cards = challenge.sender.list_items("/challenges", cursor=cursor)

    assert [card["id"] for card in cards] == [challenge.id]


def test_detail_names_other_coach(challenge):
    detail = get_challenge(challenge.receiver, challenge.id)

    assert detail["opponentCoach"]["id"] == challenge.sender.id


def test_challenge_is_hidden_from_unrelated_coach(api, challenge):
    coach = create_coach(api)

    assert coach.list_items("/challenges") == []
    assert coach.get(f"/challenges/{challenge.id}").status_code == 404


def test_challenge_is_expired_from_its_kickoff(api, challenge):
    api.clock.current_time = KICKOFF

    assert get_challenge(challenge.sender, challenge.id)["status"] == "expired"
    assert challenge.sender.list_items("/challenges") == []


def test_repeated_client_id_returns_same_challenge(api):
    client_id = str(uuid4())
    challenge = create_pending_challenge(api, clientId=client_id)

    assert repeat_challenge(challenge, clientId=client_id).json()["id"] == challenge.id


def test_second_challenge_for_same_kickoff_is_rejected(challenge):
    assert get_error(repeat_challenge(challenge)) == (409, "duplicate_challenge")


def test_past_date_is_rejected(challenge):
    response = repeat_challenge(challenge, date="2027-01-10")

    assert get_field_errors(response) == {"date": "kickoff_in_past"}


def test_own_team_cannot_be_challenged(challenge):
    response = repeat_challenge(challenge, toTeamId=create_team(challenge.sender)["id"])

    assert get_field_errors(response) == {"toTeamId": "same_coach"}


def test_team_of_another_sport_cannot_be_challenged(challenge):
    futsal_team = create_team(challenge.receiver, sport="futsal")

    response = repeat_challenge(challenge, toTeamId=futsal_team["id"])

    assert get_field_errors(response) == {"toTeamId": "sport_mismatch"}


def test_challenger_must_own_challenging_team(api, challenge):
    response = post_challenge(create_coach(api), challenge.from_team, challenge.to_team)

    assert get_error(response) == (404, "not_found")


def test_blocked_coach_cannot_challenge(challenge):
    insert_block(challenge.receiver, challenge.sender)

    assert get_error(repeat_challenge(challenge, time="18:00")) == (404, "not_found")


def test_preview_returns_warnings(api):
    coach, team = create_opponent(api)
    _, older_team = create_opponent(api, category="U14")
    insert_match(api, team, older_team, KICKOFF - timedelta(hours=2))

    response = coach.get("/challenges/preview", params=build_challenge_body(team, older_team))

    assert response.json() == {"warnings": ["category_mismatch", "schedule_conflict"]}


def test_list_warns_only_coach_whose_team_has_schedule_conflict(api, challenge):
    _, third_team = create_opponent(api)
    insert_match(api, challenge.to_team, third_team, KICKOFF)

    assert challenge.receiver.list_items("/challenges")[0]["warnings"] == ["schedule_conflict"]
    assert challenge.sender.list_items("/challenges")[0]["warnings"] == []
