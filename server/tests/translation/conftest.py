import pytest

from dev.marian_archives import ArchiveOptions, write_archives
from hitzontzi.translation.installation import install_models


@pytest.fixture(scope="session")
def archive_directory(tmp_path_factory):
    """Archives of a model that translates a text to upper case, one token per character."""
    directory = tmp_path_factory.mktemp("archives")
    write_archives(directory, ArchiveOptions())
    return directory


@pytest.fixture(scope="session")
def installed_model_directory(archive_directory, tmp_path_factory):
    directory = tmp_path_factory.mktemp("models")
    install_models(archive_directory, directory)
    return directory


@pytest.fixture
def settings(settings, tmp_path):
    """Settings whose model directory is empty."""
    return settings.model_copy(update={"translation_model_directory": tmp_path / "models"})
