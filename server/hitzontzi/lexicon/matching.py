"""Matches the readings of a term against lexicon rows, and ranks the headwords."""

import json
import math
from collections import defaultdict
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from typing import Any, NamedTuple

from hitzontzi.lexicon.content import PartOfSpeech, Sense
from hitzontzi.lexicon.inflection import Analysis, Inflection, Morpheme
from hitzontzi.lexicon.lemmatizer.candidate import (
    ALL_STEM_CLASSES,
    FALLBACK_COST,
    Candidate,
    StemClass,
    get_stem_class,
)
from hitzontzi.lexicon.normalization import remove_diacritics

# Per million words; keeps the logarithm finite for a headword that the frequency list lacks.
FREQUENCY_SMOOTHING = 0.5
# A headword whose score is this far below the first one's, 120 times less likely, is still offered.
SCORE_MARGIN = 4.8
EXACT_MATCH_BONUS = 3.0
# An analysis that costs this much more than the best one is still shown.
ANALYSIS_COST_MARGIN = 1.5


class LexiconRow(NamedTuple):
    """An entry, found under `key` as its own key or as one of its imported forms."""

    key: str
    headword: str
    frequency: float
    parts_of_speech: list[str]
    content_json: str
    # None if `key` is the entry's own key.
    form_analyses: list[dict[str, Any]] | None
    is_finite_verb: bool


class Reading(NamedTuple):
    row: LexiconRow
    morphemes: tuple[Morpheme, ...]
    cost: float
    stem_classes: frozenset[StemClass] = ALL_STEM_CLASSES


@dataclass(frozen=True)
class EntryMatch:
    """An entry that a term resolves to."""

    form: str
    # Each way to derive `form` from the headword, by ascending cost.
    readings: list[Reading]

    @property
    def headword(self) -> str:
        return self.readings[0].row.headword

    @property
    def frequency(self) -> float:
        return self.readings[0].row.frequency

    @property
    def content(self) -> dict[str, Any]:
        """The document in `Entry.content`. Only the matches that a caller shows are decoded."""
        content: dict[str, Any] = json.loads(self.readings[0].row.content_json)
        return content

    @property
    def is_exact(self) -> bool:
        return self.readings[0].cost == 0

    @property
    def score(self) -> float:
        return math.log(self.frequency + FREQUENCY_SMOOTHING) - self.readings[0].cost

    @property
    def inflection(self) -> Inflection | None:
        if self.is_exact:
            return None
        return Inflection(form=self.form, analyses=select_analyses(self.readings))

    def sort_senses(self, senses: list[Sense]) -> list[Sense]:
        """Move the parts of speech that can have `form` to the front: watched is the verb watch."""
        stem_classes = {item for reading in self.readings for item in reading.stem_classes}
        return sorted(senses, key=lambda sense: get_stem_class(sense.pos) not in stem_classes)


def select_analyses(readings: list[Reading]) -> list[Analysis]:
    """List the distinct likely analyses among `readings`, which are sorted by cost."""
    max_cost = readings[0].cost + ANALYSIS_COST_MARGIN
    sequences = dict.fromkeys(
        reading.morphemes for reading in readings if reading.morphemes and reading.cost <= max_cost
    )
    # A longer sequence only splits the same ending: -tzeko into -tze and -ko.
    min_length = min(map(len, sequences), default=0)
    # A name or a determiner expresses no number, even if the headword is also a noun.
    numberless_features = {items[0].feature for items in sequences if items[0].number is None}
    return [
        Analysis(morphemes=list(items))
        for items in sequences
        if len(items) == min_length
        and not (items[0].number and items[0].feature in numberless_features)
    ]


def can_be_imported_form(candidate: Candidate) -> bool:
    """Imported tables list whole forms, and finite verbs without their subordinating affixes."""
    return StemClass.FINITE_VERB in candidate.stem_classes


def get_readings(candidate: Candidate, row: LexiconRow) -> Iterator[Reading]:
    if row.key != candidate.key:
        return
    if row.form_analyses is None:
        # Most sources label a name as a common noun.
        implied_parts = [PartOfSpeech.PROPER_NOUN] if row.headword[0].isupper() else []
        if candidate.accepts_parts_of_speech([*row.parts_of_speech, *implied_parts]):
            yield Reading(row, candidate.morphemes, candidate.cost, candidate.stem_classes)
    elif candidate.cost == 0 or (row.is_finite_verb and can_be_imported_form(candidate)):
        cost = candidate.cost + FALLBACK_COST
        yield Reading(row, (), cost)
        for analysis in map(Analysis.model_validate, row.form_analyses):
            yield Reading(row, (*analysis.morphemes, *candidate.morphemes), cost)


def rank_matches(
    form: str, candidates: list[Candidate], rows_by_key: Mapping[str, list[LexiconRow]]
) -> list[EntryMatch]:
    """List the entries for `form`: an exact headword first, then by descending score.

    The keys of `rows_by_key` have no diacritics.
    """
    readings_by_headword = defaultdict(list)
    for candidate in candidates:
        for row in rows_by_key.get(remove_diacritics(candidate.key), ()):
            for reading in get_readings(candidate, row):
                readings_by_headword[row.headword].append(reading)
    matches = [
        EntryMatch(form, sorted(readings, key=lambda reading: reading.cost))
        for readings in readings_by_headword.values()
    ]
    matches.sort(key=lambda match: (not match.is_exact, -match.score))
    return [match for match in matches if match.score >= matches[0].score - SCORE_MARGIN]


def append_accented_homographs(
    matches: list[EntryMatch], rows_by_key: Mapping[str, list[LexiconRow]]
) -> list[EntryMatch]:
    """A word without its accent can be another word: numero, of numerar, also offers número."""
    form = matches[0].form
    headwords = {match.headword for match in matches}
    return matches + [
        EntryMatch(form, [Reading(row, (), FALLBACK_COST)])
        for row in rows_by_key.get(form, ())
        if row.key != form and row.form_analyses is None and row.headword not in headwords
    ]


def select_likeliest_match(matches: list[EntryMatch]) -> EntryMatch:
    """Prefer an exact headword, unless it is a rare homograph: zen is izan, not Zen Buddhism."""
    return max(matches, key=lambda match: match.score + EXACT_MATCH_BONUS * match.is_exact)
