from datetime import datetime
from uuid import UUID

from pydantic import Field

from amical.coaches.schemas import PushToken
from amical.core.schemas import RequestModel, ResponseModel
from amical.notifications.models import NotificationKind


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
