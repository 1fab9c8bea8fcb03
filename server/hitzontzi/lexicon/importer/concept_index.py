"""Finds the concepts of a lexeme, and estimates whether it really belongs to each."""

from collections import Counter, defaultdict
from itertools import chain

from hitzontzi.lexicon.content import Source
from hitzontzi.lexicon.importer.records import Concept, Lexeme, SourceData
from hitzontzi.lexicon.languages import Language

# The confidence in a synset member that Wiktionary lists too.
VERIFIED_CONFIDENCE = 1.2
# The confidence in a member that a dictionary translates to another member.
CONFIRMED_CONFIDENCE = 1.0
# The Spanish and French wordnets are partly machine-translated. The Basque and English ones are
# accurate, but list rare meanings.
UNCONFIRMED_CONFIDENCES: dict[Language, float] = {"eu": 0.55, "en": 0.55, "es": 0.3, "fr": 0.25}
MAX_UNAMBIGUOUS_CONCEPT_COUNT = 2


class ConceptIndex:
    def __init__(self, data: SourceData) -> None:
        dictionary_translations: dict[Lexeme, list[Lexeme]] = defaultdict(list)
        for pair in data.pairs:
            dictionary_translations[pair.headword].append(pair.translation)
            dictionary_translations[pair.translation].append(pair.headword)

        self._dictionary_lexemes = set(dictionary_translations)
        self._confidences: dict[Lexeme, dict[Concept, float]] = defaultdict(dict)
        for concept in chain(data.core_concepts, data.wiktionary_senses, data.synsets):
            for member in concept.get_all_members():
                translations = dictionary_translations.get(member, [])
                self._confidences[member][concept] = get_confidence(member, concept, translations)

        self._core_row_indexes = {
            concept: index for index, concept in enumerate(data.core_concepts)
        }
        self._core_lexemes = {
            member for concept in data.core_concepts for member in concept.get_all_members()
        }
        self._dictionary_row_counts = Counter(
            pair.headword for pair in data.pairs if pair.source is Source.OPEN_DATA_EUSKADI
        )

    def get_concepts(self, lexeme: Lexeme) -> dict[Concept, float]:
        """Map each concept that lists `lexeme` to the confidence in that membership."""
        return self._confidences.get(lexeme, {})

    def get_shared_concepts(self, first: Lexeme, second: Lexeme) -> list[Concept]:
        second_concepts = self.get_concepts(second)
        return [concept for concept in self.get_concepts(first) if concept in second_concepts]

    def get_core_concepts(self, lexemes: set[Lexeme]) -> list[Concept]:
        """Return the core concepts whose everyday term is one of `lexemes`, in file order."""
        concepts = [
            concept
            for lexeme in lexemes & self._core_lexemes
            for concept in self.get_concepts(lexeme)
            if concept in self._core_row_indexes and concept.members[lexeme.language][0] == lexeme
        ]
        return sorted(concepts, key=lambda concept: self._core_row_indexes[concept])

    def is_core_lexeme(self, lexeme: Lexeme) -> bool:
        return lexeme in self._core_lexemes

    def is_dictionary_lexeme(self, lexeme: Lexeme) -> bool:
        return lexeme in self._dictionary_lexemes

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


def get_confidence(
    member: Lexeme, concept: Concept, dictionary_translations: list[Lexeme]
) -> float:
    if member in concept.verified_members:
        return VERIFIED_CONFIDENCE
    is_confirmed = concept.source is not Source.OPEN_MULTILINGUAL_WORDNET or any(
        translation in concept.get_members(translation.language)
        for translation in dictionary_translations
    )
    return CONFIRMED_CONFIDENCE if is_confirmed else UNCONFIRMED_CONFIDENCES[member.language]
