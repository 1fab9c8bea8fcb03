"""Completes a partly typed headword."""

import sys

from sqlalchemy import Boolean, ColumnElement, Executable, bindparam, func, literal_column, select

from hitzontzi.database import fetch_rows
from hitzontzi.lexicon.languages import LexiconDirection, get_source_language
from hitzontzi.lexicon.models import INDEXED_PREFIX_LENGTHS, Entry
from hitzontzi.lexicon.normalization import create_key, remove_diacritics
from hitzontzi.lexicon.query_variants import strip_function_word, strip_punctuation

MAX_COMPLETION_COUNT = 8


def create_statement(prefix_condition: ColumnElement[bool]) -> Executable:
    return (
        select(Entry.headword)
        .where(Entry.direction == bindparam("direction"), prefix_condition)
        .where(bindparam("is_ascii", type_=Boolean) | Entry.key.like(bindparam("accent_pattern")))
        .order_by(Entry.frequency.desc(), Entry.key)
        # The planner chooses an ordered index only if it can see the limit.
        .limit(literal_column(str(MAX_COMPLETION_COUNT)))
    )


STATEMENT_BY_PREFIX_LENGTH = {
    length: create_statement(
        func.left(Entry.unaccented_key, literal_column(str(length))) == bindparam("prefix")
    )
    for length in INDEXED_PREFIX_LENGTHS
}
LONG_PREFIX_STATEMENT = create_statement(
    (Entry.unaccented_key >= bindparam("prefix"))
    & (Entry.unaccented_key < bindparam("upper_bound"))
)


def create_accent_pattern(key: str) -> str:
    """Return a LIKE pattern that requires the accented letters of `key`: _ñ% for añ."""
    return "".join("_" if letter.isascii() else letter for letter in key) + "%"


def fetch_completions(direction: LexiconDirection, key: str) -> list[str]:
    prefix = remove_diacritics(key)
    if not prefix:
        return []
    statement = STATEMENT_BY_PREFIX_LENGTH.get(len(prefix), LONG_PREFIX_STATEMENT)
    parameters = {
        "direction": direction,
        "prefix": prefix,
        "upper_bound": prefix + chr(sys.maxunicode),
        "is_ascii": key.isascii(),
        "accent_pattern": create_accent_pattern(key),
    }
    return [row.headword for row in fetch_rows(statement, parameters)]


def find_completions(direction: LexiconDirection, term: str) -> list[str]:
    """List the most frequent headwords that start with `term`, ignoring missing accents."""
    key = strip_punctuation(create_key(term))
    bare_key = strip_function_word(key, get_source_language(direction))
    headwords = [
        headword
        for prefix in dict.fromkeys([key, bare_key])
        for headword in fetch_completions(direction, prefix)
    ]
    return list(dict.fromkeys(headwords))[:MAX_COMPLETION_COUNT]
