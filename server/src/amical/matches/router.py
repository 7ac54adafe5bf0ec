from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from amical.auth.dependencies import CurrentCoachId
from amical.core.dependencies import Now, PathId, Session
from amical.core.pagination import Page, Paging
from amical.matches import goals, results, service, summaries
from amical.matches.detail import get_match_detail
from amical.matches.schemas import (
    MatchCancellation,
    MatchDetail,
    MatchSummary,
    MatchView,
    ScoreReportInput,
)

router = APIRouter(tags=["matches"])


@router.get("/matches")
async def list_matches(
    session: Session,
    coach_id: CurrentCoachId,
    paging: Paging,
    now: Now,
    view: MatchView = MatchView.UPCOMING,
    team_id: Annotated[UUID | None, Query(alias="teamId")] = None,
    opponent_coach_id: Annotated[UUID | None, Query(alias="opponentCoachId")] = None,
) -> Page[MatchSummary]:
    return await summaries.list_matches(
        session,
        coach_id,
        view,
        team_id=team_id,
        opponent_coach_id=opponent_coach_id,
        paging=paging,
        now=now,
    )


@router.get("/matches/{id}")
async def get_match(
    match_id: PathId, session: Session, coach_id: CurrentCoachId, now: Now
) -> MatchDetail:
    return await get_match_detail(session, coach_id, match_id, now)


@router.post("/matches/{id}/cancel")
async def cancel_match(
    match_id: PathId,
    session: Session,
    coach_id: CurrentCoachId,
    now: Now,
    body: MatchCancellation | None = None,
) -> MatchDetail:
    await service.cancel_own_match(session, coach_id, match_id, body.reason if body else "", now)
    return await get_match_detail(session, coach_id, match_id, now)


@router.put("/matches/{id}/score-report")
async def report_score(
    match_id: PathId, body: ScoreReportInput, session: Session, coach_id: CurrentCoachId, now: Now
) -> MatchDetail:
    await results.report_score(session, coach_id, match_id, body, now)
    return await get_match_detail(session, coach_id, match_id, now)


@router.delete("/goals/{id}")
async def delete_goal(
    goal_id: PathId,
    session: Session,
    coach_id: CurrentCoachId,
    now: Now,
    only_if_duplicate: Annotated[bool, Query(alias="onlyIfDuplicate")] = False,
) -> MatchDetail:
    match = await goals.delete_goal(session, coach_id, goal_id, only_if_duplicate=only_if_duplicate)
    return await get_match_detail(session, coach_id, match.id, now)
