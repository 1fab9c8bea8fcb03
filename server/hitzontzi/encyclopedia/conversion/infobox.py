"""Renders an infobox as lists of labelled facts."""

from dataclasses import dataclass, field

from lxml import etree
from lxml.html import HtmlElement

from hitzontzi.encyclopedia.conversion.inline import render_inline, wrap_content

LABEL_DECORATION = " •·-–:"


@dataclass
class FactGroup:
    heading: str
    facts: list[tuple[str, str]] = field(default_factory=list)
    unlabelled_values: list[str] = field(default_factory=list)


def render_infobox(infobox: HtmlElement) -> list[str]:
    """Omit the title, the images and their captions: the article already has a header."""
    groups = [FactGroup(heading="")]
    for row_index, cells in enumerate(find_rows(infobox)):
        if not cells or cells[0].find(".//img") is not None:
            continue
        for cell in cells:
            etree.strip_elements(cell, "figure", "img", with_tail=False)
        match [content for cell in cells if (content := render_inline(cell))]:
            case [label, *values] if values:
                # The label column is narrow, so a label must be able to wrap.
                label = label.replace("\u00a0", " ").strip(LABEL_DECORATION)
                groups[-1].facts.append((label, " · ".join(values)))
            case [heading] if len(cells) == 1 and cells[0].tag != "td" and row_index > 0:
                groups.append(FactGroup(heading))
            case [value] if len(cells) == 1 and groups[-1].heading:
                groups[-1].unlabelled_values.append(value)
    return [block for group in groups for block in render_group(group) if block]


def find_rows(parent: HtmlElement) -> list[list[HtmlElement]]:
    """Return the cells of each row. A row that only wraps a table gives that table's rows."""
    rows = []
    for child in parent:
        if child.tag == "caption":
            rows.append([child])
        elif child.tag == "tr" and (len(child) > 1 or child.find(".//tr") is None):
            rows.append(list(child))
        else:
            rows += find_rows(child)
    return rows


def render_group(group: FactGroup) -> list[str]:
    if not (group.facts or group.unlabelled_values):
        return []
    facts_html = "".join(f"<dt>{label}</dt><dd>{value}</dd>" for label, value in group.facts)
    return [
        wrap_content("h4", group.heading),
        wrap_content("dl", facts_html),
        *(wrap_content("p", value, 'class="note"') for value in group.unlabelled_values),
    ]
