"""Permission checks on teams. An archived team is not found."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.coaches.models import Coach
from amical.coaches.visibility import build_visible_coach_filter
from amical.core.errors import NotFoundError
from amical.teams.models import Team


async def get_own_team(session: AsyncSession, coach_id: UUID, team_id: UUID) -> Team:
    team = await session.scalar(
        select(Team).where(Team.id == team_id, Team.coach_id == coach_id, ~Team.archived)
    )
    if team is None:
        raise NotFoundError(f"Team {team_id} not found among the teams of coach {coach_id}")
    return team


async def get_visible_team(session: AsyncSession, viewer_id: UUID, team_id: UUID) -> Team:
    team = await session.scalar(
        select(Team)
        .join(Coach)
        .where(Team.id == team_id, ~Team.archived, build_visible_coach_filter(viewer_id))
    )
    if team is None:
        raise NotFoundError(f"Team {team_id} not found")
    return team
