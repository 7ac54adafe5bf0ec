from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from amical.coaches.models import Coach
from amical.core.database import Base, UuidPrimaryKey
from amical.places.regions import Region
from amical.teams.models import Category, Level, Sport


class SearchTarget(StrEnum):
    COACHES = auto()
    TEAMS = auto()


class SearchAlert(Base):
    """Saved search filters. A NULL filter accepts every value."""

    __tablename__ = "search_alerts"
    __table_args__ = (
        UniqueConstraint(
            "coach_id",
            "target",
            "sport",
            "category",
            "level",
            "region",
            postgresql_nulls_not_distinct=True,
        ),
    )

    id: Mapped[UuidPrimaryKey]
    coach_id: Mapped[UUID] = mapped_column(ForeignKey(Coach.id, ondelete="CASCADE"))
    target: Mapped[SearchTarget]
    sport: Mapped[Sport | None]
    category: Mapped[Category | None]
    level: Mapped[Level | None]
    region: Mapped[Region | None]
    created_at: Mapped[datetime]


class AlertMatch(Base):
    """A coach or team for which an alert no longer fires."""

    __tablename__ = "alert_matches"

    alert_id: Mapped[UUID] = mapped_column(
        ForeignKey(SearchAlert.id, ondelete="CASCADE"), primary_key=True
    )
    # `coach_id` or one of that coach's teams, according to the target of the alert.
    subject_id: Mapped[UUID] = mapped_column(primary_key=True)
    coach_id: Mapped[UUID] = mapped_column(ForeignKey(Coach.id, ondelete="CASCADE"), index=True)


class ProfileSnapshot(Base):
    """A coach and one of their teams before a change, kept until the alerts are evaluated.

    The team columns are NULL for a coach who had no team.
    """

    __tablename__ = "profile_snapshots"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    coach_id: Mapped[UUID] = mapped_column(ForeignKey(Coach.id, ondelete="CASCADE"), index=True)
    coach_region: Mapped[Region]
    team_id: Mapped[UUID | None]
    team_region: Mapped[Region | None]
    sport: Mapped[Sport | None]
    category: Mapped[Category | None]
    level: Mapped[Level | None]
    replaced_at: Mapped[datetime]
