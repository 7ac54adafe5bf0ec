"""The public web page behind a shared announcement link. It shows no coach or team data."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from fastapi.responses import HTMLResponse
from pydantic import Field

from amical.announcements import service, texts
from amical.announcements.detail import SHARE_PATH
from amical.core.dependencies import Context, Now, PageLanguage, Session
from amical.core.templates import render_page

router = APIRouter(include_in_schema=False)

# A chat app can truncate a link or append punctuation, which leaves a `str`.
SharedId = Annotated[UUID | str, Field(union_mode="left_to_right"), Path(alias="id")]


@router.api_route(SHARE_PATH, methods=["GET", "HEAD"])
async def show_shared_announcement_page(
    announcement_id: SharedId, session: Session, context: Context, now: Now, language: PageLanguage
) -> HTMLResponse:
    is_open = isinstance(announcement_id, UUID) and await service.is_announcement_open(
        session, announcement_id, now
    )
    return render_page(
        "announcements/shared.html",
        language,
        texts=texts,
        title=texts.OPEN_TITLE if is_open else texts.CLOSED_TITLE,
        message=texts.OPEN_MESSAGE if is_open else texts.CLOSED_MESSAGE,
        app_path=f"announcements/{announcement_id}" if is_open else "",
        landing_url=context.settings.build_public_url(f"/?language={language}"),
    )
