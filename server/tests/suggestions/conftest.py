import socket
import threading

import pytest
from werkzeug.serving import make_server

from hitzontzi.inbox.maintainers import create_maintainer
from tests.suggestions.clients import EMAIL, PASSWORD, sign_in
from tests.suggestions.smtp_server import SmtpServer


@pytest.fixture
def settings(settings, tmp_path):
    return settings.model_copy(update={"screenshot_directory": tmp_path / "screenshots"})


@pytest.fixture
def maintainer(app):
    with app.app_context():
        create_maintainer(EMAIL, PASSWORD)


@pytest.fixture
def maintainer_client(app, maintainer):
    client = app.test_client()
    sign_in(client)
    return client


@pytest.fixture
def smtp_server():
    server = SmtpServer()
    yield server
    server.stop()


@pytest.fixture
def unresponsive_port():
    """A loopback port that accepts connections and never responds."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener.getsockname()[1]


@pytest.fixture
def start_http_server():
    """A function that serves an application on loopback and returns its port."""
    servers = []

    def start_server(app):
        servers.append(make_server("127.0.0.1", 0, app, threaded=True))
        threading.Thread(target=servers[-1].serve_forever, args=[0.01]).start()
        return servers[-1].port

    yield start_server
    for server in servers:
        server.shutdown()
