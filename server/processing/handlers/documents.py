"""The steps from an uploaded document, or the text of photos, to its brief."""

import json

import documents
from analysis.document_briefs import analyze_document
from analysis.types import Segment
from processing.drafting import SessionDraft, align_brief
from processing.handlers.creation import build_session, get_reserved_brief, read_source
from processing.handlers.transcription import get_job_upload
from processing.jobs.stages import Stage
from processing.jobs.steps import complete_job, complete_step, load_outputs
from processing.models import Step
from processing.results.briefs import store_first_session, translate_draft
from processing.results.sessions import get_session_date
from uploads.storage import download_upload


def extract_text(step: Step) -> None:
    if "page_texts" in step.job.parameters:
        segments = documents.extract_pages(step.job.parameters["page_texts"])
    else:
        with download_upload(get_job_upload(step.job)) as path:
            segments = documents.extract_document(path)
    complete_step(step, json.dumps(list(map(vars, segments))).encode())


def write_document_brief(step: Step) -> None:
    language = step.job.parameters["output_language"]
    [output] = load_outputs(step.job, Stage.EXTRACT_TEXT)
    source = read_source(step.job, [Segment(**fields) for fields in json.loads(output)])
    session = build_session(step.job)
    brief = analyze_document(source.english_segments, reference_date=get_session_date(session))
    draft = SessionDraft(source, align_brief(brief, source))
    translator = translate_draft(draft, language)
    with complete_job(step) as job:
        store_first_session(get_reserved_brief(job), session, draft, translator=translator, requested_language=language)
