"""Session tokens: random, stored as hashes, and revocable."""

import hashlib
import secrets
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.auth.models import SessionToken
from amical.core.columns import fetch_rows
from amical.core.errors import UnauthorizedError
from amical.events.service import EventType, publish_event

SESSION_LIFETIME = timedelta(days=365)

_SELECT_PRINCIPAL = select(SessionToken.coach_id, SessionToken.id).where(
    SessionToken.token_hash == bindparam("token_hash"), SessionToken.expires_at > bindparam("now")
)


class Principal(NamedTuple):
    coach_id: UUID
    session_token_id: UUID


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


def create_session_token(session: AsyncSession, coach_id: UUID, now: datetime) -> str:
    token = secrets.token_urlsafe()
    session.add(
        SessionToken(
            token_hash=hash_token(token), coach_id=coach_id, expires_at=now + SESSION_LIFETIME
        )
    )
    return token


async def authenticate_token(session: AsyncSession, token: str, now: datetime) -> Principal:
    rows = await fetch_rows(
        session, _SELECT_PRINCIPAL, {"token_hash": hash_token(token), "now": now}
    )
    if not rows:
        raise UnauthorizedError("The session token is unknown, expired or revoked")
    return Principal(*rows[0])


async def revoke_session_tokens(
    session: AsyncSession, coach_id: UUID, session_token_id: UUID | None = None
) -> None:
    """Revoke `session_token_id`, or else every token of `coach_id`, and close their sockets."""
    statement = delete(SessionToken).where(SessionToken.coach_id == coach_id)
    if session_token_id is not None:
        statement = statement.where(SessionToken.id == session_token_id)
    for revoked_id in await session.scalars(statement.returning(SessionToken.id)):
        await publish_event(session, EventType.SESSION_REVOKED, revoked_id, [coach_id])
