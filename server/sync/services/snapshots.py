"""Imports a brief that only a guest's device holds. `snapshot` is the validated data of SnapshotSerializer."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone

from accounts.models import User
from accounts.services.revisions import advance_revision
from briefs.lines import collect_generated_texts
from briefs.models import QA, Brief, BriefContent, Session, Speaker, Task, TaskMention, TranscriptSegment
from briefs.selectors import find_record
from common.errors import ApiError, ErrorCode
from sync.services.snapshot_references import list_contents, validate_references


def import_snapshot(*, user: User, brief_id: UUID, snapshot: dict[str, Any]) -> None:
    """Does nothing when the server has the brief's content or its tombstone. The caller holds the user's lock."""
    stored_brief = find_record(Brief, user=user, record_id=brief_id)
    if stored_brief and (stored_brief.deleted or stored_brief.content):
        return
    validate_references(brief_id=brief_id, snapshot=snapshot)
    try:
        with transaction.atomic():
            brief = insert_brief(user, snapshot["brief"])
            insert_sessions(brief, snapshot["brief"]["sessions"])
            insert_segments(snapshot["transcripts"])
            insert_tasks(brief, snapshot["tasks"])
    except IntegrityError as error:
        # Rows are only inserted, so an id of another user's row fails here and changes nothing.
        raise ApiError(ErrorCode.NOT_FOUND, "snapshot repeats an id or has one that is in use") from error


def omit_keys(fields: Mapping[str, Any], *keys: str) -> dict[str, Any]:
    return {key: value for key, value in fields.items() if key not in keys}


def insert_brief(user: User, fields: dict[str, Any]) -> Brief:
    contents = list_contents(fields)
    generated_texts = collect_generated_texts(content["sections"] for content in contents)
    brief, _ = Brief.objects.update_or_create(
        id=fields["id"],
        user=user,
        defaults={
            **omit_keys(fields, "id", "sessions", "content", "plain_content", "answers"),
            "line_edits": dict(fields["line_edits"].items() - generated_texts),
            "updated_at": min(fields["updated_at"], timezone.now()),
            "revision": advance_revision(user_id=user.id),
        },
    )
    BriefContent.objects.bulk_create(BriefContent(brief=brief, **content) for content in contents)
    QA.objects.bulk_create(QA(brief=brief, **answer) for answer in fields["answers"])
    return brief


def insert_sessions(brief: Brief, sessions: list[dict[str, Any]]) -> None:
    """A snapshot's media keys are stale, since the audio was purged with the brief."""
    Session.objects.bulk_create(Session(brief=brief, **omit_keys(item, "speakers", "upload_id")) for item in sessions)
    Speaker.objects.bulk_create(
        Speaker(session_id=session["id"], **speaker) for session in sessions for speaker in session["speakers"]
    )


def insert_segments(transcripts: list[dict[str, Any]]) -> None:
    TranscriptSegment.objects.bulk_create(
        TranscriptSegment(session_id=transcript["id"], index=index, **segment)
        for transcript in transcripts
        for index, segment in enumerate(transcript["segments"])
    )


def insert_tasks(brief: Brief, tasks: list[dict[str, Any]]) -> None:
    """A task that the user already has, such as a tombstone, keeps the server's state."""
    stored_tasks = Task.objects.filter(user_id=brief.user_id).in_bulk([task["id"] for task in tasks])
    new_tasks = [task for task in tasks if task["id"] not in stored_tasks]
    Task.objects.bulk_create(build_task(brief, task) for task in new_tasks)
    TaskMention.objects.bulk_create(
        TaskMention(task_id=task["id"], **mention) for task in new_tasks for mention in task["mentions"]
    )


def build_task(brief: Brief, fields: dict[str, Any]) -> Task:
    task = Task(user_id=brief.user_id, revision=brief.revision, **omit_keys(fields, "values", "mentions"))
    task.updated_at = min(task.updated_at, timezone.now())
    for field_name in fields["edited_fields"]:
        task.set_override(field_name, fields["values"][field_name])
    return task
