"""Recognizes two terms as one word, so that no list shows the word twice."""

from functools import lru_cache

from hitzontzi.lexicon.importer.gender import get_feminine_forms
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


def are_variants(first: Lexeme, second: Lexeme) -> bool:
    """Return whether the terms differ only in case, diacritics, separators or an ending."""
    if first in get_feminine_forms(second) or second in get_feminine_forms(first):
        return True
    shorter, longer = sorted((simplify_term(first.term), simplify_term(second.term)), key=len)
    return shorter == longer or (
        longer.startswith(shorter)
        and longer[len(shorter) :] in INFLECTIONAL_ENDINGS[first.language]
    )


@lru_cache(maxsize=1024)
def simplify_term(term: str) -> str:
    return remove_diacritics(create_key(term)).replace("-", "").replace(" ", "")
