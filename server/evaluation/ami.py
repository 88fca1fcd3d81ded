"""Scores predicted items against the AMI Meeting Corpus labels by the segments that they cite."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

MAX_CITED_SEGMENTS = 5
MAX_SEGMENT_DISTANCE = 2

SegmentIndexes = Sequence[int]


@dataclass(frozen=True)
class AmiScore:
    precision: float
    recall: float

    @property
    def f1(self) -> float:
        return 2 * self.precision * self.recall / ((self.precision + self.recall) or 1)


def score_ami_items(meetings: Iterable[tuple[Sequence[SegmentIndexes], Sequence[SegmentIndexes]]]) -> AmiScore:
    """Score `(predicted items, labelled items)` pairs. A meeting whose labels cite no segment is left out."""
    correct_flags: list[bool] = []
    found_flags: list[bool] = []
    for predictions, labels in meetings:
        linked_labels = [label for label in labels if label]
        if linked_labels:
            correct_flags += [any(is_citation_match(item, label) for label in linked_labels) for item in predictions]
            found_flags += [any(is_citation_match(item, label) for item in predictions) for label in linked_labels]
    return AmiScore(
        precision=sum(correct_flags) / (len(correct_flags) or 1), recall=sum(found_flags) / (len(found_flags) or 1)
    )


def is_citation_match(prediction: SegmentIndexes, label: SegmentIndexes) -> bool:
    return any(
        abs(predicted_index - labelled_index) <= MAX_SEGMENT_DISTANCE
        for predicted_index in prediction[:MAX_CITED_SEGMENTS]
        for labelled_index in label
    )
