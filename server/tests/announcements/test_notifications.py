import pytest

from tests.factories.announcements import (
    create_announcement,
    create_interest,
    create_opponent,
    create_pending_interest,
    withdraw_announcement,
)
from tests.factories.coaches import create_coach
from tests.factories.notifications import list_notification_kinds
from tests.factories.sockets import open_socket
from tests.factories.teams import create_team


@pytest.fixture
def interest(api):
    return create_pending_interest(api)


def list_answer_kinds(coach):
    return [kind for kind in list_notification_kinds(coach) if kind != "announcement_posted"]


def test_posting_notifies_coaches_of_region(api):
    coach = create_coach(api)

    create_announcement(*create_opponent(api))

    assert list_notification_kinds(coach) == ["announcement_posted"]


def test_repeated_interest_notifies_poster_once(interest):
    create_interest(interest.author, interest.announcement, interest.interested_team)

    assert list_answer_kinds(interest.poster) == ["interest_received"]


def test_interest_is_published_to_poster(interest):
    with open_socket(interest.poster) as socket:
        create_interest(interest.author, interest.announcement, create_team(interest.author))

        [event] = socket.list_events("interest.new")

    assert event["announcementId"] == interest.announcement["id"]


def test_decline_is_published_to_author(interest):
    with open_socket(interest.author) as socket:
        interest.poster.post(f"/interests/{interest.id}/decline")

        [event] = socket.list_events("announcement.updated")

    assert event["announcementId"] == interest.announcement["id"]


def test_accept_notifies_coach_with_two_interests_only_of_match(interest):
    create_interest(interest.author, interest.announcement, create_team(interest.author))

    interest.poster.post(f"/interests/{interest.id}/accept")

    assert list_answer_kinds(interest.author) == ["match_scheduled"]


def test_accept_notifies_other_interested_coaches(api, interest):
    coach, team = create_opponent(api)
    create_interest(coach, interest.announcement, team)

    interest.poster.post(f"/interests/{interest.id}/accept")

    assert list_answer_kinds(coach) == ["interest_declined"]


def test_repeated_decline_notifies_author_once(interest):
    for _ in range(2):
        interest.poster.post(f"/interests/{interest.id}/decline").raise_for_status()

    assert list_answer_kinds(interest.author) == ["interest_declined"]


def test_repeated_interest_withdrawal_notifies_poster_once(interest):
    for _ in range(2):
        interest.author.post(f"/interests/{interest.id}/withdraw").raise_for_status()

    assert list_answer_kinds(interest.poster) == ["interest_withdrawn", "interest_received"]


def test_repeated_announcement_withdrawal_notifies_interested_coach_once(interest):
    create_interest(interest.author, interest.announcement, create_team(interest.author))

    for _ in range(2):
        withdraw_announcement(interest.poster, interest.announcement).raise_for_status()

    assert list_answer_kinds(interest.author) == ["announcement_withdrawn"]


def test_acceptance_sends_announcement_update_to_author_of_interest(api):
    interest = create_pending_interest(api)
    with open_socket(interest.author) as socket:
        interest.poster.post(f"/interests/{interest.id}/accept")

        events = socket.list_events("announcement.updated")

    assert [event["announcementId"] for event in events] == [interest.announcement["id"]]
