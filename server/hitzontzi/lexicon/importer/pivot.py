"""Infers translations of Basque lexemes through a third language: etxe, casa, maison."""

from collections.abc import Iterator
from typing import NamedTuple

from hitzontzi.lexicon.importer.concept_index import ConceptIndex
from hitzontzi.lexicon.importer.offensive_terms import is_offensive
from hitzontzi.lexicon.importer.records import Lexeme
from hitzontzi.lexicon.importer.translation_graph import TranslationGraph
from hitzontzi.lexicon.languages import Language

# The languages of a path's headword, pivot and translation.
ROUTES: tuple[tuple[Language, Language, Language], ...] = (
    ("eu", "en", "es"),
    ("eu", "es", "en"),
    ("eu", "es", "fr"),
    ("eu", "en", "fr"),
    ("es", "en", "eu"),
    ("en", "es", "eu"),
    ("fr", "es", "eu"),
    ("fr", "en", "eu"),
)
PATH_WEIGHT = 0.6
MIN_STEP_STRENGTH = 0.4
MIN_NEW_EDGE_WEIGHT = 0.5


class PivotPath(NamedTuple):
    """Two consecutive edges. Like each edge, a path keeps the part of speech."""

    headword: Lexeme
    pivot: Lexeme
    translation: Lexeme
    weight: float


def add_pivot_evidence(graph: TranslationGraph, concepts: ConceptIndex) -> None:
    """Strengthen each edge that a path confirms, and create an edge for each reliable path."""
    # All paths are collected first, so that none contains an inferred edge.
    paths = [
        path
        for source_language, pivot_language, language in ROUTES
        for headword in graph.get_headwords(source_language, pivot_language)
        for path in find_best_paths(graph, headword, pivot_language, language)
        if path.translation in graph.get_translations(headword, language)
        or is_reliable(path, graph, concepts)
    ]
    for headword, pivot, translation, weight in paths:
        evidence = graph.connect_lexemes(headword, translation)
        evidence.weight += PATH_WEIGHT * weight
        if not evidence.sources:
            evidence.is_inferred = True
            evidence.sources = (
                graph.get_evidence(headword, pivot).sources
                + graph.get_evidence(pivot, translation).sources
            )


def find_best_paths(
    graph: TranslationGraph, headword: Lexeme, pivot_language: Language, language: Language
) -> list[PivotPath]:
    """Return the strongest path to each translation."""
    paths: dict[Lexeme, PivotPath] = {}
    for pivot, first_strength in get_strengths(graph, headword, pivot_language):
        for translation, second_strength in get_strengths(graph, pivot, language):
            weight = first_strength * second_strength
            if translation not in paths or weight > paths[translation].weight:
                paths[translation] = PivotPath(headword, pivot, translation, weight)
    return list(paths.values())


def get_strengths(
    graph: TranslationGraph, headword: Lexeme, language: Language
) -> Iterator[tuple[Lexeme, float]]:
    """Yield the main translations of `headword`, with their weights scaled to at most 1."""
    scale = max(1.0, graph.get_best_weight(headword, language))
    for translation, evidence in graph.get_translations(headword, language).items():
        if evidence.weight / scale >= MIN_STEP_STRENGTH:
            yield translation, evidence.weight / scale


def is_reliable(path: PivotPath, graph: TranslationGraph, concepts: ConceptIndex) -> bool:
    headword, pivot, translation, weight = path
    if weight < MIN_NEW_EDGE_WEIGHT or (
        (is_offensive(translation) or is_offensive(headword)) and not is_offensive(pivot)
    ):
        return False
    # The Spanish sources are the most complete, so a path only fills their gaps.
    if "es" in (headword.language, translation.language) and graph.get_translations(
        headword, translation.language
    ):
        return False
    # A synset can link the headword to a rare meaning of the pivot. A dictionary seldom does.
    return graph.get_evidence(headword, pivot).is_in_dictionary or not concepts.is_ambiguous(pivot)
