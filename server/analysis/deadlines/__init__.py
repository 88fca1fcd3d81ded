"""Finds deadlines in English text and resolves them to calendar dates. docs/deadlines.md lists the rules."""

from analysis.deadlines.event_dates import find_event_dates
from analysis.deadlines.resolution import get_reference_date, resolve_due_date
from analysis.deadlines.search import Deadline, find_deadlines

__all__ = ["Deadline", "find_deadlines", "find_event_dates", "get_reference_date", "resolve_due_date"]
