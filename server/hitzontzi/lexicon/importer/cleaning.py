"""Removes the known kinds of noise from the parsed sources."""

import re

import simplemma

from hitzontzi.config import Settings
from hitzontzi.lexicon.content import PartOfSpeech
from hitzontzi.lexicon.importer.gender import restore_feminine_nouns
from hitzontzi.lexicon.importer.offensive_terms import is_offensive
from hitzontzi.lexicon.importer.records import Concept, Lexeme, SourceData
from hitzontzi.lexicon.importer.spell_check import WORD, find_misspellings
from hitzontzi.lexicon.languages import Language

# The machine-translated wordnets put nouns and conjugated forms into verb synsets.
INFINITIVE_ENDINGS: dict[Language, re.Pattern[str]] = {
    "es": re.compile(r"[aeií]r(se)?\b"),
    "fr": re.compile(r"(er|[iï]r|re)\b"),
}


def clean_source_data(data: SourceData, settings: Settings) -> None:
    """Modify `data` in place."""
    data.synsets = [
        synset for synset in data.synsets if not any(map(is_offensive, synset.get_members("en")))
    ]
    remove_invalid_members(data, settings)
    data.pairs = restore_feminine_nouns(data.pairs, data.core_concepts + data.synsets)
    data.sentences = [
        sentence
        for sentence in data.sentences
        if not find_misspellings(sentence.texts["eu"], "eu", settings)
    ]


def remove_invalid_members(data: SourceData, settings: Settings) -> None:
    """Remove the synset members that are offensive, misspelled or redundant."""
    known_lexemes = {lexeme for pair in data.pairs for lexeme in (pair.headword, pair.translation)}
    members = {member for synset in data.synsets for member in synset.get_all_members()}
    # simplemma's French word list is much smaller than a Hunspell dictionary.
    known_lexemes.update(
        member
        for synset in data.synsets
        for member in synset.verified_members
        if member.language == "fr"
    )
    invalid_members = set(filter(is_offensive, members)) | {
        member for member in members - known_lexemes if not is_valid_lemma(member, settings)
    }
    for synset in data.synsets:
        synset.members = {
            language: [
                member
                for member in synset.members[language]
                if member not in invalid_members
                and (member in synset.verified_members or not is_redundant(member, synset))
            ]
            for language in synset.members
        }


def is_valid_lemma(lexeme: Lexeme, settings: Settings) -> bool:
    language, term, pos = lexeme
    if not term[:1].isalnum():
        return False
    if language == "en":
        return True
    if (
        language != "eu"
        and pos is PartOfSpeech.VERB
        and not INFINITIVE_ENDINGS[language].search(term)
    ):
        return False
    if language == "fr":
        return all(simplemma.is_known(word, language) for word in WORD.findall(term))
    return not find_misspellings(term, language, settings)


def is_redundant(member: Lexeme, synset: Concept) -> bool:
    """Detect a name (`Canis lupus`) among common nouns, and the plural of another member."""
    if member.term[0].isupper():
        return any(english.term.islower() for english in synset.get_members("en")[:1])
    return member.term.endswith("s") and any(
        member.term in (f"{other.term}s", f"{other.term}es")
        for other in synset.members[member.language]
    )
