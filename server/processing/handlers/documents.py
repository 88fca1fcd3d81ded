"""The steps from an uploaded document, or the text of photos, to its brief."""

import json
from collections.abc import Sequence
from dataclasses import asdict

from django.conf import settings

import documents
from processing.drafting import draft_document
from processing.handlers.creation import build_session, get_reserved_brief, read_source
from processing.handlers.transcription import get_job_upload
from processing.jobs.scheduling import enqueue_steps
from processing.jobs.stages import Stage
from processing.jobs.steps import complete_job, complete_step, load_outputs, lock_step
from processing.models import Job, Step
from processing.results.briefs import store_first_session, translate_draft
from processing.results.sessions import get_session_date
from uploads.services.lifecycle import discard_uploads
from uploads.storage import download_upload

# A step stays far below the time limit, and workers can share a long scan or serve other jobs in between.
SCANNED_PAGES_PER_STEP = 4


def extract_text(step: Step) -> None:
    """The first step reads the document, and adds one step for each batch of its scanned pages."""
    if step.chunk_index > 0:
        recognize_scanned_pages(step)
        return
    document = read_document(step.job)
    output = json.dumps(asdict(document)).encode()
    with lock_step(step) as job:
        enqueue_steps(job, Stage.EXTRACT_TEXT, dict(enumerate(batch_pages(document.scanned_pages), start=1)))
        complete_step(step, output)


def read_document(job: Job) -> documents.DocumentText:
    if "page_texts" in job.parameters:
        return documents.read_photo_texts(job.parameters["page_texts"])
    with download_upload(get_job_upload(job)) as path:
        return documents.read_file(path)


def batch_pages(pages: Sequence[int]) -> list[dict[str, Sequence[int]]]:
    starts = range(0, len(pages), SCANNED_PAGES_PER_STEP)
    return [{"pages": pages[start : start + SCANNED_PAGES_PER_STEP]} for start in starts]


def recognize_scanned_pages(step: Step) -> None:
    with download_upload(get_job_upload(step.job)) as path:
        blocks = documents.recognize_pages(path, step.arguments["pages"], ocr_languages=settings.OCR_LANGUAGES)
    complete_step(step, json.dumps(list(map(asdict, blocks))).encode())


def load_document(job: Job) -> documents.DocumentText:
    fields, *batches = map(json.loads, load_outputs(job, Stage.EXTRACT_TEXT))
    document = documents.DocumentText(fields["page_count"], [documents.Block(**block) for block in fields["blocks"]])
    document.add_recognized_blocks([documents.Block(**block) for batch in batches for block in batch])
    return document


def write_document_brief(step: Step) -> None:
    """The file is deleted, since the passages are all that the app shows."""
    language = step.job.parameters["output_language"]
    document = load_document(step.job)
    source = read_source(step.job, documents.build_passages(document))
    session = build_session(step.job)
    session.page_count = document.page_count
    draft = draft_document(source, reference_date=get_session_date(session))
    translator = translate_draft(draft, language)

    with complete_job(step) as job:
        store_first_session(get_reserved_brief(job), session, draft, translator=translator, requested_language=language)
        discard_uploads(uploads=job.user.uploads.filter(jobs=job))
