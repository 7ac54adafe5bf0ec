"""Permission checks and row locks on matches.

Every write to a match, its teams or its goals holds the match's row lock. Blocking, archiving and
account deletion take it too, so a command on an existing match needs no lock on its coaches.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from amical.core.errors import NotFoundError
from amical.matches.models import Match


def build_coach_filter(coach_id: UUID) -> ColumnElement[bool]:
    """Return the condition that `coach_id` coaches a team of the statement's `Match` row."""
    return Match.teams.any(coach_id=coach_id)


def build_team_filter(team_id: UUID) -> ColumnElement[bool]:
    """Return the condition that `team_id` plays in the statement's `Match` row."""
    return Match.teams.any(team_id=team_id)


async def lock_matches(session: AsyncSession, *conditions: ColumnElement[bool]) -> Sequence[Match]:
    """Lock the matches that meet `conditions`, in id order to avoid deadlocks."""
    result = await session.scalars(
        select(Match)
        .where(*conditions)
        .order_by(Match.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return result.all()


async def lock_own_match(session: AsyncSession, coach_id: UUID, match_id: UUID) -> Match:
    matches = await lock_matches(session, Match.id == match_id, build_coach_filter(coach_id))
    if not matches:
        raise build_not_found_error(coach_id, match_id)
    return matches[0]


async def get_own_match(session: AsyncSession, coach_id: UUID, match_id: UUID) -> Match:
    match = await session.scalar(
        select(Match)
        .options(joinedload(Match.teams))
        .where(Match.id == match_id, build_coach_filter(coach_id))
    )
    if match is None:
        raise build_not_found_error(coach_id, match_id)
    return match


def build_not_found_error(coach_id: UUID, match_id: UUID) -> NotFoundError:
    return NotFoundError(f"Match {match_id} not found among the matches of coach {coach_id}")
