"""The lexicon tables. Only the importer writes to them."""

from datetime import datetime
from typing import Annotated, Any

from sqlalchemy import DateTime, Index, Text, func
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from hitzontzi.database import Base

# The "C" collation compares bytes, so a B-tree index also serves prefix searches.
KeyColumn = Annotated[str, mapped_column(Text(collation="C"))]


class Entry(Base):
    """One headword in one direction, with its result precomputed."""

    __tablename__ = "lexicon_entries"
    __table_args__ = (Index(None, "direction", "unaccented_key"),)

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
    analyses: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)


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
