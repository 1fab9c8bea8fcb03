import pytest

from tests.lexicon_rows import insert_entry, insert_synonyms


def get_completions(client, term, direction="eu-es", tool="dictionary"):
    return client.get("/suggest", query_string={"tool": tool, "dir": direction, "q": term}).json


@pytest.mark.parametrize("prefix", ["e", "et", "etx", "etxe", " «ETX"])
def test_frequent_headwords_come_first(client, engine, prefix):
    for headword, frequency in [("etxe", 5), ("etxebizitza", 9), ("mendi", 20)]:
        insert_entry(engine, headword, frequency=frequency)

    assert get_completions(client, prefix) == ["etxebizitza", "etxe"]


def test_completions_are_limited_to_eight(client, engine):
    for letter in "abcdefghij":
        insert_entry(engine, f"et{letter}")

    assert len(get_completions(client, "et")) == 8


def test_completions_come_from_the_requested_direction(client, engine):
    insert_entry(engine, "etxe")
    insert_entry(engine, "eterno", direction="es-eu")

    assert get_completions(client, "et", "es-eu") == ["eterno"]


@pytest.mark.parametrize(("prefix", "expected"), [("an", ["antes", "año"]), ("añ", ["año"])])
def test_only_typed_accents_are_required(client, engine, prefix, expected):
    insert_entry(engine, "antes", direction="es-eu", frequency=2)
    insert_entry(engine, "año", direction="es-eu", frequency=1)

    assert get_completions(client, prefix, "es-eu") == expected


def test_a_leading_function_word_is_optional(client, engine):
    insert_entry(engine, "to date", direction="en-eu")
    insert_entry(engine, "dance", direction="en-eu")

    assert get_completions(client, "to da", "en-eu") == ["to date", "dance"]


@pytest.mark.parametrize(
    ("prefix", "expected"), [("%", ["%100"]), ("e%", []), ("e_", []), ("etx\\", []), ("¿", [])]
)
def test_pattern_characters_are_literal(client, engine, prefix, expected):
    insert_entry(engine, "etxe")
    insert_entry(engine, "%100")

    assert get_completions(client, prefix) == expected


def test_the_synonyms_tool_offers_only_words_with_synonyms(client, engine):
    insert_entry(engine, "polizia")
    insert_synonyms(engine, "polit", ["eder"])

    assert get_completions(client, "pol", tool="synonyms") == ["polit"]
