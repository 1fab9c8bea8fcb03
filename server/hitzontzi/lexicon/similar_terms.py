"""Finds the headwords that resemble a term without an entry.

Candidates come from index probes rather than a trigram scan, so the time does not grow with the
lexicon, and a short word is found although one typo changes most of its trigrams.
"""

from rapidfuzz.distance import OSA
from sqlalchemy import Executable, Text, any_, bindparam, literal_column, select, union_all
from sqlalchemy.dialects.postgresql import ARRAY

from hitzontzi.database import fetch_rows
from hitzontzi.lexicon.languages import LexiconDirection, get_source_language
from hitzontzi.lexicon.misspellings import get_homophones, get_single_edits, get_transpositions
from hitzontzi.lexicon.models import Entry
from hitzontzi.lexicon.normalization import create_key, remove_diacritics
from hitzontzi.lexicon.queries import find_entries
from hitzontzi.lexicon.query_variants import strip_function_word, strip_punctuation

MAX_SIMILAR_TERM_COUNT = 5
MAX_SIMILAR_PHRASE_COUNT = 2
# A longer key is a sentence, and has thousands of single edits.
MAX_KEY_LENGTH = 32
MIN_SIMILARITY = 0.65
# Between a missing accent (0) and any other typo (1).
HOMOPHONE_DISTANCE = 0.5
ADJACENT_ENTRY_COUNT = 10

ENTRIES = select(Entry.unaccented_key, Entry.headword, Entry.frequency).where(
    Entry.direction == bindparam("direction")
)
ADJACENT_ENTRIES = ENTRIES.limit(literal_column(str(ADJACENT_ENTRY_COUNT)))
# The entries that sort next to a key cover several typos near its end.
CANDIDATES_STATEMENT: Executable = union_all(
    ENTRIES.where(Entry.unaccented_key == any_(bindparam("spellings", type_=ARRAY(Text)))),
    ADJACENT_ENTRIES.where(Entry.unaccented_key > bindparam("key")).order_by(Entry.unaccented_key),
    ADJACENT_ENTRIES.where(Entry.unaccented_key < bindparam("key")).order_by(
        Entry.unaccented_key.desc()
    ),
)


def find_similar_terms(direction: LexiconDirection, term: str) -> list[str]:
    """List the headwords with a similar spelling and, for a phrase, those of its words."""
    key = strip_function_word(strip_punctuation(create_key(term)), get_source_language(direction))
    headwords = find_similar_spellings(direction, key)
    if len(words := key.replace("-", " ").split()) > 1:
        word_matches = find_entries(direction, words).values()
        headwords = [
            *headwords[:MAX_SIMILAR_PHRASE_COUNT],
            *(item.headword for item in word_matches),
        ]
    return list(dict.fromkeys(headwords))[:MAX_SIMILAR_TERM_COUNT]


def find_similar_spellings(direction: LexiconDirection, accented_key: str) -> list[str]:
    """List headwords by ascending edit distance, then by descending frequency."""
    language = get_source_language(direction)
    key = remove_diacritics(accented_key)
    if not key or len(key) > MAX_KEY_LENGTH:
        return []
    homophones = get_homophones(key, language) | get_homophones(accented_key, language)
    spellings = list(homophones | get_single_edits(key))
    parameters = {"direction": direction, "key": key, "spellings": spellings}

    # These spellings are few enough to lemmatize, which finds a misspelled inflected form.
    forms = list(homophones.union(get_transpositions(accented_key)) - {accented_key})
    ranked_terms = [
        (HOMOPHONE_DISTANCE if form in homophones else 1, -match.frequency, match.headword)
        for form, match in find_entries(direction, forms).items()
    ]
    for entry_key, headword, frequency in fetch_rows(CANDIDATES_STATEMENT, parameters):
        if entry_key != key and entry_key in homophones:
            ranked_terms.append((HOMOPHONE_DISTANCE, -frequency, headword))
        elif OSA.normalized_similarity(key, entry_key) >= MIN_SIMILARITY:
            ranked_terms.append((OSA.distance(key, entry_key), -frequency, headword))
    return [headword for _, _, headword in sorted(ranked_terms)]
