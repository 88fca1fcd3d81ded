"""Runs the stages in order."""

from collections.abc import Collection, Sequence
from datetime import date

from analysis.action_items.evidence import build_action_item
from analysis.action_items.meeting import build_meeting
from analysis.action_items.mentions import Task
from analysis.action_items.revisions import find_revisions
from analysis.action_items.selection import select_tasks
from analysis.action_items.tracking import track_tasks
from analysis.types import ActionItem, Segment

# Names do not depend on the date, but the rules that find them need deadlines to be marked.
ARBITRARY_REFERENCE_DATE = date(2000, 1, 1)


def extract_action_items(
    segments: Sequence[Segment], *, reference_date: date, known_names: Collection[str] = ()
) -> list[ActionItem]:
    """Return the tasks in order of first mention. A name in `known_names` corrects an owner that sounds like it."""
    return extract_items_and_speaker_names(segments, reference_date=reference_date, known_names=known_names)[0]


def extract_items_and_speaker_names(
    segments: Sequence[Segment], *, reference_date: date, known_names: Collection[str] = ()
) -> tuple[list[ActionItem], dict[str, str]]:
    """Return the results of `extract_action_items` and `identify_speaker_names` from one pass over `segments`."""
    meeting = build_meeting(segments, reference_date=reference_date, known_names=known_names)
    items = [_convert_task(task) for task in select_tasks(meeting, track_tasks(meeting))]
    return items, dict(meeting.speaker_names)


def identify_speaker_names(segments: Sequence[Segment], *, known_names: Collection[str] = ()) -> dict[str, str]:
    """Return the name of each speaker label that the transcript establishes."""
    meeting = build_meeting(segments, reference_date=ARBITRARY_REFERENCE_DATE, known_names=known_names)
    return dict(meeting.speaker_names)


def find_task_updates(
    segments: Sequence[Segment], *, task_texts: Sequence[str], reference_date: date, known_names: Collection[str] = ()
) -> dict[int, ActionItem]:
    """Return a new mention, by index into `task_texts`, of each earlier task whose date or owner a session changes.

    A mention keeps the earlier text, and a field that the session does not change is None.
    """
    meeting = build_meeting(segments, reference_date=reference_date, known_names=known_names)
    revisions = [
        revision for utterance in meeting.utterances for revision in find_revisions(meeting, utterance, task_texts)
    ]
    updates = {}
    for task_index in sorted({revision.task_index for revision in revisions}):
        latest_first = [revision for revision in reversed(revisions) if revision.task_index == task_index]
        updates[task_index] = build_action_item(
            task_texts[task_index],
            task_tokens=latest_first[0].tokens,
            owner=next((revision.owner for revision in latest_first if revision.owner), None),
            deadline=next((revision.deadline for revision in latest_first if revision.deadline), None),
        )
    return updates


def _convert_task(task: Task) -> ActionItem:
    candidate = task.main_mention.candidate
    return build_action_item(
        task.text,
        task_tokens=candidate.utterance.get_tokens([candidate.verb_index, *candidate.complement]),
        owner=task.owner,
        deadline=task.deadline,
        other_segment_indexes=(utterance.tokens[0].segment_index for utterance in task.utterances),
    )
