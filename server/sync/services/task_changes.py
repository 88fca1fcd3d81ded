"""A device's edits to a task. The last write wins per field."""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.services.revisions import lock_user
from briefs.models import OVERRIDABLE_FIELDS, Task, TaskSource
from briefs.selectors import find_record, get_brief, get_task
from briefs.services.records import save_records


@transaction.atomic
def update_task(
    *,
    user: User,
    task_id: UUID,
    updated_at: datetime,
    brief_id: UUID | None = None,
    done_at: datetime | None = None,
    **changes: Any,
) -> Task:
    """Creates a manual task when `task_id` is unused and `changes` has a text."""
    lock_user(user_id=user.id)
    updated_at = min(updated_at, timezone.now())
    if "text" in changes and find_record(Task, user=user, record_id=task_id) is None:
        create_manual_task(user=user, task_id=task_id, brief_id=brief_id, created_at=updated_at)
    task = get_task(user=user, task_id=task_id)
    if task.source == TaskSource.EXTRACTED:
        changes.pop("plan", None)

    accepted_changes = task.accept_writes(changes, written_at=updated_at)
    if accepted_changes.get("plan", task.plan) != task.plan:
        task.source_plan = None
    for field_name, value in accepted_changes.items():
        if field_name in OVERRIDABLE_FIELDS:
            task.set_override(field_name, value)
        else:
            setattr(task, field_name, value)
    if "done" in accepted_changes:
        task.done_at = min(done_at or updated_at, timezone.now()) if task.done else None
    if accepted_changes:
        save_records(task)
    return task


def create_manual_task(*, user: User, task_id: UUID, brief_id: UUID | None, created_at: datetime) -> None:
    brief = get_brief(user=user, brief_id=brief_id) if brief_id else None
    Task.objects.create(id=task_id, user=user, brief=brief, source=TaskSource.MANUAL, created_at=created_at)
