from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from amical.core.schemas import SINGLE_LINE, RequestModel, ResponseModel
from amical.notifications.models import NotificationKind

# Printable ASCII within this length fits an entry of the column's unique B-tree index.
PushToken = Annotated[
    str, StringConstraints(min_length=1, max_length=1024, pattern=r"^[!-~]+$"), SINGLE_LINE
]


class PushTokenRegistration(RequestModel):
    push_token: PushToken


class InboxNotification(ResponseModel):
    id: UUID
    kind: NotificationKind
    subject_id: UUID
    title: str
    body: str
    path: str = Field(description="The app route that the notification opens.")
    created_at: datetime
    read_at: datetime | None


class UnreadNotificationCount(ResponseModel):
    unread_count: int
