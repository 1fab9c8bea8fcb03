"""Merges the sources into the indexes from which all entries are built."""

from dataclasses import dataclass

from hitzontzi.lexicon.importer.concept_index import ConceptIndex
from hitzontzi.lexicon.importer.lemmas import LemmaIndex
from hitzontzi.lexicon.importer.pivot import add_pivot_evidence
from hitzontzi.lexicon.importer.records import SourceData
from hitzontzi.lexicon.importer.translation_graph import TranslationGraph


@dataclass(frozen=True)
class MergedLexicon:
    concepts: ConceptIndex
    graph: TranslationGraph
    lemmas: LemmaIndex


def merge_sources(data: SourceData) -> MergedLexicon:
    concepts = ConceptIndex(data)
    graph = TranslationGraph(data, concepts)
    add_pivot_evidence(graph)
    return MergedLexicon(concepts, graph, LemmaIndex(data, graph))
