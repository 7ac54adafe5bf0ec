"""Delivery of a notification by mail."""

from uuid import UUID

from sqlalchemy import select, update

from amical.auth.texts import OPEN_APP
from amical.coaches.models import Coach
from amical.coaches.visibility import IS_ACTIVE_COACH
from amical.core.adapters import Mail
from amical.core.context import AppContext
from amical.core.settings import Settings
from amical.mail.rendering import GREETING, MailLink, render_mail
from amical.notifications import texts
from amical.notifications.models import Notification
from amical.notifications.rendering import (
    IS_RECIPIENT,
    RENDERED_COLUMNS,
    NotificationRow,
    render_notification,
)


async def send_notification_mail(context: AppContext, notification_id: UUID) -> None:
    is_unsent = (Notification.id == notification_id) & Notification.mailed_at.is_(None)
    async with context.database.begin_read() as session:
        result = await session.execute(
            select(*RENDERED_COLUMNS, Coach.email, Coach.first_name)
            .join_from(Notification, Coach, IS_RECIPIENT)
            .where(is_unsent, Coach.notify_by_mail, IS_ACTIVE_COACH)
        )
        row = result.first()
    if row is None:
        return
    await context.mail_sender.send(_render_notification_mail(context.settings, row))
    async with context.database.begin_transaction() as session:
        await session.execute(
            update(Notification).where(is_unsent).values(mailed_at=context.clock.now())
        )


def _render_notification_mail(settings: Settings, row: NotificationRow) -> Mail:
    notification = render_notification(row)
    language = row.language
    url = settings.build_public_url(f"/open/{row.kind}/{row.subject_id}?language={language}")
    return render_mail(
        to=row.email,
        language=language,
        subject=notification.title,
        paragraphs=[GREETING.format(language, first_name=row.first_name), notification.body],
        link=MailLink(OPEN_APP.format(language), url),
        footnote=texts.MAIL_FOOTNOTE.format(language),
    )
