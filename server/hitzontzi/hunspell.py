"""A binding to the system's Hunspell library.

ctypes releases the GIL during each call, so a slow `suggest` does not block other requests.
"""

import ctypes
import ctypes.util
import math
import threading
import time
from collections.abc import Iterable
from functools import cache
from pathlib import Path

from cachetools import LRUCache

REPLACEMENT_CACHE_SIZE = 1024

StringArray = ctypes.POINTER(ctypes.c_char_p)


class HunspellUnavailableError(RuntimeError):
    """The shared library or a dictionary file is missing."""


@cache
def load_library() -> ctypes.CDLL:
    library_path = ctypes.util.find_library("hunspell-1.7")
    if library_path is None:
        raise HunspellUnavailableError(
            "The shared library hunspell-1.7 was not found. Install Hunspell "
            "(Debian: libhunspell-1.7-0; Homebrew: hunspell)."
        )
    library = ctypes.CDLL(library_path)
    array_pointer = ctypes.POINTER(StringArray)
    library.Hunspell_create.argtypes = [ctypes.c_char_p, ctypes.c_char_p]
    library.Hunspell_create.restype = ctypes.c_void_p
    library.Hunspell_spell.argtypes = [ctypes.c_void_p, ctypes.c_char_p]
    library.Hunspell_suggest.argtypes = [ctypes.c_void_p, array_pointer, ctypes.c_char_p]
    library.Hunspell_free_list.argtypes = [ctypes.c_void_p, array_pointer, ctypes.c_int]
    return library


def find_dictionary_files(base_path: Path) -> list[Path]:
    """Return `<base_path>.aff` and `<base_path>.dic`, or raise if one does not exist."""
    file_paths = [Path(f"{base_path}.aff"), Path(f"{base_path}.dic")]
    for file_path in file_paths:
        if not file_path.is_file():
            raise HunspellUnavailableError(
                f"The Hunspell file {file_path} does not exist. "
                "Check HUNSPELL_EU_PATH and HUNSPELL_ES_PATH."
            )
    return file_paths


class Hunspell:
    """One UTF-8 dictionary. A lock serializes calls, because a handle is not thread-safe."""

    def __init__(self, base_path: Path) -> None:
        self._library = load_library()
        self._handle = self._library.Hunspell_create(*map(bytes, find_dictionary_files(base_path)))
        self._lock = threading.Lock()
        # The app resubmits the same misspellings after every pause in typing.
        self._replacement_cache: LRUCache[str, tuple[str, ...]] = LRUCache(REPLACEMENT_CACHE_SIZE)

    def is_correct(self, word: str) -> bool:
        return bool(self.filter_correct([word]))

    def filter_correct(self, words: Iterable[str]) -> list[str]:
        """Return the correct words. A batch waits once, not per word, for a running `suggest`."""
        spell = self._library.Hunspell_spell
        with self._lock:
            return [word for word in words if spell(self._handle, word.encode())]

    def suggest_replacements(self, word: str, deadline: float = math.inf) -> tuple[str, ...]:
        """Call `suggest`, unless `time.monotonic()` passes `deadline` before the lock is free."""
        with self._lock:
            if word not in self._replacement_cache and time.monotonic() < deadline:
                self._replacement_cache[word] = self._call_suggest(word)
            return self._replacement_cache.get(word, ())

    def _call_suggest(self, word: str) -> tuple[str, ...]:
        array = StringArray()
        count = self._library.Hunspell_suggest(self._handle, ctypes.byref(array), word.encode())
        replacements = tuple(array[index].decode() for index in range(count))
        self._library.Hunspell_free_list(self._handle, ctypes.byref(array), count)
        return replacements


_loaded_dictionaries: dict[Path, Hunspell] = {}
_loading_lock = threading.Lock()


def load_hunspell(base_path: Path) -> Hunspell:
    """Load a dictionary once per process: the Basque one takes several seconds."""
    # Hunspell_create initializes global tables, so two calls must not overlap.
    with _loading_lock:
        if base_path not in _loaded_dictionaries:
            _loaded_dictionaries[base_path] = Hunspell(base_path)
        return _loaded_dictionaries[base_path]
