"""Responds as MediaWiki's REST API and Wikimedia's thumbnail host do."""

import re
from collections.abc import Mapping

import httpx

from dev.wikipedia.illustrations import ILLUSTRATIONS, render_jpeg
from dev.wikipedia.pages import REDIRECTS, render_documents
from hitzontzi.encyclopedia.image_hosts import IMAGE_HOSTS
from hitzontzi.encyclopedia.titles import encode_title, fold_title

SEARCH_PATH = "/w/rest.php/v1/search/title"
PAGE_PATH = re.compile(r"/w/rest\.php/v1/page/(?P<key>.+)/html")


def create_fake_transport(documents: Mapping[str, str] | None = None) -> httpx.MockTransport:
    """Serve `documents` (Parsoid HTML by title), or by default the articles of articles.toml."""
    documents = documents or render_documents()

    def handle_request(request: httpx.Request) -> httpx.Response:
        url = request.url
        if url.host in IMAGE_HOSTS:
            return create_image_response(url.path)
        if url.path == SEARCH_PATH:
            return create_search_response(documents, url.params["q"], int(url.params["limit"]))
        if match := PAGE_PATH.fullmatch(url.path):
            return create_page_response(documents, match["key"])
        return create_error_response("rest-no-match")

    return httpx.MockTransport(handle_request)


def create_search_response(documents: Mapping[str, str], query: str, limit: int) -> httpx.Response:
    targets_by_title = {title: title for title in documents} | REDIRECTS
    pages = [
        {
            "key": target.replace(" ", "_"),
            "title": target,
            "matched_title": None if title == target else title,
        }
        for title, target in sorted(targets_by_title.items())
        if fold_title(title).startswith(fold_title(query)) and target in documents
    ]
    return httpx.Response(200, json={"pages": pages[:limit]})


def create_page_response(documents: Mapping[str, str], key: str) -> httpx.Response:
    title = (key[0].upper() + key[1:]).replace("_", " ")
    if key != title.replace(" ", "_"):
        return httpx.Response(301, headers={"Location": get_page_path(title)})
    if title in REDIRECTS:
        location = f"{get_page_path(REDIRECTS[title])}?redirect=no"
        return httpx.Response(307, headers={"Location": location})
    if title in documents:
        return httpx.Response(200, html=documents[title])
    return create_error_response("rest-nonexistent-title")


def create_image_response(path: str) -> httpx.Response:
    file_name = path.rpartition("px-")[2]
    if file_name not in ILLUSTRATIONS:
        return httpx.Response(404, text="File not found")
    return httpx.Response(
        200, content=render_jpeg(file_name), headers={"Content-Type": "image/jpeg"}
    )


def create_error_response(error_key: str) -> httpx.Response:
    body = {"errorKey": error_key, "httpCode": 404, "httpReason": "Not Found"}
    return httpx.Response(404, json=body)


def get_page_path(title: str) -> str:
    return f"/w/rest.php/v1/page/{encode_title(title)}/html"
