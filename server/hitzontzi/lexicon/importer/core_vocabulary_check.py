"""Compares the core vocabulary's Basque-Spanish pairs with the external sources."""

from itertools import product
from pathlib import Path

from hitzontzi.config import Settings
from hitzontzi.lexicon.importer.cleaning import clean_source_data
from hitzontzi.lexicon.importer.records import Concept
from hitzontzi.lexicon.importer.source_data import read_source_data
from hitzontzi.lexicon.importer.source_files import get_source_files
from hitzontzi.lexicon.normalization import create_key


def check_core_pairs(
    settings: Settings, source_directory: Path | None
) -> dict[tuple[str, str], bool]:
    """Map each core pair to whether an external dictionary or synset contains it too."""
    data = read_source_data(get_source_files(source_directory))
    clean_source_data(data, settings)
    external_pairs = {*get_key_pairs(data.synsets)}
    for pair in data.pairs:
        terms = {lexeme.language: lexeme.term for lexeme in (pair.headword, pair.translation)}
        if terms.keys() == {"eu", "es"}:
            external_pairs.add((create_key(terms["eu"]), create_key(terms["es"])))
    return {pair: pair in external_pairs for pair in get_key_pairs(data.core_concepts)}


def get_key_pairs(concepts: list[Concept]) -> list[tuple[str, str]]:
    return [
        (create_key(basque.term), create_key(spanish.term))
        for concept in concepts
        for basque, spanish in product(concept.get_members("eu"), concept.get_members("es"))
    ]
