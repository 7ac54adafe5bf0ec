from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint, and_, bindparam
from sqlalchemy.orm import Mapped, mapped_column, relationship

from amical.core.database import Base, UuidPrimaryKey
from amical.matches.models import Match, MatchState, Side
from amical.matches.schedule import ScheduleColumns
from amical.teams.models import Team


class ChallengeStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    CANCELLED = auto()
    EXPIRED = auto()  # Derived from the kickoff, never stored.


class Challenge(ScheduleColumns, Base):
    __tablename__ = "challenges"
    __table_args__ = (
        UniqueConstraint("from_team_id", "client_id"),
        CheckConstraint("from_team_id <> to_team_id", name="distinct_teams"),
    )

    id: Mapped[UuidPrimaryKey]
    from_team_id: Mapped[UUID] = mapped_column(ForeignKey(Team.id, ondelete="CASCADE"))
    to_team_id: Mapped[UUID] = mapped_column(ForeignKey(Team.id, ondelete="CASCADE"), index=True)
    client_id: Mapped[UUID]
    # The side of `from_team`.
    side: Mapped[Side]
    note: Mapped[str]
    status: Mapped[ChallengeStatus] = mapped_column(default=ChallengeStatus.PENDING)
    replaced_match_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Match.id, ondelete="CASCADE"), index=True
    )
    match_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Match.id, ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]

    from_team: Mapped[Team] = relationship(foreign_keys=from_team_id, lazy="joined", innerjoin=True)
    to_team: Mapped[Team] = relationship(foreign_keys=to_team_id, lazy="joined", innerjoin=True)
    replaced_match: Mapped[Match | None] = relationship(
        foreign_keys=replaced_match_id, lazy="joined"
    )

    def get_status(self, now: datetime) -> ChallengeStatus:
        if self.status is not ChallengeStatus.PENDING:
            return self.status
        if self.replaced_match and self.replaced_match.state is not MatchState.SCHEDULED:
            return ChallengeStatus.CANCELLED
        return ChallengeStatus.EXPIRED if self.kickoff <= now else self.status


# Takes the bind parameter `now`.
IS_PENDING_CHALLENGE = and_(
    Challenge.status == ChallengeStatus.PENDING,
    Challenge.kickoff > bindparam("now"),
    ~Challenge.replaced_match.has(Match.state != MatchState.SCHEDULED),
)
