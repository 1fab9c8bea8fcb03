"""Word frequencies from the lexicon, in occurrences per million words."""

from collections.abc import Collection

from hitzontzi.lexicon.languages import Direction, TranslatorLanguage
from hitzontzi.lexicon.queries import find_entries

DIRECTION_BY_LANGUAGE: dict[TranslatorLanguage, Direction] = {"eu": "eu-es", "es": "es-eu"}

MIN_COMMON_WORD_FREQUENCY = 50
# The lexicon has no frequency for its rarest headwords.
RARE_WORD_FREQUENCY = 0.3
UNKNOWN_WORD_FREQUENCY = 0.03


def load_frequencies(words: Collection[str], language: TranslatorLanguage) -> dict[str, float]:
    """Return the frequency of the headword of each word that the lexicon contains."""
    matches = find_entries(DIRECTION_BY_LANGUAGE[language], list(words)) if words else {}
    return {word: max(match.frequency, RARE_WORD_FREQUENCY) for word, match in matches.items()}
