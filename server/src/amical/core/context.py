"""The resources that one API or worker process shares between requests and jobs."""

from dataclasses import dataclass

from amical.core.adapters import Adapters, Clock, MailSender, PushSender
from amical.core.database import Database
from amical.core.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    database: Database
    clock: Clock
    mail_sender: MailSender
    push_sender: PushSender


def create_context(settings: Settings, adapters: Adapters) -> AppContext:
    return AppContext(
        settings=settings,
        database=Database(settings.database_url.get_secret_value()),
        clock=adapters.clock,
        mail_sender=adapters.mail_sender,
        push_sender=adapters.push_sender,
    )
