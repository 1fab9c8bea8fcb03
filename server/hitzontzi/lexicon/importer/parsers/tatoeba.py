"""Parses Tatoeba's `language<TAB>language<TAB>text<TAB>text` lines."""

from collections.abc import Iterator
from pathlib import Path

from hitzontzi.lexicon.content import Source
from hitzontzi.lexicon.importer.records import ParallelSentence
from hitzontzi.lexicon.languages import Language

LANGUAGES: dict[str, Language] = {"eus": "eu", "spa": "es", "fra": "fr", "eng": "en"}


def parse_tatoeba(path: Path) -> Iterator[ParallelSentence]:
    for line in path.read_text(encoding="utf-8").splitlines():
        first_code, second_code, first_text, second_text = line.split("\t")
        texts = {LANGUAGES[first_code]: first_text, LANGUAGES[second_code]: second_text}
        yield ParallelSentence(texts, Source.TATOEBA)
