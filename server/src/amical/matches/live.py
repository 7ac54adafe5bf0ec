"""The commands that operate the clock of a match."""

from collections.abc import Callable
from dataclasses import asdict
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from amical.matches import transitions
from amical.matches.access import lock_own_match
from amical.matches.models import IN_PROGRESS_STATES, Match
from amical.matches.notifications import publish_match_update
from amical.matches.transitions import MatchClock

Transition = Callable[[MatchClock, datetime], MatchClock]


async def start_match(session: AsyncSession, coach_id: UUID, match_id: UUID, now: datetime) -> None:
    match = await lock_own_match(session, coach_id, match_id)
    await apply_transition(session, match, transitions.start_clock, now)


async def pause_match(session: AsyncSession, coach_id: UUID, match_id: UUID, now: datetime) -> None:
    match = await lock_own_match(session, coach_id, match_id)
    await apply_transition(session, match, transitions.pause_clock, now)


async def resume_match(
    session: AsyncSession, coach_id: UUID, match_id: UUID, now: datetime
) -> None:
    match = await lock_own_match(session, coach_id, match_id)
    await apply_transition(session, match, transitions.resume_clock, now)


async def end_match(session: AsyncSession, coach_id: UUID, match_id: UUID, now: datetime) -> None:
    match = await lock_own_match(session, coach_id, match_id)
    if match.state in IN_PROGRESS_STATES:
        match.ended_by = coach_id
    await apply_transition(session, match, transitions.end_clock, now)


async def apply_transition(
    session: AsyncSession, match: Match, transition: Transition, now: datetime
) -> None:
    """Store the result of `transition` on the locked `match`, and publish it if it differs."""
    clock = transitions.read_clock(match)
    next_clock = transition(clock, now)
    if next_clock == clock:
        return
    for field_name, value in asdict(next_clock).items():
        setattr(match, field_name, value)
    await publish_match_update(session, match)
