"""The application factory."""

import httpx
from apiflask import APIFlask
from flask import Response
from werkzeug.middleware.proxy_fix import ProxyFix

from hitzontzi import (
    database,
    dictionary,
    encyclopedia,
    errors,
    health,
    inbox,
    rate_limiting,
    spelling,
    suggestions,
    synonyms,
    translation,
)
from hitzontzi.config import VERSION, Settings, load_settings
from hitzontzi.lexicon.commands import lexicon_commands
from hitzontzi.translation.engine import TranslationEngine

MAX_REQUEST_BYTES = 64 * 1024


def create_app(
    settings: Settings | None = None,
    *,
    translation_engine: TranslationEngine | None = None,
    wikipedia_transport: httpx.BaseTransport | None = None,
) -> APIFlask:
    """Create the application. Each omitted argument gets its production implementation."""
    settings = settings or load_settings()
    app = APIFlask(__name__, title="Hitzontzi API", version=VERSION, docs_path=None)
    app.config.update(
        SETTINGS=settings,
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_REQUEST_BYTES,
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
    )
    app.after_request(add_default_headers)

    database.init_app(app, settings)
    errors.init_app(app)
    rate_limiting.init_app(app, settings)

    app.register_blueprint(health.blueprint)
    app.cli.add_command(lexicon_commands)
    dictionary.init_app(app)
    synonyms.init_app(app)
    spelling.init_app(app, settings)
    translation.init_app(app, settings, translation_engine)
    encyclopedia.init_app(app, settings, wikipedia_transport)
    suggestions.init_app(app, settings)
    inbox.init_app(app, settings)

    # The outermost middleware, so that the Socket.IO origin check sees the forwarded scheme.
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    return app


def add_default_headers(response: Response) -> Response:
    """Disable HTTP caching, so that the app's result cache holds the only copy on a phone."""
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
