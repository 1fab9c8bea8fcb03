"""The Socket.IO endpoint that tells open inbox pages to reload their list.

The event has no payload: a page fetches the list over HTTP, where its session is checked again.
"""

import threading
from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIEnvironment

from flask import Flask, current_app
from flask_login import current_user
from flask_socketio import SocketIO
from werkzeug.exceptions import ServiceUnavailable, Unauthorized

from hitzontzi.config import Settings

SOCKET_PATH = "/inbox/socket.io"
CHANGE_EVENT = "suggestions_changed"


class SocketAdmissionMiddleware:
    """Refuses the handshake of an anonymous client, and any beyond `max_socket_count`.

    An open WebSocket occupies a server thread. A Socket.IO `connect` handler would run too late to
    protect the API's threads, because a client can keep the WebSocket open without triggering it.
    """

    def __init__(self, app: Flask, max_socket_count: int) -> None:
        self._app = app
        self._wsgi_app = app.wsgi_app
        self._semaphore = threading.BoundedSemaphore(max_socket_count)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith(SOCKET_PATH):
            return self._wsgi_app(environ, start_response)
        with self._app.request_context(environ):
            is_authenticated = current_user.is_authenticated
        if not is_authenticated:
            return Unauthorized()(environ, start_response)
        if not self._semaphore.acquire(blocking=False):
            return ServiceUnavailable("INBOX_MAX_SOCKET_COUNT is reached.")(environ, start_response)
        try:
            return self._wsgi_app(environ, start_response)
        finally:
            self._semaphore.release()


def init_app(app: Flask, settings: Settings) -> None:
    SocketIO(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        path=SOCKET_PATH,
        async_mode="threading",
        # Long polling needs sticky sessions, which gunicorn's workers do not provide.
        transports=["websocket"],
        message_queue=settings.redis_url,
        channel=f"{settings.redis_key_prefix}inbox",
    )
    app.wsgi_app = SocketAdmissionMiddleware(  # type: ignore[method-assign]
        app, settings.inbox_max_socket_count
    )


def broadcast_change() -> None:
    current_app.extensions["socketio"].emit(CHANGE_EVENT)
