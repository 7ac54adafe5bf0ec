"""Registration, e-mail verification and password reset.

The functions that take an e-mail address behave the same whether or not it has an account.
"""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.auth.link_tokens import consume_link_token, revoke_link_tokens
from amical.auth.models import LinkPurpose
from amical.auth.passwords import hash_password
from amical.auth.schemas import PasswordReset, Registration
from amical.auth.session_tokens import revoke_session_tokens
from amical.auth.sign_in import FAILED_SIGN_INS_PER_EMAIL
from amical.coaches.models import Coach
from amical.core.context import AppContext
from amical.core.rate_limits import RateLimit, consume_rate_limit, reset_rate_limit
from amical.outbox.service import enqueue_job

SEND_VERIFICATION_MAIL_JOB = "send_verification_mail"
SEND_RESET_MAIL_JOB = "send_reset_mail"
SEND_EXISTING_ACCOUNT_MAIL_JOB = "send_existing_account_mail"
NOTIFY_NEW_COACH_JOB = "notify_new_coach"

MAILS_PER_MINUTE = RateLimit("mails_per_email_per_minute", 1, timedelta(seconds=60))
MAILS_PER_DAY = RateLimit("mails_per_email_per_day", 10, timedelta(days=1))


async def register_coach(session: AsyncSession, body: Registration, now: datetime) -> None:
    """Create a pending account, or replace the pending account of `body.email`."""
    password_hash = await hash_password(body.password)
    coach = await _find_mail_recipient(session, body.email, now)
    if coach is not None and coach.verified_at is not None:
        enqueue_job(session, SEND_EXISTING_ACCOUNT_MAIL_JOB, coach.id)
        return

    coach = coach or Coach(email=body.email)
    coach.set_name(body.first_name, body.last_name)
    coach.password_hash = password_hash
    coach.region = body.region
    coach.language = body.language
    coach.created_at = now
    session.add(coach)
    await session.flush()
    await revoke_link_tokens(session, coach.id)
    enqueue_job(session, SEND_VERIFICATION_MAIL_JOB, coach.id)


async def resend_verification(session: AsyncSession, email: str, now: datetime) -> None:
    coach = await _find_mail_recipient(session, email, now)
    if coach is not None and coach.verified_at is None:
        enqueue_job(session, SEND_VERIFICATION_MAIL_JOB, coach.id)


async def request_password_reset(session: AsyncSession, email: str, now: datetime) -> None:
    coach = await _find_mail_recipient(session, email, now)
    if coach is not None:
        enqueue_job(session, SEND_RESET_MAIL_JOB, coach.id)


async def verify_email(session: AsyncSession, context: AppContext, token: str) -> None:
    coach = await consume_link_token(session, context, LinkPurpose.VERIFICATION, token)
    _activate_coach(session, coach, context.clock.now())


async def reset_password(session: AsyncSession, context: AppContext, body: PasswordReset) -> None:
    coach = await consume_link_token(session, context, LinkPurpose.PASSWORD_RESET, body.token)
    coach.password_hash = await hash_password(body.password)
    _activate_coach(session, coach, context.clock.now())
    await revoke_link_tokens(session, coach.id)
    await revoke_session_tokens(session, coach.id)
    await reset_rate_limit(session, FAILED_SIGN_INS_PER_EMAIL, coach.email)


async def _find_mail_recipient(session: AsyncSession, email: str, now: datetime) -> Coach | None:
    """Count one mail against the limits of `email`, then lock and return its coach."""
    await consume_rate_limit(session, MAILS_PER_DAY, email, now)
    await consume_rate_limit(session, MAILS_PER_MINUTE, email, now)
    result = await session.scalars(
        select(Coach).where(Coach.email == email).with_for_update(key_share=True)
    )
    return result.one_or_none()


def _activate_coach(session: AsyncSession, coach: Coach, now: datetime) -> None:
    if coach.verified_at is None:
        coach.verified_at = now
        enqueue_job(session, NOTIFY_NEW_COACH_JOB, coach.id)
