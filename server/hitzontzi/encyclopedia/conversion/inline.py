"""Renders content as running text, in which nested blocks become lines."""

import re
from html import escape

from lxml.html import HtmlElement

from hitzontzi.encyclopedia.conversion.attributes import get_integer_attribute
from hitzontzi.encyclopedia.conversion.formulas import render_formula
from hitzontzi.encyclopedia.conversion.scripts import render_script

HEADING_TAGS = frozenset({"h1", "h2", "h3", "h4", "h5", "h6"})
STRUCTURE_TAGS = frozenset({"aside", "dl", "figure", "img", "ol", "pre", "table", "ul"})
TEXT_BLOCK_TAGS = {"blockquote", "center", "dd", "div", "dt", "figcaption", "li", "p", "section"}
BLOCK_TAGS = HEADING_TAGS | STRUCTURE_TAGS | TEXT_BLOCK_TAGS | {"caption", "hr", "tr"}
FORMATTING_TAGS = {
    **dict.fromkeys(("b", "strong"), "b"),
    **dict.fromkeys(("i", "dfn", "em", "var"), "i"),
    **dict.fromkeys(("code", "kbd", "samp", "tt"), "code"),
    **dict.fromkeys(("s", "del"), "s"),
}
SOURCE_WHITESPACE = re.compile(r"[ \t\r\n\f]+")


def render_inline(parent: HtmlElement) -> str:
    """Render the content of `parent`, without its own tag."""
    return join_lines(render_children(parent))


def join_lines(fragment: str) -> str:
    """Replace each run of the newlines that render_element emits with one <br>."""
    return "<br>".join(filter(None, (line.strip() for line in fragment.split("\n"))))


def render_text(text: str | None) -> str:
    return escape(SOURCE_WHITESPACE.sub(" ", text), quote=False) if text else ""


def render_children(parent: HtmlElement) -> str:
    children = [render_element(child) + render_text(child.tail) for child in parent]
    return render_text(parent.text) + "".join(children)


def render_element(element: HtmlElement) -> str:
    tag = str(element.tag)
    if tag == "math":
        return render_formula(element)
    if tag in ("figure", "img"):
        return render_figure(element)

    content = render_children(element)
    if tag in BLOCK_TAGS or tag == "br":
        return f"\n{content}\n"
    if tag in ("td", "th"):
        return f"{content} "
    if not content.strip():
        return content
    if tag == "a":
        return f'<a href="{escape(element.attrib["href"])}">{content}</a>'
    if tag == "q":
        return f"«{content}»"
    if tag in ("sub", "sup"):
        return render_script(tag, content)
    if tag in FORMATTING_TAGS:
        return f"<{FORMATTING_TAGS[tag]}>{content}</{FORMATTING_TAGS[tag]}>"
    return content


def render_figure(element: HtmlElement) -> str:
    """Render a <figure> or an <img>. A figure whose image was removed gives an empty string."""
    image = next(element.iter("img"), None)
    if image is None:
        return ""
    caption = element.find(".//figcaption")
    caption_html = "" if caption is None else wrap_content("figcaption", render_inline(caption))
    return (
        f'<figure><img src="{escape(image.attrib["src"])}" alt="{escape(image.get("alt", ""))}"'
        f' width="{get_integer_attribute(image, "width")}"'
        f' height="{get_integer_attribute(image, "height")}">{caption_html}</figure>'
    )


def wrap_content(tag: str, content_html: str, attributes: str = "") -> str:
    """Return an element with this content, or an empty string if there is no content."""
    start_tag = f"{tag} {attributes}".rstrip()
    return f"<{start_tag}>{content_html}</{tag}>" if content_html else ""
