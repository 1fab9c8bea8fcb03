"""Compares the core vocabulary's Basque-Spanish pairs with the external sources."""

from itertools import product

from hitzontzi.lexicon.importer.records import Concept, SourceData
from hitzontzi.lexicon.normalization import create_key


def check_core_pairs(data: SourceData) -> dict[tuple[str, str], bool]:
    """Map each core pair to whether an external dictionary or synset contains it too."""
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
