from processing.languages.deadlines import resolve_expression
from processing.management.json_lines_command import JsonLinesCommand, Row, parse_language
from processing.serializers.rows import DeadlineRowSerializer
from translation import PIVOT_LANGUAGE


class Command(JsonLinesCommand):
    help = "Prints {due_date} for each {expression, reference_date, language} row of a JSON Lines file."
    serializer_class = DeadlineRowSerializer

    def get_default_output(self, row: Row) -> Row:
        return {"due_date": None}

    def process_row(self, row: Row) -> Row:
        language = parse_language(row) or PIVOT_LANGUAGE
        due_date = resolve_expression(row["expression"], language=language, reference_date=row["reference_date"])
        return {"due_date": due_date.isoformat() if due_date else None}
