"""Runs the OPUS-MT models with CTranslate2 and SentencePiece."""

import threading
import time
from collections.abc import Iterator
from pathlib import Path
from typing import Final

import ctranslate2
import sentencepiece

from hitzontzi.lexicon.languages import Direction
from hitzontzi.lexicon.normalization import INVISIBLE_CHARACTERS
from hitzontzi.translation.engine import ModelMissingError, TranslationTimeoutError

MODEL_DIRECTIONS: Final[tuple[Direction, ...]] = ("eu-es", "es-eu")
TOKENIZER_FILE_NAME = "source.spm"

# A running batch cannot be cancelled. No batch starts after the timeout, and the token limits
# bound the last one, so that a request ends within the app's timeout of 10 s.
TIMEOUT_SECONDS = 6.0
MAX_SEGMENT_TOKENS = 80
MAX_BATCH_TOKENS = 160
BEAM_SIZE = 2

END_TOKEN = "</s>"
WORD_START_MARKER = "▁"
# The training data has ASCII quotation marks. SentencePiece applies NFKC itself.
ASCII_QUOTATION_MARKS = str.maketrans("“”‘’", "\"\"''")

# The tokens of a sentence, or of one part of a sentence that exceeds MAX_SEGMENT_TOKENS.
Segment = tuple[str, ...]


def is_model_installed(model_directory: Path, direction: Direction) -> bool:
    return bool(ctranslate2.contains_model(str(model_directory / direction)))


class OpusMtModel:
    """The model of one direction."""

    def __init__(self, directory: Path) -> None:
        self._tokenizer = sentencepiece.SentencePieceProcessor(str(directory / TOKENIZER_FILE_NAME))
        # gunicorn already runs one process per CPU.
        self._translator = ctranslate2.Translator(str(directory), intra_threads=1)

    def tokenize_sentence(self, sentence: str) -> list[str]:
        text = INVISIBLE_CHARACTERS.sub("", sentence).translate(ASCII_QUOTATION_MARKS)
        return list(self._tokenizer.encode(text, out_type=str))

    def translate_batch(self, batch: list[Segment]) -> list[str]:
        results = self._translator.translate_batch(
            [list(segment) for segment in batch],
            beam_size=BEAM_SIZE,
            max_decoding_length=2 * max(map(len, batch)) + 16,
            replace_unknowns=True,
            return_end_token=True,
        )
        return [detokenize_hypothesis(result.hypotheses[0]) for result in results]


class OpusMtEngine:
    """Loads each model on first use, and translates for one request at a time."""

    name = "OPUS-MT"

    def __init__(self, model_directory: Path, timeout_seconds: float = TIMEOUT_SECONDS) -> None:
        self._model_directory = model_directory
        self._timeout_seconds = timeout_seconds
        self._models: dict[Direction, OpusMtModel] = {}
        self._lock = threading.Lock()

    def translate_sentences(self, sentences: list[str], direction: Direction) -> list[str]:
        deadline = time.monotonic() + self._timeout_seconds
        if not self._lock.acquire(timeout=self._timeout_seconds):
            raise self._create_timeout_error()
        try:
            return self._translate_before(deadline, self._load_model(direction), sentences)
        finally:
            self._lock.release()

    def _translate_before(
        self, deadline: float, model: OpusMtModel, sentences: list[str]
    ) -> list[str]:
        segment_lists = [split_segments(model.tokenize_sentence(item)) for item in sentences]
        translations: dict[Segment, str] = {}
        for batch in create_batches([item for segments in segment_lists for item in segments]):
            if time.monotonic() >= deadline:
                raise self._create_timeout_error()
            translations.update(zip(batch, model.translate_batch(batch), strict=True))
        part_lists = ([translations[item] for item in segments] for segments in segment_lists)
        return [" ".join(parts) if all(parts) else "" for parts in part_lists]

    def _load_model(self, direction: Direction) -> OpusMtModel:
        if direction not in self._models:
            if not is_model_installed(self._model_directory, direction):
                raise ModelMissingError(
                    f"The {direction} translation model is not installed on the server. "
                    "Run `flask translation download-models`."
                )
            self._models[direction] = OpusMtModel(self._model_directory / direction)
        return self._models[direction]

    def _create_timeout_error(self) -> TranslationTimeoutError:
        return TranslationTimeoutError(
            f"The translation exceeded the timeout of {self._timeout_seconds:g} s."
        )


def split_segments(tokens: list[str]) -> list[Segment]:
    """Split `tokens` into segments of at most MAX_SEGMENT_TOKENS."""
    segments = []
    while tokens:
        end_index = find_segment_end(tokens)
        segments.append(tuple(tokens[:end_index]))
        tokens = tokens[end_index:]
    return segments


def find_segment_end(tokens: list[str]) -> int:
    """Return the last clause boundary within the limit, or else the last word boundary."""
    if len(tokens) <= MAX_SEGMENT_TOKENS:
        return len(tokens)
    indexes = range(MAX_SEGMENT_TOKENS // 4, MAX_SEGMENT_TOKENS + 1)
    word_starts = [index for index in indexes if tokens[index].startswith(WORD_START_MARKER)]
    clause_starts = [index for index in word_starts if tokens[index - 1].endswith((",", ";", ":"))]
    return max(clause_starts or word_starts or indexes)


def create_batches(segments: list[Segment]) -> Iterator[list[Segment]]:
    """Group segments of similar length. A padded batch has at most MAX_BATCH_TOKENS."""
    batch: list[Segment] = []
    for segment in sorted(segments, key=len):
        if (len(batch) + 1) * len(segment) > MAX_BATCH_TOKENS:
            yield batch
            batch = []
        batch.append(segment)
    if batch:
        yield batch


def detokenize_hypothesis(tokens: list[str]) -> str:
    """Return the text, or "" if decoding stopped at max_decoding_length instead of END_TOKEN."""
    if tokens[-1] != END_TOKEN:
        return ""
    return " ".join("".join(tokens[:-1]).replace(WORD_START_MARKER, " ").split())
