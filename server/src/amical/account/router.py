from typing import Annotated

from fastapi import APIRouter, Depends

from amical.account import deletion, export, teams
from amical.account.schemas import AccountDeletion
from amical.announcements.scope import ItemScope
from amical.auth.dependencies import BearerCredentials, CurrentCoachId, get_current_coach_id
from amical.auth.schemas import Credentials
from amical.coaches.service import get_own_coach
from amical.core.dependencies import ClientIpAddress, Context, Now, PathId, Session
from amical.core.pagination import Page
from amical.moderation.open_items import list_open_items
from amical.moderation.schemas import OpenItem
from amical.teams.access import get_own_team

router = APIRouter(tags=["account"])


async def get_current_email(credentials: BearerCredentials, context: Context, now: Now) -> str:
    """Authenticate without `Session`, which would hold a connection during the password hash."""
    async with context.database.begin_read() as session:
        coach_id = await get_current_coach_id(credentials, session, now)
        return (await get_own_coach(session, coach_id)).email


@router.get("/teams/{id}/open-items")
async def list_team_open_items(
    team_id: PathId, session: Session, coach_id: CurrentCoachId, now: Now
) -> Page[OpenItem]:
    """List what archiving the team would cancel. Its sport can change only when this is empty."""
    await get_own_team(session, coach_id, team_id)
    return Page(items=await list_open_items(session, ItemScope(coach_id, team_id=team_id), now))


@router.post("/teams/{id}/archive", status_code=204)
async def archive_team(
    team_id: PathId, session: Session, coach_id: CurrentCoachId, now: Now
) -> None:
    await teams.archive_team(session, coach_id, team_id, now)


@router.post("/me/export", status_code=204)
async def request_data_export(session: Session, coach_id: CurrentCoachId, now: Now) -> None:
    """Mail the coach their data as a JSON attachment."""
    await export.request_export(session, coach_id, now)


@router.delete("/me", status_code=204)
async def delete_account(
    body: AccountDeletion,
    email: Annotated[str, Depends(get_current_email)],
    context: Context,
    ip_address: ClientIpAddress,
) -> None:
    credentials = Credentials(email=email, password=body.password)
    await deletion.delete_account(context, credentials, ip_address)
