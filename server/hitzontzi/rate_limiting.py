"""Per-client rate limits. Routes declare their own with @limiter.limit."""

import hmac

from flask import Flask, current_app
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from hitzontzi.config import Settings

REDIS_TIMEOUT_SECONDS = 0.25


def get_client_key() -> str:
    """Return a keyed hash of the client address, so that Redis never stores the address."""
    secret_key: str = current_app.config["SECRET_KEY"]
    return hmac.digest(secret_key.encode(), get_remote_address().encode(), "sha256").hex()


limiter = Limiter(get_client_key, in_memory_fallback_enabled=True)


def init_app(app: Flask, settings: Settings) -> None:
    """Count in Redis, or in process memory while REDIS_URL is unset or unreachable."""
    app.config.update(
        RATELIMIT_ENABLED=settings.ratelimit_enabled,
        RATELIMIT_STORAGE_URI=settings.redis_url or "memory://",
        RATELIMIT_STORAGE_OPTIONS={
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
    )
    limiter.init_app(app)
