"""Closing of announcements and interests. The caller holds the lock of the acting coach."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, update
from sqlalchemy.ext.asyncio import AsyncSession

from amical.announcements.models import (
    IS_OPEN_ANNOUNCEMENT,
    Announcement,
    AnnouncementStatus,
    Interest,
    InterestStatus,
)
from amical.announcements.notifications import notify_team_action
from amical.announcements.scope import ItemScope
from amical.core.columns import IdExpression
from amical.events.service import EventType, publish_event
from amical.notifications.models import NotificationKind


def build_open_announcement_filter(scope: ItemScope[IdExpression]) -> ColumnElement[bool]:
    """Match the open announcements in `scope`. None is shared between two coaches."""
    if scope.other_coach_id is not None:
        return false()
    condition = IS_OPEN_ANNOUNCEMENT & (Announcement.coach_id == scope.coach_id)
    if scope.team_id is not None:
        condition &= Announcement.team_id == scope.team_id
    return condition


def build_pending_interest_filter(scope: ItemScope[IdExpression]) -> ColumnElement[bool]:
    """Match the sent interests in `scope`, and between two coaches the received ones too.

    The statement joins `Interest` and `Announcement`.
    """
    is_in_scope = scope.build_filter(Interest.team_id, Announcement.team_id)
    if scope.other_coach_id is not None:
        is_in_scope |= scope.build_filter(Announcement.team_id, Interest.team_id)
    return and_(Interest.status == InterestStatus.PENDING, IS_OPEN_ANNOUNCEMENT, is_in_scope)


async def cancel_announcement(
    session: AsyncSession, announcement: Announcement, now: datetime
) -> None:
    announcement.status = AnnouncementStatus.CANCELLED
    kind = NotificationKind.ANNOUNCEMENT_WITHDRAWN
    for coach_id in await close_pending_interests(session, announcement, InterestStatus.CANCELLED):
        await notify_team_action(session, kind, announcement, announcement.team, coach_id, now)


async def close_pending_interests(
    session: AsyncSession, announcement: Announcement, status: InterestStatus
) -> set[UUID]:
    """Set the pending interests of `announcement` to `status` and return their coaches' ids."""
    result = await session.scalars(
        update(Interest)
        .filter_by(announcement_id=announcement.id, status=InterestStatus.PENDING)
        .values(status=status)
        .returning(Interest.coach_id)
    )
    coach_ids = set(result)
    recipient_ids = [announcement.coach_id, *coach_ids]
    await publish_event(session, EventType.ANNOUNCEMENT_UPDATED, announcement.id, recipient_ids)
    return coach_ids


async def close_interest(
    session: AsyncSession, interest: Interest, actor_id: UUID, now: datetime
) -> None:
    """Withdraw `interest` if `actor_id` is its author, else decline it."""
    announcement = interest.announcement
    if actor_id == interest.coach_id:
        interest.status, kind = InterestStatus.CANCELLED, NotificationKind.INTEREST_WITHDRAWN
        acting_team, recipient_id = interest.team, announcement.coach_id
    else:
        interest.status, kind = InterestStatus.DECLINED, NotificationKind.INTEREST_DECLINED
        acting_team, recipient_id = announcement.team, interest.coach_id
    await notify_team_action(session, kind, announcement, acting_team, recipient_id, now)
    await publish_event(
        session, EventType.ANNOUNCEMENT_UPDATED, announcement.id, [actor_id, recipient_id]
    )
