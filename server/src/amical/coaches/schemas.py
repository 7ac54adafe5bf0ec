from datetime import datetime
from uuid import UUID

from amical.core.localization import Language
from amical.core.schemas import Name, RequestModel, ResponseModel
from amical.places.regions import Region


class CoachSummary(ResponseModel):
    """What any coach may know of another."""

    id: UUID
    first_name: str
    last_name: str
    region: Region
    avatar_url: str | None


class OwnCoach(CoachSummary):
    email: str
    language: Language
    notify_new_coach: bool
    notify_new_match: bool
    notify_by_mail: bool
    created_at: datetime


class CoachUpdate(RequestModel):
    """A field that is absent or null keeps its value."""

    first_name: Name | None = None
    last_name: Name | None = None
    region: Region | None = None
    language: Language | None = None
    notify_new_coach: bool | None = None
    notify_new_match: bool | None = None
    notify_by_mail: bool | None = None
