"""Titles, articles and images, read through MediaWiki's REST API and cached."""

import time
from concurrent.futures import ThreadPoolExecutor
from typing import Literal, TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from hitzontzi.encyclopedia.cached_loader import CachedLoader
from hitzontzi.encyclopedia.conversion.article import InvalidDocumentError, convert_article
from hitzontzi.encyclopedia.image_hosts import is_image_url
from hitzontzi.encyclopedia.schemas import ArticlePayload
from hitzontzi.encyclopedia.titles import encode_title, fold_title, is_article_title, is_legal_title
from hitzontzi.encyclopedia.upstream import UpstreamClient, UpstreamError, UpstreamResponse
from hitzontzi.schemas import ApiModel

# The total for all upstream requests of one call. The app's own timeout is 10 s.
TIMEOUT_SECONDS = 8.0
MAX_TITLE_COUNT = 8
MEBIBYTE = 1024 * 1024
# Wikimedia's limits for anonymous clients.
MAX_CONCURRENT_API_REQUESTS = 3
MAX_CONCURRENT_IMAGE_REQUESTS = 2
# SVG is excluded because it can run scripts on this origin. Thumbnails of SVG files are PNG.
IMAGE_MEDIA_TYPES = ("image/gif", "image/jpeg", "image/png", "image/webp")

Body = TypeVar("Body", bound=BaseModel)


class SearchResult(BaseModel):
    title: str


class SearchBody(BaseModel):
    pages: list[SearchResult]


class MissingPageBody(ApiModel):
    error_key: Literal["rest-nonexistent-title", "rest-invalid-title"]


class Wikipedia:
    def __init__(self, http_client: httpx.Client, site_url: httpx.URL) -> None:
        self._site_url = site_url.join("/")
        self._api_client = UpstreamClient(http_client, self._is_site_url)
        self._image_client = UpstreamClient(http_client, is_image_url)
        api_executor = ThreadPoolExecutor(MAX_CONCURRENT_API_REQUESTS)
        image_executor = ThreadPoolExecutor(MAX_CONCURRENT_IMAGE_REQUESTS)
        self._titles = CachedLoader(self._fetch_titles, api_executor, max_bytes=16 * MEBIBYTE)
        self._articles = CachedLoader(self._fetch_article, api_executor, max_bytes=48 * MEBIBYTE)
        self._images = CachedLoader(self._fetch_image, image_executor, max_bytes=32 * MEBIBYTE)

    def search_titles(self, query: str) -> list[str]:
        return self._titles.get(query, create_deadline())

    def find_article(self, title: str) -> ArticlePayload | None:
        """Return the article with this title, or with one that differs in case or diacritics."""
        deadline = create_deadline()
        if article := self._articles.get(title, deadline):
            return article
        for candidate in self._titles.get(title, deadline):
            if fold_title(candidate) == fold_title(title):
                return self._articles.get(candidate, deadline)
        return None

    def find_image(self, url: str) -> UpstreamResponse | None:
        return self._images.get(url, create_deadline())

    def _is_site_url(self, url: str) -> bool:
        return url.startswith(str(self._site_url))

    def _fetch_titles(self, query: str, deadline: float) -> list[str]:
        url = self._site_url.copy_with(
            path="/w/rest.php/v1/search/title", params={"q": query, "limit": MAX_TITLE_COUNT}
        )
        response = self._api_client.fetch(url, deadline)
        response.require_success("application/json")
        titles = (page.title for page in parse_body(response, SearchBody).pages)
        # Several redirects can match one target.
        return list(dict.fromkeys(filter(is_article_title, titles)))[:MAX_TITLE_COUNT]

    def _fetch_article(self, title: str, deadline: float) -> ArticlePayload | None:
        if not (is_legal_title(title) and is_article_title(title)):
            return None
        url = self._site_url.join(f"/w/rest.php/v1/page/{encode_title(title)}/html")
        response = self._api_client.fetch(url, deadline)
        if response.status_code == 404:
            # Any other 404, such as that of a removed API route, is a failure.
            parse_body(response, MissingPageBody)
            return None
        response.require_success("text/html")
        try:
            return convert_article(response.body, str(self._site_url))
        except InvalidDocumentError as error:
            raise UpstreamError(str(error)) from None

    def _fetch_image(self, url: str, deadline: float) -> UpstreamResponse | None:
        response = self._image_client.fetch(httpx.URL(url), deadline)
        if response.status_code == 404:
            return None
        response.require_success(*IMAGE_MEDIA_TYPES)
        return response


def create_deadline() -> float:
    return time.monotonic() + TIMEOUT_SECONDS


def parse_body(response: UpstreamResponse, model: type[Body]) -> Body:
    try:
        return model.model_validate_json(response.body)
    except ValidationError:
        raise UpstreamError(f"unrecognized body with HTTP {response.status_code}") from None
