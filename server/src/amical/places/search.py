"""Address search on the table of communes. docs/places.md describes the ranking."""

import re
import textwrap
from dataclasses import dataclass

from amical.core.schemas import MAX_ADDRESS_LENGTH
from amical.places.candidates import MatchKind, compute_weight, find_candidates
from amical.places.communes import Commune
from amical.places.index import build_name_key, load_place_index
from amical.places.parsing import ParsedQuery, parse_query
from amical.places.regions import Region
from amical.places.scoring import ScoredCandidate, score_candidates

DEFAULT_RESULT_LIMIT = 8

# A candidate further than this below the best score is not offered.
_SCORE_MARGIN = 2
# Lets "bor" offer Bordeaux before Bor-et-Bar, while "Mont" still offers Mont before Montpellier.
_PREFIX_WEIGHT_FACTOR = 0.002
_EDGE_PUNCTUATION = " ;:/-–—"
_TRAILING_PREPOSITION = re.compile(r"(?:^| )(?:à|À|a|au|aux)$")


@dataclass(frozen=True, slots=True)
class PlaceResult:
    commune: Commune
    # The query's postcode if the commune has it, else the commune's first.
    postcode: str
    address: str


def search_places(
    query: str, region: Region | None, limit: int = DEFAULT_RESULT_LIMIT
) -> list[PlaceResult]:
    """Return the communes that `query` may be an address in, best first for a coach of `region`."""
    parsed_query = parse_query(query)
    candidates = score_candidates(parsed_query, find_candidates(parsed_query, region, limit))
    return [
        _build_result(parsed_query, scored)
        for scored in _rank_candidates(candidates, region, limit)
    ]


def _rank_candidates(
    candidates: list[ScoredCandidate], region: Region | None, limit: int
) -> list[ScoredCandidate]:
    def build_rank_key(scored: ScoredCandidate) -> tuple[float, bool, float]:
        entry, span = scored.candidate
        factor = _PREFIX_WEIGHT_FACTOR if span.kind is MatchKind.NAME_PREFIX else 1
        is_regional_homonym = _is_official_match(scored) and entry.commune.region is region
        return scored.score, is_regional_homonym, compute_weight(entry, region) * factor

    min_score = max((scored.score for scored in candidates), default=0) - _SCORE_MARGIN
    top_candidates = [scored for scored in candidates if scored.score >= min_score]
    best_by_code: dict[str, ScoredCandidate] = {}
    for scored in sorted(top_candidates, key=build_rank_key, reverse=True):
        best_by_code.setdefault(scored.candidate.entry.commune.code, scored)
    # A town's short name may rank above a village's full name, but must not push it past `limit`.
    selection = sorted(
        best_by_code.values(),
        key=lambda scored: (scored.score, _is_official_match(scored)),
        reverse=True,
    )[:limit]
    return sorted(selection, key=build_rank_key, reverse=True)


def _is_official_match(scored: ScoredCandidate) -> bool:
    entry, span = scored.candidate
    return span.kind is MatchKind.NAME and entry.is_official_name


def _build_result(query: ParsedQuery, scored: ScoredCandidate) -> PlaceResult:
    entry = scored.candidate.entry
    commune = entry.commune
    # A merged commune can have the same street name in several of its former communes.
    locality = _join_parts([entry.former_name or "", _format_commune_name(commune)])
    own_text = _extract_own_text(query, scored.replaced_range)
    max_length = MAX_ADDRESS_LENGTH - len(f", {locality}")
    if len(own_text) > max_length:
        own_text = textwrap.shorten(own_text, max_length, placeholder="").rstrip(",")
    postcode = next((code for code in commune.postcodes if code == query.postcode), None)
    return PlaceResult(commune, postcode or commune.postcodes[0], _join_parts([own_text, locality]))


def _format_commune_name(commune: Commune) -> str:
    """Add the department when a search for the name alone could not list all its homonyms."""
    entries = load_place_index().names.find_by_key(build_name_key(commune.name))
    if sum(entry.is_official_name for entry in entries) > DEFAULT_RESULT_LIMIT:
        return f"{commune.name} ({commune.department_code})"
    return commune.name


def _extract_own_text(query: ParsedQuery, replaced_range: range) -> str:
    """Return the query's text without the tokens in `replaced_range`."""
    text = query.text
    if replaced_range:
        head = text[: query.tokens[replaced_range[0]].start_offset].rstrip()
        tail = text[query.tokens[replaced_range[-1]].end_offset :]
        text = f"{_TRAILING_PREPOSITION.sub('', head)},{tail}"
    parts = [
        part.lstrip(_EDGE_PUNCTUATION + ").").rstrip(_EDGE_PUNCTUATION + "(")
        for part in text.split(",")
    ]
    return _join_parts(parts)


def _join_parts(parts: list[str]) -> str:
    return ", ".join(part for part in parts if part)
