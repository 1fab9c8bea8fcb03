"""Lemmatizes Spanish, French and English forms with simplemma."""

import re
from collections.abc import Iterator

from simplemma.strategies import (
    CliticDecompositionStrategy,
    DictionaryLookupStrategy,
    StreamDictionaryFactory,
)

from hitzontzi.lexicon.languages import Language
from hitzontzi.lexicon.lemmatizer.candidate import (
    ALL_STEM_CLASSES,
    COMMON_COST,
    DETERMINERS,
    FALLBACK_COST,
    NOMINALS,
    VERBS,
    Candidate,
    StemClass,
)
from hitzontzi.lexicon.normalization import create_key, remove_diacritics

# simplemma's other strategies guess, and would present a misspelling as an inflected form.
# StreamDictionaryFactory needs a ninth of the default factory's memory.
DICTIONARY_LOOKUP = DictionaryLookupStrategy(StreamDictionaryFactory())
CLITIC_REMOVAL = CliticDecompositionStrategy(DICTIONARY_LOOKUP)
# Shorter forms are irregular: was is not the plural of wa.
MIN_RULE_WORD_LENGTH = 4

# simplemma stores one lemma per form (leaves: leave). These regular endings add the others (leaf).
# Each rule has the pattern of an ending, its replacement and the classes of the lemma.
ENDING_RULES: dict[Language, list[tuple[str, str, frozenset[StemClass]]]] = {
    "es": [
        ("(?<=[aeo])s", "", NOMINALS),
        ("iones", "ión", NOMINALS),
        ("(?<=[aei]r)(se|os)", "", VERBS),
        ("(ad[oa]s?|o|as?)", "ar", VERBS),
        ("(ísim|it)os?", "o", NOMINALS),
        ("(ísim)?as?", "o", frozenset({StemClass.ADJECTIVE})),
        ("itas?", "a", NOMINALS),
    ],
    "fr": [
        ("s", "", NOMINALS),
        ("(ée?|e)s?", "er", VERBS),
        ("è(.)es?", r"e\1er", VERBS),
        ("ie?s?", "ir", VERBS),
    ],
    "en": [("s", "", NOMINALS), ("ves", "f", NOMINALS)],
}


def load_lemma_dictionaries() -> None:
    """Load simplemma's data, which it otherwise does on the first lookup in each language."""
    for language in ENDING_RULES:
        DICTIONARY_LOOKUP.get_lemma("a", language)


def get_other_language_candidates(key: str, language: Language) -> Iterator[Candidate]:
    """Yield each reading of `key`. A phrase inflects its first word (gave up) or its last."""
    yield Candidate(key)
    words = key.split()
    for index, word in enumerate(words):
        if index in (0, len(words) - 1):
            for candidate in lemmatize_word(word, language):
                lemma_words = [*words[:index], candidate.key, *words[index + 1 :]]
                yield candidate._replace(key=" ".join(lemma_words))


def lemmatize_word(word: str, language: Language) -> Iterator[Candidate]:
    lemma = create_key(
        DICTIONARY_LOOKUP.get_lemma(word, language)
        or CLITIC_REMOVAL.get_lemma(word, language)
        or word
    )
    # A lemma that differs only in its accents corrects a misspelling, not an inflection.
    is_inflected = remove_diacritics(lemma) != remove_diacritics(word)
    if is_inflected:
        yield Candidate(lemma, ALL_STEM_CLASSES - DETERMINERS, cost=COMMON_COST)
        # simplemma gives all persons of a pronoun one lemma (mon: son).
        yield Candidate(lemma, DETERMINERS, cost=FALLBACK_COST)
    rule_cost = COMMON_COST if is_inflected else FALLBACK_COST
    for ending, replacement, stem_classes in ENDING_RULES[language]:
        stem = re.sub(f"{ending}$", replacement, word)
        if stem != word and len(word) >= MIN_RULE_WORD_LENGTH:
            yield Candidate(stem, stem_classes, cost=rule_cost)
