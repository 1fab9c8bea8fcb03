"""Messages from users to the maintainers."""

from flask import Flask

from hitzontzi.config import Settings
from hitzontzi.suggestions.routes import blueprint


def init_app(app: Flask, settings: Settings) -> None:
    app.register_blueprint(blueprint)
