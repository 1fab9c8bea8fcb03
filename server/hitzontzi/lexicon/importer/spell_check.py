"""Checks the spelling of imported terms and sentences."""

import regex

from hitzontzi.config import Settings
from hitzontzi.hunspell import load_hunspell
from hitzontzi.lexicon.languages import TranslatorLanguage

# Matches no token that contains a digit (`2024ko`), and no elided article (`l'eau`).
WORD = regex.compile(r"\b\p{L}{2,}\b")


def find_misspellings(text: str, language: TranslatorLanguage, settings: Settings) -> list[str]:
    hunspell = load_hunspell(
        settings.hunspell_eu_path if language == "eu" else settings.hunspell_es_path
    )
    return [word for word in WORD.findall(text) if not hunspell.is_correct(word)]
