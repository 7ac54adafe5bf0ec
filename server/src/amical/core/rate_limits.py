"""Fixed-window rate limits, counted in PostgreSQL so that all API processes share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import bindparam, case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from amical.core.columns import fetch_rows
from amical.core.context import AppContext
from amical.core.database import Base
from amical.core.errors import RateLimitedError


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime]


_WINDOW_END = bindparam("window_end", type_=RateLimitCounter.expires_at.type)
_IS_EXPIRED = RateLimitCounter.expires_at <= bindparam("now")
_COUNT_HIT = (
    insert(RateLimitCounter)
    .values(key=bindparam("key"), hit_count=1, expires_at=_WINDOW_END)
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.key],
        set_={
            "hit_count": case((_IS_EXPIRED, 1), else_=RateLimitCounter.hit_count + 1),
            "expires_at": case((_IS_EXPIRED, _WINDOW_END), else_=RateLimitCounter.expires_at),
        },
    )
    .returning(RateLimitCounter.hit_count, RateLimitCounter.expires_at)
)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_hits: int
    window: timedelta

    def build_key(self, subject: str) -> str:
        """Hash `subject`, so that the table holds no e-mail or IP address."""
        return f"{self.name}:{hashlib.sha256(subject.encode()).hexdigest()}"


async def consume_rate_limit(
    session: AsyncSession, limit: RateLimit, subject: str, now: datetime
) -> None:
    """Count one hit for `subject`, or raise `RateLimitedError` past `limit.max_hits`."""
    [(hit_count, expires_at)] = await fetch_rows(
        session,
        _COUNT_HIT,
        {"key": limit.build_key(subject), "window_end": now + limit.window, "now": now},
    )
    if hit_count > limit.max_hits:
        raise RateLimitedError(
            f"{limit.name} is limited to {limit.max_hits} in {limit.window.total_seconds():.0f} s",
            retry_after_seconds=math.ceil((expires_at - now).total_seconds()),
        )


async def decrement_rate_limit(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Subtract one hit of `subject`."""
    await session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == limit.build_key(subject))
        .values(hit_count=RateLimitCounter.hit_count - 1)
    )


async def reset_rate_limit(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    await session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.key == limit.build_key(subject))
    )


async def prune_rate_limit_counters(context: AppContext) -> None:
    async with context.database.begin_transaction() as session:
        await session.execute(
            delete(RateLimitCounter).where(RateLimitCounter.expires_at <= context.clock.now())
        )
