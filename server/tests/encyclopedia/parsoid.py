"""Builds Parsoid documents for tests."""

import json

from hitzontzi.encyclopedia.conversion.article import convert_article

THUMBNAIL_DIRECTORY = "//thumb.wikimedia.org/wikipedia/commons/thumb/a/ab"


def create_document(lead, *sections):
    body = "".join(
        f'<section data-mw-section-id="{index}">{content}</section>'
        for index, content in enumerate([lead, *sections])
    )
    return f"<!DOCTYPE html><html><head><title>Proba</title></head><body>{body}</body></html>"


def convert_sections(lead, *sections):
    return convert_article(create_document(lead, *sections).encode(), "https://eu.wikipedia.org/")


def convert_html(html):
    """Convert `html` as the content of a section."""
    sections = convert_sections("", f"<h2>Atala</h2>{html}").sections
    return sections[0].html if sections else ""


def create_template_attributes(template_name):
    data = json.dumps({"parts": [{"template": {"target": {"wt": template_name}}}]})
    return f"about='#mwt1' typeof='mw:Transclusion' data-mw='{data}'"


def create_image(file_name="A.jpg", width=250, file_width=2000):
    directory = f"{THUMBNAIL_DIRECTORY}/{file_name}"
    return (
        f'<a href="./Fitxategi:{file_name}"><img src="{directory}/250px-{file_name}"'
        f' srcset="{directory}/330px-{file_name} 1.5x, {directory}/500px-{file_name} 2x"'
        f' width="{width}" height="{width}" data-file-width="{file_width}"/></a>'
    )


def get_thumbnail_url(file_name, width):
    return f"https:{THUMBNAIL_DIRECTORY}/{file_name}/{width}px-{file_name}"
