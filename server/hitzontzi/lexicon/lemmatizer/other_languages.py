"""Lemmatizes Spanish, French and English forms with simplemma."""

from collections.abc import Iterator

from simplemma.strategies import DefaultStrategy

from hitzontzi.lexicon.languages import Language
from hitzontzi.lexicon.lemmatizer.candidate import Candidate
from hitzontzi.lexicon.normalization import create_key

LEMMA_COST = 1.0
# The three dictionaries take 15 MB with low_memory and 135 MB without it.
STRATEGY = DefaultStrategy(low_memory=True)


def load_lemma_dictionaries() -> None:
    """Load simplemma's data, which it otherwise does on the first lookup in each language."""
    for language in ("es", "fr", "en"):
        STRATEGY.get_lemma("a", language)


def get_other_language_candidates(key: str, language: Language) -> Iterator[Candidate]:
    yield Candidate(key)
    if key and (lemma := STRATEGY.get_lemma(key, language)):
        yield Candidate(create_key(lemma), cost=LEMMA_COST)
