from dataclasses import replace
from uuid import UUID

from amical.account import texts
from amical.account.export import SEND_EXPORT_MAIL_JOB, build_export
from amical.coaches.models import Coach
from amical.core.adapters import MailAttachment
from amical.core.context import AppContext
from amical.mail.rendering import GREETING, render_mail
from amical.outbox.service import JobHandler


async def send_export_mail(context: AppContext, coach_id: UUID) -> None:
    async with context.database.begin_read() as session:
        coach = await session.get(Coach, coach_id)
        if coach is None:
            return
        content = await build_export(session, coach_id)

    language = coach.language
    mail = render_mail(
        to=coach.email,
        language=language,
        subject=texts.EXPORT_TITLE.format(language),
        paragraphs=[
            GREETING.format(language, first_name=coach.first_name),
            texts.EXPORT_MESSAGE.format(language),
        ],
        footnote=texts.EXPORT_FOOTNOTE.format(language),
    )
    filename = f"amical-{context.clock.now():%Y-%m-%d}.json"
    attachment = MailAttachment(filename, "application/json", content)
    await context.mail_sender.send(replace(mail, attachments=(attachment,)))


JOB_HANDLERS: dict[str, JobHandler] = {SEND_EXPORT_MAIL_JOB: send_export_mail}
