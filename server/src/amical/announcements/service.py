from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.announcements.cancellation import cancel_announcement
from amical.announcements.errors import AnnouncementClosedError, AnnouncementLimitError
from amical.announcements.models import IS_OPEN_ANNOUNCEMENT, Announcement, AnnouncementStatus
from amical.announcements.schemas import AnnouncementCreation
from amical.coaches.service import lock_coach
from amical.core.errors import NotFoundError
from amical.events.service import EventType, publish_event
from amical.matches.schedule import resolve_schedule
from amical.notifications.service import NOTIFY_NEW_ANNOUNCEMENT_JOB
from amical.outbox.service import enqueue_job
from amical.teams.access import get_own_team

MAX_OPEN_ANNOUNCEMENTS_PER_TEAM = 30


async def create_announcement(
    session: AsyncSession, coach_id: UUID, body: AnnouncementCreation, now: datetime
) -> Announcement:
    """Post an announcement. A repeated `body.client_id` returns the one that it created."""
    await lock_coach(session, coach_id)
    team = await get_own_team(session, coach_id, body.team_id)
    existing_announcement = await session.scalar(
        select(Announcement).filter_by(team_id=team.id, client_id=body.client_id)
    )
    if existing_announcement is not None:
        return existing_announcement

    schedule = resolve_schedule(body, now)
    await _check_announcement_limit(session, team.id, now)
    announcement = Announcement(
        team=team,
        client_id=body.client_id,
        side=body.side,
        note=body.note,
        created_at=now,
        **dict(schedule),
    )
    session.add(announcement)
    await session.flush()
    enqueue_job(session, NOTIFY_NEW_ANNOUNCEMENT_JOB, announcement.id)
    await publish_event(session, EventType.ANNOUNCEMENT_UPDATED, announcement.id, [coach_id])
    return announcement


async def withdraw_announcement(
    session: AsyncSession, coach_id: UUID, announcement_id: UUID, now: datetime
) -> None:
    """Cancel an open announcement of `coach_id`. Repeating it changes nothing."""
    await lock_coach(session, coach_id)
    announcement = await get_own_announcement(session, coach_id, announcement_id)
    if announcement.status is not AnnouncementStatus.CANCELLED:
        check_announcement_open(announcement, now)
        await cancel_announcement(session, announcement, now)


async def get_own_announcement(
    session: AsyncSession, coach_id: UUID, announcement_id: UUID
) -> Announcement:
    announcement = await session.get(Announcement, announcement_id)
    if announcement is None or announcement.coach_id != coach_id:
        raise NotFoundError(f"Announcement {announcement_id} of coach {coach_id} not found")
    return announcement


async def is_announcement_open(session: AsyncSession, announcement_id: UUID, now: datetime) -> bool:
    announcement = await session.get(Announcement, announcement_id)
    return announcement is not None and announcement.get_status(now) is AnnouncementStatus.OPEN


def check_announcement_open(announcement: Announcement, now: datetime) -> None:
    status = announcement.get_status(now)
    if status is not AnnouncementStatus.OPEN:
        raise AnnouncementClosedError(f"Announcement {announcement.id} is {status}, expected open")


async def _check_announcement_limit(session: AsyncSession, team_id: UUID, now: datetime) -> None:
    result = await session.execute(
        select(func.count()).where(Announcement.team_id == team_id, IS_OPEN_ANNOUNCEMENT),
        {"now": now},
    )
    if result.scalar_one() >= MAX_OPEN_ANNOUNCEMENTS_PER_TEAM:
        raise AnnouncementLimitError(
            f"teamId {team_id} is limited to {MAX_OPEN_ANNOUNCEMENTS_PER_TEAM} open announcements"
        )
