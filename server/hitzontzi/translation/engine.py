"""The interface of a machine translation engine."""

from typing import Protocol

from hitzontzi.lexicon.languages import Direction


class ModelMissingError(RuntimeError):
    """No model is installed for the requested direction."""


class TranslationTimeoutError(RuntimeError):
    """The engine could not translate every sentence before its deadline."""


class TranslationEngine(Protocol):
    name: str

    def translate_sentences(self, sentences: list[str], direction: Direction) -> list[str]:
        """Return one translation per sentence, in order; "" for an untranslatable sentence."""
