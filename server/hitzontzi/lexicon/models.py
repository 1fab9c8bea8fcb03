"""The lexicon tables. Only the importer writes to them."""

from datetime import datetime
from typing import Annotated, Any

from sqlalchemy import DateTime, Index, Text, false, func, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from hitzontzi.database import Base

# The "C" collation compares bytes, so a B-tree index also serves prefix searches.
KeyColumn = Annotated[str, mapped_column(Text(collation="C"))]

# A prefix of these lengths matches thousands of headwords, too many to sort per request, so each
# length has an index in completion order.
INDEXED_PREFIX_LENGTHS = (1, 2, 3)


def create_prefix_index(prefix_length: int) -> Index:
    return Index(
        f"ix_lexicon_entries_prefix_{prefix_length}",
        "direction",
        text(f'"left"(unaccented_key, {prefix_length})'),
        text("frequency DESC"),
        "key",
    )


class Entry(Base):
    """One headword in one direction, with its result precomputed."""

    __tablename__ = "lexicon_entries"
    __table_args__ = (
        Index(
            None, "direction", "unaccented_key", postgresql_include=["frequency", "key", "headword"]
        ),
        *map(create_prefix_index, INDEXED_PREFIX_LENGTHS),
    )

    direction: Mapped[KeyColumn] = mapped_column(primary_key=True)
    key: Mapped[KeyColumn] = mapped_column(primary_key=True)
    unaccented_key: Mapped[KeyColumn]
    headword: Mapped[str] = mapped_column(Text)
    # Occurrences of the headword and its inflected forms per million words; 0 if unknown.
    frequency: Mapped[float]
    parts_of_speech: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # SynonymContent for SYNONYM_DIRECTION, DictionaryContent for the other directions.
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)


class InflectedForm(Base):
    """A Basque form that Wiktionary lists for a headword."""

    __tablename__ = "inflected_forms"

    key: Mapped[KeyColumn] = mapped_column(primary_key=True)
    lemma_key: Mapped[KeyColumn] = mapped_column(primary_key=True)
    # Analysis documents; empty if Wiktionary lists the form without describing it.
    analyses: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # A finite form takes subordinating affixes, which Wiktionary does not list.
    is_finite_verb: Mapped[bool] = mapped_column(server_default=false())


class TranslationMemoryEntry(Base):
    """A sentence with a known translation between Spanish and Basque."""

    __tablename__ = "translation_memory"

    direction: Mapped[KeyColumn] = mapped_column(primary_key=True)
    sentence_key: Mapped[KeyColumn] = mapped_column(primary_key=True)
    translation: Mapped[str] = mapped_column(Text)
    source: Mapped[str] = mapped_column(Text)


class LexiconImport(Base):
    """The import that produced the current tables."""

    __tablename__ = "lexicon_imports"

    imported_at: Mapped[datetime] = mapped_column(
        DateTime(timezone=True), primary_key=True, server_default=func.now()
    )
    has_external_sources: Mapped[bool]
