"""Parses the Open Multilingual Wordnet's files of `synset<TAB>type<TAB>value` lines."""

from collections.abc import Iterable, Iterator
from pathlib import Path
from typing import NamedTuple

from hitzontzi.lexicon.content import PartOfSpeech, Source
from hitzontzi.lexicon.importer.records import Concept, Lexeme
from hitzontzi.lexicon.languages import Language

# A synset identifier ends with one of these letters.
PARTS_OF_SPEECH = {
    "n": PartOfSpeech.NOUN,
    "v": PartOfSpeech.VERB,
    "a": PartOfSpeech.ADJECTIVE,
    "s": PartOfSpeech.ADJECTIVE,
    "r": PartOfSpeech.ADVERB,
}


class SynsetMember(NamedTuple):
    synset_id: str
    lexeme: Lexeme
    is_verified: bool


def parse_wordnet(path: Path, language: Language) -> Iterator[SynsetMember]:
    header, *lines = path.read_text(encoding="utf-8").splitlines()
    is_verified = header.startswith("# Wiktionary")
    for line in filter(None, lines):
        synset_id, row_type, value = line.split("\t", maxsplit=2)
        if row_type.endswith("lemma"):
            term = value.replace("_", " ").strip()
            lexeme = Lexeme(language, term, PARTS_OF_SPEECH[synset_id[-1]])
            yield SynsetMember(synset_id, lexeme, is_verified)


def create_synsets(members: Iterable[SynsetMember]) -> list[Concept]:
    """Group the members of all languages by their synset."""
    synsets: dict[str, Concept] = {}
    for synset_id, lexeme, is_verified in members:
        if synset_id not in synsets:
            synsets[synset_id] = Concept(Source.OPEN_MULTILINGUAL_WORDNET)
        synset = synsets[synset_id]
        if lexeme not in synset.get_members(lexeme.language):
            synset.members.setdefault(lexeme.language, []).append(lexeme)
        if is_verified:
            synset.verified_members += (lexeme,)
    return list(synsets.values())
