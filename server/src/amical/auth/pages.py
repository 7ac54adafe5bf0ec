"""The web pages behind mail links.

GET and HEAD consume no token, because mail scanners follow links.
"""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from amical.auth import service, texts
from amical.auth.errors import InvalidLinkError
from amical.auth.link_tokens import get_link_token
from amical.auth.models import LinkPurpose
from amical.auth.schemas import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, PasswordReset
from amical.core.dependencies import Context, FormText, PageLanguage, Session
from amical.core.localization import Language, LocalizedText
from amical.core.templates import render_page

router = APIRouter(prefix="/auth", include_in_schema=False)


@router.api_route("/verify", methods=["GET", "HEAD"])
async def show_verification_page(language: PageLanguage, token: str = "") -> HTMLResponse:
    return render_page("auth/verify.html", language, texts=texts, token=token)


@router.post("/verify/submit")
async def submit_verification_page(
    session: Session, context: Context, language: PageLanguage, token: FormText = ""
) -> HTMLResponse:
    try:
        await service.verify_email(session, context, token)
    except InvalidLinkError:
        return _render_invalid_link(language, texts.INVALID_VERIFICATION_LINK_MESSAGE)
    return _render_notice(language, texts.VERIFIED_TITLE, texts.VERIFIED_MESSAGE)


@router.api_route("/reset-password", methods=["GET", "HEAD"])
async def show_reset_page(
    session: Session, context: Context, language: PageLanguage, token: str = ""
) -> HTMLResponse:
    try:
        await get_link_token(session, context, LinkPurpose.PASSWORD_RESET, token)
    except InvalidLinkError:
        return _render_invalid_link(language, texts.INVALID_RESET_LINK_MESSAGE)
    return render_page("auth/reset_password.html", language, texts=texts, token=token, error=None)


@router.post("/reset-password/submit")
async def submit_reset_page(
    session: Session,
    context: Context,
    language: PageLanguage,
    token: FormText = "",
    password: FormText = "",
) -> HTMLResponse:
    try:
        body = PasswordReset(token=token, password=password)
    except ValidationError:
        error = texts.PASSWORD_LENGTH_ERROR.format(
            language, minimum=MIN_PASSWORD_LENGTH, maximum=MAX_PASSWORD_LENGTH
        )
        return render_page(
            "auth/reset_password.html", language, 422, texts=texts, token=token, error=error
        )
    try:
        await service.reset_password(session, context, body)
    except InvalidLinkError:
        return _render_invalid_link(language, texts.INVALID_RESET_LINK_MESSAGE)
    return _render_notice(language, texts.PASSWORD_CHANGED_TITLE, texts.PASSWORD_CHANGED_MESSAGE)


def _render_notice(
    language: Language, title: LocalizedText, message: LocalizedText, status_code: int = 200
) -> HTMLResponse:
    return render_page(
        "auth/notice.html", language, status_code, texts=texts, title=title, message=message
    )


def _render_invalid_link(language: Language, message: LocalizedText) -> HTMLResponse:
    return _render_notice(language, texts.INVALID_LINK_TITLE, message, InvalidLinkError.status_code)
