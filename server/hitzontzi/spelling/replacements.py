"""Finds replacements for misspelled words, and ranks them by word frequency and edit cost."""

import math
import time
from collections.abc import Callable
from itertools import islice

from rapidfuzz.distance import OSA

from hitzontzi.hunspell import Hunspell
from hitzontzi.lexicon.languages import TranslatorLanguage
from hitzontzi.segmentation.words import copy_capitalization
from hitzontzi.spelling.frequencies import UNKNOWN_WORD_FREQUENCY, load_frequencies
from hitzontzi.spelling.hunspell_errors import filter_correct_spellings
from hitzontzi.spelling.keyboard_edits import generate_keyboard_edits
from hitzontzi.spelling.learner_edits import TYPICAL_EDIT_COST, apply_one_edit, apply_two_edits

MAX_REPLACEMENTS = 3
MAX_WORD_LENGTH = 32
MAX_EDIT_DISTANCE = 2
MAX_TWO_EDIT_SPELLINGS = 200

# Costs and scores are in units of log10(frequency).
ARBITRARY_EDIT_COST = 3
WORD_SPLIT_COST = 4
MAX_SCORE_DIFFERENCE = 4

# The edit cost of each correctly spelled candidate.
Candidates = dict[str, float]


def find_replacements(
    words: list[str], language: TranslatorLanguage, hunspell: Hunspell, deadline: float
) -> dict[str, list[str]]:
    """Return the replacements of each word. No search starts after the monotonic `deadline`.

    The searches run in order of increasing duration. Each runs only for the words that do not
    yet have a candidate that the lexicon contains.
    """
    searches: list[Callable[[str], Candidates]] = [
        lambda word: search_learner_edits(word, language, hunspell),
        lambda word: search_other_edits(word, language, hunspell),
        lambda word: search_with_suggest(word, hunspell, deadline),
    ]
    candidates: dict[str, Candidates] = {word: {} for word in words}
    frequencies: dict[str, float] = {}
    pending_words = [word for word in candidates if len(word) <= MAX_WORD_LENGTH]
    for search in searches:
        for word in pending_words:
            if time.monotonic() < deadline:
                candidates[word] = search(word.lower()) | candidates[word]
        spellings = (spelling for word in pending_words for spelling in candidates[word])
        terms = {term for spelling in spellings for term in spelling.split()}
        frequencies |= load_frequencies(terms, language)
        pending_words = [
            word for word in pending_words if not frequencies.keys() & candidates[word]
        ]
    return {word: rank_candidates(word, costs, frequencies) for word, costs in candidates.items()}


def search_learner_edits(word: str, language: TranslatorLanguage, hunspell: Hunspell) -> Candidates:
    """Try one learner edit, and an initial capital for a name that is typed in lower case."""
    costs = {word.capitalize(): TYPICAL_EDIT_COST, **apply_one_edit(word, language)}
    spellings = filter_correct_spellings(costs, language, hunspell)
    return {spelling: costs[spelling] for spelling in spellings}


def search_other_edits(word: str, language: TranslatorLanguage, hunspell: Hunspell) -> Candidates:
    """Try one keyboard edit, two learner edits and a missing space."""
    costs: Candidates = dict.fromkeys(generate_keyboard_edits(word), ARBITRARY_EDIT_COST)
    costs.update(islice(apply_two_edits(word, language).items(), MAX_TWO_EDIT_SPELLINGS))
    candidates = {spelling: costs[spelling] for spelling in hunspell.filter_correct(costs)}

    splits = [(word[:index], word[index:]) for index in range(2, len(word) - 1)]
    correct_parts = set(hunspell.filter_correct(part for parts in splits for part in parts))
    for parts in filter(correct_parts.issuperset, splits):
        candidates[" ".join(parts)] = WORD_SPLIT_COST
    return candidates


def search_with_suggest(word: str, hunspell: Hunspell, deadline: float) -> Candidates:
    """Return the results of `suggest` that resemble `word` and do not add a hyphen to it."""
    return {
        spelling: ARBITRARY_EDIT_COST * distance
        for spelling in hunspell.suggest_replacements(word, deadline)
        if (distance := OSA.distance(word, spelling)) <= MAX_EDIT_DISTANCE
        and spelling.count("-") <= word.count("-")
    }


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
