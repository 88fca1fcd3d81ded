"""Recognised text to timed segments of about a sentence."""

import re
from collections.abc import Iterable, Sequence
from itertools import accumulate, chain, pairwise
from typing import TypedDict

import numpy as np

from speech.chunks import FRAME_MS, count_frames
from speech.errors import SpeechError
from speech.spans import Span

MAX_SNAP_FRAMES = count_frames(0.7)

NOT_AFTER_ABBREVIATION = r"(?<!\b[A-Z]\.)(?<!\b(?:Mr|Ms|Dr|St)\.)(?<!\bMrs\.)(?<!\bProf\.)"
SPACED_BOUNDARY = rf"(?<=[.?!؟।]){NOT_AFTER_ABBREVIATION}\s+(?![a-z])"
FULL_WIDTH_BOUNDARY = r"(?<=[。？！])\s*"
SENTENCE_BOUNDARY = re.compile(f"{SPACED_BOUNDARY}|{FULL_WIDTH_BOUNDARY}")


class Segment(TypedDict):
    speaker: str
    start_ms: int
    end_ms: int
    text: str


def split_into_segments(text: str, span: Span) -> list[Segment]:
    """The recogniser gives no word times, so the span's speech is shared among its sentences by their length."""
    sentences = [sentence for sentence in SENTENCE_BOUNDARY.split(text.strip()) if re.search(r"\w", sentence)]
    speech_frames = [frame for start, end in span["regions"] for frame in range(start, end)]
    pause_offsets = list(accumulate(end - start for start, end in span["regions"]))
    offsets = _estimate_offsets(sentences, pause_offsets) if sentences else []
    return [
        Segment(
            speaker=_format_label(span["speaker_index"]),
            start_ms=speech_frames[start] * FRAME_MS,
            end_ms=(speech_frames[max(start, end - 1)] + 1) * FRAME_MS,
            text=sentence,
        )
        for sentence, (start, end) in zip(sentences, pairwise(offsets), strict=True)
    ]


def assemble_segments(segments_per_chunk: Iterable[Sequence[Segment]]) -> list[Segment]:
    """Order the segments of all chunks by time, and number the speakers by first appearance."""
    segments = sorted(chain.from_iterable(segments_per_chunk), key=lambda segment: segment["start_ms"])
    if not segments:
        raise SpeechError("no_speech", "No word was recognised")
    speakers = list(dict.fromkeys(segment["speaker"] for segment in segments))
    return [{**segment, "speaker": _format_label(speakers.index(segment["speaker"]))} for segment in segments]


def _estimate_offsets(sentences: Sequence[str], pause_offsets: Sequence[int]) -> list[int]:
    """Return the sentence boundaries as counts of speech frames, each moved to a nearby pause if it has one."""
    character_offsets = np.cumsum([0, *map(len, sentences)])
    offsets = (character_offsets * pause_offsets[-1] // character_offsets[-1]).tolist()
    for index in range(1, len(sentences)):
        previous, estimate, following = offsets[index - 1 : index + 2]
        pauses = [(abs(pause - estimate), pause) for pause in pause_offsets if previous < pause < following]
        distance, pause = min(pauses, default=(0, estimate))
        if distance <= MAX_SNAP_FRAMES:
            offsets[index] = pause
    return offsets


def _format_label(speaker_index: int) -> str:
    return f"Speaker {speaker_index + 1}"
