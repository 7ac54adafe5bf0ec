"""Tokenization of an address query."""

import re
import unicodedata
from dataclasses import dataclass

from amical.core.text import normalize_search_text

_ABBREVIATIONS = {
    "st": "saint",
    "ste": "sainte",
    "s/": "sur",
    "ss": "sous",
    "mt": "mont",
    "fd": "ferrand",
}
# "BP 40123" and "CS 40123" are post office boxes.
_POSTCODE = re.compile(
    r"(?:\bF-)?(?<!\d)(?<!\bBP)(?<!\bCS)(?<!\bBP )(?<!\bCS )(\d\d) ?(\d{3})(?!\d)", re.IGNORECASE
)
_CEDEX = re.compile(r"\bc[eé]dex(?: ?\d\d?)?\b", re.IGNORECASE)
# The lookbehind keeps "Fort-de-France", "Tremblay-en-France" and "Stade de France" whole.
_COUNTRY_SUFFIX = re.compile(r"(?<!\b(?:de|en)[ -])\bfrance\W*$", re.IGNORECASE)
_ROMAN_NUMERALS = [
    *("I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX", "X"),
    *("XI", "XII", "XIII", "XIV", "XV", "XVI", "XVII", "XVIII", "XIX", "XX"),
]
_ROMAN_ARRONDISSEMENT = re.compile(
    rf"(?<=\bparis )((?a:{'|'.join(_ROMAN_NUMERALS)}))(?:er|[eè]me|e)?\b", re.IGNORECASE
)
_TOKEN = re.compile(
    r"(?P<ordinal>\d\d?) ?(?:er|i?[eè]me|[eè]|(?=arr))(?: ?arr(?:ond[a-z]*|dt|t)?)?\b"
    r"|\b2[ab]\b|\d+|\bs/|[^\W\d_]+",
    re.IGNORECASE,
)
_SEGMENT_SEPARATOR = re.compile(r"[,;:()/–—]| - ")


@dataclass(frozen=True, slots=True)
class Token:
    """A normalized word, with its character offsets in `ParsedQuery.text`."""

    word: str
    start_offset: int
    end_offset: int
    starts_segment: bool
    follows_comma: bool


@dataclass(frozen=True, slots=True)
class ParsedQuery:
    """A query whose postcode, "Cedex" and trailing "France" are replaced by commas in `text`."""

    text: str
    tokens: list[Token]
    postcode: str | None

    def build_key(self, start: int, end: int | None = None) -> str:
        """Return the index key of `tokens[start:end]`."""
        return "".join(token.word for token in self.tokens[start:end])


def parse_query(query: str) -> ParsedQuery:
    text = _ROMAN_ARRONDISSEMENT.sub(_convert_roman_ordinal, _sanitize_text(query))
    postcodes = ["".join(groups) for groups in _POSTCODE.findall(text)]
    for pattern in (_POSTCODE, _CEDEX, _COUNTRY_SUFFIX):
        text = pattern.sub(",", text)
    return ParsedQuery(text, tokenize_text(text), postcodes[-1] if postcodes else None)


def tokenize_text(text: str) -> list[Token]:
    tokens: list[Token] = []
    for match in _TOKEN.finditer(text):
        separator = text[tokens[-1].end_offset : match.start()] if tokens else ","
        # "Paris (15e)" is one name, whereas "Marseille (13)" is a name and a department.
        continues_name = bool(match["ordinal"]) and "," not in separator
        tokens.append(
            Token(
                word=_normalize_word(match["ordinal"] or match[0]),
                start_offset=match.start(),
                end_offset=match.end(),
                starts_segment=bool(_SEGMENT_SEPARATOR.search(separator)) and not continues_name,
                follows_comma="," in separator,
            )
        )
    return tokens


def _sanitize_text(query: str) -> str:
    """Return `query` on one line, with single spaces and no control characters."""
    text = ", ".join(unicodedata.normalize("NFKC", query).splitlines())
    printable_text = "".join(character if character.isprintable() else " " for character in text)
    return " ".join(printable_text.split())


def _convert_roman_ordinal(match: re.Match[str]) -> str:
    return f"{_ROMAN_NUMERALS.index(match[1].upper()) + 1}e"


def _normalize_word(word: str) -> str:
    normalized_word = word.lower() if word.isascii() else normalize_search_text(word)
    return _ABBREVIATIONS.get(normalized_word, normalized_word)
