"""A device's edits to a brief. The last write wins per field, per line and per speaker."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction

from accounts.models import User
from accounts.services.revisions import lock_user
from briefs.lines import collect_generated_texts
from briefs.models import Brief, Speaker
from briefs.selectors import build_not_found_error, get_brief, list_briefs
from briefs.services.records import save_records
from sync.services.snapshots import import_snapshot


@transaction.atomic
def update_brief(
    *,
    user: User,
    brief_id: UUID,
    updated_at: datetime,
    snapshot: dict[str, Any] | None = None,
    line_edits: Mapping[str, str | None] | None = None,
    speakers: Sequence[dict[str, Any]] = (),
    **field_changes: Any,
) -> Brief:
    lock_user(user_id=user.id)
    if snapshot:
        import_snapshot(user=user, brief_id=brief_id, snapshot=snapshot)
    brief = get_brief(user=user, brief_id=brief_id)
    if brief.content is None:
        raise build_not_found_error(Brief, brief_id)
    speaker_changes = {changes["id"]: changes for changes in speakers}
    if foreign_speaker := Speaker.objects.filter(id__in=speaker_changes).exclude(session__brief__user=user).first():
        raise build_not_found_error(Speaker, foreign_speaker.id)

    changed_briefs = {brief} if apply_field_changes(brief, field_changes, updated_at) else set()
    # While the device was offline, a split may have moved a line or a speaker into another brief.
    for candidate in (brief, *brief.split_briefs.all()):
        has_changed_lines = apply_line_edits(candidate, line_edits or {}, updated_at)
        has_changed_speakers = apply_speaker_changes(candidate, speaker_changes, updated_at)
        if has_changed_lines or has_changed_speakers:
            changed_briefs.add(candidate)
    save_records(*changed_briefs)
    return list_briefs(user=user).get(id=brief_id)


def apply_field_changes(brief: Brief, changes: Mapping[str, Any], updated_at: datetime) -> bool:
    accepted_changes = brief.accept_writes(changes, written_at=updated_at)
    for field_name, value in accepted_changes.items():
        setattr(brief, field_name, value)
    brief.is_title_edited |= "title" in accepted_changes
    return bool(accepted_changes)


def apply_line_edits(brief: Brief, line_edits: Mapping[str, str | None], updated_at: datetime) -> bool:
    generated_texts = collect_generated_texts(content.sections for content in brief.contents.all())
    own_edits = {line_id: line_edits[line_id] for line_id, _ in generated_texts if line_id in line_edits}
    accepted_edits = brief.accept_writes(own_edits, written_at=updated_at)
    for line_id, text in accepted_edits.items():
        if (line_id, text) in generated_texts:
            brief.line_edits.pop(line_id, None)
        else:
            brief.line_edits[line_id] = text
    return bool(accepted_edits)


def apply_speaker_changes(brief: Brief, changes_by_id: Mapping[UUID, dict[str, Any]], updated_at: datetime) -> bool:
    speakers = Speaker.objects.filter(session__brief=brief, id__in=changes_by_id)
    accepted_speakers = [speaker for speaker in speakers if speaker.accept_write("identity", written_at=updated_at)]
    for speaker in accepted_speakers:
        speaker.name = changes_by_id[speaker.id]["name"] or None
        speaker.is_current_user = changes_by_id[speaker.id]["is_current_user"]
        speaker.is_name_edited = True
        speaker.save()
    return bool(accepted_speakers)
