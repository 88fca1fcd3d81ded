"""The plain version of a brief. It is stored beside the original, so that switching between them needs no job."""

from django.utils import timezone

from billing.services.ledger import release_run
from briefs.lines import iterate_lines
from briefs.services.records import replace_content, save_records
from common.errors import ApiError, ErrorCode
from processing.brief_reader import BriefReader
from processing.jobs.steps import complete_job
from processing.languages.output import OutputTranslator
from processing.models import Step
from processing.results.lines import list_source_texts, map_lines, translate_sections
from processing.results.plain_lines import simplify_line, write_plain_texts
from processing.selectors import get_job_brief
from processing.writer import get_writer


def simplify_brief(step: Step) -> None:
    brief, content = get_job_brief(step.job)
    reader = BriefReader(brief)
    plain_texts = write_plain_texts(content.sections, get_writer(), segments=reader.segments, names=reader.names)
    lines = iterate_lines(content.sections)
    generated_lines = [line for line in lines if line["id"] not in brief.line_edits and reader.is_current_line(line)]
    if all(simplify_line(line, plain_texts) == line for line in generated_lines):
        raise ApiError(ErrorCode.NOTHING_TO_SIMPLIFY, f"brief_id={brief.id} has no line that would change")
    translator = OutputTranslator(brief.output_language, names=reader.names)
    translator.preload_texts(plain_texts.get(text, text) for text in list_source_texts(content.sections))

    with complete_job(step) as job:
        brief, content = get_job_brief(job)
        english_sections = map_lines(content.sections, lambda line: simplify_line(line, plain_texts))
        sections = translate_sections(english_sections, translator)
        if brief.plain_content and brief.plain_content.sections == sections:
            release_run(job_id=job.id)
        else:
            replace_content(
                brief=brief,
                sections=sections,
                language=translator.language,
                is_plain_language=True,
                source_version=content.version,
            )
        brief.accept_write("shows_original", written_at=timezone.now())
        brief.shows_original = False
        save_records(brief)
