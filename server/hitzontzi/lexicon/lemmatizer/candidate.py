"""A possible reading of a word form."""

from enum import StrEnum, auto
from typing import NamedTuple

from hitzontzi.lexicon.content import PartOfSpeech
from hitzontzi.lexicon.inflection import Morpheme

# A cost is how unlikely a reading is, on the scale of the natural logarithm of a word's frequency.
COMMON_COST = 1.0
UNCOMMON_COST = 2.5
RARE_COST = 4.0
# Exceeds any difference in frequency, so the reading counts only if no other one has an entry.
FALLBACK_COST = 30.0


class StemClass(StrEnum):
    """Determines which affixes a headword or a partly inflected form takes."""

    NOUN = auto()
    NAME = auto()
    ADJECTIVE = auto()
    DETERMINER = auto()
    ADVERB = auto()
    VERB = auto()
    FINITE_VERB = auto()
    # An inflected form that takes the article and another case: mendiko, in mendikoak.
    DECLINABLE = auto()
    # A case form that takes the relational -ko: egurrez, in egurrezko.
    ADVERBIAL_CASE = auto()
    INVARIABLE = auto()


ALL_STEM_CLASSES = frozenset(StemClass)
NOMINALS = frozenset({StemClass.NOUN, StemClass.ADJECTIVE, StemClass.DECLINABLE})
NAMES = frozenset({StemClass.NAME})
DETERMINERS = frozenset({StemClass.DETERMINER})
PLACES = frozenset({StemClass.NAME, StemClass.ADVERB})
GRADABLES = frozenset({StemClass.ADJECTIVE, StemClass.ADVERB})
VERBS = frozenset({StemClass.VERB})
FINITE_VERBS = frozenset({StemClass.FINITE_VERB})
ADVERBIAL_CASES = frozenset({StemClass.ADVERBIAL_CASE})

STEM_CLASS_BY_PART_OF_SPEECH: dict[str, StemClass] = {
    PartOfSpeech.NOUN: StemClass.NOUN,
    PartOfSpeech.PROPER_NOUN: StemClass.NAME,
    PartOfSpeech.ADJECTIVE: StemClass.ADJECTIVE,
    PartOfSpeech.DETERMINER: StemClass.DETERMINER,
    PartOfSpeech.NUMERAL: StemClass.DETERMINER,
    PartOfSpeech.PRONOUN: StemClass.DETERMINER,
    PartOfSpeech.ADVERB: StemClass.ADVERB,
    PartOfSpeech.ADPOSITION: StemClass.ADVERB,
    PartOfSpeech.VERB: StemClass.VERB,
}


def get_stem_class(part_of_speech: str) -> StemClass:
    return STEM_CLASS_BY_PART_OF_SPEECH.get(part_of_speech, StemClass.INVARIABLE)


class Candidate(NamedTuple):
    key: str
    # The reading applies only to a headword of one of these classes.
    stem_classes: frozenset[StemClass] = ALL_STEM_CLASSES
    # From the lemma outwards; empty if the form is the lemma or has no explanation.
    morphemes: tuple[Morpheme, ...] = ()
    # 0 only for the form as its own lemma.
    cost: float = 0

    def remove_morpheme(
        self, morpheme: Morpheme, stem: str, stem_classes: frozenset[StemClass], cost: float
    ) -> "Candidate":
        """Return the reading in which `key` consists of `stem` and `morpheme`."""
        return Candidate(stem, stem_classes, (morpheme, *self.morphemes), self.cost + cost)

    def accepts_parts_of_speech(self, parts_of_speech: list[str]) -> bool:
        return any(get_stem_class(part) in self.stem_classes for part in parts_of_speech)


class IrregularForm(NamedTuple):
    """A form that a paradigm lists, because no suffix derives it from its lemma."""

    key: str
    stem_class: StemClass
    morpheme: Morpheme
    # The lemma, followed by the headwords that replace it in a lexicon without it.
    lemma_keys: tuple[str, ...]
