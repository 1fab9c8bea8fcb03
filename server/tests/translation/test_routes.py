import pytest
from limits import parse
from sqlalchemy import insert

from hitzontzi.lexicon.models import TranslationMemoryEntry
from hitzontzi.lexicon.normalization import create_sentence_key
from hitzontzi.translation.opus_mt import OpusMtEngine
from hitzontzi.translation.routes import RATE_LIMIT
from tests.lexicon_rows import insert_entry

UNTRANSLATABLE_SENTENCE = "Xqz wvk."


class BracketingEngine:
    name = "Fake engine"

    def translate_sentences(self, sentences, direction):
        return ["" if item == UNTRANSLATABLE_SENTENCE else f"[{item}]" for item in sentences]


@pytest.fixture(autouse=True)
def _insert_memory_entries(engine):
    translations = {
        "Kaixo, zer moduz?": "Hola, ¿qué tal?",
        "Etxean dago.": "Está en casa.",
        "Berandu da.": "Es tarde.",
        "Berandu da. Goazen.": "Vámonos, que es tarde.",
    }
    rows = [
        {"sentence_key": create_sentence_key(sentence), "translation": translation}
        for sentence, translation in translations.items()
    ]
    statement = insert(TranslationMemoryEntry).values(direction="eu-es", source="Tatoeba")
    with engine.begin() as connection:
        connection.execute(statement, rows)


@pytest.fixture
def app(create_test_app):
    return create_test_app(translation_engine=BracketingEngine())


@pytest.fixture
def client_without_models(create_test_app):
    return create_test_app().test_client()


def post_text(client, text, source_language="eu", target_language="es"):
    body = {"from": source_language, "to": target_language, "text": text}
    return client.post("/translate", json=body)


def test_sentence_in_the_memory_needs_no_model(client_without_models):
    assert post_text(client_without_models, "Kaixo, zer moduz?").json == {
        "source": "Kaixo, zer moduz?",
        "target": "Hola, ¿qué tal?",
        "from": "eu",
        "to": "es",
        "sources": ["Tatoeba"],
        "glossary": [],
    }


@pytest.mark.parametrize("text", ["etxean dago", " ETXEAN \u00a0 DAGO . "])
def test_memory_ignores_case_spacing_and_a_final_full_stop(client, text):
    assert post_text(client, text).json["target"] == "Está en casa."


def test_question_does_not_match_its_statement(client):
    assert post_text(client, "Etxean dago?").json["target"] == "[Etxean dago?]"


def test_memory_is_specific_to_the_direction(client):
    assert post_text(client, "Etxean dago.", "es", "eu").json["target"] == "[Etxean dago.]"


def test_longest_memory_entry_is_preferred(client):
    response = post_text(client, "Bai. Berandu da. Goazen. Berandu da.")

    assert response.json["target"] == "[Bai.] Vámonos, que es tarde. Es tarde."


def test_sentence_order_repetitions_and_line_breaks_are_kept(client):
    response = post_text(client, "Bai. Etxean dago. Bai.\r\n\nEz\nBai.")

    assert response.json["target"] == "[Bai.] Está en casa. [Bai.]\n\n[Ez]\n[Bai.]"


def test_sources_name_the_memory_and_the_engine_once(client):
    response = post_text(client, "Etxean dago. Bai. Berandu da. Ez.")

    assert response.json["sources"] == ["Tatoeba", "Fake engine"]


def test_sentence_without_words_is_copied_and_needs_no_model(client_without_models):
    response = post_text(client_without_models, "1. Etxean dago.\n😀 42")

    assert response.json["target"] == "1. Está en casa.\n😀 42"


def test_untranslatable_sentence_is_copied(client):
    assert post_text(client, f"{UNTRANSLATABLE_SENTENCE} Bai.").json["target"] == "Xqz wvk. [Bai.]"


def test_target_is_empty_if_no_sentence_is_translatable(client):
    assert post_text(client, UNTRANSLATABLE_SENTENCE).json["target"] == ""


def test_glossary_lists_each_known_word_once_with_its_headword(client, engine):
    insert_entry(engine, "gaur", ["hoy"], pos="adb.")
    insert_entry(engine, "etxe", ["casa", "hogar"])

    assert post_text(client, "Gaur etxera xqz, gaur.").json["glossary"] == [
        {"word": "Gaur", "headword": "gaur", "translation": "hoy"},
        {"word": "etxera", "headword": "etxe", "translation": "casa"},
    ]


def test_glossary_omits_spanish_articles_and_prepositions(client, engine):
    insert_entry(engine, "la", direction="es-eu")
    insert_entry(engine, "casa", direction="es-eu")

    glossary = post_text(client, "La casa", "es", "eu").json["glossary"]

    assert [item["word"] for item in glossary] == ["casa"]


def test_missing_model_returns_503(client_without_models):
    response = post_text(client_without_models, "Etxean dago. Bai.")

    assert (response.status_code, response.json["code"]) == (503, "translation_model_missing")
    assert "eu-es translation model is not installed" in response.json["message"]


def test_timeout_returns_503(create_test_app, installed_model_directory):
    app = create_test_app(
        translation_engine=OpusMtEngine(installed_model_directory, timeout_seconds=0)
    )

    response = post_text(app.test_client(), "Bai.")

    assert (response.status_code, response.json["code"]) == (503, "translation_timeout")


def test_length_limit_counts_code_points(client):
    assert post_text(client, "😀" * 2000).status_code == 200


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["a" * 2001], "text: String should have at most 2000 characters"),
        ([" \n"], "must not be blank"),
        (["Bai.", "eu", "fr"], "to: Input should be 'eu' or 'es'"),
        (["Bai.", "eu", "eu"], "from and to are both 'eu'"),
    ],
)
def test_invalid_request_names_the_cause(client, arguments, expected_message):
    response = post_text(client, *arguments)

    assert response.status_code == 422
    assert expected_message in response.json["message"]


def test_request_over_the_rate_limit_returns_429(client):
    responses = [post_text(client, "") for _ in range(parse(RATE_LIMIT).amount + 1)]

    assert [response.status_code for response in responses[-2:]] == [422, 429]
