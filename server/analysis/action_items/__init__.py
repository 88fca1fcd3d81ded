"""Finds the tasks of a meeting, with their owners and due dates."""

from analysis.action_items.extraction import (
    extract_action_items,
    find_same_task,
    find_task_updates,
    identify_speaker_names,
)

__all__ = ["extract_action_items", "find_same_task", "find_task_updates", "identify_speaker_names"]
