from datetime import datetime, timedelta
from typing import Protocol
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from amical.core.rate_limits import RateLimit
from amical.notifications.models import NotificationKind
from amical.notifications.service import create_notification
from amical.teams.models import Team

# Each interest and each challenge is mailed to its recipient.
OFFERS_PER_COACH = RateLimit("offers_per_coach", 100, timedelta(hours=1))


class ScheduledSubject(Protocol):
    """An announcement, a challenge or a match."""

    @property
    def id(self) -> UUID: ...

    @property
    def local_kickoff(self) -> datetime: ...


async def notify_team_action(
    session: AsyncSession,
    kind: NotificationKind,
    subject: ScheduledSubject,
    acting_team: Team,
    recipient_id: UUID,
    now: datetime,
) -> None:
    """Notify `recipient_id` with the club of `acting_team` and the kickoff of `subject`."""
    await create_notification(
        session,
        kind,
        recipient_id=recipient_id,
        subject_id=subject.id,
        actor_id=acting_team.coach_id,
        actor_name=acting_team.club,
        local_kickoff=subject.local_kickoff,
        now=now,
    )
