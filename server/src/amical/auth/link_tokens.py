"""Tokens of mail links: a signed random nonce whose stored hash makes it single-use."""

import secrets
from datetime import timedelta
from uuid import UUID

from itsdangerous import BadSignature, Signer
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.auth.errors import InvalidLinkError
from amical.auth.models import LinkPurpose, LinkToken
from amical.auth.session_tokens import hash_token
from amical.coaches.models import Coach
from amical.coaches.service import lock_coach
from amical.core.context import AppContext

LINK_LIFETIMES = {
    LinkPurpose.VERIFICATION: timedelta(hours=24),
    LinkPurpose.PASSWORD_RESET: timedelta(hours=1),
}


def create_link_token(
    session: AsyncSession, context: AppContext, purpose: LinkPurpose, coach_id: UUID
) -> str:
    nonce = secrets.token_urlsafe()
    expires_at = context.clock.now() + LINK_LIFETIMES[purpose]
    session.add(LinkToken(nonce_hash=hash_token(nonce), coach_id=coach_id, expires_at=expires_at))
    return _create_signer(context, purpose).sign(nonce).decode()


async def get_link_token(
    session: AsyncSession, context: AppContext, purpose: LinkPurpose, token: str
) -> LinkToken:
    """Return the row of `token` without consuming it, or raise `InvalidLinkError`."""
    try:
        nonce = _create_signer(context, purpose).unsign(token).decode()
    except BadSignature as error:
        raise InvalidLinkError(f"The {purpose} token has an invalid signature") from error
    link_token = await session.scalar(
        select(LinkToken).where(
            LinkToken.nonce_hash == hash_token(nonce), LinkToken.expires_at > context.clock.now()
        )
    )
    if link_token is None:
        raise InvalidLinkError(f"The {purpose} token is expired or already used")
    return link_token


async def consume_link_token(
    session: AsyncSession, context: AppContext, purpose: LinkPurpose, token: str
) -> Coach:
    """Delete `token` and return its coach, locked."""
    link_token = await get_link_token(session, context, purpose, token)
    coach = await lock_coach(session, link_token.coach_id)
    # Another request may have consumed or revoked the token before the lock was granted.
    await session.delete(await get_link_token(session, context, purpose, token))
    return coach


async def revoke_link_tokens(session: AsyncSession, coach_id: UUID) -> None:
    await session.execute(delete(LinkToken).where(LinkToken.coach_id == coach_id))


def _create_signer(context: AppContext, purpose: LinkPurpose) -> Signer:
    return Signer(context.settings.secret_key.get_secret_value(), salt=purpose.value)
