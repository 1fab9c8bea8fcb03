"""Downloads and verifies the source files that the manifest pins."""

from pathlib import Path

import pooch
from tqdm import tqdm

MANIFEST_PATH = Path(__file__).parent.parent / "data" / "source-manifest.txt"
CACHE_DIRECTORY = pooch.os_cache("hitzontzi") / "lexicon"
DOWNLOAD_TIMEOUT_SECONDS = 10


class SourceFileError(Exception):
    """A source file is unavailable or invalid. The message is one line that names the cause."""


def get_source_files(source_directory: Path | None) -> list[Path]:
    """Return the verified files in `source_directory`. If it is None, download them to a cache."""
    registry = pooch.create(source_directory or CACHE_DIRECTORY, base_url="")
    registry.load_registry(MANIFEST_PATH)
    if source_directory is None:
        # pooch logs each URL, which would break up the progress bar.
        pooch.get_logger().setLevel("WARNING")
        with tqdm(registry.registry_files, desc="Downloading", unit="file", leave=False) as names:
            return [download_file(registry, name) for name in names]
    return [
        verify_file(source_directory / name, checksum)
        for name, checksum in registry.registry.items()
    ]


def download_file(registry: pooch.Pooch, name: str) -> Path:
    downloader = pooch.HTTPDownloader(timeout=DOWNLOAD_TIMEOUT_SECONDS)
    try:
        return Path(registry.fetch(name, downloader=downloader))
    except (OSError, ValueError) as error:  # pooch raises ValueError for a checksum mismatch.
        raise SourceFileError(f"The download of {name} failed: {error}") from error


def verify_file(path: Path, expected_checksum: str) -> Path:
    try:
        checksum = pooch.file_hash(str(path))
    except OSError as error:
        raise SourceFileError(f"Cannot read {path}: {error.strerror}.") from error
    if checksum != expected_checksum:
        raise SourceFileError(
            f"{path} is corrupt: its SHA-256 checksum is {checksum}, expected {expected_checksum}."
        )
    return path
