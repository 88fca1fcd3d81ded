from analysis.answers import Content
from processing.handlers.questions import NOT_COVERED_TEXT
from processing.languages.typed_text import translate_typed_text
from processing.management.json_lines_command import JsonLinesCommand, Row, parse_language
from processing.management.row_content import build_row_content
from processing.serializers.rows import QuestionsRowSerializer
from processing.writer import get_writer
from translation import TranslationUnavailableError


class Command(JsonLinesCommand):
    help = "Prints the English answers for each {id, segments, questions: [{question}]} row of a JSON Lines file."
    serializer_class = QuestionsRowSerializer

    def process_row(self, row: Row) -> Row:
        content = build_row_content(row)
        return {"answers": [build_answer(item["question"], content, parse_language(row)) for item in row["questions"]]}


def build_answer(question: str, content: Content, language: str | None) -> Row:
    try:
        answer = get_writer().answer_question(translate_typed_text(question, expected_languages=[language]), content)
    except TranslationUnavailableError as error:
        return {"is_answerable": False, "answer": "", "segment_indexes": [], "error_code": error.code}
    if answer is None:
        return {"is_answerable": False, "answer": NOT_COVERED_TEXT, "segment_indexes": []}
    return {"is_answerable": True, "answer": answer.text, "segment_indexes": answer.segment_indexes}
