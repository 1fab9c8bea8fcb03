"""Renders the articles of articles.toml as Parsoid documents."""

import re
import tomllib
from pathlib import Path
from urllib.parse import quote

from jinja2 import Template

DIRECTORY = Path(__file__).parent
CONTENT = tomllib.loads((DIRECTORY / "articles.toml").read_text(encoding="utf-8"))
REDIRECTS: dict[str, str] = CONTENT["redirects"]
WIKI_LINK = re.compile(r"\[\[(?P<title>[^|\]]+)(\|(?P<label>[^\]]+))?\]\]")


def render_documents() -> dict[str, str]:
    """Return the Parsoid HTML of each article by title."""
    template = Template((DIRECTORY / "parsoid.html.jinja").read_text(encoding="utf-8"))
    return {
        title: WIKI_LINK.sub(render_link, template.render(title=title, **article))
        for title, article in CONTENT["articles"].items()
    }


def render_link(match: re.Match[str]) -> str:
    """Render [[title|label]]. A title that has no page gives a red link."""
    title, label = match["title"], match["label"] or match["title"]
    href = "./" + quote(title.replace(" ", "_"), safe="/:+()")
    if title in CONTENT["articles"] or title in REDIRECTS:
        return f'<a rel="mw:WikiLink" href="{href}">{label}</a>'
    return f'<a rel="mw:WikiLink" href="{href}?action=edit&amp;redlink=1" class="new">{label}</a>'
