from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from amical.auth.dependencies import CurrentCoachId
from amical.core.dependencies import Now, PathId, Session
from amical.core.pagination import Page, Paging
from amical.core.schemas import SearchText
from amical.places.regions import Region
from amical.search import alerts, profiles, service
from amical.search.schemas import (
    AlertCreation,
    CoachProfile,
    CoachSearchResult,
    SavedAlert,
    SearchFilters,
    TeamSearchResult,
)
from amical.teams.models import Category, Level, Sport

router = APIRouter(tags=["search"])

ViewerTeamId = Annotated[
    UUID | None,
    Query(alias="teamId", description="The own team that distances are measured from."),
]


async def get_search_request(
    paging: Paging,
    query: SearchText = "",
    sport: Sport | None = None,
    category: Category | None = None,
    level: Level | None = None,
    region: Region | None = None,
    viewer_team_id: ViewerTeamId = None,
) -> service.SearchRequest:
    filters = SearchFilters(sport=sport, category=category, level=level, region=region)
    return service.SearchRequest(query, filters, viewer_team_id, paging)


Search = Annotated[service.SearchRequest, Depends(get_search_request)]


@router.get("/search/coaches")
async def search_coaches(
    session: Session, viewer_id: CurrentCoachId, search: Search
) -> Page[CoachSearchResult]:
    return await service.search_coaches(session, viewer_id, search)


@router.get("/search/teams")
async def search_teams(
    session: Session, viewer_id: CurrentCoachId, search: Search
) -> Page[TeamSearchResult]:
    return await service.search_teams(session, viewer_id, search)


@router.get("/coaches/{id}")
async def get_coach_profile(
    coach_id: PathId,
    session: Session,
    viewer_id: CurrentCoachId,
    viewer_team_id: ViewerTeamId = None,
) -> CoachProfile:
    return await profiles.get_coach_profile(session, viewer_id, coach_id, viewer_team_id)


@router.get("/alerts")
async def list_alerts(session: Session, coach_id: CurrentCoachId) -> Page[SavedAlert]:
    return await alerts.list_alerts(session, coach_id)


@router.post("/alerts", status_code=201)
async def create_alert(
    body: AlertCreation, session: Session, coach_id: CurrentCoachId, now: Now
) -> SavedAlert:
    return await alerts.create_alert(session, coach_id, body, now)


@router.delete("/alerts/{id}", status_code=204)
async def delete_alert(alert_id: PathId, session: Session, coach_id: CurrentCoachId) -> None:
    await alerts.delete_alert(session, coach_id, alert_id)
