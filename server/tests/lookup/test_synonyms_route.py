import pytest

from tests.lexicon_rows import insert_entry, insert_synonyms


@pytest.mark.parametrize("term", ["polit", "polita", "«Politagoak»"])
def test_a_headword_or_an_inflected_form_returns_the_groups(client, engine, term):
    insert_entry(engine, "polit", pos="adj.")
    insert_synonyms(engine, "polit", ["eder", "dotore"], pos="adj.")

    body = client.get("/synonyms", query_string={"q": term}).json

    assert (body["word"], body["groups"][0]["synonyms"]) == ("polit", ["eder", "dotore"])


def test_a_word_without_synonyms_is_not_read_as_a_form_of_a_rarer_word(client, engine):
    insert_entry(engine, "gorri", pos="adj.", frequency=100)
    insert_synonyms(engine, "gor", ["entzungor"], pos="adj.", frequency=10)

    assert client.get("/synonyms?q=gorri").status_code == 404


def test_a_lexicalized_form_returns_the_synonyms_of_its_frequent_lemma(client, engine):
    insert_entry(engine, "etxean", pos="adb.", frequency=5)
    insert_synonyms(engine, "etxe", ["bizileku"], frequency=900)

    assert client.get("/synonyms?q=etxean").json["word"] == "etxe"


def test_a_miss_offers_only_similar_words_with_synonyms(client, engine):
    insert_entry(engine, "polis")
    insert_synonyms(engine, "polit", ["eder"])

    assert client.get("/synonyms?q=polid").json["similarTerms"] == ["polit"]
