"""Merges the sources into the indexes from which all entries are built."""

from dataclasses import dataclass

from hitzontzi.lexicon.importer.concept_index import ConceptIndex
from hitzontzi.lexicon.importer.gender import weaken_masculine_edges
from hitzontzi.lexicon.importer.lemmas import LemmaIndex
from hitzontzi.lexicon.importer.pivot import add_pivot_evidence
from hitzontzi.lexicon.importer.records import SourceData
from hitzontzi.lexicon.importer.translation_graph import TranslationGraph

MIN_RELIABLE_WEIGHT = 0.3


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
    return MergedLexicon(concepts, graph, LemmaIndex(data, graph))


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
