from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from amical.coaches.models import Coach
from amical.core.database import Base, UuidPrimaryKey


class Conversation(Base):
    """The thread of two coaches. Their ids are sorted, so that a pair has one row."""

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("first_coach_id", "second_coach_id"),
        CheckConstraint("first_coach_id < second_coach_id", name="sorted_coaches"),
    )

    id: Mapped[UuidPrimaryKey]
    first_coach_id: Mapped[UUID] = mapped_column(ForeignKey(Coach.id, ondelete="CASCADE"))
    second_coach_id: Mapped[UUID] = mapped_column(
        ForeignKey(Coach.id, ondelete="CASCADE"), index=True
    )
    last_message_at: Mapped[datetime]


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "created_at"),
        UniqueConstraint("sender_id", "client_id"),
        Index(None, "recipient_id", "read_at", "sender_id"),
    )

    id: Mapped[UuidPrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey(Conversation.id, ondelete="CASCADE"))
    sender_id: Mapped[UUID] = mapped_column(ForeignKey(Coach.id, ondelete="CASCADE"))
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey(Coach.id, ondelete="CASCADE"))
    client_id: Mapped[UUID]
    text: Mapped[str]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
