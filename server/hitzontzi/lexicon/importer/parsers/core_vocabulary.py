"""Parses the project's own vocabulary: a TSV file with one concept per row."""

import csv
from collections.abc import Iterator
from pathlib import Path
from typing import get_args

from hitzontzi.lexicon.content import PartOfSpeech, Source
from hitzontzi.lexicon.importer.records import Concept, Lexeme, ParallelSentence
from hitzontzi.lexicon.languages import Language

CORE_VOCABULARY_PATH = Path(__file__).parents[2] / "data" / "core-vocabulary.tsv"


def parse_core_vocabulary(path: Path) -> Iterator[Concept]:
    with path.open(encoding="utf-8", newline="") as file:
        reader = csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE)
        for row in reader:
            if None in row or not all(row.values()):
                raise ValueError(f"line {reader.line_num} must have one value in each column")
            pos = PartOfSpeech(row["pos"])
            texts = {language: row[f"example_{language}"] for language in get_args(Language)}
            yield Concept(
                Source.CORE_VOCABULARY,
                members={
                    language: [Lexeme(language, term, pos) for term in row[language].split("|")]
                    for language in get_args(Language)
                },
                examples=(ParallelSentence(texts, Source.CORE_VOCABULARY),),
            )
