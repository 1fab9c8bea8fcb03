"""Builds the rows of the `TranslationMemoryEntry` table."""

from collections.abc import Iterator
from itertools import product

from hitzontzi.lexicon.content import PartOfSpeech
from hitzontzi.lexicon.importer.records import Concept, ParallelSentence
from hitzontzi.lexicon.importer.storage import Row
from hitzontzi.lexicon.languages import LANGUAGES_BY_DIRECTION, Direction
from hitzontzi.lexicon.normalization import create_sentence_key

DIRECTIONS: tuple[Direction, ...] = ("eu-es", "es-eu")
# The punctuation with which a set phrase is written, in Basque and in Spanish.
PHRASE_TEMPLATES = (("{}", "{}"), ("{}!", "¡{}!"), ("{}!", "{}!"), ("{}?", "¿{}?"), ("{}?", "{}?"))


def create_translation_memory_rows(
    core_concepts: list[Concept], sentences: list[ParallelSentence]
) -> Iterator[Row]:
    """Yield one row per sentence and direction. The first translation of a sentence wins."""
    all_sentences = [*create_phrase_sentences(core_concepts), *sentences]
    for direction in DIRECTIONS:
        source_language, target_language = LANGUAGES_BY_DIRECTION[direction]
        sentences_by_key: dict[str, ParallelSentence] = {}
        for sentence in all_sentences:
            if "es" in sentence.texts:
                key = create_sentence_key(sentence.texts[source_language])
                sentences_by_key.setdefault(key, sentence)
        for key, sentence in sentences_by_key.items():
            yield {
                "direction": direction,
                "sentence_key": key,
                "translation": sentence.texts[target_language],
                "source": sentence.source.value,
            }


def create_phrase_sentences(core_concepts: list[Concept]) -> Iterator[ParallelSentence]:
    """Turn each greeting and set phrase into sentences, everyday terms first."""
    for concept in core_concepts:
        if concept.members["eu"][0].pos in (PartOfSpeech.INTERJECTION, PartOfSpeech.PHRASE):
            for basque, spanish, templates in product(
                concept.members["eu"], concept.members["es"], PHRASE_TEMPLATES
            ):
                texts = {
                    lexeme.language: template.format(lexeme.term[0].upper() + lexeme.term[1:])
                    for lexeme, template in zip((basque, spanish), templates, strict=True)
                }
                yield ParallelSentence(texts, concept.source)
