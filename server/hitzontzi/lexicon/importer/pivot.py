"""Infers translations of Basque lexemes through a third language: etxe, casa, maison."""

from collections import defaultdict
from collections.abc import Iterator
from typing import NamedTuple

from hitzontzi.lexicon.content import Source
from hitzontzi.lexicon.importer.records import Lexeme
from hitzontzi.lexicon.importer.translation_graph import TranslationGraph
from hitzontzi.lexicon.languages import Language

PIVOT_LANGUAGES: dict[Language, tuple[Language, ...]] = {
    "es": ("en",),
    "en": ("es",),
    "fr": ("es", "en"),
}
MIN_STEP_STRENGTH = 0.4
# A weaker path only confirms a pair for which other evidence exists.
MIN_NEW_PAIR_WEIGHT = 0.5


class PivotPair(NamedTuple):
    headword: Lexeme
    translation: Lexeme
    weight: float
    sources: tuple[Source, ...]


def add_pivot_evidence(graph: TranslationGraph) -> None:
    # All paths are collected first, so that none contains an inferred edge.
    pairs = [pair for language in PIVOT_LANGUAGES for pair in infer_pairs(graph, language)]
    for pair in pairs:
        evidence = graph.connect_lexemes(pair.headword, pair.translation)
        evidence.weight += pair.weight
        if not evidence.sources:
            evidence.sources, evidence.is_inferred = pair.sources, True


def infer_pairs(graph: TranslationGraph, language: Language) -> Iterator[PivotPair]:
    """Yield the strongest path per pair and pivot language. A path keeps the part of speech."""
    for pivot_language in PIVOT_LANGUAGES[language]:
        for headword in graph.get_headwords("eu", pivot_language):
            paths: dict[Lexeme, list[tuple[float, Lexeme]]] = defaultdict(list)
            for pivot, first_strength in get_strengths(graph, headword, pivot_language).items():
                for translation, second_strength in get_strengths(graph, pivot, language).items():
                    paths[translation].append((first_strength * second_strength, pivot))
            known_translations = graph.get_translations(headword, language)
            for translation, weighted_pivots in paths.items():
                weight, pivot = max(weighted_pivots)
                if weight >= MIN_NEW_PAIR_WEIGHT or translation in known_translations:
                    first_step = graph.get_translations(headword, pivot_language)[pivot]
                    second_step = graph.get_translations(pivot, language)[translation]
                    sources = first_step.sources + second_step.sources
                    yield PivotPair(headword, translation, weight, sources)


def get_strengths(
    graph: TranslationGraph, headword: Lexeme, language: Language
) -> dict[Lexeme, float]:
    """Return the main translations of `headword`, with their weights scaled to at most 1."""
    translations = graph.get_translations(headword, language)
    scale = max([1.0, *(evidence.weight for evidence in translations.values())])
    return {
        translation: strength
        for translation, evidence in translations.items()
        if (strength := evidence.weight / scale) >= MIN_STEP_STRENGTH
    }
