"""Inputs and results of the analysis. Every `segment_index` is a zero-based index into the input segments."""

from dataclasses import dataclass
from datetime import date
from typing import Literal

SpanKind = Literal["task", "owner", "deadline"]


@dataclass(frozen=True)
class Segment:
    """A part of a speaker's turn, or a passage of a document (which has a `page` and no `speaker`)."""

    text: str
    speaker: str | None = None
    start_ms: int | None = None
    end_ms: int | None = None
    page: int | None = None
    is_heading: bool = False


@dataclass(frozen=True)
class EvidenceSpan:
    """The characters `text[start:end]` of one segment that state a task, its owner or its deadline."""

    kind: SpanKind
    segment_index: int
    start: int
    end: int


@dataclass(frozen=True)
class ActionItem:
    """`owner` is a name, a team or a speaker label. `owner_speaker` is the owner's label when they spoke."""

    text: str
    segment_indexes: tuple[int, ...]
    owner: str | None = None
    owner_speaker: str | None = None
    due_date: date | None = None
    deadline_expression: str | None = None
    spans: tuple[EvidenceSpan, ...] = ()
    is_done: bool = False


@dataclass(frozen=True)
class BriefLine:
    """One statement of a brief. A key number has its name in `label` and its value in `text`."""

    text: str
    segment_indexes: tuple[int, ...]
    label: str | None = None


@dataclass(frozen=True)
class BriefDraft:
    """The brief of one session. `summary` is a meeting's executive summary or a document's gist."""

    title: str
    summary: tuple[BriefLine, ...] = ()
    key_points: tuple[BriefLine, ...] = ()
    decisions: tuple[BriefLine, ...] = ()
    follow_ups: tuple[BriefLine, ...] = ()
    key_numbers: tuple[BriefLine, ...] = ()
    concerns: tuple[BriefLine, ...] = ()
    action_items: tuple[ActionItem, ...] = ()


@dataclass(frozen=True)
class Answer:
    """An answer with its citations, best first."""

    text: str
    segment_indexes: tuple[int, ...]
