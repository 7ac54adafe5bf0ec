from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from amical.announcements import feed, interests, queries, service
from amical.announcements.detail import get_announcement_detail
from amical.announcements.feed import AnnouncementSort, FeedQuery
from amical.announcements.schemas import (
    AnnouncementCard,
    AnnouncementCreation,
    AnnouncementDetail,
    InterestCreation,
    InterestSummary,
    SentInterest,
)
from amical.auth.dependencies import CurrentCoachId
from amical.core.dependencies import Context, Now, PathId, Session
from amical.core.pagination import Page, Paging
from amical.matches.detail import get_match_detail
from amical.matches.schemas import MatchDetail

MAX_RADIUS_KM = 1000

router = APIRouter(tags=["announcements"])


@router.get("/announcements")
async def list_announcements(
    session: Session,
    coach_id: CurrentCoachId,
    now: Now,
    paging: Paging,
    sort: AnnouncementSort = AnnouncementSort.RECENT,
    team_id: Annotated[UUID | None, Query(alias="teamId")] = None,
    radius_km: Annotated[int | None, Query(alias="radiusKm", ge=1, le=MAX_RADIUS_KM)] = None,
    date_from: Annotated[date | None, Query(alias="dateFrom")] = None,
    date_to: Annotated[date | None, Query(alias="dateTo")] = None,
    exclude_own: Annotated[bool, Query(alias="excludeOwn")] = False,
) -> Page[AnnouncementCard]:
    query = FeedQuery(
        sort=sort,
        team_id=team_id,
        radius_km=radius_km,
        date_from=date_from,
        date_to=date_to,
        exclude_own=exclude_own,
    )
    return await feed.list_feed(session, coach_id, query, paging, now)


@router.post("/announcements", status_code=201)
async def create_announcement(
    body: AnnouncementCreation,
    session: Session,
    context: Context,
    coach_id: CurrentCoachId,
    now: Now,
) -> AnnouncementDetail:
    announcement = await service.create_announcement(session, coach_id, body, now)
    return await get_announcement_detail(session, context.settings, coach_id, announcement.id, now)


@router.get("/announcements/{id}")
async def get_announcement(
    announcement_id: PathId, session: Session, context: Context, coach_id: CurrentCoachId, now: Now
) -> AnnouncementDetail:
    return await get_announcement_detail(session, context.settings, coach_id, announcement_id, now)


@router.post("/announcements/{id}/withdraw", status_code=204)
async def withdraw_announcement(
    announcement_id: PathId, session: Session, coach_id: CurrentCoachId, now: Now
) -> None:
    await service.withdraw_announcement(session, coach_id, announcement_id, now)


@router.post("/announcements/{id}/interests", status_code=201)
async def create_interest(
    announcement_id: PathId,
    body: InterestCreation,
    session: Session,
    coach_id: CurrentCoachId,
    now: Now,
) -> InterestSummary:
    interest = await interests.create_interest(
        session, coach_id, announcement_id, body.team_id, now
    )
    return InterestSummary.model_validate(interest)


@router.post("/interests/{id}/accept")
async def accept_interest(
    interest_id: PathId, session: Session, coach_id: CurrentCoachId, now: Now
) -> MatchDetail:
    match = await interests.accept_interest(session, coach_id, interest_id, now)
    return await get_match_detail(session, coach_id, match.id, now)


@router.post("/interests/{id}/decline", status_code=204)
async def decline_interest(
    interest_id: PathId, session: Session, coach_id: CurrentCoachId, now: Now
) -> None:
    await interests.decline_interest(session, coach_id, interest_id, now)


@router.post("/interests/{id}/withdraw", status_code=204)
async def withdraw_interest(
    interest_id: PathId, session: Session, coach_id: CurrentCoachId, now: Now
) -> None:
    await interests.withdraw_interest(session, coach_id, interest_id, now)


@router.get("/me/announcements")
async def list_own_announcements(
    session: Session, coach_id: CurrentCoachId, now: Now, paging: Paging
) -> Page[AnnouncementCard]:
    return await queries.list_own_announcements(session, coach_id, paging, now)


@router.get("/me/interests")
async def list_own_interests(
    session: Session, coach_id: CurrentCoachId, now: Now, paging: Paging
) -> Page[SentInterest]:
    return await queries.list_own_interests(session, coach_id, paging, now)
