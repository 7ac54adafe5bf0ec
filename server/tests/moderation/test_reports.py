from uuid import uuid4

import pytest
from sqlalchemy import select

from amical.moderation.models import AbuseReport
from tests.factories.announcements import create_announcement, create_opponent
from tests.factories.coaches import create_coach, insert_block
from tests.factories.messages import create_coach_pair, send_message
from tests.factories.scenarios import report_abuse
from tests.harness import get_error


def list_operator_mails(api):
    return api.list_mails(api.context.settings.operator_email)


def test_mail_identifies_reported_coach_and_quotes_note(api):
    reported_coach, _team = create_opponent(api)

    report_abuse(create_coach(api), "coach", reported_coach.id, note="Faux club")

    [mail] = list_operator_mails(api)
    assert f"Reported coach: 'Sophie Martin' <{reported_coach.email}>" in mail.text
    assert "Note: 'Faux club'" in mail.text


def test_mail_quotes_reported_announcement(api):
    announcement = create_announcement(*create_opponent(api), note="Maillots à vendre")

    report_abuse(create_coach(api), "announcement", announcement["id"])

    assert "Maillots à vendre" in list_operator_mails(api)[0].text


def test_mail_quotes_reported_conversation_only(api):
    reporter, reported_coach = create_coach_pair(api)
    send_message(reported_coach, reporter, "Message signalé")
    send_message(reported_coach, create_coach(api), "Autre conversation")

    report_abuse(reporter, "conversation", reported_coach.id)

    [mail] = list_operator_mails(api)
    assert "Message signalé" in mail.text
    assert "Autre conversation" not in mail.text


def test_blocked_coach_can_report_blocker(api):
    reporter, reported_coach = create_coach_pair(api)
    insert_block(reported_coach, reporter)

    assert report_abuse(reporter, "coach", reported_coach.id).status_code == 204


def test_retried_report_is_mailed_once(api):
    reporter, reported_coach = create_coach_pair(api)
    client_id = str(uuid4())

    for _ in range(2):
        report_abuse(reporter, "coach", reported_coach.id, clientId=client_id).raise_for_status()

    assert len(list_operator_mails(api)) == 1


@pytest.mark.parametrize("subject_type", ["coach", "announcement", "conversation"])
def test_unknown_subject_is_not_found(api, subject_type):
    response = report_abuse(create_coach(api), subject_type, str(uuid4()))

    assert get_error(response) == (404, "not_found")


def test_eleventh_report_of_day_is_refused(api):
    reporter, reported_coach = create_coach_pair(api)
    for _ in range(10):
        report_abuse(reporter, "coach", reported_coach.id).raise_for_status()

    assert get_error(report_abuse(reporter, "coach", reported_coach.id)) == (429, "rate_limited")


def test_report_is_pruned_after_one_year(api):
    reporter, reported_coach = create_coach_pair(api)
    report_abuse(reporter, "coach", reported_coach.id).raise_for_status()
    api.clock.advance(days=365)

    api.run_cron_jobs()

    with api.begin_transaction() as session:
        assert session.scalar(select(AbuseReport)) is None
