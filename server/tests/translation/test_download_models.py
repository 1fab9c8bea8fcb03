import shutil
import threading
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler

import pytest

from dev.marian_archives import ArchiveOptions, write_archives
from hitzontzi.translation import installation
from hitzontzi.translation.installation import ARCHIVE_PATHS


@pytest.fixture
def source_directory(archive_directory, tmp_path):
    return shutil.copytree(archive_directory, tmp_path / "source")


@pytest.fixture(autouse=True)
def _serve_source_directory(source_directory, monkeypatch):
    """Replace the publisher's address with a loopback server."""
    handler = partial(SimpleHTTPRequestHandler, directory=source_directory)
    with HTTPServer(("127.0.0.1", 0), handler) as server:
        url = f"http://127.0.0.1:{server.server_port}"
        monkeypatch.setattr(installation, "ARCHIVE_BASE_URL", url)
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield
        server.shutdown()


@pytest.fixture
def previous_model_file(settings):
    file_path = settings.translation_model_directory / "eu-es" / "previous.bin"
    file_path.parent.mkdir(parents=True)
    file_path.touch()
    return file_path


def run_command(app, *options):
    return app.test_cli_runner().invoke(args=["translation", "download-models", *map(str, options)])


def translate_text(client, text):
    return client.post("/translate", json={"from": "es", "to": "eu", "text": text}).json


def test_downloaded_models_serve_translations(app, client):
    assert run_command(app).exit_code == 0

    payload = translate_text(client, "¿Qué tal?")
    assert (payload["target"], payload["sources"]) == ("¿QUÉ TAL?", ["OPUS-MT"])


def test_output_has_a_progress_bar_and_one_translation_per_direction(app):
    result = run_command(app)

    assert "100%" in result.stderr
    assert "eu-es: Gaur etxera noa. -> GAUR ETXERA NOA." in result.stdout
    assert "es-eu: Hoy voy a casa. -> HOY VOY A CASA." in result.stdout


def test_source_directory_is_read_instead_of_the_server(app, archive_directory, source_directory):
    shutil.rmtree(source_directory)

    assert run_command(app, "--source-directory", archive_directory).exit_code == 0


def test_plain_text_vocabularies_are_converted(app, client, source_directory):
    write_archives(source_directory, ArchiveOptions(has_yaml_vocabularies=False))

    run_command(app)

    assert translate_text(client, "dijo: 'sí' y \"no\"")["target"] == "DIJO: 'SÍ' Y \"NO\""


def test_licence_is_installed_with_the_model(app, settings):
    run_command(app)

    assert (settings.translation_model_directory / "eu-es" / "LICENSE").is_file()


def test_previous_models_are_replaced(app, settings, previous_model_file):
    run_command(app)

    names = {path.name for path in settings.translation_model_directory.iterdir()}
    assert names == {"eu-es", "es-eu"}
    assert not previous_model_file.exists()


def test_failed_download_keeps_the_previous_models(app, source_directory, previous_model_file):
    (source_directory / ARCHIVE_PATHS["es-eu"]).unlink()

    result = run_command(app)

    assert result.exit_code == 1
    assert "spa-eus/opus-2021-02-18.zip: 404" in result.stderr
    assert previous_model_file.exists()


def test_corrupt_archive_keeps_the_previous_models(app, source_directory, previous_model_file):
    (source_directory / ARCHIVE_PATHS["es-eu"]).write_text("<html></html>")

    result = run_command(app)

    assert "spa-eus/opus-2021-02-18.zip: File is not a zip file" in result.stderr
    assert previous_model_file.exists()


def test_failed_verification_keeps_the_previous_models(app, source_directory, previous_model_file):
    write_archives(source_directory, ArchiveOptions(emits_end_token=False))

    result = run_command(app)

    assert "the model returned no translation for 'Gaur etxera noa.'" in result.stderr
    assert previous_model_file.exists()
