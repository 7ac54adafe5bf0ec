"""Texts of the web page behind a shared announcement link."""

from amical.core.localization import LocalizedText

OPEN_TITLE = LocalizedText(
    fr="Une équipe cherche un match amical", en="A team is looking for a friendly"
)
OPEN_MESSAGE = LocalizedText(
    fr="Ouvrez l’annonce dans Amical pour voir l’équipe, la date et le lieu, et pour y répondre.",
    en="Open the announcement in Amical to see the team, date and place, and to answer it.",
)
CLOSED_TITLE = LocalizedText(
    fr="Cette annonce n’est plus disponible", en="This announcement is no longer available"
)
CLOSED_MESSAGE = LocalizedText(
    fr="D’autres équipes cherchent un match amical dans l’application.",
    en="Other teams are looking for a friendly in the app.",
)
OPEN_ANNOUNCEMENT = LocalizedText(fr="Ouvrir dans Amical", en="Open in Amical")
GET_APP = LocalizedText(fr="Vous n’avez pas l’application\u00a0?", en="Don’t have the app?")
