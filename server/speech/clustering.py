"""Speaker clustering over a whole recording, in time linear in its length."""

import math

import numpy as np
from numpy.typing import NDArray
from scipy.cluster.hierarchy import fcluster, linkage

from speech.chunks import FloatArray
from speech.features import WINDOW_FRAMES
from speech.speaker_encoder import normalize_rows

MAX_SAMPLE_SIZE = 1500
MAX_SPEAKER_COUNT = 10
SAME_SPEAKER_SIMILARITY = 0.88
CHANGE_PENALTY = 0.15
PAUSE_CHANGE_PENALTY = 0.05


def assign_speakers(embeddings: FloatArray, windows: NDArray[np.int64]) -> NDArray[np.int64]:
    """Return a speaker index for each window."""
    weights = (windows[:, 1] - windows[:, 0]) / WINDOW_FRAMES
    sample = embeddings[weights > 0.6]
    if len(sample) < 3:
        return np.zeros(len(windows), dtype=np.int64)
    centroids = _find_centroids(sample[:: math.ceil(len(sample) / MAX_SAMPLE_SIZE)])
    penalties = np.where(windows[1:, 0] > windows[:-1, 1], PAUSE_CHANGE_PENALTY, CHANGE_PENALTY)
    return _find_best_path(embeddings @ centroids.T * weights[:, np.newaxis], penalties)


def _find_centroids(embeddings: FloatArray) -> FloatArray:
    labels = fcluster(linkage(embeddings, "ward"), min(MAX_SPEAKER_COUNT, len(embeddings) // 3), "maxclust")
    sums = [embeddings[labels == label].sum(axis=0) for label in np.unique(labels)]
    while True:
        centroids = normalize_rows(np.array(sums))
        similarities = np.triu(centroids @ centroids.T, k=1)
        if similarities.max() < SAME_SPEAKER_SIMILARITY:
            return centroids
        first, second = np.unravel_index(similarities.argmax(), similarities.shape)
        sums[first] += sums.pop(second)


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
