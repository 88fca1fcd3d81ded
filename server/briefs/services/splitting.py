"""Moves sessions, with everything that came from them, into a new brief."""

import copy
import uuid
from collections.abc import Collection, Sequence
from uuid import UUID

from django.db import transaction

from accounts.models import User
from accounts.services.revisions import lock_user
from briefs.lines import Line, Sections, iterate_lines
from briefs.models import Brief, BriefContent, Session, Task
from briefs.selectors import build_not_found_error, find_record, get_brief
from briefs.services.records import replace_content, save_records
from briefs.signals import session_moved
from common.errors import ApiError, ErrorCode


@transaction.atomic
def split_session(*, user: User, brief_id: UUID, session_id: UUID, new_brief_id: UUID) -> Brief:
    """Returns the new brief."""
    lock_user(user_id=user.id)
    brief = get_brief(user=user, brief_id=brief_id)
    session = brief.sessions.filter(id=session_id).first()
    if session is None:
        raise build_not_found_error(Session, session_id)
    if find_record(Brief, user=user, record_id=new_brief_id):
        raise ApiError(ErrorCode.CONFLICT, f"new_brief_id={new_brief_id} is in use")
    if brief.sessions.count() == 1:
        raise ApiError(ErrorCode.CONFLICT, f"session_id={session_id} is the only session of its brief")
    return move_sessions(source=brief, sessions=[session], new_brief_id=new_brief_id)


def move_sessions(*, source: Brief, sessions: Sequence[Session], new_brief_id: UUID) -> Brief:
    """The caller holds the user's lock. Speakers, segments and audio belong to a session and so move with it."""
    target = Brief.objects.create(
        id=new_brief_id,
        user_id=source.user_id,
        split_from=source,
        kind=source.kind,
        # A key of its own, so that a follow-up meeting matches only one of the two briefs.
        topic_key=new_brief_id.hex,
        output_language=source.output_language,
        unavailable_language=source.unavailable_language,
        shows_original=source.shows_original,
        created_at=sessions[0].merged_at or source.created_at,
    )
    source.sessions.filter(id__in=[session.id for session in sessions]).update(brief=target)

    contents = list(source.contents.order_by("is_plain_language"))
    for brief in (target, source):
        adopt_first_session(brief)
        rebuild_contents(brief, contents)
    move_line_edits(source, target)
    move_answers(source, target)
    save_records(source, target, *move_tasks(source, target))

    for session in target.sessions.all():
        session_moved.send(sender=Session, session=session, source_brief=source, target_brief=target)
    return target


def get_session_ids(brief: Brief) -> set[str]:
    return {str(session_id) for session_id in brief.sessions.values_list("id", flat=True)}


def adopt_first_session(brief: Brief) -> None:
    """Names `brief` after the session that started it, or after the earliest one when that session is gone."""
    session = brief.sessions.filter(merged_at=None).first() or brief.sessions.first()
    if session is None:
        return
    brief.sessions.filter(id=session.id).update(merged_at=None)
    brief.source_language = session.language
    if not brief.is_title_edited:
        brief.title = session.title


def rebuild_contents(brief: Brief, contents: Sequence[BriefContent]) -> None:
    """Gives `brief` the lines of its own sessions. In `contents` the original precedes the plain version."""
    session_ids = get_session_ids(brief)
    source_version = None
    for content in contents:
        sections = filter_sections(content.sections, session_ids)
        if content.is_plain_language and not any(sections.values()):
            brief.contents.filter(is_plain_language=True).delete()
            continue
        source_version = replace_content(
            brief=brief,
            sections=sections,
            language=content.language,
            is_plain_language=content.is_plain_language,
            source_version=source_version,
        ).version


def filter_sections(sections: Sections, session_ids: Collection[str]) -> Sections:
    return {
        section_name: [reinstate_line(line, session_ids) for line in lines if line["session_id"] in session_ids]
        for section_name, lines in sections.items()
    }


def reinstate_line(line: Line, session_ids: Collection[str]) -> Line:
    """A line is current again once the session that superseded it is in another brief."""
    return line if line["superseded_by_session_id"] in session_ids else {**line, "superseded_by_session_id": None}


def move_line_edits(source: Brief, target: Brief) -> None:
    line_ids = {line["id"] for content in target.contents.all() for line in iterate_lines(content.sections)}
    target.line_edits = {line_id: source.line_edits.pop(line_id) for line_id in line_ids & source.line_edits.keys()}
    target.write_times = {line_id: source.write_times.pop(line_id) for line_id in line_ids & source.write_times.keys()}


def move_answers(source: Brief, target: Brief) -> None:
    """An answer follows its best citation, and keeps the citations that its brief can open."""
    moved_ids = get_session_ids(target)
    for answer in source.answers.exclude(citations=[]):
        is_moved = answer.citations[0]["session_id"] in moved_ids
        answer.brief = target if is_moved else source
        answer.citations = [item for item in answer.citations if (item["session_id"] in moved_ids) == is_moved]
        answer.save()


def move_tasks(source: Brief, target: Brief) -> list[Task]:
    """Returns the changed tasks. One that both briefs mention is copied with its done state, edits and deletion."""
    changed_tasks = []
    for task in source.tasks.filter(mentions__session__brief=target).distinct():
        changed_tasks.append(task)
        if task.mentions.filter(session__brief=source).exists():
            task_copy = copy.copy(task)
            task_copy.id, task_copy.brief = uuid.uuid4(), target
            task_copy.save(force_insert=True)
            task.mentions.filter(session__brief=target).update(task=task_copy)
            changed_tasks.append(task_copy)
        else:
            task.brief = target
    return changed_tasks
