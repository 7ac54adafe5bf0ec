from tests.factories.announcements import (
    create_pending_interest,
    get_announcement,
    withdraw_announcement,
)
from tests.harness import get_error


def test_withdrawal_cancels_announcement(api):
    interest = create_pending_interest(api)

    withdraw_announcement(interest.poster, interest.announcement)

    assert get_announcement(interest.poster, interest.announcement)["status"] == "cancelled"
    assert interest.poster.list_items("/me/announcements") == []


def test_withdrawal_cancels_pending_interests(api):
    interest = create_pending_interest(api)

    withdraw_announcement(interest.poster, interest.announcement)

    [eligible_team] = get_announcement(interest.author, interest.announcement)["eligibleTeams"]
    assert eligible_team["interest"]["status"] == "cancelled"


def test_matched_announcement_cannot_be_withdrawn(api):
    interest = create_pending_interest(api)
    interest.poster.post(f"/interests/{interest.id}/accept")

    response = withdraw_announcement(interest.poster, interest.announcement)

    assert get_error(response) == (409, "announcement_closed")


def test_only_poster_can_withdraw(api):
    interest = create_pending_interest(api)

    response = withdraw_announcement(interest.author, interest.announcement)

    assert get_error(response) == (404, "not_found")
