from fastapi import APIRouter

from amical.auth.dependencies import CurrentCoachId
from amical.core.dependencies import Now, PathId, Session
from amical.core.pagination import Page, Paging
from amical.notifications import inbox, push
from amical.notifications.schemas import (
    InboxNotification,
    PushTokenRegistration,
    UnreadNotificationCount,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    session: Session, coach_id: CurrentCoachId, paging: Paging
) -> Page[InboxNotification]:
    return await inbox.list_notifications(session, coach_id, paging)


@router.get("/notifications/unread-count")
async def count_unread_notifications(
    session: Session, coach_id: CurrentCoachId
) -> UnreadNotificationCount:
    return await inbox.count_unread_notifications(session, coach_id)


@router.post("/notifications/read", status_code=204)
async def mark_all_notifications_read(session: Session, coach_id: CurrentCoachId, now: Now) -> None:
    await inbox.mark_notifications_read(session, coach_id, now)


@router.post("/notifications/{id}/read", status_code=204)
async def mark_notification_read(
    notification_id: PathId, session: Session, coach_id: CurrentCoachId, now: Now
) -> None:
    await inbox.mark_notification_read(session, coach_id, notification_id, now)


@router.put("/me/push-token", status_code=204)
async def register_push_token(
    body: PushTokenRegistration, session: Session, coach_id: CurrentCoachId
) -> None:
    await push.register_push_token(session, coach_id, body.push_token)
