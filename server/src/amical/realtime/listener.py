"""The one LISTEN connection of an API process."""

import asyncio
import logging

from psycopg import AsyncConnection, OperationalError

from amical.core.context import AppContext
from amical.core.database import CONNECT_TIMEOUT_SECONDS
from amical.events.service import EVENT_CHANNEL, Event
from amical.realtime.delivery import deliver_event
from amical.realtime.subscriptions import SubscriptionRegistry

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 0.5


async def run_listener(context: AppContext, registry: SubscriptionRegistry) -> None:
    """Deliver events to `registry` until cancelled, reconnecting after every failure."""
    while True:
        try:
            await _listen_for_events(context, registry)
        except OperationalError as error:
            logger.error("The event listener has no database connection: %s", error)
        except Exception:
            logger.exception("The event listener failed")
        registry.suspend_subscriptions()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _listen_for_events(context: AppContext, registry: SubscriptionRegistry) -> None:
    engine = context.database.engine
    _, connection_parameters = engine.dialect.create_connect_args(engine.url)
    defaults = {
        "connect_timeout": CONNECT_TIMEOUT_SECONDS,
        # The connection only reads, so nothing but a keepalive detects an unreachable server.
        "keepalives_idle": 10,
        "keepalives_interval": 5,
        "keepalives_count": 3,
    }
    async with await AsyncConnection.connect(
        autocommit=True, **{**defaults, **connection_parameters}
    ) as connection:
        await connection.execute(f"LISTEN {EVENT_CHANNEL}")
        registry.resume_subscriptions()
        # One event at a time, so that each socket receives them in commit order.
        async for notification in connection.notifies():
            await deliver_event(context, registry, Event.model_validate_json(notification.payload))
