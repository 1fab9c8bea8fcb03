"""Splits the translator's input into sentences and words."""
