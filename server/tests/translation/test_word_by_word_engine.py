import pytest

from dev.word_by_word_engine import create_dev_engine
from tests.lexicon_rows import insert_entry


@pytest.fixture
def app(create_test_app, settings):
    return create_test_app(translation_engine=create_dev_engine(settings))


def test_known_words_are_replaced_and_labelled_as_word_by_word(client, engine):
    insert_entry(engine, "gaur", ["hoy"], pos="adb.")
    insert_entry(engine, "etxe", ["casa"])

    response = client.post("/translate", json={"from": "eu", "to": "es", "text": "Gaur xq etxera!"})

    assert response.json["target"] == "Hoy xq casa!"
    assert response.json["sources"] == ["Word by word (development only)"]


def test_text_without_known_words_has_no_translation(client):
    response = client.post("/translate", json={"from": "eu", "to": "es", "text": "xqz wvk"})

    assert response.json["target"] == ""


def test_no_dev_engine_is_created_if_the_models_are_installed(settings, installed_model_directory):
    overrides = {"translation_model_directory": installed_model_directory}

    assert create_dev_engine(settings.model_copy(update=overrides)) is None
