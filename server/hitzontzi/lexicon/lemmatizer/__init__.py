"""Proposes the lemmas of a word form. It reads no database: callers keep the known headwords."""

from hitzontzi.lexicon.languages import Language
from hitzontzi.lexicon.lemmatizer.basque import get_basque_candidates
from hitzontzi.lexicon.lemmatizer.candidate import Candidate
from hitzontzi.lexicon.lemmatizer.other_languages import get_other_language_candidates


def get_candidates(key: str, language: Language) -> list[Candidate]:
    """List each reading of `key` by ascending cost. The first is `key` as its own lemma."""
    if language == "eu":
        candidates = get_basque_candidates(key)
    else:
        candidates = get_other_language_candidates(key, language)
    return sorted(candidates, key=lambda candidate: candidate.cost)


def get_candidate_lemmas(key: str, language: Language) -> list[str]:
    """List the distinct lemma keys of `get_candidates`, starting with `key` itself."""
    return list(dict.fromkeys(candidate.key for candidate in get_candidates(key, language)))
