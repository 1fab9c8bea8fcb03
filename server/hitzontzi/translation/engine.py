"""The interface of a machine translation engine."""

from typing import Protocol

from hitzontzi.lexicon.languages import Direction


class TranslationEngine(Protocol):
    name: str

    def translate_sentences(self, sentences: list[str], direction: Direction) -> list[str]:
        """Return one translation per sentence, in order."""
