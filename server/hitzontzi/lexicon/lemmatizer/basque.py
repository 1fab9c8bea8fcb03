"""Analyses a Basque form by removing its affixes, from the outermost inwards."""

from collections import defaultdict
from collections.abc import Iterator
from itertools import chain

from hitzontzi.lexicon.inflection import GrammaticalFeature, Morpheme
from hitzontzi.lexicon.lemmatizer import phonology
from hitzontzi.lexicon.lemmatizer.candidate import (
    ALL_STEM_CLASSES,
    Candidate,
    IrregularForm,
    StemClass,
)
from hitzontzi.lexicon.lemmatizer.conjugations import generate_finite_forms
from hitzontzi.lexicon.lemmatizer.pronouns import IRREGULAR_PRONOUNS, generate_pronoun_forms
from hitzontzi.lexicon.lemmatizer.suffixes import (
    COMMON_COST,
    DETERMINERS,
    FINITE_VERBS,
    RARE_COST,
    SUFFIXES,
    VERBS,
    Suffix,
)

MAX_MORPHEME_COUNT = 4
MIN_BASE_LENGTH = 2
IRREGULAR_FORM_COST = 0.5
FALLBACK_LEMMA_COST = 5.0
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
        # Grammars cite a subordinating suffix with its linking vowel, as in -(e)la.
        linking_vowel = "(e)" if suffix.stem_classes == FINITE_VERBS else ""
        affix = f"-{linking_vowel}{suffix.spelling}"
        morpheme = Morpheme(affix=affix, feature=suffix.feature, number=suffix.number)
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
        if form.stem_class in outer.stem_classes:
            stem_classes = VERBS if form.stem_class == StemClass.FINITE_VERB else ALL_STEM_CLASSES
            for index, lemma_key in enumerate(form.lemma_keys):
                cost = IRREGULAR_FORM_COST + index * FALLBACK_LEMMA_COST
                yield outer.remove_morpheme(form.morpheme, lemma_key, stem_classes, cost)


def remove_suffix(outer: Candidate) -> Iterator[Candidate]:
    for length in range(min(MAX_SUFFIX_LENGTH, len(outer.key) - MIN_BASE_LENGTH), 0, -1):
        base, spelling = outer.key[:-length], outer.key[-length:]
        for suffix, morpheme in SUFFIXES_BY_SPELLING.get(spelling, ()):
            if suffix.result_class not in outer.stem_classes:
                continue
            for stem in suffix.restore_stems(base, spelling):
                if suffix.follows and stem[-1] not in suffix.follows:
                    continue
                stem_classes = suffix.stem_classes
                if stem in IRREGULAR_PRONOUNS:
                    stem_classes -= DETERMINERS
                yield outer.remove_morpheme(morpheme, stem, stem_classes, suffix.cost)


def remove_prefix(outer: Candidate) -> Iterator[Candidate]:
    if StemClass.FINITE_VERB not in outer.stem_classes or not outer.key.startswith("ba"):
        return
    yield outer.remove_morpheme(AFFIRMATIVE_PREFIX, outer.key[2:], FINITE_VERBS, COMMON_COST)
    for prefix, onset in phonology.VERB_ONSET_BY_CAUSAL_PREFIX.items():
        if outer.key.startswith(prefix):
            verb = onset + outer.key.removeprefix(prefix)
            yield outer.remove_morpheme(CAUSAL_PREFIX, verb, FINITE_VERBS, COMMON_COST)
