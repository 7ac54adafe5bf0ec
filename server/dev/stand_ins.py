"""Development adapters."""

import logging
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

from amical.core.adapters import Mail

logger = logging.getLogger(__name__)


@dataclass
class OffsetClock:
    offset: timedelta = timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self.offset


@dataclass
class RecordingMailSender:
    mails: list[Mail] = field(default_factory=list)

    async def send(self, mail: Mail) -> None:
        self.mails.append(mail)
        logger.info("Mail to %s: %s\n%s", mail.to, mail.subject, mail.text)


@dataclass(frozen=True)
class Push:
    push_token: str
    title: str
    body: str
    data: dict[str, str]


@dataclass
class RecordingPushSender:
    pushes: list[Push] = field(default_factory=list)

    async def send(self, push_token: str, title: str, body: str, data: dict[str, str]) -> None:
        self.pushes.append(Push(push_token, title, body, data))
