"""The `flask translation` commands."""

from pathlib import Path
from tempfile import TemporaryDirectory

import click
from flask.cli import AppGroup

from hitzontzi.config import get_settings
from hitzontzi.translation.installation import (
    ARCHIVE_PATHS,
    VERIFICATION_SENTENCES,
    InstallationError,
    download_archives,
    install_models,
)

translation_commands = AppGroup("translation", help="Manage the translation models.")


@translation_commands.command("download-models")
@click.option(
    "--source-directory",
    type=click.Path(exists=True, file_okay=False, path_type=Path),
    help=f"Read {' and '.join(map(str, ARCHIVE_PATHS.values()))} from this directory.",
)
def download_models(source_directory: Path | None) -> None:
    """Install the OPUS-MT models in TRANSLATION_MODEL_DIRECTORY."""
    model_directory = get_settings().translation_model_directory
    try:
        with TemporaryDirectory() as download_directory:
            if source_directory is None:
                source_directory = Path(download_directory)
                download_archives(source_directory)
            translations = install_models(source_directory, model_directory)
    except InstallationError as error:
        raise click.ClickException(f"{error}\nThe installed models are unchanged.") from error
    for direction, translation in translations.items():
        click.echo(f"{direction}: {VERIFICATION_SENTENCES[direction]} -> {translation}")
    click.echo(f"Installed the models in {model_directory}.")
