from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from amical.auth.session_tokens import Principal, authenticate_token
from amical.core.dependencies import Now, Session
from amical.core.errors import UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_principal(credentials: BearerCredentials, session: Session, now: Now) -> Principal:
    if credentials is None:
        raise UnauthorizedError("The Authorization header must hold a Bearer token")
    return await authenticate_token(session, credentials.credentials, now)


async def get_current_coach_id(credentials: BearerCredentials, session: Session, now: Now) -> UUID:
    return (await get_principal(credentials, session, now)).coach_id


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]
CurrentCoachId = Annotated[UUID, Depends(get_current_coach_id)]
