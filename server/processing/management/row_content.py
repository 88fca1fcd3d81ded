from dataclasses import replace

from django.utils import timezone

from analysis.answers import Content
from analysis.json_lines import parse_reference_date, parse_segments
from processing.drafting import draft_document, draft_meeting
from processing.languages.source_text import build_source_text
from processing.management.json_lines_command import Row, parse_language


def build_row_content(row: Row) -> Content:
    """A row whose segments have no speakers is a document. One without `recorded_at` is dated today."""
    source = build_source_text(parse_segments(row), language=parse_language(row))
    reference_date = parse_reference_date(row) if row.get("recorded_at") else timezone.localdate()
    is_document = {segment.speaker for segment in source.segments} == {None}
    draft = (draft_document if is_document else draft_meeting)(source, reference_date=reference_date)
    segments = [
        replace(segment, speaker=draft.speaker_names.get(segment.speaker or "", segment.speaker))
        for segment in source.english_segments
    ]
    return Content(segments, draft.brief)
