"""Selects and orders the translations of a headword."""

import math
from typing import NamedTuple

from hitzontzi.lexicon.importer.merged_lexicon import MergedLexicon
from hitzontzi.lexicon.importer.records import Lexeme
from hitzontzi.lexicon.importer.translation_graph import Evidence
from hitzontzi.lexicon.languages import Language

FREQUENCY_EXPONENT = 0.15
# A translation is displayed if it has this weight, or this share of the best weight.
SUFFICIENT_WEIGHT = 1.2
MIN_WEIGHT_SHARE = 0.4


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
    best_weight = max((candidate.evidence.weight for candidate in candidates), default=0.0)
    min_weight = min(SUFFICIENT_WEIGHT, best_weight * MIN_WEIGHT_SHARE)
    supported = [candidate for candidate in candidates if candidate.evidence.weight >= min_weight]
    return sorted(supported, key=lambda candidate: -calculate_score(candidate, lexicon))


def calculate_score(candidate: RankedTranslation, lexicon: MergedLexicon) -> float:
    """Prefer a translation that is well supported and frequent."""
    return candidate.evidence.weight * get_frequency_factor(candidate.translation, lexicon)


def get_frequency_factor(lexeme: Lexeme, lexicon: MergedLexicon) -> float:
    return math.pow(1 + lexicon.lemmas.get_frequency(lexeme), FREQUENCY_EXPONENT)
