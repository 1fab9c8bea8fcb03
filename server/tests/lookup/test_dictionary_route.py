import pytest
from sqlalchemy import event, insert

from hitzontzi.lexicon.models import InflectedForm
from tests.lexicon_rows import insert_entry, insert_senses
from tests.lookup.dictionary_client import look_up_term


def insert_inflected_form(engine, key, lemma_key, *, is_finite_verb=False):
    row = {"key": key, "lemma_key": lemma_key, "analyses": [], "is_finite_verb": is_finite_verb}
    with engine.begin() as connection:
        connection.execute(insert(InflectedForm), row)


def test_a_headword_returns_its_senses_without_an_inflection(client, engine):
    insert_entry(engine, "etxe", ["casa"])

    body = look_up_term(client, "etxe").json

    assert body["senses"][0]["translations"] == ["casa"]
    assert body["inflection"] is None


def test_an_inflected_form_returns_its_analysis(client, engine):
    insert_entry(engine, "etxe")

    inflection = look_up_term(client, "Etxeetatik.").json["inflection"]

    morpheme = {"affix": "-etatik", "feature": "ablative", "number": "plural"}
    assert inflection == {
        "form": "etxeetatik",
        "analyses": [{"morphemes": [{**morpheme, "form": None, "agreement": None}]}],
    }


def test_a_lookup_runs_one_query(app, client, engine):
    insert_entry(engine, "mendi")
    statements = []
    read_engine = app.extensions["database_read_engine"]
    event.listen(read_engine, "before_cursor_execute", lambda *args: statements.append(args))

    look_up_term(client, "mendikoak")

    assert len(statements) == 1


def test_an_exact_headword_precedes_a_more_frequent_lemma(client, engine):
    insert_entry(engine, "etxe", frequency=900)
    insert_entry(engine, "etxean", pos="adb.", frequency=5)

    body = look_up_term(client, "etxean").json

    assert (body["headword"], body["alternativeHeadwords"]) == ("etxean", ["etxe"])


def test_the_more_frequent_lemma_comes_first(client, engine):
    insert_entry(engine, "bas", frequency=20)
    insert_entry(engine, "basa", frequency=50)

    body = look_up_term(client, "basak").json

    assert (body["headword"], body["alternativeHeadwords"]) == ("basa", ["bas"])


def test_a_lexicalized_stem_precedes_its_more_frequent_base(client, engine):
    insert_entry(engine, "gizon", frequency=2000)
    insert_entry(engine, "gizonezko", frequency=30)

    assert look_up_term(client, "gizonezkoak").json["headword"] == "gizonezko"


def test_a_declined_comparative_resolves_to_its_adjective(client, engine):
    insert_entry(engine, "handi", pos="adj.", frequency=1500)
    insert_entry(engine, "handiago", pos="adj.", frequency=100)

    assert look_up_term(client, "handiagoa").json["headword"] == "handi"


def test_a_valid_form_offers_the_headword_that_differs_in_an_accent(client, engine):
    insert_entry(engine, "numerar", direction="es-eu", pos="ad.")
    insert_entry(engine, "número", direction="es-eu")

    assert look_up_term(client, "numero", "es-eu").json["alternativeHeadwords"] == ["número"]


def test_a_case_ending_is_not_a_form_of_the_article(client, engine):
    insert_entry(engine, "-a", pos="det.")

    assert look_up_term(client, "-etatik").status_code == 404


def test_an_improbable_lemma_is_not_offered(client, engine):
    insert_entry(engine, "aita", frequency=2000)
    insert_entry(engine, "aitatu", pos="ad.")

    assert look_up_term(client, "aita").json["alternativeHeadwords"] == []


def test_a_capitalized_noun_declines_as_a_name(client, engine):
    insert_entry(engine, "Donostia")

    [analysis] = look_up_term(client, "Donostian").json["inflection"]["analyses"]

    assert [morpheme["affix"] for morpheme in analysis["morphemes"]] == ["-n"]


@pytest.mark.parametrize(
    ("form", "headword", "pos"), [("ditugu", "izan", "ad."), ("hauekin", "hau", "det.")]
)
def test_a_lemma_without_an_entry_falls_back_to_a_related_headword(
    client, engine, form, headword, pos
):
    insert_entry(engine, headword, pos=pos)

    assert look_up_term(client, form).json["headword"] == headword


def test_an_imported_form_without_a_description_has_no_analyses(client, engine):
    insert_entry(engine, "on", pos="adj.")
    insert_inflected_form(engine, "hoberena", "on")

    assert look_up_term(client, "hoberena").json["inflection"]["analyses"] == []


def test_an_imported_finite_verb_takes_subordinating_suffixes(client, engine):
    insert_entry(engine, "etzan", pos="ad.")
    insert_inflected_form(engine, "datza", "etzan", is_finite_verb=True)

    assert look_up_term(client, "datzalako").json["headword"] == "etzan"


def test_an_imported_nominal_form_takes_no_subordinating_suffix(client, engine):
    insert_entry(engine, "etxe")
    insert_inflected_form(engine, "etxea", "etxe")

    assert look_up_term(client, "etxealako").status_code == 404


def test_a_form_lists_the_senses_of_its_part_of_speech_first(client, engine):
    insert_senses(engine, "agindu", {"iz.": "orden", "ad.": "mandar"})

    senses = look_up_term(client, "agintzen").json["senses"]

    assert [sense["translations"] for sense in senses] == [["mandar"], ["orden"]]


@pytest.mark.parametrize(
    ("direction", "term", "headword"),
    [
        ("eu-es", "«etxe»,", "etxe"),
        ("eu-es", "\ufeffet\u00adxe\u200b", "etxe"),
        ("eu-es", " Eskerrik\u00a0 asko!\n", "eskerrik asko"),
        ("eu-es", "hitz gako", "hitz-gako"),
        ("eu-es", "etab.", "etab."),
        ("es-eu", "¿qué?", "qué"),
        ("es-eu", "cancio\u0301n…", "canción"),
        ("es-eu", "la casa", "casa"),
        ("fr-eu", "l’eau", "eau"),
        ("fr-eu", "voilà-t-il", "voilà"),
        ("fr-eu", "oeil", "œil"),
        ("en-eu", "to eat", "eat"),
        ("en-eu", "sunday", "Sunday"),
        ("en-eu", "i", "I"),
    ],
)
def test_typed_or_pasted_input_finds_the_exact_headword(client, engine, direction, term, headword):
    insert_entry(engine, headword, direction=direction)

    body = look_up_term(client, term, direction).json

    assert (body["headword"], body["inflection"]) == (headword, None)


@pytest.mark.parametrize("term", ["%", "etx%", "etxe%", "etx_", "_etxe_", "etxe\\"])
def test_pattern_characters_are_literal(client, engine, term):
    insert_entry(engine, "etxe")

    assert look_up_term(client, term).status_code == 404


@pytest.mark.parametrize(
    ("direction", "term", "headword"),
    [
        ("es-eu", "cancion", "canción"),
        ("eu-es", "etche", "etxe"),
        ("eu-es", "etcheetatik", "etxe"),
        ("eu-es", "zacur", "zakur"),
        ("eu-es", "chiqui", "txiki"),
        ("eu-es", "mnedietan", "mendi"),
        ("eu-es", "liburutejy", "liburutegi"),
        ("en-eu", "freind", "friend"),
    ],
)
def test_a_miss_offers_the_similar_headword(client, engine, direction, term, headword):
    insert_entry(engine, headword, direction=direction)
    insert_entry(engine, "unrelated", direction=direction)

    response = look_up_term(client, term, direction)

    assert (response.status_code, response.json["similarTerms"]) == (404, [headword])


@pytest.mark.parametrize(
    ("term", "headword"), [("ablamos", "hablar"), ("recordava", "recordar"), ("comi", "comer")]
)
def test_a_misspelled_verb_form_offers_its_verb(client, engine, term, headword):
    insert_entry(engine, headword, direction="es-eu", pos="ad.")

    assert look_up_term(client, term, "es-eu").json["similarTerms"] == [headword]


def test_a_phrase_without_an_entry_offers_the_headwords_of_its_words(client, engine):
    insert_entry(engine, "etorri", pos="ad.")
    insert_entry(engine, "izan", pos="ad.")

    assert look_up_term(client, "etorriko naiz").json["similarTerms"] == ["etorri", "izan"]


def test_a_homophone_precedes_a_more_frequent_similar_term(client, engine):
    insert_entry(engine, "zakur", frequency=1)
    insert_entry(engine, "zaur", frequency=100)

    assert look_up_term(client, "zacur").json["similarTerms"] == ["zakur", "zaur"]


@pytest.mark.parametrize(("term", "expected"), [("perros", "es-eu"), ("gatos", None)])
def test_a_miss_names_the_opposite_direction_if_it_has_the_term(client, engine, term, expected):
    insert_entry(engine, "perro", direction="es-eu")

    assert look_up_term(client, term).json.get("oppositeDirection") == expected
