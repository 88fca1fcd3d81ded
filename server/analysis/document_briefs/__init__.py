"""Writes the brief of a document."""

from collections.abc import Sequence
from datetime import date

from analysis.types import BriefDraft, BriefLine, Segment


def analyze_document(segments: Sequence[Segment], *, reference_date: date) -> BriefDraft:
    lines = [BriefLine(segment.text, (index,)) for index, segment in enumerate(segments[:3])]
    return BriefDraft(title=segments[0].text[:80], summary=tuple(lines))
