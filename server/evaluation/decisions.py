"""Trains and scores the decisions of a brief on meetings whose labelled decisions cite segments."""

from collections.abc import Iterable, Mapping
from typing import Any

from analysis.json_lines import parse_reference_date, parse_segments
from analysis.linear_model import LinearModel
from analysis.meetings import analyze_meeting
from analysis.summaries.decisions.passage_model import extract_features
from analysis.summaries.transcript import build_transcript
from evaluation.ami import AmiScore, SegmentIndexes, score_ami_items
from evaluation.training import fit_linear_model

MAX_POSITIVE_DISTANCE = 1
REGULARIZATION = 3.0
MIN_FEATURE_COUNT = 30


def train_passage_model(rows: Iterable[Mapping[str, Any]]) -> LinearModel:
    """A clause is positive when it is in or next to a labelled segment. Unlabelled meetings are left out."""
    feature_rows, labels = [], []
    for row in rows:
        labelled_indexes = {index for indexes in _get_labels(row) for index in indexes}
        if not labelled_indexes:
            continue
        for clause, features in extract_features(build_transcript(parse_segments(row), speaker_names={})):
            distance = min(abs(index - other) for index in clause.segment_indexes for other in labelled_indexes)
            feature_rows.append(features)
            labels.append(distance <= MAX_POSITIVE_DISTANCE)
    return fit_linear_model(feature_rows, labels, regularization=REGULARIZATION, min_count=MIN_FEATURE_COUNT)


def score_decisions(rows: Iterable[Mapping[str, Any]]) -> dict[str, AmiScore]:
    """Return the AMI metric under "all", and under "main" the stricter score of each line's first citation alone."""
    meetings = [(_predict_citations(row), _get_labels(row)) for row in rows]
    return {
        "all": score_ami_items(meetings),
        "main": score_ami_items(([indexes[:1] for indexes in predictions], labels) for predictions, labels in meetings),
    }


def _predict_citations(row: Mapping[str, Any]) -> list[SegmentIndexes]:
    brief = analyze_meeting(parse_segments(row), reference_date=parse_reference_date(row))
    return [decision.segment_indexes for decision in brief.decisions]


def _get_labels(row: Mapping[str, Any]) -> list[SegmentIndexes]:
    return [decision["segment_indexes"] for decision in row["decisions"]]
