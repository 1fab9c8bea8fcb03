"""Tests that need Redis at REDIS_URL. They use only keys and channels with a random prefix."""

import os
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import pytest
from redis import Redis

from tests.suggestions.clients import (
    BODY,
    TIMEOUT_SECONDS,
    create_suggestion,
    open_socket,
    wait_until,
)

REDIS_URL = os.environ.get("REDIS_URL") or "redis://127.0.0.1:6379"
SERVER_DIRECTORY = Path(__file__).parents[2]


@pytest.fixture
def redis():
    with Redis.from_url(REDIS_URL) as connection:
        connection.ping()
        yield connection


@pytest.fixture
def settings(settings, smtp_server, redis):
    prefix = f"hitzontzi-test-{uuid4().hex}:"
    overrides = {"redis_url": REDIS_URL, "redis_key_prefix": prefix, "ratelimit_enabled": False}
    yield settings.model_copy(update=overrides | smtp_server.settings)
    for key in redis.scan_iter(f"{prefix}*"):
        redis.delete(key)


@contextmanager
def run_worker(settings, *options):
    values = settings.model_dump(exclude_none=True, exclude={"secret_key", "mail_password"})
    environment = {name.upper(): str(value) for name, value in values.items()}
    command = [sys.executable, "-m", "celery", "--app=hitzontzi.inbox.worker", "worker"]
    process = subprocess.Popen(
        [*command, "--concurrency=1", *options],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment, "SECRET_KEY": settings.secret_key.get_secret_value()},
    )
    try:
        yield
    finally:
        process.terminate()
        process.wait(TIMEOUT_SECONDS)


def test_worker_mails_a_new_suggestion(client, maintainer, settings, smtp_server):
    with run_worker(settings):
        create_suggestion(client)
        wait_until(lambda: smtp_server.messages)

    [message] = smtp_server.messages
    assert BODY in message.get_content()


def test_periodic_task_mails_a_suggestion_stored_without_redis(
    create_test_app, maintainer, settings, smtp_server
):
    create_suggestion(create_test_app({"redis_url": None}).test_client())
    worker_settings = settings.model_copy(update={"mail_retry_interval_seconds": 1})

    with run_worker(worker_settings, "--beat"):
        wait_until(lambda: smtp_server.messages)

    [message] = smtp_server.messages
    assert BODY in message.get_content()


def test_event_reaches_a_socket_on_another_instance(
    create_test_app, client, maintainer_client, start_http_server, settings, redis
):
    with open_socket(start_http_server(create_test_app()), maintainer_client) as socket:
        wait_until(lambda: redis.pubsub_channels(f"{settings.redis_key_prefix}*"))

        create_suggestion(client)

        assert socket.receive(TIMEOUT_SECONDS) == '42["suggestions_changed"]'
