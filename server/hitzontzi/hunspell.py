"""A binding to the system's Hunspell library.

ctypes releases the GIL during each call, so a slow `suggest` does not block other requests.
"""

import ctypes
import ctypes.util
import threading
from functools import cache
from pathlib import Path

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


class Hunspell:
    """One UTF-8 dictionary. A lock serializes calls, because a handle is not thread-safe."""

    def __init__(self, base_path: Path) -> None:
        """Load `<base_path>.aff` and `<base_path>.dic`."""
        file_paths = [Path(f"{base_path}.aff"), Path(f"{base_path}.dic")]
        for file_path in file_paths:
            if not file_path.is_file():
                raise HunspellUnavailableError(
                    f"The Hunspell file {file_path} does not exist. "
                    "Check HUNSPELL_EU_PATH and HUNSPELL_ES_PATH."
                )
        self._library = load_library()
        self._handle = self._library.Hunspell_create(*map(bytes, file_paths))
        self._lock = threading.Lock()

    def is_correct(self, word: str) -> bool:
        with self._lock:
            return bool(self._library.Hunspell_spell(self._handle, word.encode()))

    def suggest_replacements(self, word: str) -> list[str]:
        array = StringArray()
        with self._lock:
            count = self._library.Hunspell_suggest(self._handle, ctypes.byref(array), word.encode())
            replacements = [array[index].decode() for index in range(count)]
            self._library.Hunspell_free_list(self._handle, ctypes.byref(array), count)
        return replacements


@cache
def load_hunspell(base_path: Path) -> Hunspell:
    """Load a dictionary once per process: the Basque one takes several seconds."""
    return Hunspell(base_path)
