from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.announcements.notifications import OFFERS_PER_COACH, notify_team_action
from amical.challenges.errors import DuplicateChallengeError
from amical.challenges.models import IS_PENDING_CHALLENGE, Challenge
from amical.challenges.rescheduling import lock_replaced_match
from amical.challenges.schemas import (
    ChallengeCreation,
    ChallengeInput,
    ChallengePreview,
    ChallengeVenue,
)
from amical.coaches.service import lock_coaches
from amical.core.rate_limits import consume_rate_limit
from amical.events.service import EventType, publish_event
from amical.matches.models import Side
from amical.matches.pairing import build_warnings_column, check_pairing
from amical.matches.schedule import resolve_schedule
from amical.notifications.models import NotificationKind
from amical.teams.access import get_own_team, get_visible_team
from amical.teams.models import Team

_SELECT_WARNINGS = select(
    build_warnings_column(
        Team,
        bindparam("opponent_category"),
        bindparam("kickoff", type_=Challenge.kickoff.type),
        bindparam("replaced_match_id"),
    )
).where(Team.id == bindparam("team_id"))


async def preview_challenge(
    session: AsyncSession, coach_id: UUID, body: ChallengeInput, now: datetime
) -> ChallengePreview:
    from_team, to_team = await _get_paired_teams(session, coach_id, body)
    parameters = {
        "team_id": from_team.id,
        "opponent_category": to_team.category,
        "kickoff": resolve_schedule(body, now).kickoff,
        "replaced_match_id": body.replaced_match_id,
    }
    result = await session.execute(_SELECT_WARNINGS, parameters)
    return ChallengePreview(warnings=result.scalar_one())


async def create_challenge(
    session: AsyncSession, coach_id: UUID, body: ChallengeCreation, now: datetime
) -> Challenge:
    """Send a challenge. A repeated `body.client_id` returns the one that it created."""
    receiver_ids = await session.scalars(select(Team.coach_id).filter_by(id=body.to_team_id))
    await lock_coaches(session, coach_id, *receiver_ids)
    from_team, to_team = await _get_paired_teams(session, coach_id, body)
    existing_challenge = await session.scalar(
        select(Challenge).filter_by(from_team_id=from_team.id, client_id=body.client_id)
    )
    if existing_challenge is not None:
        return existing_challenge

    schedule = resolve_schedule(body, now)
    await _check_no_duplicate(session, body, schedule.kickoff, now)
    replaced_match = await lock_replaced_match(session, body.replaced_match_id, from_team, to_team)
    await consume_rate_limit(session, OFFERS_PER_COACH, str(coach_id), now)
    challenge = Challenge(
        from_team=from_team,
        to_team=to_team,
        client_id=body.client_id,
        side=Side.AWAY if body.venue is ChallengeVenue.THEIR_GROUND else Side.HOME,
        note=body.note,
        replaced_match=replaced_match,
        created_at=now,
        **dict(schedule),
    )
    session.add(challenge)
    await session.flush()
    kind = (
        NotificationKind.RESCHEDULE_PROPOSED
        if replaced_match
        else NotificationKind.CHALLENGE_RECEIVED
    )
    await notify_team_action(session, kind, challenge, from_team, to_team.coach_id, now)
    await publish_event(session, EventType.CHALLENGE_NEW, challenge.id, [to_team.coach_id])
    await publish_event(session, EventType.CHALLENGE_UPDATED, challenge.id, [coach_id])
    return challenge


async def _get_paired_teams(
    session: AsyncSession, coach_id: UUID, body: ChallengeInput
) -> tuple[Team, Team]:
    from_team = await get_own_team(session, coach_id, body.from_team_id)
    to_team = await get_visible_team(session, coach_id, body.to_team_id)
    check_pairing(from_team, to_team, "toTeamId")
    return from_team, to_team


async def _check_no_duplicate(
    session: AsyncSession, body: ChallengeInput, kickoff: datetime, now: datetime
) -> None:
    duplicate_id = await session.scalar(
        select(Challenge.id)
        .filter_by(from_team_id=body.from_team_id, to_team_id=body.to_team_id, kickoff=kickoff)
        .where(IS_PENDING_CHALLENGE),
        {"now": now},
    )
    if duplicate_id is not None:
        raise DuplicateChallengeError(f"Challenge {duplicate_id} has the same teams and kickoff")
