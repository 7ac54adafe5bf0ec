from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from pydantic import Field

from amical.coaches.schemas import CoachSummary
from amical.core.schemas import Note, RequestModel
from amical.matches.schedule import Schedule
from amical.moderation.models import AbuseReason, AbuseSubjectType


class OpenItemKind(StrEnum):
    ANNOUNCEMENT = auto()
    INTEREST = auto()
    CHALLENGE = auto()
    MATCH = auto()


class OpenItem(Schedule):
    """Something that blocking a coach or archiving a team would cancel."""

    kind: OpenItemKind
    id: UUID
    own_team_name: str
    opponent_club: str | None = Field(description="Null for an announcement.")


class BlockedCoach(CoachSummary):
    blocked_at: datetime


class AbuseReportCreation(RequestModel):
    subject_type: AbuseSubjectType
    subject_id: UUID = Field(description="For a conversation, the id of the other coach.")
    reason: AbuseReason = AbuseReason.OTHER
    note: Note = ""
    client_id: UUID = Field(default_factory=uuid4, description="Idempotency key.")
