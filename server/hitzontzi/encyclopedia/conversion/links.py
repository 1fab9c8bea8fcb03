"""Rewrites each link as an article link, an external link or plain text."""

from urllib.parse import unquote, urlsplit

from lxml import etree
from lxml.html import HtmlElement

from hitzontzi.encyclopedia.titles import encode_title, is_article_title, normalize_title

ARTICLE_PATH_PREFIX = "/wiki/"


def get_article_path(title: str) -> str:
    return ARTICLE_PATH_PREFIX + encode_title(title)


def expose_redirect_target(body: HtmlElement) -> None:
    """Make the target of a redirect page a link. MediaWiki does not follow a double redirect."""
    for link in body.findall(".//link[@rel='mw:PageProp/redirect']"):
        link.tag = "a"
        link.text = normalize_title(unquote(link.get("href", "").removeprefix("./")))


def rewrite_links(body: HtmlElement, site_url: str, article_title: str) -> None:
    site_host = urlsplit(site_url).netloc
    own_path = get_article_path(article_title)
    for link in list(body.iter("a")):
        href = convert_href(link.get("href", ""), site_host)
        if href is None or href == own_path or next(link.iter("img"), None) is not None:
            link.tag = "span"
        else:
            link.set("href", href)
    etree.strip_tags(body, "span")


def convert_href(href: str, site_host: str) -> str | None:
    """Return an article path, an HTTP(S) URL on another host, or None for any other target."""
    if href.startswith("./"):
        return convert_page_reference(href.removeprefix("./"))
    try:
        url = urlsplit(href, scheme="https")
    except ValueError:
        return None
    if url.scheme not in ("http", "https"):
        return None
    if url.netloc not in ("", site_host):
        return url.geturl()
    return convert_page_reference(href.partition(ARTICLE_PATH_PREFIX)[2])


def convert_page_reference(reference: str) -> str | None:
    """Convert `Encoded_title?query#fragment`. A query marks a red link or another page action."""
    encoded_title, _, query = reference.partition("#")[0].partition("?")
    title = normalize_title(unquote(encoded_title))
    return get_article_path(title) if is_article_title(title) and not query else None
