"""Sentence translation between Spanish and Basque."""

from flask import Flask

from hitzontzi.config import Settings
from hitzontzi.translation.commands import translation_commands
from hitzontzi.translation.engine import TranslationEngine
from hitzontzi.translation.opus_mt import OpusMtEngine
from hitzontzi.translation.routes import blueprint


def init_app(app: Flask, settings: Settings, engine: TranslationEngine | None) -> None:
    engine = engine or OpusMtEngine(settings.translation_model_directory)
    app.extensions["translation_engine"] = engine
    app.register_blueprint(blueprint)
    app.cli.add_command(translation_commands)
