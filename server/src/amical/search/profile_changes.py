"""Recording of the changes that can make a coach or a team match a saved alert."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Subquery, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.coaches.models import Coach
from amical.coaches.service import lock_coach
from amical.outbox.service import enqueue_job
from amical.search.models import ProfileSnapshot
from amical.teams.models import Team

EVALUATE_ALERTS_JOB = "evaluate_alerts"


def build_current_profile(coach_id: UUID) -> Subquery:
    """Return the rows that a `ProfileSnapshot` of `coach_id` would hold now."""
    return (
        select(
            Coach.id.label("coach_id"),
            Coach.region.label("coach_region"),
            Team.id.label("team_id"),
            Team.region.label("team_region"),
            Team.sport,
            Team.category,
            Team.level,
        )
        .outerjoin_from(Coach, Team, (Team.coach_id == Coach.id) & ~Team.archived)
        .where(Coach.id == coach_id)
        .subquery()
    )


async def record_profile_change(session: AsyncSession, coach_id: UUID, now: datetime) -> None:
    """Store the profile of `coach_id`. Call it before changing their region or their teams."""
    await lock_coach(session, coach_id)
    profile = build_current_profile(coach_id)
    await session.execute(
        insert(ProfileSnapshot).from_select(
            [*profile.c.keys(), ProfileSnapshot.replaced_at], select(profile, literal(now))
        )
    )
    enqueue_job(session, EVALUATE_ALERTS_JOB, coach_id)
