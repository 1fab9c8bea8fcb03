"""Expands the paradigms of conjugations.txt into finite verb forms."""

from collections.abc import Iterator
from pathlib import Path

from hitzontzi.lexicon.inflection import Agreement, GrammaticalFeature, Morpheme
from hitzontzi.lexicon.inflection import GrammaticalPerson as Person
from hitzontzi.lexicon.lemmatizer.candidate import IrregularForm, StemClass
from hitzontzi.lexicon.lemmatizer.tables import read_table_rows

CONJUGATIONS_PATH = Path(__file__).with_suffix(".txt")
EMPTY_CELL = "-"
DATIVE_SLOT = "*"
DATIVE_MARKERS = {
    Person.FIRST_SINGULAR: "da",
    Person.THIRD_SINGULAR: "o",
    Person.FIRST_PLURAL: "gu",
    Person.SECOND_SINGULAR: "zu",
    Person.SECOND_PLURAL: "zue",
    Person.THIRD_PLURAL: "e",
}
SUBJECT_COLUMNS = [person for person in Person if person != Person.SECOND_INFORMAL]
FIRST_PERSONS = {Person.FIRST_SINGULAR, Person.FIRST_PLURAL}
SECOND_PERSONS = {Person.SECOND_SINGULAR, Person.SECOND_PLURAL}


def expand_cell(cell: str, subject: Person) -> Iterator[tuple[str, Person | None]]:
    """Yield each form of `cell` with its indirect object."""
    if cell == EMPTY_CELL:
        return
    if DATIVE_SLOT not in cell:
        yield cell, None
        return
    for person, marker in DATIVE_MARKERS.items():
        # No verb marks two first persons or two second persons.
        if {subject, person} <= FIRST_PERSONS or {subject, person} <= SECOND_PERSONS:
            continue
        # The marker -da- is -t at the end of a word: didate, dit.
        is_final_first_person = person == Person.FIRST_SINGULAR and cell.endswith(DATIVE_SLOT)
        yield cell.replace(DATIVE_SLOT, "t" if is_final_first_person else marker), person


def generate_finite_forms() -> Iterator[IrregularForm]:
    for lemmas, tense, direct_object, *cells in read_table_rows(CONJUGATIONS_PATH):
        for subject, cell in zip(SUBJECT_COLUMNS, cells, strict=True):
            for key, indirect_object in expand_cell(cell, subject):
                agreement = Agreement(
                    subject=subject,
                    direct_object=None if direct_object == EMPTY_CELL else Person(direct_object),
                    indirect_object=indirect_object,
                )
                morpheme = Morpheme(
                    affix=None, form=key, feature=GrammaticalFeature(tense), agreement=agreement
                )
                yield IrregularForm(key, StemClass.FINITE_VERB, morpheme, tuple(lemmas.split(",")))
