"""Interfaces of everything that differs between production and development."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class MailAttachment:
    filename: str
    media_type: str
    content: bytes


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    text: str
    html: str
    attachments: tuple[MailAttachment, ...] = ()


class Clock(Protocol):
    def now(self) -> datetime: ...


class MailSender(Protocol):
    async def send(self, mail: Mail) -> None: ...


class PushSender(Protocol):
    async def send(self, push_token: str, title: str, body: str, data: dict[str, str]) -> None: ...


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    mail_sender: MailSender
    push_sender: PushSender
