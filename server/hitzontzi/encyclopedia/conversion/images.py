"""Chooses the images to show and the URL of each."""

import re

from lxml.html import HtmlElement

from hitzontzi.encyclopedia.conversion.attributes import get_integer_attribute
from hitzontzi.encyclopedia.image_hosts import is_image_url

MAX_ICON_SIZE = 60
MIN_LEAD_IMAGE_WIDTH = 100
# Wikimedia serves thumbnails only in standard widths, and this is one of them.
LEAD_THUMBNAIL_WIDTH = 960
THUMBNAIL_WIDTH_SEGMENT = re.compile(r"(/thumb/.+/)\d+(px-[^/]+)$")


def normalize_images(body: HtmlElement) -> None:
    """Remove icons and images from other hosts, and set `src` to the highest resolution."""
    for image in list(body.iter("img")):
        # `srcset` lists "URL density" pairs in ascending density.
        source = [image.get("src", ""), *image.get("srcset", "").split()[::2]][-1]
        url = f"https:{source}" if source.startswith("//") else source
        size = [get_integer_attribute(image, name) for name in ("width", "height")]
        if is_image_url(url) and min(size) > 0 and max(size) > MAX_ICON_SIZE:
            image.set("src", url)
        else:
            image.drop_tree()


def extract_lead_image_url(lead: HtmlElement) -> str | None:
    """Remove the first large image from the figures of `lead`, and return its URL."""
    for image in lead.iter("img"):
        if get_integer_attribute(image, "width") < MIN_LEAD_IMAGE_WIDTH:
            continue
        # An infobox keeps its image, by which render_infobox recognizes the row of the caption.
        if next(image.iterancestors("aside"), None) is None:
            image.drop_tree()
        return get_lead_thumbnail_url(image)
    return None


def get_lead_thumbnail_url(image: HtmlElement) -> str:
    is_scalable = image.get("data-file-type") == "drawing"
    if is_scalable or get_integer_attribute(image, "data-file-width") > LEAD_THUMBNAIL_WIDTH:
        return THUMBNAIL_WIDTH_SEGMENT.sub(rf"\g<1>{LEAD_THUMBNAIL_WIDTH}\2", image.attrib["src"])
    return image.attrib["src"]
