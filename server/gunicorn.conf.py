"""gunicorn settings. PORT, WEB_CONCURRENCY and command-line options override them."""

import gc
import os

from hitzontzi.config import load_settings
from hitzontzi.hunspell import load_hunspell
from hitzontzi.lexicon.lemmatizer.other_languages import load_lemma_dictionaries
from hitzontzi.spelling.dictionaries import get_dictionary_paths, verify_dictionaries

workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
threads = 8
keepalive = 5
# An access log would record search terms and client addresses.
accesslog = None
control_socket_disable = True


def on_starting(_arbiter: object) -> None:
    """Load the read-only language data before forking, so that the workers share its memory.

    preload_app would also share the Socket.IO host ID, which must differ between workers.
    """
    settings = load_settings()
    verify_dictionaries(settings)
    for base_path in get_dictionary_paths(settings).values():
        load_hunspell(base_path)
    load_lemma_dictionaries()
    # A garbage collection in a worker would otherwise write to the shared pages and copy them.
    gc.freeze()
