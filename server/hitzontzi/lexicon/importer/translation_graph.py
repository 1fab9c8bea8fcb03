"""Collects the evidence that one lexeme translates to another."""

import math
from collections import defaultdict
from dataclasses import dataclass
from itertools import chain, combinations, product

from hitzontzi.lexicon.content import Domain, Source
from hitzontzi.lexicon.importer.concept_index import ConceptIndex
from hitzontzi.lexicon.importer.records import Concept, Lexeme, SourceData, TermPair
from hitzontzi.lexicon.languages import Language

# Open Data Euskadi and Apertium list their main pairs in both directions, so those count twice.
SOURCE_WEIGHTS = {
    Source.CORE_VOCABULARY: 4.0,
    Source.WIKTIONARY: 2.0,
    Source.OPEN_MULTILINGUAL_WORDNET: 1.0,
    Source.OPEN_DATA_EUSKADI: 1.0,
    Source.APERTIUM: 0.6,
}
# Applies to later senses and to specialist senses.
SECONDARY_SENSE_FACTOR = 0.6


@dataclass(slots=True)
class Evidence:
    weight: float = 0.0
    sources: tuple[Source, ...] = ()
    domain: Domain | None = None
    # True if no source lists the pair: it is inferred through a third language.
    is_inferred: bool = False


class TranslationGraph:
    """A weighted, undirected graph of lexemes.

    Because it is undirected, each translation is a headword of the opposite direction.
    """

    def __init__(self, data: SourceData, concept_index: ConceptIndex) -> None:
        self._edges: dict[Language, dict[Lexeme, dict[Lexeme, Evidence]]] = defaultdict(dict)
        for concept in chain(data.core_concepts, data.synsets):
            self._add_concept(concept, concept_index)
        for pair in data.pairs:
            self._add_pair(pair)
        self._assign_domains(data.pairs)

    def get_headwords(self, source_language: Language, target_language: Language) -> list[Lexeme]:
        lexemes = self._edges[target_language]
        return [lexeme for lexeme in lexemes if lexeme.language == source_language]

    def get_translations(self, headword: Lexeme, language: Language) -> dict[Lexeme, Evidence]:
        return self._edges[language].get(headword, {})

    def get_best_weight(self, headword: Lexeme, language: Language) -> float:
        edges = self.get_translations(headword, language).values()
        return max((evidence.weight for evidence in edges), default=0.0)

    def find_shared_translation(
        self, first: Lexeme, second: Lexeme, language: Language
    ) -> Lexeme | None:
        """Return the best translation into `language` that both lexemes have."""
        first_edges = self.get_translations(first, language)
        weights = {
            translation: evidence.weight * first_edges[translation].weight
            for translation, evidence in self.get_translations(second, language).items()
            if translation in first_edges
        }
        return max(weights, key=lambda translation: weights[translation], default=None)

    def connect_lexemes(self, first: Lexeme, second: Lexeme) -> Evidence:
        """Return the evidence of the edge between the lexemes, and create it if necessary."""
        edges = self._edges[second.language].setdefault(first, {})
        if second not in edges:
            edges[second] = self._edges[first.language].setdefault(second, {})[first] = Evidence()
        return edges[second]

    def _add_concept(self, concept: Concept, concept_index: ConceptIndex) -> None:
        confidences_by_language = [
            [(member, concept_index.get_concepts(member)[concept]) for member in members]
            for members in concept.members.values()
        ]
        for first_members, second_members in combinations(confidences_by_language, 2):
            for (first, first_confidence), (second, second_confidence) in product(
                first_members, second_members
            ):
                weight = SOURCE_WEIGHTS[concept.source] * first_confidence * second_confidence
                evidence = self.connect_lexemes(first, second)
                # The root of the sum of squares: each further shared concept adds less.
                evidence.weight = math.hypot(evidence.weight, weight)
                evidence.sources += (concept.source,)

    def _add_pair(self, pair: TermPair) -> None:
        factor = SECONDARY_SENSE_FACTOR if pair.domain or not pair.is_primary else 1.0
        evidence = self.connect_lexemes(pair.headword, pair.translation)
        evidence.weight += SOURCE_WEIGHTS[pair.source] * factor
        evidence.sources += (pair.source,)

    def _assign_domains(self, pairs: list[TermPair]) -> None:
        """Label a specialist pair, unless the core vocabulary lists it as an everyday one."""
        for pair in pairs:
            if pair.domain:
                evidence = self.connect_lexemes(pair.headword, pair.translation)
                if Source.CORE_VOCABULARY not in evidence.sources:
                    evidence.domain = pair.domain
