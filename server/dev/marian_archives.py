"""Generates archives in the OPUS-MT format, for the tests and the speed benchmark.

The model is a real Transformer whose weights are constructed, not trained: output position i
attends to source position i and emits the same token index. The target vocabulary is the source
vocabulary in upper case, so the expected translation of a text is `text.upper()`.
"""

import io
import zipfile
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import sentencepiece
import yaml
from numpy.typing import ArrayLike, NDArray

from hitzontzi.translation.installation import ARCHIVE_PATHS

# A hidden state is a one-hot token index followed by a one-hot position.
TOKEN_COUNT = 256
POSITION_COUNT = 256
HIDDEN_SIZE = TOKEN_COUNT + POSITION_COUNT
ALPHABET = "abcdefghijklmnñopqrstuvwxyzáéíóú0123456789.,;:¿?¡!'\""

Weights = dict[str, NDArray[np.float32]]


@dataclass(frozen=True)
class ArchiveOptions:
    tokenizer_training_text: str = ""
    layer_count: int = 1
    feed_forward_size: int = 8
    vocabulary_size: int = TOKEN_COUNT
    has_yaml_vocabularies: bool = True
    emits_end_token: bool = True


def write_archives(output_directory: Path, options: ArchiveOptions) -> None:
    """Write the archive of each direction, at its path in ARCHIVE_PATHS."""
    archive = create_archive(options)
    for archive_path in ARCHIVE_PATHS.values():
        (output_directory / archive_path).parent.mkdir(parents=True, exist_ok=True)
        (output_directory / archive_path).write_bytes(archive)


def create_archive(options: ArchiveOptions) -> bytes:
    tokenizer_model = train_tokenizer(options.tokenizer_training_text)
    tokenizer = sentencepiece.SentencePieceProcessor(model_proto=tokenizer_model)
    tokens = [tokenizer.id_to_piece(index) for index in range(2, len(tokenizer))]
    tokens += [f"<unused{index}>" for index in range(len(tokenizer), options.vocabulary_size)]
    suffix = "vocab.yml" if options.has_yaml_vocabularies else "vocab"
    vocabularies = {
        f"opus.src.{suffix}": ["</s>", "<unk>", *tokens],
        f"opus.trg.{suffix}": ["</s>", "<unk>", *map(str.upper, tokens)],
    }
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w") as archive:
        decoder_config = {"models": ["opus.npz"], "vocabs": list(vocabularies)}
        archive.writestr("decoder.yml", yaml.safe_dump(decoder_config))
        archive.writestr("opus.npz", serialize_model(options))
        archive.writestr("source.spm", tokenizer_model)
        archive.writestr("LICENSE", "Generated test data.\n")
        for name, vocabulary in vocabularies.items():
            archive.writestr(name, serialize_vocabulary(vocabulary, options))
    return buffer.getvalue()


def train_tokenizer(training_text: str) -> bytes:
    model = io.BytesIO()
    sentencepiece.SentencePieceTrainer.train(
        sentence_iterator=iter([*ALPHABET, *training_text.splitlines()]),
        model_writer=model,
        model_type="bpe",
        vocab_size=TOKEN_COUNT,
        hard_vocab_limit=False,
        character_coverage=1.0,
        normalization_rule_name="nmt_nfkc_cf",
        eos_id=0,
        unk_id=1,
        bos_id=-1,
        minloglevel=2,
    )
    return model.getvalue()


def serialize_vocabulary(tokens: list[str], options: ArchiveOptions) -> str:
    if options.has_yaml_vocabularies:
        indexes = {token: index for index, token in enumerate(tokens)}
        return yaml.safe_dump(indexes, allow_unicode=True)
    return "".join(f"{token}\n" for token in tokens)


def serialize_model(options: ArchiveOptions) -> bytes:
    config = {
        "type": "transformer",
        "enc-depth": options.layer_count,
        "dec-depth": options.layer_count,
        "transformer-heads": 1,
        "transformer-decoder-autoreg": "self-attention",
        "transformer-ffn-activation": "swish",
        "transformer-guided-alignment-layer": "last",
        "transformer-no-projection": False,
        "transformer-preprocess": "",
        "transformer-postprocess": "dan",
        "transformer-postprocess-emb": "d",
    }
    # Marian stores its configuration in the .npz file, as a NUL-terminated string.
    config_array = np.frombuffer(yaml.safe_dump(config).encode() + b"\0", np.int8)
    buffer = io.BytesIO()
    arrays: dict[str, ArrayLike] = {"special:model.yml": config_array, **create_weights(options)}
    np.savez(buffer, allow_pickle=False, **arrays)
    return buffer.getvalue()


def create_weights(options: ArchiveOptions) -> Weights:
    weights: Weights = {
        "Wemb": np.eye(options.vocabulary_size, HIDDEN_SIZE, dtype=np.float32),
        "Wpos": np.eye(POSITION_COUNT, HIDDEN_SIZE, TOKEN_COUNT, dtype=np.float32),
        "decoder_ff_logit_out_b": np.zeros((1, options.vocabulary_size), np.float32),
    }
    weights["Wemb"][TOKEN_COUNT:] = 0
    # The model multiplies token embeddings by the same factor.
    weights["Wpos"] *= HIDDEN_SIZE**0.5
    if not options.emits_end_token:
        weights["decoder_ff_logit_out_b"][0, 0] = -1000

    attention_shapes = dict.fromkeys("qkvo", (HIDDEN_SIZE, HIDDEN_SIZE))
    feed_forward_shapes = {
        "1": (HIDDEN_SIZE, options.feed_forward_size),
        "2": (options.feed_forward_size, HIDDEN_SIZE),
    }
    for number in range(1, options.layer_count + 1):
        for layer in (f"encoder_l{number}", f"decoder_l{number}"):
            weights |= create_identity_sublayer(f"{layer}_self", "Wo", attention_shapes)
            weights |= create_identity_sublayer(f"{layer}_ffn", "ffn", feed_forward_shapes)
        weights |= create_identity_sublayer(f"decoder_l{number}_context", "Wo", attention_shapes)

    # The last cross-attention matches positions. Its output outweighs the residual connection.
    scope = f"decoder_l{options.layer_count}_context"
    np.fill_diagonal(weights[f"{scope}_Wq"][TOKEN_COUNT:, TOKEN_COUNT:], 2)
    np.fill_diagonal(weights[f"{scope}_Wk"][TOKEN_COUNT:, TOKEN_COUNT:], 2)
    np.fill_diagonal(weights[f"{scope}_Wv"][:TOKEN_COUNT, :TOKEN_COUNT], 1)
    np.fill_diagonal(weights[f"{scope}_Wo"], 100)
    return weights


def create_identity_sublayer(
    scope: str, normalization_name: str, shapes: dict[str, tuple[int, int]]
) -> Weights:
    """Create zero projections, so that only the residual connection contributes."""
    weights: Weights = {
        f"{scope}_{normalization_name}_ln_scale": np.ones((1, HIDDEN_SIZE), np.float32),
        f"{scope}_{normalization_name}_ln_bias": np.zeros((1, HIDDEN_SIZE), np.float32),
    }
    for suffix, shape in shapes.items():
        weights[f"{scope}_W{suffix}"] = np.zeros(shape, np.float32)
        weights[f"{scope}_b{suffix}"] = np.zeros((1, shape[1]), np.float32)
    return weights
