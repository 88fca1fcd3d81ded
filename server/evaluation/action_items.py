"""Scores extracted action items against labels: by keywords, owner and due date, or by cited segments."""

import re
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any

from analysis.action_items import extract_action_items
from analysis.json_lines import parse_reference_date, parse_segments
from analysis.types import ActionItem
from evaluation.ami import SegmentIndexes, is_citation_match, score_ami_items

MAX_WORD_COUNT = 20
PUNCTUATION_PATTERN = re.compile(r"[.,;:?!…]+(?=\s|$)|[\"“”()–—]")

Row = Mapping[str, Any]


@dataclass
class KeywordScore:
    """`misses` has one line for each missed item, extra item, wrong owner and wrong date."""

    labelled_count: int = 0
    predicted_count: int = 0
    match_count: int = 0
    correct_owner_count: int = 0
    correct_date_count: int = 0
    misses: list[str] = field(default_factory=list)

    @property
    def metrics(self) -> dict[str, float]:
        return {
            "precision": self.match_count / (self.predicted_count or 1),
            "recall": self.match_count / (self.labelled_count or 1),
            "f1": 2 * self.match_count / ((self.predicted_count + self.labelled_count) or 1),
            "owner_accuracy": self.correct_owner_count / (self.match_count or 1),
            "date_accuracy": self.correct_date_count / (self.match_count or 1),
        }

    def add_meeting(self, meeting_id: str, items: Sequence[ActionItem], labels: Sequence[Row]) -> None:
        self.labelled_count += len(labels)
        self.predicted_count += len(items)
        unmatched_labels = list(labels)
        for item in items:
            label = next((label for label in unmatched_labels if has_keywords(item.text, label["keywords"])), None)
            if label:
                unmatched_labels.remove(label)
                self._add_match(meeting_id, item, label)
            else:
                self.misses.append(format_extra_item(meeting_id, item))
        self.misses += [format_missed_label(meeting_id, label) for label in unmatched_labels]

    def _add_match(self, meeting_id: str, item: ActionItem, label: Row) -> None:
        due_date = item.due_date.isoformat() if item.due_date else None
        self.match_count += 1
        self.correct_owner_count += item.owner == label["owner"]
        self.correct_date_count += due_date == label["due_date"]
        self.misses += [
            f"{meeting_id} {list(item.segment_indexes)} {name}={value}, expected {label[name]}: {item.text}"
            for name, value in (("owner", item.owner), ("due_date", due_date))
            if value != label[name]
        ]


@dataclass
class CitationScore:
    """The AMI metric. A meeting whose labels cite no segment is left out."""

    labelled_count: int = 0
    predicted_count: int = 0
    citations: list[tuple[list[SegmentIndexes], list[SegmentIndexes]]] = field(default_factory=list)
    misses: list[str] = field(default_factory=list)

    @property
    def metrics(self) -> dict[str, float]:
        score = score_ami_items(self.citations)
        return {"precision": score.precision, "recall": score.recall, "f1": score.f1}

    def add_meeting(self, meeting_id: str, items: Sequence[ActionItem], labels: Sequence[Row]) -> None:
        labels = [label for label in labels if label.get("segment_indexes")]
        if not labels:
            return
        self.labelled_count += len(labels)
        self.predicted_count += len(items)
        self.citations.append(([item.segment_indexes for item in items], [row["segment_indexes"] for row in labels]))
        for item in items:
            if not any(is_citation_match(item.segment_indexes, label["segment_indexes"]) for label in labels):
                self.misses.append(format_extra_item(meeting_id, item))
        for label in labels:
            if not any(is_citation_match(item.segment_indexes, label["segment_indexes"]) for item in items):
                self.misses.append(format_missed_label(meeting_id, label))


def score_meetings(rows: Sequence[Row]) -> KeywordScore | CitationScore:
    """Score by keywords when the labels have them, else by cited segments."""
    has_keyword_labels = any("keywords" in label for row in rows for label in row["action_items"])
    score = KeywordScore() if has_keyword_labels else CitationScore()
    for row in rows:
        items = extract_action_items(parse_segments(row), reference_date=parse_reference_date(row))
        score.add_meeting(row["id"], items, row["action_items"])
    return score


def replace_segments(rows: Sequence[Row], transcripts: Iterable[Row]) -> list[Row]:
    """Give each meeting the segments of the transcript whose file name is its id. A failed transcript has none."""
    segments_by_id = {Path(transcript["path"]).stem: transcript.get("segments", []) for transcript in transcripts}
    if missing_ids := [row["id"] for row in rows if row["id"] not in segments_by_id]:
        raise ValueError(f"no transcript for meeting ids={missing_ids}")
    return [{**row, "segments": segments_by_id[row["id"]]} for row in rows]


def strip_formatting(row: Row) -> Row:
    """Remove punctuation and capitals, as some recognisers do."""
    texts = (" ".join(PUNCTUATION_PATTERN.sub(" ", segment["text"]).lower().split()) for segment in row["segments"])
    return {
        **row,
        "segments": [{**segment, "text": text} for segment, text in zip(row["segments"], texts, strict=True)],
    }


def format_extra_item(meeting_id: str, item: ActionItem) -> str:
    return f"{meeting_id} {list(item.segment_indexes)} extra: {item.text}"


def format_missed_label(meeting_id: str, label: Row) -> str:
    return f"{meeting_id} {label['segment_indexes']} missed: {label['text']}"


def has_keywords(text: str, keyword_groups: Sequence[Sequence[str]]) -> bool:
    has_every_group = all(any(stem in text.lower() for stem in group) for group in keyword_groups)
    return has_every_group and len(text.split()) <= MAX_WORD_COUNT
