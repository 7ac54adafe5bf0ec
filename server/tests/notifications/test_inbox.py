from datetime import datetime
from uuid import UUID

import pytest

from amical.core.localization import Language
from amical.notifications.models import NotificationKind
from tests.factories.coaches import create_coach, insert_block
from tests.factories.messages import create_coach_pair, send_message
from tests.factories.notifications import list_notification_kinds, list_notifications, notify_coach
from tests.harness import get_error

LOCAL_KICKOFF = datetime.fromisoformat("2027-05-01T10:30")


def get_unread_count(coach):
    return coach.get("/notifications/unread-count").json()["unreadCount"]


def create_notified_coach(api, notification_count=1, **arguments):
    coach, actor = create_coach_pair(api)
    for _ in range(notification_count):
        notify_coach(coach, actor, **arguments)
    return coach


@pytest.mark.parametrize(
    ("language", "expected_body"),
    [
        ("en", "FC Vincennes challenges you to a friendly (Sat 1\u00a0May at 10:30)."),
        ("fr", "FC Vincennes vous propose un match amical (sam. 1er\u00a0mai à 10:30)."),
    ],
)
def test_notification_is_rendered_in_current_language(api, language, expected_body):
    coach = create_notified_coach(api, local_kickoff=LOCAL_KICKOFF)

    coach.patch("/me", json={"language": language})

    assert list_notifications(coach)[0]["body"] == expected_body


@pytest.mark.parametrize("language", Language)
def test_every_kind_has_its_own_title(api, language):
    coach, actor = create_coach(api, language=language), create_coach(api)
    for kind in NotificationKind:
        notify_coach(coach, actor, kind)

    titles = {item["title"] for item in coach.list_items("/notifications", limit=50)}

    assert len(titles) == len(NotificationKind)


def test_notification_carries_app_path(api):
    subject_id = UUID(int=1)
    coach = create_notified_coach(api, kind="result_requested", subject_id=subject_id)

    assert list_notifications(coach)[0]["path"] == f"/matches/{subject_id}/result"


def test_erased_actor_reads_deleted_team(api):
    coach = create_notified_coach(api, kind="match_cancelled", actor_name=None)

    assert list_notifications(coach)[0]["body"] == "Your match against Deleted team is cancelled."


def test_braces_in_actor_name_stay_text(api):
    coach = create_notified_coach(api, actor_name="{kickoff} FC")

    assert list_notifications(coach)[0]["body"].startswith("{kickoff} FC")


def test_second_page_holds_oldest_notification(api):
    coach, actor = create_coach_pair(api)
    subject_ids = [notify_coach(coach, actor) for _ in range(3)]
    cursor = coach.get("/notifications", params={"limit": 2}).json()["nextCursor"]

    items = coach.list_items("/notifications", cursor=cursor)

    assert [item["subjectId"] for item in items] == subject_ids[:1]


def test_marking_one_notification_leaves_others_unread(api):
    coach = create_notified_coach(api, 3)

    coach.post(f"/notifications/{list_notifications(coach)[0]['id']}/read")

    assert get_unread_count(coach) == 2


def test_marking_all_affects_only_own_notifications(api):
    coach, other_coach = create_notified_coach(api, 2), create_notified_coach(api, 2)

    coach.post("/notifications/read")

    assert (get_unread_count(coach), get_unread_count(other_coach)) == (0, 2)


def test_notification_of_other_coach_is_not_found(api):
    [notification] = list_notifications(create_notified_coach(api))

    response = create_coach(api).post(f"/notifications/{notification['id']}/read")

    assert get_error(response) == (404, "not_found")


def test_messages_of_one_sender_share_unread_notification(api):
    coach, sender = create_coach_pair(api)

    send_message(sender, coach)
    send_message(sender, coach)

    assert list_notification_kinds(coach) == ["message_received"]


def test_message_after_reading_gives_new_notification(api):
    coach, sender = create_coach_pair(api)
    send_message(sender, coach)
    coach.post("/notifications/read")

    send_message(sender, coach)

    assert get_unread_count(coach) == 1


def test_blocked_actor_cannot_notify(api):
    coach, actor = create_coach_pair(api)
    insert_block(coach, actor)

    notify_coach(coach, actor)

    assert list_notifications(coach) == []


def test_block_hides_notification_that_opens_blocked_coach(api):
    coach, sender = create_coach_pair(api)
    send_message(sender, coach)

    insert_block(coach, sender)

    assert list_notifications(coach) == []


@pytest.mark.parametrize(("day_count", "expected_count"), [(59, 1), (60, 0)])
def test_notification_is_pruned_after_retention(api, day_count, expected_count):
    coach = create_notified_coach(api)
    api.clock.advance(days=day_count)

    api.run_cron_jobs()

    assert len(list_notifications(coach)) == expected_count


@pytest.mark.parametrize("kind", ["announcement_posted", "interest_received", "challenge_received"])
def test_block_hides_notification_about_open_item_of_blocked_coach(api, kind):
    coach, actor = create_coach_pair(api)
    notify_coach(coach, actor, kind)

    insert_block(coach, actor)

    assert list_notifications(coach) == []
