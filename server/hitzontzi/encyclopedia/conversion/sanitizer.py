"""The allowlist that all article HTML passes before it leaves the server."""

import nh3

TEXT_TAGS = {"a", "b", "br", "code", "i", "s", "sub", "sup"}
BLOCK_TAGS = {"blockquote", "figcaption", "figure", "h3", "h4", "img", "p", "pre"}
LIST_TAGS = {"dd", "dl", "dt", "li", "ol", "ul"}
TABLE_TAGS = {"caption", "table", "td", "th", "tr"}

CLEANER = nh3.Cleaner(
    tags=TEXT_TAGS | BLOCK_TAGS | LIST_TAGS | TABLE_TAGS,
    attributes={
        "*": set(),
        "a": {"href"},
        "img": {"alt", "height", "src", "width"},
        "ol": {"start"},
        "td": {"colspan"},
        "th": {"colspan"},
    },
    allowed_classes={"p": {"formula", "note"}},
    url_schemes={"http", "https"},
    link_rel=None,
)


def sanitize_blocks(blocks: list[str]) -> str:
    return CLEANER.clean("".join(blocks))
