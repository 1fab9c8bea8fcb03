"""Recognizes two terms as one word, so that no list shows the word twice."""

from functools import lru_cache

from hitzontzi.lexicon.content import PartOfSpeech
from hitzontzi.lexicon.importer.records import Lexeme
from hitzontzi.lexicon.languages import Language
from hitzontzi.lexicon.normalization import create_key, remove_diacritics

# The sources contain some terms with the article, a case ending or a plural ending.
INFLECTIONAL_ENDINGS: dict[Language, set[str]] = {
    "eu": {"a", "ak", "k", "n", "an", "en", "ren", "aren", "ra", "rak"},
    "es": {"s", "es"},
    "fr": {"s", "x", "e"},
    "en": {"s", "es"},
}
NOMINAL_PARTS_OF_SPEECH = (PartOfSpeech.NOUN, PartOfSpeech.ADJECTIVE)


def are_variants(first: Lexeme, second: Lexeme) -> bool:
    """Return whether the terms differ only in case, diacritics, separators or an ending."""
    shorter, longer = sorted((simplify_term(first.term), simplify_term(second.term)), key=len)
    if not longer.startswith(shorter):
        return False
    ending = longer.removeprefix(shorter)
    # An ending makes an adverb a different word: `kanpoan` is outside, `kanpora` is outwards.
    is_nominal = first.pos in NOMINAL_PARTS_OF_SPEECH and second.pos in NOMINAL_PARTS_OF_SPEECH
    return not ending or (is_nominal and ending in INFLECTIONAL_ENDINGS[first.language])


@lru_cache(maxsize=65536)
def simplify_term(term: str) -> str:
    return remove_diacritics(create_key(term)).replace("-", "").replace(" ", "")
