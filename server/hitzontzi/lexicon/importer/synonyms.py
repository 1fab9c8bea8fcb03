"""Decides which Basque lexemes are synonyms.

Each rule is symmetric, so every synonym has a synonym entry of its own.
"""

import math
import re
from typing import NamedTuple

from hitzontzi.lexicon.content import Source
from hitzontzi.lexicon.importer.merged_lexicon import MergedLexicon
from hitzontzi.lexicon.importer.records import Lexeme
from hitzontzi.lexicon.importer.translation_graph import TranslationGraph

MIN_WORDNET_SIMILARITY = 0.3
MIN_DERIVED_SIMILARITY = 0.5
MIN_SHARED_TRANSLATION_WEIGHT = 1.0
MAX_UNAMBIGUOUS_CONCEPT_COUNT = 2


class Synonym(NamedTuple):
    headword: Lexeme
    lexeme: Lexeme
    similarity: float
    sources: tuple[Source, ...]


def find_synonyms(headword: Lexeme, lexicon: MergedLexicon) -> list[Synonym]:
    """Test each lexeme that shares a Spanish or English translation with `headword`."""
    graph = lexicon.graph
    candidates = dict.fromkeys(
        candidate
        for translation in get_translation_weights(headword, graph)
        for candidate in graph.get_translations(translation, "eu")
        if candidate != headword
    )
    synonyms = []
    for candidate in candidates:
        similarity = calculate_similarity(headword, candidate, graph)
        sources = find_supporting_sources(headword, candidate, similarity, lexicon)
        if sources and not are_variants(headword, candidate, lexicon):
            synonyms.append(Synonym(headword, candidate, similarity, sources))
    return synonyms


def get_translation_weights(lexeme: Lexeme, graph: TranslationGraph) -> dict[Lexeme, float]:
    """French is left out, because most of its translations are inferred from the other two."""
    edges = graph.get_translations(lexeme, "es") | graph.get_translations(lexeme, "en")
    return {translation: evidence.weight for translation, evidence in edges.items()}


def calculate_similarity(first: Lexeme, second: Lexeme, graph: TranslationGraph) -> float:
    """Return the cosine similarity of the translation weights: 1 if all meanings are shared."""
    first_weights = get_translation_weights(first, graph)
    second_weights = get_translation_weights(second, graph)
    dot_product = math.fsum(
        weight * second_weights.get(translation, 0.0)
        for translation, weight in first_weights.items()
    )
    return dot_product / (
        math.hypot(*first_weights.values()) * math.hypot(*second_weights.values())
    )


def find_supporting_sources(
    first: Lexeme, second: Lexeme, similarity: float, lexicon: MergedLexicon
) -> tuple[Source, ...]:
    """Return the sources that establish the synonymy, or none if the evidence is too weak."""
    shared_sources = {
        concept.source for concept in lexicon.concepts.get_shared_concepts(first, second)
    }
    if Source.CORE_VOCABULARY in shared_sources:
        return (Source.CORE_VOCABULARY,)
    if similarity < MIN_WORDNET_SIMILARITY:
        return ()
    # A source that lists both lexemes, but in no common concept, distinguishes them.
    distinguishing_sources = (
        (lexicon.concepts.get_sources(first) & lexicon.concepts.get_sources(second))
        - shared_sources
        - {Source.WIKTIONARY}
    )
    if distinguishing_sources:
        return ()
    if Source.OPEN_MULTILINGUAL_WORDNET in shared_sources:
        return (Source.BASQUE_WORDNET,)
    if similarity < MIN_DERIVED_SIMILARITY:
        return ()
    return find_shared_translation_sources(first, second, lexicon)


def find_shared_translation_sources(
    first: Lexeme, second: Lexeme, lexicon: MergedLexicon
) -> tuple[Source, ...]:
    """Require two translations that dictionaries give for both, or one that is unambiguous."""
    sources_by_translation = {}
    for translation in get_translation_weights(first, lexicon.graph):
        edges = lexicon.graph.get_translations(translation, "eu")
        if second in edges and not edges[first].is_inferred and not edges[second].is_inferred:
            sources_by_translation[translation] = edges[first].sources + edges[second].sources
    is_strong = len(sources_by_translation) > 1 or any(
        len(lexicon.concepts.get_concepts(translation)) <= MAX_UNAMBIGUOUS_CONCEPT_COUNT
        for translation in sources_by_translation
    )
    return sum(sources_by_translation.values(), ()) if is_strong else ()


def are_variants(first: Lexeme, second: Lexeme, lexicon: MergedLexicon) -> bool:
    return re.sub(r"\W", "", first.term.lower()) == re.sub(r"\W", "", second.term.lower())
