"""Writes the title, summary, key points, decisions and follow-ups of a meeting from its own words."""

from analysis.summaries.drafting import summarize_meeting
from analysis.summaries.supersession import find_superseded_lines

__all__ = ["find_superseded_lines", "summarize_meeting"]
