"""Texts of the landing page."""

from amical.core.localization import LocalizedText

TITLE = LocalizedText(fr="Trouvez votre prochain match amical", en="Find your next friendly")
HEADLINE_HTML = LocalizedText(
    fr="Du temps de jeu pour <em>tous</em> vos joueurs.",
    en="Time on the pitch for <em>all</em> your players.",
)
SUMMARY = LocalizedText(
    fr="Trouvez un match amical près de chez vous. Football, futsal et foot de rue.",
    en="Find a friendly near you. Football, futsal and street football.",
)
OTHER_LANGUAGE = LocalizedText(fr="English", en="Français")
SATURDAY = LocalizedText(fr="Samedi", en="Saturday")
MATCH_CONFIRMED = LocalizedText(fr="Match confirmé", en="Match confirmed")
APP_STORE = LocalizedText(fr="Télécharger pour iPhone", en="Download for iPhone")
PLAY_STORE = LocalizedText(fr="Télécharger pour Android", en="Download for Android")

STEPS_TITLE = LocalizedText(
    fr="De l’annonce au coup de sifflet final", en="From announcement to final whistle"
)
STEPS = [
    (
        LocalizedText(fr="Proposez une date", en="Offer a date"),
        LocalizedText(
            fr="Publiez une annonce, ou défiez une équipe de votre catégorie et de votre niveau.",
            en="Post an announcement, or challenge a team of your category and level.",
        ),
    ),
    (
        LocalizedText(fr="Choisissez l’adversaire", en="Pick your opponent"),
        LocalizedText(
            fr="Comparez la distance et la forme, réglez les détails par message, puis acceptez.",
            en="Compare distance and recent form, settle the details by message, then accept.",
        ),
    ),
    (
        LocalizedText(fr="Faites jouer tout le monde", en="Get everyone playing"),
        LocalizedText(
            fr="Notez les buts en direct, confirmez le score et repérez qui a le moins joué.",
            en="Record goals live, confirm the score and see who has played least.",
        ),
    ),
]

PRIVACY_TITLE = LocalizedText(
    fr="Entre coachs, sans donner votre numéro", en="Coach to coach, with no phone number"
)
PRIVACY_MESSAGE = LocalizedText(
    fr="Les autres coachs ne voient ni votre e-mail, ni le nom de vos joueurs. Aucune publicité.",
    en="Other coaches see neither your e-mail address nor your players’ names. No advertising.",
)
