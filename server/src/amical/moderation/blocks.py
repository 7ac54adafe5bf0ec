from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from amical.announcements.scope import ItemScope
from amical.coaches.models import Block, Coach
from amical.coaches.schemas import CoachSummary
from amical.coaches.service import lock_coaches
from amical.core.columns import fetch_items, list_schema_columns, select_json
from amical.core.pagination import CURSOR, LATEST_INSTANT, Page, PageRequest
from amical.moderation.access import check_other_coach
from amical.moderation.open_items import cancel_open_items
from amical.moderation.schemas import BlockedCoach

_SELECT_BLOCKED_COACHES = (
    select_json(*list_schema_columns(Coach, CoachSummary), Block.created_at.label("blocked_at"))
    .join_from(Block, Coach, Coach.id == Block.blocked_id)
    .where(
        Block.blocker_id == bindparam("coach_id"),
        tuple_(Block.created_at, Block.blocked_id) < CURSOR,
    )
    .order_by(Block.created_at.desc(), Block.blocked_id.desc())
    .limit(bindparam("row_limit"))
)


async def block_coach(
    session: AsyncSession, coach_id: UUID, blocked_id: UUID, now: datetime
) -> None:
    await lock_coaches(session, coach_id, blocked_id)
    await check_other_coach(session, coach_id, blocked_id)
    # Cancelling comes first, because the block would suppress its notifications.
    await cancel_open_items(session, ItemScope(coach_id, other_coach_id=blocked_id), now)
    await session.execute(
        insert(Block)
        .values(blocker_id=coach_id, blocked_id=blocked_id, created_at=now)
        .on_conflict_do_nothing()
    )


async def unblock_coach(session: AsyncSession, coach_id: UUID, blocked_id: UUID) -> None:
    await session.execute(delete(Block).filter_by(blocker_id=coach_id, blocked_id=blocked_id))


async def list_blocked_coaches(
    session: AsyncSession, coach_id: UUID, paging: PageRequest
) -> Page[BlockedCoach]:
    parameters = {"coach_id": coach_id, **paging.build_parameters(LATEST_INSTANT)}
    coaches = await fetch_items(session, BlockedCoach, _SELECT_BLOCKED_COACHES, parameters)
    return paging.build_page(coaches, lambda coach: (coach.blocked_at, coach.id))
