"""The forms in which the names of coaches and clubs are stored and searched."""

import re

from amical.core.text import normalize_search_text

# The default signature of 12 bytes has every bit set at national size and excludes no index page.
TRIGRAM_OPERATOR_CLASS = "gist_trgm_ops(siglen=512)"

_APOSTROPHES = re.compile("['`\u00b4\u02bc\u2018\u2019]")


def normalize_name(name: str) -> str:
    """Return `name` normalized for search. An apostrophe joins words and a hyphen splits them."""
    return normalize_search_text(_APOSTROPHES.sub("", name))


def build_search_text(name: str) -> str:
    """Return the normalized `name`, then the other spellings of its compound words.

    "Jean-Luc N’Diaye" gives "jean luc ndiaye jeanluc n diaye".
    """
    search_text = normalize_name(name)
    for word in name.split():
        parts = normalize_search_text(word).split()
        for spelling in (" ".join(parts), "".join(parts)):
            if spelling not in search_text:
                search_text += f" {spelling}"
    return search_text
