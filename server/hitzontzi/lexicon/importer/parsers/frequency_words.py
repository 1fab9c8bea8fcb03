"""Parses FrequencyWords' `form count` lines."""

from collections.abc import Iterator
from pathlib import Path


def parse_frequency_words(path: Path) -> Iterator[tuple[str, int]]:
    for line in path.read_text(encoding="utf-8").splitlines():
        form, count = line.split(" ")
        yield form, int(count)
