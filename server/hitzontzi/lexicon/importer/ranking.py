"""Selects and orders the translations of a headword."""

import math
from typing import NamedTuple

from rapidfuzz import fuzz

from hitzontzi.lexicon.content import Source
from hitzontzi.lexicon.importer.merged_lexicon import MergedLexicon
from hitzontzi.lexicon.importer.offensive_terms import is_offensive
from hitzontzi.lexicon.importer.records import Lexeme
from hitzontzi.lexicon.importer.translation_graph import Evidence
from hitzontzi.lexicon.importer.variants import are_variants
from hitzontzi.lexicon.languages import Language

FREQUENCY_EXPONENT = 0.15
# Per million words. Without a limit, `egin` and `izan` would come first wherever they occur.
MAX_FREQUENCY = 100
SPECIALIST_FACTOR = 0.7
# A wordnet lists rare meanings beside common ones, and does not distinguish them.
SYNSET_ONLY_FACTOR = 0.75
# Terminology sources favour loanwords, and the headword already suggests them: `cola`, `kola`.
LOANWORD_FACTOR = 0.7
MIN_LOANWORD_SIMILARITY = 70

MAIN_TRANSLATION_COUNT = 3
# The share of the best weight that a main translation needs, and that a further one needs.
MIN_MAIN_WEIGHT_SHARE = 0.2
MIN_FURTHER_WEIGHT_SHARE = 0.5
# Two full pieces of evidence suffice, however high the best weight is.
SUFFICIENT_WEIGHT = 1.8


class RankedTranslation(NamedTuple):
    headword: Lexeme
    translation: Lexeme
    evidence: Evidence


def rank_translations(
    headwords: list[Lexeme], language: Language, lexicon: MergedLexicon
) -> list[RankedTranslation]:
    """Return the well-supported translations of all `headwords`, best first."""
    candidates = [
        RankedTranslation(headword, translation, evidence)
        for headword in headwords
        for translation, evidence in lexicon.graph.get_translations(headword, language).items()
    ]
    if len(candidates) <= 1:
        return candidates
    best_weight = max(candidate.evidence.weight for candidate in candidates)
    selected: list[RankedTranslation] = []
    for candidate in sorted(candidates, key=lambda item: -calculate_score(item, lexicon)):
        if is_supported(candidate, len(selected), best_weight, lexicon) and not any(
            are_variants(candidate.translation, item.translation) for item in selected
        ):
            selected.append(candidate)
    return selected


def is_supported(
    candidate: RankedTranslation, rank: int, best_weight: float, lexicon: MergedLexicon
) -> bool:
    """Apply a lenient threshold to the main translations, and a strict one to further ones."""
    headword, translation, evidence = candidate
    if rank > 0 and is_offensive(translation) and not is_offensive(headword):
        return False
    is_main = rank < MAIN_TRANSLATION_COUNT
    is_attested = not evidence.is_inferred and lexicon.lemmas.get_frequency(translation) > 0
    if not (is_main or evidence.is_in_dictionary or is_attested):
        return False
    min_share = MIN_MAIN_WEIGHT_SHARE if is_main else MIN_FURTHER_WEIGHT_SHARE
    return evidence.weight >= min(SUFFICIENT_WEIGHT, best_weight * min_share)


def calculate_score(candidate: RankedTranslation, lexicon: MergedLexicon) -> float:
    """Prefer strong evidence, a frequent translation and the headword's usual part of speech."""
    headword, translation, evidence = candidate
    score = evidence.weight * get_frequency_factor(headword, translation, lexicon)
    if evidence.domain:
        score *= SPECIALIST_FACTOR
    if set(evidence.sources) == {Source.OPEN_MULTILINGUAL_WORDNET}:
        score *= SYNSET_ONLY_FACTOR
    if (
        translation.language == "eu"
        and fuzz.ratio(headword.term, translation.term) > MIN_LOANWORD_SIMILARITY
    ):
        score *= LOANWORD_FACTOR
    return score


def get_frequency_factor(first: Lexeme, second: Lexeme, lexicon: MergedLexicon) -> float:
    first_frequency = min(lexicon.lemmas.get_frequency(first), MAX_FREQUENCY)
    second_frequency = min(lexicon.lemmas.get_frequency(second), MAX_FREQUENCY)
    return math.pow((1 + first_frequency) * (1 + second_frequency), FREQUENCY_EXPONENT)
