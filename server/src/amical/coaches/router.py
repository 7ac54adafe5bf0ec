from fastapi import APIRouter

from amical.auth.dependencies import CurrentCoachId
from amical.coaches import service
from amical.coaches.schemas import CoachUpdate, OwnCoach
from amical.core.dependencies import Now, Session
from amical.notifications.push import register_push_token
from amical.search.profile_changes import record_profile_change
from amical.teams.service import refresh_search_columns

router = APIRouter(tags=["coaches"])


@router.get("/me")
async def get_own_coach(session: Session, coach_id: CurrentCoachId) -> OwnCoach:
    return await service.get_own_coach(session, coach_id)


@router.patch("/me")
async def update_own_coach(
    body: CoachUpdate, session: Session, coach_id: CurrentCoachId, now: Now
) -> OwnCoach:
    if body.push_token is not None:
        await register_push_token(session, coach_id, body.push_token)
    if body.region is not None:
        await record_profile_change(session, coach_id, now)
    coach = await service.update_own_coach(session, coach_id, body)
    await refresh_search_columns(session, coach_id)
    return coach
