from datetime import datetime
from uuid import UUID

from pydantic import Field

from amical.coaches.schemas import CoachSummary
from amical.core.schemas import RequestModel, ResponseModel
from amical.matches.models import Outcome
from amical.places.regions import Region
from amical.search.models import SearchTarget
from amical.teams.models import Category, Level, Sport
from amical.teams.schemas import PublicTeam


class SearchFilters(RequestModel):
    sport: Sport | None = None
    category: Category | None = None
    level: Level | None = None
    region: Region | None = None


class AlertCreation(SearchFilters):
    target: SearchTarget


class SavedAlert(ResponseModel):
    id: UUID
    target: SearchTarget
    sport: Sport | None
    category: Category | None
    level: Level | None
    region: Region | None
    created_at: datetime


class TeamProfile(PublicTeam):
    distance_km: float | None = Field(description="Null when the viewer has no team.")
    recent_form: list[Outcome] = Field(description="Most recent first.")


class CoachProfile(CoachSummary):
    played_match_count: int
    teams: list[TeamProfile]


class TeamSearchResult(ResponseModel):
    id: UUID = Field(description="The id of the team.")
    coach: CoachSummary
    team: TeamProfile


class CoachSearchResult(ResponseModel):
    id: UUID = Field(description="The id of the coach.")
    coach: CoachSummary
    team: TeamProfile | None = Field(description="The coach's team that fits the search best.")
