from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from amical.core.localization import Language
from amical.core.schemas import SINGLE_LINE, Name, RequestModel, ResponseModel
from amical.places.regions import Region

# Printable ASCII within this length fits an entry of the column's unique B-tree index.
PushToken = Annotated[
    str, StringConstraints(min_length=1, max_length=1024, pattern=r"^[!-~]+$"), SINGLE_LINE
]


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
    push_token: PushToken | None = None
    notify_new_coach: bool | None = None
    notify_new_match: bool | None = None
    notify_by_mail: bool | None = None
