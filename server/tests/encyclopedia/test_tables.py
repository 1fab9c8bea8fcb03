import pytest
from lxml import html

from tests.encyclopedia.parsoid import (
    convert_html,
    convert_sections,
    create_image,
    create_template_attributes,
)

FACT_ROW = "<tr><th>Ibaia</th><td>Arga</td></tr>"
FACT_LIST = "<dl><dt>Ibaia</dt><dd>Arga</dd></dl>"
TEMPLATE_START = f"<span {create_template_attributes('Hiri infotaula')}></span>"


def convert_rows(*rows):
    source = "<table>" + "".join(f"<tr>{row}</tr>" for row in rows) + "</table>"
    table = html.fromstring(convert_html(source))
    return [[cell.text_content() for cell in row] for row in table.iter("tr")]


def convert_infobox(rows):
    return convert_sections(f'<table class="infobox">{rows}</table>').sections[0].html


def test_row_span_is_repeated_in_each_row():
    rows = convert_rows('<td>a</td><td rowspan="2">b</td><td>c</td>', "<td>d</td><td>e</td>")

    assert rows == [["a", "b", "c"], ["d", "b", "e"]]


def test_row_span_stays_in_its_column_after_a_short_row():
    rows = convert_rows('<td>a</td><td>b</td><td rowspan="999999">c</td>', "<td>d</td>")

    assert rows == [["a", "b", "c"], ["d", "", "c"]]


def test_empty_rows_and_columns_are_omitted():
    rows = convert_rows(
        "<th></th><th>a</th><th>b</th>", "<td></td>", "<td></td><td>1</td><td></td>"
    )

    assert rows == [["a", "b"], ["1", ""]]


def test_column_span_is_limited_to_the_width_of_the_table():
    table = '<table><tr><th colspan="99;">a</th></tr><tr><td>b</td><td>c</td></tr></table>'

    assert '<th colspan="2">a</th>' in convert_html(table)


def test_long_table_is_split_and_repeats_its_header():
    header_row = "<tr><th>a</th><th>b</th></tr>"

    tables = html.fragments_fromstring(convert_html(f"<table>{header_row}{FACT_ROW * 41}</table>"))

    assert [table.text_content() for table in tables] == ["ab" + "IbaiaArga" * 40, "abIbaiaArga"]


def test_layout_table_is_replaced_by_its_content():
    table = "<table><tr><td><ul><li>a</li></ul></td><td>b</td></tr></table>"

    assert convert_html(table) == "<ul><li>a</li></ul><p>b</p>"


@pytest.mark.parametrize(
    "infobox",
    [
        f'<table class="infobox vcard">{FACT_ROW}</table>',
        f'<table class="infotaula"><tr><td><table>{FACT_ROW}</table></td></tr></table>',
        f'<div class="infobox_v3"><table>{FACT_ROW}</table></div>',
        f'{TEMPLATE_START}<table about="#mwt1">{FACT_ROW}</table>',
        '<table class="infobox"><tr><td>• Ibaia:</td><td>Arga</td></tr></table>',
    ],
)
def test_infobox_moves_from_the_lead_to_a_fact_list(infobox):
    article = convert_sections(f"{infobox}<p>A</p>")

    assert (article.extract_html, article.sections[0].html) == ("<p>A</p>", FACT_LIST)


def test_fact_list_omits_the_title_and_the_image_captions():
    rows = f"<tr><th>Proba</th></tr><tr><td>{create_image()}Bandera</td><td>Armarria</td></tr>"

    assert convert_infobox(rows + FACT_ROW) == FACT_LIST


def test_fact_keeps_the_text_beside_an_image():
    assert convert_infobox(f"<tr><th>Ibaia</th><td>{create_image()} Arga</td></tr>") == FACT_LIST


def test_fact_list_keeps_only_the_headings_that_have_facts():
    rows = f"{FACT_ROW}<tr><th>Mapa</th></tr><tr><th>Geografia</th></tr>{FACT_ROW}"

    assert convert_infobox(rows) == f"{FACT_LIST}<h4>Geografia</h4>{FACT_LIST}"
