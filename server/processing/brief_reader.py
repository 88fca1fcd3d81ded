"""Reads a stored brief back into the analysis's types: in English, with the user's edits and speaker names."""

from collections.abc import Iterable
from contextlib import suppress
from functools import cached_property
from typing import Any
from uuid import UUID

from analysis.answers import Content
from analysis.types import ActionItem, BriefDraft, BriefLine
from briefs.lines import SECTION_NAMES, Line, Sections, iterate_lines
from briefs.models import Brief, Speaker, Task
from processing.languages.names import split_owners
from processing.languages.typed_text import translate_typed_text
from processing.results.sessions import convert_to_english_segments, get_speaker_name, list_people, load_segments
from translation import TranslationUnavailableError


class BriefReader:
    """`stored_segments` and `segments` hold all sessions in order, and share their indexes."""

    def __init__(self, brief: Brief) -> None:
        self.brief = brief
        self.sessions = list(brief.sessions.all())
        self.stored_segments = load_segments(self.sessions)
        self.segments = convert_to_english_segments(self.stored_segments)
        self.names = split_owners(list_people(brief))
        self.speakers = Speaker.objects.filter(session__brief=brief).in_bulk()

    def read_content(self) -> Content:
        sections = self.select_visible_sections()
        lines = {line["id"]: self.read_line(line) for line in iterate_lines(sections)}
        fields: dict[str, Any] = {name: tuple(lines[line["id"]] for line in sections[name]) for name in SECTION_NAMES}
        tasks = self.brief.tasks.filter(deleted=False).prefetch_related("mentions").order_by("created_at", "id")
        return Content(
            self.segments,
            BriefDraft(self.brief.title, action_items=tuple(map(self.read_task, tasks)), **fields),
            edited_lines=[line for line_id, line in lines.items() if line_id in self.brief.line_edits],
            user_names=self.list_user_names(),
        )

    def select_visible_sections(self) -> Sections:
        """Like the app, shows the latest session's summary, and no line that was removed or superseded."""
        content = self.brief.plain_content if self.brief.shows_plain_language else self.brief.content
        assert content is not None
        sections = {name: list(filter(self.is_current_line, content.sections[name])) for name in SECTION_NAMES}
        latest_session_id = str(self.sessions[-1].id)
        return sections | {"summary": [line for line in sections["summary"] if line["session_id"] == latest_session_id]}

    def is_current_line(self, line: Line) -> bool:
        return not line["superseded_by_session_id"] and self.brief.line_edits.get(line["id"], "") is not None

    def read_line(self, line: Line) -> BriefLine:
        edited_text = self.brief.line_edits.get(line["id"])
        text = line["source_text"] if edited_text is None else self.translate_edit(edited_text)
        return BriefLine(text, self.get_segment_indexes(line["segment_ids"]), line["source_label"])

    def read_task(self, task: Task) -> ActionItem:
        values = task.get_values()
        mentions = list(task.mentions.all())[::-1]
        source_text = next((mention.source_text for mention in mentions if mention.text == values.text), None)
        speaker = self.speakers.get(values.owner_speaker_id)
        return ActionItem(
            text=source_text or self.translate_edit(values.text),
            segment_indexes=self.get_segment_indexes(id_ for mention in mentions for id_ in mention.segment_ids),
            owner=(speaker.name or values.owner or get_speaker_name(speaker)) if speaker else values.owner,
            due_date=values.due_date,
            is_done=task.done,
        )

    def list_user_names(self) -> list[str]:
        """The speaker of a solo memo is the user, unless the user has said who it is."""
        is_memo = len(self.speakers) == len(self.sessions)
        names = [
            get_speaker_name(speaker)
            for speaker in self.speakers.values()
            if speaker.is_current_user or (is_memo and not speaker.is_name_edited)
        ]
        return [*names, self.brief.user.display_name] if self.brief.user.display_name else names

    def translate_edit(self, text: str) -> str:
        """An edit in a language that has no model is used as typed."""
        with suppress(TranslationUnavailableError):
            return translate_typed_text(text, expected_languages=[self.brief.output_language], names=self.names)
        return text

    def get_segment_indexes(self, segment_ids: Iterable[UUID | str]) -> tuple[int, ...]:
        indexes = (self._indexes_by_id.get(str(segment_id)) for segment_id in segment_ids)
        return tuple(index for index in indexes if index is not None)

    @cached_property
    def _indexes_by_id(self) -> dict[str, int]:
        return {str(segment.id): index for index, segment in enumerate(self.stored_segments)}
