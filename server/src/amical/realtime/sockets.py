"""The life cycle of one socket: handshake, frame exchange and closure."""

import asyncio
from contextlib import suppress

from starlette.websockets import WebSocket, WebSocketDisconnect, WebSocketDisconnected

from amical.auth.session_tokens import Principal, authenticate_token
from amical.core.context import AppContext
from amical.core.errors import UnauthorizedError
from amical.realtime.commands import handle_frame
from amical.realtime.rejections import convert_exception
from amical.realtime.subscriptions import CloseCode, Subscription, SubscriptionRegistry

BEARER_SUBPROTOCOL = "bearer"
CLOSE_TIMEOUT_SECONDS = 5

# Starlette raises the first on the send that detects a disconnection, and the second afterwards.
_DISCONNECT_ERRORS = (WebSocketDisconnect, WebSocketDisconnected)


async def serve_socket(
    websocket: WebSocket, context: AppContext, registry: SubscriptionRegistry
) -> None:
    subprotocols = websocket.scope["subprotocols"]
    subprotocol = BEARER_SUBPROTOCOL if BEARER_SUBPROTOCOL in subprotocols else None
    try:
        token = _parse_token(subprotocols)
        principal = await _authenticate_handshake(context, token)
        # Subscribing before accepting leaves no gap between a client's refetch and its events.
        async with registry.open_subscription(principal) as subscription:
            # The event of a revocation that committed since the first check reached no socket.
            await _authenticate_handshake(context, token)
            await websocket.accept(subprotocol)
            await _exchange_frames(websocket, context, token, subscription)
        if subscription.close_code is not None:
            await _close_socket(websocket, subscription.close_code)
    except UnauthorizedError:
        # A socket that is closed before it is accepted gets HTTP 403 and no close code.
        await websocket.accept(subprotocol)
        await _close_socket(websocket, CloseCode.UNAUTHORIZED)


def _parse_token(subprotocols: list[str]) -> str:
    if len(subprotocols) != 2 or subprotocols[0] != BEARER_SUBPROTOCOL:
        raise UnauthorizedError(f'The subprotocols must be ["{BEARER_SUBPROTOCOL}", token]')
    return subprotocols[1]


async def _authenticate_handshake(context: AppContext, token: str) -> Principal:
    try:
        async with context.database.begin_read() as session:
            return await authenticate_token(session, token, context.clock.now())
    except Exception as error:
        raise convert_exception(error, "the socket handshake") from None


async def _exchange_frames(
    websocket: WebSocket, context: AppContext, token: str, subscription: Subscription
) -> None:
    """Return when the client disconnects or `subscription` gets a close code."""
    async with asyncio.TaskGroup() as group:
        tasks = [
            group.create_task(_reply_to_frames(websocket, context, token)),
            group.create_task(_send_events(websocket, subscription)),
        ]
        await asyncio.wait(
            [subscription.close_request, *tasks], return_when=asyncio.FIRST_COMPLETED
        )
        for task in tasks:
            task.cancel()


async def _reply_to_frames(websocket: WebSocket, context: AppContext, token: str) -> None:
    """Reply to one frame at a time, so that the commands of a socket run in order."""
    with suppress(*_DISCONNECT_ERRORS):
        while (message := await websocket.receive())["type"] == "websocket.receive":
            reply = await handle_frame(context, token, message.get("text"))
            await websocket.send_text(reply.model_dump_json())


async def _send_events(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(*_DISCONNECT_ERRORS):
        while True:
            await websocket.send_text(await subscription.send_queue.get())


async def _close_socket(websocket: WebSocket, code: CloseCode) -> None:
    # The close frame cannot be written to a client that has stopped reading.
    with suppress(TimeoutError, *_DISCONNECT_ERRORS):
        async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
            await websocket.close(code)
