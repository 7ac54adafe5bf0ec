"""Reads of conversations and messages. A thread with a blocked or suspended coach is hidden."""

from uuid import UUID

from sqlalchemy import Uuid, and_, bindparam, case, func, or_, select, tuple_
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from amical.coaches.models import Coach
from amical.coaches.schemas import CoachSummary
from amical.coaches.visibility import build_visible_coach_filter, get_visible_coach
from amical.core.columns import fetch_items, list_schema_columns, nest_schema_columns, select_json
from amical.core.errors import NotFoundError
from amical.core.pagination import CURSOR, LATEST_INSTANT, Page, PageRequest
from amical.messages.models import Conversation, Message
from amical.messages.schemas import (
    ChatMessage,
    ConversationHeader,
    ConversationSummary,
    UnreadMessageCount,
)
from amical.teams.models import Team

_VIEWER_ID = bindparam("viewer_id", type_=Uuid())
_OTHER_COACH_ID = bindparam("other_coach_id", type_=Uuid())
_IS_VISIBLE_COACH = build_visible_coach_filter(_VIEWER_ID)

_COUNT_UNREAD_FROM_COACH = select(func.count()).where(
    Message.recipient_id == _VIEWER_ID, Message.read_at.is_(None), Message.sender_id == Coach.id
)
_COUNT_UNREAD = _COUNT_UNREAD_FROM_COACH.where(_IS_VISIBLE_COACH)

_HEADER_COLUMNS = (
    nest_schema_columns("coach", Coach, CoachSummary),
    select(Team.club)
    .where(Team.coach_id == Coach.id, ~Team.archived)
    .order_by(Team.created_at)
    .limit(1)
    .label("club"),
    _COUNT_UNREAD_FROM_COACH.correlate(Coach).label("unread_count"),
)
_SELECT_HEADER = select(*_HEADER_COLUMNS).where(Coach.id == _OTHER_COACH_ID, _IS_VISIBLE_COACH)

_IS_VIEWER_FIRST = Conversation.first_coach_id == _VIEWER_ID
_OTHER_PARTICIPANT_ID = case(
    (_IS_VIEWER_FIRST, Conversation.second_coach_id), else_=Conversation.first_coach_id
)
_SELECT_CONVERSATIONS = (
    select_json(
        Conversation.id,
        array([Conversation.first_coach_id, Conversation.second_coach_id]).label("participant_ids"),
        nest_schema_columns("last_message", Message, ChatMessage),
        *_HEADER_COLUMNS,
    )
    .join_from(Conversation, Coach, Coach.id == _OTHER_PARTICIPANT_ID)
    .join(
        Message,
        and_(
            Message.conversation_id == Conversation.id,
            Message.created_at == Conversation.last_message_at,
        ),
    )
    .where(
        or_(_IS_VIEWER_FIRST, Conversation.second_coach_id == _VIEWER_ID),
        _IS_VISIBLE_COACH,
        tuple_(Conversation.last_message_at, Conversation.id) < CURSOR,
    )
    .order_by(Conversation.last_message_at.desc(), Conversation.id.desc())
    .limit(bindparam("row_limit"))
)

_SELECT_MESSAGES = select_json(*list_schema_columns(Message, ChatMessage))
_SELECT_MESSAGE_BY_ID = _SELECT_MESSAGES.where(Message.id == bindparam("message_id"))
_SELECT_MESSAGE_BY_CLIENT_ID = _SELECT_MESSAGES.where(
    Message.sender_id == bindparam("sender_id"), Message.client_id == bindparam("client_id")
)
_VISIBLE_CONVERSATION_ID = (
    select(Conversation.id)
    .join(Coach, Coach.id == _OTHER_COACH_ID)
    .where(
        Conversation.first_coach_id == func.least(_VIEWER_ID, _OTHER_COACH_ID),
        Conversation.second_coach_id == func.greatest(_VIEWER_ID, _OTHER_COACH_ID),
        _IS_VISIBLE_COACH,
    )
    .scalar_subquery()
)
_SELECT_HISTORY = (
    _SELECT_MESSAGES.where(
        Message.conversation_id == _VISIBLE_CONVERSATION_ID,
        # created_at is unique within a conversation, so the keyset needs no id.
        Message.created_at < bindparam("cursor_value"),
    )
    .order_by(Message.created_at.desc())
    .limit(bindparam("row_limit"))
)


async def list_conversations(
    session: AsyncSession, viewer_id: UUID, paging: PageRequest
) -> Page[ConversationSummary]:
    parameters = {"viewer_id": viewer_id, **paging.build_parameters(LATEST_INSTANT)}
    conversations = await fetch_items(
        session, ConversationSummary, _SELECT_CONVERSATIONS, parameters
    )
    return paging.build_page(conversations, lambda item: (item.last_message.created_at, item.id))


async def count_unread_messages(session: AsyncSession, viewer_id: UUID) -> UnreadMessageCount:
    result = await session.execute(_COUNT_UNREAD, {"viewer_id": viewer_id})
    return UnreadMessageCount(unread_count=result.scalar_one())


async def get_conversation_header(
    session: AsyncSession, viewer_id: UUID, other_coach_id: UUID
) -> ConversationHeader:
    result = await session.execute(
        _SELECT_HEADER, {"viewer_id": viewer_id, "other_coach_id": other_coach_id}
    )
    row = result.first()
    if row is None:
        raise NotFoundError(f"Coach {other_coach_id} not found")
    return ConversationHeader.model_validate(row)


async def list_messages(
    session: AsyncSession, viewer_id: UUID, other_coach_id: UUID, paging: PageRequest
) -> Page[ChatMessage]:
    parameters = {"viewer_id": viewer_id, "other_coach_id": other_coach_id}
    messages = await fetch_items(
        session, ChatMessage, _SELECT_HISTORY, parameters | paging.build_parameters(LATEST_INSTANT)
    )
    if not messages:
        # Distinguishes a hidden or deleted coach (404) from an empty thread.
        await get_visible_coach(session, viewer_id, other_coach_id)
    return paging.build_page(messages, lambda message: (message.created_at, message.id))


async def get_message(session: AsyncSession, message_id: UUID) -> ChatMessage:
    parameters = {"message_id": message_id}
    messages = await fetch_items(session, ChatMessage, _SELECT_MESSAGE_BY_ID, parameters)
    if not messages:
        raise NotFoundError(f"Message {message_id} not found")
    return messages[0]


async def find_sent_message(
    session: AsyncSession, sender_id: UUID, client_id: UUID
) -> ChatMessage | None:
    parameters = {"sender_id": sender_id, "client_id": client_id}
    messages = await fetch_items(session, ChatMessage, _SELECT_MESSAGE_BY_CLIENT_ID, parameters)
    return messages[0] if messages else None
