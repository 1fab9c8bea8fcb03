import time
from unittest.mock import patch

import pytest

from hitzontzi.hunspell import Hunspell
from hitzontzi.spelling import checker
from tests.lexicon_rows import insert_entry


def get_replacements(client, text, language="eu"):
    response = client.post("/spelling", json={"language": language, "text": text})
    [misspelling] = response.json["misspellings"]
    return misspelling["replacements"]


@pytest.fixture
def one_word_hunspell(tmp_path):
    (tmp_path / "index.aff").write_text("SET UTF-8\nTRY etx\n")
    (tmp_path / "index.dic").write_text("1\netxe\n")
    return Hunspell(tmp_path / "index")


@pytest.mark.parametrize(
    ("language", "typo", "expected"),
    [
        ("eu", "ikazlea", "ikaslea"),
        ("eu", "itzasoa", "itsasoa"),
        ("eu", "ondartzan", "hondartzan"),
        ("eu", "txakura", "txakurra"),
        ("eu", "livurua", "liburua"),
        ("eu", "chacurrarequin", "txakurrarekin"),
        ("eu", "izcuntza", "hizkuntza"),
        ("eu", "dembora", "denbora"),
        ("eu", "lagnuarekin", "lagunarekin"),
        ("eu", "donostian", "Donostian"),
        ("eu", "liburutwgia", "liburutegia"),
        ("eu", "liburtegia", "liburutegia"),
        ("es", "biblixteca", "biblioteca"),
        ("es", "dìa", "día"),
        ("es", "berla", "verla"),
        ("es", "tambien", "también"),
        ("es", "ospital", "hospital"),
        ("es", "bentana", "ventana"),
        ("es", "colejio", "colegio"),
        ("es", "corason", "corazón"),
        ("es", "verguenza", "vergüenza"),
        ("es", "espanol", "español"),
    ],
)
def test_first_replacement(client, language, typo, expected):
    assert get_replacements(client, typo, language)[0] == expected


def test_missing_space_is_inserted(client, engine):
    for headword in ["por", "favor"]:
        insert_entry(engine, headword, direction="es-eu", frequency=500)

    assert get_replacements(client, "porfavor", "es")[0] == "por favor"


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Etchera noa", "Etxera"), ("Gaur ETCHERA noa", "ETXERA"), ("NIRE ETCHEA", "ETXEA")],
)
def test_replacement_keeps_the_capitalization(client, text, expected):
    assert get_replacements(client, text)[0] == expected


@pytest.mark.parametrize("expected", [["casa", "caza"], ["caza", "casa"]])
def test_replacements_are_ranked_by_frequency(client, engine, expected):
    insert_entry(engine, expected[0], direction="es-eu", frequency=500)
    insert_entry(engine, expected[1], direction="es-eu", frequency=5)

    assert get_replacements(client, "caxa", "es")[:2] == expected


def test_at_most_three_replacements_are_returned(client):
    assert len(get_replacements(client, "cawa", "es")) == 3


def test_suggest_is_not_called_if_a_learner_edit_gives_a_known_word(client, engine):
    insert_entry(engine, "etxe", frequency=1000)

    with patch.object(Hunspell, "suggest_replacements") as suggest_replacements:
        assert get_replacements(client, "etchera") == ["etxera"]

    suggest_replacements.assert_not_called()


def test_misspelling_has_no_replacements_after_the_timeout(client, monkeypatch):
    monkeypatch.setattr(checker, "REPLACEMENT_TIMEOUT_SECONDS", 0)

    assert get_replacements(client, "liburutwgia") == []


def test_suggest_does_not_start_after_the_deadline(one_word_hunspell):
    assert one_word_hunspell.suggest_replacements("etx", deadline=time.monotonic()) == ()


def test_cached_replacements_need_no_suggest_call(one_word_hunspell):
    one_word_hunspell.suggest_replacements("etx")

    assert one_word_hunspell.suggest_replacements("etx", deadline=time.monotonic()) == ("etxe",)
