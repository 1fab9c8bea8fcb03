"""Reads numeric attributes, which editors can set to any text."""

import re

from lxml.html import HtmlElement

LEADING_INTEGER = re.compile(r"\s*([0-9]{1,6})")


def get_integer_attribute(element: HtmlElement, name: str) -> int:
    """Return the leading integer of the attribute, as a browser does, or 0 if it has none."""
    match = LEADING_INTEGER.match(element.get(name, ""))
    return int(match[1]) if match else 0
