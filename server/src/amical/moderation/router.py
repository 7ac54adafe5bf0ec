from fastapi import APIRouter

from amical.announcements.scope import ItemScope
from amical.auth.dependencies import CurrentCoachId
from amical.core.dependencies import Now, PathId, Session
from amical.core.pagination import Page, Paging
from amical.moderation import blocks, reports
from amical.moderation.access import check_other_coach
from amical.moderation.open_items import list_open_items
from amical.moderation.schemas import AbuseReportCreation, BlockedCoach, OpenItem

router = APIRouter(tags=["moderation"])


@router.get("/coaches/{id}/open-items")
async def list_shared_open_items(
    other_coach_id: PathId, session: Session, coach_id: CurrentCoachId, now: Now
) -> Page[OpenItem]:
    """List what blocking the coach would cancel."""
    await check_other_coach(session, coach_id, other_coach_id)
    scope = ItemScope(coach_id, other_coach_id=other_coach_id)
    return Page(items=await list_open_items(session, scope, now))


@router.put("/coaches/{id}/block", status_code=204)
async def block_coach(
    blocked_id: PathId, session: Session, coach_id: CurrentCoachId, now: Now
) -> None:
    await blocks.block_coach(session, coach_id, blocked_id, now)


@router.delete("/coaches/{id}/block", status_code=204)
async def unblock_coach(blocked_id: PathId, session: Session, coach_id: CurrentCoachId) -> None:
    await blocks.unblock_coach(session, coach_id, blocked_id)


@router.get("/me/blocks")
async def list_blocked_coaches(
    session: Session, coach_id: CurrentCoachId, paging: Paging
) -> Page[BlockedCoach]:
    return await blocks.list_blocked_coaches(session, coach_id, paging)


@router.post("/abuse-reports", status_code=204)
async def create_abuse_report(
    body: AbuseReportCreation, session: Session, coach_id: CurrentCoachId, now: Now
) -> None:
    await reports.create_abuse_report(session, coach_id, body, now)
