import pytest
from limits import parse

from hitzontzi.spelling.routes import RATE_LIMIT
from tests.lexicon_rows import insert_entry


def check_spelling(client, text, language="eu"):
    response = client.post("/spelling", json={"language": language, "text": text})
    assert response.status_code == 200, response.json
    return response.json["misspellings"]


def test_misspelling_has_offsets_and_a_replacement(client):
    [misspelling] = check_spelling(client, "Gaur etchera noa.")

    assert misspelling.pop("replacements")[0] == "etxera"
    assert misspelling == {"word": "etchera", "startOffset": 5, "endOffset": 12}


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("eu", "Gaur etxez-etxe ibili gara."),
        ("eu", "Gaur Xqzaberrekin etorri naiz."),
        ("eu", "Xqzaber etorri da. Nor da Xqzaber?"),
        ("eu", "2024ko udan EHUko ikasleak iPhone bat eta XQZ erosi zuen."),
        ("eu", "Idatzi etchea@example.org helbidera edo ikusi https://example.org/etchea"),
        ("eu", "XVIII. MENDEA"),
        ("eu", "q) привет 你好 😀"),
        ("es", "La Sra. Xqzaber compró pan, leche, etc. para el nin\u0303o."),
    ],
)
def test_text_without_misspellings(client, language, text):
    assert check_spelling(client, text, language) == []


@pytest.mark.parametrize(
    "text", ["Etchera noa.", "Kaixo! «Etchera noa.»", "Kaixo\r\nEtchera noa", "😀 Etchera noa"]
)
def test_capitalized_first_word_of_a_sentence_is_checked(client, text):
    assert [item["word"] for item in check_spelling(client, text)] == ["Etchera"]


@pytest.mark.parametrize(
    "word", ["faltarle", "depositárselo", "Permítame", "síganme", "vámonos", "jugándonoslo"]
)
def test_spanish_verb_with_enclitic_pronouns_is_correct(client, word):
    assert check_spelling(client, word, "es") == []


@pytest.mark.parametrize("word", ["faltárle", "depositarselo", "permitame", "vamonos"])
def test_spanish_verb_with_enclitic_pronouns_needs_the_right_accent(client, word):
    assert [item["word"] for item in check_spelling(client, word, "es")] == [word]


def test_spanish_headword_that_hunspell_lacks_is_correct(client, engine):
    insert_entry(engine, "fotoperiodo", direction="es-eu")

    assert check_spelling(client, "Fotoperiodo y fotoperiodos", "es") == []


def test_diminutive_of_a_spanish_headword_is_correct(client, engine):
    insert_entry(engine, "ojo", direction="es-eu")

    assert check_spelling(client, "Cierra los ojitos.", "es") == []


def test_accepted_basque_form_one_edit_from_a_common_word_is_reported(client, engine):
    insert_entry(engine, "bakarrik", pos="adb.", frequency=1000)

    [misspelling] = check_spelling(client, "Bakarik nago.")

    assert misspelling["replacements"][0] == "Bakarrik"


def test_basque_headword_one_edit_from_a_common_word_is_correct(client, engine):
    insert_entry(engine, "hari")
    insert_entry(engine, "harri", frequency=1000)

    assert check_spelling(client, "hari") == []


def test_each_occurrence_is_reported(client):
    misspellings = check_spelling(client, "etchera eta etchera")

    assert [item["startOffset"] for item in misspellings] == [0, 12]


def test_offsets_count_utf16_code_units_of_the_submitted_text(client):
    [misspelling] = check_spelling(client, " 😀 nin\u0303o cansio\u0301n", "es")

    assert misspelling["word"] == "cansio\u0301n"
    assert (misspelling["startOffset"], misspelling["endOffset"]) == (10, 18)


def test_word_of_the_maximum_text_length_is_reported_without_replacements(client):
    [misspelling] = check_spelling(client, "sz" * 1000)

    assert (misspelling["endOffset"], misspelling["replacements"]) == (2000, [])


@pytest.mark.parametrize(
    ("language", "text", "expected_message"),
    [
        ("eu", "a" * 2001, "text: String should have at most 2000 characters"),
        ("eu", "a\ud83d", "text: Input should be a valid string"),
        ("fr", "maison", "language: Input should be 'eu' or 'es'"),
    ],
    ids=["length", "unpaired surrogate", "language"],
)
def test_invalid_request_names_the_cause(client, language, text, expected_message):
    response = client.post("/spelling", json={"language": language, "text": text})

    assert response.status_code == 422
    assert expected_message in response.json["message"]


def test_request_over_the_rate_limit_returns_429(client):
    responses = [client.post("/spelling", json={}) for _ in range(parse(RATE_LIMIT).amount + 1)]

    assert [response.status_code for response in responses[-2:]] == [422, 429]


def test_start_up_names_a_missing_dictionary_file(create_test_app, tmp_path):
    with pytest.raises(SystemExit, match=r"missing\.aff does not exist"):
        create_test_app({"hunspell_eu_path": tmp_path / "missing"})
