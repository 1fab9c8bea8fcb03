"""Renders a data table without row spans, so that the app can lay out each row on its own."""

from collections import Counter
from dataclasses import dataclass, replace
from itertools import takewhile

from lxml.html import HtmlElement

from hitzontzi.encyclopedia.conversion.attributes import get_integer_attribute
from hitzontzi.encyclopedia.conversion.inline import render_inline, wrap_content

# The app renders block by block, so a longer table or list is split.
MAX_ROWS_PER_BLOCK = 40
MAX_COLUMN_SPAN = 100
# A longer cell appears only in the first row that it spans.
MAX_REPEATED_CELL_LENGTH = 200


@dataclass(frozen=True)
class Cell:
    tag: str
    html: str
    columns: range


def get_rows(table: HtmlElement) -> list[list[HtmlElement]]:
    """Return the cells of each row, without the rows of nested tables."""
    rows = table.xpath("tr | thead/tr | tbody/tr | tfoot/tr")
    return [list(row.iterchildren("td", "th")) for row in rows]


def is_layout_table(table: HtmlElement) -> bool:
    """Test whether the table only positions other blocks, such as the columns of a list."""
    rows = get_rows(table)
    if table.get("role") == "presentation" or all(len(row) <= 1 for row in rows):
        return True
    if any(cell.tag == "th" for row in rows for cell in row):
        return False
    return len(rows) == 1 or table.find(".//table") is not None


def render_table(table: HtmlElement) -> list[str]:
    """Render one <table> per MAX_ROWS_PER_BLOCK rows, each with the header row."""
    rows = [row for row in position_cells(get_rows(table)) if any(cell.html for cell in row)]
    # Columns that held only colour swatches or icons are empty by now, and are omitted.
    used_columns = sorted({cell.columns.start for row in rows for cell in row if cell.html})
    rows_html = [f"<tr>{render_cells(row, used_columns)}</tr>" for row in rows]
    has_header = len(rows) > 1 and all(cell.tag == "th" for cell in rows[0])
    header_html = rows_html.pop(0) if has_header else ""
    caption = table.find("caption")
    caption_html = "" if caption is None else wrap_content("caption", render_inline(caption))
    return [
        f"<table>{caption_html if index == 0 else ''}{header_html}{batch_html}</table>"
        for index, batch_html in batch_rows(rows_html)
    ]


def batch_rows(rows_html: list[str]) -> list[tuple[int, str]]:
    """Return the index of the first row and the joined HTML of each batch."""
    return [
        (index, "".join(rows_html[index : index + MAX_ROWS_PER_BLOCK]))
        for index in range(0, len(rows_html), MAX_ROWS_PER_BLOCK)
    ]


def position_cells(source_rows: list[list[HtmlElement]]) -> list[list[Cell]]:
    """Assign columns to each cell, and copy a cell into every row that it spans."""
    rows: list[list[Cell]] = [[] for _ in source_rows]
    for row_index, elements in enumerate(source_rows):
        occupied_columns = {column for cell in rows[row_index] for column in cell.columns}
        column = 0
        for element in elements:
            while column in occupied_columns:
                column += 1
            column_span = min(get_integer_attribute(element, "colspan") or 1, MAX_COLUMN_SPAN)
            row_span = get_integer_attribute(element, "rowspan") or 1
            columns = range(column, column + column_span)
            cell = Cell(str(element.tag), render_inline(element), columns)
            rows[row_index].append(cell)
            copy = cell if len(cell.html) <= MAX_REPEATED_CELL_LENGTH else replace(cell, html="")
            for spanned_row in rows[row_index + 1 : row_index + row_span]:
                spanned_row.append(copy)
            column = columns.stop
    return rows


def render_cells(row: list[Cell], used_columns: list[int]) -> str:
    cells_by_column = {column: cell for cell in row for column in cell.columns}
    last_column = max(cells_by_column)
    column_spans = Counter(
        cells_by_column.get(column) or Cell("td", "", range(column, column + 1))
        for column in takewhile(lambda column: column <= last_column, used_columns)
    )
    return "".join(
        f'<{cell.tag} colspan="{span}">{cell.html}</{cell.tag}>'
        if span > 1
        else f"<{cell.tag}>{cell.html}</{cell.tag}>"
        for cell, span in column_spans.items()
    )
