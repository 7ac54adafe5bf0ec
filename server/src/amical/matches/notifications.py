"""Events and notifications about a match."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from amical.events.service import EventType, publish_event
from amical.matches.models import Match, MatchTeam
from amical.notifications.models import NotificationKind
from amical.notifications.service import create_notification


async def publish_match_update(session: AsyncSession, match: Match) -> None:
    """Increment the version of the locked `match` and send `match.updated` to its coaches."""
    match.version += 1
    coach_ids = [team.coach_id for team in match.teams if team.coach_id is not None]
    await publish_event(session, EventType.MATCH_UPDATED, match.id, coach_ids)


async def notify_opponent(
    session: AsyncSession, kind: NotificationKind, match: Match, actor: MatchTeam, now: datetime
) -> None:
    """Notify the coach who plays against `actor`, naming the club of `actor`."""
    recipient = match.get_opponent_team(actor)
    if recipient.coach_id is None or actor.coach_id is None:
        return
    await create_notification(
        session,
        kind,
        recipient_id=recipient.coach_id,
        subject_id=match.id,
        actor_id=actor.coach_id,
        actor_name=actor.club,
        now=now,
        local_kickoff=match.local_kickoff,
    )
