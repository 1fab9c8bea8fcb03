"""Finds the sentences that illustrate a sense."""

import re
from collections import Counter, defaultdict
from functools import cache

from hitzontzi.lexicon.importer.lemmas import LemmaIndex
from hitzontzi.lexicon.importer.offensive_terms import OFFENSIVE_WORDS
from hitzontzi.lexicon.importer.records import Lexeme, ParallelSentence
from hitzontzi.lexicon.importer.senses import TranslationGroup
from hitzontzi.lexicon.languages import Language
from hitzontzi.lexicon.normalization import create_key

MAX_EXAMPLES_PER_SENSE = 2
MAX_EXAMPLE_LENGTH = 70
# One word, such as `Ekin!`, only repeats the translation.
MIN_EXAMPLE_WORD_COUNT = 2
TOKEN = re.compile(r"\w+")


class ExampleIndex:
    def __init__(self, sentences: list[ParallelSentence], lemmas: LemmaIndex) -> None:
        """Index `sentences`, which are in order of preference, by their words and lemmas."""
        self._sentences = sentences
        self._indexes_by_word: dict[tuple[Language, str], set[int]] = defaultdict(set)
        find_lemmas = cache(lemmas.find_lemmas)
        for index, sentence in enumerate(sentences):
            for language, text in sentence.texts.items():
                if not is_suitable_example(text, language):
                    continue
                for word in TOKEN.findall(text.lower()):
                    self._indexes_by_word[language, word].add(index)
                    for lemma in find_lemmas(create_key(word), language):
                        self._indexes_by_word[language, lemma.term.lower()].add(index)

    def add_examples(self, groups: list[TranslationGroup]) -> None:
        """Give each sense the sentences that contain the headword and its translation."""
        headword_indexes = self._get_indexes(groups[0].headword)
        if not headword_indexes:
            return
        sense_counts = Counter(item.term for group in groups for item in group.translations)
        listed_texts = {
            text
            for group in groups
            for example in group.examples
            for text in example.texts.values()
        }
        for group in groups:
            # A translation that several senses have does not show which one a sentence uses.
            indexes = {
                index
                for translation in group.translations
                if sense_counts[translation.term] == 1
                for index in headword_indexes & self._get_indexes(translation)
            }
            for sentence in (self._sentences[index] for index in sorted(indexes)):
                if len(group.examples) == MAX_EXAMPLES_PER_SENSE:
                    break
                if listed_texts.isdisjoint(sentence.texts.values()):
                    group.examples.append(sentence)
                    listed_texts.update(sentence.texts.values())

    def _get_indexes(self, lexeme: Lexeme) -> set[int]:
        """Return the indexes of the sentences that contain a form of each word of `lexeme`."""
        keys = [(lexeme.language, word) for word in TOKEN.findall(lexeme.term.lower())]
        is_suffix = lexeme.term.startswith("-")
        if is_suffix or not keys or not all(key in self._indexes_by_word for key in keys):
            return set()
        return set.intersection(*(self._indexes_by_word[key] for key in keys))


def is_suitable_example(text: str, language: Language) -> bool:
    words = TOKEN.findall(text.lower())
    return (
        len(text) <= MAX_EXAMPLE_LENGTH
        and len(words) >= MIN_EXAMPLE_WORD_COUNT
        and OFFENSIVE_WORDS[language].isdisjoint(words)
    )
