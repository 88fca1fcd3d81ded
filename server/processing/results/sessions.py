"""Stores a session's speakers and segments, and resolves the analysis's indexes and labels against them."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any

from analysis.deadlines import get_reference_date
from analysis.types import Segment
from briefs.models import Brief, Session, Speaker, TaskMention, TranscriptSegment
from processing.drafting import SessionDraft
from processing.languages.output import OutputTranslator


@dataclass(frozen=True)
class NewSession:
    """A session whose transcript is stored, with what is needed to store its lines and tasks."""

    session: Session
    draft: SessionDraft
    segments: Sequence[TranscriptSegment]
    speakers_by_label: Mapping[str | None, Speaker]
    translator: OutputTranslator

    def build_evidence(self, segment_indexes: Sequence[int]) -> dict[str, Any]:
        """The first cited segment gives the position that the app opens."""
        segments = [self.segments[index] for index in segment_indexes]
        return {
            "segment_ids": [str(segment.id) for segment in segments],
            "start_ms": segments[0].start_ms if segments else None,
            "page": segments[0].page if segments else None,
        }


def insert_session(session: Session, draft: SessionDraft, translator: OutputTranslator) -> NewSession:
    source = draft.source
    session.source_title, session.title = draft.brief.title, translator.translate_text(draft.brief.title)
    session.language = source.language
    session.save(force_insert=True)

    labels = dict.fromkeys(segment.speaker for segment in source.segments if segment.speaker)
    speakers_by_label: dict[str | None, Speaker] = {
        label: Speaker(session=session, number=number, name=draft.speaker_names.get(label))
        for number, label in enumerate(labels, start=1)
    }
    Speaker.objects.bulk_create(speakers_by_label.values())
    segments = TranscriptSegment.objects.bulk_create(
        TranscriptSegment(
            session=session,
            index=index,
            speaker=speakers_by_label.get(segment.speaker),
            start_ms=segment.start_ms,
            end_ms=segment.end_ms,
            page=segment.page,
            is_heading=segment.is_heading,
            text=segment.text,
            english_text=None if source.is_english else source.english_segments[index].text,
        )
        for index, segment in enumerate(source.segments)
    )
    return NewSession(session, draft, segments, speakers_by_label, translator)


def get_session_date(session: Session) -> date:
    return get_reference_date(session.recorded_at, session.time_zone)


def load_segments(sessions: Iterable[Session]) -> list[TranscriptSegment]:
    segments = TranscriptSegment.objects.filter(session__in=sessions).prefetch_related("speaker")
    return list(segments.order_by("session__recorded_at", "session_id", "index"))


def convert_to_english_segments(segments: Iterable[TranscriptSegment]) -> list[Segment]:
    return [
        Segment(
            text=segment.english_text or segment.text,
            speaker=get_speaker_name(segment.speaker) if segment.speaker else None,
            start_ms=segment.start_ms,
            end_ms=segment.end_ms,
            page=segment.page,
            is_heading=segment.is_heading,
        )
        for segment in segments
    ]


def get_speaker_name(speaker: Speaker) -> str:
    return speaker.name or f"Speaker {speaker.number}"


def list_people(brief: Brief) -> list[str | None]:
    """Returns the names of the brief's speakers and owners."""
    return [
        *Speaker.objects.filter(session__brief=brief).values_list("name", flat=True),
        *TaskMention.objects.filter(session__brief=brief).values_list("owner", flat=True),
        *brief.tasks.values_list("edited_owner", flat=True),
    ]
