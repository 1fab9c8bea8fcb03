"""The `flask lexicon` commands."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import click
import psycopg
from flask.cli import AppGroup
from sqlalchemy import func, select
from sqlalchemy.exc import DBAPIError

from hitzontzi.config import get_settings
from hitzontzi.database import create_session, get_engine
from hitzontzi.hunspell import HunspellUnavailableError
from hitzontzi.lexicon.importer import SourceFileError, import_lexicon
from hitzontzi.lexicon.importer.core_vocabulary_check import check_core_pairs
from hitzontzi.lexicon.models import Entry

lexicon_commands = AppGroup("lexicon", help="Manage the dictionary data.")

source_directory_option = click.option(
    "--source-directory",
    type=click.Path(exists=True, file_okay=False, path_type=Path),
    help="Read the source files from this directory instead of downloading them.",
)


@contextmanager
def report_errors() -> Iterator[None]:
    """Print the cause of an expected failure instead of a traceback."""
    try:
        yield
    except (SourceFileError, HunspellUnavailableError) as error:
        raise click.ClickException(str(error)) from error
    except (DBAPIError, psycopg.Error) as error:  # COPY raises the driver's own exceptions.
        cause = str(error).partition("\n")[0]
        raise click.ClickException(f"A database operation failed: {cause}") from error


@lexicon_commands.command("import")
@source_directory_option
@report_errors()
def run_import(source_directory: Path | None) -> None:
    """Replace the lexicon. Lookups use the previous one until the import has succeeded."""
    click.echo("Importing the lexicon. This takes one to two minutes.")
    import_lexicon(get_engine(), get_settings(), source_directory)
    print_headword_counts()


def print_headword_counts() -> None:
    query = (
        select(Entry.direction, func.count()).group_by(Entry.direction).order_by(Entry.direction)
    )
    with create_session() as session:
        for direction, headword_count in session.execute(query):
            click.echo(f"{direction}: {headword_count} headwords")


@lexicon_commands.command("check-core-vocabulary")
@source_directory_option
@report_errors()
def check_core_vocabulary(source_directory: Path | None) -> None:
    """List the core vocabulary's eu-es pairs that no external source confirms."""
    confirmations = check_core_pairs(get_settings(), source_directory)
    for (basque_key, spanish_key), is_confirmed in confirmations.items():
        if not is_confirmed:
            click.echo(f"{basque_key}\t{spanish_key}")
    confirmed_count, pair_count = sum(confirmations.values()), len(confirmations)
    click.echo(
        f"Confirmed: {confirmed_count} of {pair_count} pairs ({confirmed_count / pair_count:.1%})"
    )
