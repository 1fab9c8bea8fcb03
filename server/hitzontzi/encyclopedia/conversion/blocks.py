"""Renders content as a flat sequence of paragraphs, headings, lists, figures and tables."""

from collections.abc import Iterator
from html import escape

from lxml.html import HtmlElement

from hitzontzi.encyclopedia.conversion.attributes import get_integer_attribute
from hitzontzi.encyclopedia.conversion.infobox import render_infobox
from hitzontzi.encyclopedia.conversion.inline import (
    BLOCK_TAGS,
    HEADING_TAGS,
    STRUCTURE_TAGS,
    join_lines,
    render_element,
    render_figure,
    render_inline,
    render_text,
    wrap_content,
)
from hitzontzi.encyclopedia.conversion.tables import (
    batch_rows,
    get_rows,
    is_layout_table,
    render_table,
)


def render_blocks(parent: HtmlElement) -> list[str]:
    """Render the content of `parent`. Containers are flattened and empty blocks are omitted."""
    if is_display_formula(parent):
        return [wrap_content("p", render_inline(parent), 'class="formula"')]
    blocks = []
    for part in split_content(parent, BLOCK_TAGS):
        blocks += [wrap_content("p", part)] if isinstance(part, str) else render_block(part)
    return [block for block in blocks if block]


def split_content(parent: HtmlElement, tags: frozenset[str]) -> Iterator[str | HtmlElement]:
    """Yield the children whose tag is in `tags`, and the rendered text between them."""
    fragments = [render_text(parent.text)]
    for child in parent:
        if child.tag in tags:
            yield join_lines("".join(fragments))
            yield child
            fragments = []
        else:
            fragments.append(render_element(child))
        fragments.append(render_text(child.tail))
    yield join_lines("".join(fragments))


def render_block(element: HtmlElement) -> list[str]:
    if element.get("role") == "note" or element.tag == "figcaption":
        return [wrap_content("p", render_inline(element), 'class="note"')]
    match element.tag:
        case tag if tag in HEADING_TAGS:
            level = "h3" if tag in ("h1", "h2", "h3") else "h4"
            return [wrap_content(level, render_inline(element))]
        case "section":
            blocks = render_blocks(element)
            return [] if all(block.startswith(("<h3>", "<h4>")) for block in blocks) else blocks
        case "figure" | "img":
            return [render_figure(element)]
        case "aside":
            return render_infobox(element)
        case "table" if is_layout_table(element):
            cells = element.findall("caption") + [cell for row in get_rows(element) for cell in row]
            return [block for cell in cells for block in render_blocks(cell)]
        case "table":
            return render_table(element)
        case "ul" | "ol":
            return render_list(element)
        case "dt":
            return [wrap_content("p", wrap_content("b", render_inline(element)))]
        case "blockquote":
            return [wrap_content("blockquote", render_inline(element))]
        case "pre":
            return [wrap_content("pre", escape(element.text_content().strip("\n")))]
    return render_blocks(element)


def render_list(element: HtmlElement) -> list[str]:
    batches = batch_rows([item_html for item in element if (item_html := render_list_item(item))])
    if element.tag == "ul":
        return [f"<ul>{items_html}</ul>" for _, items_html in batches]
    start = get_integer_attribute(element, "start") or 1
    return [f'<ol start="{start + index}">{items_html}</ol>' for index, items_html in batches]


def render_list_item(item: HtmlElement) -> str:
    parts = split_content(item, STRUCTURE_TAGS)
    fragments = (part if isinstance(part, str) else "".join(render_block(part)) for part in parts)
    return wrap_content("li", "".join(fragments))


def is_display_formula(element: HtmlElement) -> bool:
    """Test whether `element` holds one formula and otherwise only punctuation."""
    if len(element) != 1 or element[0].tag != "math":
        return False
    surrounding_text = (element.text or "") + (element[0].tail or "")
    return not any(character.isalnum() for character in surrounding_text)
