"""The conversion of one Parsoid document."""

from urllib.parse import urljoin

from lxml import etree, html
from lxml.html import HtmlElement

from hitzontzi.encyclopedia.conversion.blocks import render_blocks
from hitzontzi.encyclopedia.conversion.cleanup import clean_body
from hitzontzi.encyclopedia.conversion.images import extract_lead_image_url, normalize_images
from hitzontzi.encyclopedia.conversion.infobox import render_infobox
from hitzontzi.encyclopedia.conversion.inline import HEADING_TAGS
from hitzontzi.encyclopedia.conversion.links import (
    expose_redirect_target,
    get_article_path,
    rewrite_links,
)
from hitzontzi.encyclopedia.conversion.sanitizer import sanitize_blocks
from hitzontzi.encyclopedia.schemas import ArticlePayload, ArticleSection
from hitzontzi.encyclopedia.titles import normalize_title

FACTS_HEADING = "Datu nagusiak"


class InvalidDocumentError(ValueError):
    """The input is not a Parsoid document."""


def convert_article(parsoid_html: bytes, site_url: str) -> ArticlePayload:
    document = parse_document(parsoid_html)
    title = normalize_title(document.findtext("head/title", ""))
    lead = document.find("body/section[@data-mw-section-id='0']")
    if not title or lead is None:
        raise InvalidDocumentError("the document has no title or no lead section")
    is_disambiguation = document.find(".//meta[@property='mw:PageProp/disambiguation']") is not None

    body = document.findall("body")[0]
    expose_redirect_target(body)
    clean_body(body)
    rewrite_links(body, site_url, title)
    normalize_images(body)

    if is_disambiguation:
        # The reader has to choose a link, so none is hidden in a collapsed section.
        image_url, sections, lead_blocks = None, [], render_blocks(body)
    else:
        image_url = extract_lead_image_url(lead)
        sections = [extract_facts(lead), *extract_sections(body)]
        lead_blocks = move_paragraph_first(render_blocks(body))
    return ArticlePayload(
        title=title,
        extract_html=sanitize_blocks(lead_blocks),
        image_url=image_url,
        sections=[section for section in sections if section.html],
        url=urljoin(site_url, get_article_path(title)),
    )


def parse_document(parsoid_html: bytes) -> HtmlElement:
    parser = html.HTMLParser(encoding="utf-8", remove_comments=True, remove_pis=True)
    try:
        return html.document_fromstring(parsoid_html, parser)
    except etree.ParserError:
        raise InvalidDocumentError("the document is empty") from None


def extract_facts(lead: HtmlElement) -> ArticleSection:
    """Move the infoboxes of `lead` into a section, so that the article starts with its text."""
    blocks = []
    while (infobox := lead.find(".//aside")) is not None:
        blocks += render_infobox(infobox)
        infobox.drop_tree()
    return ArticleSection(heading=FACTS_HEADING, html=sanitize_blocks(blocks))


def extract_sections(body: HtmlElement) -> list[ArticleSection]:
    """Remove the top-level sections that have a heading from `body`, and convert them."""
    sections = []
    for element in body.findall("section"):
        heading = next(element.iterchildren(*HEADING_TAGS), None)
        if heading is not None and (heading_text := " ".join(heading.text_content().split())):
            heading.drop_tree()
            section_html = sanitize_blocks(render_blocks(element))
            sections.append(ArticleSection(heading=heading_text, html=section_html))
            element.clear()
    return sections


def move_paragraph_first(blocks: list[str]) -> list[str]:
    """Move the notes, figures and tables that precede the first paragraph to the end."""
    index = next((index for index, block in enumerate(blocks) if block.startswith("<p>")), 0)
    return blocks[index:] + blocks[:index]
