"""Publishes changes from background threads, so that a request never waits for Redis."""

import threading
from collections.abc import Callable

from flask import Flask, current_app

from hitzontzi.inbox.live_updates import broadcast_change
from hitzontzi.inbox.tasks import enqueue_mail_task
from hitzontzi.suggestions.repository import suggestion_created, suggestions_changed


class BackgroundPublisher:
    """Calls `publish` in the background, with at most one call running and one waiting."""

    def __init__(self, app: Flask, publish: Callable[[], None]) -> None:
        self._app = app
        self._publish = publish
        self._running_lock = threading.Lock()
        self._waiting_lock = threading.Lock()

    def schedule_call(self) -> None:
        """Ensure that a call starts after this one. A call that is still waiting suffices."""
        if self._waiting_lock.acquire(blocking=False):
            threading.Thread(target=self._run_call, daemon=True).start()

    def _run_call(self) -> None:
        with self._running_lock, self._app.app_context():
            self._waiting_lock.release()
            try:
                self._publish()
            except Exception as error:
                self._app.logger.error("%s failed: %r", self._publish.__name__, error)


def init_app(app: Flask) -> None:
    app.extensions["change_publisher"] = BackgroundPublisher(app, broadcast_change)
    app.extensions["mail_task_publisher"] = BackgroundPublisher(app, enqueue_mail_task)


@suggestions_changed.connect
def schedule_broadcast(_sender: object) -> None:
    current_app.extensions["change_publisher"].schedule_call()


@suggestion_created.connect
def schedule_mail_task(_sender: object) -> None:
    current_app.extensions["mail_task_publisher"].schedule_call()
