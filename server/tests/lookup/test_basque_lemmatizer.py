import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from hitzontzi.lexicon.lemmatizer import get_candidate_lemmas, get_candidates
from hitzontzi.lexicon.matching import LexiconRow, rank_matches


def get_analyses(form, headword, pos):
    """Return the analyses of `form` in a lexicon of one headword; None if it does not resolve."""
    rows_by_key = {headword: [LexiconRow(headword, headword, 0, [pos], "{}", None, False)]}
    matches = rank_matches(form, get_candidates(form, "eu"), rows_by_key)
    return matches[0].inflection.analyses if matches else None


def format_analyses(analyses):
    return {" + ".join(map(format_morpheme, analysis.morphemes)) for analysis in analyses}


def format_morpheme(morpheme):
    parts = [morpheme.affix or morpheme.form, morpheme.feature, morpheme.number]
    return " ".join(filter(None, parts))


@pytest.mark.parametrize(
    ("form", "headword", "pos", "expected"),
    [
        ("etxeetatik", "etxe", "iz.", "-etatik ablative plural"),
        ("etxetatik", "etxe", "iz.", "-tatik ablative indefinite"),
        ("etxeotan", "etxe", "iz.", "-otan inessive proximal_plural"),
        ("dirurik", "diru", "iz.", "-rik partitive"),
        ("lagunarengana", "lagun", "iz.", "-arengana allative singular"),
        ("polita", "polit", "adj.", "-a absolutive singular"),
        ("lurrean", "lur", "iz.", "-ean inessive singular"),
        ("urean", "ur", "iz.", "-ean inessive singular"),
        ("eskolan", "eskola", "iz.", "-an inessive singular"),
        ("nesketan", "neska", "iz.", "-etan inessive plural"),
        ("oporretatik", "oporrak", "iz.", "-etatik ablative plural"),
        ("bilbon", "bilbo", "izb.", "-n inessive"),
        ("irungo", "irun", "izb.", "-go local_genitive"),
        ("euskal herriko", "euskal herria", "izb.", "-ko local_genitive singular"),
        ("hemendik", "hemen", "adb.", "-dik ablative"),
        ("batean", "bat", "zenb.", "-ean inessive"),
        ("mendikoa", "mendi", "iz.", "-ko local_genitive singular + -a absolutive singular"),
        ("harrizko", "harri", "iz.", "-z instrumental indefinite + -ko relational"),
        ("handiagoa", "handi", "adj.", "-ago comparative + -a absolutive singular"),
        ("azkarregi", "azkar", "adb.", "-egi excessive"),
        ("etorriko", "etorri", "ad.", "-ko future_participle"),
        ("joango", "joan", "ad.", "-go future_participle"),
        ("beharko", "behar izan", "ad.", "-ko future_participle"),
        ("eginda", "egin", "ad.", "-da stative_participle"),
        ("irakurtzen", "irakurri", "ad.", "-tzen imperfective_participle"),
        ("idazten", "idatzi", "ad.", "-ten imperfective_participle"),
        ("saltzen", "saldu", "ad.", "-tzen imperfective_participle"),
        ("ateratzen", "atera", "ad.", "-tzen imperfective_participle"),
        ("lan egiten", "lan egin", "ad.", "-ten imperfective_participle"),
        ("ikasteko", "ikasi", "ad.", "-teko purposive"),
        ("jatea", "jan", "ad.", "-te verbal_noun + -a absolutive singular"),
        ("etor", "etorri", "ad.", "etor verb_root"),
        ("nator", "etorri", "ad.", "nator present"),
        ("esadazu", "esan", "ad.", "esadazu imperative"),
        ("zen", "izan", "ad.", "zen past"),
        ("dagoela", "egon", "ad.", "dago present + -ela completive"),
        ("dela", "izan", "ad.", "da present + -ela completive"),
        ("daitekeen", "izan", "ad.", "daiteke potential + -en relative"),
        ("dioela", "esan", "ad.", "dio present + -ela completive"),
        ("diola", "ukan", "ad.", "dio present + -la completive"),
        ("datorrela", "etorri", "ad.", "dator present + -ela completive"),
        ("direlako", "izan", "ad.", "dira present + -elako causal"),
        ("dudan", "ukan", "ad.", "dut present + -n relative"),
        ("nintzenean", "izan", "ad.", "nintzen past + -nean temporal"),
        ("badakit", "jakin", "ad.", "dakit present + ba- condition_or_affirmation"),
        ("baikara", "izan", "ad.", "gara present + bait- causal"),
        ("duena", "ukan", "ad.", "du present + -en relative + -a absolutive singular"),
        ("nirekin", "ni", "izord.", "-rekin comitative"),
        ("zutaz", "zu", "izord.", "-taz instrumental"),
        ("honetan", "hau", "det.", "honetan inessive"),
        ("hark", "hura", "izord.", "hark ergative"),
        ("gurea", "gu", "izord.", "-re genitive + -a absolutive singular"),
    ],
)
def test_an_unambiguous_form_has_one_analysis(form, headword, pos, expected):
    assert format_analyses(get_analyses(form, headword, pos)) == {expected}


@pytest.mark.parametrize(
    ("form", "headword", "pos", "expected"),
    [
        ("etxeak", "etxe", "iz.", {"-ak absolutive plural", "-ak ergative singular"}),
        (
            "etxeok",
            "etxe",
            "iz.",
            {"-ok absolutive proximal_plural", "-ok ergative proximal_plural"},
        ),
        ("handien", "handi", "adj.", {"-en superlative", "-en genitive plural"}),
        ("lagunekin", "lagun", "iz.", {"-ekin comitative plural", "-ekin comitative indefinite"}),
        ("zatoz", "etorri", "ad.", {"zatoz present", "zatoz imperative"}),
    ],
)
def test_an_ambiguous_form_has_every_analysis(form, headword, pos, expected):
    assert format_analyses(get_analyses(form, headword, pos)) == expected


@pytest.mark.parametrize(
    ("form", "headword", "expected_persons"),
    [
        ("gaude", "egon", ("gu", None, None)),
        ("zaizkit", "izan", ("haiek", None, "ni")),
        ("zaitut", "ukan", ("ni", "zu", None)),
        ("didate", "ukan", ("haiek", "hura", "ni")),
        ("zizkion", "ukan", ("hura", "haiek", "hura")),
    ],
)
def test_a_finite_verb_names_its_persons(form, headword, expected_persons):
    [analysis] = get_analyses(form, headword, "ad.")

    assert tuple(analysis.morphemes[0].agreement.model_dump().values()) == expected_persons


@pytest.mark.parametrize(
    ("form", "headword", "pos"),
    [("etxeago", "etxe", "iz."), ("etxetzen", "etxe", "iz."), ("etarekin", "eta", "junt.")],
)
def test_a_suffix_requires_its_part_of_speech(form, headword, pos):
    assert get_analyses(form, headword, pos) is None


@pytest.mark.parametrize(
    ("form", "headword"),
    [
        ("lura", "lur"),
        ("urrean", "ur"),
        ("neskaa", "neska"),
        ("laguntik", "lagun"),
        ("lagunrekin", "lagun"),
        ("mendiean", "mendi"),
    ],
)
def test_a_form_that_violates_stem_phonology_does_not_resolve(form, headword):
    assert get_analyses(form, headword, "iz.") is None


@pytest.mark.parametrize(
    ("form", "headword"), [("dioela", "ukan"), ("diola", "esan"), ("dirala", "izan")]
)
def test_a_finite_verb_with_the_wrong_linking_vowel_does_not_resolve(form, headword):
    assert get_analyses(form, headword, "ad.") is None


@settings(derandomize=True, deadline=None)
@given(st.text(max_size=40), st.sampled_from(["eu", "es", "fr", "en"]))
def test_candidate_lemmas_are_distinct_and_start_with_the_key(key, language):
    lemmas = get_candidate_lemmas(key, language)

    assert lemmas[0] == key
    assert len(lemmas) == len(set(lemmas))
