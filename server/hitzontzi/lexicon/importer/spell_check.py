"""Checks the spelling of imported terms and sentences."""

import regex

from hitzontzi.hunspell import Hunspell

# A token that contains a digit, such as `2024ko`, is not a word.
WORD = regex.compile(r"\b\p{L}+\b")


def find_misspellings(text: str, hunspell: Hunspell) -> list[str]:
    return [word for word in WORD.findall(text) if not hunspell.is_correct(word)]
