import io
import logging
from urllib.parse import quote

import httpx
import pytest
from limits import parse
from PIL import Image

from hitzontzi.encyclopedia.routes import RATE_LIMIT
from tests.encyclopedia.parsoid import create_document

SPECIAL_TITLES = ["Nor da?", "AC/DC", "C++", "100%", "Iruñea"]
IMAGE_URL = "https://upload.wikimedia.org/a.png"


def get_article(client, title):
    return client.get(f"/articles/{quote(title, safe='')}")


def get_image(client, url):
    return client.get("/images", query_string={"url": url})


def test_search_lists_the_titles_with_the_prefix(client):
    assert client.get("/articles/search?q=donos").json == ["Donostia", "Donostia (argipena)"]


def test_search_without_a_match_returns_an_empty_list(client):
    assert client.get("/articles/search?q=xyz").json == []


def test_search_omits_duplicates_and_non_article_pages(create_client):
    pages = [{"title": title} for title in ("Katu", "Kategoria:Katuak", "Katu")]
    client = create_client(lambda _: httpx.Response(200, json={"pages": pages}))

    assert client.get("/articles/search?q=kat").json == ["Katu"]


def test_article_has_its_lead_sections_and_original_url(client):
    article = get_article(client, "Donostia").json

    assert article["extractHtml"].startswith('<p><b>Donostia</b> <a href="/wiki/Gipuzkoa">')
    headings = [section["heading"] for section in article["sections"]]
    assert headings == ["Datu nagusiak", "Izena", "Geografia", "Historia", "Kultura"]
    assert article["url"] == "https://eu.wikipedia.org/wiki/Donostia"


@pytest.mark.parametrize("title", SPECIAL_TITLES)
def test_search_finds_a_title_with_special_characters(client, title):
    assert client.get("/articles/search", query_string={"q": title}).json == [title]


@pytest.mark.parametrize("title", SPECIAL_TITLES)
def test_title_with_special_characters_opens(client, title):
    assert get_article(client, title).json["title"] == title


@pytest.mark.parametrize(
    ("title", "expected_segment"),
    [("/dev/null", "%2Fdev%2Fnull"), ("A//B & C", "A%2F%2FB_%26_C"), ("2001: Bi", "2001%3A_Bi")],
)
def test_title_is_sent_as_one_path_segment(
    create_client, upstream_requests, title, expected_segment
):
    client = create_client(lambda _: httpx.Response(200, html=create_document("<p>A</p>")))

    get_article(client, title)

    expected_path = f"/w/rest.php/v1/page/{expected_segment}/html"
    assert upstream_requests[0].url.raw_path.decode() == expected_path


@pytest.mark.parametrize(
    ("typed_title", "expected_title"),
    [
        ("donostia", "Donostia"),
        ("san Sebastian", "Donostia"),
        ("BIZKAIKO GOLKOA", "Bizkaiko golkoa"),
        (" Bizkaiko\u00a0 golkoa\u200b\n", "Bizkaiko golkoa"),
        ("Bizkaiko_golkoa#Arrantza", "Bizkaiko golkoa"),
        ("irunea", "Iruñea"),
        ("Irun\u0303ea", "Iruñea"),
    ],
)
def test_variant_of_a_title_opens_the_article(client, typed_title, expected_title):
    assert get_article(client, typed_title).json["title"] == expected_title


def test_missing_article_returns_similar_titles(client):
    response = get_article(client, "Gipuz")

    assert (response.status_code, response.json["similarTerms"]) == (404, ["Gipuzkoa"])


@pytest.mark.parametrize("title", ["..", "a/../b", "a|b", "%41", "Berezi:Ausazkoa"])
def test_illegal_or_non_article_title_requests_no_page(client, upstream_requests, title):
    assert get_article(client, title).status_code == 404
    assert {request.url.path for request in upstream_requests} == {"/w/rest.php/v1/search/title"}


@pytest.mark.parametrize("title", ["ñ" * 128, " "])
def test_title_outside_the_length_limit_is_rejected(client, title):
    response = get_article(client, title)

    assert response.status_code == 422
    assert response.json["message"] == "title: must have 1 to 255 bytes in UTF-8"


def test_no_title_reaches_a_log(client, caplog):
    caplog.set_level(logging.DEBUG)

    client.get("/articles/search?q=Donostia")
    get_article(client, "Donostia")

    assert "Donostia" not in caplog.text


def test_lead_image_loads_through_the_image_route(client):
    response = get_image(client, get_article(client, "Donostia").json["imageUrl"])

    assert response.mimetype == "image/jpeg"
    assert Image.open(io.BytesIO(response.data)).width == 960


def test_missing_image_returns_404(client):
    assert get_image(client, IMAGE_URL).status_code == 404


@pytest.mark.parametrize(
    "url",
    [
        "https://images.invalid/a.png",
        "http://upload.wikimedia.org/a.png",
        "https://upload.wikimedia.org.invalid/a.png",
        "https://upload.wikimedia.org@images.invalid/a.png",
        "https://upload.wikimedia.org:8443/a.png",
        "https://upload.wikimedia.org/a\n.png",
        "",
    ],
)
def test_image_url_outside_the_allowlist_is_rejected(client, upstream_requests, url):
    response = get_image(client, url)

    assert (response.status_code, upstream_requests) == (422, [])
    assert "upload.wikimedia.org" in response.json["message"]


def test_image_redirect_within_the_allowlist_is_followed(create_client):
    def handle_request(request):
        if request.url == IMAGE_URL:
            return httpx.Response(302, headers={"Location": "//thumb.wikimedia.org/b.png"})
        return httpx.Response(200, content=b"png", headers={"Content-Type": "image/png"})

    assert get_image(create_client(handle_request), IMAGE_URL).data == b"png"


@pytest.mark.parametrize("path", [f"/images?url={IMAGE_URL}", "/articles/Donostia"])
def test_redirect_outside_the_allowlist_is_not_followed(create_client, upstream_requests, path):
    headers = {"Location": "https://images.invalid/a.png"}
    client = create_client(lambda _: httpx.Response(302, headers=headers))

    assert (client.get(path).status_code, len(upstream_requests)) == (502, 1)


@pytest.mark.parametrize("media_type", ["image/svg+xml", "text/html"])
def test_image_route_serves_only_raster_images(create_client, media_type):
    client = create_client(lambda _: httpx.Response(200, headers={"Content-Type": media_type}))

    assert get_image(client, IMAGE_URL).status_code == 502


def test_request_over_the_rate_limit_returns_429(client):
    responses = [client.get("/articles/search?q=d") for _ in range(parse(RATE_LIMIT).amount + 1)]

    assert [response.status_code for response in responses[-2:]] == [200, 429]
