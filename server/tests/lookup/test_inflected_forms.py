import pytest

from hitzontzi.lexicon.importer.inflected_forms import parse_inflected_forms


@pytest.fixture
def parse_lines(tmp_path):
    def write_and_parse_lines(*lines):
        path = tmp_path / "wiktionary.tsv"
        path.write_text("\n".join(lines), encoding="utf-8")
        return list(parse_inflected_forms(path))

    return write_and_parse_lines


def create_line(terms, heading, gloss="a definition"):
    return f"{terms}\t<i>{heading}</i><br><ol><li>{gloss}</li></ol>"


def test_each_one_word_cell_becomes_one_row(parse_lines):
    rows = parse_lines(create_line("Oñati|Oñatin|Oñati|Oñatin|see the note|-", "name"))

    assert rows == [
        {"key": "oñatin", "lemma_key": "oñati", "analyses": [], "is_finite_verb": False}
    ]


def test_a_verb_form_with_a_person_prefix_is_finite(parse_lines):
    rows = parse_lines(create_line("eroan|eroaten|daroa|daroak (m)", "verb"))

    assert [row["key"] for row in rows if row["is_finite_verb"]] == ["daroa", "daroak"]


def test_the_label_of_a_verbs_auxiliary_is_not_a_form(parse_lines):
    assert parse_lines(create_line("margotu|du", "verb")) == []


def test_the_forms_of_a_reconstructed_verb_belong_to_its_dictionary_headword(parse_lines):
    [row] = parse_lines(create_line("edin|bekit", "verb"))

    assert row["lemma_key"] == "izan"


def test_a_pronoun_table_is_skipped_because_it_covers_several_lemmas(parse_lines):
    assert parse_lines(create_line("gu|guri|zuri", "pron")) == []


def test_a_gloss_adds_the_tense_and_the_persons_to_the_table_row(parse_lines):
    gloss = (
        "First-person plural (guk), taking second-person plural (zuei) as indirect object and "
        "third-person singular (hura) as direct object, present indicative form of ekarri."
    )

    [row] = parse_lines(
        create_line("ekarri|dakarkizuegu", "verb"), create_line("dakarkizuegu", "verb", gloss)
    )

    [morpheme] = row["analyses"][0]["morphemes"]
    assert morpheme["feature"] == "present"
    assert morpheme["agreement"] == {
        "subject": "gu",
        "directObject": "hura",
        "indirectObject": "zuek",
    }


def test_a_gloss_with_an_unknown_tense_has_no_analysis(parse_lines):
    gloss = "First-person singular (ni) archaic aorist form of eroan."

    [row] = parse_lines(create_line("neroa", "verb", gloss))

    assert (row["lemma_key"], row["analyses"]) == ("eroan", [])
