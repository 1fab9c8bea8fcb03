"""The dev entry point: the application with stand-ins for what a workstation lacks."""

import os

from flask import Flask
from flask_cors import CORS

from dev.inbox import configure_dev_inbox
from dev.settings import create_dev_settings
from dev.wikipedia import create_fake_transport
from dev.word_by_word_engine import create_dev_engine
from hitzontzi import create_app
from hitzontzi.spelling.dictionaries import preload_dictionaries


def create_dev_app(database_url: str) -> Flask:
    settings = create_dev_settings(database_url)
    # Wikipedia requires the operator's own contact in the User-Agent header.
    can_call_wikipedia = bool(os.environ.get("OPERATOR_CONTACT"))
    app = create_app(
        settings,
        translation_engine=create_dev_engine(settings),
        wikipedia_transport=None if can_call_wikipedia else create_fake_transport(),
    )
    # The browser preview is served from another port. Phones have no same-origin policy.
    CORS(app)
    configure_dev_inbox(app)
    preload_dictionaries(settings)
    return app


def run_dev_server(database_url: str, host: str) -> None:
    """Serve on API_PORT. The debugger stays off, because it would let the LAN execute code."""
    app = create_dev_app(database_url)
    app.run(host, int(os.environ["API_PORT"]), debug=False, load_dotenv=False)
