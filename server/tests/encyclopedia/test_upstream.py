import gzip
import itertools
import threading

import httpx
import pytest
from werkzeug.http import http_date

from hitzontzi.encyclopedia import upstream, wikipedia
from tests.encyclopedia.parsoid import create_document

DOCUMENT = create_document("<p>Testua.</p>")
URL = httpx.URL("https://wiki.invalid/")


class FakeClock:
    current_time = 0

    def monotonic(self):
        return self.current_time

    time = monotonic


@pytest.fixture
def clock(monkeypatch):
    clock = FakeClock()
    monkeypatch.setattr(upstream, "time", clock)
    return clock


def create_upstream_client(handle_request):
    http_client = httpx.Client(transport=httpx.MockTransport(handle_request))
    return upstream.UpstreamClient(http_client, is_allowed_url=lambda _: True)


def fetch_retry_after(upstream_client):
    with pytest.raises(upstream.UpstreamRateLimitError) as error:
        upstream_client.fetch(URL, deadline=1000)
    return int(error.value.headers["Retry-After"])


def test_user_agent_names_the_operator(client, settings, upstream_requests):
    client.get("/articles/Donostia")

    user_agent = upstream_requests[0].headers["User-Agent"]
    assert user_agent.startswith("Hitzontzi/")
    assert user_agent.endswith(f"({settings.operator_contact})")


@pytest.mark.parametrize("path", ["/articles/Donostia", "/articles/search?q=Don"])
@pytest.mark.parametrize(
    ("status_code", "body"),
    [
        (500, {"text": "error"}),
        (403, {"html": DOCUMENT}),
        (404, {"html": "<h1>Not found</h1>"}),
        (404, {"json": {"errorKey": "rest-no-match"}}),
        (200, {"html": "<html><head><title>Login</title></head><body>Login</body></html>"}),
        (200, {"html": ""}),
        (200, {"json": {"error": {"code": "internal"}}}),
        (302, {"headers": {"Location": "/loop"}}),
    ],
)
def test_upstream_failure_is_an_error_and_not_a_miss(create_client, path, status_code, body):
    response = create_client(lambda _: httpx.Response(status_code, **body)).get(path)

    assert (response.status_code, response.json["code"]) == (502, "upstream_error")


@pytest.mark.parametrize(
    ("error_type", "expected_code"),
    [(httpx.ConnectError, "upstream_error"), (httpx.ReadTimeout, "upstream_timeout")],
)
def test_transport_error_returns_502(create_client, error_type, expected_code):
    def raise_error(_request):
        raise error_type("failure")

    response = create_client(raise_error).get("/articles/Donostia")

    assert (response.status_code, response.json["code"]) == (502, expected_code)


def test_size_limit_applies_to_the_decompressed_body(create_client):
    content = gzip.compress(b"a" * (upstream.MAX_RESPONSE_BYTES + 1))
    headers = {"Content-Encoding": "gzip"}
    client = create_client(lambda _: httpx.Response(200, content=iter([content]), headers=headers))

    assert "limit of 8388608 bytes" in client.get("/articles/Donostia").json["message"]


def test_deadline_ends_a_request_that_is_blocked_in_the_transport(create_client, monkeypatch):
    monkeypatch.setattr(wikipedia, "TIMEOUT_SECONDS", 0.05)
    release_event = threading.Event()

    def handle_request(_request):
        release_event.wait()
        return httpx.Response(200, html=DOCUMENT)

    response = create_client(handle_request).get("/articles/Donostia")
    release_event.set()

    assert response.json["code"] == "upstream_timeout"


def test_deadline_spans_redirects(clock):
    timeouts = []

    def redirect_slowly(request):
        timeouts.append(request.extensions["timeout"]["read"])
        clock.current_time += 3
        return httpx.Response(307, headers={"Location": "/next"})

    with pytest.raises(upstream.UpstreamTimeoutError):
        create_upstream_client(redirect_slowly).fetch(URL, deadline=8)
    assert timeouts == [8, 5, 2]


def test_deadline_ends_a_slow_body(clock):
    def generate_chunks():
        for clock.current_time in itertools.count():
            yield b"a"

    upstream_client = create_upstream_client(
        lambda _: httpx.Response(200, content=generate_chunks())
    )

    with pytest.raises(upstream.UpstreamTimeoutError):
        upstream_client.fetch(URL, deadline=8)
    assert clock.current_time == 9


def test_rate_limit_suspends_the_requests_of_all_users(create_client, upstream_requests):
    client = create_client(lambda _: httpx.Response(429, headers={"Retry-After": "120"}))
    client.get("/articles/Donostia")

    response = client.get("/articles/search?q=Bilbo")

    assert (response.status_code, len(upstream_requests)) == (503, 1)


def test_response_forwards_the_delay_of_the_rate_limit(create_client):
    client = create_client(lambda _: httpx.Response(429, headers={"Retry-After": "7"}))

    assert client.get("/articles/Donostia").headers["Retry-After"] == "7"


@pytest.mark.parametrize("status_code", [429, 503])
@pytest.mark.parametrize("retry_after", ["30", http_date(30)])
def test_requests_resume_after_the_retry_delay(clock, status_code, retry_after):
    responses = [
        httpx.Response(status_code, headers={"Retry-After": retry_after}),
        httpx.Response(200),
    ]
    upstream_client = create_upstream_client(lambda _: responses.pop(0))
    assert fetch_retry_after(upstream_client) == 30

    clock.current_time = 29
    assert fetch_retry_after(upstream_client) == 1

    clock.current_time = 30
    assert upstream_client.fetch(URL, deadline=38).status_code == 200


def test_backoff_is_exponential_without_retry_after(clock):
    upstream_client = create_upstream_client(lambda _: httpx.Response(429))
    delays = []

    for _ in range(3):
        delays.append(fetch_retry_after(upstream_client))
        clock.current_time += delays[-1]

    assert delays == [5, 10, 20]


@pytest.mark.parametrize(
    "path", ["/articles/Donostia", "/articles/Ezezaguna", "/articles/search?q=a"]
)
def test_repeated_request_is_served_from_the_cache(client, upstream_requests, path):
    first_response = client.get(path)
    upstream_requests.clear()

    assert (client.get(path).json, upstream_requests) == (first_response.json, [])
