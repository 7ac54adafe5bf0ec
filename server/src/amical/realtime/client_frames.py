"""The frames that a client sends."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from amical.core.schemas import RequestModel
from amical.matches.schemas import GoalInput
from amical.messages.schemas import MessageInput


class PingFrame(RequestModel):
    type: Literal["ping"]


class CommandEnvelope(RequestModel):
    """The part of a command that its reply repeats, even when the rest is invalid."""

    client_id: UUID


class SendMessageCommand(MessageInput):
    type: Literal["message.send"]


class AddGoalCommand(GoalInput):
    type: Literal["goal.add"]


class MatchClockCommand(CommandEnvelope):
    type: Literal["match.start", "match.pause", "match.resume", "match.end"]
    match_id: UUID


Command = SendMessageCommand | AddGoalCommand | MatchClockCommand


class ClientFrame(RootModel[Annotated[Command | PingFrame, Field(discriminator="type")]]):
    pass
