"""The language of a recording."""

import heapq
import math
import re
from collections.abc import Callable, Iterable, Iterator, Sequence
from difflib import SequenceMatcher
from pathlib import Path

import numpy as np

from speech.chunks import AudioChunk, FloatArray, compute_levels, count_frames
from speech.conditioning import change_speed
from speech.errors import SpeechError
from speech.recognizers import ENGLISH, check_language, has_multilingual_model, recognize_language, recognize_text
from speech.repetitions import remove_loops
from speech.spans import Span
from speech.voice_activity import MIN_SPEECH_FRAMES

AUTO_LANGUAGE = "auto"

MAX_EXCERPT_COUNT = 10
EXCERPT_FRAMES = count_frames(7)
SPEED_FACTORS = (1.06, 0.95)
# English agrees on about 85% of its words, and other languages on about 30%.
AGREEMENT_THRESHOLD = 0.55
# A verdict needs this distance from the threshold, divided by the root of the word count of both transcripts.
ACCEPTANCE_MARGIN = 2
REFUSAL_MARGIN = 1.1
MIN_ACCEPTANCE_WORD_COUNT = 70
MIN_REFUSAL_WORD_COUNT = 25
# In heavy noise English disagrees too. The ratio is between the levels of loud and quiet frames.
MIN_LEVEL_RATIO = 5


def resolve_language(
    spans: Sequence[Span], *, load_chunk: Callable[[int], AudioChunk], requested_language: str, model_directory: Path
) -> str:
    """Return the language to transcribe in. `load_chunk` takes a chunk index, and is called only for "auto"."""
    if requested_language != AUTO_LANGUAGE:
        check_language(requested_language, model_directory=model_directory)
        return requested_language
    excerpts = _load_excerpts(spans, load_chunk)
    if has_multilingual_model(model_directory):
        return recognize_language(np.concatenate(list(excerpts)), model_directory=model_directory)
    if not _may_be_english(excerpts, model_directory):
        raise SpeechError("language_unavailable", "The speech is not English, and no multilingual model is installed")
    return ENGLISH


def _load_excerpts(spans: Sequence[Span], load_chunk: Callable[[int], AudioChunk]) -> Iterator[FloatArray]:
    """Yield the excerpts with the most speech first."""
    excerpts = []
    for span in spans:
        for start in range(span["start"], span["end"], EXCERPT_FRAMES):
            end = min(start + EXCERPT_FRAMES, span["end"])
            speech_frame_count = sum(max(0, min(end, last) - max(start, first)) for first, last in span["regions"])
            if speech_frame_count >= MIN_SPEECH_FRAMES:
                excerpts.append((speech_frame_count, span["chunk_index"], start, end))
    for _, chunk_index, start, end in heapq.nlargest(MAX_EXCERPT_COUNT, excerpts):
        yield load_chunk(chunk_index).get_samples(start, end)


def _may_be_english(excerpts: Iterable[FloatArray], model_directory: Path) -> bool:
    """Moonshine writes fluent English for any language, but invented words change with the speed of the audio."""
    agreed_count = word_count = 0
    margin = 0.0
    for samples in filter(_is_clear, excerpts):
        texts = [
            recognize_text(change_speed(samples, factor), language=ENGLISH, model_directory=model_directory)
            for factor in SPEED_FACTORS
        ]
        agreed_count += _count_agreed_words(*texts)
        word_count += sum(map(_count_words, texts))
        margin = (agreed_count - AGREEMENT_THRESHOLD * word_count) / math.sqrt(max(word_count, 1))
        if word_count >= MIN_ACCEPTANCE_WORD_COUNT and margin >= ACCEPTANCE_MARGIN:
            return True
    return word_count < MIN_REFUSAL_WORD_COUNT or margin > -REFUSAL_MARGIN


def _is_clear(samples: FloatArray) -> bool:
    quiet_level, loud_level = np.percentile(compute_levels(samples), [10, 90])
    return loud_level >= MIN_LEVEL_RATIO * quiet_level


def _count_agreed_words(first_text: str, second_text: str) -> int:
    """Count in both texts. The repeats of a loop, which is common in other languages, agree with nothing."""
    matcher = SequenceMatcher(a=_split_words(remove_loops(first_text)), b=_split_words(remove_loops(second_text)))
    return 2 * sum(block.size for block in matcher.get_matching_blocks())


def _count_words(text: str) -> int:
    """A loop at most doubles the count, so that one stammer in English does not outweigh every other excerpt."""
    return min(len(_split_words(text)), 2 * len(_split_words(remove_loops(text))))


def _split_words(text: str) -> list[str]:
    return re.findall(r"[\w']+", text.lower())
