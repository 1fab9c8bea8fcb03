"""Translates a text sentence by sentence: from the translation memory, or else with an engine."""

from dataclasses import dataclass

from hitzontzi.lexicon.languages import Direction, TranslatorLanguage
from hitzontzi.segmentation.sentences import split_sentences
from hitzontzi.segmentation.words import find_words
from hitzontzi.translation.engine import TranslationEngine
from hitzontzi.translation.memory import match_passages


@dataclass(frozen=True)
class Translation:
    text: str
    sources: list[str]


def create_translation(
    text: str, language: TranslatorLanguage, direction: Direction, engine: TranslationEngine
) -> Translation:
    """Translate `text`, keeping its line breaks.

    A sentence that has no words, or that `engine` cannot translate, is copied. If `text` has
    words and no sentence could be translated, the translation is empty.
    """
    sentence_lists = [split_sentences(line.strip(), language) for line in text.splitlines()]
    lines = match_passages(sentence_lists, direction)
    entries = {passage.text: passage.entry for line in lines for passage in line}

    translations = {source: entry.translation for source, entry in entries.items() if entry}
    sources = [entry.source for entry in entries.values() if entry]

    pending = [source for source, entry in entries.items() if not entry and any(find_words(source))]
    if pending:
        outputs = engine.translate_sentences(pending, direction)
        translations.update(zip(pending, outputs, strict=True))
        if any(outputs):
            sources.append(engine.name)
        if not sources:
            return Translation("", [])

    translated_lines = (
        " ".join(translations.get(passage.text) or passage.text for passage in line)
        for line in lines
    )
    return Translation("\n".join(translated_lines), list(dict.fromkeys(sources)))
