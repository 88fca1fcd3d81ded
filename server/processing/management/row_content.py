from django.utils import timezone

from analysis.answers import Content
from analysis.document_briefs import analyze_document
from analysis.json_lines import parse_reference_date, parse_segments
from analysis.meetings import analyze_meeting
from processing.drafting import align_brief
from processing.languages.source_text import build_source_text
from processing.management.json_lines_command import Row, parse_language


def build_row_content(row: Row) -> Content:
    """A row whose segments have no speakers is a document. One without `recorded_at` is dated today."""
    source = build_source_text(parse_segments(row), language=parse_language(row))
    reference_date = parse_reference_date(row) if "recorded_at" in row else timezone.localdate()
    analyze = analyze_meeting if any(segment.speaker for segment in source.segments) else analyze_document
    brief = analyze(source.english_segments, reference_date=reference_date)
    return Content(source.english_segments, align_brief(brief, source))
