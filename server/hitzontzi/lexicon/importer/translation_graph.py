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
    Source.CORE_VOCABULARY: 5.0,
    Source.WIKTIONARY: 2.0,
    Source.OPEN_MULTILINGUAL_WORDNET: 1.0,
    Source.OPEN_DATA_EUSKADI: 1.0,
    Source.APERTIUM: 0.6,
}
SECONDARY_SENSE_FACTOR = 0.6
MIN_SHARED_WEIGHT_SHARE = 0.5
# A lower weight comes only from a machine-translated synset member that nothing confirms.
MIN_RELIABLE_WEIGHT = 0.3


@dataclass(slots=True)
class Evidence:
    weight: float = 0.0
    sources: tuple[Source, ...] = ()
    # Set only if each dictionary row for the pair has a domain.
    domain: Domain | None = None
    # True if a bilingual dictionary or the core vocabulary lists the pair.
    is_in_dictionary: bool = False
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

    def get_headwords(self, source_language: Language, target_language: Language) -> list[Lexeme]:
        lexemes = self._edges[target_language]
        return [lexeme for lexeme in lexemes if lexeme.language == source_language]

    def get_translations(self, headword: Lexeme, language: Language) -> dict[Lexeme, Evidence]:
        return self._edges[language].get(headword, {})

    def get_evidence(self, headword: Lexeme, translation: Lexeme) -> Evidence:
        return self._edges[translation.language][headword][translation]

    def get_best_weight(self, headword: Lexeme, language: Language) -> float:
        edges = self.get_translations(headword, language).values()
        return max((evidence.weight for evidence in edges), default=0.0)

    def find_shared_translations(
        self, first: Lexeme, second: Lexeme, language: Language
    ) -> list[Lexeme]:
        """Return the main translations into `language` that both lexemes have, best first."""
        first_edges = self.get_translations(first, language)
        weights = {
            translation: evidence.weight * first_edges[translation].weight
            for translation, evidence in self.get_translations(second, language).items()
            if translation in first_edges
        }
        min_weight = max(weights.values(), default=0.0) * MIN_SHARED_WEIGHT_SHARE
        translations = (
            translation for translation in weights if weights[translation] >= min_weight
        )
        return sorted(translations, key=lambda translation: -weights[translation])

    def connect_lexemes(self, first: Lexeme, second: Lexeme) -> Evidence:
        """Return the evidence of the edge between the lexemes, and create it if necessary."""
        edges = self._edges[second.language].setdefault(first, {})
        if second not in edges:
            edges[second] = self._edges[first.language].setdefault(second, {})[first] = Evidence()
        return edges[second]

    def disconnect_lexemes(self, first: Lexeme, second: Lexeme) -> None:
        for headword, translation in ((first, second), (second, first)):
            edges_by_headword = self._edges[translation.language]
            del edges_by_headword[headword][translation]
            if not edges_by_headword[headword]:
                del edges_by_headword[headword]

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
                evidence.is_in_dictionary |= concept.source is Source.CORE_VOCABULARY

    def _add_pair(self, pair: TermPair) -> None:
        factor = 1.0 if pair.is_primary else SECONDARY_SENSE_FACTOR
        evidence = self.connect_lexemes(pair.headword, pair.translation)
        if evidence.domain or not evidence.is_in_dictionary:
            evidence.domain = pair.domain
        evidence.is_in_dictionary = True
        evidence.weight += SOURCE_WEIGHTS[pair.source] * factor
        evidence.sources += (pair.source,)
