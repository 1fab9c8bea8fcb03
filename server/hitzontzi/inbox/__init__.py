"""The web pages and notifications through which maintainers read suggestions."""

from flask import Flask

from hitzontzi.config import Settings
from hitzontzi.inbox import authentication, live_updates, notifications, site, tasks
from hitzontzi.inbox.commands import inbox_commands


def init_app(app: Flask, settings: Settings) -> None:
    authentication.init_app(app, settings)
    site.init_app(app)
    live_updates.init_app(app, settings)
    tasks.init_app(app, settings)
    notifications.init_app(app)
    app.cli.add_command(inbox_commands)
