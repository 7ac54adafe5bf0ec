"""Push tokens and the delivery of pushes. A push is attempted once and never retried."""

import asyncio
import logging
from uuid import UUID

from sqlalchemy import ColumnElement, literal_column, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from amical.coaches.models import Coach
from amical.core.adapters import PushSender
from amical.core.context import AppContext
from amical.core.database import acquire_advisory_lock
from amical.notifications.models import Notification
from amical.notifications.rendering import (
    IS_RECIPIENT,
    RENDERED_COLUMNS,
    NotificationRow,
    render_notification,
)
from amical.notifications.service import SEND_PUSH_BATCH_JOB
from amical.outbox.service import enqueue_job

logger = logging.getLogger(__name__)

PUSH_TIMEOUT_SECONDS = 3
PUSH_BATCH_SIZE = 200

# A bind parameter in place of 0 would keep a prepared statement off the partial index.
_HAS_PENDING_PUSH = Notification.pending_push_count > literal_column("0")


async def register_push_token(session: AsyncSession, coach_id: UUID, push_token: str) -> None:
    """Assign `push_token` to `coach_id`, and remove it from the coach who had it."""
    # Concurrent registrations of one token would otherwise violate its unique constraint.
    await acquire_advisory_lock(session, f"push_token:{push_token}")
    await session.execute(
        update(Coach)
        .where(Coach.push_token == push_token, Coach.id != coach_id)
        .values(push_token=None)
    )
    await session.execute(update(Coach).where(Coach.id == coach_id).values(push_token=push_token))


async def send_push(context: AppContext, notification_id: UUID) -> None:
    await _send_pending_pushes(context, Notification.id == notification_id)


async def send_push_batch(context: AppContext, subject_id: UUID) -> None:
    """Send one batch of a fan-out, then enqueue the next, so that other jobs run in between."""
    row_count = await _send_pending_pushes(context, Notification.subject_id == subject_id)
    if row_count == PUSH_BATCH_SIZE:
        async with context.database.begin_transaction() as session:
            enqueue_job(session, SEND_PUSH_BATCH_JOB, subject_id)


async def _send_pending_pushes(context: AppContext, condition: ColumnElement[bool]) -> int:
    """Push up to `PUSH_BATCH_SIZE` notifications that meet `condition`, and return their count."""
    batch = (
        select(Notification.id)
        .where(condition, _HAS_PENDING_PUSH)
        .limit(PUSH_BATCH_SIZE)
        .with_for_update(key_share=True)
        .cte()
    )
    async with context.database.begin_transaction() as session:
        result = await session.execute(
            update(Notification)
            .where(Notification.id == batch.c.id, IS_RECIPIENT)
            .values(pending_push_count=Notification.pending_push_count - 1)
            .returning(*RENDERED_COLUMNS, Coach.push_token)
            .execution_options(synchronize_session=False)
        )
        rows = result.all()
    await asyncio.gather(
        *(_attempt_push(context.push_sender, row) for row in rows if row.push_token)
    )
    return len(rows)


async def _attempt_push(push_sender: PushSender, row: NotificationRow) -> None:
    notification = render_notification(row)
    data = {
        "notificationId": str(notification.id),
        "kind": notification.kind.value,
        "subjectId": str(notification.subject_id),
        "path": notification.path,
    }
    try:
        async with asyncio.timeout(PUSH_TIMEOUT_SECONDS):
            await push_sender.send(row.push_token, notification.title, notification.body, data)
    except Exception as error:
        # Only the type is logged, because the message of a sender's error can hold the token.
        logger.warning("Push of notification %s failed: %s", notification.id, type(error).__name__)
