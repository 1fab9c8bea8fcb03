"""The spelling check of the translator's input."""

from flask import Flask

from hitzontzi.config import Settings
from hitzontzi.spelling.routes import blueprint


def init_app(app: Flask, settings: Settings) -> None:
    app.register_blueprint(blueprint)
