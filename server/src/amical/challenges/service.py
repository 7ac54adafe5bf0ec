"""The answers to a challenge: accept, decline and withdraw."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.announcements.acceptance import create_accepted_match, mark_announcement_matched
from amical.announcements.models import IS_OPEN_ANNOUNCEMENT, Announcement
from amical.challenges.cancellation import close_challenge
from amical.challenges.errors import ChallengeClosedError
from amical.challenges.models import Challenge, ChallengeStatus
from amical.challenges.rescheduling import lock_replaced_match, replace_match
from amical.coaches.service import lock_coaches
from amical.core.errors import ForbiddenError, NotFoundError
from amical.events.service import EventType, publish_event
from amical.matches.models import Match, Side, SourceType
from amical.matches.schedule import Schedule
from amical.notifications.models import NotificationKind
from amical.teams.models import Team


async def accept_challenge(
    session: AsyncSession, coach_id: UUID, challenge_id: UUID, now: datetime
) -> Match:
    challenge = await _lock_received_challenge(session, coach_id, challenge_id)
    _check_challenge_pending(challenge, now)
    replaced_match = await lock_replaced_match(
        session, challenge.replaced_match_id, challenge.from_team, challenge.to_team
    )
    notification_kind = (
        NotificationKind.MATCH_RESCHEDULED if replaced_match else NotificationKind.MATCH_SCHEDULED
    )
    match = await create_accepted_match(
        session,
        team=challenge.to_team,
        side=Side.AWAY if challenge.side is Side.HOME else Side.HOME,
        opponent_id=challenge.from_team_id,
        schedule=Schedule.model_validate(challenge),
        source_type=SourceType.CHALLENGE,
        source_id=challenge_id,
        notification_kind=notification_kind,
        now=now,
    )
    if replaced_match is not None:
        await replace_match(session, replaced_match, match)
    challenge.status = ChallengeStatus.ACCEPTED
    challenge.match_id = match.id
    await _match_challenger_announcements(session, challenge, match, now)
    coach_ids = [coach_id, challenge.from_team.coach_id]
    await publish_event(session, EventType.CHALLENGE_UPDATED, challenge_id, coach_ids)
    return match


async def decline_challenge(
    session: AsyncSession, coach_id: UUID, challenge_id: UUID, now: datetime
) -> None:
    challenge = await _lock_received_challenge(session, coach_id, challenge_id)
    if challenge.status is not ChallengeStatus.DECLINED:
        _check_challenge_pending(challenge, now)
        await close_challenge(session, challenge, coach_id, now)


async def withdraw_challenge(
    session: AsyncSession, coach_id: UUID, challenge_id: UUID, now: datetime
) -> None:
    challenge = await _lock_challenge(session, coach_id, challenge_id)
    if coach_id != challenge.from_team.coach_id:
        raise ForbiddenError(f"Only its author can withdraw challenge {challenge_id}")
    if challenge.get_status(now) is not ChallengeStatus.CANCELLED:
        _check_challenge_pending(challenge, now)
        await close_challenge(session, challenge, coach_id, now)


async def _match_challenger_announcements(
    session: AsyncSession, challenge: Challenge, match: Match, now: datetime
) -> None:
    """Close the challenger's announcements for the same kickoff, whose suggestion was accepted."""
    announcements = await session.scalars(
        select(Announcement)
        .filter_by(team_id=challenge.from_team_id, kickoff=challenge.kickoff)
        .where(IS_OPEN_ANNOUNCEMENT),
        {"now": now},
    )
    for announcement in announcements:
        await mark_announcement_matched(session, announcement, match, now)


def _check_challenge_pending(challenge: Challenge, now: datetime) -> None:
    status = challenge.get_status(now)
    if status is not ChallengeStatus.PENDING:
        raise ChallengeClosedError(f"Challenge {challenge.id} is {status}, expected pending")


async def _lock_challenge(session: AsyncSession, coach_id: UUID, challenge_id: UUID) -> Challenge:
    """Lock the two coaches of a challenge, who must include `coach_id`, then read it."""
    result = await session.scalars(
        select(Team.coach_id)
        .join(Challenge, Team.id.in_([Challenge.from_team_id, Challenge.to_team_id]))
        .where(Challenge.id == challenge_id)
    )
    coach_ids = result.all()
    if coach_id not in coach_ids:
        raise NotFoundError(f"Challenge {challenge_id} not found")
    await lock_coaches(session, *coach_ids)
    return await session.get_one(Challenge, challenge_id)


async def _lock_received_challenge(
    session: AsyncSession, coach_id: UUID, challenge_id: UUID
) -> Challenge:
    challenge = await _lock_challenge(session, coach_id, challenge_id)
    if coach_id != challenge.to_team.coach_id:
        raise ForbiddenError(f"Only the receiver can accept or decline challenge {challenge_id}")
    return challenge
