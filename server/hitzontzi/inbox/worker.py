"""The Celery entry module: `celery --app hitzontzi.inbox.worker worker --beat`."""

from celery import Celery
from flask import Flask

from hitzontzi import database
from hitzontzi.config import load_settings
from hitzontzi.inbox import tasks

REQUIRED_SETTINGS = ("redis_url", "mail_server", "mail_default_sender")


def create_celery_app() -> Celery:
    """Create only what the mail task needs: no dictionaries and no translation models."""
    settings = load_settings()
    missing_names = [name.upper() for name in REQUIRED_SETTINGS if not getattr(settings, name)]
    if missing_names:
        raise SystemExit(f"Invalid configuration. The worker requires {', '.join(missing_names)}.")
    flask_app = Flask(__name__)
    database.init_app(flask_app, settings)
    tasks.init_app(flask_app, settings)
    celery: Celery = flask_app.extensions["celery"]
    return celery


app = create_celery_app()
