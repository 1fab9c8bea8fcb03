import pooch
import pytest
from sqlalchemy import select, text

from hitzontzi.lexicon.content import Source
from hitzontzi.lexicon.importer import (
    SourceFileError,
    import_core_vocabulary,
    import_lexicon,
    pipeline,
    source_files,
)
from hitzontzi.lexicon.models import InflectedForm, LexiconImport, TranslationMemoryEntry
from hitzontzi.lexicon.normalization import create_sentence_key

TERMINATE_COPY = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_progress_copy "
    "WHERE datname = current_database()"
)


@pytest.fixture
def run_command(app, source_directory):
    def invoke_command(name):
        arguments = ["lexicon", name, "--source-directory", str(source_directory)]
        return app.test_cli_runner().invoke(args=arguments)

    return invoke_command


@pytest.fixture
def call_during_import(monkeypatch):
    """Register a callback that runs after the old entries are deleted, and before the commit."""

    def register_callback(callback):
        def create_synonym_rows(_lexicon):
            callback()
            yield from ()

        monkeypatch.setattr(pipeline, "create_synonym_rows", create_synonym_rows)

    return register_callback


def test_import_command_prints_the_headword_counts(run_command, read_entries):
    result = run_command("import")
    expected_count = sum(direction == "eu-es" for direction, _ in read_entries())
    assert f"eu-es: {expected_count} headwords" in result.output


def test_repeated_import_gives_the_same_entries(entries, run_command, read_entries):
    assert run_command("import").exit_code == 0
    assert read_entries() == entries


def test_corrupt_file_leaves_the_lexicon_intact(
    entries, source_directory, run_command, read_entries
):
    (source_directory / "apertium/test.eu-es.dix").write_text("<dictionary>")
    result = run_command("import")
    assert result.exit_code == 1
    assert "test.eu-es.dix is corrupt: its SHA-256 checksum" in result.stderr
    assert read_entries() == entries


@pytest.mark.parametrize(
    "name",
    [
        "apertium/test.eu-es.dix",
        "frequency-words/eu_50k.txt",
        "omw-data/wn-data-eus.tab",
        "open-data-euskadi/eu-esp/all.json",
        "tatoeba/data/test/eus-spa/test.txt",
        "wiktionary-en/dictionary.tsv",
    ],
)
def test_names_a_pinned_file_with_an_invalid_format(engine, settings, source_directory, name):
    (source_directory / name).write_text("<html>\n<body>")
    pooch.make_registry(source_directory, source_files.MANIFEST_PATH)
    with pytest.raises(SourceFileError, match=f"{name} is corrupt"):
        import_lexicon(engine, settings, source_directory)


def test_lookup_during_an_import_reads_the_old_lexicon(
    entries, client, run_command, call_during_import
):
    responses = []
    call_during_import(lambda: responses.append(client.get("/dictionary?dir=eu-es&q=etxe")))
    run_command("import")
    assert [response.status_code for response in responses] == [200]


def test_killed_import_leaves_the_lexicon_intact(
    entries, engine, run_command, call_during_import, read_entries
):
    with engine.connect() as connection:
        call_during_import(lambda: connection.execute(TERMINATE_COPY))
        result = run_command("import")
    assert "A database operation failed" in result.stderr
    assert read_entries() == entries


def test_loads_the_inflected_forms(entries, engine):
    query = select(InflectedForm.lemma_key).where(InflectedForm.key == "txakurrak")
    with engine.connect() as connection:
        assert connection.scalar(query) == "txakur"


def test_records_whether_the_last_import_had_external_sources(entries, engine, settings):
    query = select(LexiconImport.has_external_sources)
    with engine.connect() as connection:
        assert connection.scalars(query).all() == [True]
        import_core_vocabulary(engine, settings)
        assert connection.scalars(query).all() == [False]


@pytest.mark.parametrize(
    ("direction", "sentence", "expected_row"),
    [
        ("es-eu", "Me he sentado en el banco.", ("Aulkian eseri naiz.", Source.TATOEBA)),
        ("eu-es", "Katua teilatuan dago.", ("El gato está en el tejado.", Source.CORE_VOCABULARY)),
        ("eu-es", "kaixo", ("Hola", Source.CORE_VOCABULARY)),
        ("eu-es", "Kaixo!", ("¡Hola!", Source.CORE_VOCABULARY)),
        ("es-eu", "Hola!", ("Kaixo!", Source.CORE_VOCABULARY)),
        pytest.param("es-eu", "El perro está en casa.", None, id="misspelled Basque"),
    ],
)
def test_translation_memory(entries, engine, direction, sentence, expected_row):
    query = select(TranslationMemoryEntry.translation, TranslationMemoryEntry.source).filter_by(
        direction=direction, sentence_key=create_sentence_key(sentence)
    )
    with engine.connect() as connection:
        assert connection.execute(query).first() == expected_row


def test_check_command_lists_the_unconfirmed_core_pairs(run_command):
    assert run_command("check-core-vocabulary").output.splitlines() == [
        "hosto\thoja",
        "orri\thoja",
        "kaixo\thola",
        "Confirmed: 1 of 4 pairs (25.0%)",
    ]
