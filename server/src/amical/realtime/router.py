import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, HTTPException, WebSocket

from amical.core.dependencies import Context
from amical.core.error_responses import ErrorResponse
from amical.core.schemas import ResponseModel
from amical.realtime.client_frames import ClientFrame
from amical.realtime.listener import run_listener
from amical.realtime.server_frames import ServerFrame
from amical.realtime.sockets import serve_socket
from amical.realtime.subscriptions import SubscriptionRegistry


class SocketFrames(ResponseModel):
    """The frames that each side sends after the upgrade."""

    client: ClientFrame
    server: ServerFrame


@asynccontextmanager
async def manage_listener(app: FastAPI) -> AsyncIterator[None]:
    registry = app.state.subscription_registry = SubscriptionRegistry()
    async with asyncio.TaskGroup() as group:
        listener = group.create_task(run_listener(app.state.context, registry))
        yield
        listener.cancel()


router = APIRouter(tags=["realtime"], lifespan=manage_listener)


@router.websocket("/ws")
async def open_socket(websocket: WebSocket, context: Context) -> None:
    await serve_socket(websocket, context, websocket.app.state.subscription_registry)


# OpenAPI has no WebSocket operation, and client generators emit only the schemas that an
# operation references: this route publishes the frames.
@router.get(
    "/ws", status_code=426, response_model=ErrorResponse, responses={"1XX": {"model": SocketFrames}}
)
async def require_socket_upgrade() -> None:
    raise HTTPException(426, "/ws requires a WebSocket upgrade", {"Upgrade": "websocket"})
