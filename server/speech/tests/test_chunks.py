import numpy as np

from speech.chunks import FRAME_SAMPLES, TRAILING_FRAMES, AudioChunk, count_frames, split_into_chunks
from speech.spans import MAX_SPAN_FRAMES, PADDING_FRAMES

SAMPLES = np.random.default_rng(0).integers(-1000, 1000, count_frames(300) * FRAME_SAMPLES, dtype=np.int16)


def create_chunks():
    return list(split_into_chunks(block.tobytes() for block in np.array_split(SAMPLES, 77)))


def test_chunks_cover_the_recording_once():
    samples = np.concatenate([chunk.get_samples(chunk.start_frame, chunk.end_frame) for chunk in create_chunks()])

    assert np.array_equal(samples * 2**15, SAMPLES)


def test_chunk_holds_the_start_of_the_next_chunk():
    first, second, *_ = create_chunks()
    frames = second.start_frame, second.end_frame

    assert np.array_equal(first.get_samples(*frames), second.get_samples(*frames))


def test_overlap_holds_the_longest_span():
    assert MAX_SPAN_FRAMES + 2 * PADDING_FRAMES <= TRAILING_FRAMES


def test_chunk_survives_serialization():
    chunk = create_chunks()[3]

    assert AudioChunk.from_bytes(chunk.to_bytes()) == chunk
