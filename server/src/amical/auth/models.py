from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from amical.coaches.models import Coach
from amical.core.database import Base, UuidPrimaryKey


class SessionToken(Base):
    __tablename__ = "session_tokens"

    id: Mapped[UuidPrimaryKey]
    token_hash: Mapped[bytes] = mapped_column(unique=True)
    coach_id: Mapped[UUID] = mapped_column(ForeignKey(Coach.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class LinkPurpose(StrEnum):
    VERIFICATION = auto()
    PASSWORD_RESET = auto()


class LinkToken(Base):
    """The single-use token of a mail link."""

    __tablename__ = "link_tokens"

    nonce_hash: Mapped[bytes] = mapped_column(primary_key=True)
    coach_id: Mapped[UUID] = mapped_column(ForeignKey(Coach.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
