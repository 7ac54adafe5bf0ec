"""Parsing and execution of the frames that a client sends."""

import json
from datetime import datetime
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from amical.auth.session_tokens import authenticate_token
from amical.core.context import AppContext
from amical.core.errors import InvalidFieldError
from amical.matches import live
from amical.matches.detail import get_match_detail
from amical.matches.goals import add_goal
from amical.messages.service import send_message
from amical.realtime.client_frames import (
    AddGoalCommand,
    ClientFrame,
    Command,
    CommandEnvelope,
    PingFrame,
    SendMessageCommand,
)
from amical.realtime.rejections import (
    build_error_rejection,
    build_validation_rejection,
    convert_exception,
)
from amical.realtime.server_frames import CommandAcceptedFrame, PongFrame, ReplyFrame

_CLOCK_COMMAND_HANDLERS = {
    "match.start": live.start_match,
    "match.pause": live.pause_match,
    "match.resume": live.resume_match,
    "match.end": live.end_match,
}


async def handle_frame(context: AppContext, token: str, text: str | None) -> ReplyFrame:
    """Return the reply to the frame `text`, which is None for a binary frame."""
    try:
        # Pydantic's own parser fails on a lone surrogate, and the reply would lack its clientId.
        payload = json.loads(text or "")
    except (ValueError, RecursionError):
        return build_error_rejection(None, InvalidFieldError("frame", "frame must be JSON text"))
    try:
        frame = ClientFrame.model_validate(payload).root
    except ValidationError as error:
        return build_validation_rejection(_find_client_id(payload), error)

    now = context.clock.now()
    if isinstance(frame, PingFrame):
        return PongFrame(server_time=now)
    try:
        async with context.database.begin_transaction() as session:
            # The token may have expired since the handshake.
            principal = await authenticate_token(session, token, now)
            return await _execute_command(session, principal.coach_id, frame, now)
    except Exception as error:
        return build_error_rejection(frame.client_id, convert_exception(error, frame.type))


def _find_client_id(payload: object) -> UUID | None:
    try:
        return CommandEnvelope.model_validate(payload).client_id
    except ValidationError:
        return None


async def _execute_command(
    session: AsyncSession, coach_id: UUID, command: Command, now: datetime
) -> CommandAcceptedFrame:
    if isinstance(command, SendMessageCommand):
        message = await send_message(session, coach_id, command, now)
        return CommandAcceptedFrame(client_id=command.client_id, message=message)
    if isinstance(command, AddGoalCommand):
        await add_goal(session, coach_id, command, now)
    else:
        await _CLOCK_COMMAND_HANDLERS[command.type](session, coach_id, command.match_id, now)
    match = await get_match_detail(session, coach_id, command.match_id, now)
    return CommandAcceptedFrame(client_id=command.client_id, match=match)
