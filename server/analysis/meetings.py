"""The analysis of one meeting session, from English segments to its brief."""

from collections.abc import Collection, Sequence
from datetime import date

from analysis.action_items import extract_items_and_speaker_names
from analysis.summaries import summarize_meeting
from analysis.types import BriefDraft, Segment


def analyze_meeting(
    segments: Sequence[Segment], *, reference_date: date, known_names: Collection[str] = ()
) -> BriefDraft:
    action_items, speaker_names = extract_items_and_speaker_names(
        segments, reference_date=reference_date, known_names=known_names
    )
    return summarize_meeting(segments, action_items=action_items, speaker_names=speaker_names)
