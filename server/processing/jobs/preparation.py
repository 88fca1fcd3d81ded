"""Checks each kind of request against the user's records, before a run is reserved."""

from typing import Any
from uuid import UUID

from accounts.models import User
from briefs.models import AUDIO_SOURCE_TYPES, Brief, BriefKind, Session, Task
from briefs.selectors import build_not_found_error, find_record, get_brief, get_session, get_task
from common.errors import ApiError, ErrorCode
from processing.jobs.stages import Stage
from processing.jobs.submission import JobInput
from processing.models import ACTIVE_STATUSES
from processing.selectors import get_ready_brief
from uploads.file_types import AUDIO_CONTENT_TYPES
from uploads.services.lifecycle import claim_upload


def prepare_brief(
    *, user: User, brief_id: UUID, session_id: UUID, brief_kind: str, media_key: UUID | None = None, **parameters: Any
) -> JobInput:
    if follow_up_brief_id := parameters.get("follow_up_brief_id"):
        # Only another user's brief is refused. After a deleted one, the recording gets a brief of its own.
        find_record(Brief, user=user, record_id=follow_up_brief_id)
    if Session.objects.filter(id=session_id).exists():
        get_session(user=user, session_id=session_id)
        raise ApiError(ErrorCode.CONFLICT, f"session_id={session_id} is in use")
    reserve_brief_id(user, brief_id, brief_kind)
    if media_key:
        claim_source(user, media_key, parameters["source_type"])
    first_stage = Stage.DECODE_AUDIO if brief_kind == BriefKind.MEETING else Stage.EXTRACT_TEXT
    return JobInput(first_stage, brief_id=brief_id, session_id=session_id, upload_id=media_key, parameters=parameters)


def reserve_brief_id(user: User, brief_id: UUID, brief_kind: str) -> None:
    """The brief has no content, and so stays out of the change feed, until the job succeeds."""
    if find_record(Brief, user=user, record_id=brief_id):
        brief = get_brief(user=user, brief_id=brief_id)
        if brief.content or user.jobs.filter(brief_id=brief_id, status__in=ACTIVE_STATUSES).exists():
            raise ApiError(ErrorCode.CONFLICT, f"brief_id={brief_id} is in use")
    Brief.objects.update_or_create(id=brief_id, user=user, defaults={"kind": brief_kind})


def claim_source(user: User, media_key: UUID, source_type: str) -> None:
    is_claimed = user.uploads.filter(id=media_key, expires_at=None).exists()
    upload = claim_upload(user=user, media_key=media_key)
    if is_claimed:
        raise ApiError(ErrorCode.UPLOAD_MISSING, f"media_key={media_key} belongs to another job or session")
    file_types = AUDIO_CONTENT_TYPES if source_type in AUDIO_SOURCE_TYPES else [source_type]
    if upload.file_type not in file_types:
        raise ApiError(ErrorCode.UNSUPPORTED_TYPE, f"file_type={upload.file_type} does not match {source_type=}")


def prepare_regeneration(*, user: User, brief_id: UUID, output_language: str | None = None) -> JobInput:
    get_ready_brief(user=user, brief_id=brief_id)
    first_stage = Stage.TRANSLATE_BRIEF if output_language else Stage.SIMPLIFY_BRIEF
    return JobInput(first_stage, brief_id=brief_id, parameters={"output_language": output_language})


def prepare_question(*, user: User, brief_id: UUID, question: str) -> JobInput:
    get_ready_brief(user=user, brief_id=brief_id)
    return JobInput(Stage.ANSWER_QUESTION, brief_id=brief_id, parameters={"question": question})


def prepare_plan(*, user: User, task_id: UUID, brief_id: UUID | None = None, **parameters: Any) -> JobInput:
    if brief_id:
        get_ready_brief(user=user, brief_id=brief_id)
    # The task's own brief is used, since a split may have moved the task while the request waited offline.
    task = get_task(user=user, task_id=task_id)
    if brief_id and not task.brief_id:
        raise build_not_found_error(Task, task_id)
    return JobInput(Stage.DRAFT_PLAN, brief_id=task.brief_id, task_id=task_id, parameters=parameters)


def prepare_split(*, user: User, brief_id: UUID, session_id: UUID, new_brief_id: UUID) -> JobInput:
    find_record(Brief, user=user, record_id=new_brief_id)
    return prepare_session_job(Stage.SPLIT_SESSION, user, brief_id, session_id, {"new_brief_id": new_brief_id})


def prepare_redate(*, user: User, brief_id: UUID, session_id: UUID, **parameters: Any) -> JobInput:
    return prepare_session_job(Stage.REDATE_SESSION, user, brief_id, session_id, parameters)


def prepare_session_job(
    stage: Stage, user: User, brief_id: UUID, session_id: UUID, parameters: dict[str, Any]
) -> JobInput:
    get_ready_brief(user=user, brief_id=brief_id)
    # As for a task, an earlier split may have moved the session.
    session = get_session(user=user, session_id=session_id)
    return JobInput(stage, brief_id=session.brief_id, session_id=session_id, parameters=parameters)
