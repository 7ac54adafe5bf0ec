"""The frames that the server sends: replies to the client's frames, and events."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from amical.core.error_responses import ErrorCode, FieldError
from amical.core.schemas import ResponseModel
from amical.matches.schemas import MatchDetail
from amical.messages.schemas import ChatMessage


class PongFrame(ResponseModel):
    type: Literal["pong"] = "pong"
    server_time: datetime


class CommandAcceptedFrame(ResponseModel):
    """The command is committed. `message.send` sets `message`, and the others `match`."""

    type: Literal["command.accepted"] = "command.accepted"
    client_id: UUID
    message: ChatMessage | None = None
    match: MatchDetail | None = None


class CommandRejectedFrame(ResponseModel):
    """`clientId` is null when the rejected frame has no valid one."""

    type: Literal["command.rejected"] = "command.rejected"
    client_id: UUID | None
    status: int
    code: ErrorCode
    message: str
    field_errors: list[FieldError]
    retry_after_seconds: int | None = None


class MessageEventFrame(ResponseModel):
    type: Literal["message.new"] = "message.new"
    message: ChatMessage


class MatchEventFrame(ResponseModel):
    type: Literal["match.updated", "result.requested"]
    match: MatchDetail


class AnnouncementEventFrame(ResponseModel):
    type: Literal["announcement.updated", "interest.new"]
    announcement_id: UUID


class ChallengeEventFrame(ResponseModel):
    type: Literal["challenge.new", "challenge.updated"]
    challenge_id: UUID


class ConversationEventFrame(ResponseModel):
    type: Literal["conversation.read"] = "conversation.read"
    coach_id: UUID


class NotificationEventFrame(ResponseModel):
    type: Literal["notification.new"] = "notification.new"
    subject_id: UUID


ReplyFrame = PongFrame | CommandAcceptedFrame | CommandRejectedFrame
EventFrame = (
    MessageEventFrame
    | MatchEventFrame
    | AnnouncementEventFrame
    | ChallengeEventFrame
    | ConversationEventFrame
    | NotificationEventFrame
)


class ServerFrame(RootModel[Annotated[ReplyFrame | EventFrame, Field(discriminator="type")]]):
    pass
