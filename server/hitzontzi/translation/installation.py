"""Downloads the OPUS-MT archives, and converts, verifies and installs their models."""

import shutil
import zipfile
from pathlib import Path
from tempfile import TemporaryDirectory

import pooch
import yaml
from ctranslate2.converters import MarianConverter

from hitzontzi.lexicon.languages import Direction
from hitzontzi.translation.opus_mt import MODEL_DIRECTIONS, TOKENIZER_FILE_NAME, OpusMtEngine

ARCHIVE_BASE_URL = "https://object.pouta.csc.fi/Tatoeba-MT-models"
# Relative to ARCHIVE_BASE_URL and to --source-directory.
ARCHIVE_PATHS: dict[Direction, Path] = {
    "eu-es": Path("eus-spa/opus-2021-02-18.zip"),
    "es-eu": Path("spa-eus/opus-2021-02-18.zip"),
}
VERIFICATION_SENTENCES: dict[Direction, str] = {
    "eu-es": "Gaur etxera noa.",
    "es-eu": "Hoy voy a casa.",
}


class InstallationError(RuntimeError):
    """A step before the replacement of the installed models failed."""


def download_archives(output_directory: Path) -> None:
    """Download both archives. pooch logs the SHA-256 of each, because no checksum is pinned."""
    for archive_path in ARCHIVE_PATHS.values():
        url = f"{ARCHIVE_BASE_URL}/{archive_path.as_posix()}"
        try:
            pooch.retrieve(
                url,
                known_hash=None,
                fname=archive_path.name,
                path=output_directory / archive_path.parent,
                progressbar=True,
            )
        except OSError as error:
            raise InstallationError(f"Cannot download {url}: {error}") from error


def install_models(source_directory: Path, model_directory: Path) -> dict[Direction, str]:
    """Replace the installed models if both new ones work. Return their verification output."""
    model_directory.mkdir(parents=True, exist_ok=True)
    # Staging inside model_directory keeps each rename on one file system.
    with TemporaryDirectory(dir=model_directory, prefix=".staging-") as directory_name:
        staging_directory = Path(directory_name)
        translations = {}
        for direction in MODEL_DIRECTIONS:
            archive_path = source_directory / ARCHIVE_PATHS[direction]
            try:
                convert_archive(archive_path, staging_directory / direction)
                translations[direction] = verify_model(staging_directory, direction)
            except (OSError, KeyError, RuntimeError, ValueError, zipfile.BadZipFile) as error:
                raise InstallationError(f"Cannot install {archive_path}: {error}") from error
        for direction in MODEL_DIRECTIONS:
            if (model_directory / direction).exists():
                (model_directory / direction).rename(staging_directory / f"previous-{direction}")
            (staging_directory / direction).rename(model_directory / direction)
    return translations


def convert_archive(archive_path: Path, output_directory: Path) -> None:
    """Write an int8 CTranslate2 model, with the archive's tokenizer, licence and README."""
    with TemporaryDirectory(dir=output_directory.parent) as directory_name:
        directory = Path(directory_name)
        with zipfile.ZipFile(archive_path) as archive:
            archive.extractall(directory)
        config = yaml.safe_load((directory / "decoder.yml").read_bytes())
        vocabulary_paths = [str(convert_vocabulary(directory / name)) for name in config["vocabs"]]
        converter = MarianConverter(str(directory / config["models"][0]), vocabulary_paths)
        converter.convert(str(output_directory), quantization="int8")
        credit_paths = [*directory.glob("LICENSE*"), *directory.glob("README*")]
        for file_path in [directory / TOKENIZER_FILE_NAME, *credit_paths]:
            shutil.copy(file_path, output_directory)


def convert_vocabulary(vocabulary_path: Path) -> Path:
    """Return the path of the vocabulary in YAML, the only format that MarianConverter reads.

    Marian's other format, which some OPUS-MT archives use, has one token per line.
    """
    if vocabulary_path.suffix in {".yml", ".yaml"}:
        return vocabulary_path
    yaml_path = vocabulary_path.with_name(f"{vocabulary_path.name}.yml")
    with vocabulary_path.open(encoding="utf-8") as lines:
        escaped_tokens = [line.removesuffix("\n").replace("'", "''") for line in lines]
    items = (f"'{token}': {index}\n" for index, token in enumerate(escaped_tokens))
    yaml_path.write_text("".join(items), encoding="utf-8")
    return yaml_path


def verify_model(model_directory: Path, direction: Direction) -> str:
    sentence = VERIFICATION_SENTENCES[direction]
    [translation] = OpusMtEngine(model_directory).translate_sentences([sentence], direction)
    if not translation:
        raise ValueError(f"the model returned no translation for {sentence!r}")
    return translation
