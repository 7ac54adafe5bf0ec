import pytest

from tests.factories.challenges import (
    accept_challenge,
    create_challenge,
    create_pending_challenge,
    propose_new_date,
)
from tests.factories.matches import create_match
from tests.factories.notifications import list_notification_kinds
from tests.factories.sockets import open_socket


@pytest.fixture
def challenge(api):
    return create_pending_challenge(api)


def test_challenge_is_published_to_challenged_coach(challenge):
    with open_socket(challenge.sender) as socket:
        created = create_challenge(challenge.receiver, challenge.to_team, challenge.from_team)

        [event] = socket.list_events("challenge.new")

    assert event["challengeId"] == created["id"]


def test_accept_notifies_only_sender(challenge):
    accept_challenge(challenge.receiver, challenge.id)

    assert list_notification_kinds(challenge.sender) == ["match_scheduled"]
    assert list_notification_kinds(challenge.receiver) == ["challenge_received"]


def test_repeated_decline_notifies_sender_once(challenge):
    for _ in range(2):
        challenge.receiver.post(f"/challenges/{challenge.id}/decline").raise_for_status()

    assert list_notification_kinds(challenge.sender) == ["challenge_declined"]


def test_repeated_withdrawal_notifies_receiver_once(challenge):
    for _ in range(2):
        challenge.sender.post(f"/challenges/{challenge.id}/withdraw").raise_for_status()

    kinds = list_notification_kinds(challenge.receiver)
    assert kinds == ["challenge_withdrawn", "challenge_received"]


def test_rescheduling_gives_each_coach_one_notification(api):
    match = create_match(api)

    accept_challenge(match.away_coach, propose_new_date(match).json()["id"])

    assert list_notification_kinds(match.away_coach) == ["reschedule_proposed"]
    assert list_notification_kinds(match.home_coach) == ["match_rescheduled"]
