"""Builds the lexicon tables from the source files."""

from hitzontzi.lexicon.importer.pipeline import import_core_vocabulary, import_lexicon
from hitzontzi.lexicon.importer.source_files import SourceFileError

__all__ = ["SourceFileError", "import_core_vocabulary", "import_lexicon"]
