from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from amical.auth.dependencies import CurrentCoachId
from amical.core.dependencies import Now, Session
from amical.core.pagination import Page, Paging
from amical.messages import queries, service
from amical.messages.schemas import (
    ChatMessage,
    ConversationHeader,
    ConversationSummary,
    UnreadMessageCount,
)

router = APIRouter(prefix="/conversations", tags=["messages"])

OtherCoachId = Annotated[UUID, Path(alias="coachId")]


@router.get("")
async def list_conversations(
    session: Session, coach_id: CurrentCoachId, paging: Paging
) -> Page[ConversationSummary]:
    return await queries.list_conversations(session, coach_id, paging)


@router.get("/unread-count")
async def count_unread_messages(session: Session, coach_id: CurrentCoachId) -> UnreadMessageCount:
    return await queries.count_unread_messages(session, coach_id)


@router.get("/{coachId}")
async def get_conversation(
    other_coach_id: OtherCoachId, session: Session, coach_id: CurrentCoachId
) -> ConversationHeader:
    """Return the header of a thread, also before its first message."""
    return await queries.get_conversation_header(session, coach_id, other_coach_id)


@router.get("/{coachId}/messages")
async def list_messages(
    other_coach_id: OtherCoachId, session: Session, coach_id: CurrentCoachId, paging: Paging
) -> Page[ChatMessage]:
    """List the messages of a thread, newest first."""
    return await queries.list_messages(session, coach_id, other_coach_id, paging)


@router.post("/{coachId}/read", status_code=204)
async def mark_conversation_read(
    other_coach_id: OtherCoachId, session: Session, coach_id: CurrentCoachId, now: Now
) -> None:
    await service.mark_conversation_read(session, coach_id, other_coach_id, now)
