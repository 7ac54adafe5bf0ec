"""Rendering of a mail as text and as branded HTML."""

from collections.abc import Sequence
from dataclasses import dataclass

from amical.core.adapters import Mail
from amical.core.localization import Language, LocalizedText
from amical.core.templates import render_template

GREETING = LocalizedText(fr="Bonjour {first_name},", en="Hello {first_name},")
_TAGLINE = LocalizedText(
    fr="Amical · Du temps de jeu pour tous vos joueurs",
    en="Amical · Time on the pitch for all your players",
)


@dataclass(frozen=True)
class MailLink:
    label: str
    url: str


def render_mail(
    *,
    to: str,
    language: Language,
    subject: str,
    paragraphs: Sequence[str],
    link: MailLink | None = None,
    footnote: str = "",
) -> Mail:
    """Return a mail whose HTML part escapes every argument."""
    values = {
        "subject": subject,
        "paragraphs": paragraphs,
        "link": link,
        "footnote": footnote,
        "tagline": _TAGLINE.format(language),
    }
    return Mail(
        to=to,
        subject=subject,
        text=render_template("mail.txt", language, **values),
        html=render_template("mail.html", language, **values),
    )
