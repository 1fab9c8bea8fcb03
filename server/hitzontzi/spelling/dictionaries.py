"""The Hunspell dictionary of each translator language."""

import threading
from pathlib import Path

from hitzontzi.config import Settings
from hitzontzi.hunspell import (
    HunspellUnavailableError,
    find_dictionary_files,
    load_hunspell,
    load_library,
)
from hitzontzi.lexicon.languages import TranslatorLanguage


def get_dictionary_paths(settings: Settings) -> dict[TranslatorLanguage, Path]:
    return {"es": settings.hunspell_es_path, "eu": settings.hunspell_eu_path}


def verify_dictionaries(settings: Settings) -> None:
    """Exit if the Hunspell library or a dictionary file is missing."""
    try:
        load_library()
        for base_path in get_dictionary_paths(settings).values():
            find_dictionary_files(base_path)
    except HunspellUnavailableError as error:
        raise SystemExit(f"Invalid configuration. {error}") from None


def preload_dictionaries(settings: Settings) -> None:
    """Load in the background, so that neither start-up nor the first check waits."""
    for base_path in get_dictionary_paths(settings).values():
        threading.Thread(target=load_hunspell, args=[base_path]).start()
