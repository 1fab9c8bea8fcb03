"""Finds replacements for misspelled words, and ranks them by word frequency and edit cost."""

import math
import time
from itertools import islice

from rapidfuzz.distance import OSA

from hitzontzi.hunspell import Hunspell
from hitzontzi.lexicon.languages import Direction, TranslatorLanguage
from hitzontzi.lexicon.queries import find_entries
from hitzontzi.segmentation.words import copy_capitalization
from hitzontzi.spelling.learner_edits import apply_one_edit, apply_two_edits

MAX_REPLACEMENTS = 3
MAX_WORD_LENGTH = 40
MAX_TWO_EDIT_SPELLINGS = 200

# Costs and scores are in units of log10(frequency).
ARBITRARY_EDIT_COST = 3
WORD_SPLIT_COST = 4
MAX_SCORE_DIFFERENCE = 4
# In occurrences per million words. The lexicon has no frequency for its rarest headwords.
RARE_WORD_FREQUENCY = 0.3
UNKNOWN_WORD_FREQUENCY = 0.03

FREQUENCY_DIRECTIONS: dict[TranslatorLanguage, Direction] = {"eu": "eu-es", "es": "es-eu"}

# The edit cost of each correctly spelled candidate.
Candidates = dict[str, float]


def find_replacements(
    words: list[str], language: TranslatorLanguage, hunspell: Hunspell, deadline: float
) -> dict[str, list[str]]:
    """Return the replacements of each word. No search starts after the monotonic `deadline`.

    The fast search runs first for all words. The slow search runs only for those that it left
    without a candidate that the lexicon contains.
    """
    candidates: dict[str, Candidates] = {word: {} for word in words}
    searched_words = [word for word in candidates if len(word) <= MAX_WORD_LENGTH]
    for word in searched_words:
        if time.monotonic() < deadline:
            candidates[word] = run_fast_search(word.lower(), language, hunspell)
    frequencies = load_frequencies(list(candidates.values()), language)

    unresolved_words = [
        word for word in searched_words if not frequencies.keys() & candidates[word]
    ]
    for word in unresolved_words:
        if time.monotonic() < deadline:
            slow_candidates = run_slow_search(word.lower(), language, hunspell, deadline)
            candidates[word] = slow_candidates | candidates[word]
    frequencies |= load_frequencies([candidates[word] for word in unresolved_words], language)

    return {word: rank_candidates(word, costs, frequencies) for word, costs in candidates.items()}


def run_fast_search(word: str, language: TranslatorLanguage, hunspell: Hunspell) -> Candidates:
    """Try one learner edit, and an initial capital for a name that is typed in lower case."""
    costs = {word.capitalize(): 1.0, **apply_one_edit(word, language)}
    return {spelling: costs[spelling] for spelling in hunspell.filter_correct(costs)}


def run_slow_search(
    word: str, language: TranslatorLanguage, hunspell: Hunspell, deadline: float
) -> Candidates:
    """Try Hunspell's `suggest`, a missing space and two learner edits."""
    candidates: Candidates = {
        spelling: ARBITRARY_EDIT_COST * OSA.distance(word, spelling)
        for spelling in hunspell.suggest_replacements(word, deadline)
    }

    splits = [(word[:index], word[index:]) for index in range(2, len(word) - 1)]
    correct_parts = set(hunspell.filter_correct(part for parts in splits for part in parts))
    for parts in filter(correct_parts.issuperset, splits):
        candidates[" ".join(parts)] = WORD_SPLIT_COST

    costs = apply_two_edits(word, language)
    spellings = hunspell.filter_correct(islice(costs, MAX_TWO_EDIT_SPELLINGS))
    return candidates | {spelling: costs[spelling] for spelling in spellings}


def load_frequencies(
    candidate_sets: list[Candidates], language: TranslatorLanguage
) -> dict[str, float]:
    """Return the frequency of the headword of each candidate word that the lexicon contains."""
    terms = {term for costs in candidate_sets for spelling in costs for term in spelling.split()}
    matches = find_entries(FREQUENCY_DIRECTIONS[language], list(terms)) if terms else {}
    return {term: max(match.frequency, RARE_WORD_FREQUENCY) for term, match in matches.items()}


def rank_candidates(word: str, costs: Candidates, frequencies: dict[str, float]) -> list[str]:
    """Return the best candidates, without those that score far below the first."""

    def calculate_score(spelling: str) -> float:
        frequency = min(frequencies.get(term, UNKNOWN_WORD_FREQUENCY) for term in spelling.split())
        return math.log10(frequency) - costs[spelling]

    spellings = sorted(costs, key=calculate_score, reverse=True)
    replacements = dict.fromkeys(
        copy_capitalization(word, spelling)
        for spelling in spellings
        if calculate_score(spellings[0]) - calculate_score(spelling) <= MAX_SCORE_DIFFERENCE
    )
    return list(replacements)[:MAX_REPLACEMENTS]
