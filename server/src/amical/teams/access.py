"""Permission checks on teams. An archived team is not found."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.coaches.models import Coach
from amical.coaches.visibility import build_visible_coach_filter
from amical.core.errors import NotFoundError
from amical.teams.models import Team

_SELECT_TEAM = select(Team).where(Team.id == bindparam("team_id"), ~Team.archived)
_SELECT_OWN_TEAM = _SELECT_TEAM.where(Team.coach_id == bindparam("coach_id"))
_SELECT_VISIBLE_TEAM = _SELECT_TEAM.join(Coach).where(
    build_visible_coach_filter(bindparam("viewer_id"))
)


async def get_own_team(session: AsyncSession, coach_id: UUID, team_id: UUID) -> Team:
    team = await session.scalar(_SELECT_OWN_TEAM, {"team_id": team_id, "coach_id": coach_id})
    if team is None:
        raise NotFoundError(f"Team {team_id} not found among the teams of coach {coach_id}")
    return team


async def get_visible_team(session: AsyncSession, viewer_id: UUID, team_id: UUID) -> Team:
    team = await session.scalar(_SELECT_VISIBLE_TEAM, {"team_id": team_id, "viewer_id": viewer_id})
    if team is None:
        raise NotFoundError(f"Team {team_id} not found")
    return team
