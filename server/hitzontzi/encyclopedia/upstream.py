"""HTTP requests to Wikimedia, within a deadline, a size limit and its rate limit."""

import math
import time
from collections.abc import Callable
from contextlib import closing
from dataclasses import dataclass

import httpx
from werkzeug.http import parse_date, parse_options_header

from hitzontzi.errors import ApiError, ErrorResponse

MAX_RESPONSE_BYTES = 8 * 1024 * 1024
MAX_REDIRECT_COUNT = 5
INITIAL_BACKOFF_SECONDS = 5
MAX_BACKOFF_SECONDS = 3600


class UpstreamError(ApiError):
    def __init__(self, cause: str, code: str = "upstream_error") -> None:
        message = f"The request to Wikimedia failed: {cause}."
        super().__init__(502, ErrorResponse(code=code, message=message))


class UpstreamTimeoutError(UpstreamError):
    def __init__(self) -> None:
        super().__init__("it timed out", code="upstream_timeout")


class UpstreamRateLimitError(ApiError):
    def __init__(self, delay_seconds: float) -> None:
        retry_after = max(math.ceil(delay_seconds), 1)
        message = f"Wikimedia is limiting requests. Retry after {retry_after} s."
        body = ErrorResponse(code="upstream_rate_limited", message=message)
        super().__init__(503, body, {"Retry-After": str(retry_after)})


@dataclass(frozen=True)
class UpstreamResponse:
    status_code: int
    media_type: str
    body: bytes

    def require_success(self, *media_types: str) -> None:
        """Raise UpstreamError unless the status is 200 and the media type is in `media_types`."""
        if self.status_code != 200 or self.media_type not in media_types:
            raise UpstreamError(f"unexpected HTTP {self.status_code} of type '{self.media_type}'")


class UpstreamClient:
    """Sends requests to hosts that share one rate limit."""

    def __init__(self, http_client: httpx.Client, is_allowed_url: Callable[[str], bool]) -> None:
        self._http_client = http_client
        self._is_allowed_url = is_allowed_url
        self._resume_time = 0.0
        self._backoff_seconds = INITIAL_BACKOFF_SECONDS

    def fetch(self, url: httpx.URL, deadline: float) -> UpstreamResponse:
        """GET `url` and follow its redirects. `deadline` is a time.monotonic() value."""
        try:
            return self._follow_redirects(url, deadline)
        except httpx.TimeoutException:
            raise UpstreamTimeoutError from None
        except (httpx.HTTPError, httpx.InvalidURL) as error:
            raise UpstreamError(type(error).__name__) from None

    def _follow_redirects(self, url: httpx.URL, deadline: float) -> UpstreamResponse:
        for _ in range(MAX_REDIRECT_COUNT + 1):
            with closing(self._send_request(url, deadline)) as response:
                self._check_rate_limit(response)
                if response.next_request is None:
                    return read_response(response, deadline)
                url = response.next_request.url
        raise UpstreamError(f"more than {MAX_REDIRECT_COUNT} redirects")

    def _send_request(self, url: httpx.URL, deadline: float) -> httpx.Response:
        if not self._is_allowed_url(str(url)):
            raise UpstreamError("the redirect target is outside the host allowlist")
        if (delay_seconds := self._resume_time - time.monotonic()) > 0:
            raise UpstreamRateLimitError(delay_seconds)
        timeout = get_remaining_seconds(deadline)
        request = self._http_client.build_request("GET", url, timeout=timeout)
        return self._http_client.send(request, stream=True)

    def _check_rate_limit(self, response: httpx.Response) -> None:
        """Suspend requests after a 429, or after a 503 that has a Retry-After header."""
        delay_seconds = parse_retry_after(response.headers.get("Retry-After", ""))
        if response.status_code == 429 and delay_seconds is None:
            delay_seconds = self._backoff_seconds
            self._backoff_seconds *= 2
        if response.status_code in (429, 503) and delay_seconds is not None:
            delay_seconds = min(delay_seconds, MAX_BACKOFF_SECONDS)
            self._resume_time = time.monotonic() + delay_seconds
            raise UpstreamRateLimitError(delay_seconds)
        self._backoff_seconds = INITIAL_BACKOFF_SECONDS


def parse_retry_after(header: str) -> float | None:
    """Return the delay in seconds. The header holds either seconds or an HTTP date."""
    if header.isdecimal():
        return float(header)
    date = parse_date(header)
    return date.timestamp() - time.time() if date else None


def get_remaining_seconds(deadline: float) -> float:
    """Return the time until `deadline`, or raise UpstreamTimeoutError if it has passed."""
    remaining_seconds = deadline - time.monotonic()
    if remaining_seconds <= 0:
        raise UpstreamTimeoutError
    return remaining_seconds


def read_response(response: httpx.Response, deadline: float) -> UpstreamResponse:
    body = bytearray()
    for chunk in response.iter_bytes():
        body += chunk
        if len(body) > MAX_RESPONSE_BYTES:
            raise UpstreamError(f"the response exceeds the limit of {MAX_RESPONSE_BYTES} bytes")
        if time.monotonic() > deadline:
            raise UpstreamTimeoutError
    media_type, _ = parse_options_header(response.headers.get("Content-Type"))
    return UpstreamResponse(response.status_code, media_type.lower(), bytes(body))
