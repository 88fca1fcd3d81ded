"""The steps of `speech`, with one Celery task per audio chunk."""

import json
from collections.abc import Sequence
from functools import partial
from itertools import groupby
from operator import itemgetter

from django.conf import settings

import speech
from common.errors import ApiError, ErrorCode
from processing.jobs.chunk_storage import read_chunk, save_chunk
from processing.jobs.scheduling import ArgumentsByChunk, enqueue_steps
from processing.jobs.stages import Stage
from processing.jobs.steps import complete_step, load_outputs, lock_step
from processing.models import Job, Step
from speech.recognizers import ENGLISH, has_multilingual_model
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
    requested_language = step.job.parameters["source_language"]
    # With only an English model, detection can refuse but not choose, so the transcription need not wait for it.
    assumes_english = requested_language == speech.AUTO_LANGUAGE and not has_multilingual_model(
        settings.MODEL_DIRECTORY
    )
    language = ENGLISH if assumes_english else resolve_language(step.job, spans, requested_language)
    with lock_step(step) as job:
        job.parameters["source_language"] = language
        job.save()
        if assumes_english:
            enqueue_steps(job, Stage.CONFIRM_ENGLISH, {0: {"spans": spans}})
        enqueue_steps(job, Stage.TRANSCRIBE_SPEECH, group_spans_by_chunk(spans))
        complete_step(step)


def resolve_language(job: Job, spans: Sequence[speech.Span], requested_language: str) -> str:
    return speech.resolve_language(
        spans,
        load_chunk=partial(load_chunk, job),
        requested_language=requested_language,
        model_directory=settings.MODEL_DIRECTORY,
    )


def group_spans_by_chunk(spans: Sequence[speech.Span]) -> ArgumentsByChunk:
    """The chunks with the most speech go first, so that the workers finish together."""
    groups = [list(group) for _, group in groupby(spans, key=itemgetter("chunk_index"))]
    groups.sort(key=lambda group: sum(span["end"] - span["start"] for span in group), reverse=True)
    return {group[0]["chunk_index"]: {"spans": group} for group in groups}


def confirm_english(step: Step) -> None:
    language = resolve_language(step.job, step.arguments["spans"], speech.AUTO_LANGUAGE)
    if language != ENGLISH:
        raise ApiError(ErrorCode.LANGUAGE_UNAVAILABLE, f"{language=} needs the multilingual model on every worker")
    complete_step(step)


def transcribe_speech(step: Step) -> None:
    segments = speech.transcribe_chunk(
        load_chunk(step.job, step.chunk_index),
        step.arguments["spans"],
        language=step.job.parameters["source_language"],
        model_directory=settings.MODEL_DIRECTORY,
    )
    complete_step(step, json.dumps(segments).encode())
