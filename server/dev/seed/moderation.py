"""One block, for the list of blocked coaches."""

from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from amical.moderation.blocks import block_coach
from dev.seed.coaches import SeededTeams


async def seed_blocks(session: AsyncSession, teams: SeededTeams, now: datetime) -> None:
    blocker_id = teams["ES Montreuil U13 A"].coach_id
    blocked_id = teams["Amazone Cayenne U17"].coach_id
    await block_coach(session, blocker_id, blocked_id, now - timedelta(days=12))
