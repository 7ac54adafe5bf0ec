"""Signing in and out."""

from datetime import timedelta

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from amical.auth.errors import InvalidCredentialsError, SuspendedError, UnverifiedError
from amical.auth.passwords import verify_password
from amical.auth.schemas import Credentials, SignInResult
from amical.auth.session_tokens import Principal, create_session_token, revoke_session_tokens
from amical.coaches.models import Coach
from amical.coaches.schemas import OwnCoach
from amical.coaches.service import lock_coach
from amical.core.context import AppContext
from amical.core.rate_limits import RateLimit, consume_rate_limit, decrement_rate_limit

FAILED_SIGN_INS_PER_EMAIL = RateLimit("failed_sign_ins_per_email", 10, timedelta(minutes=15))
FAILED_SIGN_INS_PER_IP = RateLimit("failed_sign_ins_per_ip", 100, timedelta(minutes=15))


async def verify_credentials(
    context: AppContext, credentials: Credentials, ip_address: str
) -> Coach:
    """Return the coach that `credentials` identify, within the limits on failed sign-ins.

    The attempt is counted in its own transaction, which a failure must not roll back, and is
    subtracted on success. No connection is held while the password is hashed.
    """
    now = context.clock.now()
    limits = [(FAILED_SIGN_INS_PER_EMAIL, credentials.email), (FAILED_SIGN_INS_PER_IP, ip_address)]
    async with context.database.begin_transaction() as session:
        for limit, subject in limits:
            await consume_rate_limit(session, limit, subject, now)
        coach = await session.scalar(select(Coach).where(Coach.email == credentials.email))

    is_match = await verify_password(credentials.password, coach.password_hash if coach else None)
    if coach is None or not is_match:
        raise InvalidCredentialsError("email or password is incorrect")

    async with context.database.begin_transaction() as session:
        for limit, subject in limits:
            await decrement_rate_limit(session, limit, subject)
    return coach


async def sign_in_coach(
    context: AppContext, credentials: Credentials, ip_address: str
) -> SignInResult:
    verified_coach = await verify_credentials(context, credentials, ip_address)
    async with context.database.begin_transaction() as session:
        coach = await lock_coach(session, verified_coach.id)
        # A password reset can commit while the old password is being hashed.
        if coach.password_hash != verified_coach.password_hash:
            raise InvalidCredentialsError("password changed during the sign-in")
        if coach.verified_at is None:
            raise UnverifiedError("email is not verified")
        if coach.suspended_at is not None:
            raise SuspendedError(f"Coach {coach.id} is suspended")
        token = create_session_token(session, coach.id, context.clock.now())
    return SignInResult(token=token, coach=OwnCoach.model_validate(coach))


async def sign_out_coach(session: AsyncSession, principal: Principal) -> None:
    await session.execute(
        update(Coach).where(Coach.id == principal.coach_id).values(push_token=None)
    )
    await revoke_session_tokens(session, principal.coach_id, principal.session_token_id)
