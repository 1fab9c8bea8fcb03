"""Basque synonyms, grouped by sense."""

from flask import Flask

from hitzontzi.synonyms.routes import blueprint


def init_app(app: Flask) -> None:
    app.register_blueprint(blueprint)
