"""Scores answers against rows of `{id, segments, questions[{question, is_answerable, answers, segment_indexes}]}`."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from analysis.answers import Content, answer_question
from analysis.answers.models import Models
from analysis.json_lines import read_json_lines
from processing.management.row_content import build_row_content

SCORED_CITATION_COUNT = 3

Label = Mapping[str, Any]
Outcome = tuple[str, bool]


@dataclass(frozen=True)
class LabelledSource:
    content: Content
    labels: Sequence[Label]
    # The answerable questions of the file's other rows, except rows of the same `domain`.
    unrelated_questions: Sequence[str]


def load_sources(path: Path) -> list[LabelledSource]:
    rows = list(read_json_lines(path))
    return [
        LabelledSource(build_row_content(row), row["questions"], list_unrelated_questions(row, rows)) for row in rows
    ]


def list_unrelated_questions(row: Mapping[str, Any], rows: Sequence[Mapping[str, Any]]) -> list[str]:
    other_rows = [other for other in rows if other.get("domain", other["id"]) != row.get("domain", row["id"])]
    return [label["question"] for other in other_rows for label in other["questions"] if label["is_answerable"]]


def judge_answers(source: LabelledSource, models: Models) -> Iterator[Outcome]:
    """Yields a metric's name, and whether one question met it."""
    for label in source.labels:
        answer = answer_question(label["question"], source.content, models=models)
        if not label["is_answerable"]:
            yield "unanswerable_refused", answer is None
            continue
        cited_indexes = answer.segment_indexes[:SCORED_CITATION_COUNT] if answer else ()
        yield "citation_correct", not set(cited_indexes).isdisjoint(label["segment_indexes"])
        yield "first_citation_correct", not set(cited_indexes[:1]).isdisjoint(label["segment_indexes"])
        yield "text_has_labelled_answer", answer is not None and any(text in answer.text for text in label["answers"])
    for question in source.unrelated_questions:
        yield "unrelated_refused", answer_question(question, source.content, models=models) is None


def summarize_outcomes(outcomes: Iterable[Outcome]) -> dict[str, dict[str, float]]:
    results = defaultdict(list)
    for metric, is_met in outcomes:
        results[metric].append(is_met)
    return {
        metric: {"rate": round(sum(values) / len(values), 3), "count": len(values)}
        for metric, values in sorted(results.items())
    }
