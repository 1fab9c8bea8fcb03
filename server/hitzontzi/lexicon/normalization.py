"""The keys under which the importer stores terms and the queries find them."""

import unicodedata

import regex

INVISIBLE_CHARACTERS = regex.compile(r"\p{Default_Ignorable_Code_Point}")
COMBINING_MARKS = regex.compile(r"\p{Mn}")
UNACCENTED_VOWELS = str.maketrans("áéíóú", "aeiou")
TYPOGRAPHIC_VARIANTS = str.maketrans(
    {"’": "'", "‘": "'", "ʼ": "'", "´": "'", "‐": "-", "‑": "-", "œ": "oe", "æ": "ae"}
)


def create_key(term: str) -> str:
    """Normalize case, whitespace, apostrophes and ligatures. Diacritics are kept."""
    visible_term = INVISIBLE_CHARACTERS.sub("", term).lower().translate(TYPOGRAPHIC_VARIANTS)
    return " ".join(unicodedata.normalize("NFKC", visible_term).split())


def remove_diacritics(key: str) -> str:
    return COMBINING_MARKS.sub("", unicodedata.normalize("NFD", key))


def remove_acute_accents(key: str) -> str:
    """Unlike `remove_diacritics`, this keeps ñ and ü."""
    return key.translate(UNACCENTED_VOWELS)


def create_sentence_key(sentence: str) -> str:
    """Return the translation memory key, which ignores case, spacing and a final full stop."""
    return regex.sub(r" ?(\p{P}) ?", r"\1", create_key(sentence)).removesuffix(".")
