"""Which coaches a coach may see, message, challenge or notify."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.coaches.models import Block, Coach
from amical.core.columns import IdExpression
from amical.core.errors import NotFoundError

IS_ACTIVE_COACH = and_(Coach.verified_at.is_not(None), Coach.suspended_at.is_(None))


def build_unblocked_filter(
    coach_id: IdExpression, other_coach_id: IdExpression
) -> ColumnElement[bool]:
    """Return the condition that neither of the two coaches blocks the other."""
    return and_(
        ~exists().where(Block.blocker_id == coach_id, Block.blocked_id == other_coach_id),
        ~exists().where(Block.blocker_id == other_coach_id, Block.blocked_id == coach_id),
    )


def build_visible_coach_filter(viewer_id: IdExpression) -> ColumnElement[bool]:
    """Return the condition that the statement's `Coach` row is visible to `viewer_id`."""
    return and_(IS_ACTIVE_COACH, build_unblocked_filter(viewer_id, Coach.id))


_SELECT_VISIBLE_COACH = select(Coach).where(
    Coach.id == bindparam("coach_id"), build_visible_coach_filter(bindparam("viewer_id"))
)


async def get_visible_coach(session: AsyncSession, viewer_id: UUID, coach_id: UUID) -> Coach:
    coach = await session.scalar(
        _SELECT_VISIBLE_COACH, {"coach_id": coach_id, "viewer_id": viewer_id}
    )
    if coach is None:
        raise NotFoundError(f"Coach {coach_id} not found")
    return coach
