from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from amical.coaches.service import lock_coaches
from amical.coaches.visibility import get_visible_coach
from amical.core.columns import fetch_rows, list_schema_columns
from amical.core.errors import InvalidFieldError
from amical.core.rate_limits import RateLimit, consume_rate_limit
from amical.events.service import EventType, publish_event
from amical.messages.models import Conversation, Message
from amical.messages.queries import find_sent_message
from amical.messages.schemas import ChatMessage, MessageInput
from amical.notifications.inbox import mark_notifications_read
from amical.notifications.models import Notification, NotificationKind
from amical.notifications.service import create_notification

MESSAGE_LIMIT = RateLimit("message.send", max_hits=120, window=timedelta(minutes=1))

_INSERT_CONVERSATION = insert(Conversation)
_UPSERT_CONVERSATION = _INSERT_CONVERSATION.on_conflict_do_update(
    index_elements=[Conversation.first_coach_id, Conversation.second_coach_id],
    set_={
        # Keeps the messages in commit order when the clocks of two API processes differ.
        "last_message_at": func.greatest(
            _INSERT_CONVERSATION.excluded.last_message_at,
            Conversation.last_message_at + timedelta.resolution,
        )
    },
).returning(Conversation.id, Conversation.last_message_at)
_INSERT_MESSAGE = insert(Message).returning(*list_schema_columns(Message, ChatMessage))


async def send_message(
    session: AsyncSession, sender_id: UUID, body: MessageInput, now: datetime
) -> ChatMessage:
    """Store and deliver a message. A repeated `body.client_id` only returns the stored one."""
    if body.recipient_id == sender_id:
        raise InvalidFieldError("recipientId", "recipientId must differ from the sender's id")
    coaches = await lock_coaches(session, sender_id, body.recipient_id)
    if stored_message := await find_sent_message(session, sender_id, body.client_id):
        return stored_message
    await get_visible_coach(session, sender_id, body.recipient_id)
    await consume_rate_limit(session, MESSAGE_LIMIT, str(sender_id), now)

    message = await _insert_message(session, sender_id, body, now)
    await publish_event(session, EventType.MESSAGE_NEW, message.id, [body.recipient_id, sender_id])
    await create_notification(
        session,
        NotificationKind.MESSAGE_RECEIVED,
        recipient_id=body.recipient_id,
        subject_id=sender_id,
        actor_id=sender_id,
        actor_name=coaches[sender_id].full_name,
        now=now,
    )
    return message


async def mark_conversation_read(
    session: AsyncSession, coach_id: UUID, other_coach_id: UUID, now: datetime
) -> None:
    """Mark the messages that `coach_id` received from `other_coach_id`, and their notifications."""
    read_message_ids = await session.scalars(
        update(Message)
        .filter_by(recipient_id=coach_id, sender_id=other_coach_id, read_at=None)
        .values(read_at=now)
        .returning(Message.id)
    )
    if read_message_ids.first() is None:
        return
    await mark_notifications_read(
        session,
        coach_id,
        now,
        Notification.kind == NotificationKind.MESSAGE_RECEIVED,
        Notification.subject_id == other_coach_id,
    )
    await publish_event(session, EventType.CONVERSATION_READ, other_coach_id, [coach_id])


async def _insert_message(
    session: AsyncSession, sender_id: UUID, body: MessageInput, now: datetime
) -> ChatMessage:
    """Append a message to the conversation of the two coaches, which the first one creates."""
    first_id, second_id = sorted([sender_id, body.recipient_id])
    [(conversation_id, created_at)] = await fetch_rows(
        session,
        _UPSERT_CONVERSATION,
        {"first_coach_id": first_id, "second_coach_id": second_id, "last_message_at": now},
    )
    columns = {"conversation_id": conversation_id, "sender_id": sender_id, "created_at": created_at}
    [message] = await fetch_rows(
        session, _INSERT_MESSAGE, columns | body.model_dump(include=set(MessageInput.model_fields))
    )
    return ChatMessage.model_validate(message)
