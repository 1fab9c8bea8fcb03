"""Infers translations of Basque lexemes through a third language: etxe, casa, maison."""

from collections.abc import Iterator
from functools import cache, partial
from typing import NamedTuple

from hitzontzi.lexicon.importer.concept_index import ConceptIndex
from hitzontzi.lexicon.importer.offensive_terms import is_offensive
from hitzontzi.lexicon.importer.records import Lexeme
from hitzontzi.lexicon.importer.translation_graph import MIN_RELIABLE_WEIGHT, TranslationGraph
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
# The weight that a path of full strength adds to an edge.
DICTIONARY_PATH_WEIGHT = 1.5
SYNSET_PATH_WEIGHT = 0.9
MIN_STEP_STRENGTH = 0.4
MIN_NEW_EDGE_STRENGTH = 0.5


class PivotPath(NamedTuple):
    """Two consecutive edges. Like each edge, a path keeps the part of speech."""

    headword: Lexeme
    pivot: Lexeme
    translation: Lexeme
    strength: float


def add_pivot_evidence(graph: TranslationGraph, concepts: ConceptIndex) -> None:
    """Strengthen each edge that a path confirms, and create an edge for each reliable path."""
    # All paths are collected first, so that none contains an inferred edge.
    paths = [
        path
        for route in ROUTES
        for path in find_best_paths(graph, *route)
        if path.translation in graph.get_translations(path.headword, path.translation.language)
        or is_reliable(path, graph, concepts)
    ]
    for headword, pivot, translation, strength in paths:
        first, second = graph.get_evidence(headword, pivot), graph.get_evidence(pivot, translation)
        is_dictionary_path = first.is_in_dictionary and second.is_in_dictionary
        evidence = graph.connect_lexemes(headword, translation)
        evidence.weight += strength * (
            DICTIONARY_PATH_WEIGHT if is_dictionary_path else SYNSET_PATH_WEIGHT
        )
        if not evidence.sources:
            evidence.sources, evidence.is_inferred = first.sources + second.sources, True
            evidence.domain = first.domain or second.domain


def find_best_paths(
    graph: TranslationGraph,
    source_language: Language,
    pivot_language: Language,
    target_language: Language,
) -> Iterator[PivotPath]:
    """Yield the strongest path from each headword to each translation."""
    get_second_steps = cache(partial(get_strengths, graph, language=target_language))
    for headword in graph.get_headwords(source_language, pivot_language):
        # A path from a foreign lexeme only fills a gap. It would promote each rare synonym.
        if source_language != "eu" and graph.get_best_weight(headword, "eu") >= MIN_RELIABLE_WEIGHT:
            continue
        paths: dict[Lexeme, PivotPath] = {}
        for pivot, first_strength in get_strengths(graph, headword, pivot_language):
            for translation, second_strength in get_second_steps(pivot):
                strength = first_strength * second_strength
                if translation not in paths or strength > paths[translation].strength:
                    paths[translation] = PivotPath(headword, pivot, translation, strength)
        yield from paths.values()


def get_strengths(
    graph: TranslationGraph, headword: Lexeme, language: Language
) -> list[tuple[Lexeme, float]]:
    """Return the main translations of `headword`, with their weights scaled to at most 1."""
    scale = max(1.0, graph.get_best_weight(headword, language))
    return [
        (translation, evidence.weight / scale)
        for translation, evidence in graph.get_translations(headword, language).items()
        if evidence.weight / scale >= MIN_STEP_STRENGTH
    ]


def is_reliable(path: PivotPath, graph: TranslationGraph, concepts: ConceptIndex) -> bool:
    headword, pivot, translation, strength = path
    if strength < MIN_NEW_EDGE_STRENGTH:
        return False
    # The core vocabulary lists the pairs of its own lexemes: `haien` is `su`, but not `his`.
    if concepts.is_core_lexeme(headword) and concepts.is_core_lexeme(translation):
        return False
    # The Spanish sources are the most complete, so a path only fills their gaps.
    if translation.language == "es" and graph.get_translations(headword, "es"):
        return False
    # A synset can link the headword to a rare meaning of the pivot. A dictionary seldom does.
    if concepts.is_ambiguous(pivot) and not graph.get_evidence(headword, pivot).is_in_dictionary:
        return False
    return is_offensive(pivot) or not (is_offensive(headword) or is_offensive(translation))
