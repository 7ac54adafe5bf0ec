"""The web page behind the link of a notification mail. Mail clients drop custom-scheme links."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from amical.auth.texts import OPEN_APP
from amical.core.dependencies import PageLanguage, PathId
from amical.core.templates import render_page
from amical.notifications import texts
from amical.notifications.models import NotificationKind

router = APIRouter(include_in_schema=False)


@router.api_route("/open/{kind}/{id}", methods=["GET", "HEAD"])
async def show_notification_page(
    kind: NotificationKind, subject_id: PathId, language: PageLanguage
) -> HTMLResponse:
    template = texts.TEMPLATES[kind]
    return render_page(
        "notifications/open_app.html",
        language,
        title=template.title,
        message=texts.OPEN_PAGE_MESSAGE,
        action=OPEN_APP,
        app_path=template.path.format(id=subject_id).removeprefix("/"),
    )
