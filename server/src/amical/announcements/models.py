from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
    and_,
    bindparam,
    literal_column,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from amical.core.database import Base, UuidPrimaryKey
from amical.matches.models import Match, Side
from amical.matches.schedule import ScheduleColumns
from amical.teams.models import Category, Sport, Team

# An announcement copies these columns, so that the feed filters on one index. Its foreign key
# covers them all, which makes PostgreSQL update the copies when the team changes.
_TEAM_KEY = UniqueConstraint(Team.id, Team.coach_id, Team.sport, Team.category)


class AnnouncementStatus(StrEnum):
    OPEN = auto()
    MATCHED = auto()
    CANCELLED = auto()
    EXPIRED = auto()  # Derived from the kickoff, never stored.


class InterestStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    CANCELLED = auto()
    EXPIRED = auto()  # Derived from the kickoff, never stored.


def _build_feed_index(name: str, *leading_columns: str) -> Index:
    """Return an index in feed order that covers the feed's filters, for an index-only scan."""
    covered_columns = ("id", "kickoff", "created_at", "date", "lat", "lng", "coach_id")
    return Index(
        f"ix_announcements_{name}",
        *dict.fromkeys(leading_columns + covered_columns),
        postgresql_where=text("status = 'open'"),
    )


class Announcement(ScheduleColumns, Base):
    __tablename__ = "announcements"
    __table_args__ = (
        ForeignKeyConstraint(
            ["team_id", "coach_id", "sport", "category"],
            list(_TEAM_KEY.columns),
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        UniqueConstraint("team_id", "client_id"),
        Index(None, "coach_id", "kickoff"),
        _build_feed_index("recent", "created_at"),
        _build_feed_index("soonest", "kickoff"),
        _build_feed_index("recent_by_category", "sport", "category", "created_at"),
        _build_feed_index("soonest_by_category", "sport", "category", "kickoff"),
    )

    id: Mapped[UuidPrimaryKey]
    team_id: Mapped[UUID]
    coach_id: Mapped[UUID]
    sport: Mapped[Sport]
    category: Mapped[Category]
    client_id: Mapped[UUID]
    side: Mapped[Side]
    note: Mapped[str]
    status: Mapped[AnnouncementStatus] = mapped_column(default=AnnouncementStatus.OPEN)
    match_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Match.id, ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]

    team: Mapped[Team] = relationship(lazy="joined", innerjoin=True)

    def get_status(self, now: datetime) -> AnnouncementStatus:
        if self.status is AnnouncementStatus.OPEN and self.kickoff <= now:
            return AnnouncementStatus.EXPIRED
        return self.status


class Interest(Base):
    __tablename__ = "interests"
    __table_args__ = (
        UniqueConstraint("announcement_id", "team_id"),
        Index(None, "announcement_id", unique=True, postgresql_where=text("status = 'accepted'")),
    )

    id: Mapped[UuidPrimaryKey]
    announcement_id: Mapped[UUID] = mapped_column(ForeignKey(Announcement.id, ondelete="CASCADE"))
    team_id: Mapped[UUID] = mapped_column(ForeignKey(Team.id, ondelete="CASCADE"), index=True)
    coach_id: Mapped[UUID] = mapped_column(index=True)
    status: Mapped[InterestStatus]
    created_at: Mapped[datetime]

    announcement: Mapped[Announcement] = relationship(lazy="joined", innerjoin=True)
    team: Mapped[Team] = relationship(lazy="joined", innerjoin=True)

    def get_status(self, now: datetime) -> InterestStatus:
        if self.status is InterestStatus.PENDING and self.announcement.kickoff <= now:
            return InterestStatus.EXPIRED
        return self.status


# Takes the bind parameter `now`. The status is a literal, because a prepared statement cannot
# match a bind parameter to the predicate of a partial index.
IS_OPEN_ANNOUNCEMENT = and_(
    Announcement.status == literal_column("'open'"), Announcement.kickoff > bindparam("now")
)
