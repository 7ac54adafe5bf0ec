from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.factories.announcements import KICKOFF, create_announcement, get_announcement
from tests.factories.challenges import accept_challenge, create_pending_challenge, get_challenge
from tests.factories.coaches import create_coach
from tests.harness import get_error


@pytest.fixture
def challenge(api):
    return create_pending_challenge(api)


def test_accept_schedules_match_for_both_coaches(challenge):
    match_id = accept_challenge(challenge.receiver, challenge.id).json()["id"]

    for coach in (challenge.sender, challenge.receiver):
        assert [item["id"] for item in coach.list_items("/matches", view="upcoming")] == [match_id]


def test_accepted_challenge_refers_to_its_match(challenge):
    match_id = accept_challenge(challenge.receiver, challenge.id).json()["id"]

    detail = get_challenge(challenge.sender, challenge.id)

    assert (detail["status"], detail["matchId"]) == ("accepted", match_id)


@pytest.mark.parametrize(
    ("venue", "expected_home_club"),
    [
        ("our_ground", "ES Montreuil"),
        ("other_address", "ES Montreuil"),
        ("their_ground", "FC Vincennes"),
    ],
)
def test_venue_decides_home_team(api, venue, expected_home_club):
    challenge = create_pending_challenge(api, venue=venue)

    match = accept_challenge(challenge.receiver, challenge.id).json()

    assert match["homeTeam"]["club"] == expected_home_club


def test_concurrent_accepts_create_one_match(challenge):
    paths = [f"/challenges/{challenge.id}/accept"] * 4

    with ThreadPoolExecutor(len(paths)) as executor:
        responses = executor.map(challenge.receiver.post, paths)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert len(challenge.receiver.list_items("/matches", view="upcoming")) == 1


@pytest.mark.parametrize(("time", "expected_status"), [("10:30", "matched"), ("15:00", "open")])
def test_accept_closes_only_announcement_for_same_kickoff(challenge, time, expected_status):
    announcement = create_announcement(challenge.sender, challenge.from_team, time=time)

    accept_challenge(challenge.receiver, challenge.id).raise_for_status()

    assert get_announcement(challenge.sender, announcement)["status"] == expected_status


def test_expired_challenge_cannot_be_accepted(api, challenge):
    api.clock.current_time = KICKOFF

    response = accept_challenge(challenge.receiver, challenge.id)

    assert get_error(response) == (409, "challenge_closed")


def test_decline_closes_challenge(challenge):
    challenge.receiver.post(f"/challenges/{challenge.id}/decline")

    assert get_challenge(challenge.sender, challenge.id)["status"] == "declined"


def test_withdrawn_challenge_cannot_be_accepted(challenge):
    challenge.sender.post(f"/challenges/{challenge.id}/withdraw")

    response = accept_challenge(challenge.receiver, challenge.id)

    assert get_error(response) == (409, "challenge_closed")


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_sender_cannot_answer_their_own_challenge(challenge, action):
    assert challenge.sender.post(f"/challenges/{challenge.id}/{action}").status_code == 403


def test_receiver_cannot_withdraw(challenge):
    assert challenge.receiver.post(f"/challenges/{challenge.id}/withdraw").status_code == 403


@pytest.mark.parametrize("action", ["accept", "decline", "withdraw"])
def test_challenge_is_not_found_by_unrelated_coach(api, challenge, action):
    assert create_coach(api).post(f"/challenges/{challenge.id}/{action}").status_code == 404
