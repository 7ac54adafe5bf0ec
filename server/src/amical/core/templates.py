"""Jinja rendering of web pages and mails."""

import secrets

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from amical.core.localization import Language, LocalizedText

APP_URL = "amical://"

_FOOTER_LINKS = {
    "/terms": LocalizedText(fr="Conditions d’utilisation", en="Terms of use"),
    "/privacy": LocalizedText(fr="Confidentialité", en="Privacy"),
    "/delete-account": LocalizedText(fr="Supprimer mon compte", en="Delete my account"),
}

_environment = Environment(
    loader=PackageLoader("amical"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(template_name: str, language: Language, **values: object) -> str:
    return _environment.get_template(template_name).render(language=language, **values)


def render_page(
    template_name: str, language: Language, status_code: int = 200, **values: object
) -> HTMLResponse:
    """Render a web page. A script runs only with the attribute `nonce="{{ nonce }}"`."""
    nonce = secrets.token_urlsafe()
    return HTMLResponse(
        render_template(
            template_name,
            language,
            nonce=nonce,
            app_url=APP_URL,
            footer_links=_FOOTER_LINKS,
            **values,
        ),
        status_code,
        headers={
            "Content-Security-Policy": (
                f"default-src 'none'; script-src 'nonce-{nonce}'; "
                "style-src 'self' 'unsafe-inline'; font-src 'self'; img-src 'self'; "
                "form-action 'self'; frame-ancestors 'none'; base-uri 'none'"
            ),
            # The URL of a page can hold the token of a mail link.
            "Referrer-Policy": "no-referrer",
            "Cache-Control": "no-store",
        },
    )
