"""Detects from their forms that two Basque terms differ in meaning."""

import re

from hitzontzi.lexicon.content import PartOfSpeech
from hitzontzi.lexicon.importer.records import Lexeme

# The asterisk stands for the other term: `desegin` is `des*` for `egin`.
NEGATIONS = {"a*", "anti*", "des*", "ez*", "in*", "kontra*", "*ezin", "*gabe", "*gaitz"}
# Of, having, and the quality of: etxeko, gorridun, gorritasun.
DERIVATIONS = {"*ko", "*eko", "*reko", "*dun", "*tasun"}
CONTRASTING_AFFIXES = NEGATIONS | DERIVATIONS
# To give and to take: `errentan eman` and `errentan hartu` both translate to `alquilar`.
CONVERSE_VERBS = [{"eman", "hartu"}, {"utzi", "hartu"}, {"eman", "jaso"}]
FEMALE_WORDS = "alaba|ama|amona|andere|andre|arreba|ahizpa|emakume|emazte|eme|izeba|neska"
MALE_WORDS = "aita|aitona|anaia|gizon|jaun|mutil|neba|osaba|seme|senar"
FEMALE_COMPOUND = re.compile(rf"\b({FEMALE_WORDS})|(?<!s)({FEMALE_WORDS})\b")
MALE_COMPOUND = re.compile(rf"\b({MALE_WORDS})|({MALE_WORDS})\b")
# The causative, an activity and the diminutive: salarazi, itzulpengintza, atetxo.
DERIVATIONAL_SUFFIX = re.compile(r"([ae]razi|gintza|tx[ou])$")
# At, from, to, towards and up to a place.
LOCAL_CASE = re.compile(r"(n|(?<=[td])ik|(?<=[rn])a|antz|aino)$")


def have_contrasting_forms(first: Lexeme, second: Lexeme) -> bool:
    shorter, longer = sorted((first.term.lower(), second.term.lower()), key=len)
    return (
        is_compound_of(longer, shorter)
        or longer.replace(shorter, "*").replace("-", "") in CONTRASTING_AFFIXES
        or {get_gender(shorter), get_gender(longer)} == {"female", "male"}
        or bool(DERIVATIONAL_SUFFIX.search(shorter)) != bool(DERIVATIONAL_SUFFIX.search(longer))
        or {shorter.split()[-1], longer.split()[-1]} in CONVERSE_VERBS
        or (first.pos is PartOfSpeech.ADVERB and have_different_cases(shorter, longer))
    )


def is_compound_of(compound: str, term: str) -> bool:
    return set(re.split("[- ]", term)) < set(re.split("[- ]", compound))


def get_gender(term: str) -> str | None:
    if FEMALE_COMPOUND.search(term):
        return "female"
    return "male" if MALE_COMPOUND.search(term) else None


def have_different_cases(first: str, second: str) -> bool:
    return len({*LOCAL_CASE.findall(first), *LOCAL_CASE.findall(second)}) > 1
