"""Lookup of the communes that a query may refer to."""

import heapq
from collections.abc import Iterator
from enum import Enum, auto
from typing import NamedTuple

from amical.core.text import generate_edits
from amical.places.index import IndexEntry, load_place_index
from amical.places.parsing import ParsedQuery, Token
from amical.places.regions import Region

_MAX_NAME_TOKEN_COUNT = 10
_MIN_PREFIX_LENGTH = 3
_MIN_TYPO_LENGTH = 5
_MAX_TYPO_LENGTH = 40
# One commune can have several entries with the same prefix.
_ENTRIES_PER_RESULT = 3

# Multipliers of the population. An unofficial name in the coach's region counts about as much as
# an official name elsewhere.
_REGION_FACTOR = 50
_SHORT_NAME_FACTOR = 0.02
_FORMER_NAME_FACTOR = 0.01


class MatchKind(Enum):
    NAME = auto()
    NAME_PREFIX = auto()
    NAME_TYPO = auto()
    POSTCODE = auto()


class Span(NamedTuple):
    """A match on `tokens[start:end]`, which is empty for a complete postcode."""

    kind: MatchKind
    start: int
    end: int


class Candidate(NamedTuple):
    entry: IndexEntry
    span: Span


def find_candidates(query: ParsedQuery, region: Region | None, limit: int) -> list[Candidate]:
    candidates = list(_find_name_candidates(query, region, limit))
    candidates += _find_typo_candidates(query, candidates)
    return candidates + _find_postcode_candidates(query, region, limit)


def compute_weight(entry: IndexEntry, region: Region | None) -> float:
    """Return the relative likelihood that a coach of `region` means `entry`."""
    weight = entry.commune.population * (_REGION_FACTOR if entry.commune.region is region else 1)
    if entry.is_official_name:
        return weight
    return weight * (_FORMER_NAME_FACTOR if entry.former_name else _SHORT_NAME_FACTOR)


def _find_name_candidates(
    query: ParsedQuery, region: Region | None, limit: int
) -> Iterator[Candidate]:
    names = load_place_index().names
    for start, end, key in _generate_keys(query.tokens):
        for entry in names.find_by_key(key):
            yield Candidate(entry, Span(MatchKind.NAME, start, end))
        is_selective = query.tokens[start].starts_segment or len(key) >= _MIN_PREFIX_LENGTH
        if key and end == len(query.tokens) and is_selective:
            for entry in _select_top_entries(names.find_by_prefix(key), query, region, limit):
                yield Candidate(entry, Span(MatchKind.NAME_PREFIX, start, end))


def _generate_keys(tokens: list[Token]) -> Iterator[tuple[int, int, str]]:
    """Yield the start, end and index key of each run of tokens that could be one name."""
    for start in range(len(tokens)):
        key = ""
        for end, token in enumerate(tokens[start : start + _MAX_NAME_TOKEN_COUNT], start + 1):
            if key and (token.follows_comma or (token.starts_segment and token.word.isdigit())):
                break
            key += token.word
            yield start, end, key


def _find_typo_candidates(query: ParsedQuery, name_candidates: list[Candidate]) -> list[Candidate]:
    """Return the names one edit away from the last segment or the last token, if unmatched."""
    names = load_place_index().names
    end = len(query.tokens)
    if end == 0:
        return []
    segment_start = max(index for index, token in enumerate(query.tokens) if token.starts_segment)
    matched_start = min((span.start for _, span in name_candidates if span.end == end), default=end)
    for start in sorted({segment_start, end - 1}):
        key = query.build_key(start)
        if start >= matched_start or not _MIN_TYPO_LENGTH <= len(key) <= _MAX_TYPO_LENGTH:
            continue
        if corrected_keys := names.key_set.intersection(generate_edits(key)):
            return [
                Candidate(entry, Span(MatchKind.NAME_TYPO, start, end))
                for corrected_key in sorted(corrected_keys)
                for entry in names.find_by_key(corrected_key)
            ]
    return []


def _find_postcode_candidates(
    query: ParsedQuery, region: Region | None, limit: int
) -> list[Candidate]:
    postcodes = load_place_index().postcodes
    end = len(query.tokens)
    if query.postcode:
        entries = postcodes.find_by_key(query.postcode)
        return [Candidate(entry, Span(MatchKind.POSTCODE, end, end)) for entry in entries]
    prefix = query.tokens[-1].word if query.tokens else ""
    # After other text, two digits are more likely a street number or a department.
    if not prefix.isdigit() or len(prefix) < (2 if end == 1 else _MIN_PREFIX_LENGTH):
        return []
    entries = _select_top_entries(postcodes.find_by_prefix(prefix), query, region, limit)
    return [Candidate(entry, Span(MatchKind.POSTCODE, end - 1, end)) for entry in entries]


def _select_top_entries(
    entries: list[IndexEntry], query: ParsedQuery, region: Region | None, limit: int
) -> list[IndexEntry]:
    """Bound the number of entries to score: a short prefix matches thousands."""
    if query.postcode:
        local_entries = [entry for entry in entries if query.postcode in entry.commune.postcodes]
        entries = local_entries or entries
    return heapq.nlargest(
        limit * _ENTRIES_PER_RESULT, entries, key=lambda entry: compute_weight(entry, region)
    )
