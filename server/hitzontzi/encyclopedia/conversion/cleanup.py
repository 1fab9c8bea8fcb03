"""Removes what is not article content, and gives the remaining boxes semantic tags.

Class names vary between editions, so boxes are recognized by class, ARIA role and template name.
"""

import re

from lxml import etree
from lxml.html import HtmlElement

REMOVED_TAGS = frozenset(
    {"audio", "button", "embed", "form", "iframe", "link", "map", "meta", "nav", "noscript"}
    | {"object", "rp", "script", "select", "style", "svg", "template", "textarea", "video"}
)
NAVIGATION_CLASSES = {
    "navbar",
    "navbox",
    "sidebar",
    "side-box",
    "sisterproject",
    "toc",
    "magnify",
    "navigation-not-searchable",
}
REFERENCE_CLASSES = {"mw-ref", "reference", "mw-references", "references"}
MAINTENANCE_CLASSES = {"ambox", "metadata", "noprint", "nomobile", "mw-editsection"}
# These need Wikipedia's style sheets or scripts.
WIDGET_CLASSES = {"ext-phonos", "geo-multi-punct", "geo-nondefault", "locmap", "smooth-pie"}
REMOVED_CLASSES = NAVIGATION_CLASSES | REFERENCE_CLASSES | MAINTENANCE_CLASSES | WIDGET_CLASSES
NOTE_CLASSES = {"dablink", "hatnote", "rellink"}
TAGS_BY_CLASS = {
    "gallery": "div",
    "gallerybox": "figure",
    "gallerytext": "figcaption",
    "tsingle": "figure",
    "thumbcaption": "figcaption",
}

HIDDEN_STYLE = re.compile(r"display\s*:\s*none|visibility\s*:\s*hidden")
INFOBOX_CLASS = re.compile(r"(^|\s)(infobox(_v\d)?|infotaula|taxotaula|taxobox)(\s|$)")
INFOBOX_TEMPLATE = re.compile(r"infobox|infotaula|taxotaula", re.IGNORECASE)
NOTICE_TEMPLATE = re.compile(r"\s*(zirriborroa?|argipen)\s*", re.IGNORECASE)
FIRST_TEMPLATE_NAME = re.compile(r'"target":\s*\{\s*"wt":\s*"([^"]*)')


def clean_body(body: HtmlElement) -> None:
    """Afterwards an infobox is an <aside>, a hatnote has role="note" and no <span> is left."""
    classify_template_boxes(body)
    clean_children(body)
    etree.strip_elements(body, "removed", with_tail=False)
    etree.strip_tags(body, "span")


def classify_template_boxes(body: HtmlElement) -> None:
    """Set the usual class on the boxes that only their template name identifies."""
    # The nodes of one template share `about`, and only the first one has the name.
    template_names: dict[str, str] = {}
    for element in body.xpath(".//*[@about]"):
        if match := FIRST_TEMPLATE_NAME.search(element.get("data-mw", "")):
            template_names.setdefault(element.attrib["about"], match[1])
        template_name = template_names.get(element.attrib["about"], "")
        if element.tag not in ("div", "table"):
            continue
        if INFOBOX_TEMPLATE.search(template_name):
            element.classes.add("infobox")
        elif NOTICE_TEMPLATE.fullmatch(template_name):
            element.classes.add("metadata")


def clean_children(parent: HtmlElement) -> None:
    for element in list(parent):
        classes = element.get("class", "").split()
        if element.get("role") == "note" or not NOTE_CLASSES.isdisjoint(classes):
            element.set("role", "note")
        elif is_non_content(element) or not REMOVED_CLASSES.isdisjoint(classes):
            # drop_tree() would copy the preceding text for each removed element.
            element.tag = "removed"
            continue
        elif classes:
            assign_semantic_tag(element, classes)
        clean_children(element)


def is_non_content(element: HtmlElement) -> bool:
    if element.tag in REMOVED_TAGS or element.get("role") == "navigation":
        return True
    if "mw:Error" in element.get("typeof", "") or element.get("aria-hidden") == "true":
        return True
    # MathML is hidden wherever Wikipedia shows an image of the formula instead.
    return bool(HIDDEN_STYLE.search(element.get("style", ""))) and element.find("math") is None


def assign_semantic_tag(element: HtmlElement, classes: list[str]) -> None:
    if INFOBOX_CLASS.search(element.attrib["class"]):
        element.tag = "aside"
    for class_name in TAGS_BY_CLASS.keys() & classes:
        element.tag = TAGS_BY_CLASS[class_name]
