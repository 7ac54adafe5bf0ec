"""In-memory index of communes by name and by postcode."""

from bisect import bisect_left, bisect_right
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from operator import attrgetter
from typing import NamedTuple

from amical.core.text import normalize_search_text
from amical.places.communes import Commune, load_communes
from amical.places.parsing import tokenize_text

_ARTICLES = frozenset({"l", "la", "le", "les"})
_LEADING_WORDS = _ARTICLES | {"saint", "sainte"}
# Marseille, Lyon and Paris, whose postcodes identify their arrondissements.
_SUBDIVIDED_COMMUNE_CODES = frozenset({"13055", "69123", "75056"})


class IndexEntry(NamedTuple):
    # A postcode, or a normalized name without spaces, so that "lhay" matches "L'Haÿ".
    key: str
    commune: Commune
    is_official_name: bool = False
    former_name: str | None = None


class SortedIndex:
    """Entries sorted by key, for exact and prefix lookup by binary search."""

    def __init__(self, entries: list[IndexEntry]) -> None:
        self._entries = sorted(entries, key=attrgetter("key"))
        self._keys = [entry.key for entry in self._entries]
        self.key_set = frozenset(self._keys)

    def find_by_key(self, key: str) -> list[IndexEntry]:
        if key not in self.key_set:
            return []
        return self._entries[bisect_left(self._keys, key) : bisect_right(self._keys, key)]

    def find_by_prefix(self, prefix: str) -> list[IndexEntry]:
        end = bisect_left(self._keys, prefix + "\uffff")
        return self._entries[bisect_left(self._keys, prefix) : end]


@dataclass(frozen=True)
class PlaceIndex:
    names: SortedIndex
    postcodes: SortedIndex


@cache
def load_place_index() -> PlaceIndex:
    """Return the index, building it on the first call."""
    communes = load_communes()
    name_entries = [entry for commune in communes for entry in _generate_name_entries(commune)]
    postcode_entries = [
        IndexEntry(postcode, commune)
        for commune in communes
        for postcode in get_own_postcodes(commune)
    ]
    return PlaceIndex(SortedIndex(name_entries), SortedIndex(postcode_entries))


def build_name_key(name: str) -> str:
    return normalize_search_text(name).replace(" ", "")


def get_own_postcodes(commune: Commune) -> tuple[str, ...]:
    """Return the postcodes of `commune`, without those of its arrondissements."""
    return () if commune.code in _SUBDIVIDED_COMMUNE_CODES else commune.postcodes


def _generate_name_entries(commune: Commune) -> Iterator[IndexEntry]:
    if commune.name.endswith(" Arrondissement"):
        city, number = words = [token.word for token in tokenize_text(commune.name)]
        if len(number) == 1:
            yield IndexEntry(f"{city}0{number}", commune)
    else:
        words = normalize_search_text(commune.name).split()
    yield IndexEntry("".join(words), commune, is_official_name=True)
    if len(words) > 1:
        for key in _build_short_keys(words):
            yield IndexEntry(key, commune)
    for former_name in commune.former_names:
        words = normalize_search_text(former_name).split()
        yield IndexEntry("".join(words), commune, former_name=former_name)
        if words[0] in _ARTICLES:
            yield IndexEntry("".join(words[1:]), commune, former_name=former_name)


def _build_short_keys(words: list[str]) -> list[str]:
    """Return a name's usual abbreviations: "rochesuryon" and "laroche" for La Roche-sur-Yon."""
    keys = ["".join(words[1:])] if words[0] in _ARTICLES else []
    word_count = 2 if words[0] in _LEADING_WORDS else 1
    if word_count < len(words):
        keys.append("".join(words[:word_count]))
    if "sous" in words:
        # The tokenizer expands "s/" to "sur", but it also abbreviates "sous".
        keys.append("".join("sur" if word == "sous" else word for word in words))
    return keys
