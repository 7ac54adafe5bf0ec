"""Text normalization for search."""

import re
import unicodedata

_LIGATURES = str.maketrans({"œ": "oe", "æ": "ae"})
_SEPARATORS = re.compile(r"[^\w%]+")


def normalize_search_text(text: str) -> str:
    """Return `text` in lower case, without accents, and with punctuation replaced by spaces.

    `%` and `_` are kept as ordinary characters.
    """
    decomposed = unicodedata.normalize("NFKD", text).casefold().translate(_LIGATURES)
    unaccented = "".join(
        character for character in decomposed if not unicodedata.combining(character)
    )
    return _SEPARATORS.sub(" ", unaccented).strip()
