"""Publication of events to every API process, through PostgreSQL's NOTIFY."""

from collections.abc import Sequence
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.core.columns import fetch_rows

EVENT_CHANNEL = "amical_events"
# A NOTIFY payload must stay under 8,000 bytes, and one id takes 39.
MAX_RECIPIENTS_PER_EVENT = 150

_NOTIFY = select(func.pg_notify(EVENT_CHANNEL, bindparam("payload")))


class EventType(StrEnum):
    """The subject of an event is the row that its name starts with, except where noted."""

    ANNOUNCEMENT_UPDATED = "announcement.updated"
    CHALLENGE_NEW = "challenge.new"
    CHALLENGE_UPDATED = "challenge.updated"
    CONVERSATION_READ = "conversation.read"  # The subject is the other coach.
    INTEREST_NEW = "interest.new"  # The subject is the announcement.
    MATCH_UPDATED = "match.updated"
    MESSAGE_NEW = "message.new"
    NOTIFICATION_NEW = "notification.new"  # The subject is the notification's own subject.
    RESULT_REQUESTED = "result.requested"  # The subject is the match.
    SESSION_REVOKED = "session.revoked"


class Event(BaseModel):
    type: EventType
    subject_id: UUID
    recipient_ids: Sequence[UUID]


async def publish_event(
    session: AsyncSession, event_type: EventType, subject_id: UUID, recipient_ids: Sequence[UUID]
) -> None:
    """Deliver an event to the sockets of the coaches `recipient_ids` once `session` commits."""
    for start_index in range(0, len(recipient_ids), MAX_RECIPIENTS_PER_EVENT):
        batch = recipient_ids[start_index : start_index + MAX_RECIPIENTS_PER_EVENT]
        event = Event(type=event_type, subject_id=subject_id, recipient_ids=batch)
        await fetch_rows(session, _NOTIFY, {"payload": event.model_dump_json()})
