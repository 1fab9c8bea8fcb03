"""Inserts lexicon rows for tests, without running the importer."""

from sqlalchemy import insert

from hitzontzi.lexicon.content import DictionaryContent, Sense, SynonymContent, SynonymGroup
from hitzontzi.lexicon.languages import SYNONYM_DIRECTION
from hitzontzi.lexicon.models import Entry
from hitzontzi.lexicon.normalization import create_key, remove_diacritics


def insert_entry(
    engine, headword, translations=("translation",), *, direction="eu-es", pos="iz.", frequency=0
):
    """Insert a dictionary entry with one sense."""
    content = DictionaryContent(senses=[Sense(pos=pos, translations=translations, examples=[])])
    insert_content(engine, direction, headword, content, [pos], frequency)


def insert_senses(engine, headword, translation_by_pos, *, direction="eu-es"):
    """Insert a dictionary entry with one sense per part of speech."""
    senses = [
        Sense(pos=pos, translations=[translation], examples=[])
        for pos, translation in translation_by_pos.items()
    ]
    content = DictionaryContent(senses=senses)
    insert_content(engine, direction, headword, content, list(translation_by_pos), 0)


def insert_synonyms(engine, headword, synonyms, *, pos="iz.", frequency=0):
    """Insert a synonym entry with one group."""
    content = SynonymContent(groups=[SynonymGroup(sense=None, synonyms=synonyms, pos=pos)])
    insert_content(engine, SYNONYM_DIRECTION, headword, content, [pos], frequency)


def insert_content(engine, direction, headword, content, parts_of_speech, frequency):
    key = create_key(headword)
    statement = insert(Entry).values(
        direction=direction,
        key=key,
        unaccented_key=remove_diacritics(key),
        headword=headword,
        frequency=frequency,
        parts_of_speech=parts_of_speech,
        content=content.model_dump(mode="json"),
    )
    with engine.begin() as connection:
        connection.execute(statement)
