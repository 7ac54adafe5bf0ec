from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.announcements.acceptance import create_accepted_match, mark_announcement_matched
from amical.announcements.cancellation import close_interest
from amical.announcements.errors import InterestClosedError
from amical.announcements.models import Announcement, Interest, InterestStatus
from amical.announcements.notifications import OFFERS_PER_COACH, notify_team_action
from amical.announcements.service import check_announcement_open
from amical.announcements.venues import get_match_venue
from amical.coaches.service import lock_coaches
from amical.coaches.visibility import get_visible_coach
from amical.core.errors import ForbiddenError, NotFoundError
from amical.core.rate_limits import consume_rate_limit
from amical.events.service import EventType, publish_event
from amical.matches.models import Match, SourceType
from amical.matches.pairing import check_pairing
from amical.matches.schedule import ScheduleInput, resolve_schedule
from amical.notifications.models import NotificationKind
from amical.teams.access import get_own_team


async def create_interest(
    session: AsyncSession, coach_id: UUID, announcement_id: UUID, team_id: UUID, now: datetime
) -> Interest:
    """Return the pending interest of `team_id`, which is created or renewed unless it exists."""
    announcement = await _lock_announcement(session, coach_id, announcement_id)
    team = await get_own_team(session, coach_id, team_id)
    check_pairing(team, announcement.team)
    check_announcement_open(announcement, now)
    interest = await session.scalar(
        select(Interest).filter_by(announcement_id=announcement_id, team_id=team_id)
    )
    if interest is None:
        interest = Interest(announcement=announcement, team=team, coach_id=coach_id)
    elif interest.status is not InterestStatus.CANCELLED:
        _check_interest_pending(interest, now)
        return interest

    await consume_rate_limit(session, OFFERS_PER_COACH, str(coach_id), now)
    interest.status = InterestStatus.PENDING
    interest.created_at = now
    session.add(interest)
    await session.flush()
    await notify_team_action(
        session, NotificationKind.INTEREST_RECEIVED, announcement, team, announcement.coach_id, now
    )
    await publish_event(session, EventType.INTEREST_NEW, announcement_id, [announcement.coach_id])
    await publish_event(session, EventType.ANNOUNCEMENT_UPDATED, announcement_id, [coach_id])
    return interest


async def withdraw_interest(
    session: AsyncSession, coach_id: UUID, interest_id: UUID, now: datetime
) -> None:
    interest = await _lock_interest(session, coach_id, interest_id)
    if coach_id != interest.coach_id:
        raise ForbiddenError(f"Only its author can withdraw interest {interest_id}")
    if interest.status is not InterestStatus.CANCELLED:
        _check_interest_pending(interest, now)
        await close_interest(session, interest, coach_id, now)


async def decline_interest(
    session: AsyncSession, coach_id: UUID, interest_id: UUID, now: datetime
) -> None:
    interest = await _lock_received_interest(session, coach_id, interest_id)
    if interest.status is not InterestStatus.DECLINED:
        _check_interest_pending(interest, now)
        await close_interest(session, interest, coach_id, now)


async def accept_interest(
    session: AsyncSession, coach_id: UUID, interest_id: UUID, now: datetime
) -> Match:
    interest = await _lock_received_interest(session, coach_id, interest_id)
    _check_interest_pending(interest, now)
    announcement = interest.announcement
    venue = get_match_venue(announcement, interest.team)
    schedule_input = ScheduleInput(date=announcement.date, time=announcement.time, **dict(venue))
    match = await create_accepted_match(
        session,
        team=announcement.team,
        side=announcement.side,
        opponent_id=interest.team_id,
        schedule=resolve_schedule(schedule_input, now),
        source_type=SourceType.ANNOUNCEMENT,
        source_id=announcement.id,
        now=now,
    )
    interest.status = InterestStatus.ACCEPTED
    await mark_announcement_matched(session, announcement, match, now)
    await publish_event(
        session, EventType.ANNOUNCEMENT_UPDATED, announcement.id, [interest.coach_id]
    )
    return match


def _check_interest_pending(interest: Interest, now: datetime) -> None:
    check_announcement_open(interest.announcement, now)
    if interest.status is not InterestStatus.PENDING:
        raise InterestClosedError(f"Interest {interest.id} is {interest.status}, expected pending")


async def _lock_announcement(
    session: AsyncSession, coach_id: UUID, announcement_id: UUID
) -> Announcement:
    """Lock `coach_id` and the poster, then read the announcement."""
    poster_id = await session.scalar(select(Announcement.coach_id).filter_by(id=announcement_id))
    if poster_id is None:
        raise NotFoundError(f"Announcement {announcement_id} not found")
    await lock_coaches(session, coach_id, poster_id)
    await get_visible_coach(session, coach_id, poster_id)
    return await session.get_one(Announcement, announcement_id)


async def _lock_interest(session: AsyncSession, coach_id: UUID, interest_id: UUID) -> Interest:
    """Lock the two coaches of an interest, who must include `coach_id`, then read it."""
    result = await session.execute(
        select(Interest.coach_id, Announcement.coach_id)
        .join(Interest.announcement)
        .where(Interest.id == interest_id)
    )
    coach_ids = result.first()
    if coach_ids is None or coach_id not in coach_ids:
        raise NotFoundError(f"Interest {interest_id} not found")
    await lock_coaches(session, *coach_ids)
    return await session.get_one(Interest, interest_id)


async def _lock_received_interest(
    session: AsyncSession, coach_id: UUID, interest_id: UUID
) -> Interest:
    interest = await _lock_interest(session, coach_id, interest_id)
    if coach_id != interest.announcement.coach_id:
        raise ForbiddenError(f"Only the poster can accept or decline interest {interest_id}")
    return interest
