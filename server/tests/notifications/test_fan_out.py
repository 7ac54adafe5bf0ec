import pytest

from amical.auth.service import NOTIFY_NEW_COACH_JOB
from amical.jobs import JOB_HANDLERS
from amical.notifications import push
from amical.notifications.service import NOTIFY_NEW_ANNOUNCEMENT_JOB
from amical.outbox.service import claim_due_jobs, run_job
from tests.factories.accounts import register_coach
from tests.factories.announcements import (
    create_announcement,
    create_opponent,
    withdraw_announcement,
)
from tests.factories.coaches import create_coach, insert_block
from tests.factories.messages import send_message
from tests.factories.notifications import (
    insert_job,
    list_notification_kinds,
    list_notifications,
    list_pushes,
    sign_up_coach,
)
from tests.factories.search import create_coach_with_team
from tests.factories.sockets import open_socket


def create_announcement_of_new_coach(api):
    return create_announcement(*create_opponent(api))


def run_enqueued_jobs(api):
    """Run the due jobs, without the jobs that they enqueue."""
    for job_id in api.portal.call(claim_due_jobs, api.context):
        api.portal.call(run_job, api.context, JOB_HANDLERS, job_id)


def test_verified_coach_is_announced_to_region(api):
    coach = create_coach(api)

    sign_up_coach(api)

    assert [item["body"] for item in list_notifications(coach)] == [
        "Karim Benali has just joined Amical."
    ]


def test_unverified_coach_is_not_announced(api):
    coach = create_coach(api)

    register_coach(api)

    assert list_notifications(coach) == []


@pytest.mark.parametrize("columns", [{"region": "corse"}, {"notify_new_coach": False}])
def test_new_coach_skips_other_region_and_disabled_setting(api, columns):
    coach = create_coach(api, **columns)

    sign_up_coach(api)

    assert list_notifications(coach) == []


def test_repeated_new_coach_job_notifies_once(api):
    coach = create_coach(api)
    sign_up_coach(api)

    insert_job(api, NOTIFY_NEW_COACH_JOB, list_notifications(coach)[0]["subjectId"])

    assert list_notification_kinds(coach) == ["coach_joined"]


def test_announcement_notifies_coach_of_same_region_and_sport_once(api):
    coach = create_coach_with_team(api)

    announcement = create_announcement_of_new_coach(api)

    paths = [item["path"] for item in list_notifications(coach)]
    assert paths == [f"/announcements/{announcement['id']}"]


def test_announcement_skips_coaches_who_must_not_receive_it(api):
    poster, team = create_opponent(api)
    blocked = create_coach(api)
    insert_block(poster, blocked)
    unsubscribed = create_coach(api, notify_new_match=False)
    unrelated = create_coach_with_team(api, region="corse", sport="futsal")

    create_announcement(poster, team)

    assert not any(map(list_notifications, [poster, blocked, unsubscribed, unrelated]))


def test_announcement_withdrawn_before_job_notifies_nobody(api):
    coach = create_coach(api)
    poster, team = create_opponent(api)

    withdraw_announcement(poster, create_announcement(poster, team))

    assert list_notifications(coach) == []


def test_announcements_that_match_by_sport_alone_are_grouped(api):
    coach = create_coach_with_team(api, region="corse")

    create_announcement_of_new_coach(api)
    create_announcement_of_new_coach(api)

    items = [(item["title"], item["path"]) for item in list_notifications(coach)]
    assert items == [("New announcements", "/")]


def test_announcement_after_reading_group_starts_new_group(api):
    coach = create_coach_with_team(api, region="corse")
    create_announcement_of_new_coach(api)
    api.run_jobs()
    coach.post("/notifications/read")

    create_announcement_of_new_coach(api)

    assert list_notification_kinds(coach) == ["announcements_grouped"] * 2


def test_repeated_announcement_job_notifies_once(api):
    coach = create_coach(api)

    insert_job(api, NOTIFY_NEW_ANNOUNCEMENT_JOB, create_announcement_of_new_coach(api)["id"])

    assert list_notification_kinds(coach) == ["announcement_posted"]


def test_fan_out_is_not_part_of_request(api):
    coach = create_coach(api)

    create_announcement_of_new_coach(api)

    assert coach.list_items("/notifications") == []


def test_fan_out_reaches_open_socket(api):
    with open_socket(create_coach(api)) as socket:
        create_announcement_of_new_coach(api)

        api.run_jobs()

        assert len(socket.list_events("notification.new")) == 1


@pytest.fixture
def recipients(api, monkeypatch):
    """Return coaches whose pushes take three batches."""
    monkeypatch.setattr(push, "PUSH_BATCH_SIZE", 2)
    return [create_coach(api, push_token=f"token-{index}") for index in range(5)]


def test_batches_push_to_each_recipient_once(api, recipients):
    create_announcement_of_new_coach(api)

    push_tokens = sorted(sent.push_token for sent in list_pushes(api))

    assert push_tokens == [f"token-{index}" for index in range(len(recipients))]


def test_message_push_precedes_remaining_batches(api, recipients):
    create_announcement_of_new_coach(api)
    run_enqueued_jobs(api)

    send_message(recipients[0], recipients[1])

    kinds = [sent.data["kind"] for sent in list_pushes(api)]
    assert kinds.index("message_received") <= push.PUSH_BATCH_SIZE
