"""What each kind of notification says and opens, in the inbox, in a push and in a mail."""

from dataclasses import dataclass

from amical.core.localization import LocalizedText
from amical.notifications.models import NotificationKind

DELETED_ACTOR = LocalizedText(fr="Équipe supprimée", en="Deleted team")
KICKOFF = LocalizedText(
    fr="{weekday} {day}\u00a0{month} à {time}", en="{weekday} {day}\u00a0{month} at {time}"
)
FIRST_DAY_OF_MONTH = LocalizedText(fr="1er", en="1")
WEEKDAY_NAMES = LocalizedText(
    fr="lun. mar. mer. jeu. ven. sam. dim.", en="Mon Tue Wed Thu Fri Sat Sun"
)
MONTH_NAMES = LocalizedText(
    fr="janv. févr. mars avr. mai juin juil. août sept. oct. nov. déc.",
    en="Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec",
)
MAIL_FOOTNOTE = LocalizedText(
    fr="Vous pouvez désactiver ces e-mails dans les réglages de notifications de votre profil.",
    en="You can turn these e-mails off in the notification settings of your profile.",
)
OPEN_PAGE_MESSAGE = LocalizedText(
    fr="Si l’application ne s’ouvre pas, suivez ce lien sur le téléphone où elle est installée.",
    en="If the app does not open, follow this link on the phone where it is installed.",
)

_ANNOUNCEMENT_PATH = "/announcements/{id}"
_CHALLENGE_PATH = "/challenges/{id}"
_COACH_PATH = "/coaches/{id}"
_MATCH_PATH = "/matches/{id}"
_RESULT_PATH = "/matches/{id}/result"


@dataclass(frozen=True, kw_only=True)
class NotificationTemplate:
    """In `body`, `{kickoff}` is empty or a space and a date in parentheses."""

    title: LocalizedText
    body: LocalizedText
    path: str


TEMPLATES = {
    NotificationKind.COACH_JOINED: NotificationTemplate(
        title=LocalizedText(fr="Nouveau coach dans votre région", en="New coach in your region"),
        body=LocalizedText(
            fr="{actor} vient de rejoindre Amical.", en="{actor} has just joined Amical."
        ),
        path=_COACH_PATH,
    ),
    NotificationKind.ALERT_MATCHED: NotificationTemplate(
        title=LocalizedText(fr="Du nouveau pour votre alerte", en="New result for your alert"),
        body=LocalizedText(
            fr="{actor} correspond à votre recherche.", en="{actor} matches your search."
        ),
        path=_COACH_PATH,
    ),
    NotificationKind.MESSAGE_RECEIVED: NotificationTemplate(
        title=LocalizedText(fr="Nouveau message", en="New message"),
        body=LocalizedText(fr="{actor} vous a écrit.", en="{actor} wrote to you."),
        path="/conversations/{id}",
    ),
    NotificationKind.ANNOUNCEMENT_POSTED: NotificationTemplate(
        title=LocalizedText(fr="Nouvelle annonce", en="New announcement"),
        body=LocalizedText(
            fr="{actor} cherche un adversaire{kickoff}.",
            en="{actor} is looking for an opponent{kickoff}.",
        ),
        path=_ANNOUNCEMENT_PATH,
    ),
    NotificationKind.ANNOUNCEMENTS_GROUPED: NotificationTemplate(
        title=LocalizedText(fr="Nouvelles annonces", en="New announcements"),
        body=LocalizedText(
            fr="Des équipes de votre sport cherchent un adversaire.",
            en="Teams in your sport are looking for an opponent.",
        ),
        path="/",
    ),
    NotificationKind.ANNOUNCEMENT_WITHDRAWN: NotificationTemplate(
        title=LocalizedText(fr="Annonce retirée", en="Announcement withdrawn"),
        body=LocalizedText(
            fr="{actor} a retiré son annonce{kickoff}.",
            en="{actor} withdrew their announcement{kickoff}.",
        ),
        path=_ANNOUNCEMENT_PATH,
    ),
    NotificationKind.INTEREST_RECEIVED: NotificationTemplate(
        title=LocalizedText(fr="Une équipe est intéressée", en="A team is interested"),
        body=LocalizedText(
            fr="{actor} a répondu à votre annonce{kickoff}.",
            en="{actor} answered your announcement{kickoff}.",
        ),
        path=_ANNOUNCEMENT_PATH,
    ),
    NotificationKind.INTEREST_DECLINED: NotificationTemplate(
        title=LocalizedText(fr="Demande non retenue", en="Interest declined"),
        body=LocalizedText(
            fr="{actor} n’a pas retenu votre demande{kickoff}.",
            en="{actor} declined your interest{kickoff}.",
        ),
        path=_ANNOUNCEMENT_PATH,
    ),
    NotificationKind.INTEREST_WITHDRAWN: NotificationTemplate(
        title=LocalizedText(fr="Demande retirée", en="Interest withdrawn"),
        body=LocalizedText(
            fr="{actor} a retiré sa demande{kickoff}.",
            en="{actor} is no longer interested{kickoff}.",
        ),
        path=_ANNOUNCEMENT_PATH,
    ),
    NotificationKind.CHALLENGE_RECEIVED: NotificationTemplate(
        title=LocalizedText(fr="Nouveau défi", en="New challenge"),
        body=LocalizedText(
            fr="{actor} vous propose un match amical{kickoff}.",
            en="{actor} challenges you to a friendly{kickoff}.",
        ),
        path=_CHALLENGE_PATH,
    ),
    NotificationKind.CHALLENGE_DECLINED: NotificationTemplate(
        title=LocalizedText(fr="Défi refusé", en="Challenge declined"),
        body=LocalizedText(
            fr="{actor} a refusé votre défi{kickoff}.",
            en="{actor} declined your challenge{kickoff}.",
        ),
        path=_CHALLENGE_PATH,
    ),
    NotificationKind.CHALLENGE_WITHDRAWN: NotificationTemplate(
        title=LocalizedText(fr="Défi retiré", en="Challenge withdrawn"),
        body=LocalizedText(
            fr="{actor} a retiré son défi{kickoff}.",
            en="{actor} withdrew their challenge{kickoff}.",
        ),
        path=_CHALLENGE_PATH,
    ),
    NotificationKind.RESCHEDULE_PROPOSED: NotificationTemplate(
        title=LocalizedText(fr="Autre date proposée", en="Another date proposed"),
        body=LocalizedText(
            fr="{actor} propose une autre date pour votre match{kickoff}.",
            en="{actor} proposes another date for your match{kickoff}.",
        ),
        path=_CHALLENGE_PATH,
    ),
    NotificationKind.MATCH_SCHEDULED: NotificationTemplate(
        title=LocalizedText(fr="Match programmé", en="Match scheduled"),
        body=LocalizedText(
            fr="Votre match contre {actor} est programmé{kickoff}.",
            en="Your match against {actor} is scheduled{kickoff}.",
        ),
        path=_MATCH_PATH,
    ),
    NotificationKind.MATCH_RESCHEDULED: NotificationTemplate(
        title=LocalizedText(fr="Match déplacé", en="Match rescheduled"),
        body=LocalizedText(
            fr="{actor} a accepté la nouvelle date{kickoff}.",
            en="{actor} accepted the new date{kickoff}.",
        ),
        path=_MATCH_PATH,
    ),
    NotificationKind.MATCH_CANCELLED: NotificationTemplate(
        title=LocalizedText(fr="Match annulé", en="Match cancelled"),
        body=LocalizedText(
            fr="Votre match contre {actor} est annulé{kickoff}.",
            en="Your match against {actor} is cancelled{kickoff}.",
        ),
        path=_MATCH_PATH,
    ),
    NotificationKind.MATCH_REMINDER: NotificationTemplate(
        title=LocalizedText(fr="Votre match approche", en="Your match is coming up"),
        body=LocalizedText(
            fr="Vous jouez contre {actor}{kickoff}.", en="You play {actor}{kickoff}."
        ),
        path=_MATCH_PATH,
    ),
    NotificationKind.RESULT_REQUESTED: NotificationTemplate(
        title=LocalizedText(fr="Résultat à confirmer", en="Result to confirm"),
        body=LocalizedText(
            fr="{actor} a saisi le score de votre match{kickoff}.",
            en="{actor} submitted the score of your match{kickoff}.",
        ),
        path=_RESULT_PATH,
    ),
    NotificationKind.RESULT_REMINDER: NotificationTemplate(
        title=LocalizedText(fr="Résultat en attente", en="Result still unconfirmed"),
        body=LocalizedText(
            fr="Le score contre {actor} attend votre confirmation{kickoff}.",
            en="The score against {actor} awaits your confirmation{kickoff}.",
        ),
        path=_RESULT_PATH,
    ),
    NotificationKind.RESULT_DISPUTED: NotificationTemplate(
        title=LocalizedText(fr="Résultat contesté", en="Result disputed"),
        body=LocalizedText(
            fr="{actor} a saisi un autre score{kickoff}.",
            en="{actor} reported a different score{kickoff}.",
        ),
        path=_RESULT_PATH,
    ),
    NotificationKind.RESULT_CONFIRMED: NotificationTemplate(
        title=LocalizedText(fr="Résultat confirmé", en="Result confirmed"),
        body=LocalizedText(
            fr="{actor} a confirmé le score{kickoff}.", en="{actor} confirmed the score{kickoff}."
        ),
        path=_MATCH_PATH,
    ),
}
