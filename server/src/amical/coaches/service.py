from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.coaches.models import Coach
from amical.coaches.schemas import CoachUpdate, OwnCoach
from amical.core.errors import NotFoundError

_LOCK_COACHES = (
    select(Coach)
    .where(Coach.id.in_(bindparam("coach_ids")))
    .order_by(Coach.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def lock_coaches(session: AsyncSession, *coach_ids: UUID) -> dict[UUID, Coach]:
    """Serialize a write between coaches with their blocks, archiving and account deletion.

    The rows are locked in id order, so that two such transactions cannot deadlock.
    """
    result = await session.scalars(_LOCK_COACHES, {"coach_ids": coach_ids})
    coaches = {coach.id: coach for coach in result}
    for coach_id in coach_ids:
        if coach_id not in coaches:
            raise NotFoundError(f"Coach {coach_id} not found")
    return coaches


async def lock_coach(session: AsyncSession, coach_id: UUID) -> Coach:
    """Serialize the transactions that count or deduplicate rows of the coach `coach_id`."""
    return (await lock_coaches(session, coach_id))[coach_id]


async def get_own_coach(session: AsyncSession, coach_id: UUID) -> OwnCoach:
    return OwnCoach.model_validate(await session.get_one(Coach, coach_id))


async def update_own_coach(session: AsyncSession, coach_id: UUID, body: CoachUpdate) -> OwnCoach:
    coach = await lock_coach(session, coach_id)
    coach.set_name(body.first_name or coach.first_name, body.last_name or coach.last_name)
    changes = body.model_dump(exclude={"first_name", "last_name", "push_token"}, exclude_none=True)
    for field_name, value in changes.items():
        setattr(coach, field_name, value)
    return OwnCoach.model_validate(coach)
