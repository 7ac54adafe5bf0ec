from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from amical.announcements.models import AnnouncementStatus, InterestStatus
from amical.coaches.schemas import CoachSummary
from amical.core.schemas import Note, RequestModel, ResponseModel
from amical.matches.models import Outcome, Side
from amical.matches.pairing import MatchWarning
from amical.matches.schedule import Schedule, ScheduleInput
from amical.teams.schemas import TeamSummary


class AnnouncementCreation(ScheduleInput):
    client_id: UUID = Field(default_factory=uuid4, description="Idempotency key.")
    team_id: UUID
    side: Side
    note: Note = ""


class InterestCreation(RequestModel):
    team_id: UUID


class Venue(ResponseModel):
    place: str
    lat: float
    lng: float
    commune: str
    department_code: str


class AnnouncementFields(Schedule):
    id: UUID
    team_id: UUID
    side: Side = Field(description="The side of the poster.")
    note: str
    status: AnnouncementStatus
    created_at: datetime


class AnnouncementSummary(AnnouncementFields):
    team: TeamSummary


class AnnouncementCard(AnnouncementSummary):
    """An announcement compared with the viewer's selected team, else their first team."""

    distance_km: float | None
    is_same_level: bool = Field(description="Same sport, category and level.")
    interest_count: int = Field(description="The number of coaches with a pending interest.")
    is_own: bool
    is_answered: bool = Field(description="A team of the viewer has a pending interest.")


class InterestSummary(ResponseModel):
    id: UUID
    announcement_id: UUID
    team_id: UUID
    status: InterestStatus
    created_at: datetime


class SentInterest(InterestSummary):
    team: TeamSummary
    announcement: AnnouncementSummary


class CandidateTeam(ResponseModel):
    """A team that could play an announcement, with the match that would result."""

    team: TeamSummary
    distance_km: float = Field(description="From the team's ground to the announced place.")
    venue: Venue
    warnings: list[MatchWarning]


class ReceivedInterest(InterestSummary, CandidateTeam):
    coach: CoachSummary
    recent_form: list[Outcome]


class EligibleTeam(CandidateTeam):
    interest: InterestSummary | None
    can_show_interest: bool


class AnnouncementDetail(AnnouncementCard):
    coach: CoachSummary
    recent_form: list[Outcome]
    share_url: str
    match_id: UUID | None = Field(description="Set only for the two coaches of the match.")
    interests: list[ReceivedInterest] = Field(
        default_factory=list, description="Empty unless the viewer is the poster."
    )
    eligible_teams: list[EligibleTeam] = Field(
        default_factory=list, description="Empty for the poster."
    )
