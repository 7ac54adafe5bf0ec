"""The changes to a team that depend on its open items."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.account.errors import SportLockedError
from amical.announcements.scope import ItemScope
from amical.coaches.service import lock_coach
from amical.core.errors import NotFoundError
from amical.moderation.open_items import (
    cancel_open_items,
    list_open_items,
    lock_coach_for_cancellation,
)
from amical.search.profile_changes import record_profile_change
from amical.teams.models import Sport, Team


async def archive_team(session: AsyncSession, coach_id: UUID, team_id: UUID, now: datetime) -> None:
    """Hide the team and cancel its open items. A repeated call changes nothing."""
    await lock_coach_for_cancellation(session, coach_id)
    team = await session.scalar(select(Team).filter_by(id=team_id, coach_id=coach_id))
    if team is None:
        raise NotFoundError(f"Team {team_id} not found among the teams of coach {coach_id}")
    await record_profile_change(session, coach_id, now)
    await cancel_open_items(session, ItemScope(coach_id, team_id=team_id), now)
    team.archived = True


async def check_sport_change(
    session: AsyncSession,
    coach_id: UUID,
    team_filter: ColumnElement[bool],
    sport: Sport,
    now: datetime,
) -> None:
    """Raise if the coach's team that meets `team_filter` has open items in another sport."""
    await lock_coach(session, coach_id)
    team_id = await session.scalar(
        select(Team.id).where(team_filter, Team.coach_id == coach_id, Team.sport != sport)
    )
    if team_id and await list_open_items(session, ItemScope(coach_id, team_id=team_id), now):
        raise SportLockedError(
            "sport", f"sport cannot change while team {team_id} has open items or scheduled matches"
        )
