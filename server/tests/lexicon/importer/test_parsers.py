import pytest

from hitzontzi.lexicon.content import Domain
from hitzontzi.lexicon.importer.parsers.apertium import parse_apertium
from hitzontzi.lexicon.importer.parsers.core_vocabulary import parse_core_vocabulary
from hitzontzi.lexicon.importer.parsers.open_data_euskadi import parse_domain
from hitzontzi.lexicon.importer.parsers.tatoeba import parse_tatoeba
from hitzontzi.lexicon.importer.parsers.wiktionary import parse_wiktionary


@pytest.fixture
def write_file(tmp_path):
    def write_text(text):
        path = tmp_path / "source"
        path.write_text(text, encoding="utf-8")
        return path

    return write_text


@pytest.mark.parametrize(
    ("entry", "expected_pairs"),
    [
        pytest.param(
            '<e><p><l>ur<s n="n"/></l><r>agua<s n="n"/></r></p></e>',
            [("ur", "agua"), ("agua", "ur")],
            id="both directions",
        ),
        pytest.param(
            '<e r="RL"><p><l>azkenean<s n="adv"/></l><r>a<b/>el<b/>fin<s n="adv"/></r></p></e>',
            [("al fin", "azkenean")],
            id="contraction",
        ),
        pytest.param(
            '<e r="LR"><p><l>nahi<b/>edun<s n="vblex"/></l><r>tener<g><b/>ganas</g></r></p></e>',
            [("nahi izan", "tener ganas")],
            id="abstract auxiliary",
        ),
        pytest.param(
            '<e r="LR"><p><l>egun_on_!</l><r>¡_buen_día_!</r></p><par n="I_ITJ"/></e>',
            [("egun on", "buen día")],
            id="paradigm",
        ),
        pytest.param(
            '<e r="LR"><p><l>tzat<s n="post"/></l><r>para</r></p></e>',
            [("-tzat", "para")],
            id="bound suffix",
        ),
        pytest.param('<e><re>[0-9]</re><p><l><s n="num"/></l><r/></p></e>', [], id="pattern"),
    ],
)
def test_apertium_entry(write_file, entry, expected_pairs):
    path = write_file(f"<dictionary><section>{entry}</section></dictionary>")
    pairs = parse_apertium(path, "eu", "es")
    assert [(pair.headword.term, pair.translation.term) for pair in pairs] == expected_pairs


@pytest.mark.parametrize(
    ("pos", "gloss", "expected_terms"),
    [
        ("verb", "to grind, mill (corn (dried))", ["grind", "mill"]),
        ("noun", "(Northern) a mill; millstone.", ["mill", "millstone"]),
        ("postp", "[+genitive] next to", ["next to"]),
        ("pron", "First-person plural pronoun; we", ["we"]),
        ("noun", "(vulgar) backside", []),
        ("verb", "Short form of ehotu.", []),
        ("name", "A village in Navarre, Spain", []),
        ("noun", "place where grain is turned into flour", []),
        ("character", "letter", []),
    ],
)
def test_wiktionary_gloss(write_file, pos, gloss, expected_terms):
    senses = parse_wiktionary(write_file(f"eho|ehoa\t<i>{pos}</i><br><ol><li>{gloss}</li></ol>"))
    assert [pair.translation.term for pairs in senses for pair in pairs] == expected_terms


@pytest.mark.parametrize(
    ("domain_list", "expected_domain"),
    [
        ("[Norms & Standards; Music]", Domain.MUSIC),
        ("[Music; General Vocabulary]", None),
        ("[]", None),
    ],
)
def test_open_data_euskadi_domain(domain_list, expected_domain):
    assert parse_domain(domain_list) is expected_domain


def test_tatoeba_line_can_start_with_the_other_language(write_file):
    [sentence] = parse_tatoeba(write_file('eng\teus\t"Come," I said.\t"Zatoz", esan nuen.\n'))
    assert sentence.texts == {"en": '"Come," I said.', "eu": '"Zatoz", esan nuen.'}


def test_core_vocabulary_error_names_the_incomplete_line(write_file):
    with pytest.raises(ValueError, match="line 2"):
        list(parse_core_vocabulary(write_file("pos\teu\tes\niz.\tur\n")))
