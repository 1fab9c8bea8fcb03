"""Maps inflected forms to lexemes, to count frequencies and to match examples."""

import math
from collections import defaultdict

from hitzontzi.lexicon.importer.records import Lexeme, SourceData
from hitzontzi.lexicon.importer.translation_graph import TranslationGraph
from hitzontzi.lexicon.languages import LANGUAGES_BY_DIRECTION, Language
from hitzontzi.lexicon.lemmatizer import get_candidates
from hitzontzi.lexicon.normalization import create_key

# Per million words. Rarer forms hardly affect a ranking, and take seconds to lemmatize.
MIN_FORM_FREQUENCY = 0.8
MIN_HOMOGRAPH_PROBABILITY = 0.1
MIN_PART_OF_SPEECH_SHARE = 0.15


class LemmaIndex:
    def __init__(self, data: SourceData, graph: TranslationGraph) -> None:
        # The sum of a lexeme's best translation weights: high for a word that all sources list.
        self._attestations: dict[Lexeme, float] = defaultdict(float)
        for source_language, target_language in LANGUAGES_BY_DIRECTION.values():
            for lexeme in graph.get_headwords(source_language, target_language):
                self._attestations[lexeme] += graph.get_best_weight(lexeme, target_language)

        self._lexemes_by_key: dict[Language, dict[str, list[Lexeme]]] = defaultdict(dict)
        for lexeme in self._attestations:
            key = create_key(lexeme.term)
            self._lexemes_by_key[lexeme.language].setdefault(key, []).append(lexeme)

        self._frequencies: dict[Lexeme, float] = defaultdict(float)
        # The lexemes whose term is almost always a form of another lexeme: `Lana`, of `lan`.
        self.rare_homographs: list[Lexeme] = []
        for language, form_counts in data.form_counts.items():
            million_words = sum(form_counts.values()) / 1e6
            for form, count in form_counts.items():
                if count / million_words < MIN_FORM_FREQUENCY:
                    continue
                self._count_form(create_key(form), language, count / million_words)

    def _count_form(self, key: str, language: Language, frequency: float) -> None:
        probabilities = self.find_lemmas(key, language)
        for lexeme, probability in probabilities.items():
            self._frequencies[lexeme] += probability * frequency
        homographs = self._lexemes_by_key[language].get(key, [])
        if sum(probabilities[lexeme] for lexeme in homographs) < MIN_HOMOGRAPH_PROBABILITY:
            self.rare_homographs += homographs

    def find_lemmas(self, key: str, language: Language) -> dict[Lexeme, float]:
        """Map each lexeme of which `key` can be a form to its probability.

        A well-attested lexeme is more probable: `gara` is a form of `izan` before it is a noun.
        """
        weights: dict[Lexeme, float] = {}
        for candidate in get_candidates(key, language):
            for lexeme in self._lexemes_by_key[language].get(candidate.key, ()):
                if candidate.accepts_parts_of_speech([lexeme.inflection_pos]):
                    weight = self._attestations[lexeme] ** 2 * math.exp(-candidate.cost)
                    weights.setdefault(lexeme, weight)
        total_weight = sum(weights.values())
        return {lexeme: weight / total_weight for lexeme, weight in weights.items()}

    def get_frequency(self, lexeme: Lexeme) -> float:
        """Return the occurrences of the lexeme and its inflected forms per million words."""
        return self._frequencies.get(lexeme, 0.0)

    def has_marginal_part_of_speech(self, lexeme: Lexeme) -> bool:
        """Open Data Euskadi also lists nouns as adjectives, for compounds: `esne`, lácteo."""
        homographs = self._lexemes_by_key[lexeme.language][create_key(lexeme.term)]
        max_attestation = max(self._attestations[homograph] for homograph in homographs)
        return self._attestations[lexeme] < MIN_PART_OF_SPEECH_SHARE * max_attestation

    def get_lexemes_by_key(self, language: Language) -> dict[str, list[Lexeme]]:
        """Lexemes that differ only in part of speech or in case have one key, and one entry."""
        return self._lexemes_by_key[language]
