from uuid import UUID, uuid4

from amical.notifications.models import NotificationKind
from amical.notifications.service import create_notification
from amical.outbox.models import OutboxJob
from tests.factories.accounts import get_latest_token, register_coach, verify_email


def notify_coach(recipient, actor, kind="challenge_received", **arguments):
    """Create a notification as a request of `actor` would, and return its subject id."""
    api = recipient.api
    arguments = {
        "recipient_id": UUID(recipient.id),
        "subject_id": uuid4(),
        "actor_id": UUID(actor.id),
        "actor_name": "FC Vincennes",
        "now": api.clock.now(),
    } | arguments

    async def commit_notification():
        async with api.context.database.begin_transaction() as session:
            await create_notification(session, NotificationKind(kind), **arguments)

    api.portal.call(commit_notification)
    return str(arguments["subject_id"])


def list_notifications(coach):
    """Run the due jobs and return the inbox of `coach`, newest first."""
    coach.api.run_jobs()
    return coach.list_items("/notifications")


def list_notification_kinds(coach):
    return [notification["kind"] for notification in list_notifications(coach)]


def list_pushes(api):
    """Run the due jobs and return the pushes, oldest first."""
    api.run_jobs()
    return api.push_sender.pushes


def insert_job(api, name, subject_id):
    with api.begin_transaction() as session:
        session.add(OutboxJob(name=name, subject_id=subject_id))


def sign_up_coach(api, **fields):
    """Register and verify a coach through the API."""
    register_coach(api, **fields).raise_for_status()
    verify_email(api, get_latest_token(api)).raise_for_status()
