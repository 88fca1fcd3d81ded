"""Deletion leaves a tombstone without text, which other devices receive through the change feed.

An unused id gets a tombstone too, so that a delayed request cannot create what the user has already deleted.
"""

import uuid
from collections.abc import Collection
from uuid import UUID

from django.db import transaction

from accounts.models import User
from accounts.services.revisions import lock_user
from briefs.models import Brief, Session, Task, TaskSource
from briefs.selectors import build_not_found_error, find_record
from briefs.services.records import save_records
from briefs.services.splitting import move_sessions
from briefs.signals import brief_deleted
from uploads.models import Upload
from uploads.services.lifecycle import discard_uploads


@transaction.atomic
def delete_brief(*, user: User, brief_id: UUID, session_ids: Collection[UUID] | None = None) -> None:
    """`session_ids` are the sessions that the user saw. Any other was merged in since, and moves to a new brief."""
    lock_user(user_id=user.id)
    brief = find_record(Brief, user=user, record_id=brief_id) or Brief.objects.create(id=brief_id, user=user)
    if brief.deleted:
        return
    if session_ids is not None:
        preserve_unlisted_sessions(brief, session_ids)

    discard_uploads(uploads=Upload.objects.filter(session__brief=brief))
    brief.sessions.all().delete()
    brief.contents.all().delete()
    brief.answers.all().delete()
    tombstone = Brief(id=brief.id, user=user, kind=brief.kind, created_at=brief.created_at, deleted=True)
    save_tombstones(tombstone, *map(build_task_tombstone, brief.tasks.all()))
    brief_deleted.send(sender=Brief, brief=tombstone)


def preserve_unlisted_sessions(brief: Brief, session_ids: Collection[UUID]) -> None:
    if foreign_session := Session.objects.filter(id__in=session_ids).exclude(brief__user=brief.user_id).first():
        raise build_not_found_error(Session, foreign_session.id)
    unlisted_sessions = list(brief.sessions.exclude(id__in=session_ids))
    if unlisted_sessions and brief.content:
        move_sessions(source=brief, sessions=unlisted_sessions, new_brief_id=uuid.uuid4())


@transaction.atomic
def delete_task(*, user: User, task_id: UUID) -> None:
    lock_user(user_id=user.id)
    task = find_record(Task, user=user, record_id=task_id)
    task = task or Task.objects.create(id=task_id, user=user, source=TaskSource.MANUAL)
    if task.deleted:
        return
    if task.source == TaskSource.MANUAL:
        save_tombstones(build_task_tombstone(task))
    else:
        # The mentions stay, so that a later session that repeats the task does not bring it back.
        task.deleted = True
        save_records(task)


def build_task_tombstone(task: Task) -> Task:
    return Task(
        id=task.id,
        user_id=task.user_id,
        brief_id=task.brief_id,
        source=task.source,
        created_at=task.created_at,
        deleted=True,
    )


def save_tombstones(*tombstones: Brief | Task) -> None:
    """Overwrites the stored rows, which resets every column that a tombstone does not set."""
    for tombstone in tombstones:
        tombstone._state.adding = False
    save_records(*tombstones)


@transaction.atomic
def purge_briefs_and_tasks(*, guest: User) -> None:
    """Removes a guest's text and audio without tombstones, since the device keeps them and may import them again."""
    lock_user(user_id=guest.id)
    discard_uploads(uploads=guest.uploads.filter(session__isnull=False))
    Task.objects.filter(user=guest).delete()
    Brief.objects.filter(user=guest).delete()
