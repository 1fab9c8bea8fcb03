import pytest

from tests.lexicon_rows import insert_entry, insert_senses
from tests.lookup.dictionary_client import look_up_term


@pytest.mark.parametrize(
    ("direction", "form", "headword", "pos"),
    [
        ("es-eu", "casas", "casa", "iz."),
        ("es-eu", "casitas", "casa", "iz."),
        ("es-eu", "flores", "flor", "iz."),
        ("es-eu", "altísimo", "alto", "adj."),
        ("es-eu", "comí", "comer", "ad."),
        ("es-eu", "vives", "vivir", "ad."),
        ("es-eu", "perdido", "perder", "ad."),
        ("es-eu", "salgo", "salir", "ad."),
        ("es-eu", "empiece", "empezar", "ad."),
        ("es-eu", "irme", "ir", "ad."),
        ("es-eu", "dámelo", "dar", "ad."),
        ("es-eu", "cuéntame", "contar", "ad."),
        ("es-eu", "hagámoslo", "hacer", "ad."),
        ("fr-eu", "yeux", "œil", "iz."),
        ("fr-eu", "différentes", "différent", "adj."),
        ("fr-eu", "mangeons", "manger", "ad."),
        ("fr-eu", "lève", "lever", "ad."),
        ("fr-eu", "sème", "semer", "ad."),
        ("fr-eu", "mets", "mettre", "ad."),
        ("fr-eu", "disparu", "disparaître", "ad."),
        ("en-eu", "children", "child", "iz."),
        ("en-eu", "leaves", "leaf", "iz."),
        ("en-eu", "dog's", "dog", "iz."),
        ("en-eu", "it's", "it", "izord."),
        ("en-eu", "germans", "German", "izb."),
        ("en-eu", "closer", "close", "adj."),
        ("en-eu", "gave up", "give up", "ad."),
        ("en-eu", "went", "go", "ad."),
        ("en-eu", "gone", "go", "ad."),
    ],
)
def test_a_form_resolves_without_analyses(client, engine, direction, form, headword, pos):
    insert_entry(engine, headword, direction=direction, pos=pos)

    body = look_up_term(client, form, direction).json

    assert (body["headword"], body["inflection"]) == (headword, {"form": form, "analyses": []})


def test_a_headword_offers_the_verb_of_which_it_is_an_irregular_form(client, engine):
    insert_entry(engine, "vino", direction="es-eu")
    insert_entry(engine, "venir", direction="es-eu", pos="ad.")

    assert look_up_term(client, "vino", "es-eu").json["alternativeHeadwords"] == ["venir"]


def test_a_verb_form_resolves_with_its_subject_pronoun(client, engine):
    insert_entry(engine, "manger", direction="fr-eu", pos="ad.")

    assert look_up_term(client, "nous mangeons", "fr-eu").json["headword"] == "manger"


def test_a_fallback_rule_adds_no_alternative(client, engine):
    insert_entry(engine, "stare", direction="en-eu", pos="ad.", frequency=10)
    insert_entry(engine, "star", direction="en-eu", pos="ad.", frequency=100)

    body = look_up_term(client, "stared", "en-eu").json

    assert (body["headword"], body["alternativeHeadwords"]) == ("stare", [])


@pytest.mark.parametrize(
    ("direction", "form", "headword", "translation_by_pos", "expected"),
    [
        ("en-eu", "watched", "watch", {"iz.": "erloju", "ad.": "begiratu"}, "begiratu"),
        ("fr-eu", "ses", "son", {"det.": "bere", "iz.": "soinu"}, "bere"),
    ],
)
def test_the_first_sense_has_the_part_of_speech_of_the_form(
    client, engine, direction, form, headword, translation_by_pos, expected
):
    insert_senses(engine, headword, translation_by_pos, direction=direction)

    assert look_up_term(client, form, direction).json["senses"][0]["translations"] == [expected]
