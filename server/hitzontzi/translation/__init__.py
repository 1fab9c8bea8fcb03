"""Sentence translation between Spanish and Basque."""

from flask import Flask

from hitzontzi.config import Settings
from hitzontzi.translation.engine import TranslationEngine
from hitzontzi.translation.routes import blueprint


def init_app(app: Flask, settings: Settings, engine: TranslationEngine | None) -> None:
    app.register_blueprint(blueprint)
