"""Scoring of a candidate commune from its context in the query."""

from collections import defaultdict
from functools import cache
from typing import NamedTuple

from amical.places.candidates import Candidate, MatchKind, Span
from amical.places.communes import Commune
from amical.places.index import build_name_key, get_own_postcodes
from amical.places.parsing import ParsedQuery, Token
from amical.places.regions import Region

_POSTCODE_SCORE = 8
_POSTCODE_DEPARTMENT_SCORE = 3
_SEGMENT_START_SCORE = 2
_QUERY_END_SCORE = 3.5
_SEGMENT_END_SCORE = 2
_BEFORE_STREET_SCORE = 1.5
_QUALIFIER_SCORE = 1
_STREET_NAME_PENALTY = 3
_NESTED_NAME_PENALTY = 3
_INEXACT_NAME_PENALTY = 1

_STREET_WORDS = frozenset(
    {"allee", "av", "ave", "avenue", "bd", "boulevard", "chemin", "cours", "impasse", "place"}
    | {"quai", "route", "rte", "rue", "square"}
    | {"college", "complexe", "ecole", "gymnase", "lycee", "parc", "salle", "stade", "terrain"}
)
_PREPOSITIONS = frozenset({"d", "de", "des", "du", "en", "sous", "sur"})


class ScoredCandidate(NamedTuple):
    candidate: Candidate
    score: float
    # Indexes of the tokens that the commune's official name replaces in the address.
    replaced_range: range


def score_candidates(query: ParsedQuery, candidates: list[Candidate]) -> list[ScoredCandidate]:
    candidates_by_span = defaultdict(list)
    for candidate in candidates:
        candidates_by_span[candidate.span].append(candidate)
    name_spans = [
        span
        for span in candidates_by_span
        if span.kind in (MatchKind.NAME, MatchKind.NAME_PREFIX)
        and not _follows_preposition(query.tokens, span.start)
    ]
    scored_candidates = []
    for span, span_candidates in candidates_by_span.items():
        if not _is_valid_span(query.tokens, span):
            continue
        penalty = _NESTED_NAME_PENALTY if _is_nested(span, name_spans) else 0
        remaining_key = query.build_key(span.end)
        unqualified = _score_span(query.tokens, span, is_qualified=False)
        for candidate in span_candidates:
            commune = candidate.entry.commune
            score, replaced_range = unqualified
            if remaining_key and _is_qualifier(remaining_key, commune):
                score, replaced_range = _score_span(query.tokens, span, is_qualified=True)
            score += _score_postcode(query.postcode, commune) - penalty
            scored_candidates.append(ScoredCandidate(candidate, score, replaced_range))
    return scored_candidates


def _is_valid_span(tokens: list[Token], span: Span) -> bool:
    """Reject the commune of Rue in "rue Hoche", and inexact names inside a street name."""
    kind, start, end = span
    if kind is MatchKind.NAME:
        is_street_word = end - start == 1 and tokens[start].word in _STREET_WORDS
        return not is_street_word or _score_end_boundary(tokens, end) > 0
    return kind is MatchKind.POSTCODE or not _follows_preposition(tokens, start)


def _is_nested(span: Span, name_spans: list[Span]) -> bool:
    """Return whether `span` is part of a longer name, as "Colombes" is in "Bois-Colombes"."""
    return span.kind is not MatchKind.POSTCODE and any(
        other.start <= span.start and span.end <= other.end
        for other in name_spans
        if (other.start, other.end) != (span.start, span.end)
    )


def _score_span(tokens: list[Token], span: Span, *, is_qualified: bool) -> tuple[float, range]:
    """Return the score and the replaced range of `span`.

    `is_qualified` means that the remaining tokens name the commune's department or region.
    """
    kind, start, end = span
    if kind is MatchKind.POSTCODE:
        return 0, range(start, end)
    score = 0.0
    if is_qualified:
        score += _QUALIFIER_SCORE
        end = len(tokens)
    score += _score_end_boundary(tokens, end)
    if tokens[start].starts_segment:
        score += _SEGMENT_START_SCORE
    elif kind is MatchKind.NAME_PREFIX:
        score -= _INEXACT_NAME_PENALTY
    if kind is MatchKind.NAME_TYPO:
        score -= _INEXACT_NAME_PENALTY
    if _follows_preposition(tokens, start):
        # The name stays in the coach's text: "Stade de Reims, Reims".
        return score - _STREET_NAME_PENALTY, range(span.end, end)
    return score, range(start, end)


def _score_end_boundary(tokens: list[Token], end: int) -> float:
    if end == len(tokens):
        return _QUERY_END_SCORE
    next_token = tokens[end]
    if next_token.starts_segment:
        return _SEGMENT_END_SCORE
    starts_street = next_token.word in _STREET_WORDS or next_token.word.isdigit()
    return _BEFORE_STREET_SCORE if starts_street else 0


def _score_postcode(postcode: str | None, commune: Commune) -> int:
    if postcode is None:
        return 0
    if postcode in get_own_postcodes(commune):
        return _POSTCODE_SCORE
    # Cedex postcodes are not in the table, but they start with the department's digits.
    department_prefix = "20" if commune.region is Region.CORSE else commune.department_code
    return _POSTCODE_DEPARTMENT_SCORE if postcode.startswith(department_prefix) else 0


def _is_qualifier(key: str, commune: Commune) -> bool:
    qualifiers = _build_qualifiers(commune.department_code, commune.department_name, commune.region)
    return key in qualifiers


@cache
def _build_qualifiers(department_code: str, department_name: str, region: Region) -> frozenset[str]:
    """Return the keys of the department and region mentions that may follow a commune's name."""
    code = department_code.lower()
    name = build_name_key(department_name)
    region_key = region.replace("_", "")
    department_keys = {code, name, code + name, name + code, f"de{name}"}
    return frozenset({region_key, *department_keys, *(key + region_key for key in department_keys)})


def _follows_preposition(tokens: list[Token], index: int) -> bool:
    """Return whether `tokens[index]` completes another name, as in "rue de Paris"."""
    if tokens[index].starts_segment:
        return False
    previous_word = tokens[index - 1].word
    if previous_word in ("l", "la") and not tokens[index - 1].starts_segment:
        previous_word = tokens[index - 2].word
    return previous_word in _PREPOSITIONS
