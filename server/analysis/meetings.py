"""The analysis of one meeting session, from English segments to its brief."""

from collections.abc import Collection, Sequence
from datetime import date

from analysis.action_items import extract_action_items, identify_speaker_names
from analysis.summaries import summarize_meeting
from analysis.types import BriefDraft, Segment


def analyze_meeting(
    segments: Sequence[Segment], *, reference_date: date, known_names: Collection[str] = ()
) -> BriefDraft:
    return summarize_meeting(
        segments,
        action_items=extract_action_items(segments, reference_date=reference_date, known_names=known_names),
        speaker_names=identify_speaker_names(segments, known_names=known_names),
    )
