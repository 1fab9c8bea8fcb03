"""Messages from users to the maintainers."""

from flask import Flask

from hitzontzi.config import Settings
from hitzontzi.suggestions import screenshots
from hitzontzi.suggestions.routes import blueprint


def init_app(app: Flask, settings: Settings) -> None:
    screenshots.init_app(app, settings)
    app.register_blueprint(blueprint)
