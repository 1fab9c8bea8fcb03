"""Word lookup in six directions, and term completions."""

from flask import Flask

from hitzontzi.dictionary.routes import blueprint
from hitzontzi.lexicon.lemmatizer.other_languages import load_lemma_dictionaries


def init_app(app: Flask) -> None:
    load_lemma_dictionaries()
    app.register_blueprint(blueprint)
