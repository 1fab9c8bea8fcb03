"""Finds the concepts of a lexeme, and estimates whether it really belongs to each."""

from collections import Counter, defaultdict
from itertools import chain

from hitzontzi.lexicon.content import Source
from hitzontzi.lexicon.importer.records import Concept, Lexeme, SourceData
from hitzontzi.lexicon.languages import Language

VERIFIED = 1.2
CONFIRMED = 1.0
# The confidence in a synset member that nothing confirms. The Spanish and French wordnets are
# partly machine-translated; the Basque and English ones are accurate but list rare meanings.
UNCONFIRMED: dict[Language, float] = {"eu": 0.55, "en": 0.55, "es": 0.3, "fr": 0.25}
MAX_UNAMBIGUOUS_CONCEPT_COUNT = 2


class ConceptIndex:
    def __init__(self, data: SourceData) -> None:
        dictionary_translations: dict[Lexeme, set[Lexeme]] = defaultdict(set)
        for pair in data.pairs:
            dictionary_translations[pair.headword].add(pair.translation)
            dictionary_translations[pair.translation].add(pair.headword)

        self._core_row_indexes = {
            concept: index for index, concept in enumerate(data.core_concepts)
        }
        self._dictionary_row_counts = Counter(
            pair.headword for pair in data.pairs if pair.source is Source.OPEN_DATA_EUSKADI
        )
        self._core_lexemes = {
            member for concept in data.core_concepts for member in concept.get_all_members()
        }
        self._confidences: dict[Lexeme, dict[Concept, float]] = defaultdict(dict)
        for concept in chain(data.core_concepts, data.wiktionary_senses, data.synsets):
            members = concept.get_all_members()
            for member in members:
                is_confirmed = (
                    concept.source is not Source.OPEN_MULTILINGUAL_WORDNET
                    or member in concept.verified_members
                    or not dictionary_translations.get(member, set()).isdisjoint(members)
                )
                confidence = CONFIRMED if is_confirmed else UNCONFIRMED[member.language]
                self._confidences[member][concept] = (
                    VERIFIED if member in concept.verified_members else confidence
                )

    def get_concepts(self, lexeme: Lexeme) -> dict[Concept, float]:
        """Map each concept that lists `lexeme` to the confidence in that membership."""
        return self._confidences.get(lexeme, {})

    def is_core_lexeme(self, lexeme: Lexeme) -> bool:
        return lexeme in self._core_lexemes

    def is_ambiguous(self, lexeme: Lexeme) -> bool:
        return len(self.get_concepts(lexeme)) > MAX_UNAMBIGUOUS_CONCEPT_COUNT

    def has_one_main_meaning(self, lexeme: Lexeme) -> bool:
        """Open Data Euskadi gives a headword about one row per common meaning."""
        return self._dictionary_row_counts[lexeme] == 1

    def are_distinguished(self, first: Lexeme, second: Lexeme) -> bool:
        """Return whether a source lists both lexemes, but never in the same concept."""
        first_sources = {concept.source for concept in self.get_concepts(first)}
        second_sources = {concept.source for concept in self.get_concepts(second)}
        shared_sources = {concept.source for concept in self.get_shared_concepts(first, second)}
        # A Wiktionary sense has only one Basque member, so it would distinguish all of them.
        return bool((first_sources & second_sources) - shared_sources - {Source.WIKTIONARY})

    def get_shared_concepts(self, first: Lexeme, second: Lexeme) -> list[Concept]:
        second_concepts = self.get_concepts(second)
        return [concept for concept in self.get_concepts(first) if concept in second_concepts]

    def get_core_concepts(self, lexemes: set[Lexeme]) -> list[Concept]:
        """Return the core concepts whose everyday term is one of `lexemes`, in file order."""
        concepts = [
            concept
            for lexeme in lexemes
            for concept in self.get_concepts(lexeme)
            if concept in self._core_row_indexes and concept.members[lexeme.language][0] == lexeme
        ]
        return sorted(concepts, key=lambda concept: self._core_row_indexes[concept])
