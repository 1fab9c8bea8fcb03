"""Tests of the core vocabulary that the project ships."""

import pytest

from hitzontzi.lexicon.importer import import_core_vocabulary
from hitzontzi.lexicon.importer.source_data import read_core_vocabulary
from hitzontzi.lexicon.importer.spell_check import find_misspellings


@pytest.mark.parametrize("language", ["eu", "es"])
def test_hunspell_accepts_all_terms_and_examples(settings, language):
    concepts = read_core_vocabulary()
    terms = [member.term for concept in concepts for member in concept.members[language]]
    examples = [example.texts[language] for concept in concepts for example in concept.examples]
    words = [term for term in terms if not term.startswith("-")]
    assert find_misspellings("\n".join(words + examples), language, settings) == []


def test_serves_each_tool_without_external_sources(engine, settings, client):
    import_core_vocabulary(engine, settings)

    entry = client.get("/dictionary?dir=fr-eu&q=merci").json
    synonyms = client.get("/synonyms?q=polita").json
    request_body = {"from": "eu", "to": "es", "text": "Kaixo, zer moduz?"}
    translation = client.post("/translate", json=request_body).json

    assert entry["senses"][0]["translations"][0] == "eskerrik asko"
    assert synonyms["groups"][0]["synonyms"] == ["eder", "dotore"]
    assert translation["target"] == "Hola, ¿qué tal?"
