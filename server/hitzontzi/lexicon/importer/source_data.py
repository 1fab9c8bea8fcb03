"""Runs the matching parser on each source file."""

from collections.abc import Callable, Iterable, Iterator
from itertools import chain
from pathlib import Path
from typing import TypeVar, get_args
from xml.etree.ElementTree import ParseError

from hitzontzi.lexicon.importer.inflected_forms import parse_inflected_forms
from hitzontzi.lexicon.importer.parsers.apertium import parse_apertium
from hitzontzi.lexicon.importer.parsers.core_vocabulary import (
    CORE_VOCABULARY_PATH,
    parse_core_vocabulary,
)
from hitzontzi.lexicon.importer.parsers.frequency_words import parse_frequency_words
from hitzontzi.lexicon.importer.parsers.open_data_euskadi import parse_open_data_euskadi
from hitzontzi.lexicon.importer.parsers.tatoeba import parse_tatoeba
from hitzontzi.lexicon.importer.parsers.wiktionary import create_sense_concept, parse_wiktionary
from hitzontzi.lexicon.importer.parsers.wordnet import create_synsets, parse_wordnet
from hitzontzi.lexicon.importer.records import Concept, SourceData
from hitzontzi.lexicon.importer.source_files import SourceFileError
from hitzontzi.lexicon.languages import Language

Record = TypeVar("Record")


def read_core_vocabulary() -> list[Concept]:
    return list(parse_file(CORE_VOCABULARY_PATH, parse_core_vocabulary))


def read_source_data(paths: list[Path]) -> SourceData:
    """Parse the core vocabulary and the external source files in `paths`."""

    def parse_files(
        pattern: str, parser: Callable[..., Iterable[Record]], *languages: Language
    ) -> Iterator[Record]:
        for path in paths:
            if path.match(pattern):
                yield from parse_file(path, parser, *languages)

    wiktionary_senses = list(parse_files("wiktionary-en/*.tsv", parse_wiktionary))
    return SourceData(
        core_concepts=read_core_vocabulary(),
        synsets=create_synsets(
            chain(
                parse_files("wn-*-eus.tab", parse_wordnet, "eu"),
                parse_files("wn-*-spa.tab", parse_wordnet, "es"),
                parse_files("wn-*-fra.tab", parse_wordnet, "fr"),
                parse_files("wn-*-eng.tab", parse_wordnet, "en"),
            )
        ),
        wiktionary_senses=[create_sense_concept(pairs) for pairs in wiktionary_senses],
        pairs=[
            *parse_files("eu-esp/*.json", parse_open_data_euskadi, "eu", "es"),
            *parse_files("esp-eu/*.json", parse_open_data_euskadi, "es", "eu"),
            *parse_files("*.eu-es.dix", parse_apertium, "eu", "es"),
            *parse_files("*.eu-en.dix", parse_apertium, "eu", "en"),
            *parse_files("*.fra-spa.dix", parse_apertium, "fr", "es"),
            *chain.from_iterable(wiktionary_senses),
        ],
        sentences=list(parse_files("tatoeba/data/*/*/*.txt", parse_tatoeba)),
        form_counts={
            language: dict(parse_files(f"{language}_50k.txt", parse_frequency_words))
            for language in get_args(Language)
        },
        inflected_forms=list(parse_files("wiktionary-en/*.tsv", parse_inflected_forms)),
    )


def parse_file(
    path: Path, parser: Callable[..., Iterable[Record]], *languages: Language
) -> Iterator[Record]:
    try:
        yield from parser(path, *languages)
    except (LookupError, ParseError, ValueError) as error:
        raise SourceFileError(f"{path} is corrupt: {type(error).__name__}: {error}") from error
