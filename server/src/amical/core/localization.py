"""French and English texts of mails, pushes and web pages."""

from dataclasses import dataclass
from enum import StrEnum, auto


class Language(StrEnum):
    FR = auto()
    EN = auto()


@dataclass(frozen=True, kw_only=True)
class LocalizedText:
    fr: str
    en: str

    def format(self, language: Language, **values: object) -> str:
        """Return the text in `language` with its `{name}` fields replaced from `values`."""
        return (self.fr if language is Language.FR else self.en).format(**values)
