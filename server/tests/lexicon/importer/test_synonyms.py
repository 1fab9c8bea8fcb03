import pytest

from hitzontzi.lexicon.content import PartOfSpeech, Source
from hitzontzi.lexicon.importer.contrasts import have_contrasting_forms
from hitzontzi.lexicon.importer.records import Lexeme
from hitzontzi.lexicon.importer.variants import are_variants
from hitzontzi.lexicon.languages import SYNONYM_DIRECTION


@pytest.fixture
def synonyms(entries):
    return {
        key: [synonym for group in entry.content["groups"] for synonym in group["synonyms"]]
        for (direction, key), entry in entries.items()
        if direction == SYNONYM_DIRECTION
    }


def create_lexemes(first, second, pos):
    return Lexeme("eu", first, PartOfSpeech(pos)), Lexeme("eu", second, PartOfSpeech(pos))


def test_wordnet_group_has_a_label_in_each_language(entries):
    assert entries[SYNONYM_DIRECTION, "txakur"].content == {
        "groups": [
            {
                "sense": "perro",
                "pos": "iz.",
                "glosses": {"es": "perro", "fr": "chien", "en": "dog"},
                "synonyms": ["zakur"],
            }
        ],
        "sources": [Source.BASQUE_WORDNET],
    }


def test_derives_a_synonym_from_an_unambiguous_translation(entries, synonyms):
    assert synonyms["polit"] == ["eder"]
    assert entries[SYNONYM_DIRECTION, "polit"].content["sources"] == [Source.OPEN_DATA_EUSKADI]


def test_translation_with_two_meanings_makes_no_synonym(synonyms):
    assert "denbora" not in synonyms


def test_counterpart_of_the_other_gender_is_no_synonym(synonyms):
    assert {"alaba", "seme"}.isdisjoint(synonyms)


def test_marginal_part_of_speech_has_no_synonym(synonyms):
    assert "katu" not in synonyms


def test_each_synonym_has_synonyms(synonyms):
    assert {synonym for terms in synonyms.values() for synonym in terms} <= synonyms.keys()


@pytest.mark.parametrize(
    ("first", "second", "pos", "expected"),
    [
        ("egin", "desegin", "ad.", True),
        ("ezagun", "ezezagun", "adj.", True),
        ("semebitxi", "alaba besoetako", "iz.", True),
        ("alaba", "seme-alaba", "iz.", True),
        ("saldu", "salarazi", "ad.", True),
        ("errentan eman", "errentan hartu", "ad.", True),
        ("etxe", "etxeko", "iz.", True),
        ("gorri", "gorritasun", "iz.", True),
        ("ate", "atetxo", "iz.", True),
        ("hemen", "hona", "adb.", True),
        ("albotik", "ondotik", "adb.", False),
        ("gizaseme", "gizon", "iz.", False),
        ("hasi", "abiatu", "ad.", False),
    ],
)
def test_contrasting_forms(first, second, pos, expected):
    assert have_contrasting_forms(*create_lexemes(first, second, pos)) is expected


@pytest.mark.parametrize(
    ("first", "second", "pos", "expected"),
    [
        ("neska-lagun", "neska lagun", "iz.", True),
        ("antzerki", "antzerkia", "iz.", True),
        ("kanpo", "kanpora", "adb.", False),
        ("lan", "lanbide", "iz.", False),
    ],
)
def test_variants(first, second, pos, expected):
    assert are_variants(*create_lexemes(first, second, pos)) is expected
