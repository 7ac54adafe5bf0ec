from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, WriteOnlyMapped, mapped_column, relationship

from amical.coaches.models import Coach
from amical.core.database import Base, UuidPrimaryKey
from amical.matches.schedule import ScheduleColumns
from amical.teams.models import Category, KitColor, Player, Sport, Team


class Side(StrEnum):
    HOME = auto()
    AWAY = auto()


class SourceType(StrEnum):
    ANNOUNCEMENT = auto()
    CHALLENGE = auto()


class MatchState(StrEnum):
    SCHEDULED = auto()
    LIVE = auto()
    PAUSED = auto()
    ENDED = auto()
    CONFIRMED = auto()
    DISPUTED = auto()
    CANCELLED = auto()


class Outcome(StrEnum):
    WON = auto()
    DRAWN = auto()
    LOST = auto()


IN_PROGRESS_STATES = (MatchState.LIVE, MatchState.PAUSED)
UPCOMING_STATES = (MatchState.SCHEDULED, *IN_PROGRESS_STATES)
AWAITING_CONFIRMATION_STATES = (MatchState.ENDED, MatchState.DISPUTED)
UNCONFIRMED_STATES = (*UPCOMING_STATES, *AWAITING_CONFIRMATION_STATES)


class Match(ScheduleColumns, Base):
    __tablename__ = "matches"
    __table_args__ = (
        UniqueConstraint("source_id", "source_type"),
        CheckConstraint("home_score >= 0 AND away_score >= 0", name="non_negative_score"),
        CheckConstraint("(state = 'paused') = (paused_at IS NOT NULL)", name="paused_at_state"),
        # The cron jobs select by state.
        Index(None, "state", "kickoff"),
    )

    id: Mapped[UuidPrimaryKey]
    source_type: Mapped[SourceType]
    source_id: Mapped[UUID]
    sport: Mapped[Sport]
    players_per_side: Mapped[int | None]
    state: Mapped[MatchState] = mapped_column(default=MatchState.SCHEDULED)
    version: Mapped[int] = mapped_column(default=0)
    started_at: Mapped[datetime | None]
    paused_at: Mapped[datetime | None]
    # The total duration of the finished pauses.
    paused_ms: Mapped[int] = mapped_column(BigInteger, default=0)
    ended_at: Mapped[datetime | None]
    ended_by: Mapped[UUID | None] = mapped_column(
        ForeignKey(Coach.id, ondelete="SET NULL"), index=True
    )
    # The count of goals until the match is confirmed, then the confirmed score.
    home_score: Mapped[int] = mapped_column(default=0)
    away_score: Mapped[int] = mapped_column(default=0)
    # NULL for a cancelled match that another one replaces, since both coaches agreed.
    cancelled_by_side: Mapped[Side | None]
    cancellation_reason: Mapped[str] = mapped_column(default="")
    kickoff_reminder_sent: Mapped[bool] = mapped_column(default=False)
    result_reminder_sent: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    teams: Mapped[list["MatchTeam"]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, lazy="selectin"
    )
    goals: WriteOnlyMapped["Goal"] = relationship(passive_deletes=True)

    def get_own_team(self, coach_id: UUID) -> "MatchTeam":
        return next(team for team in self.teams if team.coach_id == coach_id)

    def get_opponent_team(self, team: "MatchTeam") -> "MatchTeam":
        return next(other_team for other_team in self.teams if other_team.side is not team.side)


class MatchTeam(Base):
    """One side of a match: a snapshot of the team, and its coach's score report."""

    __tablename__ = "match_teams"
    __table_args__ = (
        UniqueConstraint("match_id", "coach_id"),
        Index(None, "coach_id", "kickoff", "match_id"),
        Index(None, "team_id", "kickoff"),
    )

    match_id: Mapped[UUID] = mapped_column(
        ForeignKey(Match.id, ondelete="CASCADE"), primary_key=True
    )
    side: Mapped[Side] = mapped_column(primary_key=True)
    # Once the account is deleted, both ids are NULL, and `club` and `name` are empty.
    team_id: Mapped[UUID | None] = mapped_column(ForeignKey(Team.id, ondelete="SET NULL"))
    coach_id: Mapped[UUID | None] = mapped_column(ForeignKey(Coach.id, ondelete="SET NULL"))
    club: Mapped[str]
    name: Mapped[str]
    category: Mapped[Category]
    kit_color: Mapped[KitColor]
    # A copy of the match's immutable kickoff, so that one index orders a coach's or team's matches.
    kickoff: Mapped[datetime]
    reported_home_score: Mapped[int | None]
    reported_away_score: Mapped[int | None]
    reported_at: Mapped[datetime | None]
    # NULL until the match is confirmed.
    outcome: Mapped[Outcome | None]


class Goal(Base):
    __tablename__ = "goals"
    __table_args__ = (
        UniqueConstraint("match_id", "client_id"),
        CheckConstraint("minute BETWEEN 1 AND 120", name="minute_range"),
        Index(None, "player_id", postgresql_where=text("player_id IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    match_id: Mapped[UUID] = mapped_column(ForeignKey(Match.id, ondelete="CASCADE"))
    client_id: Mapped[UUID]
    # The side whose score the goal increments, also for an own goal.
    side: Mapped[Side]
    entered_by_side: Mapped[Side]
    player_id: Mapped[UUID | None] = mapped_column(ForeignKey(Player.id, ondelete="SET NULL"))
    player_number: Mapped[int | None]
    own_goal: Mapped[bool] = mapped_column(default=False)
    minute: Mapped[int]
    created_at: Mapped[datetime]
    # A deleted goal keeps its row, so that a replay of its `client_id` does not restore it.
    deleted: Mapped[bool] = mapped_column(default=False)
