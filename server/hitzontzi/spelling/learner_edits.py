"""Generates the spellings that undo the typical errors of learners."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from hitzontzi.lexicon.languages import TranslatorLanguage
from hitzontzi.lexicon.misspellings import get_transpositions

TYPICAL_EDIT_COST = 1
TRANSPOSITION_COST = 2


@dataclass(frozen=True)
class Edit:
    """Replaces one match of `pattern` with one of `substitutes`.

    A cost of 1 ranks a candidate as if it were 10 times less frequent.
    """

    pattern: re.Pattern[str]
    substitutes: tuple[str, ...]
    cost: float


def create_edit(pattern: str, *substitutes: str, cost: float = TYPICAL_EDIT_COST) -> Edit:
    return Edit(re.compile(pattern), substitutes, cost)


VOWEL = "[aeiouáéíóú]"
FRONT_VOWEL = "[eiéí]"

COMMON_EDITS = (
    create_edit("rr", "r"),
    create_edit(f"(?<={VOWEL})r(?={VOWEL})", "rr"),
    create_edit("h", ""),
    create_edit(f"(?:^|(?<=-|{VOWEL}))(?={VOWEL})", "h"),
    create_edit(r"(?<=(.))\1", "", cost=2),
)
EDITS_BY_LANGUAGE = {
    "eu": (
        *COMMON_EDITS,
        create_edit("[szx]", "s", "z", "x"),
        create_edit("t(?=[szx])", "", cost=2),
        create_edit("(?<!t)(?=[szx])", "t", cost=2),
        create_edit("c", "k", "z"),
        create_edit("t?ch|sh", "x", "tz", "ts"),
        create_edit("y", "j", "i"),
        create_edit("ñ", "n", "in"),
        create_edit("ll", "l", "il"),
        create_edit("^(?=r)", "er"),
    ),
    "es": (
        *COMMON_EDITS,
        create_edit("[aáà]", "a", "á", cost=0.5),
        create_edit("[eéè]", "e", "é", cost=0.5),
        create_edit("[iíì]", "i", "í", cost=0.5),
        create_edit("[oóò]", "o", "ó", cost=0.5),
        create_edit("[uúüù]", "u", "ú", "ü", cost=0.5),
        create_edit(f"[sz](?={FRONT_VOWEL})", "c"),
        create_edit(f"[sz]|c(?={FRONT_VOWEL})", "s", "z"),
        create_edit("[szcx]", "s", "z", "c", "x", cost=2),
        create_edit("[bv]", "b", "v"),
        create_edit("[gj]", "g", "j"),
        create_edit("ll|y", "ll", "y"),
        create_edit("[iy]", "i", "y", cost=2),
        create_edit("n", "ñ"),
        create_edit("n(?=[bp])", "m"),
        create_edit(f"(?<=g)(?={FRONT_VOWEL})", "u"),
        create_edit("c(?=i)|x", "cc", cost=2),
        create_edit("cc", "x"),
        create_edit("[kq]", "c", "qu"),
        create_edit("tx", "ch"),
        create_edit(f"c(?={VOWEL})", "ch", cost=2),
        create_edit(f"l(?={VOWEL})", "ll", cost=2),
    ),
}

# In order of application. A word that is written in Spanish orthography needs all of them at once.
SPANISH_TO_BASQUE_ORTHOGRAPHY = (
    *zip("áéíóú", "aeiou", strict=True),
    ("t?ch", "tx"),
    ("c(?=[ei])", "z"),
    ("qu(?=[ei])|[cq]", "k"),
    ("gu(?=[ei])", "g"),
    ("ü", "u"),
    ("v", "b"),
    ("m(?=[bp])", "n"),
)


def apply_one_edit(word: str, language: TranslatorLanguage) -> dict[str, float]:
    """Return the cost of each spelling that is one edit from the lower-case `word`."""
    return select_lowest_costs(generate_edits(word, language), word)


def apply_typical_edit(word: str, language: TranslatorLanguage) -> list[str]:
    costs = apply_one_edit(word, language)
    return [spelling for spelling, cost in costs.items() if cost <= TYPICAL_EDIT_COST]


def apply_two_edits(word: str, language: TranslatorLanguage) -> dict[str, float]:
    """Return the cost of each spelling that is two edits from the lower-case `word`."""
    candidates = (
        (spelling, first_cost + second_cost)
        for intermediate, first_cost in apply_one_edit(word, language).items()
        for spelling, second_cost in generate_edits(intermediate, language)
    )
    return select_lowest_costs(candidates, word)


def generate_edits(word: str, language: TranslatorLanguage) -> Iterator[tuple[str, float]]:
    if language == "eu":
        yield convert_to_basque_orthography(word), 0
    for edit in EDITS_BY_LANGUAGE[language]:
        for match in edit.pattern.finditer(word):
            for substitute in edit.substitutes:
                yield word[: match.start()] + substitute + word[match.end() :], edit.cost
    for spelling in get_transpositions(word):
        yield spelling, TRANSPOSITION_COST


def convert_to_basque_orthography(word: str) -> str:
    for pattern, substitute in SPANISH_TO_BASQUE_ORTHOGRAPHY:
        word = re.sub(pattern, substitute, word)
    return word


def select_lowest_costs(candidates: Iterator[tuple[str, float]], word: str) -> dict[str, float]:
    """Return each spelling other than `word` with its lowest cost, in ascending order of cost."""
    costs: dict[str, float] = {}
    for spelling, cost in sorted(candidates, key=lambda candidate: candidate[1]):
        if spelling != word:
            costs.setdefault(spelling, cost)
    return costs
