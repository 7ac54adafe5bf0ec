"""The ranking of teams to challenge."""

from dataclasses import dataclass
from enum import StrEnum, auto

LEVEL_GAP_PENALTY_KM = 20
OTHER_DAY_PENALTY_KM = 15
NEARBY_KM = 15


class SuggestionReason(StrEnum):
    SAME_LEVEL = auto()
    CLOSE_LEVEL = auto()
    NEARBY = auto()
    PREFERS_DAY = auto()
    FREE_THAT_DAY = auto()


@dataclass(frozen=True, kw_only=True)
class OpponentFit:
    distance_km: float
    level_gap: int
    prefers_day: bool


def compute_ranking_cost(fit: OpponentFit) -> float:
    """Return the cost of an opponent in kilometres. The lowest cost ranks first.

    Each mismatch counts as extra distance: a team of the same level 19 km away ranks before a
    team one level apart at 0 km.
    """
    day_penalty_km = 0 if fit.prefers_day else OTHER_DAY_PENALTY_KM
    return fit.distance_km + fit.level_gap * LEVEL_GAP_PENALTY_KM + day_penalty_km


def list_reasons(fit: OpponentFit) -> list[SuggestionReason]:
    reasons = [SuggestionReason.CLOSE_LEVEL if fit.level_gap else SuggestionReason.SAME_LEVEL]
    if fit.distance_km <= NEARBY_KM:
        reasons.append(SuggestionReason.NEARBY)
    if fit.prefers_day:
        reasons.append(SuggestionReason.PREFERS_DAY)
    # A team with a match that day is never a candidate.
    return [*reasons, SuggestionReason.FREE_THAT_DAY]
