"""Removes the known kinds of noise from the parsed sources."""

from functools import cache

import simplemma

from hitzontzi.config import Settings
from hitzontzi.hunspell import Hunspell, load_hunspell
from hitzontzi.lexicon.importer.gender import restore_feminine_nouns
from hitzontzi.lexicon.importer.records import Concept, Lexeme, ParallelSentence, SourceData
from hitzontzi.lexicon.importer.spell_check import WORD, find_misspellings


def clean_source_data(data: SourceData, settings: Settings) -> None:
    """Modify `data` in place."""
    hunspells = {
        "eu": load_hunspell(settings.hunspell_eu_path),
        "es": load_hunspell(settings.hunspell_es_path),
    }
    dictionary_lexemes = {
        lexeme for pair in data.pairs for lexeme in (pair.headword, pair.translation)
    }

    @cache
    def is_known(lexeme: Lexeme) -> bool:
        if lexeme in dictionary_lexemes or lexeme.language == "en":
            return True
        if lexeme.language == "fr":
            return all(simplemma.is_known(word, "fr") for word in WORD.findall(lexeme.term))
        return not find_misspellings(lexeme.term, hunspells[lexeme.language])

    for synset in data.synsets:
        synset.members = {
            language: [
                member
                for member in members
                if member.term[:1].isalnum()
                and (
                    member in synset.verified_members
                    or (is_known(member) and not is_variant(member, synset))
                )
            ]
            for language, members in synset.members.items()
        }
    data.pairs = restore_feminine_nouns(data.pairs, data.core_concepts + data.synsets)
    data.sentences = [
        sentence for sentence in data.sentences if has_correct_basque(sentence, hunspells["eu"])
    ]


def is_variant(member: Lexeme, synset: Concept) -> bool:
    """Detect the plural of another member, and a name (`Canis lupus`) among common nouns."""
    terms = [other.term for other in synset.members[member.language]]
    is_plural = any(member.term in (f"{term}s", f"{term}es") for term in terms)
    is_common_noun = any(other.term.islower() for other in synset.get_members("en")[:1])
    return is_plural or (is_common_noun and member.term[0].isupper())


def has_correct_basque(sentence: ParallelSentence, hunspell: Hunspell) -> bool:
    return not find_misspellings(sentence.texts["eu"], hunspell)
