"""A proxy for articles and images of the Basque Wikipedia."""

import logging

import httpx
from flask import Flask

from hitzontzi.config import VERSION, Settings
from hitzontzi.encyclopedia.routes import TitleConverter, blueprint
from hitzontzi.encyclopedia.wikipedia import Wikipedia


def init_app(app: Flask, settings: Settings, transport: httpx.BaseTransport | None) -> None:
    # httpx logs request URLs at INFO and httpcore logs Location headers at DEBUG. Both hold titles.
    for logger_name in ("httpx", "httpcore"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)

    user_agent = f"Hitzontzi/{VERSION} ({settings.operator_contact})"
    http_client = httpx.Client(headers={"User-Agent": user_agent}, transport=transport)
    app.extensions["wikipedia"] = Wikipedia(http_client, httpx.URL(str(settings.wikipedia_url)))
    app.url_map.converters["title"] = TitleConverter
    app.register_blueprint(blueprint)
