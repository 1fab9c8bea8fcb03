"""The requests that the app and a maintainer's browser send."""

import time
from contextlib import contextmanager
from io import BytesIO
from uuid import uuid4

import lxml.html
import simple_websocket
from PIL import Image

EMAIL = "maintainer@example.org"
PASSWORD = "a password for tests"
BODY = "The entry for txoko has no example."
DEVICE_INFO = {
    "appVersion": "1.0.0",
    "operatingSystem": "Android 15",
    "model": "Pixel 8",
    "language": "eu",
}
TIMEOUT_SECONDS = 60


def post_suggestion(client, **fields):
    defaults = {"category": "content", "body": BODY, "includeDeviceInfo": False}
    return client.post("/suggestions", json=defaults | fields)


def create_suggestion(client, **fields):
    suggestion_id = str(uuid4())
    assert post_suggestion(client, id=suggestion_id, **fields).status_code == 204
    return suggestion_id


def create_image(image_format="PNG", size=(40, 30), mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


def put_screenshot(client, suggestion_id, data):
    path = f"/suggestions/{suggestion_id}/screenshot"
    return client.put(path, data=data, content_type="application/octet-stream")


def get_page(client, path="/inbox/"):
    response = client.get(path)
    assert response.status_code == 200
    return lxml.html.fromstring(response.text)


def get_listed_bodies(client, path="/inbox/"):
    return [element.text_content() for element in get_page(client, path).cssselect(".body")]


def submit_form(client, path, **fields):
    csrf_token = get_page(client, "/inbox/sign-in").forms[0].fields["csrf_token"]
    return client.post(path, data={"csrf_token": csrf_token, **fields})


def press_button(client, label, path="/inbox/"):
    action = get_page(client, path).xpath("//button[text()=$label]/@formaction", label=label)[0]
    return submit_form(client, action)


def sign_in(client, email=EMAIL, password=PASSWORD):
    return submit_form(client, "/inbox/sign-in", email=email, password=password)


@contextmanager
def open_socket(port, client, origin=None):
    """Yield a WebSocket that has completed the Socket.IO handshake with the client's session."""
    headers = {"Origin": origin} if origin else {}
    if cookie := client.get_cookie("session"):
        headers["Cookie"] = f"session={cookie.value}"
    url = f"ws://127.0.0.1:{port}/inbox/socket.io/?EIO=4&transport=websocket"
    socket = simple_websocket.Client.connect(url, headers=headers)
    try:
        socket.send("40")
        while not socket.receive(TIMEOUT_SECONDS).startswith("40"):
            pass
        yield socket
    finally:
        socket.close()


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate is false after {TIMEOUT_SECONDS} s"
        time.sleep(0.02)
