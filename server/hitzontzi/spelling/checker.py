"""Finds the misspelled words of a text."""

import time
from collections.abc import Iterator

import regex

from hitzontzi.hunspell import Hunspell
from hitzontzi.lexicon.languages import TranslatorLanguage
from hitzontzi.segmentation.sentences import split_sentences
from hitzontzi.segmentation.words import Word, find_words
from hitzontzi.spelling.hunspell_errors import (
    find_basque_false_negatives,
    find_spanish_false_positives,
)
from hitzontzi.spelling.replacements import find_replacements
from hitzontzi.spelling.schemas import Misspelling

REPLACEMENT_TIMEOUT_SECONDS = 1.0
MAX_ACRONYM_LENGTH = 6

LATIN_LETTER = regex.compile(r"\p{Latin}")
ROMAN_NUMERAL = regex.compile(r"[IVXLCDM]+")


def find_misspellings(
    text: str, language: TranslatorLanguage, hunspell: Hunspell
) -> list[Misspelling]:
    """List every occurrence. A word that is not reached before the timeout has no replacements."""
    deadline = time.monotonic() + REPLACEMENT_TIMEOUT_SECONDS
    words = find_misspelled_words(text, language, hunspell)
    replacements = find_replacements([word.text for word in words], language, hunspell, deadline)
    return [
        Misspelling(
            word=text[word.start : word.end],
            start_offset=count_utf16_code_units(text[: word.start]),
            end_offset=count_utf16_code_units(text[: word.end]),
            replacements=replacements[word.text],
        )
        for word in words
    ]


def find_misspelled_words(
    text: str, language: TranslatorLanguage, hunspell: Hunspell
) -> list[Word]:
    words = select_checked_words(text, language)
    # Hunspell accepts an abbreviation only with its full stop, and ignores that of other words.
    spellings = {f"{word.text}." if text.startswith(".", word.end) else word.text for word in words}
    accepted_words = {spelling.removesuffix(".") for spelling in hunspell.filter_correct(spellings)}
    if language == "eu":
        accepted_words -= find_basque_false_negatives(accepted_words, hunspell)
    else:
        rejected_words = {word.text for word in words} - accepted_words
        accepted_words |= find_spanish_false_positives(rejected_words, hunspell)
    return [word for word in words if word.text not in accepted_words]


def select_checked_words(text: str, language: TranslatorLanguage) -> list[Word]:
    """Omit names, acronyms, Roman numerals, single letters and words in other scripts."""
    words = list(find_words(text))
    first_word_indexes = set(find_first_word_indexes(text, language))
    # A name that occurs inside a sentence is also a name at the start of another.
    names = {
        word.text
        for word in words
        if is_name(word.text, word.start in first_word_indexes, text.isupper())
    }
    return [
        word
        for word in words
        if word.text not in names
        and len(word.text) > 1
        and LATIN_LETTER.search(word.text)
        and not ROMAN_NUMERAL.fullmatch(word.text)
    ]


def is_name(word: str, is_first_word: bool, is_text_upper_case: bool) -> bool:
    """Return whether the capitals of `word` indicate a name (Ane, iPhone) or an acronym (EHU)."""
    if word.isupper():
        return not is_text_upper_case and len(word) <= MAX_ACRONYM_LENGTH
    letters = word[1:] if is_first_word else word
    return letters != letters.lower()


def find_first_word_indexes(text: str, language: TranslatorLanguage) -> Iterator[int]:
    """Yield the index in `text` of the first letter or digit of each sentence."""
    sentence_index = 0
    for line in text.splitlines(keepends=True):
        for sentence in split_sentences(line, language):
            if match := regex.search(r"[\p{L}\p{N}]", sentence):
                yield sentence_index + match.start()
            sentence_index += len(sentence)


def count_utf16_code_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2
