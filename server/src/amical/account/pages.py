"""The web page that deletes an account without the app."""

import math

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from amical.account import texts
from amical.account.deletion import delete_account
from amical.account.errors import WrongPasswordError
from amical.auth.schemas import Credentials
from amical.core.context import AppContext
from amical.core.dependencies import ClientIpAddress, Context, FormText, PageLanguage
from amical.core.errors import RateLimitedError
from amical.core.localization import Language
from amical.core.templates import render_page

router = APIRouter(prefix="/delete-account", include_in_schema=False)


@router.api_route("", methods=["GET", "HEAD"])
async def show_deletion_page(context: Context, language: PageLanguage) -> HTMLResponse:
    return _render_form(context, language)


@router.post("")
async def submit_deletion_page(
    context: Context,
    language: PageLanguage,
    ip_address: ClientIpAddress,
    email: FormText = "",
    password: FormText = "",
) -> HTMLResponse:
    try:
        await delete_account(context, Credentials(email=email, password=password), ip_address)
    except (ValidationError, WrongPasswordError):
        message = texts.INVALID_CREDENTIALS_ERROR.format(language)
        return _render_form(context, language, WrongPasswordError.status_code, email, message)
    except RateLimitedError as error:
        minutes = math.ceil(error.retry_after_seconds / 60)
        message = texts.RATE_LIMITED_ERROR.format(language, minutes=minutes)
        response = _render_form(context, language, error.status_code, email, message)
        response.headers["Retry-After"] = str(error.retry_after_seconds)
        return response
    return render_page("account/deleted.html", language, texts=texts)


def _render_form(
    context: AppContext,
    language: Language,
    status_code: int = 200,
    email: str = "",
    error: str = "",
) -> HTMLResponse:
    return render_page(
        "account/delete.html",
        language,
        status_code,
        texts=texts,
        operator_email=context.settings.operator_email,
        email=email,
        error=error,
    )
