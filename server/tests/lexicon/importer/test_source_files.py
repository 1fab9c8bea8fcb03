import threading
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler

import pytest

from hitzontzi.lexicon.importer import SourceFileError, source_files
from hitzontzi.lexicon.importer.source_files import get_source_files

FILE_NAME = "frequency-words/eu_50k.txt"


@pytest.fixture
def file_server(source_directory, tmp_path, monkeypatch):
    """A loopback server for `source_directory`, to which the manifest's URLs point."""
    handler = partial(SimpleHTTPRequestHandler, directory=source_directory)
    with HTTPServer(("127.0.0.1", 0), handler) as server:
        lines = source_files.MANIFEST_PATH.read_text().splitlines()
        base_url = f"http://127.0.0.1:{server.server_port}"
        source_files.MANIFEST_PATH.write_text(
            "".join(f"{line} {base_url}/{line.split()[0]}\n" for line in lines)
        )
        monkeypatch.setattr(source_files, "CACHE_DIRECTORY", tmp_path / "cache")
        monkeypatch.setenv("no_proxy", "127.0.0.1")
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


def test_downloads_each_file(file_server, source_directory):
    expected_contents = [path.read_bytes() for path in get_source_files(source_directory)]
    assert [path.read_bytes() for path in get_source_files(None)] == expected_contents


def test_does_not_download_a_cached_file(file_server, source_directory):
    paths = get_source_files(None)
    (source_directory / FILE_NAME).unlink()
    assert get_source_files(None) == paths


def test_download_error_names_the_http_status(file_server, source_directory):
    (source_directory / FILE_NAME).unlink()
    with pytest.raises(SourceFileError, match=rf"{FILE_NAME}.*404"):
        get_source_files(None)


def test_rejects_a_download_with_another_checksum(file_server, source_directory):
    (source_directory / FILE_NAME).write_text("eta 1\n")
    with pytest.raises(SourceFileError, match=rf"{FILE_NAME}.*SHA256"):
        get_source_files(None)


def test_download_times_out(file_server, monkeypatch):
    file_server.shutdown()
    monkeypatch.setattr(source_files, "DOWNLOAD_TIMEOUT_SECONDS", 0.05)
    with pytest.raises(SourceFileError, match="timed out"):
        get_source_files(None)


def test_names_a_missing_local_file(source_directory):
    (source_directory / FILE_NAME).unlink()
    with pytest.raises(SourceFileError, match=f"{FILE_NAME}: No such file"):
        get_source_files(source_directory)
