import shutil
from pathlib import Path

import pooch
import pytest
from sqlalchemy import select

from hitzontzi.lexicon.importer import import_lexicon, source_data, source_files
from hitzontzi.lexicon.models import Entry

TEST_DIRECTORY = Path(__file__).parent


@pytest.fixture
def source_directory(tmp_path, monkeypatch):
    """A copy of the test sources, with a manifest and a core vocabulary of their own."""
    directory = shutil.copytree(TEST_DIRECTORY / "sources", tmp_path / "sources")
    monkeypatch.setattr(source_files, "MANIFEST_PATH", tmp_path / "manifest.txt")
    monkeypatch.setattr(source_data, "CORE_VOCABULARY_PATH", TEST_DIRECTORY / "core-vocabulary.tsv")
    pooch.make_registry(directory, source_files.MANIFEST_PATH)
    return directory


@pytest.fixture
def read_entries(engine):
    def read_entries_by_key():
        with engine.connect() as connection:
            return {(row.direction, row.key): row for row in connection.execute(select(Entry))}

    return read_entries_by_key


@pytest.fixture
def entries(engine, settings, source_directory, read_entries):
    """The imported entries by direction and key."""
    import_lexicon(engine, settings, source_directory)
    return read_entries()
