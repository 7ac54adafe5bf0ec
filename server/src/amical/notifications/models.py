from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import DateTime, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from amical.coaches.models import Coach
from amical.core.database import Base, UuidPrimaryKey


class NotificationKind(StrEnum):
    # The subject is a coach.
    COACH_JOINED = auto()
    ALERT_MATCHED = auto()
    MESSAGE_RECEIVED = auto()
    # The subject is an announcement.
    ANNOUNCEMENT_POSTED = auto()
    ANNOUNCEMENTS_GROUPED = auto()
    ANNOUNCEMENT_WITHDRAWN = auto()
    INTEREST_RECEIVED = auto()
    INTEREST_DECLINED = auto()
    INTEREST_WITHDRAWN = auto()
    # The subject is a challenge.
    CHALLENGE_RECEIVED = auto()
    CHALLENGE_DECLINED = auto()
    CHALLENGE_WITHDRAWN = auto()
    RESCHEDULE_PROPOSED = auto()
    # The subject is a match.
    MATCH_SCHEDULED = auto()
    MATCH_RESCHEDULED = auto()
    MATCH_CANCELLED = auto()
    MATCH_REMINDER = auto()
    RESULT_REQUESTED = auto()
    RESULT_REMINDER = auto()
    RESULT_DISPUTED = auto()
    RESULT_CONFIRMED = auto()


# These open a profile, a thread or an offer of the actor, which a block or a deletion removes.
ACTOR_DEPENDENT_KINDS = [
    NotificationKind.COACH_JOINED,
    NotificationKind.ALERT_MATCHED,
    NotificationKind.MESSAGE_RECEIVED,
    NotificationKind.ANNOUNCEMENT_POSTED,
    NotificationKind.INTEREST_RECEIVED,
    NotificationKind.CHALLENGE_RECEIVED,
    NotificationKind.RESCHEDULE_PROPOSED,
]
IS_UNREAD_MESSAGE = text("kind = 'message_received' AND read_at IS NULL")


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "recipient_id", "created_at", "id"),
        Index(
            "ix_notifications_pending_push",
            "subject_id",
            postgresql_where=text("pending_push_count > 0"),
        ),
        Index(
            "uq_notifications_unread_message",
            "recipient_id",
            "subject_id",
            unique=True,
            postgresql_where=IS_UNREAD_MESSAGE,
        ),
        Index(
            "uq_notifications_unread_group",
            "recipient_id",
            unique=True,
            postgresql_where=text("kind = 'announcements_grouped' AND read_at IS NULL"),
        ),
        # Makes the fan-out of a new coach or announcement idempotent.
        Index(
            "uq_notifications_fan_out",
            "subject_id",
            "recipient_id",
            unique=True,
            postgresql_where=text(
                "kind IN ('coach_joined', 'announcement_posted', 'announcements_grouped')"
            ),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey(Coach.id, ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    # The row that a tap on the notification opens.
    subject_id: Mapped[UUID]
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Coach.id, ondelete="SET NULL"), index=True
    )
    # The name or club of the actor; NULL once the actor's account is deleted.
    actor_name: Mapped[str | None]
    local_kickoff: Mapped[datetime | None] = mapped_column(DateTime(timezone=False))
    created_at: Mapped[datetime] = mapped_column(index=True)
    read_at: Mapped[datetime | None]
    # Above 1 only for a row that stands for several messages.
    pending_push_count: Mapped[int] = mapped_column(server_default="0")
    mailed_at: Mapped[datetime | None]
