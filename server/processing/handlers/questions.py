"""Ask. "Not covered in this content" is an answer too, and is charged like one."""

from briefs.models import QA
from briefs.services.records import save_records
from processing.brief_reader import BriefReader
from processing.jobs.steps import complete_job
from processing.languages.output import OutputTranslator
from processing.languages.typed_text import translate_typed_text
from processing.models import Step
from processing.selectors import get_job_brief
from processing.writer import get_writer

# The app shows its own translation of this.
NOT_COVERED_TEXT = "Not covered in this content"


def answer_question(step: Step) -> None:
    brief, _ = get_job_brief(step.job)
    qa = build_qa(step.job.parameters["question"], BriefReader(brief))

    with complete_job(step) as job:
        brief, _ = get_job_brief(job)
        session_ids = {str(session.id) for session in brief.sessions.all()}
        # A cited session was split out in the meantime.
        if any(citation["session_id"] not in session_ids for citation in qa.citations):
            qa = build_qa(qa.question, BriefReader(brief))
        qa.id, qa.brief = job.id, brief
        qa.save(force_insert=True)
        save_records(brief)


def build_qa(question: str, reader: BriefReader) -> QA:
    brief = reader.brief
    languages = [brief.output_language, brief.source_language, brief.user.ui_language]
    english_question = translate_typed_text(question, expected_languages=languages, names=reader.names)
    answer = get_writer().answer_question(english_question, reader.read_content())
    if answer is None:
        return QA(question=question, answer=NOT_COVERED_TEXT, is_answerable=False)

    translator = OutputTranslator(brief.output_language, names=reader.names)
    segments = [reader.stored_segments[index] for index in answer.segment_indexes]
    return QA(
        question=question,
        answer=translator.translate_text(answer.text),
        source_answer=answer.text,
        is_answerable=True,
        citations=[{"segment_id": str(segment.id), "session_id": str(segment.session_id)} for segment in segments],
    )
