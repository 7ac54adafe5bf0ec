from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from amical.coaches.models import Coach
from amical.core.errors import ForbiddenError, NotFoundError


async def check_other_coach(session: AsyncSession, coach_id: UUID, other_coach_id: UUID) -> None:
    """Raise unless `coach_id` can block or report `other_coach_id`.

    A hidden coach qualifies, so that blocking first does not protect from a block or a report.
    """
    if other_coach_id == coach_id:
        raise ForbiddenError("A coach cannot block or report their own account")
    other_coach = await session.get(Coach, other_coach_id)
    if other_coach is None or other_coach.verified_at is None:
        raise NotFoundError(f"Coach {other_coach_id} not found")
