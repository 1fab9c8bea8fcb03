"""Applies the rules of endings.txt to a Spanish, French or English word."""

from collections import defaultdict
from collections.abc import Iterator
from enum import StrEnum, auto
from pathlib import Path
from typing import NamedTuple

from hitzontzi.lexicon.languages import Language
from hitzontzi.lexicon.lemmatizer.candidate import StemClass
from hitzontzi.lexicon.lemmatizer.tables import read_table_rows

ENDINGS_PATH = Path(__file__).with_suffix(".txt")
ANY_STEM = "-"
# Shorter forms are irregular: was is not the plural of wa.
MIN_REGULAR_WORD_LENGTH = 4


class RuleCondition(StrEnum):
    ALWAYS = auto()
    INFLECTED = auto()
    FALLBACK = auto()


class EndingRule(NamedTuple):
    condition: RuleCondition
    stem_classes: frozenset[StemClass]
    lemma_ending: str


def index_rules() -> dict[tuple[str, str], list[EndingRule]]:
    """Map each language and form, as endings.txt writes it, to its rules."""
    rules_by_form = defaultdict(list)
    for language, condition, class_names, lemma, *forms in read_table_rows(ENDINGS_PATH):
        stem_classes = frozenset(map(StemClass, class_names.split(",")))
        rule = EndingRule(RuleCondition(condition), stem_classes, lemma.removeprefix(ANY_STEM))
        for form in forms:
            rules_by_form[language, form].append(rule)
    return dict(rules_by_form)


RULES_BY_FORM = index_rules()


def apply_ending_rules(word: str, language: Language) -> Iterator[tuple[str, EndingRule]]:
    """Yield each lemma that a rule derives from `word`, with that rule."""
    for rule in RULES_BY_FORM.get((language, word), ()):
        yield rule.lemma_ending, rule
    if len(word) >= MIN_REGULAR_WORD_LENGTH:
        for stem_length in range(len(word)):
            for rule in RULES_BY_FORM.get((language, ANY_STEM + word[stem_length:]), ()):
                yield word[:stem_length] + rule.lemma_ending, rule
