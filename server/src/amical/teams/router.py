from fastapi import APIRouter

from amical.account.teams import check_sport_change
from amical.auth.dependencies import CurrentCoachId
from amical.core.dependencies import Now, PathId, Session
from amical.core.pagination import Page
from amical.matches.service import refresh_team_snapshots
from amical.search.profile_changes import record_profile_change
from amical.teams import service
from amical.teams.models import Team
from amical.teams.schemas import OwnTeam, TeamCreation, TeamInput

router = APIRouter(tags=["teams"])


@router.get("/me/teams")
async def list_own_teams(session: Session, coach_id: CurrentCoachId) -> Page[OwnTeam]:
    return await service.list_own_teams(session, coach_id)


@router.post("/teams", status_code=201)
async def create_team(
    body: TeamCreation, session: Session, coach_id: CurrentCoachId, now: Now
) -> OwnTeam:
    # A repeated `client_id` updates the team that it created.
    await check_sport_change(session, coach_id, Team.client_id == body.client_id, body.sport, now)
    await record_profile_change(session, coach_id, now)
    return await service.create_team(session, coach_id, body, now)


@router.put("/teams/{id}")
async def update_team(
    team_id: PathId, body: TeamInput, session: Session, coach_id: CurrentCoachId, now: Now
) -> OwnTeam:
    await check_sport_change(session, coach_id, Team.id == team_id, body.sport, now)
    await record_profile_change(session, coach_id, now)
    team = await service.update_team(session, coach_id, team_id, body)
    await refresh_team_snapshots(session, team, now)
    return team
