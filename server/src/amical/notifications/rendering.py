"""Rendering of a stored notification in the current language of its recipient."""

from datetime import datetime
from typing import Any

from sqlalchemy import Row

from amical.coaches.models import Coach
from amical.core.localization import Language
from amical.notifications import texts
from amical.notifications.models import Notification
from amical.notifications.schemas import InboxNotification

IS_RECIPIENT = Coach.id == Notification.recipient_id

RENDERED_COLUMNS = [
    Notification.id,
    Notification.kind,
    Notification.subject_id,
    Notification.actor_name,
    Notification.local_kickoff,
    Notification.created_at,
    Notification.read_at,
    Coach.language,
]

# A result row that includes `RENDERED_COLUMNS`.
NotificationRow = Row[*tuple[Any, ...]]


def render_notification(row: NotificationRow) -> InboxNotification:
    template = texts.TEMPLATES[row.kind]
    language = row.language
    actor = row.actor_name or texts.DELETED_ACTOR.format(language)
    kickoff = f" ({_format_kickoff(row.local_kickoff, language)})" if row.local_kickoff else ""
    return InboxNotification(
        id=row.id,
        kind=row.kind,
        subject_id=row.subject_id,
        title=template.title.format(language),
        body=template.body.format(language, actor=actor, kickoff=kickoff),
        path=template.path.format(id=row.subject_id),
        created_at=row.created_at,
        read_at=row.read_at,
    )


def _format_kickoff(kickoff: datetime, language: Language) -> str:
    # The names of strftime depend on the locale of the process.
    return texts.KICKOFF.format(
        language,
        weekday=texts.WEEKDAY_NAMES.format(language).split()[kickoff.weekday()],
        day=texts.FIRST_DAY_OF_MONTH.format(language) if kickoff.day == 1 else kickoff.day,
        month=texts.MONTH_NAMES.format(language).split()[kickoff.month - 1],
        time=f"{kickoff:%H:%M}",
    )
