"""Reads the inflection tables and the "form of" glosses of the Wiktionary TSV file."""

import re
from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path
from typing import Any

from hitzontzi.lexicon.inflection import Agreement, Analysis, Morpheme
from hitzontzi.lexicon.inflection import GrammaticalFeature as Feature
from hitzontzi.lexicon.inflection import GrammaticalPerson as Person
from hitzontzi.lexicon.normalization import create_key

# A table cell is one word, followed by the addressee's gender in informal forms: "duk (m)".
TABLE_CELL = re.compile(r"([\w-]{2,})(?: \([mf]\))?")
# Cells that are not forms: the label of a verb's auxiliary, and bare feminine endings.
TABLE_LABELS = frozenset({"da", "du", "dio", "zaio", "na", "nan", "nake"})
# Grammars file some auxiliary forms under reconstructed verbs, which dictionaries lack.
HEADWORD_BY_RECONSTRUCTED_VERB = {"edin": "izan", "edun": "izan"}
# The tables of these parts of speech cover several lemmas each: that of ni lists hitaz.
SHARED_TABLE_HEADING = re.compile(r"<i>(pron|det)</i>")
VERB_HEADING = "<i>verb</i>"
PERSON_PREFIXES = tuple("bdghlnz")
FINITE_FORM_GLOSS = re.compile(r"<li>([^<]*-person [^<]*)[),] ([a-z ]+) form of (\w+)")
# The first pronoun of a gloss is the subject; the others are followed by their role.
GLOSS_ARGUMENT = re.compile(r"\((ni|hi|hur|har|gu|zue|zu|hai)\w*\)?(?: as (direct|indirect))?")
PERSON_BY_PRONOUN_STEM = {
    "ni": Person.FIRST_SINGULAR,
    "hi": Person.SECOND_INFORMAL,
    "hur": Person.THIRD_SINGULAR,
    "har": Person.THIRD_SINGULAR,
    "gu": Person.FIRST_PLURAL,
    "zu": Person.SECOND_SINGULAR,
    "zue": Person.SECOND_PLURAL,
    "hai": Person.THIRD_PLURAL,
}
# "conditional indicative" is absent: Wiktionary uses it for both clauses of a conditional.
FEATURE_BY_TENSE = {
    "present indicative": Feature.PRESENT,
    "past indicative": Feature.PAST,
    "hypothetic indicative": Feature.HYPOTHETICAL,
    "future consequential indicative": Feature.CONDITIONAL,
    "past consequential indicative": Feature.PAST_CONDITIONAL,
    "present potential": Feature.POTENTIAL,
    "future potential": Feature.HYPOTHETICAL_POTENTIAL,
    "hypothetic potential": Feature.HYPOTHETICAL_POTENTIAL,
    "past potential": Feature.PAST_POTENTIAL,
    "present subjunctive": Feature.SUBJUNCTIVE,
    "past subjunctive": Feature.PAST_SUBJUNCTIVE,
    "present imperative": Feature.IMPERATIVE,
}


def parse_inflected_forms(path: Path) -> Iterator[dict[str, Any]]:
    """Yield one InflectedForm row for each distinct pair of a form and its lemma."""
    rows: dict[tuple[str, str], dict[str, Any]] = defaultdict(
        lambda: {"analyses": [], "is_finite_verb": False}
    )
    for line in path.read_text(encoding="utf-8").splitlines():
        terms, _, definition = line.partition("\t")
        headword_key, *cells = create_key(terms).split("|")
        if not SHARED_TABLE_HEADING.search(definition):
            for key in parse_table_cells(cells):
                # Every non-finite form starts like its lemma; a finite one starts with a person.
                has_person_prefix = key.startswith(PERSON_PREFIXES) and key[0] != headword_key[0]
                is_finite_verb = has_person_prefix and VERB_HEADING in definition
                rows[key, get_lemma_key(headword_key)]["is_finite_verb"] |= is_finite_verb
        for arguments, tense, lemma in FINITE_FORM_GLOSS.findall(definition):
            row = rows[headword_key, get_lemma_key(lemma)]
            row["is_finite_verb"] = True
            if analysis := parse_analysis(headword_key, arguments, tense):
                row["analyses"].append(analysis.model_dump(mode="json"))
    for (key, lemma_key), row in rows.items():
        if key != lemma_key:
            yield {"key": key, "lemma_key": lemma_key, **row}


def get_lemma_key(lemma: str) -> str:
    return HEADWORD_BY_RECONSTRUCTED_VERB.get(lemma, lemma)


def parse_table_cells(cells: list[str]) -> list[str]:
    matches = map(TABLE_CELL.fullmatch, cells)
    return [match[1] for match in matches if match and match[1] not in TABLE_LABELS]


def parse_analysis(key: str, arguments: str, tense: str) -> Analysis | None:
    """Return None if the gloss has an unknown `tense` or names no subject in `arguments`."""
    persons_by_role = {
        role or "subject": PERSON_BY_PRONOUN_STEM[stem]
        for stem, role in GLOSS_ARGUMENT.findall(arguments)
    }
    if tense not in FEATURE_BY_TENSE or "subject" not in persons_by_role:
        return None
    agreement = Agreement(
        subject=persons_by_role["subject"],
        direct_object=persons_by_role.get("direct"),
        indirect_object=persons_by_role.get("indirect"),
    )
    morpheme = Morpheme(affix=None, form=key, feature=FEATURE_BY_TENSE[tense], agreement=agreement)
    return Analysis(morphemes=[morpheme])
