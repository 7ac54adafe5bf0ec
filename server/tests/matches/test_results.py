from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.factories.coaches import create_coach, insert_block
from tests.factories.matches import create_ended_match, create_match, get_match, report_score
from tests.factories.notifications import list_notification_kinds
from tests.factories.sockets import open_socket
from tests.harness import START_TIME, get_error, get_field_errors


def report_scores(match, home_report, away_report):
    report_score(match.home_coach, match.id, *home_report).raise_for_status()
    return report_score(match.away_coach, match.id, *away_report).raise_for_status().json()


def get_result(detail):
    return detail["state"], detail["homeScore"], detail["awayScore"]


def test_first_report_notifies_only_opponent(api):
    match = create_ended_match(api)

    report_score(match.away_coach, match.id, 2, 0)

    assert list_notification_kinds(match.home_coach) == ["result_requested"]
    assert list_notification_kinds(match.away_coach) == []


def test_confirmation_is_requested_once_when_report_changes(api):
    match = create_ended_match(api)

    with open_socket(match.away_coach) as socket:
        report_score(match.home_coach, match.id, 2, 0)
        report_score(match.home_coach, match.id, 2, 1)

        assert len(socket.list_events("result.requested")) == 1


def test_opponent_sees_latest_report(api):
    match = create_ended_match(api)
    report_score(match.home_coach, match.id, 2, 0)

    report_score(match.home_coach, match.id, 3, 1)

    report = get_match(match.away_coach, match.id)["opponentReport"]
    assert (report["homeScore"], report["awayScore"]) == (3, 1)


def test_equal_reports_confirm_score(api):
    detail = report_scores(create_ended_match(api), (2, 0), (2, 0))

    assert get_result(detail) == ("confirmed", 2, 0)


def test_different_reports_dispute_match(api):
    assert report_scores(create_ended_match(api), (2, 0), (2, 1))["state"] == "disputed"


@pytest.mark.parametrize(
    ("away_report", "expected_kind"), [((2, 0), "result_confirmed"), ((2, 1), "result_disputed")]
)
def test_second_report_notifies_first_coach_once(api, away_report, expected_kind):
    match = create_ended_match(api)
    report_scores(match, (2, 0), away_report)

    report_score(match.away_coach, match.id, *away_report).raise_for_status()

    assert list_notification_kinds(match.home_coach) == [expected_kind]


def test_agreement_after_dispute_confirms_score(api):
    match = create_ended_match(api)
    report_scores(match, (2, 0), (2, 1))

    response = report_score(match.home_coach, match.id, 2, 1)

    assert get_result(response.json()) == ("confirmed", 2, 1)


@pytest.mark.parametrize(("score", "expected"), [((0, 0), False), ((1, 0), True)])
def test_confirmed_score_is_compared_with_goals(api, score, expected):
    assert report_scores(create_ended_match(api), score, score)["scoreDiffersFromGoals"] is expected


def test_report_ends_match_that_nobody_started(api):
    match = create_match(api, kickoff=START_TIME)

    assert report_score(match.home_coach, match.id, 1, 1).json()["state"] == "ended"


@pytest.mark.parametrize(
    ("columns", "expected_code"),
    [
        ({"state": "scheduled"}, "match_not_started"),
        ({"state": "live"}, "match_in_progress"),
        ({"state": "cancelled"}, "match_cancelled"),
        ({"score": (2, 0)}, "match_confirmed"),
    ],
)
def test_report_outside_result_review_is_rejected(api, columns, expected_code):
    match = create_match(api, **columns)

    assert get_error(report_score(match.home_coach, match.id, 1, 1)) == (409, expected_code)


def test_result_can_be_confirmed_after_72_hours(api):
    match = create_ended_match(api)
    api.clock.advance(hours=73)
    api.run_cron_jobs()

    assert report_scores(match, (1, 0), (1, 0))["state"] == "confirmed"


def test_blocked_coaches_can_confirm_result(api):
    match = create_ended_match(api)
    insert_block(match.home_coach, match.away_coach)

    assert report_scores(match, (1, 0), (1, 0))["state"] == "confirmed"


def test_concurrent_equal_reports_confirm_score(api):
    match = create_ended_match(api)

    with ThreadPoolExecutor() as executor:
        for coach in (match.home_coach, match.away_coach):
            executor.submit(report_score, coach, match.id, 4, 2)

    assert get_result(get_match(match.home_coach, match.id)) == ("confirmed", 4, 2)


def test_score_out_of_range_is_rejected(api):
    match = create_ended_match(api)

    response = report_score(match.home_coach, match.id, -1, 100)

    assert set(get_field_errors(response)) == {"homeScore", "awayScore"}


def test_unrelated_coach_cannot_report(api):
    response = report_score(create_coach(api), create_ended_match(api).id, 1, 0)

    assert get_error(response) == (404, "not_found")
