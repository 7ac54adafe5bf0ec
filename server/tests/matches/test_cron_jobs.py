from datetime import datetime, timedelta

import pytest

from tests.factories.matches import (
    create_ended_match,
    create_live_match,
    create_match,
    get_match,
    report_score,
)
from tests.factories.notifications import list_notification_kinds
from tests.harness import START_TIME


def run_cron_jobs_after(api, **duration):
    api.clock.advance(**duration)
    api.run_cron_jobs()


def count_notifications(match, kind):
    """Return the counts for the home coach and the away coach."""
    coaches = (match.home_coach, match.away_coach)
    return [list_notification_kinds(coach).count(kind) for coach in coaches]


@pytest.mark.parametrize(("minutes", "expected_state"), [(239, "live"), (240, "ended")])
def test_match_is_ended_four_hours_after_its_start(api, minutes, expected_state):
    match = create_live_match(api)

    run_cron_jobs_after(api, minutes=minutes)

    assert get_match(match.home_coach, match.id)["state"] == expected_state


def test_late_job_backdates_end_of_paused_match(api):
    match = create_match(api, state="paused", started_at=START_TIME, paused_at=START_TIME)

    run_cron_jobs_after(api, hours=9)

    ended_at = datetime.fromisoformat(get_match(match.home_coach, match.id)["endedAt"])
    assert ended_at == START_TIME + timedelta(hours=4)


def test_both_coaches_are_reminded_once_the_day_before(api):
    match = create_match(api, kickoff=START_TIME + timedelta(hours=48))

    run_cron_jobs_after(api, hours=24)
    run_cron_jobs_after(api, hours=1)

    assert count_notifications(match, "match_reminder") == [1, 1]


@pytest.mark.parametrize(
    ("state", "notice_hours", "elapsed_hours"),
    [
        pytest.param("scheduled", 48, 23, id="more_than_a_day_ahead"),
        pytest.param("scheduled", 48, 49, id="past_kickoff"),
        pytest.param("scheduled", 5, 1, id="short_notice"),
        pytest.param("cancelled", 48, 25, id="cancelled"),
    ],
)
def test_kickoff_reminder_is_not_sent(api, state, notice_hours, elapsed_hours):
    match = create_match(api, kickoff=START_TIME + timedelta(hours=notice_hours), state=state)

    run_cron_jobs_after(api, hours=elapsed_hours)

    assert count_notifications(match, "match_reminder") == [0, 0]


@pytest.mark.parametrize(("hours", "expected_counts"), [(23, [0, 0]), (24, [1, 1])])
def test_result_reminder_is_sent_after_24_hours(api, hours, expected_counts):
    match = create_ended_match(api)

    run_cron_jobs_after(api, hours=hours)

    assert count_notifications(match, "result_reminder") == expected_counts


def test_coach_without_report_is_reminded_once(api):
    match = create_ended_match(api)
    report_score(match.home_coach, match.id, 1, 0)

    run_cron_jobs_after(api, hours=24)
    run_cron_jobs_after(api, hours=24)

    assert count_notifications(match, "result_reminder") == [0, 1]


@pytest.mark.parametrize(("away_score", "expected_counts"), [(0, [0, 0]), (1, [1, 1])])
def test_coaches_with_reports_are_reminded_only_in_dispute(api, away_score, expected_counts):
    match = create_ended_match(api)
    report_score(match.home_coach, match.id, 1, 0)
    report_score(match.away_coach, match.id, 1, away_score)

    run_cron_jobs_after(api, hours=24)

    assert count_notifications(match, "result_reminder") == expected_counts
