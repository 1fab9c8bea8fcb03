"""The declension of Basque pronouns, whose stems or linking sounds are irregular."""

from collections.abc import Iterator

from hitzontzi.lexicon.inflection import GrammaticalFeature as Feature
from hitzontzi.lexicon.inflection import GrammaticalNumber, Morpheme
from hitzontzi.lexicon.lemmatizer.candidate import IrregularForm
from hitzontzi.lexicon.lemmatizer.cases import CASES, GENITIVE_BASED_CASES, Case

# Each table maps a stem to its lemma, followed by the fallback headwords of that lemma.
LEMMAS_BY_POSSESSIVE = {
    "nire": ("ni",),
    "hire": ("hi",),
    "gure": ("gu",),
    "zure": ("zu",),
    "neure": ("neu", "ni"),
    "heure": ("heu", "hi"),
    "geure": ("geu", "gu"),
    "zeure": ("zeu", "zu"),
    "bere": ("bera",),
}
LEMMAS_BY_SINGULAR_STEM = {"hon": ("hau",), "horr": ("hori",)}
# These stems take no linking e: hark, zertan.
LEMMAS_BY_UNLINKED_STEM = {
    "har": ("hura",),
    **{lemma: (lemma,) for lemma in ("nor", "zer", "inor", "ezer", "edonor", "edozer")},
}
LEMMAS_BY_PLURAL_STEM = {
    "hau": ("hauek", "hau"),
    "hori": ("horiek", "hori"),
    "hai": ("haiek", "hura"),
    "berai": ("beraiek", "haiek", "bera"),
    "eur": ("eurak", "haiek"),
    "zu": ("zuek",),
    "batzu": ("batzuk", "bat"),
    "zeintzu": ("zeintzuk", "zein"),
}
# The suffix table does not apply to these: zuen is not zu with the plural -en.
IRREGULAR_PRONOUNS = frozenset(
    {"ni", "hi", "gu", "zu", "neu", "heu", "geu", "zeu", "hau", "hori", "hura", "nor", "zer"}
)


def decline_personal_pronoun(lemma: str, possessive: str, case: Case) -> list[str]:
    if case in GENITIVE_BASED_CASES:
        ending = case.plural.removeprefix("en")
        # Both niregana and nigana are standard.
        stems = [possessive, lemma] if ending.startswith("ga") else [possessive]
        return [stem + ending for stem in stems]
    if case.feature == Feature.INSTRUMENTAL:
        return [lemma + "taz"]
    return [lemma + case.indefinite.replace("(r)", "r").replace("(e)", "")]


def decline_stem(stem: str, ending: str, linking_vowel: str) -> list[str]:
    form = stem + ending.replace("(r)", "").replace("(e)", linking_vowel)
    # The instrumental has a longer variant: hauez, hauetaz.
    return [form, form[:-1] + "taz"] if ending in ("(e)z", "ez") else [form]


def create_forms(
    keys: list[str], lemmas: tuple[str, ...], case: Case, number: GrammaticalNumber | None = None
) -> Iterator[IrregularForm]:
    for key in keys:
        has_regular_stem = number is None and len(lemmas) == 1 and key.startswith(lemmas[0])
        morpheme = Morpheme(
            affix=f"-{key.removeprefix(lemmas[0])}" if has_regular_stem else None,
            form=None if has_regular_stem else key,
            feature=case.feature,
            number=number,
        )
        yield IrregularForm(key, case.result_class, morpheme, lemmas)


def generate_pronoun_forms() -> Iterator[IrregularForm]:
    for case in CASES:
        for possessive, lemmas in LEMMAS_BY_POSSESSIVE.items():
            keys = decline_personal_pronoun(lemmas[0], possessive, case)
            yield from create_forms(keys, lemmas, case)
        for stem, lemmas in LEMMAS_BY_SINGULAR_STEM.items():
            yield from create_forms(decline_stem(stem, case.indefinite, "e"), lemmas, case)
        for stem, lemmas in LEMMAS_BY_UNLINKED_STEM.items():
            yield from create_forms(decline_stem(stem, case.indefinite, ""), lemmas, case)
        for stem, lemmas in LEMMAS_BY_PLURAL_STEM.items():
            keys = decline_stem(stem, case.plural, "")
            yield from create_forms(keys, lemmas, case, GrammaticalNumber.PLURAL)
