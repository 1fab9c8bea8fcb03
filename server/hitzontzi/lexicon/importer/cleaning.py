"""Removes the known kinds of noise from the parsed sources."""

import re
from itertools import filterfalse, islice

import simplemma

from hitzontzi.config import Settings
from hitzontzi.lexicon.content import PartOfSpeech
from hitzontzi.lexicon.importer.gender import restore_feminine_nouns
from hitzontzi.lexicon.importer.gerunds import restore_gerund
from hitzontzi.lexicon.importer.offensive_terms import is_offensive
from hitzontzi.lexicon.importer.records import Concept, Lexeme, SourceData
from hitzontzi.lexicon.importer.spell_check import WORD, find_misspellings
from hitzontzi.lexicon.languages import Language

MACHINE_TRANSLATED_LANGUAGES = ("es", "fr")
# The wordnets of these languages put nouns and conjugated forms into verb synsets.
INFINITIVE_ENDINGS: dict[Language, re.Pattern[str]] = {
    "es": re.compile(r"[aeií]r(se)?\b"),
    "fr": re.compile(r"(er|[iï]r|re)\b"),
}
# Excludes symbols, which would hide common words (`Ni`, `OH`), numbers and wiki links.
LEMMA = re.compile(r"[^\W\d][^\d#]{2,}")
# Includes the doubled r of `piperra`, and the genitive ending.
BASQUE_ARTICLE = re.compile(r"((?<=r)r)?a(ren)?$")
# The number of a language's most frequent forms that count as function words.
FUNCTION_WORD_COUNT = 60


def clean_source_data(data: SourceData, settings: Settings) -> None:
    """Modify `data` in place."""
    dictionary_lexemes = {
        lexeme for pair in data.pairs for lexeme in (pair.headword, pair.translation)
    }
    data.synsets = select_synsets(data.synsets, dictionary_lexemes)
    invalid_members = find_invalid_members(data, dictionary_lexemes, settings)
    for synset in data.synsets:
        remove_members(synset, invalid_members)
    data.pairs = restore_feminine_nouns(data.pairs, data.core_concepts + data.synsets)
    data.pairs = [restore_gerund(pair, settings) for pair in data.pairs]
    data.sentences = [
        sentence
        for sentence in data.sentences
        if not find_misspellings(sentence.texts["eu"], "eu", settings)
    ]


def select_synsets(synsets: list[Concept], dictionary_lexemes: set[Lexeme]) -> list[Concept]:
    """Keep the inoffensive synsets that can lead to a Basque word, directly or as a pivot."""
    linked_lexemes = dictionary_lexemes.union(
        *(synset.get_all_members() for synset in synsets if "eu" in synset.members)
    )
    return [
        synset
        for synset in synsets
        if not linked_lexemes.isdisjoint(synset.get_all_members())
        and not any(map(is_offensive, synset.get_members("en")))
    ]


def find_invalid_members(
    data: SourceData, dictionary_lexemes: set[Lexeme], settings: Settings
) -> set[Lexeme]:
    """Return the synset members that are offensive, malformed or misspelled."""
    members = {member for synset in data.synsets for member in synset.get_all_members()}
    verified_members = {member for synset in data.synsets for member in synset.verified_members}
    # A wordnet has no function words: such a member is the remnant of a longer term.
    function_words = {
        (language, form)
        for language, form_counts in data.form_counts.items()
        for form in islice(form_counts, FUNCTION_WORD_COUNT)
        if language in MACHINE_TRANSLATED_LANGUAGES
    }

    def is_valid(member: Lexeme) -> bool:
        language, term, _ = member
        if (language, term) in function_words or not has_lemma_form(member):
            return False
        if hides_dictionary_word(member, dictionary_lexemes):
            return False
        if language == "fr":
            # simplemma's word list is much smaller than a Hunspell dictionary.
            return member in verified_members or all(
                simplemma.is_known(word, language) for word in WORD.findall(term)
            )
        return language == "en" or not find_misspellings(term, language, settings)

    return {*filter(is_offensive, members), *filterfalse(is_valid, members - dictionary_lexemes)}


def has_lemma_form(lexeme: Lexeme) -> bool:
    if not LEMMA.fullmatch(lexeme.term):
        return False
    if lexeme.pos is PartOfSpeech.VERB and lexeme.language in MACHINE_TRANSLATED_LANGUAGES:
        return bool(INFINITIVE_ENDINGS[lexeme.language].search(lexeme.term))
    return True


def hides_dictionary_word(member: Lexeme, dictionary_lexemes: set[Lexeme]) -> bool:
    """Detect a dictionary's word in capitals (`OHE`, UFO) or with the Basque article (`loa`)."""
    if member.term.isupper():
        return member._replace(term=member.term.lower()) in dictionary_lexemes
    stem = BASQUE_ARTICLE.sub("", member.term)
    return member.language == "eu" and member._replace(term=stem) in dictionary_lexemes


def remove_members(synset: Concept, invalid_members: set[Lexeme]) -> None:
    synset.members = {
        language: [
            member
            for member in members
            if member not in invalid_members and not is_redundant(member, synset)
        ]
        for language, members in synset.members.items()
    }


def is_redundant(member: Lexeme, synset: Concept) -> bool:
    """Detect a name (`Canis lupus`) among common nouns, and the plural of another member."""
    if member in synset.verified_members:
        return False
    if member.term[0].isupper():
        return any(english.term.islower() for english in synset.get_members("en")[:1])
    return member.term.endswith("s") and any(
        member.term in (f"{other.term}s", f"{other.term}es")
        for other in synset.members[member.language]
    )
