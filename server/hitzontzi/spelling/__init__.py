"""The spelling check of the translator's input."""

from flask import Flask

from hitzontzi.config import Settings
from hitzontzi.spelling.dictionaries import verify_dictionaries
from hitzontzi.spelling.routes import blueprint


def init_app(app: Flask, settings: Settings) -> None:
    verify_dictionaries(settings)
    app.register_blueprint(blueprint)
