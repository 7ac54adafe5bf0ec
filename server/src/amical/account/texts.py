"""Texts of the export mail and of the account deletion page."""

from amical.core.localization import LocalizedText

EXPORT_TITLE = LocalizedText(fr="Vos données Amical", en="Your Amical data")
EXPORT_MESSAGE = LocalizedText(
    fr="Le fichier joint contient vos données au format JSON\u00a0: profil, équipes, joueurs, "
    "matchs, temps de jeu et messages.",
    en="The attached file holds your data in JSON format: profile, teams, players, matches, "
    "playing time and messages.",
)
EXPORT_FOOTNOTE = LocalizedText(
    fr="Il contient le nom de vos joueurs\u00a0: gardez-le pour vous. Si la demande ne vient pas "
    "de vous, changez votre mot de passe.",
    en="It holds your players’ names, so keep it private. If the request did not come from you, "
    "change your password.",
)

DELETION_TITLE = LocalizedText(fr="Supprimer votre compte", en="Delete your account")
DELETION_CONSEQUENCES = [
    LocalizedText(
        fr="Votre profil, vos équipes, vos joueurs et vos messages sont effacés définitivement.",
        en="Your profile, teams, players and messages are erased for good.",
    ),
    LocalizedText(
        fr="Vos annonces, vos défis et vos matchs sans résultat confirmé sont annulés. Vos "
        "adversaires sont prévenus.",
        en="Your announcements, challenges and matches without a confirmed result are cancelled. "
        "Your opponents are told.",
    ),
    LocalizedText(
        fr="Ils gardent les résultats confirmés, contre «\u00a0Équipe supprimée\u00a0».",
        en="They keep confirmed results, against “Deleted team”.",
    ),
]
EMAIL = LocalizedText(fr="E-mail", en="E-mail")
PASSWORD = LocalizedText(fr="Mot de passe", en="Password")
DELETION_ACTION = LocalizedText(fr="Supprimer définitivement", en="Delete for good")
FORGOTTEN_PASSWORD_HINT = LocalizedText(
    fr="Mot de passe oublié\u00a0? Réinitialisez-le dans l’application, ou écrivez à",
    en="Forgot your password? Reset it from the app, or write to",
)
INVALID_CREDENTIALS_ERROR = LocalizedText(
    fr="E-mail ou mot de passe incorrect.", en="Incorrect e-mail or password."
)
RATE_LIMITED_ERROR = LocalizedText(
    fr="Trop de tentatives. Réessayez dans {minutes}\u00a0min.",
    en="Too many attempts. Try again in {minutes}\u00a0min.",
)
DELETED_TITLE = LocalizedText(fr="Votre compte est supprimé", en="Your account is deleted")
DELETED_MESSAGE = LocalizedText(
    fr="Vos données sont effacées. Merci d’avoir fait jouer vos équipes avec Amical.",
    en="Your data is erased. Thank you for getting your teams on the pitch with Amical.",
)
