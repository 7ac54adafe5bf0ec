"""Tokens of mail links: a signed random nonce whose stored hash makes it single-use."""

import secrets
from datetime import timedelta
from uuid import UUID

from itsdangerous import BadSignature, Signer
from sqlalchemy import ColumnElement, and_, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.auth.errors import InvalidLinkError
from amical.auth.models import LinkPurpose, LinkToken
from amical.auth.session_tokens import hash_token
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


async def check_link_token(
    session: AsyncSession, context: AppContext, purpose: LinkPurpose, token: str
) -> None:
    """Raise `InvalidLinkError` unless `token` is usable. The token is not consumed."""
    token_filter = _build_token_filter(context, purpose, token)
    if await session.scalar(select(LinkToken.coach_id).where(token_filter)) is None:
        raise InvalidLinkError(f"The {purpose} token is expired or already used")


async def consume_link_token(
    session: AsyncSession, context: AppContext, purpose: LinkPurpose, token: str
) -> UUID:
    """Delete `token` atomically and return the id of its coach."""
    token_filter = _build_token_filter(context, purpose, token)
    coach_id = await session.scalar(
        delete(LinkToken).where(token_filter).returning(LinkToken.coach_id)
    )
    if coach_id is None:
        raise InvalidLinkError(f"The {purpose} token is expired or already used")
    return coach_id


async def revoke_link_tokens(session: AsyncSession, coach_id: UUID) -> None:
    await session.execute(delete(LinkToken).where(LinkToken.coach_id == coach_id))


def _create_signer(context: AppContext, purpose: LinkPurpose) -> Signer:
    return Signer(context.settings.secret_key.get_secret_value(), salt=purpose.value)


def _build_token_filter(
    context: AppContext, purpose: LinkPurpose, token: str
) -> ColumnElement[bool]:
    try:
        nonce = _create_signer(context, purpose).unsign(token).decode()
    except BadSignature as error:
        raise InvalidLinkError(f"The {purpose} token has an invalid signature") from error
    return and_(
        LinkToken.nonce_hash == hash_token(nonce), LinkToken.expires_at > context.clock.now()
    )
