"""The last stage of a new recording or document: analysis, translation and storage."""

import json
from collections.abc import Sequence
from datetime import datetime

import speech
from analysis.types import Segment
from briefs.models import Brief, Session
from processing.drafting import draft_meeting
from processing.jobs.stages import Stage
from processing.jobs.steps import complete_job, load_outputs
from processing.languages.source_text import SourceText, build_source_text
from processing.models import Job, Step
from processing.results.briefs import merge_session, store_first_session, translate_draft
from processing.results.sessions import get_session_date
from processing.results.topics import list_meeting_briefs, match_topic


def write_meeting_brief(step: Step) -> None:
    language, known_names = step.job.parameters["output_language"], step.job.parameters["known_names"]
    segments = speech.assemble_segments(map(json.loads, load_outputs(step.job, Stage.TRANSCRIBE_SPEECH)))
    source = read_source(step.job, [Segment(**segment) for segment in segments])
    session = build_session(step.job)
    session.upload, session.duration_sec = step.job.upload, step.job.duration_sec or 0
    draft = draft_meeting(source, reference_date=get_session_date(session), known_names=known_names)
    translator = translate_draft(draft, language)

    # The topic is matched under the user's lock, so that two recordings that finish together still merge.
    with complete_job(step) as job:
        own_brief = get_reserved_brief(job)
        target = list_meeting_briefs(job.user).filter(id=job.parameters.get("follow_up_brief_id")).first()
        if target is None:
            own_brief.topic_key, target = match_topic(job.user, source)
        if target is None:
            store_first_session(own_brief, session, draft, translator=translator, requested_language=language)
        else:
            merge_session(target, session, draft, translator=translator, known_names=known_names)
            job.target_brief_id = target.id
            own_brief.delete()


def read_source(job: Job, segments: Sequence[Segment]) -> SourceText:
    language = job.parameters["source_language"]
    return build_source_text(
        segments,
        language=None if language == speech.AUTO_LANGUAGE else language,
        known_names=job.parameters["known_names"],
    )


def build_session(job: Job) -> Session:
    assert job.session_id is not None
    return Session(
        id=job.session_id,
        source_type=job.parameters["source_type"],
        file_type=job.upload.file_type if job.upload else None,
        recorded_at=datetime.fromisoformat(job.parameters["recorded_at"]),
        time_zone=job.parameters["time_zone"],
    )


def get_reserved_brief(job: Job) -> Brief:
    return Brief.objects.get(user=job.user, id=str(job.brief_id))
