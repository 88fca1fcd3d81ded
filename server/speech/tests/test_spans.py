from itertools import pairwise

import numpy as np

from speech import ChunkFeatures, plan_spans
from speech.features import WINDOW_FRAMES
from speech.spans import MAX_SPAN_FRAMES, PADDING_FRAMES


def create_features(turns, *, chunk_frames=500):
    """`turns` holds (start_frame, end_frame, speaker_index)."""
    activity = np.zeros(turns[-1][1] + 100, dtype=np.float32)
    rows = []
    for start, end, speaker_index in turns:
        activity[start:end] = 1
        rows += [(first, first + WINDOW_FRAMES, speaker_index) for first in range(start, end, WINDOW_FRAMES)]
    windows = np.array(rows)
    for start in range(0, len(activity), chunk_frames):
        frames = activity[start : start + chunk_frames]
        own_windows = windows[(windows[:, 0] >= start) & (windows[:, 0] < start + chunk_frames)]
        yield ChunkFeatures(frames, frames, own_windows[:, :2], np.eye(4, dtype=np.float32)[own_windows[:, 2]])


def plan_turns(turns):
    return plan_spans([ChunkFeatures.from_bytes(features.to_bytes()) for features in create_features(turns)])


def test_turn_across_a_chunk_border_is_one_span_of_the_first_chunk():
    [span] = plan_turns([(400, 600, 0)])

    assert (span["chunk_index"], span["regions"]) == (0, [[400, 600]])


def test_short_pause_stays_inside_a_span():
    [span] = plan_turns([(0, 100, 0), (120, 220, 0)])

    assert span["regions"] == [[0, 100], [120, 220]]


def test_change_of_speaker_without_a_pause_starts_a_span():
    first, second = plan_turns([(0, 200, 0), (200, 400, 1)])

    assert first["speaker_index"] != second["speaker_index"]


def test_long_turn_is_split_at_its_pause():
    spans = plan_turns([(0, 400, 0), (410, 810, 0)])

    assert [span["regions"] for span in spans] == [[[0, 400]], [[410, 810]]]


def test_turn_without_pauses_is_split_into_adjacent_spans_within_the_limit():
    spans = plan_turns([(0, 5000, 0)])

    assert max(span["end"] - span["start"] for span in spans) <= MAX_SPAN_FRAMES + 2 * PADDING_FRAMES
    assert all(first["end"] == second["start"] for first, second in pairwise(spans))
