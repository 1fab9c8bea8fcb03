"""Decides which Basque lexemes are synonyms.

Each rule is symmetric, so every synonym has a synonym entry of its own.
"""

import math
import re
from collections import defaultdict
from collections.abc import Iterator
from itertools import product
from typing import NamedTuple

from hitzontzi.lexicon.content import Source
from hitzontzi.lexicon.importer.contrasts import have_contrasting_forms
from hitzontzi.lexicon.importer.gender import is_feminine_counterpart
from hitzontzi.lexicon.importer.merged_lexicon import MergedLexicon
from hitzontzi.lexicon.importer.offensive_terms import is_offensive
from hitzontzi.lexicon.importer.records import Lexeme
from hitzontzi.lexicon.importer.translation_graph import Evidence, TranslationGraph
from hitzontzi.lexicon.importer.variants import are_variants
from hitzontzi.lexicon.languages import Language

# French is absent, because many of its translations are inferred from these two.
EVIDENCE_LANGUAGES: tuple[Language, ...] = ("es", "en")
# Excludes names, suffixes (`-tzat`) and abbreviations (`jn.`).
COMMON_TERM = re.compile(r"[a-zñ][^.]*")


class Basis(NamedTuple):
    """What two lexemes share. The weaker the basis, the more similar they must be."""

    min_similarity: float
    # A factor of the score by which the synonyms of a headword are ordered.
    reliability: float
    # None for a synonym that is derived from shared translations.
    source: Source | None


CORE_CONCEPT = Basis(0.0, 1.0, Source.CORE_VOCABULARY)
SYNSET_AND_TRANSLATION = Basis(0.15, 1.0, Source.BASQUE_WORDNET)
SYNSET_ONLY = Basis(0.45, 0.7, Source.BASQUE_WORDNET)
# Several dictionary translations, or one that has a single meaning.
TRANSLATIONS_ONLY = Basis(0.4, 0.8, None)
# One dictionary translation that also has minor meanings.
AMBIGUOUS_TRANSLATION = Basis(0.7, 0.4, None)


class Synonym(NamedTuple):
    headword: Lexeme
    lexeme: Lexeme
    similarity: float
    basis: Basis


def find_synonyms(lexicon: MergedLexicon) -> dict[Lexeme, list[Synonym]]:
    synonyms: dict[Lexeme, list[Synonym]] = defaultdict(list)
    for first, second, similarity in calculate_similarities(lexicon.graph):
        # This test rejects most pairs, and is faster than finding their basis.
        if (
            similarity < SYNSET_AND_TRANSLATION.min_similarity
            and not lexicon.concepts.is_core_lexeme(first)
        ):
            continue
        basis = find_basis(first, second, lexicon)
        if (
            basis
            and similarity >= basis.min_similarity
            and not is_excluded_pair(first, second, lexicon.graph)
            and not any(map(lexicon.lemmas.has_marginal_part_of_speech, (first, second)))
        ):
            synonyms[first].append(Synonym(first, second, similarity, basis))
            synonyms[second].append(Synonym(second, first, similarity, basis))
    return synonyms


def calculate_similarities(graph: TranslationGraph) -> Iterator[tuple[Lexeme, Lexeme, float]]:
    """Yield each two lexemes that share a translation, with the cosine of their weight vectors.

    The cosine is 1 if all meanings are shared, and near 0 if only a rare meaning is.
    """
    vectors: dict[Lexeme, dict[Lexeme, Evidence]] = defaultdict(dict)
    for language in EVIDENCE_LANGUAGES:
        for lexeme in graph.get_headwords("eu", language):
            vectors[lexeme] |= graph.get_translations(lexeme, language)
    norms = {
        lexeme: math.hypot(*(evidence.weight for evidence in vector.values()))
        for lexeme, vector in vectors.items()
    }
    for first, vector in vectors.items():
        dot_products: dict[Lexeme, float] = defaultdict(float)
        for translation, first_evidence in vector.items():
            for second, second_evidence in graph.get_translations(translation, "eu").items():
                if first.term < second.term:
                    dot_products[second] += first_evidence.weight * second_evidence.weight
        for second, dot_product in dot_products.items():
            yield first, second, dot_product / (norms[first] * norms[second])


def find_basis(first: Lexeme, second: Lexeme, lexicon: MergedLexicon) -> Basis | None:
    concepts = lexicon.concepts
    shared_sources = {concept.source for concept in concepts.get_shared_concepts(first, second)}
    if concepts.is_core_lexeme(first) and concepts.is_core_lexeme(second):
        return CORE_CONCEPT if Source.CORE_VOCABULARY in shared_sources else None
    translations = find_shared_dictionary_translations(first, second, lexicon.graph)
    if shared_sources:
        return SYNSET_AND_TRANSLATION if translations else SYNSET_ONLY
    if len(translations) > 1:
        return TRANSLATIONS_ONLY
    if not translations or concepts.are_distinguished(first, second):
        return None
    if not concepts.is_ambiguous(translations[0]):
        return TRANSLATIONS_ONLY
    # A translation with several main meanings proves nothing: `tiempo` is time and weather.
    return AMBIGUOUS_TRANSLATION if concepts.has_one_main_meaning(translations[0]) else None


def get_sources(synonym: Synonym, graph: TranslationGraph) -> set[Source]:
    if synonym.basis.source:
        return {synonym.basis.source}
    lexemes = synonym.headword, synonym.lexeme
    return {
        source
        for lexeme, translation in product(
            lexemes, find_shared_dictionary_translations(*lexemes, graph)
        )
        for source in graph.get_evidence(lexeme, translation).sources
    }


def is_excluded_pair(first: Lexeme, second: Lexeme, graph: TranslationGraph) -> bool:
    return (
        not (COMMON_TERM.fullmatch(first.term) and COMMON_TERM.fullmatch(second.term))
        or are_variants(first, second)
        or have_contrasting_forms(first, second)
        or is_offensive(first) != is_offensive(second)
        or is_feminine_counterpart(first, second, graph)
        or is_feminine_counterpart(second, first, graph)
    )


def find_shared_dictionary_translations(
    first: Lexeme, second: Lexeme, graph: TranslationGraph
) -> list[Lexeme]:
    return [
        translation
        for language in EVIDENCE_LANGUAGES
        for translation, evidence in graph.get_translations(first, language).items()
        if evidence.is_in_dictionary
        and translation in graph.get_translations(second, language)
        and graph.get_evidence(second, translation).is_in_dictionary
    ]
