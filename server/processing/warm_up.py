"""Loads a queue's models when a worker process starts, so that its first job is as fast as the others.

The imports are inside the functions, since each process should hold only the models that it uses.
"""

from collections.abc import Collection

from django.conf import settings
from django.utils import timezone

from processing.jobs.stages import Queue

SAMPLE_TEXT = "We decided to move the launch. Ana to send the report by Friday."


def load_models(queues: Collection[str]) -> None:
    if Queue.SPEECH in queues:
        load_speech_models()
    if set(queues) - {Queue.SPEECH}:
        load_text_models()


def load_speech_models() -> None:
    from speech import transcribe_file
    from speech.samples import SAMPLE_MEETING_PATH

    transcribe_file(SAMPLE_MEETING_PATH, model_directory=settings.MODEL_DIRECTORY, requested_language="en")


def load_text_models() -> None:
    from analysis.answers import Content, answer_question
    from analysis.meetings import analyze_meeting
    from analysis.types import Segment
    from processing.languages.source_text import build_source_text

    segments = build_source_text([Segment(SAMPLE_TEXT, speaker="Speaker 1")]).english_segments
    brief = analyze_meeting(segments, reference_date=timezone.localdate())
    answer_question("How much is the launch?", Content(segments, brief))
