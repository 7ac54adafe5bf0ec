"""Mails with a link. Tokens are stored only as hashes, so the job that sends one creates it."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists

from amical.auth import service, texts
from amical.auth.link_tokens import create_link_token
from amical.auth.models import LinkPurpose, LinkToken, SessionToken
from amical.coaches.models import Coach
from amical.core.context import AppContext
from amical.core.localization import LocalizedText
from amical.mail.rendering import GREETING, MailLink, render_mail
from amical.outbox.service import CronJob, JobHandler

PENDING_ACCOUNT_RETENTION = timedelta(days=30)

# Purpose -> (page path, link label, footnote)
_LINKS = {
    LinkPurpose.VERIFICATION: (
        "/auth/verify",
        texts.VERIFICATION_ACTION,
        texts.VERIFICATION_FOOTNOTE,
    ),
    LinkPurpose.PASSWORD_RESET: ("/auth/reset-password", texts.RESET_ACTION, texts.RESET_FOOTNOTE),
}


async def send_verification_mail(context: AppContext, coach_id: UUID) -> None:
    await _send_link_mail(
        context,
        coach_id,
        LinkPurpose.VERIFICATION,
        texts.VERIFICATION_TITLE,
        texts.VERIFICATION_MESSAGE,
    )


async def send_reset_mail(context: AppContext, coach_id: UUID) -> None:
    await _send_link_mail(
        context, coach_id, LinkPurpose.PASSWORD_RESET, texts.RESET_TITLE, texts.RESET_MESSAGE
    )


async def send_existing_account_mail(context: AppContext, coach_id: UUID) -> None:
    await _send_link_mail(
        context,
        coach_id,
        LinkPurpose.PASSWORD_RESET,
        texts.EXISTING_ACCOUNT_TITLE,
        texts.EXISTING_ACCOUNT_MESSAGE,
    )


async def _send_link_mail(
    context: AppContext,
    coach_id: UUID,
    purpose: LinkPurpose,
    subject: LocalizedText,
    message: LocalizedText,
) -> None:
    async with context.database.begin_transaction() as session:
        coach = await session.get(Coach, coach_id)
        if coach is None:
            return
        token = create_link_token(session, context, purpose, coach_id)

    language = coach.language
    path, label, footnote = _LINKS[purpose]
    url = context.settings.build_public_url(f"{path}?language={language}&token={token}")
    mail = render_mail(
        to=coach.email,
        language=language,
        subject=subject.format(language),
        paragraphs=[
            GREETING.format(language, first_name=coach.first_name),
            message.format(language),
        ],
        link=MailLink(label.format(language), url),
        footnote=footnote.format(language),
    )
    await context.mail_sender.send(mail)


async def prune_expired_tokens(context: AppContext) -> None:
    now = context.clock.now()
    async with context.database.begin_transaction() as session:
        await session.execute(delete(SessionToken).where(SessionToken.expires_at <= now))
        await session.execute(delete(LinkToken).where(LinkToken.expires_at <= now))


async def prune_pending_accounts(context: AppContext) -> None:
    """Delete the old accounts that were never verified and have no link left to verify them."""
    async with context.database.begin_transaction() as session:
        await session.execute(
            delete(Coach).where(
                Coach.verified_at.is_(None),
                Coach.created_at <= context.clock.now() - PENDING_ACCOUNT_RETENTION,
                ~exists().where(LinkToken.coach_id == Coach.id),
            )
        )


JOB_HANDLERS: dict[str, JobHandler] = {
    service.SEND_VERIFICATION_MAIL_JOB: send_verification_mail,
    service.SEND_RESET_MAIL_JOB: send_reset_mail,
    service.SEND_EXISTING_ACCOUNT_MAIL_JOB: send_existing_account_mail,
}
CRON_JOBS: list[CronJob] = [prune_expired_tokens, prune_pending_accounts]
