"""The dictionary headword and first translation of each word of a text."""

from hitzontzi.lexicon.content import DictionaryContent
from hitzontzi.lexicon.languages import Direction
from hitzontzi.lexicon.matching import EntryMatch
from hitzontzi.lexicon.queries import find_entries
from hitzontzi.segmentation.words import find_words
from hitzontzi.translation.schemas import GlossaryItem

# Basque expresses these articles and prepositions with suffixes, so no word translates them.
OMITTED_WORDS_BY_DIRECTION = {
    "es-eu": {"el", "la", "los", "las", "a", "al", "de", "del", "en", "con", "por", "para"}
}


def create_glossary(text: str, direction: Direction) -> list[GlossaryItem]:
    """List each distinct word that has a dictionary entry, in order of first occurrence."""
    first_occurrences: dict[str, str] = {}
    for word in find_words(text):
        first_occurrences.setdefault(word.text.lower(), word.text)
    omitted_words = OMITTED_WORDS_BY_DIRECTION.get(direction, set())
    terms = [term for key, term in first_occurrences.items() if key not in omitted_words]
    matches = find_entries(direction, terms)
    return [
        GlossaryItem(word=term, headword=match.headword, translation=get_first_translation(match))
        for term in terms
        if (match := matches.get(term))
    ]


def get_first_translation(match: EntryMatch) -> str:
    senses = DictionaryContent.model_validate(match.content).senses
    return match.sort_senses(senses)[0].translations[0]
