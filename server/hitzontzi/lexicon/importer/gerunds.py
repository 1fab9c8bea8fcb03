"""Restores Spanish gerunds, which Open Data Euskadi lists under the infinitive."""

import re

from hitzontzi.config import Settings
from hitzontzi.lexicon.content import PartOfSpeech, Source
from hitzontzi.lexicon.importer.records import Lexeme, TermPair
from hitzontzi.lexicon.importer.spell_check import find_misspellings

INFINITIVE = re.compile(r"(?P<stem>\w+)(?P<vowel>[aei])r\b")


def restore_gerund(pair: TermPair, settings: Settings) -> TermPair:
    """Replace the adverb `negarrez: llorar` by `negarrez: llorando`, if the gerund is regular."""
    language, term, pos = pair.translation
    if (pair.source, language, pos) != (Source.OPEN_DATA_EUSKADI, "es", PartOfSpeech.ADVERB):
        return pair
    if match := INFINITIVE.match(term):
        gerund = match["stem"] + ("ando" if match["vowel"] == "a" else "iendo")
        if not find_misspellings(gerund, "es", settings):
            return pair._replace(translation=Lexeme(language, gerund + term[match.end() :], pos))
    return pair
