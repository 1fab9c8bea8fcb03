"""The words that the Hunspell dictionaries classify incorrectly."""

import re
from collections.abc import Collection
from itertools import chain

from hitzontzi.hunspell import Hunspell
from hitzontzi.lexicon.languages import TranslatorLanguage
from hitzontzi.lexicon.queries import find_entries
from hitzontzi.spelling.learner_edits import TYPICAL_EDIT_COST, apply_one_edit

# In occurrences per million words.
MIN_COMMON_WORD_FREQUENCY = 50

# Before the suffix, a final c, g or z of the stem changes its spelling.
DIMINUTIVE = re.compile("(.+[^cgz])it([oa]s?)")
PRONOUN = "(?:me|te|se|nos|l[aeo]s?)"
# Each pattern requires a written accent where the pronouns make one obligatory.
VERB_WITH_PRONOUN_PATTERNS = (
    re.compile(f"(.+[aeií][rd]){PRONOUN}"),  # faltarle, paradla
    re.compile(f"(.+[áéí][rd]){PRONOUN}{{2}}"),  # dárselo
    re.compile(f"(.+[áéíóú][^aeiou]*[iu]?(?:[aeo]|[ae]n|mos)){PRONOUN}{{1,2}}"),  # sígame
)
UNACCENTED_VOWELS = str.maketrans("áéíóú", "aeiou")


def filter_correct_spellings(
    spellings: Collection[str], language: TranslatorLanguage, hunspell: Hunspell
) -> list[str]:
    """Also accept the Spanish diminutives and verbs with enclitic pronouns that Hunspell lacks."""
    if language != "es":
        return hunspell.filter_correct(spellings)
    forms = {spelling: [spelling, *get_base_forms(spelling)] for spelling in spellings}
    correct_forms = set(hunspell.filter_correct(chain(*forms.values())))
    return [spelling for spelling in spellings if correct_forms.intersection(forms[spelling])]


def get_base_forms(word: str) -> list[str]:
    diminutive = DIMINUTIVE.fullmatch(word.lower())
    return [diminutive.expand(r"\1\2")] if diminutive else strip_pronouns(word.lower())


def strip_pronouns(word: str) -> list[str]:
    """Return each verb form that `word` could consist of, with enclitic pronouns appended."""
    # The first person plural loses its final s before "nos": vamos + nos = vámonos.
    word = re.sub("monos$", "mosnos", word)
    matches = (pattern.fullmatch(word) for pattern in VERB_WITH_PRONOUN_PATTERNS)
    return [match[1].translate(UNACCENTED_VOWELS) for match in matches if match]


def find_spanish_false_positives(rejected_words: set[str], hunspell: Hunspell) -> set[str]:
    """Return the correct derived forms, and the lexicon's headwords and their plurals."""
    headwords = {
        word
        for word, match in find_entries("es-eu", list(rejected_words)).items()
        if match.headword in {word, word.lower(), word.lower().removesuffix("s")}
    }
    return headwords.union(filter_correct_spellings(rejected_words, "es", hunspell))


def find_basque_false_negatives(accepted_words: set[str], hunspell: Hunspell) -> set[str]:
    """Return the words that the lexicon lacks and that are one typical edit from a common word.

    The Basque dictionary combines any stem with any suffix, so it accepts "bakarik".
    """
    unknown_words = accepted_words - find_entries("eu-es", list(accepted_words)).keys()
    # Hunspell rejects the lower-case form of a name.
    lower_case_words = hunspell.filter_correct({word.lower() for word in unknown_words})
    spellings_by_word = {
        word: {
            item for item, cost in apply_one_edit(word, "eu").items() if cost <= TYPICAL_EDIT_COST
        }
        for word in lower_case_words
    }
    spellings = hunspell.filter_correct(set().union(*spellings_by_word.values()))
    common_spellings = {
        spelling
        for spelling, match in find_entries("eu-es", spellings).items()
        if match.frequency >= MIN_COMMON_WORD_FREQUENCY
    }
    return {
        word
        for word in unknown_words
        if common_spellings.intersection(spellings_by_word.get(word.lower(), ()))
    }
