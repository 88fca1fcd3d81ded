"""Replaces speech recognition with a canned transcript. An empty upload fails with no_speech.

Every other stage is the real one, since none needs a model: they give the brief, no_text and "Not covered".
"""

import json
from collections.abc import Sequence

from dev.sample_transcripts import load_transcript
from processing import handlers
from processing.handlers.transcription import get_job_upload
from processing.jobs.scheduling import enqueue_stage
from processing.jobs.stages import Stage
from processing.jobs.steps import complete_step, lock_step
from processing.models import Step
from speech import Segment


def enqueue_transcription(step: Step) -> None:
    with lock_step(step) as job:
        enqueue_stage(job, Stage.TRANSCRIBE_SPEECH)
        complete_step(step)


def store_canned_transcript(step: Step) -> None:
    store_transcript(step, load_transcript("product_launch") if get_job_upload(step.job).length else [])


def store_transcript(step: Step, segments: Sequence[Segment]) -> None:
    with lock_step(step) as job:
        job.duration_sec = max((segment["end_ms"] for segment in segments), default=0) // 1000
        job.save()
        complete_step(step, json.dumps(segments).encode())


HANDLERS = {
    **handlers.HANDLERS,
    Stage.DECODE_AUDIO: complete_step,
    Stage.ASSIGN_SPEAKERS: enqueue_transcription,
    Stage.TRANSCRIBE_SPEECH: store_canned_transcript,
}
