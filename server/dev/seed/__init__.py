"""Fictional data that fills every screen. Dates are relative to the time of seeding."""

from datetime import datetime

from sqlalchemy import delete, select

from amical.coaches.models import Coach
from amical.core.database import Database
from amical.outbox.models import OutboxJob
from dev.seed.announcements import seed_announcements
from dev.seed.challenges import seed_challenges
from dev.seed.coaches import seed_coaches
from dev.seed.matches import seed_matches
from dev.seed.messages import seed_messages
from dev.seed.moderation import seed_blocks
from dev.seed.notifications import seed_notifications


async def seed_database(database_url: str, now: datetime) -> None:
    """Load the seed data, unless the database already has a coach."""
    database = Database(database_url)
    async with database.begin_transaction() as session:
        if await session.scalar(select(Coach.id).limit(1)) is None:
            teams = await seed_coaches(session, now)
            await seed_matches(session, teams, now)
            await seed_announcements(session, teams, now)
            await seed_challenges(session, teams, now)
            await seed_messages(session, teams, now)
            await seed_notifications(session, teams, now)
            await seed_blocks(session, teams, now)
            # Seeded events are history: they send no mail and no push.
            await session.execute(delete(OutboxJob))
    await database.engine.dispose()
