"""Texts of the verification and password reset mails and pages."""

from amical.core.localization import LocalizedText

OPEN_APP = LocalizedText(fr="Ouvrir Amical", en="Open Amical")
INVALID_LINK_TITLE = LocalizedText(
    fr="Ce lien n’est plus valable", en="This link is no longer valid"
)

VERIFICATION_TITLE = LocalizedText(fr="Vérifiez votre e-mail", en="Verify your e-mail")
VERIFICATION_MESSAGE = LocalizedText(
    fr="Bienvenue sur Amical. Activez votre compte pour trouver votre prochain match amical.",
    en="Welcome to Amical. Activate your account to find your next friendly.",
)
VERIFICATION_ACTION = LocalizedText(fr="Activer mon compte", en="Activate my account")
VERIFICATION_FOOTNOTE = LocalizedText(
    fr="Ce lien est valable 24 heures. Si vous n’avez pas créé de compte, ignorez cet e-mail.",
    en="This link lasts 24 hours. If you did not sign up, ignore this e-mail.",
)
VERIFIED_TITLE = LocalizedText(fr="Votre compte est activé", en="Your account is active")
VERIFIED_MESSAGE = LocalizedText(
    fr="Connectez-vous dans l’application et ajoutez votre équipe.",
    en="Sign in from the app and add your team.",
)
INVALID_VERIFICATION_LINK_MESSAGE = LocalizedText(
    fr="Il a expiré ou a déjà servi. Connectez-vous dans l’application\u00a0: si votre compte "
    "n’est pas encore activé, elle vous proposera un nouvel e-mail.",
    en="It has expired or was already used. Sign in from the app: if your account is not "
    "active yet, it will offer you a new e-mail.",
)

RESET_TITLE = LocalizedText(fr="Réinitialisez votre mot de passe", en="Reset your password")
RESET_MESSAGE = LocalizedText(
    fr="Vous avez demandé un nouveau mot de passe pour votre compte Amical.",
    en="You asked for a new password for your Amical account.",
)
RESET_ACTION = LocalizedText(fr="Choisir un nouveau mot de passe", en="Choose a new password")
RESET_FOOTNOTE = LocalizedText(
    fr="Ce lien est valable 1 heure. Si la demande ne vient pas de vous, ignorez cet e-mail.",
    en="This link lasts 1 hour. If the request did not come from you, ignore this e-mail.",
)
EXISTING_ACCOUNT_TITLE = LocalizedText(
    fr="Vous avez déjà un compte Amical", en="You already have an Amical account"
)
EXISTING_ACCOUNT_MESSAGE = LocalizedText(
    fr="Une inscription a été demandée avec votre adresse. Connectez-vous avec votre mot de "
    "passe habituel, ou choisissez-en un nouveau.",
    en="A sign-up was requested with your address. Sign in with your usual password, or "
    "choose a new one.",
)
RESET_FORM_MESSAGE = LocalizedText(
    fr="Tous vos appareils seront déconnectés.", en="All your devices will be signed out."
)
NEW_PASSWORD = LocalizedText(fr="Nouveau mot de passe", en="New password")
SAVE_PASSWORD = LocalizedText(fr="Enregistrer", en="Save")
PASSWORD_LENGTH_ERROR = LocalizedText(
    fr="Saisissez entre {minimum} et {maximum} caractères.",
    en="Enter {minimum} to {maximum} characters.",
)
PASSWORD_CHANGED_TITLE = LocalizedText(fr="Mot de passe modifié", en="Password changed")
PASSWORD_CHANGED_MESSAGE = LocalizedText(
    fr="Connectez-vous dans l’application avec votre nouveau mot de passe.",
    en="Sign in from the app with your new password.",
)
INVALID_RESET_LINK_MESSAGE = LocalizedText(
    fr="Il a expiré ou a déjà servi. Dans l’application, touchez «\u00a0Mot de passe "
    "oublié\u00a0» pour en recevoir un nouveau.",
    en="It has expired or was already used. In the app, tap “Forgot password” to get a new one.",
)
