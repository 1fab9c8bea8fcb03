"""The `flask lexicon` commands."""

from flask.cli import AppGroup

lexicon_commands = AppGroup("lexicon", help="Manage the dictionary data.")
