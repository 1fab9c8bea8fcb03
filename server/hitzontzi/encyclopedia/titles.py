"""MediaWiki's rules for page titles."""

import re
import unicodedata
from urllib.parse import quote

from hitzontzi.lexicon.normalization import create_key, remove_diacritics

MAX_TITLE_BYTES = 255

# Soft hyphens, zero-width spaces and direction marks. Joiners are legal in a title.
PASTED_FORMAT_CHARACTERS = re.compile("[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
ILLEGAL_TITLE_PATTERN = re.compile(r"[<>\[\]{}|\x00-\x1f\x7f]|%[0-9A-Fa-f]{2}|(^|/)\.\.?(/|$)")

# Txikipedia (children's articles) and Zerrenda (lists) hold articles, so they are not listed.
BASQUE_NAMESPACES = (
    "atari|berezi|eztabaida|fitxategi|irudi|kategoria|laguntza|lankide|modulu|txantiloi"
    "|wikiproiektu"
)
CANONICAL_NAMESPACES = (
    "category|file|help|image|media|mediawiki|module|portal|project|special|talk|template|user"
    "|wikipedia"
)
NON_ARTICLE_PREFIX = re.compile(
    rf"({BASQUE_NAMESPACES}|{CANONICAL_NAMESPACES}|\w+ (eztabaida|talk)):", re.IGNORECASE
)


def normalize_title(text: str) -> str:
    """Remove the fragment, and collapse underscores and whitespace. Case is kept."""
    title = PASTED_FORMAT_CHARACTERS.sub("", text).partition("#")[0].replace("_", " ")
    return " ".join(unicodedata.normalize("NFC", title).split())


def encode_title(title: str) -> str:
    """Return the title as one URL path segment."""
    return quote(title.replace(" ", "_"), safe="")


def fold_title(title: str) -> str:
    """Return a key that is equal for titles that differ only in case and diacritics."""
    return remove_diacritics(create_key(title))


def is_legal_title(title: str) -> bool:
    return not ILLEGAL_TITLE_PATTERN.search(title)


def is_article_title(title: str) -> bool:
    return bool(title) and not NON_ARTICLE_PREFIX.match(title)
