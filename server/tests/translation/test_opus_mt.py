from itertools import chain

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from hitzontzi.translation.opus_mt import (
    MAX_BATCH_TOKENS,
    MAX_SEGMENT_TOKENS,
    OpusMtEngine,
    create_batches,
    split_segments,
)


@pytest.fixture(scope="module")
def opus_mt(installed_model_directory):
    return OpusMtEngine(installed_model_directory)


def test_sentences_keep_their_order_across_batches(opus_mt):
    sentences = [f"{index} {'a' * (index * 7 % 30)}." for index in range(20)]

    assert opus_mt.translate_sentences(sentences, "eu-es") == list(map(str.upper, sentences))


def test_long_sentence_is_not_truncated(opus_mt):
    sentence = " ".join(f"etxe {index}" for index in range(40))

    assert opus_mt.translate_sentences([sentence], "eu-es") == [sentence.upper()]


def test_token_outside_the_vocabulary_is_copied(opus_mt):
    assert opus_mt.translate_sentences(["hola 😀"], "es-eu") == ["HOLA 😀"]


def test_input_is_normalized_like_the_training_data(opus_mt):
    assert opus_mt.translate_sentences(["“ni\u00adn\u0303o”"], "es-eu") == ['"NIÑO"']


def test_long_sentence_is_split_at_a_clause_boundary():
    clause = ("▁etxe",) * (MAX_SEGMENT_TOKENS - 10) + (",",)

    assert split_segments([*clause, *clause]) == [clause, clause]


@settings(derandomize=True, max_examples=50, deadline=None)
@given(st.lists(st.sampled_from(["▁etxe", "ra", ","]), min_size=70, max_size=300))
def test_segments_are_bounded_and_concatenate_to_the_input(tokens):
    segments = split_segments(tokens)

    assert list(chain(*segments)) == tokens
    assert max(map(len, segments)) <= MAX_SEGMENT_TOKENS


def test_padded_batches_are_bounded():
    batches = create_batches([("a",) * length for length in range(1, MAX_SEGMENT_TOKENS + 1)])

    assert max(len(batch) * len(batch[-1]) for batch in batches) <= MAX_BATCH_TOKENS
