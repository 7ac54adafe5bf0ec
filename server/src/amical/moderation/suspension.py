"""Suspension of a coach by the operator."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from amical.announcements.scope import ItemScope
from amical.auth.session_tokens import revoke_session_tokens
from amical.coaches.service import lock_coach
from amical.moderation.open_items import cancel_open_items, lock_coach_for_cancellation


async def suspend_coach(session: AsyncSession, coach_id: UUID, now: datetime) -> None:
    coach = await lock_coach_for_cancellation(session, coach_id)
    await cancel_open_items(session, ItemScope(coach_id), now)
    await revoke_session_tokens(session, coach_id)
    coach.push_token = None
    coach.suspended_at = coach.suspended_at or now


async def restore_coach(session: AsyncSession, coach_id: UUID) -> None:
    coach = await lock_coach(session, coach_id)
    coach.suspended_at = None
