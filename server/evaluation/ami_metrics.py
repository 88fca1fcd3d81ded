"""Scores action items or decisions by the segments that they cite, as the AMI Meeting Corpus labels them."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

MAX_CITED_SEGMENTS = 5
MAX_SEGMENT_DISTANCE = 2

SegmentIndexes = Sequence[int]


@dataclass(frozen=True)
class DetectionScore:
    precision: float
    recall: float

    @property
    def f1(self) -> float:
        return divide_or_zero(2 * self.precision * self.recall, self.precision + self.recall)

    def __str__(self) -> str:
        return f"precision={self.precision:.3f} recall={self.recall:.3f} f1={self.f1:.3f}"


def score_citations(meetings: Iterable[tuple[Sequence[SegmentIndexes], Sequence[SegmentIndexes]]]) -> DetectionScore:
    """Score `(predicted, labelled)` pairs, one a meeting. Meetings without a linked label are left out."""
    correct_count = predicted_count = found_count = labelled_count = 0
    for predicted, labelled in meetings:
        linked = [indexes for indexes in labelled if indexes]
        if linked:
            correct_count += sum(any(is_near(cited, label) for label in linked) for cited in predicted)
            found_count += sum(any(is_near(cited, label) for cited in predicted) for label in linked)
            predicted_count += len(predicted)
            labelled_count += len(linked)
    return DetectionScore(divide_or_zero(correct_count, predicted_count), divide_or_zero(found_count, labelled_count))


def is_near(cited_indexes: SegmentIndexes, labelled_indexes: SegmentIndexes) -> bool:
    return any(
        abs(cited - labelled) <= MAX_SEGMENT_DISTANCE
        for cited in cited_indexes[:MAX_CITED_SEGMENTS]
        for labelled in labelled_indexes
    )


def divide_or_zero(numerator: float, denominator: float) -> float:
    return numerator / denominator if denominator else 0.0
