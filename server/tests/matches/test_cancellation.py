import pytest

from tests.factories.coaches import create_coach
from tests.factories.matches import create_match, get_match, report_score
from tests.factories.notifications import list_notification_kinds
from tests.harness import START_TIME, get_error


def cancel_match(coach, match, body=None):
    return coach.post(f"/matches/{match.id}/cancel", json=body)


def test_opponent_sees_who_cancelled_and_why(api):
    match = create_match(api)

    cancel_match(match.away_coach, match, {"reason": " Terrain gelé "})

    detail = get_match(match.home_coach, match.id)
    assert (detail["cancelledBySide"], detail["cancellationReason"]) == ("away", "Terrain gelé")


def test_repeated_cancellation_notifies_opponent_once(api):
    match = create_match(api)

    cancel_match(match.home_coach, match).raise_for_status()
    cancel_match(match.home_coach, match).raise_for_status()

    assert list_notification_kinds(match.away_coach) == ["match_cancelled"]


def test_unplayed_match_can_be_cancelled_after_kickoff(api):
    match = create_match(api, kickoff=START_TIME)

    assert cancel_match(match.home_coach, match).json()["state"] == "cancelled"


def test_match_with_reported_score_cannot_be_cancelled(api):
    match = create_match(api, kickoff=START_TIME)
    report_score(match.away_coach, match.id, 0, 3)

    assert get_error(cancel_match(match.home_coach, match)) == (409, "match_ended")


@pytest.mark.parametrize(
    ("state", "expected_code"), [("live", "match_in_progress"), ("confirmed", "match_confirmed")]
)
def test_played_match_cannot_be_cancelled(api, state, expected_code):
    match = create_match(api, state=state)

    assert get_error(cancel_match(match.home_coach, match)) == (409, expected_code)


def test_unrelated_coach_cannot_cancel(api):
    assert get_error(cancel_match(create_coach(api), create_match(api))) == (404, "not_found")
