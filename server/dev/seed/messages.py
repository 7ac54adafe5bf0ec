from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.coaches import SeededTeams


async def seed_messages(session: AsyncSession, teams: SeededTeams, now: datetime) -> None:
    pass
