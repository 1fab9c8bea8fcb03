import pytest

from hitzontzi.lexicon.content import DictionaryContent, Source
from hitzontzi.lexicon.languages import SYNONYM_DIRECTION, reverse_direction
from hitzontzi.lexicon.normalization import create_key


def get_sense_values(entry, field="translations"):
    return [sense[field] for sense in entry.content["senses"]]


def test_separates_the_meanings_of_a_homonym(entries):
    assert get_sense_values(entries["es-eu", "banco"]) == [["banku", "banketxe"], ["aulki"]]


def test_omits_the_insults_that_only_a_synset_links(entries):
    assert get_sense_values(entries["es-eu", "perro"]) == [["txakur", "zakur"]]


def test_omits_a_machine_translation_of_another_meaning(entries):
    assert get_sense_values(entries["eu-fr", "txakur"]) == [["chien"]]


def test_omits_an_offensive_synset(entries):
    assert get_sense_values(entries["eu-fr", "mugarri"]) == [["borne"]]


@pytest.mark.parametrize(
    ("direction", "key"),
    [
        pytest.param("eu-es", "txakurr", id="misspelling"),
        pytest.param("es-eu", "perros", id="plural"),
        pytest.param("es-eu", "canis familiaris", id="scientific name"),
        pytest.param("en-eu", "atomic number 29", id="number"),
        pytest.param("en-eu", "bank#history", id="wiki link"),
        pytest.param("es-eu", "tijera", id="noun in a verb synset"),
        pytest.param("eu-es", "semea", id="noun with the article"),
        pytest.param("es-eu", "casas", id="frequent form of a common word"),
    ],
)
def test_invalid_synset_member_is_not_a_headword(entries, direction, key):
    assert (direction, key) not in entries


@pytest.mark.parametrize(
    "form", [pytest.param("katua", id="untranslated name"), pytest.param("katuak", id="acronym")]
)
def test_rare_homograph_does_not_hide_the_form_of_a_common_word(entries, form):
    assert ("eu-es", form) not in entries


def test_acronym_is_not_a_sense_of_a_common_word(entries):
    assert get_sense_values(entries["eu-es", "sagu"]) == [["ratón"]]


def test_pronoun_placeholder_is_not_a_headword(entries):
    assert ("en-eu", "prpers") not in entries


def test_omits_an_offensive_alternative_for_a_neutral_headword(entries):
    assert get_sense_values(entries["eu-es", "zital"]) == [["canalla"]]


def test_merges_senses_with_the_same_translations(entries):
    assert get_sense_values(entries["es-eu", "gracias"]) == [["eskerrik asko"]]


def test_infers_french_through_spanish(entries):
    assert get_sense_values(entries["fr-eu", "merci"]) == [["eskerrik asko"]]


def test_pivot_outranks_an_unconfirmed_synset(entries):
    assert get_sense_values(entries["fr-eu", "ressource"])[0][0] == "baliabide"


def test_inferred_pair_keeps_the_domain(entries):
    assert get_sense_values(entries["eu-fr", "helegite"], "domain") == ["law"]


def test_pivot_keeps_the_part_of_speech(entries):
    assert get_sense_values(entries["fr-eu", "maison"]) == [["etxe"]]


def test_pivot_adds_no_pair_of_two_core_terms(entries):
    assert get_sense_values(entries["eu-en", "hosto"]) == [["leaf"]]


def test_restores_a_feminine_noun(entries):
    assert get_sense_values(entries["eu-es", "alaba"]) == [["hija"]]


@pytest.mark.parametrize(("adverb", "expected"), [("negarrez", "llorando"), ("atzo", "ayer")])
def test_restores_only_the_gerund_of_a_verb(entries, adverb, expected):
    assert get_sense_values(entries["eu-es", adverb]) == [[expected]]


def test_ranks_a_loanword_after_an_equally_supported_word(entries):
    assert get_sense_values(entries["es-eu", "cola"])[0][0] == "isats"


def test_labels_a_specialist_sense_and_ranks_it_last(entries):
    entry = entries["es-eu", "recurso"]
    assert get_sense_values(entry) == [["baliabide"], ["helegite"]]
    assert get_sense_values(entry, "domain") == [None, "law"]


def test_pair_in_general_use_has_no_domain(entries):
    assert get_sense_values(entries["eu-es", "sagu"], "domain") == [None]


@pytest.mark.parametrize(
    ("direction", "headword", "pos"), [("es-eu", "Navarra", "izb."), ("en-eu", "Sunday", "iz.")]
)
def test_headword_keeps_its_capital(entries, direction, headword, pos):
    entry = entries[direction, headword.lower()]
    assert (entry.headword, get_sense_values(entry, "pos")) == (headword, [pos])


def test_core_senses_keep_the_file_order(entries):
    assert get_sense_values(entries["es-eu", "hoja"]) == [["hosto", "orri"], ["orri"]]


def test_each_translation_is_a_headword_of_the_opposite_direction(entries):
    expected_keys = {
        (reverse_direction(direction), create_key(translation))
        for (direction, _), entry in entries.items()
        if direction != SYNONYM_DIRECTION
        for translations in get_sense_values(entry)
        for translation in translations
    }
    assert expected_keys <= entries.keys()


def test_example_is_correct_and_inoffensive_and_contains_both_terms(entries):
    entry = entries["eu-es", "txakur"]
    assert get_sense_values(entry, "examples") == [["Gure txakurrak lo daude."]]
    assert get_sense_values(entry, "exampleTranslations") == [["Nuestros perros duermen."]]


def test_example_belongs_to_the_sense_of_its_translation(entries):
    examples = get_sense_values(entries["es-eu", "banco"], "examples")
    assert examples == [[], ["Me he sentado en el banco."]]


def test_core_example_stays_with_its_own_sense(entries):
    examples = get_sense_values(entries["es-eu", "hoja"], "examples")
    assert examples == [["Las hojas han caído."], ["Dame una hoja."]]


def test_credits_the_sources_of_translations_and_examples(entries):
    assert entries["eu-es", "txakur"].content["sources"] == [
        Source.OPEN_DATA_EUSKADI,
        Source.OPEN_MULTILINGUAL_WORDNET,
        Source.APERTIUM,
        Source.TATOEBA,
    ]


@pytest.mark.parametrize(
    ("direction", "key", "expected_frequency"), [("eu-es", "txakur", 900), ("es-eu", "perro", 1000)]
)
def test_frequency_includes_inflected_forms(entries, direction, key, expected_frequency):
    assert entries[direction, key].frequency == expected_frequency


def test_content_has_all_fields(entries):
    content = entries["eu-es", "kobre"].content
    assert DictionaryContent.model_validate(content).model_dump(mode="json") == content
