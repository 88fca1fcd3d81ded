"""Trains and scores the decisions and key points of a brief on meetings whose labels cite segments."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any

from analysis.json_lines import parse_reference_date, parse_segments
from analysis.linear_model import LinearModel
from analysis.meetings import analyze_meeting
from analysis.summaries.decisions import passage_model
from analysis.summaries.key_points import importance_model
from analysis.summaries.transcript import Transcript, build_transcript
from analysis.types import BriefDraft
from evaluation.ami import SegmentIndexes, score_ami_items
from evaluation.training import fit_linear_model

MAX_POSITIVE_DISTANCE = 1
REGULARIZATION = 3.0
MIN_FEATURE_COUNT = 30
MIN_STEM_COUNT = 3

Row = Mapping[str, Any]


def train_models(rows: Iterable[Row]) -> dict[str, LinearModel]:
    """Return the models by the name of their weight file."""
    meetings = [(row, build_transcript(parse_segments(row), speaker_names={})) for row in rows]
    return {
        passage_model.MODEL_PATH.name: _train_passage_model(meetings),
        importance_model.MODEL_PATH.name: _train_importance_model(meetings),
    }


def score_briefs(rows: Iterable[Row]) -> dict[str, float]:
    meetings = [(row, analyze_meeting(parse_segments(row), reference_date=parse_reference_date(row))) for row in rows]
    return _score_decisions(meetings) | _score_key_points(meetings)


def _train_passage_model(meetings: Sequence[tuple[Row, Transcript]]) -> LinearModel:
    """A clause is positive when it is in or next to a labelled decision. Unlabelled meetings are left out."""
    feature_rows, labels = [], []
    for row, transcript in meetings:
        labelled_indexes = _get_labelled_indexes(row, "decisions")
        for clause, features in passage_model.extract_features(transcript) if labelled_indexes else ():
            distance = min(abs(index - other) for index in clause.segment_indexes for other in labelled_indexes)
            feature_rows.append(features)
            labels.append(distance <= MAX_POSITIVE_DISTANCE)
    return fit_linear_model(feature_rows, labels, regularization=REGULARIZATION, min_count=MIN_FEATURE_COUNT)


def _train_importance_model(meetings: Sequence[tuple[Row, Transcript]]) -> LinearModel:
    """A clause is positive when a sentence of the labelled summary cites it."""
    feature_rows, labels = [], []
    for row, transcript in meetings:
        labelled_indexes = _get_labelled_indexes(row, "summary_sentences")
        for clause in transcript.clauses:
            if labelled_indexes and len(clause.body.stems) >= MIN_STEM_COUNT and not clause.is_question:
                feature_rows.append(importance_model.extract_features(clause.body, clause, transcript))
                labels.append(not labelled_indexes.isdisjoint(clause.segment_indexes))
    return fit_linear_model(feature_rows, labels, regularization=REGULARIZATION, min_count=MIN_FEATURE_COUNT)


def _score_decisions(meetings: Sequence[tuple[Row, BriefDraft]]) -> dict[str, float]:
    pairs = [
        ([line.segment_indexes for line in brief.decisions], _get_labels(row, "decisions")) for row, brief in meetings
    ]
    score = score_ami_items(pairs)
    first_citation_score = score_ami_items(([indexes[:1] for indexes in lines], labels) for lines, labels in pairs)
    return {
        "decision_precision": score.precision,
        "decision_recall": score.recall,
        "decision_f1": score.f1,
        "decision_first_citation_f1": first_citation_score.f1,
    }


def _score_key_points(meetings: Sequence[tuple[Row, BriefDraft]]) -> dict[str, float]:
    """A key point is correct when the labelled summary cites one of its segments."""
    correct_flags = [
        not labelled_indexes.isdisjoint(line.segment_indexes)
        for row, brief in meetings
        if (labelled_indexes := _get_labelled_indexes(row, "summary_sentences"))
        for line in brief.key_points
    ]
    scores = {"key_points_per_meeting": sum(len(brief.key_points) for _, brief in meetings) / (len(meetings) or 1)}
    if correct_flags:
        scores["key_point_precision"] = sum(correct_flags) / len(correct_flags)
    return scores


def _get_labels(row: Row, field_name: str) -> list[SegmentIndexes]:
    return [label["segment_indexes"] for label in row.get(field_name, ())]


def _get_labelled_indexes(row: Row, field_name: str) -> set[int]:
    return {index for indexes in _get_labels(row, field_name) for index in indexes}
