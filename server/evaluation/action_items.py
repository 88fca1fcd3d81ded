"""Scores extracted action items against labelled keywords, owners and due dates."""

import re
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field, replace
from typing import Any

from analysis.action_items import extract_action_items
from analysis.json_lines import parse_reference_date, parse_segments
from analysis.types import ActionItem, Segment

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
                self.misses.append(f"{meeting_id} {list(item.segment_indexes)} extra: {item.text}")
        self.misses += [
            f"{meeting_id} {label['segment_indexes']} missed: {label['text']}" for label in unmatched_labels
        ]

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


def score_meetings(rows: Iterable[Row], *, is_stripped: bool = False) -> KeywordScore:
    score = KeywordScore()
    for row in rows:
        score.add_meeting(row["id"], extract_row_items(row, is_stripped=is_stripped), row["action_items"])
    return score


def extract_row_items(row: Row, *, is_stripped: bool = False) -> list[ActionItem]:
    segments = [strip_formatting(segment) if is_stripped else segment for segment in parse_segments(row)]
    return extract_action_items(segments, reference_date=parse_reference_date(row))


def strip_formatting(segment: Segment) -> Segment:
    """Remove punctuation and capitals, as some recognisers do."""
    return replace(segment, text=" ".join(PUNCTUATION_PATTERN.sub(" ", segment.text).lower().split()))


def has_keywords(text: str, keyword_groups: Sequence[Sequence[str]]) -> bool:
    has_every_group = all(any(stem in text.lower() for stem in group) for group in keyword_groups)
    return has_every_group and len(text.split()) <= MAX_WORD_COUNT
