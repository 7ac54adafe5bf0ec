"""Reading of a coach's notifications."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, case, func, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession

from amical.coaches.models import Coach
from amical.coaches.visibility import build_unblocked_filter
from amical.core.columns import fetch_rows
from amical.core.errors import NotFoundError
from amical.core.pagination import CURSOR, LATEST_INSTANT, Page, PageRequest
from amical.notifications.models import ACTOR_DEPENDENT_KINDS, Notification
from amical.notifications.rendering import IS_RECIPIENT, RENDERED_COLUMNS, render_notification
from amical.notifications.schemas import InboxNotification, UnreadNotificationCount

_BLOCKABLE_ACTOR_ID = case((Notification.kind.in_(ACTOR_DEPENDENT_KINDS), Notification.actor_id))
_IS_IN_INBOX = and_(
    Notification.recipient_id == bindparam("coach_id"),
    build_unblocked_filter(bindparam("coach_id"), _BLOCKABLE_ACTOR_ID),
)

_SELECT_PAGE = (
    select(*RENDERED_COLUMNS)
    .join_from(Notification, Coach, IS_RECIPIENT)
    .where(
        _IS_IN_INBOX,
        tuple_(Notification.created_at, Notification.id) < CURSOR,
    )
    .order_by(Notification.created_at.desc(), Notification.id.desc())
    .limit(bindparam("row_limit"))
)

_COUNT_UNREAD = select(func.count().label("unread_count")).where(
    _IS_IN_INBOX, Notification.read_at.is_(None)
)


async def list_notifications(
    session: AsyncSession, coach_id: UUID, paging: PageRequest
) -> Page[InboxNotification]:
    rows = await fetch_rows(
        session, _SELECT_PAGE, {"coach_id": coach_id, **paging.build_parameters(LATEST_INSTANT)}
    )
    return paging.build_page(
        [render_notification(row) for row in rows], lambda item: (item.created_at, item.id)
    )


async def count_unread_notifications(
    session: AsyncSession, coach_id: UUID
) -> UnreadNotificationCount:
    result = await session.execute(_COUNT_UNREAD, {"coach_id": coach_id})
    return UnreadNotificationCount.model_validate(result.one())


async def mark_notification_read(
    session: AsyncSession, coach_id: UUID, notification_id: UUID, now: datetime
) -> None:
    updated_id = await session.scalar(
        update(Notification)
        .where(Notification.id == notification_id, Notification.recipient_id == coach_id)
        .values(read_at=func.coalesce(Notification.read_at, now))
        .returning(Notification.id)
    )
    if updated_id is None:
        raise NotFoundError(f"Notification {notification_id} not found")


async def mark_notifications_read(
    session: AsyncSession, coach_id: UUID, now: datetime, *filters: ColumnElement[bool]
) -> None:
    """Mark as read the notifications of `coach_id` that meet `filters`."""
    await session.execute(
        update(Notification)
        .where(Notification.recipient_id == coach_id, Notification.read_at.is_(None), *filters)
        .values(read_at=now)
    )
