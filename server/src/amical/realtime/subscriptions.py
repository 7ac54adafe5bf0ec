"""The open sockets of this process, by coach."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from enum import IntEnum
from uuid import UUID

from amical.auth.session_tokens import Principal
from amical.core.database import CONNECT_TIMEOUT_SECONDS
from amical.core.errors import ServiceUnavailableError

SEND_QUEUE_SIZE = 256


class CloseCode(IntEnum):
    # The client reconnects and refetches by REST.
    EVENTS_LOST = 1013
    UNAUTHORIZED = 4401


class Subscription:
    """The event frames queued for one socket. No method waits for the client."""

    def __init__(self, session_token_id: UUID) -> None:
        self.session_token_id = session_token_id
        self.send_queue: asyncio.Queue[str] = asyncio.Queue(SEND_QUEUE_SIZE)
        self.close_code: CloseCode | None = None
        self.close_request: asyncio.Future[None] = asyncio.get_running_loop().create_future()

    def enqueue_frame(self, frame_json: str) -> None:
        if self.send_queue.full():
            self.request_close(CloseCode.EVENTS_LOST)
        elif self.close_code is None:
            self.send_queue.put_nowait(frame_json)

    def request_close(self, code: CloseCode) -> None:
        if self.close_code is None:
            self.close_code = code
            self.close_request.set_result(None)


class SubscriptionRegistry:
    """Admits subscriptions only while the listener is connected, so that none misses an event."""

    def __init__(self) -> None:
        self._subscriptions_by_coach: dict[UUID, list[Subscription]] = {}
        self._is_listening = asyncio.Event()

    @asynccontextmanager
    async def open_subscription(self, principal: Principal) -> AsyncIterator[Subscription]:
        try:
            async with asyncio.timeout(CONNECT_TIMEOUT_SECONDS):
                await self._is_listening.wait()
        except TimeoutError as error:
            raise ServiceUnavailableError("The event listener is disconnected") from error
        subscription = Subscription(principal.session_token_id)
        subscriptions = self._subscriptions_by_coach.setdefault(principal.coach_id, [])
        subscriptions.append(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_coach[principal.coach_id]

    def list_subscriptions(self, *coach_ids: UUID) -> list[Subscription]:
        return [
            subscription
            for coach_id in coach_ids
            for subscription in self._subscriptions_by_coach.get(coach_id, ())
        ]

    def resume_subscriptions(self) -> None:
        self._is_listening.set()

    def suspend_subscriptions(self) -> None:
        """Close every socket, and delay new subscriptions until `resume_subscriptions`."""
        self._is_listening.clear()
        for subscription in self.list_subscriptions(*self._subscriptions_by_coach):
            subscription.request_close(CloseCode.EVENTS_LOST)
