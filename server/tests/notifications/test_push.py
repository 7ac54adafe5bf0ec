import asyncio
from unittest.mock import patch

from amical.notifications import push
from amical.notifications.service import SEND_PUSH_JOB
from dev.stand_ins import Push
from tests.factories.coaches import create_coach
from tests.factories.messages import send_message
from tests.factories.notifications import insert_job, list_notifications, list_pushes, notify_coach
from tests.harness import get_field_errors

PUSH_TOKEN = "device-token"


def register_push_token(coach, push_token=PUSH_TOKEN):
    return coach.put("/me/push-token", json={"pushToken": push_token})


def notify_coach_with_push_token(api):
    coach = create_coach(api)
    register_push_token(coach).raise_for_status()
    notify_coach(coach, create_coach(api))
    return coach


def test_push_mirrors_inbox_notification(api):
    [item] = list_notifications(notify_coach_with_push_token(api))

    data = {"notificationId": item["id"]} | {
        key: item[key] for key in ("kind", "subjectId", "path")
    }
    assert list_pushes(api) == [Push(PUSH_TOKEN, item["title"], item["body"], data)]


def test_push_token_moves_to_coach_who_registers_it_last(api):
    previous_coach, coach = create_coach(api, push_token=PUSH_TOKEN), create_coach(api)

    register_push_token(coach)

    notify_coach(previous_coach, coach)
    subject_id = notify_coach(coach, previous_coach)
    assert [sent.data["subjectId"] for sent in list_pushes(api)] == [subject_id]


def test_oversized_push_token_is_rejected(api):
    response = register_push_token(create_coach(api), "a" * 1025)

    assert get_field_errors(response) == {"pushToken": "too_long"}


def test_each_message_is_pushed(api):
    coach, sender = create_coach(api, push_token=PUSH_TOKEN), create_coach(api)

    for _ in range(3):
        send_message(sender, coach)

    assert len(list_pushes(api)) == 3


def test_repeated_job_pushes_once(api):
    [notification] = list_notifications(notify_coach_with_push_token(api))

    insert_job(api, SEND_PUSH_JOB, notification["id"])

    assert len(list_pushes(api)) == 1


def test_failed_push_is_logged_and_not_retried(api, caplog):
    notify_coach_with_push_token(api)
    with patch.object(api.push_sender, "send", side_effect=ConnectionError):
        api.run_jobs()

    api.clock.advance(minutes=10)

    assert list_pushes(api) == []
    assert "failed: ConnectionError" in caplog.text


def test_slow_push_times_out(api, caplog, monkeypatch):
    monkeypatch.setattr(push, "PUSH_TIMEOUT_SECONDS", 0)
    monkeypatch.setattr(api.push_sender, "send", lambda *_arguments: asyncio.Event().wait())
    notify_coach_with_push_token(api)

    api.run_jobs()

    assert "failed: TimeoutError" in caplog.text


def test_mail_retry_sends_no_second_push(api):
    coach = notify_coach_with_push_token(api)
    with patch.object(api.mail_sender, "send", side_effect=ConnectionError):
        api.run_jobs()

    api.clock.advance(minutes=10)

    assert (len(api.list_mails(coach.email)), len(list_pushes(api))) == (1, 1)


def test_coach_update_registers_push_token(api):
    previous_coach, coach = create_coach(api, push_token=PUSH_TOKEN), create_coach(api)

    coach.patch("/me", json={"pushToken": PUSH_TOKEN})
    notify_coach(coach, previous_coach)

    assert [sent.push_token for sent in list_pushes(api)] == [PUSH_TOKEN]
