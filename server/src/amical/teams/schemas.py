from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from amical.core.schemas import SINGLE_LINE, Address, Name, Note, RequestModel, ResponseModel
from amical.places.coordinates import Latitude, Longitude
from amical.places.regions import Region
from amical.teams.models import Category, Gender, KitColor, Level, SidePreference, Sport, Weekday

MAX_SHIRT_NUMBER = 99

Division = Annotated[str, StringConstraints(max_length=20), SINGLE_LINE]


class PlayerInput(RequestModel):
    id: UUID | None = Field(default=None, description="The player to update; absent for a new one.")
    name: Name
    number: int = Field(ge=1, le=MAX_SHIRT_NUMBER)


class TeamInput(RequestModel):
    club: Name
    name: Name
    sport: Sport
    category: Category
    level: Level
    region: Region
    kit_color: KitColor = KitColor.GREEN
    gender: Gender | None = None
    players_per_side: int | None = Field(default=None, ge=2, le=11)
    division: Division | None = None
    ground_address: Address
    ground_lat: Latitude
    ground_lng: Longitude
    pref_days: list[Weekday] = Field(default_factory=list, max_length=len(Weekday))
    pref_side: SidePreference = SidePreference.EITHER
    pref_note: Note = ""
    players: list[PlayerInput] = Field(default_factory=list, max_length=MAX_SHIRT_NUMBER)


class TeamCreation(TeamInput):
    client_id: UUID = Field(default_factory=uuid4, description="Idempotency key.")


class TeamSummary(ResponseModel):
    """A team as a card shows it."""

    id: UUID
    coach_id: UUID
    club: str
    name: str
    sport: Sport
    category: Category
    level: Level
    kit_color: KitColor
    gender: Gender | None
    players_per_side: int | None
    division: str | None


class PublicTeam(TeamSummary):
    """Everything that another coach may know of a team."""

    region: Region
    ground_address: str
    ground_lat: float
    ground_lng: float
    ground_commune: str
    ground_department_code: str
    pref_days: list[Weekday]
    pref_side: SidePreference
    pref_note: str


class OwnPlayer(ResponseModel):
    id: UUID
    name: str
    number: int


class OwnTeam(PublicTeam):
    """A team with its players, whose names only its own coach receives."""

    players: list[OwnPlayer]
