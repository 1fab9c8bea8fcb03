"""Reads the lemmatizer's text tables."""

from pathlib import Path


def read_table_rows(path: Path) -> list[list[str]]:
    """Return the whitespace-separated cells of each line that is neither empty nor a comment."""
    lines = path.read_text(encoding="utf-8").splitlines()
    return [line.split() for line in lines if line and not line.startswith("#")]
