"""Closing of challenges. The caller holds the lock of the acting coach."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession

from amical.announcements.notifications import notify_team_action
from amical.announcements.scope import ItemScope
from amical.challenges.models import IS_PENDING_CHALLENGE, Challenge, ChallengeStatus
from amical.core.columns import IdExpression
from amical.events.service import EventType, publish_event
from amical.notifications.models import NotificationKind


def build_pending_challenge_filter(scope: ItemScope[IdExpression]) -> ColumnElement[bool]:
    is_sent = scope.build_filter(Challenge.from_team_id, Challenge.to_team_id)
    is_received = scope.build_filter(Challenge.to_team_id, Challenge.from_team_id)
    return IS_PENDING_CHALLENGE & (is_sent | is_received)


async def close_challenge(
    session: AsyncSession, challenge: Challenge, actor_id: UUID, now: datetime
) -> None:
    """Withdraw `challenge` if `actor_id` is its author, else decline it."""
    if actor_id == challenge.from_team.coach_id:
        challenge.status, kind = ChallengeStatus.CANCELLED, NotificationKind.CHALLENGE_WITHDRAWN
        acting_team, recipient_id = challenge.from_team, challenge.to_team.coach_id
    else:
        challenge.status, kind = ChallengeStatus.DECLINED, NotificationKind.CHALLENGE_DECLINED
        acting_team, recipient_id = challenge.to_team, challenge.from_team.coach_id
    await notify_team_action(session, kind, challenge, acting_team, recipient_id, now)
    await publish_event(
        session, EventType.CHALLENGE_UPDATED, challenge.id, [actor_id, recipient_id]
    )
