"""Converts Parsoid HTML into the small HTML vocabulary that the app renders."""
