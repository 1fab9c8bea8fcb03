"""Generates the spellings that the writer of a misspelled key may have intended."""

import re
from string import ascii_lowercase

from hitzontzi.lexicon.languages import Language

EDIT_ALPHABET = ascii_lowercase + " -"
# Groups of spellings that sound alike to a learner; the empty one marks a silent letter.
CONFUSABLE_SPELLINGS: dict[Language, list[tuple[str, ...]]] = {
    "eu": [("s", "z", "x"), ("ts", "tz", "z"), ("r", "rr"), ("j", "i"), ("h", "")],
    "es": [
        ("s", "z", "c"),
        ("b", "v"),
        ("g", "j"),
        ("ll", "y"),
        ("r", "rr"),
        ("h", ""),
        *zip("aeiou", "áéíóú", strict=True),
    ],
    "fr": [("s", "ss", "c"), ("o", "au", "eau"), ("an", "en"), ("f", "ph"), ("e", "é", "è", "ê")],
    "en": [("ie", "ei"), ("ee", "ea", "i"), ("f", "ph"), ("c", "k", "ck")],
}
# Spanish, French and English spellings of Basque sounds, in order of application.
BASQUE_SPELLING_BY_PATTERN = {
    "t?ch": "tx",
    "sh": "x",
    "c(?=[ei])|ç": "z",
    "qu|ck?": "k",
    "gu(?=[ei])": "g",
    "v": "b",
    "y": "i",
    "i?ñ": "in",
    "ill": "il",
}


def convert_to_basque_spelling(key: str) -> str:
    for pattern, spelling in BASQUE_SPELLING_BY_PATTERN.items():
        key = re.sub(pattern, spelling, key)
    return key


def get_homophones(key: str, language: Language) -> set[str]:
    """Return the spellings that differ from `key` in one confusable sound, or in orthography."""
    spellings = {key, convert_to_basque_spelling(key)} if language == "eu" else {key}
    return spellings | {
        spelling[: match.start()] + replacement + spelling[match.end() :]
        for spelling in spellings
        for group in CONFUSABLE_SPELLINGS[language]
        for letters in group
        # A silent letter can be missing at the start of a word or between vowels.
        for match in re.finditer(letters or "(?<![^aeiou])(?=[aeiou])", spelling)
        for replacement in group
    }


def get_transpositions(key: str) -> list[str]:
    return [
        key[:index] + key[index + 1] + key[index] + key[index + 2 :]
        for index in range(len(key) - 1)
    ]


def get_single_edits(key: str) -> set[str]:
    """Return each deletion, transposition, substitution and insertion of one letter."""
    edits = set(get_transpositions(key))
    for index in range(len(key) + 1):
        head, tail = key[:index], key[index:]
        edits.add(head + tail[1:])
        edits.update(head + letter + tail[1:] for letter in EDIT_ALPHABET)
        edits.update(head + letter + tail for letter in EDIT_ALPHABET)
    return edits
