"""Builds the lexicon tables from the source files."""
