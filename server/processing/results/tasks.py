"""Stores a session's action items. A task's own row holds only the user's state, so adding a mention preserves it."""

from collections.abc import Collection, Sequence

from analysis.action_items import find_same_task, find_task_updates
from analysis.types import ActionItem
from briefs.models import Task, TaskMention
from processing.languages.alignment import align_action_items
from processing.results.sessions import NewSession, get_session_date


def store_action_items(new_session: NewSession, *, known_names: Collection[str] = ()) -> list[Task]:
    """Returns the tasks that were created or mentioned again. A deleted task is matched too, and stays deleted."""
    brief = new_session.session.brief
    unmatched_tasks = list(
        brief.tasks.filter(mentions__isnull=False).distinct().prefetch_related("mentions").order_by("created_at")
    )
    items = new_session.draft.brief.action_items
    # Several people can each have a task with the same text, so every item tries its owner's tasks first.
    own_tasks = [pop_same_task(item, unmatched_tasks, requires_same_owner=True) for item in items]
    items_by_task: dict[Task, ActionItem] = {}
    for item, own_task in zip(items, own_tasks, strict=True):
        task = own_task or pop_same_task(item, unmatched_tasks, requires_same_owner=False)
        items_by_task[task or Task.objects.create(user_id=brief.user_id, brief=brief)] = item
    if unmatched_tasks:
        items_by_task |= find_updates(new_session, unmatched_tasks, known_names)
    TaskMention.objects.bulk_create(build_mention(task, item, new_session) for task, item in items_by_task.items())
    return list(items_by_task)


def pop_same_task(item: ActionItem, tasks: list[Task], *, requires_same_owner: bool) -> Task | None:
    candidates = [task for task in tasks if not requires_same_owner or task.get_values().owner == item.owner]
    mentions = [mention for task in candidates for mention in task.mentions.all()]
    index = find_same_task(item.text, [mention.source_text for mention in mentions])
    if index is None:
        return None
    tasks.remove(mentions[index].task)
    return mentions[index].task


def find_updates(
    new_session: NewSession, tasks: Sequence[Task], known_names: Collection[str]
) -> dict[Task, ActionItem]:
    """Example: "the report slips to Tuesday", which states no task by itself."""
    source = new_session.draft.source
    updates = find_task_updates(
        source.english_segments,
        task_texts=[get_source_text(task) for task in tasks],
        reference_date=get_session_date(new_session.session),
        known_names=known_names,
    )
    items = align_action_items(list(updates.values()), source)
    return {tasks[index]: item for index, item in zip(updates, items, strict=True)}


def get_source_text(task: Task) -> str:
    return list(task.mentions.all())[-1].source_text


def build_mention(task: Task, item: ActionItem, new_session: NewSession) -> TaskMention:
    speakers = new_session.speakers_by_label
    return TaskMention(
        task=task,
        session=new_session.session,
        text=new_session.translator.translate_text(item.text),
        source_text=item.text,
        owner=None if item.owner in speakers else item.owner,
        owner_speaker=speakers.get(item.owner_speaker or item.owner),
        deadline_expression=item.deadline_expression,
        due_date=item.due_date,
        spans=[
            {
                "kind": span.kind,
                "segment_id": str(new_session.segments[span.segment_index].id),
                "start": span.start,
                "end": span.end,
            }
            for span in item.spans
        ],
        **new_session.build_evidence(item.segment_indexes),
    )
