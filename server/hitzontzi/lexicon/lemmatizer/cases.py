"""The Basque case endings.

A letter in parentheses links the ending to its stem: (e) follows a consonant, (r) a vowel.
"""

from typing import NamedTuple

from hitzontzi.lexicon.inflection import GrammaticalFeature as Feature
from hitzontzi.lexicon.lemmatizer.candidate import StemClass


class Case(NamedTuple):
    feature: Feature
    singular: str
    plural: str
    indefinite: str
    result_class: StemClass = StemClass.INVARIABLE


GRAMMATICAL_CASES = (
    Case(Feature.ERGATIVE, "ak", "ek", "(e)k"),
    Case(Feature.DATIVE, "ari", "ei", "(r)i"),
    Case(Feature.INSTRUMENTAL, "az", "ez", "(e)z", StemClass.ADVERBIAL_CASE),
    Case(Feature.COMITATIVE, "arekin", "ekin", "(r)ekin"),
    Case(Feature.COMITATIVE, "arekiko", "ekiko", "(r)ekiko", StemClass.DECLINABLE),
)
# The endings with -gan are the local cases of people and animals.
GENITIVE_BASED_CASES = (
    Case(Feature.GENITIVE, "aren", "en", "(r)en", StemClass.DECLINABLE),
    Case(Feature.BENEFACTIVE, "arentzat", "entzat", "(r)entzat"),
    Case(Feature.BENEFACTIVE, "arentzako", "entzako", "(r)entzako", StemClass.DECLINABLE),
    Case(Feature.MOTIVATIVE, "arengatik", "engatik", "(r)engatik"),
    Case(Feature.INESSIVE, "arengan", "engan", "(r)engan"),
    Case(Feature.ABLATIVE, "arengandik", "engandik", "(r)engandik"),
    Case(Feature.ALLATIVE, "arengana", "engana", "(r)engana"),
    Case(Feature.TERMINATIVE, "arenganaino", "enganaino", "(r)enganaino"),
    Case(Feature.DIRECTIONAL, "arenganantz", "enganantz", "(r)enganantz"),
    Case(Feature.DESTINATIVE, "arenganako", "enganako", "(r)enganako", StemClass.DECLINABLE),
)
LOCAL_CASES = (
    Case(Feature.INESSIVE, "(e)an", "etan", "(e)tan"),
    Case(Feature.LOCAL_GENITIVE, "(e)ko", "etako", "(e)tako", StemClass.DECLINABLE),
    Case(Feature.ABLATIVE, "(e)tik", "etatik", "(e)tatik"),
    Case(Feature.ABLATIVE, "(e)tiko", "etatiko", "(e)tatiko", StemClass.DECLINABLE),
    Case(Feature.ALLATIVE, "(e)ra", "etara", "(e)tara"),
    Case(Feature.TERMINATIVE, "(e)raino", "etaraino", "(e)taraino", StemClass.ADVERBIAL_CASE),
    Case(Feature.DIRECTIONAL, "(e)rantz", "etarantz", "(e)tarantz"),
    Case(Feature.DIRECTIONAL, "(e)ranzko", "etaranzko", "(e)taranzko", StemClass.DECLINABLE),
    Case(Feature.DESTINATIVE, "(e)rako", "etarako", "(e)tarako", StemClass.DECLINABLE),
)
CASES = GRAMMATICAL_CASES + GENITIVE_BASED_CASES + LOCAL_CASES
