import numpy as np
import pytest

from speech.clustering import assign_speakers
from speech.features import WINDOW_FRAMES
from speech.speaker_encoder import EMBEDDING_SIZE, normalize_rows


def cluster_simulated_voices(speakers, *, repeat_count=1):
    """Windows have the similarities of real voices: about 0.73 within a speaker and 0.5 between two."""
    generator = np.random.default_rng(0)
    common, voices, noise = (generator.normal(size=(count, EMBEDDING_SIZE)) for count in (1, 16, len(speakers)))
    embeddings = normalize_rows(0.71 * common + 0.48 * voices[speakers] + 0.52 * noise)
    embeddings = np.tile(embeddings, (repeat_count, 1))
    starts = np.arange(len(embeddings)) * WINDOW_FRAMES
    return assign_speakers(embeddings, np.column_stack([starts, starts + WINDOW_FRAMES]))


@pytest.mark.parametrize(("speaker_count", "turn_count"), [(1, 1), (2, 2), (5, 20), (12, 60), (5, 1500)])
def test_each_voice_gets_one_label(speaker_count, turn_count):
    speakers = np.repeat(np.arange(turn_count) % speaker_count, 7)

    labels = cluster_simulated_voices(speakers)

    assert len(set(labels)) == len(set(zip(speakers, labels, strict=True))) == speaker_count


def test_repeated_phrases_of_one_voice_get_one_label():
    labels = cluster_simulated_voices([0] * 20, repeat_count=50)

    assert set(labels) == {0}


def test_single_window_has_one_speaker():
    assert cluster_simulated_voices([0]).tolist() == [0]
