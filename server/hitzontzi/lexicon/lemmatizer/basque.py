"""Analyses a Basque form by removing its affixes, from the outermost inwards."""

from collections import defaultdict
from collections.abc import Iterator
from itertools import chain

from hitzontzi.lexicon.inflection import GrammaticalFeature, Morpheme
from hitzontzi.lexicon.lemmatizer import phonology
from hitzontzi.lexicon.lemmatizer.candidate import (
    ALL_STEM_CLASSES,
    COMMON_COST,
    DETERMINERS,
    FALLBACK_COST,
    FINITE_VERBS,
    RARE_COST,
    VERBS,
    Candidate,
    IrregularForm,
    StemClass,
)
from hitzontzi.lexicon.lemmatizer.conjugations import generate_finite_forms
from hitzontzi.lexicon.lemmatizer.pronouns import IRREGULAR_PRONOUNS, generate_pronoun_forms
from hitzontzi.lexicon.lemmatizer.suffixes import SUFFIXES, Suffix

MAX_MORPHEME_COUNT = 4
MIN_STEM_LENGTH = 2
IRREGULAR_FORM_COST = 0.5
VOWELS = "aeiou"
CONSONANTS = "bcdfghjklmnñpqrstvwxyz"
AFFIRMATIVE_PREFIX = Morpheme(affix="ba-", feature=GrammaticalFeature.CONDITION_OR_AFFIRMATION)
CAUSAL_PREFIX = Morpheme(affix="bait-", feature=GrammaticalFeature.CAUSAL)


def expand_linking_letter(suffix: Suffix) -> list[Suffix]:
    """Split a spelling such as (e)tik into its variants after a vowel and after a consonant."""
    if not suffix.spelling.startswith("("):
        return [suffix]
    after_vowel = suffix.spelling.replace("(e)", "").replace("(r)", "r")
    after_consonant = suffix.spelling.replace("(e)", "e").replace("(r)", "")
    return [
        suffix._replace(spelling=after_vowel, follows=VOWELS),
        suffix._replace(spelling=after_consonant, follows=CONSONANTS),
    ]


def index_suffixes() -> dict[str, list[tuple[Suffix, Morpheme]]]:
    suffixes_by_spelling = defaultdict(list)
    for suffix in chain.from_iterable(map(expand_linking_letter, SUFFIXES)):
        morpheme = Morpheme(
            affix=f"-{suffix.spelling}", feature=suffix.feature, number=suffix.number
        )
        suffixes_by_spelling[suffix.spelling].append((suffix, morpheme))
    return dict(suffixes_by_spelling)


def index_irregular_forms() -> dict[str, list[IrregularForm]]:
    forms_by_key = defaultdict(list)
    for form in chain(generate_finite_forms(), generate_pronoun_forms()):
        forms_by_key[form.key].append(form)
    return dict(forms_by_key)


SUFFIXES_BY_SPELLING = index_suffixes()
MAX_SUFFIX_LENGTH = max(map(len, SUFFIXES_BY_SPELLING))
IRREGULAR_FORMS_BY_KEY = index_irregular_forms()


def get_basque_candidates(key: str) -> Iterator[Candidate]:
    """Yield each reading of `key`. Only the last word of a phrase inflects: lan egiten."""
    leading_words, separator, last_word = key.rpartition(" ")
    root = Morpheme(affix=None, form=last_word, feature=GrammaticalFeature.VERB_ROOT)
    candidates = chain(
        remove_affixes(Candidate(last_word)),
        (
            Candidate(participle, VERBS, (root,), RARE_COST)
            for participle in phonology.restore_participles(last_word)
        ),
    )
    for candidate in candidates:
        yield candidate._replace(key=leading_words + separator + candidate.key)


def remove_affixes(outer: Candidate) -> Iterator[Candidate]:
    """Yield `outer` and, recursively, each stem that one more affix turns into it."""
    yield outer
    yield from match_irregular_forms(outer)
    if len(outer.morphemes) < MAX_MORPHEME_COUNT:
        for inner in chain(remove_suffix(outer), remove_prefix(outer)):
            yield from remove_affixes(inner)


def match_irregular_forms(outer: Candidate) -> Iterator[Candidate]:
    for form in IRREGULAR_FORMS_BY_KEY.get(outer.key, ()):
        if form.stem_class in outer.stem_classes and has_valid_linking_vowel(form, outer):
            # Sources disagree on the part of speech of pronouns, so any one is accepted.
            stem_classes = VERBS if form.morpheme.agreement else ALL_STEM_CLASSES - FINITE_VERBS
            for index, lemma_key in enumerate(form.lemma_keys):
                cost = IRREGULAR_FORM_COST + index * FALLBACK_COST
                yield outer.remove_morpheme(form.morpheme, lemma_key, stem_classes, cost)


def has_valid_linking_vowel(form: IrregularForm, outer: Candidate) -> bool:
    """A verb's final o takes e unless it marks the dative: dioela is esan, diola is ukan."""
    agreement = form.morpheme.agreement
    suffixes = [item.affix for item in outer.morphemes if item.affix and item.affix[0] == "-"]
    if not (agreement and suffixes and form.key.endswith("o")):
        return True
    return suffixes[0].startswith("-e") == (agreement.indirect_object is None)


def remove_suffix(outer: Candidate) -> Iterator[Candidate]:
    for length in range(min(MAX_SUFFIX_LENGTH, len(outer.key) - 1), 0, -1):
        base, spelling = outer.key[:-length], outer.key[-length:]
        for suffix, morpheme in SUFFIXES_BY_SPELLING.get(spelling, ()):
            if suffix.result_class not in outer.stem_classes:
                continue
            cost = suffix.cost + (suffix.stacking_cost if outer.morphemes else 0)
            for stem in find_stems(base, suffix):
                inner = outer.remove_morpheme(morpheme, stem, suffix.stem_classes, cost)
                yield exclude_pronoun(inner) if stem in IRREGULAR_PRONOUNS else inner


def find_stems(base: str, suffix: Suffix) -> list[str]:
    return [
        stem
        for stem in suffix.restore_stems(base, suffix.spelling)
        if len(stem.lstrip("-")) >= MIN_STEM_LENGTH
        and (not suffix.follows or stem[-1] in suffix.follows)
    ]


def exclude_pronoun(candidate: Candidate) -> Candidate:
    """Keep only the pronoun's homographs (hori, yellow), which have little of its frequency."""
    return candidate._replace(
        stem_classes=candidate.stem_classes - DETERMINERS, cost=candidate.cost + RARE_COST
    )


def remove_prefix(outer: Candidate) -> Iterator[Candidate]:
    if StemClass.FINITE_VERB not in outer.stem_classes or not outer.key.startswith("ba"):
        return
    yield outer.remove_morpheme(AFFIRMATIVE_PREFIX, outer.key[2:], FINITE_VERBS, COMMON_COST)
    for prefix, onset in phonology.VERB_ONSET_BY_CAUSAL_PREFIX.items():
        if outer.key.startswith(prefix):
            verb = onset + outer.key.removeprefix(prefix)
            yield outer.remove_morpheme(CAUSAL_PREFIX, verb, FINITE_VERBS, COMMON_COST)
