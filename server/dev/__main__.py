"""The commands behind `npm run dev` and the browser tests: `python -m dev --help`."""

import logging
import os
from pathlib import Path

import click
from sqlalchemy import make_url, select
from sqlalchemy.exc import DBAPIError

from dev.app import run_dev_server
from dev.databases import create_temporary_database, get_database_url, prepare_database
from dev.settings import create_dev_settings
from hitzontzi.database import create_database_engine
from hitzontzi.hunspell import HunspellUnavailableError, load_library
from hitzontzi.lexicon.importer import SourceFileError, import_core_vocabulary, import_lexicon
from hitzontzi.lexicon.models import LexiconImport


def import_missing_lexicon(database_url: str) -> None:
    """Run the full import unless one has succeeded. If it fails, import the core vocabulary."""
    engine = create_database_engine(database_url)
    settings = create_dev_settings(database_url)
    with engine.connect() as connection:
        if connection.scalar(select(LexiconImport.has_external_sources)):
            return
    source_directory = os.environ.get("LEXICON_SOURCE_DIRECTORY")
    try:
        import_lexicon(engine, settings, Path(source_directory) if source_directory else None)
    except SourceFileError as error:
        click.secho(
            f"{error}\nImporting the core vocabulary alone; the next start tries again.",
            fg="yellow",
        )
        import_core_vocabulary(engine, settings)


@click.group()
def run_cli() -> None:
    # Werkzeug's request log would print search terms.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)


@run_cli.command("prepare")
def prepare_dev_database() -> None:
    """Create and migrate the database at DATABASE_URL, and import the lexicon."""
    database_url = get_database_url()
    try:
        load_library()
        prepare_database(database_url)
    except HunspellUnavailableError as error:
        raise click.ClickException(str(error)) from error
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        raise click.ClickException(
            f"Start PostgreSQL, or set DATABASE_URL: {make_url(database_url)} failed ({cause})."
        ) from error
    import_missing_lexicon(database_url)


@run_cli.command("serve")
def serve_dev_database() -> None:
    """Serve the database at DATABASE_URL to the LAN, so that a phone can connect."""
    run_dev_server(get_database_url(), host="0.0.0.0")


@run_cli.command("serve-temporary")
def serve_temporary_database() -> None:
    """Serve the core vocabulary on loopback, from a database that is dropped on SIGINT."""
    with create_temporary_database() as database_url:
        engine = create_database_engine(database_url)
        import_core_vocabulary(engine, create_dev_settings(database_url))
        run_dev_server(database_url, host="127.0.0.1")


if __name__ == "__main__":
    run_cli()
