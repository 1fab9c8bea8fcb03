import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from lxml import html

from hitzontzi.encyclopedia.conversion.sanitizer import sanitize_blocks
from tests.encyclopedia.parsoid import (
    convert_html,
    convert_sections,
    create_image,
    create_template_attributes,
    get_thumbnail_url,
)


@pytest.mark.parametrize(
    "non_content",
    [
        '<sup class="mw-ref reference"><a href="./Proba#cite_note-1">[1]</a></sup>',
        '<div class="navbox">Nabigazioa</div>',
        '<div role="navigation">Nabigazioa</div>',
        '<table class="ambox"><tr><td>Oharra</td></tr></table>',
        '<span style="display: none">ezkutua</span>',
        "<style>p { color: red }</style><script>alert(1)</script>",
        f"<div {create_template_attributes('zirriborroa')}>Zirriborroa</div>",
        create_image(width=20),
        '<img src="https://images.invalid/a.png" width="250" height="250">',
    ],
)
def test_non_content_is_removed_and_the_text_after_it_is_kept(non_content):
    assert convert_html(f"<div>Bat{non_content} bi</div>") == "<p>Bat bi</p>"


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ('<p style="color:red"><font color="red">A</font> <em>b</em></p>', "<p>A <i>b</i></p>"),
        ("<div>A<div><p>B</p></div>C</div>", "<p>A</p><p>B</p><p>C</p>"),
        ("<p>1 &lt; 2 &amp; &lt;b&gt;</p>", "<p>1 &lt; 2 &amp; &lt;b&gt;</p>"),
        ('<div class="hatnote noprint">Ikus</div>', '<p class="note">Ikus</p>'),
        (
            "<ul><li>A\n<ol><li>B</li></ol></li><li></li></ul>",
            '<ul><li>A<ol start="1"><li>B</li></ol></li></ul>',
        ),
        ("<dl><dt>A</dt><dd>B</dd></dl>", "<p><b>A</b></p><p>B</p>"),
        ("<pre>a &lt; b\n  <span>c</span></pre>", "<pre>a &lt; b\n  c</pre>"),
        (
            "<p>km<sup>2</sup>, H<sub>2</sub>O, V<sub>max</sub></p>",
            "<p>km², H₂O, V<sub>max</sub></p>",
        ),
    ],
)
def test_markup_is_reduced_to_the_vocabulary_of_the_app(source, expected):
    assert convert_html(source) == expected


@pytest.mark.parametrize(
    ("href", "expected_href"),
    [
        ("./Nor_da%3F", "/wiki/Nor_da%3F"),
        ("./AC/DC#Diskak", "/wiki/AC%2FDC"),
        ("./C++", "/wiki/C%2B%2B"),
        ("./100%25", "/wiki/100%25"),
        ("./Iruñea", "/wiki/Iru%C3%B1ea"),
        ("./2001:_Odisea", "/wiki/2001%3A_Odisea"),
        ("./Txikipedia:Katu", "/wiki/Txikipedia%3AKatu"),
        ("https://eu.wikipedia.org/wiki/Bilbo", "/wiki/Bilbo"),
        ("//example.org/a?b=1", "https://example.org/a?b=1"),
    ],
)
def test_link_target_is_rewritten(href, expected_href):
    assert convert_html(f'<a href="{href}">A</a>') == f'<p><a href="{expected_href}">A</a></p>'


@pytest.mark.parametrize(
    "href",
    [
        "./Falta?action=edit&amp;redlink=1",
        "./Kategoria:Hiriak",
        "./Lankide_eztabaida:A",
        "./Special:BookSources/1",
        "./Proba#Historia",
        "#cite_note-1",
        "//eu.wikipedia.org/w/index.php?title=A&amp;action=edit",
        "javascript:alert(1)",
        "https://[invalid",
    ],
)
def test_link_without_another_article_or_web_page_is_plain_text(href):
    assert convert_html(f'<a href="{href}">A</a>') == "<p>A</p>"


def test_long_list_is_split_with_continuous_numbering():
    assert convert_html(f"<ol>{'<li>A</li>' * 41}</ol>").endswith('<ol start="41"><li>A</li></ol>')


def test_subsection_stays_inside_its_section():
    subsection = '<section data-mw-section-id="2"><h3>Klima</h3><p>Epela.</p></section>'

    assert convert_html(subsection) == "<h3>Klima</h3><p>Epela.</p>"


def test_section_with_only_references_is_omitted():
    references = '<section><h3>Oharrak</h3><ol class="mw-references"><li>A</li></ol></section>'

    assert convert_sections("<p>A</p>", f"<h2>Erreferentziak</h2>{references}").sections == []


def test_lead_starts_with_its_first_paragraph():
    article = convert_sections('<div role="note">Ikus</div><p>A</p>')

    assert article.extract_html == '<p>A</p><p class="note">Ikus</p>'


def test_disambiguation_page_has_all_its_content_in_the_lead():
    lead = '<p>A</p><meta property="mw:PageProp/disambiguation"/>'

    article = convert_sections(lead, "<h2>Lekuak</h2><ul><li>B</li></ul>")

    assert article.extract_html == "<p>A</p><h3>Lekuak</h3><ul><li>B</li></ul>"
    assert article.sections == []


def test_target_of_a_double_redirect_is_a_link():
    article = convert_sections('<link rel="mw:PageProp/redirect" href="./Nor_da%3F"/>')

    assert article.extract_html == '<p><a href="/wiki/Nor_da%3F">Nor da?</a></p>'


@pytest.mark.parametrize(("file_width", "expected_width"), [(2000, 960), (700, 500)])
def test_lead_image_has_the_largest_available_width(file_width, expected_width):
    lead = create_image("Icon.png", width=80) + create_image("A.jpg", file_width=file_width)

    assert convert_sections(lead).image_url == get_thumbnail_url("A.jpg", expected_width)


def test_lead_image_is_not_repeated_in_the_text():
    lead = f"<figure>{create_image()}<figcaption>Argazkia</figcaption></figure><p>A</p>"

    assert convert_sections(lead).extract_html == "<p>A</p>"


@pytest.mark.parametrize(
    "template",
    [
        "<figure>{}<figcaption>Badia</figcaption></figure>",
        '<ul class="gallery"><li class="gallerybox">{}'
        '<div class="gallerytext">Badia</div></li></ul>',
    ],
)
def test_figure_keeps_its_size_and_caption(template):
    assert convert_html(template.format(create_image())) == (
        f'<figure><img src="{get_thumbnail_url("A.jpg", 500)}" alt="" width="250" height="250">'
        "<figcaption>Badia</figcaption></figure>"
    )


def test_sanitizer_removes_scripts_event_handlers_and_unsafe_urls():
    block = '<p onclick="a()" class="x"><a href="javascript:a()">A</a><script>a()</script></p>'

    assert sanitize_blocks([block]) == '<p class=""><a>A</a></p>'


TAGS = ["a", "aside", "div", "figure", "h2", "li", "math", "mfrac", "script", "section", "span"]
TAGS += ["sup", "table", "td", "th", "tr", "ul", "img"]
ATTRIBUTES = ["", 'onclick="a()"', 'href="javascript:a()"', 'class="infobox"', 'rowspan="9"']
START_TAGS = st.builds("<{} {}>".format, st.sampled_from(TAGS), st.sampled_from(ATTRIBUTES))
END_TAGS = st.sampled_from(TAGS).map("</{}>".format)


@settings(derandomize=True, deadline=None, max_examples=300)
@given(st.lists(START_TAGS | END_TAGS | st.just("a &lt;script&gt;"), max_size=40))
def test_malformed_markup_converts_to_inert_html(tokens):
    root = html.fragment_fromstring(convert_html("".join(tokens)), create_parent=True)

    assert root.xpath("//script | //@onclick | //@href") == []
