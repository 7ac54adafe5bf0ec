from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from amical.coaches.models import Coach
from amical.coaches.schemas import CoachUpdate, OwnCoach
from amical.core.errors import NotFoundError


async def lock_coach(session: AsyncSession, coach_id: UUID) -> Coach:
    """Serialize the transactions that count or deduplicate rows of the coach `coach_id`."""
    coach = await session.get(
        Coach, coach_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if coach is None:
        raise NotFoundError(f"Coach {coach_id} not found")
    return coach


async def lock_coaches(session: AsyncSession, *coach_ids: UUID) -> None:
    """Serialize a write between coaches with their blocks, archiving and account deletion.

    The rows are locked in id order, so that two such transactions cannot deadlock.
    """
    for coach_id in sorted(set(coach_ids)):
        await lock_coach(session, coach_id)


async def get_own_coach(session: AsyncSession, coach_id: UUID) -> OwnCoach:
    return OwnCoach.model_validate(await session.get_one(Coach, coach_id))


async def update_own_coach(session: AsyncSession, coach_id: UUID, body: CoachUpdate) -> OwnCoach:
    coach = await lock_coach(session, coach_id)
    coach.set_name(body.first_name or coach.first_name, body.last_name or coach.last_name)
    changes = body.model_dump(exclude={"first_name", "last_name", "push_token"}, exclude_none=True)
    for field_name, value in changes.items():
        setattr(coach, field_name, value)
    return OwnCoach.model_validate(coach)
