"""Finds the sentences that illustrate a sense."""

import re
from collections import defaultdict
from functools import cache

from hitzontzi.lexicon.importer.lemmas import LemmaIndex
from hitzontzi.lexicon.importer.records import Lexeme, ParallelSentence
from hitzontzi.lexicon.importer.senses import TranslationGroup
from hitzontzi.lexicon.languages import Language

MAX_EXAMPLES_PER_SENSE = 2
MAX_EXAMPLE_LENGTH = 70
TOKEN = re.compile(r"\w+")


class ExampleIndex:
    def __init__(self, sentences: list[ParallelSentence], lemmas: LemmaIndex) -> None:
        """Index `sentences`, which are in order of preference."""
        self._sentences = sentences
        self._indexes_by_word: dict[tuple[Language, str], set[int]] = defaultdict(set)
        find_lemmas = cache(lemmas.find_lemmas)
        for index, sentence in enumerate(sentences):
            for language, text in sentence.texts.items():
                if len(text) <= MAX_EXAMPLE_LENGTH:
                    for word in TOKEN.findall(text.lower()):
                        self._indexes_by_word[language, word].add(index)
                        for lemma in find_lemmas(word, language):
                            self._indexes_by_word[language, lemma.term.lower()].add(index)

    def find_examples(
        self, group: TranslationGroup, excluded_texts: set[str]
    ) -> list[ParallelSentence]:
        """Return sentences that contain the headword, and one of the group's translations."""
        headword_indexes = self._get_indexes(group.headword)
        indexes = {
            index
            for translation in group.translations
            if headword_indexes
            for index in headword_indexes & self._get_indexes(translation)
        }
        sentences = [self._sentences[index] for index in sorted(indexes)]
        if group.core_concept and group.core_concept.example:
            sentences.insert(0, group.core_concept.example)
        examples: dict[str, ParallelSentence] = {}
        for sentence in sentences:
            text = sentence.texts[group.headword.language]
            if text not in excluded_texts:
                examples.setdefault(text, sentence)
        return list(examples.values())[:MAX_EXAMPLES_PER_SENSE]

    def _get_indexes(self, lexeme: Lexeme) -> set[int]:
        """Return the indexes of the sentences that contain a form of each word of `lexeme`."""
        words = TOKEN.findall(lexeme.term.lower()) or [lexeme.term]
        return set.intersection(
            *(self._indexes_by_word.get((lexeme.language, word), set()) for word in words)
        )
