"""Division of a recording into spans: stretches of one speaker's turn that the recogniser hears whole."""

from collections.abc import Iterator, Sequence
from itertools import pairwise
from typing import TypedDict

import numpy as np
from numpy.typing import NDArray

from speech.chunks import FloatArray, count_frames
from speech.clustering import assign_speakers
from speech.errors import SpeechError
from speech.features import ChunkFeatures
from speech.voice_activity import MIN_SPEECH_FRAMES, find_runs, find_speech_regions

# Context lowers word errors, but the recogniser's cost per second grows with the length of its input.
MAX_SPAN_FRAMES = count_frames(25)
MIN_SPLIT_FRAMES = count_frames(10)
MAX_PAUSE_FRAMES = count_frames(3)
PADDING_FRAMES = count_frames(0.2)
SMOOTHING_KERNEL = np.hanning(9)
SILENCE = -1


class Span(TypedDict):
    """Positions are frames. `start` and `end` include padding; `regions` are the ranges of speech between them."""

    chunk_index: int
    speaker_index: int
    start: int
    end: int
    regions: list[list[int]]


def plan_spans(features: Sequence[ChunkFeatures]) -> list[Span]:
    """Return the spans in time order. They are planned over the whole recording, so chunk borders cut no word."""
    if not any(len(chunk.windows) for chunk in features):
        raise SpeechError("no_speech", "No voice activity was found")
    probabilities = np.concatenate([chunk.speech_probabilities for chunk in features])
    windows = np.concatenate([chunk.windows for chunk in features])
    cut_costs = _compute_cut_costs(probabilities, np.concatenate([chunk.levels for chunk in features]))
    window_speakers = assign_speakers(np.concatenate([chunk.embeddings for chunk in features]), windows)
    speakers = _label_frames(find_speech_regions(probabilities), windows.sum(axis=1) // 2, window_speakers, cut_costs)
    ranges = [part for turn in _find_turns(speakers) for part in _split_turn(*turn, cut_costs, speakers)]
    if not ranges:
        raise SpeechError("no_speech", "No turn is long enough for a word")
    chunk_ends = np.cumsum([len(chunk.levels) for chunk in features])
    return [
        Span(
            chunk_index=int(np.searchsorted(chunk_ends, start, side="right")),
            speaker_index=int(speakers[start:end].max()),
            start=start,
            end=end,
            regions=[[start + first, start + last] for first, last in find_runs(speakers[start:end] != SILENCE)],
        )
        for start, end in _pad_ranges(ranges, frame_count=len(speakers))
    ]


def _compute_cut_costs(probabilities: FloatArray, levels: FloatArray) -> NDArray[np.floating]:
    """The cost is lowest in a pause and, where speech has none, in the quiet between two words."""
    return np.convolve(levels * (probabilities + 0.05), SMOOTHING_KERNEL, mode="same")


def _label_frames(
    regions: Sequence[tuple[int, int]],
    centers: NDArray[np.int64],
    window_speakers: NDArray[np.int64],
    cut_costs: NDArray[np.floating],
) -> NDArray[np.int64]:
    """Return each frame's speaker. A change inside a region moves to the best cut between the two windows."""
    speakers = np.full(len(cut_costs), SILENCE)
    for start, end in regions:
        first, last = np.searchsorted(centers, [start, end])
        speakers[start:end] = window_speakers[min(first, len(centers) - 1)]
        for index in first + np.flatnonzero(np.diff(window_speakers[first:last])):
            cut = centers[index] + cut_costs[centers[index] : centers[index + 1] + 1].argmin()
            speakers[cut:end] = window_speakers[index + 1]
    return speakers


def _find_turns(speakers: NDArray[np.int64]) -> list[tuple[int, int]]:
    """A turn too short for a word is left to the padding of its neighbours."""
    frames = np.flatnonzero(speakers != SILENCE)
    is_turn_end = (np.diff(speakers[frames]) != 0) | (np.diff(frames) > MAX_PAUSE_FRAMES)
    turns = np.split(frames, np.flatnonzero(is_turn_end) + 1)
    return [(int(turn[0]), int(turn[-1]) + 1) for turn in turns if len(turn) >= MIN_SPEECH_FRAMES]


def _split_turn(
    start: int, end: int, cut_costs: NDArray[np.floating], speakers: NDArray[np.int64]
) -> Iterator[tuple[int, int]]:
    while end - start > MAX_SPAN_FRAMES:
        earliest, latest = start + MIN_SPLIT_FRAMES, min(start + MAX_SPAN_FRAMES, end - MIN_SPLIT_FRAMES)
        pause_start = pause_end = earliest + int(cut_costs[earliest:latest].argmin())
        while speakers[pause_start - 1] == SILENCE:
            pause_start -= 1
        while speakers[pause_end] == SILENCE:
            pause_end += 1
        yield start, pause_start
        start = pause_end
    yield start, end


def _pad_ranges(ranges: Sequence[tuple[int, int]], *, frame_count: int) -> Iterator[tuple[int, int]]:
    """Padding stops halfway to the next range, so that no word is transcribed twice."""
    limits = [0, *((end + start) // 2 for (_, end), (start, _) in pairwise(ranges)), frame_count]
    for index, (start, end) in enumerate(ranges):
        yield max(start - PADDING_FRAMES, limits[index]), min(end + PADDING_FRAMES, limits[index + 1])
