"""Finds stored translations for sentences and for runs of consecutive sentences."""

from collections.abc import Iterator
from dataclasses import dataclass

from sqlalchemy import select

from hitzontzi.database import create_session
from hitzontzi.lexicon.languages import Direction
from hitzontzi.lexicon.models import TranslationMemoryEntry
from hitzontzi.lexicon.normalization import create_sentence_key

MAX_SENTENCES_PER_ENTRY = 8


@dataclass(frozen=True)
class Passage:
    """The sentences that one entry translates, or one sentence that has no entry."""

    text: str
    entry: TranslationMemoryEntry | None


def match_passages(lines: list[list[str]], direction: Direction) -> list[list[Passage]]:
    """Group the sentences of each line into passages, preferring the longest match."""
    keys = {
        create_sentence_key("".join(run))
        for sentences in lines
        for start_index in range(len(sentences))
        for run in list_runs(sentences, start_index)
    }
    query = select(TranslationMemoryEntry).where(
        TranslationMemoryEntry.direction == direction, TranslationMemoryEntry.sentence_key.in_(keys)
    )
    with create_session() as session:
        entries = {entry.sentence_key: entry for entry in session.scalars(query)}
    return [list(group_sentences(sentences, entries)) for sentences in lines]


def group_sentences(
    sentences: list[str], entries: dict[str, TranslationMemoryEntry]
) -> Iterator[Passage]:
    start_index = 0
    while start_index < len(sentences):
        for run in list_runs(sentences, start_index):
            text = "".join(run).strip()
            entry = entries.get(create_sentence_key(text))
            if entry or len(run) == 1:
                yield Passage(text, entry)
                start_index += len(run)
                break


def list_runs(sentences: list[str], start_index: int) -> list[list[str]]:
    """Return the runs of consecutive sentences that begin at `start_index`, longest first."""
    longest_run = sentences[start_index : start_index + MAX_SENTENCES_PER_ENTRY]
    return [longest_run[:length] for length in range(len(longest_run), 0, -1)]
