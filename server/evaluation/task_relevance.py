"""Trains the model that selects the tasks of a long meeting."""

from collections.abc import Iterable

from analysis.action_items.meeting import build_meeting
from analysis.action_items.relevance import extract_features
from analysis.action_items.selection import is_open
from analysis.action_items.tracking import track_tasks
from analysis.json_lines import parse_reference_date, parse_segments
from analysis.linear_model import LinearModel
from evaluation.action_items import Row
from evaluation.ami import is_citation_match
from evaluation.training import fit_linear_model

REGULARIZATION = 1.0
MIN_FEATURE_COUNT = 5


def train_relevance_model(rows: Iterable[Row]) -> LinearModel:
    """A task is positive when it is stated near a labelled segment. Meetings that cite no segment are left out."""
    feature_rows, labels = [], []
    for row in rows:
        labelled_indexes = [index for label in row["action_items"] for index in label["segment_indexes"]]
        if not labelled_indexes:
            continue
        meeting = build_meeting(parse_segments(row), reference_date=parse_reference_date(row))
        for task in filter(is_open, track_tasks(meeting)):
            candidate = task.main_mention.candidate
            segment_index = candidate.utterance.tokens[candidate.verb_index].segment_index
            feature_rows.append(extract_features(meeting, task))
            labels.append(is_citation_match([segment_index], labelled_indexes))
    return fit_linear_model(feature_rows, labels, regularization=REGULARIZATION, min_count=MIN_FEATURE_COUNT)
