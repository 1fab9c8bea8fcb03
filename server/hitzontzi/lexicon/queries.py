"""Resolves terms to lexicon entries with one indexed query."""

from collections import defaultdict

from sqlalchemy import Executable, Text, any_, bindparam, cast, false, null, select, union_all
from sqlalchemy.dialects.postgresql import ARRAY

from hitzontzi.database import fetch_rows
from hitzontzi.lexicon.languages import LexiconDirection, get_source_language
from hitzontzi.lexicon.lemmatizer import get_candidates
from hitzontzi.lexicon.lemmatizer.candidate import Candidate
from hitzontzi.lexicon.matching import (
    EntryMatch,
    LexiconRow,
    append_accented_homographs,
    can_be_imported_form,
    rank_matches,
    select_likeliest_match,
)
from hitzontzi.lexicon.models import Entry, InflectedForm
from hitzontzi.lexicon.normalization import remove_diacritics
from hitzontzi.lexicon.query_variants import get_query_variants

ENTRY_COLUMNS = (Entry.headword, Entry.frequency, Entry.parts_of_speech, cast(Entry.content, Text))
# Statements are built once, because building one takes longer than running it.
LEXICON_ROWS_STATEMENT: Executable = union_all(
    select(InflectedForm.key, *ENTRY_COLUMNS, InflectedForm.analyses, InflectedForm.is_finite_verb)
    .join_from(InflectedForm, Entry, Entry.key == InflectedForm.lemma_key)
    .where(Entry.direction == bindparam("direction"))
    .where(InflectedForm.key == any_(bindparam("form_keys", type_=ARRAY(Text)))),
    select(Entry.key, *ENTRY_COLUMNS, null(), false())
    .where(Entry.direction == bindparam("direction"))
    .where(Entry.unaccented_key == any_(bindparam("unaccented_keys", type_=ARRAY(Text)))),
)


def fetch_lexicon_rows(
    direction: LexiconDirection, candidates: list[Candidate]
) -> dict[str, list[LexiconRow]]:
    """Group the rows for `candidates` by their key without diacritics."""
    form_keys = {candidate.key for candidate in candidates if can_be_imported_form(candidate)}
    parameters = {
        "direction": direction,
        "unaccented_keys": list({remove_diacritics(candidate.key) for candidate in candidates}),
        "form_keys": list(form_keys) if get_source_language(direction) == "eu" else [],
    }
    rows_by_key = defaultdict(list)
    for row in map(LexiconRow._make, fetch_rows(LEXICON_ROWS_STATEMENT, parameters)):
        rows_by_key[remove_diacritics(row.key)].append(row)
    return rows_by_key


def resolve_terms(direction: LexiconDirection, terms: list[str]) -> dict[str, list[EntryMatch]]:
    """Map each term that has entries to those entries, best first."""
    language = get_source_language(direction)
    variants_by_term = {term: get_query_variants(term, language) for term in terms}
    candidates_by_variant = {
        variant: get_candidates(variant, language)
        for variants in variants_by_term.values()
        for variant in variants
    }
    rows_by_key = fetch_lexicon_rows(
        direction, [item for candidates in candidates_by_variant.values() for item in candidates]
    )
    matches_by_term = {}
    for term, variants in variants_by_term.items():
        match_lists = [
            matches
            for variant in variants
            if (matches := rank_matches(variant, candidates_by_variant[variant], rows_by_key))
        ]
        if match_lists:
            # The first variant that is a headword, or else the first that is a form of one.
            best_matches = max(match_lists, key=lambda matches: matches[0].is_exact)
            matches_by_term[term] = append_accented_homographs(best_matches, rows_by_key)
    return matches_by_term


def find_matches(direction: LexiconDirection, term: str) -> list[EntryMatch]:
    """List the entries of which `term` is the headword or a form, best first."""
    return resolve_terms(direction, [term]).get(term, [])


def find_entries(direction: LexiconDirection, terms: list[str]) -> dict[str, EntryMatch]:
    """Map each of `terms`, as given, to its likeliest entry. Terms without one are omitted."""
    matches_by_term = resolve_terms(direction, terms)
    return {term: select_likeliest_match(matches) for term, matches in matches_by_term.items()}
