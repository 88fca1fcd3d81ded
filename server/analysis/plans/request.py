from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from analysis.types import ActionItem, Segment


@dataclass(frozen=True)
class PlanRequest:
    """`task` is in English, and cites `segments`. A manual task cites none."""

    task: ActionItem
    today: date
    segments: Sequence[Segment] = ()
