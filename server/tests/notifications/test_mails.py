import pytest

from amical.notifications.service import SEND_NOTIFICATION_MAIL_JOB
from tests.factories.accounts import get_latest_link
from tests.factories.coaches import create_coach
from tests.factories.messages import create_coach_pair
from tests.factories.notifications import insert_job, list_notifications, notify_coach


@pytest.mark.parametrize(
    "kind",
    [
        "interest_received",
        "challenge_received",
        "match_scheduled",
        "match_cancelled",
        "result_requested",
    ],
)
def test_mail_has_texts_of_notification(api, kind):
    coach, actor = create_coach_pair(api)

    notify_coach(coach, actor, kind)

    [notification], [mail] = list_notifications(coach), api.list_mails(coach.email)
    assert mail.subject == notification["title"]
    assert notification["body"] in mail.text


def test_message_is_not_mailed(api):
    coach, actor = create_coach_pair(api)

    notify_coach(coach, actor, "message_received")

    assert api.list_mails(coach.email) == []


def test_coach_who_disabled_mails_gets_none(api):
    coach = create_coach(api, notify_by_mail=False)

    notify_coach(coach, create_coach(api))

    assert api.list_mails(coach.email) == []


def test_repeated_job_mails_once(api):
    coach, actor = create_coach_pair(api)
    notify_coach(coach, actor)

    insert_job(api, SEND_NOTIFICATION_MAIL_JOB, list_notifications(coach)[0]["id"])

    assert len(api.list_mails(coach.email)) == 1


def test_mail_escapes_actor_name(api):
    coach, actor = create_coach_pair(api)

    notify_coach(coach, actor, actor_name="<b>FC</b>")

    assert "&lt;b&gt;FC&lt;/b&gt;" in api.list_mails(coach.email)[0].html


def test_mail_links_to_page_that_opens_app(api):
    coach, actor = create_coach_pair(api)
    challenge_id = notify_coach(coach, actor, "challenge_received")

    page = api.get(get_latest_link(api, coach.email))

    assert f'href="amical://challenges/{challenge_id}"' in page.text
