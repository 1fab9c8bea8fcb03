"""A size-bounded cache in front of an upstream request."""

import pickle
import threading
import time
from collections.abc import Callable
from concurrent.futures import Executor, Future
from typing import Generic, TypeVar

from cachetools import TTLCache

from hitzontzi.encyclopedia.upstream import UpstreamTimeoutError

CACHE_TTL_SECONDS = 15 * 60
# Accounts for the key and the bookkeeping, so that the number of small entries is bounded too.
ENTRY_OVERHEAD_BYTES = 2048

Value = TypeVar("Value")


def estimate_entry_bytes(value: object) -> int:
    return len(pickle.dumps(value)) + ENTRY_OVERHEAD_BYTES


class CachedLoader(Generic[Value]):
    """Caches the results of `load(key, deadline)`, but not its exceptions.

    Concurrent calls with one key share one load. Loads run in `executor`, which limits their
    concurrency and enforces the deadline: httpx's timeouts apply to each socket operation.
    """

    def __init__(
        self, load: Callable[[str, float], Value], executor: Executor, max_bytes: int
    ) -> None:
        self._load = load
        self._executor = executor
        self._lock = threading.Lock()
        self._pending_loads: dict[str, Future[Value]] = {}
        self._cache: TTLCache[str, Value] = TTLCache(
            max_bytes, CACHE_TTL_SECONDS, getsizeof=estimate_entry_bytes
        )

    def get(self, key: str, deadline: float) -> Value:
        with self._lock:
            try:
                return self._cache[key]
            except KeyError:
                future = self._pending_loads.get(key) or self._start_load(key, deadline)
        try:
            return future.result(timeout=deadline - time.monotonic())
        except TimeoutError:
            raise UpstreamTimeoutError from None

    def _start_load(self, key: str, deadline: float) -> Future[Value]:
        self._pending_loads[key] = self._executor.submit(self._load_and_store, key, deadline)
        return self._pending_loads[key]

    def _load_and_store(self, key: str, deadline: float) -> Value:
        try:
            value = self._load(key, deadline)
            with self._lock:
                self._cache[key] = value
            return value
        finally:
            with self._lock:
                del self._pending_loads[key]
