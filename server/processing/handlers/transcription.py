"""The steps of `speech`, with one Celery task per audio chunk."""

import json
from collections import defaultdict
from functools import partial

from django.conf import settings

import speech
from common.errors import ApiError, ErrorCode
from processing.jobs.chunk_storage import read_chunk, save_chunk
from processing.jobs.scheduling import enqueue_steps
from processing.jobs.stages import Stage
from processing.jobs.steps import complete_step, load_outputs, lock_step
from processing.models import Job, Step
from uploads.models import Upload
from uploads.storage import download_upload


def get_job_upload(job: Job) -> Upload:
    if job.upload is None:
        raise ApiError(ErrorCode.UPLOAD_MISSING, f"job_id={job.id} has no upload")
    return job.upload


def load_chunk(job: Job, chunk_index: int) -> speech.AudioChunk:
    return speech.AudioChunk.from_bytes(read_chunk(job, chunk_index))


def decode_audio(step: Step) -> None:
    """Queues each chunk as it appears, so that the other workers start during a long decoding."""
    # A chunk that an earlier attempt queued is not written again, since a worker may be reading it.
    queued_count = step.job.steps.filter(stage=Stage.EXTRACT_FEATURES).count()
    duration_ms = 0
    with download_upload(get_job_upload(step.job)) as path:
        for chunk in speech.decode_chunks(path):
            duration_ms = chunk.end_ms
            if chunk.index >= queued_count:
                save_chunk(step.job, chunk.index, chunk.to_bytes())
                with lock_step(step) as job:
                    enqueue_steps(job, Stage.EXTRACT_FEATURES, {chunk.index: {}})
    with lock_step(step) as job:
        job.duration_sec = round(duration_ms / 1000)
        job.save()
        complete_step(step)


def extract_features(step: Step) -> None:
    complete_step(step, speech.extract_features(load_chunk(step.job, step.chunk_index)).to_bytes())


def assign_speakers(step: Step) -> None:
    outputs = load_outputs(step.job, Stage.EXTRACT_FEATURES)
    spans = speech.plan_spans([speech.ChunkFeatures.from_bytes(output) for output in outputs])
    language = speech.resolve_language(
        spans,
        load_chunk=partial(load_chunk, step.job),
        requested_language=step.job.parameters["source_language"],
        model_directory=settings.MODEL_DIRECTORY,
    )
    spans_by_chunk = defaultdict(list)
    for span in spans:
        spans_by_chunk[span["chunk_index"]].append(span)
    with lock_step(step) as job:
        job.parameters["source_language"] = language
        job.save()
        enqueue_steps(job, Stage.TRANSCRIBE_SPEECH, {index: {"spans": item} for index, item in spans_by_chunk.items()})
        complete_step(step)


def transcribe_speech(step: Step) -> None:
    segments = speech.transcribe_chunk(
        load_chunk(step.job, step.chunk_index),
        step.arguments["spans"],
        language=step.job.parameters["source_language"],
        model_directory=settings.MODEL_DIRECTORY,
    )
    complete_step(step, json.dumps(segments).encode())
