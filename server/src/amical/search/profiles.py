"""The profile of a coach, as other coaches see it."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.coaches.models import Coach
from amical.coaches.visibility import build_visible_coach_filter
from amical.core.errors import NotFoundError
from amical.matches.recent_form import build_confirmed_match_count_column
from amical.search.schemas import CoachProfile, TeamProfile
from amical.search.viewer import COACH_COLUMN, TEAM_COLUMN, VIEWER_ID, load_viewer_parameters
from amical.teams.models import Team

_SELECT_PROFILE = (
    select(
        COACH_COLUMN,
        TEAM_COLUMN,
        build_confirmed_match_count_column(bindparam("coach_id")).label("played_match_count"),
    )
    .outerjoin_from(Coach, Team, (Team.coach_id == Coach.id) & ~Team.archived)
    .where(Coach.id == bindparam("coach_id"), build_visible_coach_filter(VIEWER_ID))
    .order_by(Team.created_at, Team.id)
)


async def get_coach_profile(
    session: AsyncSession, viewer_id: UUID, coach_id: UUID, viewer_team_id: UUID | None
) -> CoachProfile:
    parameters = await load_viewer_parameters(session, viewer_id, viewer_team_id)
    rows = (await session.execute(_SELECT_PROFILE, {**parameters, "coach_id": coach_id})).all()
    if not rows:
        raise NotFoundError(f"Coach {coach_id} not found")
    return CoachProfile(
        **rows[0].coach,
        played_match_count=rows[0].played_match_count,
        teams=[TeamProfile.model_validate(row.team) for row in rows if row.team],
    )
