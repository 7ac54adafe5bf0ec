"""The landing page and the legal pages."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from amical.auth.texts import OPEN_APP
from amical.core.dependencies import Context, PageLanguage
from amical.core.localization import Language
from amical.core.settings import Settings
from amical.core.templates import render_page
from amical.website import texts

router = APIRouter(include_in_schema=False)


@router.api_route("/", methods=["GET", "HEAD"])
async def show_landing_page(context: Context, language: PageLanguage) -> HTMLResponse:
    store_links = [
        (texts.APP_STORE, context.settings.app_store_url),
        (texts.PLAY_STORE, context.settings.play_store_url),
    ]
    return render_page(
        "website/landing.html",
        language,
        texts=texts,
        store_links=store_links,
        open_app_label=OPEN_APP,
    )


@router.api_route("/terms", methods=["GET", "HEAD"])
async def show_terms_page(context: Context, language: PageLanguage) -> HTMLResponse:
    return _render_legal_page("terms", language, context.settings)


@router.api_route("/privacy", methods=["GET", "HEAD"])
async def show_privacy_page(context: Context, language: PageLanguage) -> HTMLResponse:
    return _render_legal_page("privacy", language, context.settings)


def _render_legal_page(page_name: str, language: Language, settings: Settings) -> HTMLResponse:
    return render_page(
        f"website/{page_name}.{language}.html",
        language,
        operator_name=settings.operator_name,
        operator_email=settings.operator_email,
    )
