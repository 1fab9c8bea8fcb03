"""A proxy for articles and images of the Basque Wikipedia."""

import httpx
from flask import Flask

from hitzontzi.config import Settings
from hitzontzi.encyclopedia.routes import blueprint


def init_app(app: Flask, settings: Settings, transport: httpx.BaseTransport | None) -> None:
    app.register_blueprint(blueprint)
