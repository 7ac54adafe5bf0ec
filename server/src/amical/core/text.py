"""Normalization and misspellings of search text."""

import re
import unicodedata
from collections.abc import Iterator
from string import ascii_lowercase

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


def generate_edits(word: str) -> Iterator[str]:
    """Yield `word` with one deletion, transposition, insertion or substitution."""
    for index in range(len(word)):
        head, character, tail = word[:index], word[index], word[index + 1 :]
        yield head + tail
        yield head + tail[:1] + character + tail[1:]
        for letter in ascii_lowercase:
            yield f"{head}{letter}{character}{tail}"
            yield f"{head}{letter}{tail}"
