"""Finds the tasks of a meeting, with their owners and due dates. docs/action_items.md describes the stages."""

from analysis.action_items.extraction import (
    extract_action_items,
    extract_items_and_speaker_names,
    find_task_updates,
    identify_speaker_names,
)
from analysis.action_items.matching import find_same_task

__all__ = [
    "extract_action_items",
    "extract_items_and_speaker_names",
    "find_same_task",
    "find_task_updates",
    "identify_speaker_names",
]
