"""The words of a text, without URLs, e-mail addresses and tokens that contain digits."""

import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass

import regex

from hitzontzi.lexicon.normalization import INVISIBLE_CHARACTERS, TYPOGRAPHIC_VARIANTS

# Only the last alternative captures a word. The others consume the text that is to be skipped.
TOKEN = regex.compile(
    r"""
      (?i: [a-z]++:// | www\. ) \S+                             # URL
    | [\w.+-]*+ [@\#] [\w.-]+                                   # e-mail address, mention, hashtag
    | (?: [\w-]++ \. ){1,5} [a-z]{2,4} \b (?: [/-] \S* )?       # host name, file name
    | [\p{L}\p{M}-]*+ [\p{N}_] (?: [.'’-]? [\w\p{N}] )*         # 2024ko, 3D-ko, 1.a
    | (?P<word> \p{L} (?: \p{Diacritic}(?<=\p{M}) | [-‐‑'’\p{Cf}]? \p{L} )* )
    """,
    regex.VERBOSE,
)


@dataclass(frozen=True)
class Word:
    """`text` is the normalized form of the input's code points from `start` to `end`."""

    text: str
    start: int
    end: int


def find_words(text: str) -> Iterator[Word]:
    for match in TOKEN.finditer(text):
        if match["word"]:
            yield Word(normalize_word(match["word"]), *match.span())


def normalize_word(word: str) -> str:
    """Compose accents, and remove ligatures and soft hyphens. Case is kept."""
    visible_word = INVISIBLE_CHARACTERS.sub("", word).translate(TYPOGRAPHIC_VARIANTS)
    return unicodedata.normalize("NFKC", visible_word)


def copy_capitalization(original: str, replacement: str) -> str:
    """Return `replacement` in upper case or with an initial capital, if `original` is so."""
    if len(original) > 1 and original.isupper():
        return replacement.upper()
    if original[0].isupper():
        return replacement[:1].upper() + replacement[1:]
    return replacement
