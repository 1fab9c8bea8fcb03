"""The keys that a term can stand for, as people type or paste it."""

import regex

from hitzontzi.lexicon.languages import Language
from hitzontzi.lexicon.normalization import create_key

# %, _ and \ are punctuation in Unicode, but are not stripped: no sentence puts them around a word.
PUNCTUATION = r"""[\p{Pi}\p{Pf}\p{Ps}\p{Pe}\p{Pd}\p{Terminal_Punctuation}\p{So}¿¡"'`*•·<> ]+"""
SURROUNDING_PUNCTUATION = regex.compile(f"^{PUNCTUATION}|{PUNCTUATION}$")
# The articles, infinitive markers and pronouns that are copied along with a word.
ADJACENT_FUNCTION_WORD = {
    "es": regex.compile(r"^(el|la|los|las|un|una|unos|unas|me|te|se|nos) "),
    "fr": regex.compile(
        r"^((le|la|les|un|une|des|du|se|je|tu|ils?|elles?|on|[nv]ous) |(de l|[cdjlmnst]|qu)' ?)"
        r"|(-(t|je|tu|ils?|elles?|on|[nv]ous|[mt]oi|lui|leur|l[ae]|les|ce|y|en))+$"
    ),
    "en": regex.compile(r"^(to|the|an?) "),
}


def strip_punctuation(key: str) -> str:
    return SURROUNDING_PUNCTUATION.sub("", key)


def strip_function_word(key: str, language: Language) -> str:
    return key if language == "eu" else ADJACENT_FUNCTION_WORD[language].sub("", key)


def get_query_variants(term: str, language: Language) -> list[str]:
    """List the distinct keys for `term`, the most literal first."""
    literal_key = create_key(term)
    key = strip_punctuation(literal_key)
    variants = (
        literal_key,
        key,
        key.replace("-", " "),
        key.replace(" ", "-"),
        key.replace("-", ""),
        strip_function_word(key, language),
    )
    return [variant for variant in dict.fromkeys(variants) if variant]
