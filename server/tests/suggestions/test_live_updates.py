import threading

import pytest
from simple_websocket import ConnectionError as HandshakeError

from hitzontzi.inbox.notifications import BackgroundPublisher
from tests.suggestions.clients import TIMEOUT_SECONDS, create_suggestion, open_socket, wait_until


def test_maintainer_receives_an_event_without_a_payload(
    app, client, maintainer_client, start_http_server
):
    with open_socket(start_http_server(app), maintainer_client) as socket:
        create_suggestion(client)

        assert socket.receive(TIMEOUT_SECONDS) == '42["suggestions_changed"]'


def test_socket_refuses_an_anonymous_client(app, client, start_http_server):
    with pytest.raises(HandshakeError, match="401"), open_socket(start_http_server(app), client):
        pass


def test_socket_refuses_another_origin(app, maintainer_client, start_http_server):
    connection = open_socket(start_http_server(app), maintainer_client, "https://example.org")

    with pytest.raises(HandshakeError, match="400"), connection:
        pass


def test_socket_beyond_the_limit_is_refused(create_test_app, maintainer_client, start_http_server):
    port = start_http_server(create_test_app({"inbox_max_socket_count": 1}))

    with (
        open_socket(port, maintainer_client),
        pytest.raises(HandshakeError, match="503"),
        open_socket(port, maintainer_client),
    ):
        pass


def test_publisher_merges_the_calls_scheduled_while_one_is_blocked(app):
    threads = []
    unblock_event = threading.Event()

    def publish_event():
        threads.append(threading.current_thread())
        unblock_event.wait()

    publisher = BackgroundPublisher(app, publish_event)
    publisher.schedule_call()
    wait_until(lambda: threads)
    for _ in range(100):
        publisher.schedule_call()
    unblock_event.set()
    wait_until(lambda: len(threads) > 1 and not threads[-1].is_alive())

    assert len(threads) == 2
