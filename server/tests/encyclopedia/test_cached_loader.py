import threading
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest

from hitzontzi.encyclopedia.cached_loader import CachedLoader
from hitzontzi.encyclopedia.upstream import UpstreamError, UpstreamTimeoutError
from hitzontzi.encyclopedia.wikipedia import create_deadline


@pytest.fixture
def executor():
    with ThreadPoolExecutor(2) as executor:
        yield executor


def test_least_recently_used_entry_is_evicted_at_the_size_limit(executor):
    load = Mock(return_value=bytes(40_000))
    loader = CachedLoader(load, executor, max_bytes=100_000)

    for key in "abacab":
        loader.get(key, create_deadline())

    assert [call.args[0] for call in load.call_args_list] == ["a", "b", "c", "b"]


def test_failure_is_not_cached(executor):
    loader = CachedLoader(Mock(side_effect=[UpstreamError("failure"), "value"]), executor, 10_000)
    with pytest.raises(UpstreamError):
        loader.get("key", create_deadline())

    assert loader.get("key", create_deadline()) == "value"


def test_calls_during_a_load_share_it(executor):
    release_event = threading.Event()
    load = Mock(side_effect=lambda *_: release_event.wait(timeout=10))
    loader = CachedLoader(load, executor, max_bytes=10_000)

    for _ in range(2):
        with pytest.raises(UpstreamTimeoutError):
            loader.get("key", deadline=0)
    release_event.set()
    executor.shutdown()

    assert load.call_count == 1
