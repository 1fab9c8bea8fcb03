"""A fake translation engine for a dev server that has no OPUS-MT models."""

from hitzontzi.config import Settings
from hitzontzi.lexicon.languages import Direction
from hitzontzi.segmentation.words import copy_capitalization, find_words
from hitzontzi.translation.engine import TranslationEngine
from hitzontzi.translation.glossary import create_glossary
from hitzontzi.translation.opus_mt import MODEL_DIRECTIONS, is_model_installed


class WordByWordEngine:
    """Replaces each word that has a dictionary entry with its first translation."""

    name = "Word by word (development only)"

    def translate_sentences(self, sentences: list[str], direction: Direction) -> list[str]:
        glossary = create_glossary("\n".join(sentences), direction)
        translations = {item.word.lower(): item.translation for item in glossary}
        return [replace_words(sentence, translations) for sentence in sentences]


def replace_words(sentence: str, translations: dict[str, str]) -> str:
    """Return `sentence` with its known words replaced, or "" if it has none."""
    known_words = [word for word in find_words(sentence) if word.text.lower() in translations]
    for word in reversed(known_words):
        translation = copy_capitalization(word.text, translations[word.text.lower()])
        sentence = sentence[: word.start] + translation + sentence[word.end :]
    return sentence if known_words else ""


def create_dev_engine(settings: Settings) -> TranslationEngine | None:
    """Return the fake engine, or None if the OPUS-MT models are installed."""
    model_directory = settings.translation_model_directory
    if all(is_model_installed(model_directory, direction) for direction in MODEL_DIRECTIONS):
        return None
    return WordByWordEngine()
