from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from amical.coaches.schemas import CoachSummary
from amical.core.schemas import Note, RequestModel, ResponseModel
from amical.matches.models import MatchState, Outcome, Side, SourceType
from amical.matches.schedule import Schedule
from amical.matches.transitions import MAX_MINUTE
from amical.teams.models import Category, KitColor, Sport

MAX_SCORE = 99

Score = Annotated[int, Field(ge=0, le=MAX_SCORE)]


class MatchView(StrEnum):
    UPCOMING = auto()
    AWAITING_CONFIRMATION = auto()
    HISTORY = auto()


class MatchCancellation(RequestModel):
    reason: Note = ""


class ScoreReportInput(RequestModel):
    home_score: Score
    away_score: Score


class GoalInput(RequestModel):
    client_id: UUID = Field(description="Idempotency key.")
    match_id: UUID
    team_id: UUID = Field(description="The team whose score increases, also for an own goal.")
    player_id: UUID | None = None
    own_goal: bool = False
    minute: int | None = Field(
        default=None,
        ge=1,
        le=MAX_MINUTE,
        description="The minute at which the goal was tapped; by default, the current one.",
    )


class MatchTeamSummary(ResponseModel):
    """A team as it was when it played. A deleted team has no id, coach, club or name."""

    id: UUID | None
    coach_id: UUID | None
    club: str
    name: str
    category: Category
    kit_color: KitColor
    deleted: bool


class ScoreReport(ResponseModel):
    home_score: int
    away_score: int
    reported_at: datetime


class StoredMatch(Schedule):
    """The fields that are columns of `Match`."""

    id: UUID
    version: int = Field(description="Increases with every change of the match.")
    source_type: SourceType
    source_id: UUID
    sport: Sport
    players_per_side: int | None
    state: MatchState
    started_at: datetime | None
    paused_at: datetime | None
    paused_ms: int = Field(description="The total duration of the finished pauses.")
    ended_at: datetime | None
    ended_by: UUID | None
    home_score: int
    away_score: int
    cancelled_by_side: Side | None
    cancellation_reason: str


class MatchSummary(StoredMatch):
    """A match as a card shows it to one of its coaches."""

    home_team_id: UUID | None
    away_team_id: UUID | None
    home_team: MatchTeamSummary
    away_team: MatchTeamSummary
    viewer_side: Side
    outcome: Outcome | None = Field(description="The viewer's, once the match is confirmed.")
    own_report: ScoreReport | None
    opponent_report: ScoreReport | None
    needs_score: bool = Field(description="Kickoff has passed with no start and no score report.")
    minute: int | None = Field(description="The displayed minute at `serverTime`.")
    start_allowed_at: datetime
    server_time: datetime


class MatchPlayer(ResponseModel):
    id: UUID
    number: int
    name: str | None = Field(description="Null for a player of the opponent.")


class StoredGoal(ResponseModel):
    id: UUID
    client_id: UUID
    side: Side
    entered_by_side: Side
    minute: int
    own_goal: bool
    player_id: UUID | None
    player_number: int | None


class MatchGoal(ResponseModel):
    id: UUID
    client_id: UUID
    match_id: UUID
    team_id: UUID | None
    side: Side
    minute: int
    own_goal: bool
    player_id: UUID | None
    player_number: int | None
    player_name: str | None = Field(description="Set only for a player of the viewer's team.")
    possible_duplicate: bool = Field(description="The other coach may have entered the same goal.")


class MatchDetail(MatchSummary):
    opponent_coach: CoachSummary | None = Field(
        description="Null if that coach is deleted, suspended or blocked."
    )
    goals: list[MatchGoal] = Field(description="In chronological order.")
    score_differs_from_goals: bool
    home_players: list[MatchPlayer]
    away_players: list[MatchPlayer]
    last_meeting: MatchSummary | None
