"""Parses Apertium's bilingual dictionaries (lttoolbox XML)."""

import re
from collections.abc import Iterator
from pathlib import Path
from xml.etree import ElementTree

from hitzontzi.lexicon.content import PartOfSpeech, Source
from hitzontzi.lexicon.importer.records import Lexeme, TermPair
from hitzontzi.lexicon.languages import Language

# Keys are tags and paradigm names. Subordinators are absent: no tag marks the bound ones.
PARTS_OF_SPEECH = {
    "n": PartOfSpeech.NOUN,
    "np": PartOfSpeech.NOUN,
    "NC_IZE": PartOfSpeech.NOUN,
    "NC_IZE_ARR": PartOfSpeech.NOUN,
    "vblex": PartOfSpeech.VERB,
    "vbsint": PartOfSpeech.VERB,
    "vbper": PartOfSpeech.VERB,
    "vbmod": PartOfSpeech.VERB,
    "vbser": PartOfSpeech.VERB,
    "vbhaver": PartOfSpeech.VERB,
    "adj": PartOfSpeech.ADJECTIVE,
    "adv": PartOfSpeech.ADVERB,
    "preadv": PartOfSpeech.ADVERB,
    "prn": PartOfSpeech.PRONOUN,
    "det": PartOfSpeech.DETERMINER,
    "num": PartOfSpeech.NUMERAL,
    "cnjcoo": PartOfSpeech.CONJUNCTION,
    "cnjloc": PartOfSpeech.CONJUNCTION,
    "post": PartOfSpeech.ADPOSITION,
    "spost": PartOfSpeech.ADPOSITION,
    "pr": PartOfSpeech.ADPOSITION,
    "ij": PartOfSpeech.INTERJECTION,
    "I_ITJ": PartOfSpeech.INTERJECTION,
}
# Basque case endings and the Basque article.
SUFFIX_TAGS = {"post", "art"}
# Apertium writes contractions as two words, and the transitive auxiliary as its abstract root.
SURFACE_FORMS: dict[Language, dict[str, str]] = {
    "eu": {"edun": "izan"},
    "es": {"a el": "al", "de el": "del"},
}


def parse_apertium(
    path: Path, left_language: Language, right_language: Language
) -> Iterator[TermPair]:
    """Yield one pair for each direction in which an entry applies."""
    for entry in ElementTree.parse(path).iterfind("section/e"):
        # Other entries are regular expressions, or split one term over several <p> elements.
        if [child.tag for child in entry] not in (["p"], ["p", "par"]) or entry.get("i") == "yes":
            continue
        left_element, right_element = entry[0]
        tags = [tag.attrib["n"] for tag in (*left_element.iter("s"), *entry.iter("par"))]
        right_tags = {tag.attrib["n"] for tag in right_element.iter("s")}
        left_term = read_term(left_element, left_language)
        right_term = read_term(right_element, right_language)
        if not (tags and tags[0] in PARTS_OF_SPEECH and left_term and right_term):
            continue
        # An English modal verb translates to an abstract root, and `prpers` is any pronoun.
        if "vaux" in right_tags or right_term == "prpers":
            continue
        if not SUFFIX_TAGS.isdisjoint(tags):
            left_term = f"-{left_term}"
        left = Lexeme(left_language, left_term, PARTS_OF_SPEECH[tags[0]])
        right = Lexeme(right_language, right_term, left.pos)
        is_feminine = right_tags & {"f", "pl"} == {"f"}
        if entry.get("r") != "RL":
            yield TermPair(left, right, Source.APERTIUM, has_feminine_tag=is_feminine)
        if entry.get("r") != "LR":
            yield TermPair(right, left, Source.APERTIUM, has_feminine_tag=is_feminine)


def read_term(element: ElementTree.Element, language: Language) -> str:
    """Return the text of an <l> or <r> element, in which <b/> and `_` separate words."""
    term = " ".join(re.findall(r"[^\s_¡!¿?]+", " ".join(element.itertext()))).replace(" ,", ",")
    for abstract_form, surface_form in SURFACE_FORMS.get(language, {}).items():
        term = re.sub(rf"\b{abstract_form}\b", surface_form, term)
    return term
