from fastapi import APIRouter

from amical.auth.dependencies import CurrentCoachId
from amical.coaches import service
from amical.coaches.schemas import CoachUpdate, OwnCoach
from amical.core.dependencies import Session

router = APIRouter(tags=["coaches"])


@router.get("/me")
async def get_own_coach(session: Session, coach_id: CurrentCoachId) -> OwnCoach:
    return await service.get_own_coach(session, coach_id)


@router.patch("/me")
async def update_own_coach(
    body: CoachUpdate, session: Session, coach_id: CurrentCoachId
) -> OwnCoach:
    return await service.update_own_coach(session, coach_id, body)
