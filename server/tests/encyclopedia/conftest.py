import httpx
import pytest

from dev.wikipedia import create_fake_transport


@pytest.fixture
def upstream_requests():
    return []


@pytest.fixture
def create_client(create_test_app, upstream_requests):
    """A factory for a test client whose upstream requests are recorded and sent to a handler."""

    def create_client_with_handler(handle_request):
        def record_and_handle_request(request):
            upstream_requests.append(request)
            return handle_request(request)

        transport = httpx.MockTransport(record_and_handle_request)
        return create_test_app(wikipedia_transport=transport).test_client()

    return create_client_with_handler


@pytest.fixture
def client(create_client):
    return create_client(create_fake_transport().handler)
