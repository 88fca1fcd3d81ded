"""Speaker clustering over a whole recording, in time linear in its length."""

import math

import numpy as np
from numpy.typing import NDArray
from scipy.cluster.hierarchy import fcluster, linkage

from speech.chunks import FloatArray, count_frames
from speech.features import MIN_RELIABLE_FRAMES, WINDOW_FRAMES
from speech.speaker_encoder import normalize_rows

# The steps that are quadratic, such as Ward linkage, see a sample of the windows.
MAX_SAMPLE_SIZE = 1500
MAX_SPEAKER_COUNT = 16
SAME_SPEAKER_SIMILARITY = 0.9
# The centroid of n windows has a cosine of about 1 / sqrt(1 + WINDOW_NOISE / n) with the speaker's true centroid.
WINDOW_NOISE = 0.75
# A voice also varies with mood and distance, which more windows do not average out, so n has a limit.
MAX_EFFECTIVE_SIZE = 20
# Windows this similar hold the same phrase, and count as one.
SAME_PHRASE_SIMILARITY = 0.92
# The penalty for a change of speaker falls with the pause before it.
PAUSE_FRAMES = (0, count_frames(0.15), count_frames(0.6))
CHANGE_PENALTIES = (0.08, 0.02, 0.002)
PASS_COUNT = 3


def assign_speakers(embeddings: FloatArray, windows: NDArray[np.int64]) -> NDArray[np.int64]:
    """Return a speaker index for each window. A short window gets a label but shapes no centroid."""
    frame_counts = windows[:, 1] - windows[:, 0]
    weights = (frame_counts / WINDOW_FRAMES).astype(np.float32)
    is_reliable = frame_counts >= MIN_RELIABLE_FRAMES
    if is_reliable.sum() < 2:
        return np.zeros(len(windows), dtype=np.int64)
    weighted_embeddings = embeddings * weights[:, np.newaxis]
    penalties = np.interp(windows[1:, 0] - windows[:-1, 1], PAUSE_FRAMES, CHANGE_PENALTIES)
    clusters = _create_initial_clusters(embeddings[is_reliable])
    for _ in range(PASS_COUNT):
        labels = _find_best_path(weighted_embeddings @ _merge_clusters(clusters).T, penalties)
        clusters = _group_by_label(embeddings[is_reliable], labels[is_reliable])
    return labels


def _take_sample(embeddings: FloatArray) -> FloatArray:
    return embeddings[:: math.ceil(len(embeddings) / MAX_SAMPLE_SIZE)]


def _count_distinct_windows(cluster: FloatArray) -> float:
    sample = _take_sample(cluster)
    copy_counts = (sample @ sample.T >= SAME_PHRASE_SIMILARITY).sum(axis=1)
    return float((1 / np.maximum(copy_counts, 1)).sum())


def _create_initial_clusters(embeddings: FloatArray) -> list[FloatArray]:
    sample = _take_sample(embeddings)
    return _group_by_label(sample, fcluster(linkage(sample, "ward"), MAX_SPEAKER_COUNT, "maxclust"))


def _group_by_label(embeddings: FloatArray, labels: NDArray[np.int64]) -> list[FloatArray]:
    return [embeddings[labels == label] for label in np.unique(labels)]


def _merge_clusters(clusters: list[FloatArray]) -> FloatArray:
    """Merge the clusters that have the same speaker, most similar first, and return the remaining centroids."""
    sums = [cluster.sum(axis=0) for cluster in clusters]
    sizes = [_count_distinct_windows(cluster) for cluster in clusters]
    while True:
        centroids = normalize_rows(np.array(sums))
        corrections = np.sqrt(1 + WINDOW_NOISE / np.minimum(sizes, MAX_EFFECTIVE_SIZE))
        similarities = np.triu(centroids @ centroids.T * np.outer(corrections, corrections), k=1)
        if similarities.max() < SAME_SPEAKER_SIMILARITY:
            return centroids
        first, second = np.unravel_index(similarities.argmax(), similarities.shape)
        sums[first] += sums.pop(second)
        sizes[first] += sizes.pop(second)


def _find_best_path(scores: NDArray[np.floating], change_penalties: NDArray[np.floating]) -> NDArray[np.int64]:
    """Viterbi search for the labels with the highest total score, less a penalty for each change of label."""
    totals = scores.astype(np.float64)
    for index, penalty in enumerate(change_penalties):
        totals[index + 1] += np.maximum(totals[index], totals[index].max() - penalty)
    labels = totals.argmax(axis=1)
    for index in reversed(range(len(change_penalties))):
        if totals[index, labels[index + 1]] >= totals[index].max() - change_penalties[index]:
            labels[index] = labels[index + 1]
    return labels
