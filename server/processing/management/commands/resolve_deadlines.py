from datetime import date

from processing.languages.deadlines import resolve_expression
from processing.management.json_lines_command import JsonLinesCommand, Row, parse_language
from translation import PIVOT_LANGUAGE, TranslationUnavailableError


class Command(JsonLinesCommand):
    help = "Prints {due_date} for each {expression, reference_date, language} row of a JSON Lines file."

    def process_row(self, row: Row) -> Row:
        try:
            due_date = resolve_expression(
                row["expression"],
                language=parse_language(row) or PIVOT_LANGUAGE,
                reference_date=date.fromisoformat(row["reference_date"]),
            )
        except TranslationUnavailableError as error:
            return {"due_date": None, "error_code": error.code}
        return {"due_date": due_date.isoformat() if due_date else None}
