from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from amical.coaches.schemas import CoachSummary
from amical.core.schemas import MULTILINE, RequestModel, ResponseModel

MAX_MESSAGE_LENGTH = 2000


class MessageInput(RequestModel):
    client_id: UUID
    recipient_id: UUID
    text: Annotated[str, StringConstraints(min_length=1, max_length=MAX_MESSAGE_LENGTH), MULTILINE]


class ChatMessage(ResponseModel):
    id: UUID
    client_id: UUID
    sender_id: UUID
    recipient_id: UUID
    text: str
    created_at: datetime


class ConversationHeader(ResponseModel):
    """The other coach, the club of their first team, and the viewer's count of unread messages."""

    coach: CoachSummary
    club: str | None
    unread_count: int


class ConversationSummary(ConversationHeader):
    id: UUID
    participant_ids: list[UUID]
    last_message: ChatMessage


class UnreadMessageCount(ResponseModel):
    unread_count: int
