"""The production `PushSender`."""

import logging

logger = logging.getLogger(__name__)


class UnconfiguredPushSender:
    """This release has no push vendor. The inbox and the WebSocket carry every notification."""

    async def send(self, push_token: str, title: str, body: str, data: dict[str, str]) -> None:
        logger.info("Push not sent: no push vendor is configured")
