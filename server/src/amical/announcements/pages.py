"""The public web page behind a shared announcement link. It shows no coach or team data."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from amical.announcements import service, texts
from amical.announcements.detail import SHARE_PATH
from amical.core.dependencies import Context, Now, PageLanguage, PathId, Session
from amical.core.templates import render_page

router = APIRouter(include_in_schema=False)


@router.api_route(SHARE_PATH, methods=["GET", "HEAD"])
async def show_shared_announcement_page(
    announcement_id: PathId, session: Session, context: Context, now: Now, language: PageLanguage
) -> HTMLResponse:
    is_open = await service.is_announcement_open(session, announcement_id, now)
    return render_page(
        "announcements/shared.html",
        language,
        texts=texts,
        title=texts.OPEN_TITLE if is_open else texts.CLOSED_TITLE,
        message=texts.OPEN_MESSAGE if is_open else texts.CLOSED_MESSAGE,
        announcement_id=announcement_id,
        landing_url=context.settings.build_public_url(f"/?language={language}"),
    )
