"""Lemmatizes Spanish, French and English forms with simplemma and a table of endings."""

import re
from collections.abc import Iterator
from itertools import chain

from simplemma.strategies import DictionaryLookupStrategy, StreamDictionaryFactory

from hitzontzi.lexicon.languages import Language
from hitzontzi.lexicon.lemmatizer.candidate import (
    ALL_STEM_CLASSES,
    COMMON_COST,
    DETERMINERS,
    FALLBACK_COST,
    VERBS,
    Candidate,
    StemClass,
)
from hitzontzi.lexicon.lemmatizer.endings import RuleCondition, apply_ending_rules
from hitzontzi.lexicon.normalization import create_key, remove_acute_accents, remove_diacritics

# simplemma's other strategies guess, and would present a misspelling as an inflected form.
# StreamDictionaryFactory needs a ninth of the default factory's memory.
DICTIONARY_LOOKUP = DictionaryLookupStrategy(StreamDictionaryFactory())
# The shorter pattern keeps the ending of hagámos-lo.
SPANISH_CLITICS = (re.compile("l[aeo]s?$"), re.compile("(me|te|se|n?os)(l[aeo]s?)?$"))
SPANISH_STEM_DIPHTHONG = re.compile("[iu]e(?=[^aeiou]+(o|[ae][ns]?)$)")
VOWEL_BY_DIPHTHONG = {"ie": "e", "ue": "o"}


def load_lemma_dictionaries() -> None:
    """Load simplemma's data, which it otherwise does on the first lookup in each language."""
    for language in ("es", "fr", "en"):
        DICTIONARY_LOOKUP.get_lemma("a", language)


def get_other_language_candidates(key: str, language: Language) -> Iterator[Candidate]:
    """Yield each reading of `key`. A phrase inflects its first word (gave up) or its last."""
    yield Candidate(key)
    words = key.split()
    for index, word in enumerate(words):
        if index in (0, len(words) - 1):
            verb_candidates = find_spanish_verbs(word) if language == "es" else ()
            for candidate in chain(lemmatize_word(word, language), verb_candidates):
                lemma_words = [*words[:index], candidate.key, *words[index + 1 :]]
                yield candidate._replace(key=" ".join(lemma_words))


def lemmatize_word(word: str, language: Language) -> Iterator[Candidate]:
    lemma = create_key(DICTIONARY_LOOKUP.get_lemma(word, language) or word)
    # A lemma that differs only in its accents corrects a misspelling, not an inflection.
    is_inflected = remove_diacritics(lemma) != remove_diacritics(word)
    rule_costs = {
        RuleCondition.ALWAYS: COMMON_COST,
        RuleCondition.INFLECTED: COMMON_COST if is_inflected else FALLBACK_COST,
        RuleCondition.FALLBACK: FALLBACK_COST,
    }
    # simplemma has no parts of speech, but a rule for the same lemma does: watched is a verb.
    lemma_classes: frozenset[StemClass] = frozenset()
    for rule_lemma, rule in apply_ending_rules(word, language):
        yield Candidate(rule_lemma, rule.stem_classes, cost=rule_costs[rule.condition])
        if rule_lemma == lemma:
            lemma_classes |= rule.stem_classes
    if is_inflected:
        yield Candidate(lemma, (lemma_classes or ALL_STEM_CLASSES) - DETERMINERS, cost=COMMON_COST)
        # simplemma gives all persons of a pronoun one lemma (mon: son).
        yield Candidate(lemma, DETERMINERS, cost=FALLBACK_COST)


def find_spanish_verbs(word: str) -> Iterator[Candidate]:
    """Undo attached pronouns, their accent and a stressed stem: cuéntame, cuenta, conta, contar."""
    forms = [pattern.sub("", word) for pattern in SPANISH_CLITICS if pattern.search(word, pos=2)]
    forms += [remove_acute_accents(form) for form in forms]
    forms += [restore_stem_vowel(form) for form in (word, *forms)]
    for form in dict.fromkeys(form for form in forms if form != word):
        yield Candidate(form, VERBS, cost=COMMON_COST)
        for candidate in lemmatize_word(form, "es"):
            if StemClass.VERB in candidate.stem_classes:
                yield Candidate(candidate.key, VERBS, cost=candidate.cost + FALLBACK_COST)


def restore_stem_vowel(form: str) -> str:
    return SPANISH_STEM_DIPHTHONG.sub(lambda match: VOWEL_BY_DIPHTHONG[match[0]], form)
