"""Languages and translation directions."""

from typing import Final, Literal

Language = Literal["eu", "es", "fr", "en"]
TranslatorLanguage = Literal["eu", "es"]
Direction = Literal["eu-es", "es-eu", "eu-fr", "fr-eu", "eu-en", "en-eu"]

# Synonyms are stored as a Basque-to-Basque dictionary, so that both tools share their queries.
SYNONYM_DIRECTION: Final = "eu-eu"
LexiconDirection = Direction | Literal["eu-eu"]

LANGUAGES_BY_DIRECTION: Final[dict[Direction, tuple[Language, Language]]] = {
    "eu-es": ("eu", "es"),
    "es-eu": ("es", "eu"),
    "eu-fr": ("eu", "fr"),
    "fr-eu": ("fr", "eu"),
    "eu-en": ("eu", "en"),
    "en-eu": ("en", "eu"),
}
DIRECTION_BY_LANGUAGES: Final = {
    languages: direction for direction, languages in LANGUAGES_BY_DIRECTION.items()
}


def get_source_language(direction: LexiconDirection) -> Language:
    return "eu" if direction == SYNONYM_DIRECTION else LANGUAGES_BY_DIRECTION[direction][0]


def reverse_direction(direction: Direction) -> Direction:
    source_language, target_language = LANGUAGES_BY_DIRECTION[direction]
    return DIRECTION_BY_LANGUAGES[target_language, source_language]
