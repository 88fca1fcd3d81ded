"""Access helpers. Every id that a client supplies is looked up here, so another user's record is never returned."""

from typing import TypeVar
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet

from accounts.models import User
from briefs.models import Brief, BriefContent, Session, Task
from common.errors import ApiError, ErrorCode
from uploads.file_types import AUDIO_CONTENT_TYPES
from uploads.models import Upload

Record = TypeVar("Record", Brief, Task)

BRIEF_RELATIONS = ("sessions__speakers", "contents", "answers")


def list_briefs(*, user: User) -> QuerySet[Brief]:
    """The briefs that have content, ready for BriefSerializer."""
    has_content = Exists(BriefContent.objects.filter(brief=OuterRef("id")))
    return Brief.objects.filter(has_content, user=user).prefetch_related(*BRIEF_RELATIONS).order_by("created_at", "id")


def list_tasks(*, user: User) -> QuerySet[Task]:
    """All tasks, deleted ones too, ready for TaskSerializer."""
    return Task.objects.filter(user=user).prefetch_related("mentions").order_by("created_at", "id")


def find_record(model: type[Record], *, user: User, record_id: UUID) -> Record | None:
    """Returns the record or its tombstone, or None for an unused id. Raises not_found for another user's id."""
    record = model.objects.filter(id=record_id).first()
    if record is not None and record.user_id != user.id:
        raise build_not_found_error(model, record_id)
    return record


def get_record(model: type[Record], *, user: User, record_id: UUID) -> Record:
    """Raises not_found, or deleted for a tombstone."""
    record = find_record(model, user=user, record_id=record_id)
    if record is None:
        raise build_not_found_error(model, record_id)
    if record.deleted:
        raise ApiError(ErrorCode.DELETED, f"{model.__name__} id={record_id} has been deleted")
    return record


def get_brief(*, user: User, brief_id: UUID) -> Brief:
    return get_record(Brief, user=user, record_id=brief_id)


def get_task(*, user: User, task_id: UUID) -> Task:
    return get_record(Task, user=user, record_id=task_id)


def get_session(*, user: User, session_id: UUID) -> Session:
    session = Session.objects.select_related("brief", "upload").filter(id=session_id, brief__user=user).first()
    if session is None:
        raise build_not_found_error(Session, session_id)
    return session


def get_session_audio(*, user: User, session_id: UUID) -> Upload:
    upload = get_session(user=user, session_id=session_id).upload
    if upload is None or upload.file_type not in AUDIO_CONTENT_TYPES:
        raise ApiError(ErrorCode.NOT_FOUND, f"session_id={session_id} has no audio")
    return upload


def build_not_found_error(model: type, record_id: UUID) -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, f"{model.__name__} id={record_id} does not exist")
