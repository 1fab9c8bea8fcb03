"""Runs the steps of an import: read, clean, merge, build the rows, store."""

import gc
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from itertools import chain
from pathlib import Path

from sqlalchemy import Engine

from hitzontzi.config import Settings
from hitzontzi.lexicon.importer.cleaning import clean_source_data
from hitzontzi.lexicon.importer.entries import create_dictionary_rows, create_synonym_rows
from hitzontzi.lexicon.importer.examples import ExampleIndex
from hitzontzi.lexicon.importer.merged_lexicon import merge_sources
from hitzontzi.lexicon.importer.records import SourceData
from hitzontzi.lexicon.importer.source_data import read_core_vocabulary, read_source_data
from hitzontzi.lexicon.importer.source_files import get_source_files
from hitzontzi.lexicon.importer.storage import replace_tables
from hitzontzi.lexicon.importer.translation_memory import create_translation_memory_rows
from hitzontzi.lexicon.models import Entry, InflectedForm, LexiconImport, TranslationMemoryEntry


@contextmanager
def pause_garbage_collection() -> Iterator[None]:
    """An import keeps millions of acyclic objects, which each collection would traverse."""
    gc.disable()
    try:
        yield
    finally:
        gc.enable()


@pause_garbage_collection()
def import_lexicon(engine: Engine, settings: Settings, source_directory: Path | None) -> None:
    """Replace the lexicon with all sources. If `source_directory` is None, download the files.

    Raises SourceFileError before the database is modified.
    """
    data = read_source_data(get_source_files(source_directory))
    build_lexicon(engine, settings, data, has_external_sources=True)


def import_core_vocabulary(engine: Engine, settings: Settings) -> None:
    """Replace the lexicon with the core vocabulary alone, which needs no download."""
    data = SourceData(core_concepts=read_core_vocabulary())
    build_lexicon(engine, settings, data, has_external_sources=False)


def build_lexicon(
    engine: Engine, settings: Settings, data: SourceData, *, has_external_sources: bool
) -> None:
    clean_source_data(data, settings)
    lexicon = merge_sources(data)
    core_sentences = [example for concept in data.core_concepts for example in concept.examples]
    sentences = core_sentences + data.sentences
    examples = ExampleIndex(sentences, lexicon.lemmas)
    replace_tables(
        engine,
        {
            Entry: chain(create_dictionary_rows(lexicon, examples), create_synonym_rows(lexicon)),
            InflectedForm: data.inflected_forms,
            TranslationMemoryEntry: create_translation_memory_rows(data.core_concepts, sentences),
            LexiconImport: [
                {"imported_at": datetime.now(UTC), "has_external_sources": has_external_sources}
            ],
        },
    )
