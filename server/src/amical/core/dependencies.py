"""FastAPI dependencies for all routers.

They are coroutines because FastAPI runs a plain function in its thread pool.
"""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Form, Path, Request
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from amical.core.context import AppContext
from amical.core.localization import Language


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_now(request: Request) -> datetime:
    context = await get_context(request)
    return context.clock.now()


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield an autocommit session for a GET request and one transaction for any other."""
    database = (await get_context(request)).database
    begin_session = database.begin_read if request.method == "GET" else database.begin_transaction
    async with begin_session() as session:
        yield session


async def get_client_ip_address(request: Request) -> str:
    return request.client.host if request.client else ""


async def get_page_language(request: Request, language: str = "") -> Language:
    """Return the `language` query parameter, else the browser's first language, else French."""
    language_tag = language or request.headers.get("accept-language", "")
    return Language.EN if language_tag.lower().startswith(Language.EN) else Language.FR


ClientIpAddress = Annotated[str, Depends(get_client_ip_address)]
Context = Annotated[AppContext, Depends(get_context)]
FormText = Annotated[str, Form()]
Now = Annotated[datetime, Depends(get_now)]
PageLanguage = Annotated[Language, Depends(get_page_language)]
# The `{id}` segment of a route, under a parameter name that says what it identifies.
PathId = Annotated[UUID, Path(alias="id")]
# The function scope commits before the response is sent, so a failed commit is never a 2xx.
Session = Annotated[AsyncSession, Depends(get_session, scope="function")]
