from typing import Annotated

from fastapi import APIRouter, Query

from amical.auth.dependencies import CurrentCoachId
from amical.challenges import creation, queries, service, suggestions
from amical.challenges.schemas import (
    ChallengeCard,
    ChallengeCreation,
    ChallengeDetail,
    ChallengeDirection,
    ChallengeInput,
    ChallengePreview,
    SuggestedOpponent,
)
from amical.core.dependencies import Now, PathId, Session
from amical.core.pagination import Page, Paging
from amical.matches.detail import get_match_detail
from amical.matches.schemas import MatchDetail

router = APIRouter(tags=["challenges"])


@router.get("/challenges")
async def list_challenges(
    session: Session,
    coach_id: CurrentCoachId,
    now: Now,
    paging: Paging,
    direction: ChallengeDirection | None = None,
) -> Page[ChallengeCard]:
    return await queries.list_challenges(session, coach_id, direction, paging, now)


@router.post("/challenges", status_code=201)
async def create_challenge(
    body: ChallengeCreation, session: Session, coach_id: CurrentCoachId, now: Now
) -> ChallengeDetail:
    challenge = await creation.create_challenge(session, coach_id, body, now)
    return await queries.get_challenge_detail(session, coach_id, challenge.id, now)


@router.get("/challenges/preview")
async def preview_challenge(
    query: Annotated[ChallengeInput, Query()], session: Session, coach_id: CurrentCoachId, now: Now
) -> ChallengePreview:
    return await creation.preview_challenge(session, coach_id, query, now)


@router.get("/challenges/{id}")
async def get_challenge(
    challenge_id: PathId, session: Session, coach_id: CurrentCoachId, now: Now
) -> ChallengeDetail:
    return await queries.get_challenge_detail(session, coach_id, challenge_id, now)


@router.post("/challenges/{id}/accept")
async def accept_challenge(
    challenge_id: PathId, session: Session, coach_id: CurrentCoachId, now: Now
) -> MatchDetail:
    match = await service.accept_challenge(session, coach_id, challenge_id, now)
    return await get_match_detail(session, coach_id, match.id, now)


@router.post("/challenges/{id}/decline", status_code=204)
async def decline_challenge(
    challenge_id: PathId, session: Session, coach_id: CurrentCoachId, now: Now
) -> None:
    await service.decline_challenge(session, coach_id, challenge_id, now)


@router.post("/challenges/{id}/withdraw", status_code=204)
async def withdraw_challenge(
    challenge_id: PathId, session: Session, coach_id: CurrentCoachId, now: Now
) -> None:
    await service.withdraw_challenge(session, coach_id, challenge_id, now)


@router.get("/announcements/{id}/suggestions")
async def list_suggested_opponents(
    announcement_id: PathId, session: Session, coach_id: CurrentCoachId, now: Now
) -> Page[SuggestedOpponent]:
    return await suggestions.list_suggested_opponents(session, coach_id, announcement_id, now)
