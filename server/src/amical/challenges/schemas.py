from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from pydantic import Field

from amical.challenges.models import ChallengeStatus
from amical.challenges.ranking import SuggestionReason
from amical.coaches.schemas import CoachSummary
from amical.core.schemas import Note, ResponseModel
from amical.matches.models import Outcome, Side
from amical.matches.pairing import MatchWarning
from amical.matches.schedule import Schedule, ScheduleInput
from amical.teams.schemas import PublicTeam, TeamSummary


class ChallengeVenue(StrEnum):
    OUR_GROUND = auto()
    THEIR_GROUND = auto()
    OTHER_ADDRESS = auto()


class ChallengeDirection(StrEnum):
    RECEIVED = auto()
    SENT = auto()


class ChallengeInput(ScheduleInput):
    from_team_id: UUID
    to_team_id: UUID
    replaced_match_id: UUID | None = Field(
        default=None, description="A scheduled match of the two teams, which acceptance replaces."
    )


class ChallengeCreation(ChallengeInput):
    client_id: UUID = Field(default_factory=uuid4, description="Idempotency key.")
    venue: ChallengeVenue = Field(
        default=ChallengeVenue.OTHER_ADDRESS, description="Decides the home team, not the place."
    )
    note: Note = ""


class ChallengePreview(ResponseModel):
    warnings: list[MatchWarning]


class ChallengeFields(Schedule):
    id: UUID
    from_team_id: UUID
    to_team_id: UUID
    side: Side = Field(description="The side of the challenger.")
    note: str
    status: ChallengeStatus
    replaced_match_id: UUID | None
    match_id: UUID | None
    created_at: datetime


class ChallengeCard(ChallengeFields):
    direction: ChallengeDirection
    own_team: TeamSummary
    opponent_team: TeamSummary
    warnings: list[MatchWarning] = Field(description="For the viewer's team.")


class ChallengeDetail(ChallengeCard):
    opponent_coach: CoachSummary
    opponent_recent_form: list[Outcome]
    distance_km: float = Field(description="From the ground of the viewer's team to the place.")
    replaced_schedule: Schedule | None


class OpponentCandidate(ResponseModel):
    team: PublicTeam
    coach: CoachSummary
    distance_km: float
    recent_form: list[Outcome]


class SuggestedOpponent(OpponentCandidate):
    reasons: list[SuggestionReason]
