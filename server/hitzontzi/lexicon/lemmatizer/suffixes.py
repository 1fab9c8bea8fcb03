"""The Basque inflectional suffixes, with the stems that each one follows."""

from collections.abc import Callable, Iterator
from typing import NamedTuple

from hitzontzi.lexicon.inflection import GrammaticalFeature as Feature
from hitzontzi.lexicon.inflection import GrammaticalNumber as Number
from hitzontzi.lexicon.lemmatizer import phonology
from hitzontzi.lexicon.lemmatizer.candidate import (
    ADVERBIAL_CASES,
    COMMON_COST,
    DETERMINERS,
    FINITE_VERBS,
    GRADABLES,
    NAMES,
    NOMINALS,
    PLACES,
    RARE_COST,
    UNCOMMON_COST,
    VERBS,
    StemClass,
)
from hitzontzi.lexicon.lemmatizer.cases import CASES, LOCAL_CASES, Case

DECLINABLE = StemClass.DECLINABLE


class Suffix(NamedTuple):
    spelling: str
    feature: Feature
    stem_classes: frozenset[StemClass]
    result_class: StemClass = StemClass.INVARIABLE
    number: Number | None = None
    # The letters that the stem may end with; empty for any letter.
    follows: str = ""
    cost: float = COMMON_COST
    # Added if another suffix follows, so that a lexicalized stem wins: gizonezko-ak, not gizon.
    stacking_cost: float = UNCOMMON_COST
    restore_stems: Callable[[str, str], list[str]] = phonology.restore_nominal_stems


NOMINAL_SUFFIXES = (
    Suffix("a", Feature.ABSOLUTIVE, NOMINALS | DETERMINERS | VERBS, number=Number.SINGULAR),
    Suffix("ak", Feature.ABSOLUTIVE, NOMINALS | DETERMINERS | VERBS, number=Number.PLURAL),
    Suffix(
        "ok",
        Feature.ABSOLUTIVE,
        NOMINALS | DETERMINERS,
        number=Number.PROXIMAL_PLURAL,
        cost=UNCOMMON_COST,
    ),
    Suffix("(r)ik", Feature.PARTITIVE, NOMINALS | DETERMINERS | NAMES),
    Suffix("tzat", Feature.PROLATIVE, NOMINALS | NAMES | VERBS),
    Suffix("agatik", Feature.MOTIVATIVE, NOMINALS | DETERMINERS, number=Number.SINGULAR),
    Suffix("etarik", Feature.ABLATIVE, NOMINALS | DETERMINERS, number=Number.PLURAL),
    Suffix("(e)rat", Feature.ALLATIVE, NOMINALS, number=Number.SINGULAR),
    Suffix("ko", Feature.RELATIONAL, ADVERBIAL_CASES, DECLINABLE),
    Suffix("ago", Feature.COMPARATIVE, GRADABLES, DECLINABLE, stacking_cost=0),
    Suffix("en", Feature.SUPERLATIVE, GRADABLES, DECLINABLE),
    Suffix("egi", Feature.EXCESSIVE, GRADABLES, DECLINABLE, stacking_cost=0),
    Suffix("txo", Feature.DIMINUTIVE, NOMINALS, DECLINABLE, cost=UNCOMMON_COST),
)
# Place names and adverbs take local cases without the article: Bilbon, Irungo, hemendik.
PLACE_SUFFIXES = (
    Suffix("(e)n", Feature.INESSIVE, NAMES),
    Suffix("ko", Feature.LOCAL_GENITIVE, PLACES, DECLINABLE, follows="rszx"),
    Suffix("go", Feature.LOCAL_GENITIVE, PLACES, DECLINABLE, follows="nl"),
    Suffix("tik", Feature.ABLATIVE, PLACES, follows="rszx"),
    Suffix("dik", Feature.ABLATIVE, PLACES, follows="nl"),
)
PARTICIPLE_SUFFIXES = (
    Suffix("ko", Feature.FUTURE_PARTICIPLE, VERBS, follows="aeiou"),
    Suffix("go", Feature.FUTURE_PARTICIPLE, VERBS, follows="nl"),
    Suffix("en", Feature.FUTURE_PARTICIPLE, VERBS, follows="nl"),
    Suffix("ta", Feature.STATIVE_PARTICIPLE, VERBS, follows="aeiou"),
    Suffix("da", Feature.STATIVE_PARTICIPLE, VERBS, follows="nl"),
    Suffix("(r)ik", Feature.STATIVE_PARTICIPLE, VERBS),
    Suffix("tako", Feature.ATTRIBUTIVE_PARTICIPLE, VERBS, DECLINABLE, follows="aeiou"),
    Suffix("dako", Feature.ATTRIBUTIVE_PARTICIPLE, VERBS, DECLINABLE, follows="nl"),
    Suffix("(r)iko", Feature.ATTRIBUTIVE_PARTICIPLE, VERBS, DECLINABLE),
    Suffix("(e)z", Feature.MODAL_PARTICIPLE, VERBS),
    Suffix("ko", Feature.FUTURE_PARTICIPLE, VERBS, restore_stems=phonology.restore_compound_verb),
)
VERBAL_NOUN_SUFFIXES = tuple(
    suffix._replace(stacking_cost=0, restore_stems=phonology.restore_verbal_noun_stems)
    for nominalizer in ("te", "tze")
    for suffix in (
        Suffix(nominalizer, Feature.VERBAL_NOUN, VERBS, DECLINABLE),
        Suffix(nominalizer + "n", Feature.IMPERFECTIVE_PARTICIPLE, VERBS),
        Suffix(nominalizer + "ko", Feature.PURPOSIVE, VERBS, DECLINABLE),
        Suffix(nominalizer + "ra", Feature.PURPOSIVE, VERBS),
        Suffix(nominalizer + "an", Feature.TEMPORAL, VERBS),
        Suffix(nominalizer + "rakoan", Feature.TEMPORAL, VERBS),
    )
)
SUBORDINATING_SUFFIXES = tuple(
    suffix._replace(spelling=vowel + suffix.spelling, restore_stems=phonology.restore_finite_verbs)
    for vowel in ("", "e")
    for suffix in (
        Suffix("la", Feature.COMPLETIVE, FINITE_VERBS),
        Suffix("nik", Feature.COMPLETIVE, FINITE_VERBS),
        Suffix("n", Feature.RELATIVE, FINITE_VERBS, DECLINABLE),
        Suffix("nean", Feature.TEMPORAL, FINITE_VERBS),
        Suffix("nez", Feature.MANNER, FINITE_VERBS),
        Suffix("lako", Feature.CAUSAL, FINITE_VERBS),
        Suffix("lakoan", Feature.COMPLETIVE, FINITE_VERBS),
        Suffix("larik", Feature.CIRCUMSTANTIAL, FINITE_VERBS),
    )
)


def create_case_suffixes(case: Case) -> Iterator[Suffix]:
    """Yield the endings of `case` in each number, for each class of stem."""
    feature, result_class = case.feature, case.result_class
    singular = Suffix(case.singular, feature, NOMINALS, result_class, Number.SINGULAR)
    plural = Suffix(case.plural, feature, NOMINALS | DETERMINERS, result_class, Number.PLURAL)
    indefinite = Suffix(case.indefinite, feature, NOMINALS, result_class, Number.INDEFINITE)
    yield singular
    yield plural
    yield indefinite._replace(cost=UNCOMMON_COST)
    yield plural._replace(
        spelling="o" + case.plural[1:], number=Number.PROXIMAL_PLURAL, cost=RARE_COST
    )
    yield plural._replace(
        stem_classes=NAMES | {StemClass.NOUN},
        cost=UNCOMMON_COST,
        restore_stems=phonology.restore_plural_headword,
    )
    # A participle declines as an adjective: gonbidatuaren.
    yield singular._replace(stem_classes=VERBS, cost=RARE_COST)
    yield plural._replace(stem_classes=VERBS, cost=RARE_COST)
    # Names and determiners take a case without expressing number: Mikeli, batean, zenbaitetan.
    if case in LOCAL_CASES:
        yield indefinite._replace(stem_classes=DETERMINERS, number=None)
        yield singular._replace(stem_classes=DETERMINERS, number=None)
    else:
        yield indefinite._replace(stem_classes=DETERMINERS | NAMES, number=None)
        yield singular._replace(stem_classes=DETERMINERS)
    if case in LOCAL_CASES and feature != Feature.INESSIVE:
        yield singular._replace(stem_classes=PLACES, number=None)
        yield singular._replace(
            stem_classes=NAMES,
            cost=UNCOMMON_COST,
            restore_stems=phonology.restore_name_with_article,
        )


SUFFIXES = (
    *NOMINAL_SUFFIXES,
    *PLACE_SUFFIXES,
    *PARTICIPLE_SUFFIXES,
    *VERBAL_NOUN_SUFFIXES,
    *SUBORDINATING_SUFFIXES,
    *(suffix for case in CASES for suffix in create_case_suffixes(case)),
)
