"""The 18 French regions and their time zones."""

from enum import StrEnum, auto
from zoneinfo import ZoneInfo


class Region(StrEnum):
    AUVERGNE_RHONE_ALPES = auto()
    BOURGOGNE_FRANCHE_COMTE = auto()
    BRETAGNE = auto()
    CENTRE_VAL_DE_LOIRE = auto()
    CORSE = auto()
    GRAND_EST = auto()
    GUADELOUPE = auto()
    GUYANE = auto()
    HAUTS_DE_FRANCE = auto()
    ILE_DE_FRANCE = auto()
    LA_REUNION = auto()
    MARTINIQUE = auto()
    MAYOTTE = auto()
    NORMANDIE = auto()
    NOUVELLE_AQUITAINE = auto()
    OCCITANIE = auto()
    PAYS_DE_LA_LOIRE = auto()
    PROVENCE_ALPES_COTE_D_AZUR = auto()


_OVERSEAS_TIME_ZONES = {
    Region.GUADELOUPE: "America/Guadeloupe",
    Region.GUYANE: "America/Cayenne",
    Region.LA_REUNION: "Indian/Reunion",
    Region.MARTINIQUE: "America/Martinique",
    Region.MAYOTTE: "Indian/Mayotte",
}


def get_time_zone(region: Region) -> ZoneInfo:
    return ZoneInfo(_OVERSEAS_TIME_ZONES.get(region, "Europe/Paris"))
