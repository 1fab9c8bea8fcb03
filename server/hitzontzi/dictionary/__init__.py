"""Word lookup in six directions, and term completions."""

from flask import Flask

from hitzontzi.dictionary.routes import blueprint


def init_app(app: Flask) -> None:
    app.register_blueprint(blueprint)
