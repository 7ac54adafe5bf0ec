from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from amical.coaches.models import Coach
from amical.core.database import Base, UuidPrimaryKey


class AbuseSubjectType(StrEnum):
    COACH = auto()
    ANNOUNCEMENT = auto()
    CONVERSATION = auto()


class AbuseReason(StrEnum):
    SPAM = auto()
    HARASSMENT = auto()
    INAPPROPRIATE_CONTENT = auto()
    FAKE_PROFILE = auto()
    CHILD_SAFETY = auto()
    OTHER = auto()


class AbuseReport(Base):
    __tablename__ = "abuse_reports"
    __table_args__ = (UniqueConstraint("reporter_id", "client_id"),)

    id: Mapped[UuidPrimaryKey]
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey(Coach.id, ondelete="CASCADE"))
    reported_coach_id: Mapped[UUID] = mapped_column(
        ForeignKey(Coach.id, ondelete="CASCADE"), index=True
    )
    client_id: Mapped[UUID]
    subject_type: Mapped[AbuseSubjectType]
    subject_id: Mapped[UUID]
    reason: Mapped[AbuseReason]
    note: Mapped[str]
    created_at: Mapped[datetime]

    reporter: Mapped[Coach] = relationship(foreign_keys=reporter_id, lazy="joined")
    reported_coach: Mapped[Coach] = relationship(foreign_keys=reported_coach_id, lazy="joined")
