from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.coaches.visibility import build_unblocked_filter
from amical.events.service import EventType, publish_event
from amical.notifications.models import Notification, NotificationKind

NOTIFY_NEW_ANNOUNCEMENT_JOB = "notify_new_announcement"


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
    if not await session.scalar(select(build_unblocked_filter(recipient_id, actor_id))):
        return
    session.add(
        Notification(
            recipient_id=recipient_id,
            kind=kind,
            subject_id=subject_id,
            actor_id=actor_id,
            actor_name=actor_name,
            local_kickoff=local_kickoff,
            created_at=now,
        )
    )
    await publish_event(session, EventType.NOTIFICATION_NEW, subject_id, [recipient_id])
