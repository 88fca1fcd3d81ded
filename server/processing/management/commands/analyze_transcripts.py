from collections.abc import Sequence

from analysis.json_lines import parse_reference_date, parse_segments
from analysis.types import ActionItem, BriefLine
from processing.drafting import draft_meeting
from processing.languages.output import OutputTranslator
from processing.languages.source_text import build_source_text
from processing.management.json_lines_command import JsonLinesCommand, Row, parse_language
from processing.serializers.rows import MeetingRowSerializer
from translation import PIVOT_LANGUAGE


class Command(JsonLinesCommand):
    help = (
        "Prints the brief of each {id, recorded_at, time_zone, segments} row of a JSON Lines file. "
        "A row's language is detected, and its output_language is English, unless the row has these fields."
    )
    serializer_class = MeetingRowSerializer

    def process_row(self, row: Row) -> Row:
        source = build_source_text(parse_segments(row), language=parse_language(row))
        draft = draft_meeting(source, reference_date=parse_reference_date(row))
        translator = OutputTranslator(row.get("output_language") or PIVOT_LANGUAGE, names=draft.list_names())
        translator.preload_texts(draft.list_texts())
        return {
            "title": translator.translate_text(draft.brief.title),
            "summary": " ".join(translator.translate_text(line.text) for line in draft.brief.summary),
            "key_points": serialize_lines(draft.brief.key_points, translator),
            "decisions": serialize_lines(draft.brief.decisions, translator),
            "follow_ups": serialize_lines(draft.brief.follow_ups, translator),
            "action_items": [serialize_action_item(item, translator) for item in draft.brief.action_items],
        }


def serialize_lines(lines: Sequence[BriefLine], translator: OutputTranslator) -> list[Row]:
    return [{"text": translator.translate_text(line.text), "segment_indexes": line.segment_indexes} for line in lines]


def serialize_action_item(item: ActionItem, translator: OutputTranslator) -> Row:
    return {
        "text": translator.translate_text(item.text),
        "segment_indexes": item.segment_indexes,
        "owner": item.owner,
        "due_date": item.due_date.isoformat() if item.due_date else None,
    }
