"""One parser per source file format."""
