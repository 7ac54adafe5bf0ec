"""Creation of notifications, for one recipient in a request or for many in a job."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from amical.coaches.models import Coach
from amical.coaches.visibility import build_unblocked_filter, build_visible_coach_filter
from amical.core.columns import fetch_rows
from amical.events.service import EventType, publish_event
from amical.notifications.models import IS_UNREAD_MESSAGE, Notification, NotificationKind
from amical.outbox.service import enqueue_job

NOTIFY_NEW_ANNOUNCEMENT_JOB = "notify_new_announcement"
SEND_PUSH_JOB = "send_push"
SEND_PUSH_BATCH_JOB = "send_push_batch"
SEND_NOTIFICATION_MAIL_JOB = "send_notification_mail"

MAILED_KINDS = {
    NotificationKind.INTEREST_RECEIVED,
    NotificationKind.CHALLENGE_RECEIVED,
    NotificationKind.RESCHEDULE_PROPOSED,
    NotificationKind.MATCH_SCHEDULED,
    NotificationKind.MATCH_RESCHEDULED,
    NotificationKind.MATCH_CANCELLED,
    NotificationKind.RESULT_REQUESTED,
}

_SELECT_IS_UNBLOCKED = select(
    build_unblocked_filter(bindparam("recipient_id"), bindparam("actor_id"))
)

_INSERT = insert(Notification)
# A further message moves the unread notification of its sender to the top of the inbox.
_UPSERT = _INSERT.on_conflict_do_update(
    index_elements=[Notification.recipient_id, Notification.subject_id],
    index_where=IS_UNREAD_MESSAGE,
    set_={
        "actor_name": _INSERT.excluded.actor_name,
        "created_at": _INSERT.excluded.created_at,
        "pending_push_count": Notification.pending_push_count + 1,
    },
).returning(Notification.id)


async def create_notification(
    session: AsyncSession,
    kind: NotificationKind,
    *,
    recipient_id: UUID,
    subject_id: UUID,
    actor_id: UUID,
    actor_name: str,
    now: datetime,
    local_kickoff: datetime | None = None,
) -> None:
    """Notify `recipient_id` of an action of `actor_id`, unless either blocks the other."""
    coach_ids = {"recipient_id": recipient_id, "actor_id": actor_id}
    [(is_unblocked,)] = await fetch_rows(session, _SELECT_IS_UNBLOCKED, coach_ids)
    if not is_unblocked:
        return
    [(notification_id,)] = await fetch_rows(
        session,
        _UPSERT,
        {
            **coach_ids,
            "kind": kind,
            "subject_id": subject_id,
            "actor_name": actor_name,
            "local_kickoff": local_kickoff,
            "created_at": now,
            "pending_push_count": 1,
        },
    )
    # Two jobs, so that the retry of a mail sends no second push.
    enqueue_job(session, SEND_PUSH_JOB, notification_id)
    if kind in MAILED_KINDS:
        enqueue_job(session, SEND_NOTIFICATION_MAIL_JOB, notification_id)
    await publish_event(session, EventType.NOTIFICATION_NEW, subject_id, [recipient_id])


async def fan_out_notification(
    session: AsyncSession,
    kind: NotificationKind,
    recipient_filter: ColumnElement[bool],
    *,
    subject_id: UUID,
    actor_id: UUID,
    actor_name: str,
    now: datetime,
    local_kickoff: datetime | None = None,
) -> Sequence[UUID]:
    """Notify the coaches that meet `recipient_filter`, and return their ids.

    Skips `actor_id`, the coaches hidden from `actor_id`, and each row that a unique index of
    `Notification` rejects.
    """
    values = {
        Notification.kind: kind,
        Notification.subject_id: subject_id,
        Notification.actor_id: actor_id,
        Notification.actor_name: actor_name,
        Notification.local_kickoff: local_kickoff,
        Notification.created_at: now,
        Notification.pending_push_count: 1,
    }
    rows = select(
        func.gen_random_uuid(),
        Coach.id,
        *(literal(value, column.type) for column, value in values.items()),
    ).where(Coach.id != actor_id, build_visible_coach_filter(actor_id), recipient_filter)
    result = await session.scalars(
        _INSERT.from_select([Notification.id, Notification.recipient_id, *values], rows)
        .on_conflict_do_nothing()
        .returning(Notification.recipient_id)
    )
    recipient_ids = result.all()
    if recipient_ids:
        enqueue_job(session, SEND_PUSH_BATCH_JOB, subject_id)
    await publish_event(session, EventType.NOTIFICATION_NEW, subject_id, recipient_ids)
    return recipient_ids
