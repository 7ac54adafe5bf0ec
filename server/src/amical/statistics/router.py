from typing import Annotated

from fastapi import APIRouter, Query

from amical.auth.dependencies import CurrentCoachId
from amical.core.dependencies import Now, PathId, Session
from amical.core.pagination import Page
from amical.statistics import lineups, seasons
from amical.statistics.schemas import Lineup, LineupInput, PlayerSeason, TeamSeason

router = APIRouter(tags=["statistics"])


@router.get("/matches/{id}/lineup")
async def get_lineup(match_id: PathId, session: Session, coach_id: CurrentCoachId) -> Lineup:
    return await lineups.get_lineup(session, coach_id, match_id)


@router.put("/matches/{id}/lineup")
async def replace_lineup(
    match_id: PathId, body: LineupInput, session: Session, coach_id: CurrentCoachId
) -> Lineup:
    return await lineups.replace_lineup(session, coach_id, match_id, body)


@router.get("/matches/{id}/least-used-players")
async def list_least_used_players(
    match_id: PathId, session: Session, coach_id: CurrentCoachId
) -> Page[PlayerSeason]:
    return await seasons.list_least_used_players(session, coach_id, match_id)


@router.get("/teams/{id}/season")
async def get_team_season(
    team_id: PathId,
    session: Session,
    coach_id: CurrentCoachId,
    now: Now,
    start_year: Annotated[int | None, Query(alias="startYear", ge=2000, le=2999)] = None,
) -> TeamSeason:
    return await seasons.get_team_season(session, coach_id, team_id, start_year, now)
