"""Parses the glosses in Wiktionary's `headword|form|…<TAB>HTML` lines."""

import html
import re
from collections.abc import Iterator
from pathlib import Path

from hitzontzi.lexicon.content import Domain, PartOfSpeech, Source
from hitzontzi.lexicon.importer.records import Concept, Lexeme, TermPair

PARTS_OF_SPEECH = {
    "noun": PartOfSpeech.NOUN,
    "name": PartOfSpeech.NOUN,
    "verb": PartOfSpeech.VERB,
    "adj": PartOfSpeech.ADJECTIVE,
    "adv": PartOfSpeech.ADVERB,
    "pron": PartOfSpeech.PRONOUN,
    "det": PartOfSpeech.DETERMINER,
    "num": PartOfSpeech.NUMERAL,
    "conj": PartOfSpeech.CONJUNCTION,
    "postp": PartOfSpeech.ADPOSITION,
    "particle": PartOfSpeech.PARTICLE,
    "intj": PartOfSpeech.INTERJECTION,
    "phrase": PartOfSpeech.PHRASE,
}
DOMAINS = {
    "algebra": Domain.MATHEMATICS,
    "architecture": Domain.CONSTRUCTION,
    "biology": Domain.BIOLOGY,
    "chemistry": Domain.CHEMISTRY,
    "geology": Domain.GEOGRAPHY,
    "geometry": Domain.MATHEMATICS,
    "grammar": Domain.LINGUISTICS,
    "law": Domain.LAW,
    "linguistics": Domain.LINGUISTICS,
    "mathematics": Domain.MATHEMATICS,
    "medicine": Domain.MEDICINE,
    "military": Domain.MILITARY,
    "music": Domain.MUSIC,
    "physics": Domain.PHYSICS,
    "politics": Domain.GOVERNMENT,
    "sports": Domain.SPORTS,
}
MAX_TERM_WORD_COUNT = 4

SECTION = re.compile(r"<i>([^<]+)</i><br><ol>(.*?)</ol>")
GLOSS = re.compile(r"<li>(?:\((?P<labels>[^)]*)\))?(?P<text>.*?)</li>")
ANNOTATION = re.compile(r"\((?:[^()]|\([^()]*\))*\)|\[[^\]]*\]")
EXCLUDED_LABEL = re.compile(r"archaic|derogatory|obsolete|offensive|proscribed|slang|vulgar")
RESTRICTED_LABEL = re.compile(
    r"Biscayan|Gipuzkoan|Lapurdian|Navarrese|Northern|Souletin|"
    r"colloquial|dated|dialectal|figuratively|informal|literary|rare"
)
# A gloss that describes the headword or refers to another entry contains no translation.
DESCRIPTION = re.compile(
    r"^(An?|The|Used|Indicates|Expresses) |"
    r"(?i:\b(form|degree|spelling|participle|noun|singular|plural|indefinite|synonym|"
    r"abbreviation|initialism|acronym|diminutive|contraction|clipping) of\b|given name|surname)"
)
# Excludes a part of a gloss such as `First-person singular pronoun`.
TERM = re.compile(r"(?!.*-person )\w[\w' -]*")


def parse_wiktionary(path: Path) -> Iterator[list[TermPair]]:
    """Yield the Basque-English pairs of each sense."""
    for line in path.read_text(encoding="utf-8").splitlines():
        forms, markup = line.split("\t")
        for pos_label, section in SECTION.findall(markup):
            if pos_label in PARTS_OF_SPEECH:
                headword = Lexeme("eu", forms.partition("|")[0], PARTS_OF_SPEECH[pos_label])
                yield from parse_section(headword, section)


def parse_section(headword: Lexeme, section: str) -> Iterator[list[TermPair]]:
    for index, (labels, text) in enumerate(GLOSS.findall(section)):
        terms = extract_terms(html.unescape(text), headword.pos)
        if terms and not EXCLUDED_LABEL.search(labels):
            is_primary = index == 0 and not RESTRICTED_LABEL.search(labels)
            translations = (Lexeme("en", term, headword.pos) for term in terms)
            yield [
                TermPair(headword, translation, Source.WIKTIONARY, is_primary, DOMAINS.get(labels))
                for translation in translations
            ]


def extract_terms(gloss: str, pos: PartOfSpeech) -> list[str]:
    """Split `to mow, reap (wheat)` into `mow` and `reap`."""
    text = " ".join(ANNOTATION.sub("", gloss).split())
    if DESCRIPTION.search(text):
        return []
    terms = [part.strip(" .!?") for part in re.split(r"[,;]", text)]
    if pos is PartOfSpeech.VERB:
        terms = [re.sub(r"^[Tt]o ", "", term) for term in terms]
    if pos is PartOfSpeech.NOUN:
        terms = [re.sub(r"^(an?|the) ", "", term) for term in terms]
    return [
        term for term in terms if TERM.fullmatch(term) and len(term.split()) <= MAX_TERM_WORD_COUNT
    ]


def create_sense_concept(pairs: list[TermPair]) -> Concept:
    headword = pairs[0].headword
    translations = [pair.translation for pair in pairs]
    return Concept(Source.WIKTIONARY, {"eu": [headword], "en": translations})
