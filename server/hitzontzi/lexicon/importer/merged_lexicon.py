"""Merges the sources into the indexes from which all entries are built."""

from dataclasses import dataclass
from itertools import filterfalse
from typing import get_args

from hitzontzi.lexicon.importer.concept_index import ConceptIndex
from hitzontzi.lexicon.importer.gender import weaken_masculine_edges
from hitzontzi.lexicon.importer.lemmas import LemmaIndex
from hitzontzi.lexicon.importer.pivot import add_pivot_evidence
from hitzontzi.lexicon.importer.records import SourceData
from hitzontzi.lexicon.importer.translation_graph import MIN_RELIABLE_WEIGHT, TranslationGraph
from hitzontzi.lexicon.languages import Language


@dataclass(frozen=True)
class MergedLexicon:
    concepts: ConceptIndex
    graph: TranslationGraph
    lemmas: LemmaIndex


def merge_sources(data: SourceData) -> MergedLexicon:
    concepts = ConceptIndex(data)
    graph = TranslationGraph(data, concepts)
    weaken_masculine_edges(graph)
    add_pivot_evidence(graph, concepts)
    remove_unreliable_edges(graph, concepts, data)
    lexicon = MergedLexicon(concepts, graph, LemmaIndex(data, graph))
    remove_rare_homographs(lexicon)
    return lexicon


def remove_unreliable_edges(
    graph: TranslationGraph, concepts: ConceptIndex, data: SourceData
) -> None:
    """Remove the weak edges of common or ambiguous words: a correct one has more evidence."""
    for language, form_counts in data.form_counts.items():
        for headword in graph.get_headwords(language, "eu"):
            if headword.term in form_counts or concepts.is_ambiguous(headword):
                for translation, evidence in list(graph.get_translations(headword, "eu").items()):
                    if evidence.weight < MIN_RELIABLE_WEIGHT:
                        graph.disconnect_lexemes(headword, translation)


def remove_rare_homographs(lexicon: MergedLexicon) -> None:
    """Remove the pairs that would hide a common word's form and tell a reader little.

    These are inflected synset members (`said`), acronyms (`LED`) and untranslated names (`Lana`).
    """
    graph, concepts = lexicon.graph, lexicon.concepts
    for lexeme in filterfalse(concepts.is_core_lexeme, lexicon.lemmas.rare_homographs):
        is_dispensable = lexeme.term.isupper() or not concepts.is_dictionary_lexeme(lexeme)
        for language in get_args(Language):
            for translation in list(graph.get_translations(lexeme, language)):
                if is_dispensable or (lexeme.term.istitle() and translation.term == lexeme.term):
                    graph.disconnect_lexemes(lexeme, translation)
