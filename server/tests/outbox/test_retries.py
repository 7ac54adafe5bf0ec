from unittest.mock import patch

from sqlalchemy import update

from amical.outbox.models import OutboxJob
from amical.outbox.service import MAX_ATTEMPT_COUNT
from tests.factories.accounts import EMAIL, register_coach


def fail_first_attempt(api):
    register_coach(api)
    with patch.object(api.mail_sender, "send", side_effect=ConnectionError):
        api.run_jobs()


def test_successful_job_runs_once(api):
    register_coach(api)
    api.run_jobs()

    api.clock.advance(minutes=10)

    assert len(api.list_mails(EMAIL)) == 1


def test_failed_job_is_not_retried_before_delay(api):
    fail_first_attempt(api)

    assert api.list_mails(EMAIL) == []


def test_failed_job_is_retried_after_delay(api):
    fail_first_attempt(api)

    api.clock.advance(seconds=5)

    assert len(api.list_mails(EMAIL)) == 1


def test_job_is_discarded_after_last_attempt(api):
    register_coach(api)
    with api.begin_transaction() as session:
        session.execute(update(OutboxJob).values(attempt_count=MAX_ATTEMPT_COUNT - 1))
    with patch.object(api.mail_sender, "send", side_effect=ConnectionError):
        api.run_jobs()

    api.clock.advance(hours=1)

    assert api.list_mails(EMAIL) == []
