"""A snapshot must be self-contained: a reference to any other row could attach another user's data."""

from collections.abc import Iterator
from typing import Any
from uuid import UUID

from briefs.lines import iterate_lines
from common.errors import ApiError, ErrorCode

# The kind of record, and its id as a UUID or a string. None is an absent optional reference.
Reference = tuple[str, UUID | str | None]


def validate_references(*, brief_id: UUID, snapshot: dict[str, Any]) -> None:
    defined_ids = {(kind, str(record_id)) for kind, record_id in iterate_definitions(snapshot)}
    references = (
        ("brief", brief_id),
        *iterate_brief_references(snapshot["brief"]),
        *iterate_transcript_references(snapshot["transcripts"]),
        *iterate_task_references(snapshot["tasks"]),
    )
    for kind, record_id in references:
        if record_id is not None and (kind, str(record_id)) not in defined_ids:
            raise ApiError(ErrorCode.NOT_FOUND, f"{kind} id={record_id} is not in the snapshot")


def list_contents(brief: dict[str, Any]) -> list[dict[str, Any]]:
    return [content for content in (brief["content"], brief["plain_content"]) if content]


def iterate_definitions(snapshot: dict[str, Any]) -> Iterator[Reference]:
    yield "brief", snapshot["brief"]["id"]
    for session in snapshot["brief"]["sessions"]:
        yield "session", session["id"]
        yield from (("speaker", speaker["id"]) for speaker in session["speakers"])
    for transcript in snapshot["transcripts"]:
        yield "transcript", transcript["id"]
        yield from (("segment", segment["id"]) for segment in transcript["segments"])


def iterate_brief_references(brief: dict[str, Any]) -> Iterator[Reference]:
    yield from (("transcript", session["id"]) for session in brief["sessions"])
    for content in list_contents(brief):
        for line in iterate_lines(content["sections"]):
            yield "session", line["session_id"]
            yield "session", line["superseded_by_session_id"]
            yield from (("segment", segment_id) for segment_id in line["segment_ids"])
    for answer in brief["answers"]:
        for citation in answer["citations"]:
            yield "session", citation["session_id"]
            yield "segment", citation["segment_id"]


def iterate_transcript_references(transcripts: list[dict[str, Any]]) -> Iterator[Reference]:
    for transcript in transcripts:
        yield "session", transcript["id"]
        yield from (("speaker", segment["speaker_id"]) for segment in transcript["segments"])


def iterate_task_references(tasks: list[dict[str, Any]]) -> Iterator[Reference]:
    for task in tasks:
        yield "brief", task["brief_id"]
        for mention in task["mentions"]:
            yield "session", mention["session_id"]
            yield "speaker", mention["owner_speaker_id"]
            yield from (("segment", segment_id) for segment_id in mention["segment_ids"])
            yield from (("segment", span["segment_id"]) for span in mention["spans"])
