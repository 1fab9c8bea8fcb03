"""The words that the Hunspell dictionaries classify incorrectly."""

import re
from collections.abc import Collection
from itertools import chain

from hitzontzi.hunspell import Hunspell
from hitzontzi.lexicon.languages import TranslatorLanguage
from hitzontzi.lexicon.normalization import remove_acute_accents
from hitzontzi.lexicon.queries import find_entries
from hitzontzi.spelling.frequencies import MIN_COMMON_WORD_FREQUENCY, load_frequencies
from hitzontzi.spelling.learner_edits import apply_typical_edit

# Before the suffix, a final c, g or z of the stem changes its spelling.
DIMINUTIVE_INFIX = re.compile("(?<=.[^cgz])it(?=[oa]s?$)")
PRONOUN = "(?:me|te|se|nos|l[aeo]s?)"
# Each pattern requires a written accent where the pronouns make one obligatory.
VERB_WITH_PRONOUN_PATTERNS = (
    re.compile(f"(.+[aeií][rd]){PRONOUN}"),  # faltarle, paradla
    re.compile(f"(.+[áéí][rd]){PRONOUN}{{2}}"),  # dárselo
    re.compile(f"(.+[áéíóú][^aeiou]*[iu]?(?:[ae]n?|(?<=nd)o|(?<=m)os)){PRONOUN}{{1,2}}"),  # sígame
)


def filter_correct_spellings(
    spellings: Collection[str], language: TranslatorLanguage, hunspell: Hunspell
) -> list[str]:
    """Also accept the Spanish verbs with enclitic pronouns that Hunspell lacks."""
    if language != "es":
        return hunspell.filter_correct(spellings)
    forms = {spelling: [spelling, *strip_pronouns(spelling.lower())] for spelling in spellings}
    correct_forms = set(hunspell.filter_correct(chain(*forms.values())))
    return [spelling for spelling in spellings if correct_forms.intersection(forms[spelling])]


def strip_pronouns(word: str) -> list[str]:
    """Return each verb form that `word` could consist of, with enclitic pronouns appended."""
    # The first person plural loses its final s before "nos": vamos + nos = vámonos.
    word = re.sub("monos$", "mosnos", word)
    matches = (pattern.fullmatch(word) for pattern in VERB_WITH_PRONOUN_PATTERNS)
    return [remove_acute_accents(match[1]) for match in matches if match]


def find_spanish_false_positives(rejected_words: set[str], hunspell: Hunspell) -> set[str]:
    """Return verbs with enclitic pronouns, and headwords with their plurals and diminutives."""
    base_forms = {word: DIMINUTIVE_INFIX.sub("", word) for word in rejected_words}
    headword_forms = {
        form
        for form, match in find_entries("es-eu", [*base_forms, *base_forms.values()]).items()
        if match.headword in {form, form.lower(), form.lower().removesuffix("s")}
    }
    return {
        *(word for word, base_form in base_forms.items() if headword_forms & {word, base_form}),
        *filter_correct_spellings(rejected_words, "es", hunspell),
    }


def find_basque_false_negatives(accepted_words: set[str], hunspell: Hunspell) -> set[str]:
    """Return the words that the lexicon lacks and that are one typical edit from a common word.

    The Basque dictionary combines any stem with any suffix, so it accepts "bakarik".
    """
    unknown_words = accepted_words - load_frequencies(accepted_words, "eu").keys()
    # Hunspell rejects the lower-case form of a name.
    lower_case_words = hunspell.filter_correct({word.lower() for word in unknown_words})
    spellings_by_word = {word: apply_typical_edit(word, "eu") for word in lower_case_words}
    spellings = hunspell.filter_correct(chain(*spellings_by_word.values()))
    frequencies = load_frequencies(spellings, "eu")
    return {
        word
        for word in unknown_words
        for spelling in spellings_by_word.get(word.lower(), [])
        if frequencies.get(spelling, 0) >= MIN_COMMON_WORD_FREQUENCY
    }
