"""Parses the Basque Government's lexicons: arrays of `source :_: target :_: pos :_: [domains]`."""

import json
from collections.abc import Iterator
from pathlib import Path

from hitzontzi.lexicon.content import Domain, PartOfSpeech, Source
from hitzontzi.lexicon.importer.records import Lexeme, TermPair
from hitzontzi.lexicon.languages import Language

PARTS_OF_SPEECH = {
    "noun": PartOfSpeech.NOUN,
    "verb": PartOfSpeech.VERB,
    "adjective": PartOfSpeech.ADJECTIVE,
    "adverb": PartOfSpeech.ADVERB,
}
GENERAL_LABEL = "General Vocabulary"
DOMAINS = {
    "Aeronautic & Space Industry": Domain.TRANSPORT,
    "Agriculture & Fishing": Domain.AGRICULTURE,
    "Architecture": Domain.CONSTRUCTION,
    "Art & Literature": Domain.ARTS,
    "Biology": Domain.BIOLOGY,
    "Business Management": Domain.ECONOMICS,
    "Chemistry": Domain.CHEMISTRY,
    "Civil Engineering": Domain.CONSTRUCTION,
    "Common Technical Vocabulary": Domain.TECHNOLOGY,
    "Computer Hardware": Domain.COMPUTING,
    "Data Processing": Domain.COMPUTING,
    "Ecology, Environment Protection & Environmental Problems": Domain.ENVIRONMENT,
    "Economy & Trade": Domain.ECONOMICS,
    "Electrical Engineering": Domain.TECHNOLOGY,
    "Finance & Banking": Domain.ECONOMICS,
    "Food, Drink & Tobacco Industries": Domain.FOOD,
    "Geography, Geology & Meteorology": Domain.GEOGRAPHY,
    "Government, Public Authorities, International Relations": Domain.GOVERNMENT,
    "Insurance": Domain.ECONOMICS,
    "Law & Legal Science": Domain.LAW,
    "Linguistics": Domain.LINGUISTICS,
    "Mathematics & Statistics": Domain.MATHEMATICS,
    "Media, Publishing, Libraries & Documentation": Domain.MEDIA,
    "Medical Science": Domain.MEDICINE,
    "Metallurgy": Domain.TECHNOLOGY,
    "Military Industry": Domain.MILITARY,
    "Motor Car Industry": Domain.TRANSPORT,
    "Music": Domain.MUSIC,
    "Optical Industry": Domain.TECHNOLOGY,
    "Physics": Domain.PHYSICS,
    "Radio Technology": Domain.TECHNOLOGY,
    "Railway Engineering": Domain.TRANSPORT,
    "Recreation, Sports, Games & Hobbies": Domain.SPORTS,
    "Shipbuilding": Domain.TRANSPORT,
    "Technology, Industry, Crafts & Trades": Domain.TECHNOLOGY,
    "Telecommunications": Domain.TECHNOLOGY,
    "Textile & Leather Industry": Domain.TEXTILES,
    "Transportation & Traffic": Domain.TRANSPORT,
    "Typographic, Graphic & Reprographic Industries": Domain.MEDIA,
}


def parse_open_data_euskadi(
    path: Path, source_language: Language, target_language: Language
) -> Iterator[TermPair]:
    for row in json.loads(path.read_text(encoding="utf-8")):
        headword, translation, pos_label, domain_list = row.split(" :_: ")
        pos = PARTS_OF_SPEECH[pos_label]
        yield TermPair(
            Lexeme(source_language, headword.strip(), pos),
            Lexeme(target_language, translation.strip(), pos),
            Source.OPEN_DATA_EUSKADI,
            domain=parse_domain(domain_list),
        )


def parse_domain(domain_list: str) -> Domain | None:
    """Return the first domain of `[label; label]`, or None if the pair is also in general use."""
    labels = domain_list.strip("[]").split("; ")
    if GENERAL_LABEL in labels:
        return None
    return next((DOMAINS[label] for label in labels if label in DOMAINS), None)
