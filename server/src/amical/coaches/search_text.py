"""The forms in which the names of coaches and clubs are stored and searched."""

import re

from sqlalchemy import ColumnElement, Index, SQLColumnExpression, column, func, literal_column

from amical.core.text import normalize_search_text

# The default signature of 12 bytes has every bit set at national size and excludes no index page.
TRIGRAM_OPERATOR_CLASS = "gist_trgm_ops(siglen=512)"

_APOSTROPHES = re.compile("['`\u00b4\u02bc\u2018\u2019]")
# The inner dots of "A.S.M.".
_ACRONYM_DOTS = re.compile(r"(?<=\b\w)\.(?=\w\b)")
_SYNONYMS = {"st": "saint", "saint": "st", "ste": "sainte", "sainte": "ste"}


def normalize_name(name: str) -> str:
    """Return `name` normalized for search. An apostrophe joins words and a hyphen splits them."""
    return normalize_search_text(_APOSTROPHES.sub("", _ACRONYM_DOTS.sub("", name)))


def build_search_text(name: str) -> str:
    """Return the normalized `name`, then the other spellings of its words.

    "Jean-Luc N’Diaye" gives " jean luc ndiaye jeanluc n diaye ". Every word has a space on both
    sides, for LIKE patterns.
    """
    search_text = f" {normalize_name(name)} "
    for word in name.split():
        parts = normalize_search_text(word).split()
        synonyms = [_SYNONYMS[part] for part in parts if part in _SYNONYMS]
        for spelling in (" ".join(parts), "".join(parts), *synonyms):
            if spelling and f" {spelling} " not in search_text:
                search_text += f"{spelling} "
    return search_text


def build_word_array(text: SQLColumnExpression[str]) -> ColumnElement[list[str]]:
    return func.string_to_array(text, literal_column("' '"))


def build_word_index(name: str) -> Index:
    """Return an index on the words of a table's `search_text`."""
    return Index(
        name,
        build_word_array(column("search_text")),
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
