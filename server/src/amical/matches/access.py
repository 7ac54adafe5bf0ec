"""Permission checks and row locks on matches.

Every write to a match, its teams or its goals holds the match's row lock. Blocking, archiving and
account deletion take it too, so a command on an existing match needs no lock on its coaches.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from amical.core.columns import IdExpression
from amical.core.errors import NotFoundError
from amical.matches.models import Match


def build_coach_filter(coach_id: IdExpression) -> ColumnElement[bool]:
    """Return the condition that `coach_id` coaches a team of the statement's `Match` row."""
    return Match.teams.any(coach_id=coach_id)


def build_team_filter(team_id: IdExpression) -> ColumnElement[bool]:
    """Return the condition that `team_id` plays in the statement's `Match` row."""
    return Match.teams.any(team_id=team_id)


_IS_OWN_MATCH = and_(Match.id == bindparam("match_id"), build_coach_filter(bindparam("coach_id")))
_SELECT_OWN_MATCH = select(Match).options(joinedload(Match.teams)).where(_IS_OWN_MATCH)
# The teams load in a second statement, which sees what committed while the first one waited.
_LOCK_MATCHES = (
    select(Match)
    .order_by(Match.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
_LOCK_OWN_MATCH = _LOCK_MATCHES.where(_IS_OWN_MATCH)


async def lock_matches(session: AsyncSession, *conditions: ColumnElement[bool]) -> Sequence[Match]:
    """Lock the matches that meet `conditions`, in id order to avoid deadlocks."""
    return (await session.scalars(_LOCK_MATCHES.where(*conditions))).all()


async def lock_own_match(session: AsyncSession, coach_id: UUID, match_id: UUID) -> Match:
    return await _load_own_match(session, _LOCK_OWN_MATCH, coach_id, match_id)


async def get_own_match(session: AsyncSession, coach_id: UUID, match_id: UUID) -> Match:
    return await _load_own_match(session, _SELECT_OWN_MATCH, coach_id, match_id)


async def _load_own_match(
    session: AsyncSession, statement: Select[Match], coach_id: UUID, match_id: UUID
) -> Match:
    match = await session.scalar(statement, {"coach_id": coach_id, "match_id": match_id})
    if match is None:
        raise build_not_found_error(coach_id, match_id)
    return match


def build_not_found_error(coach_id: UUID, match_id: UUID) -> NotFoundError:
    return NotFoundError(f"Match {match_id} not found among the matches of coach {coach_id}")
