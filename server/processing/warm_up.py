"""Loads the models when a worker process starts, so that its first job is as fast as the others."""

from collections.abc import Collection

from django.conf import settings
from django.utils import timezone
from django.utils.module_loading import import_string

from analysis.types import Segment
from processing.drafting import draft_meeting
from processing.jobs.stages import Queue
from processing.languages.source_text import build_source_text
from speech import transcribe_file
from speech.samples import SAMPLE_MEETING_PATH
from translation import PIVOT_LANGUAGE

SAMPLE_SEGMENT = Segment("We decided to move the launch. Ana to send the report by Friday.", speaker="Speaker 1")


def load_models(queues: Collection[str]) -> None:
    import_string(settings.STAGE_HANDLERS)
    if Queue.SPEECH in queues:
        transcribe_file(
            SAMPLE_MEETING_PATH, model_directory=settings.MODEL_DIRECTORY, requested_language=PIVOT_LANGUAGE
        )
    draft_meeting(build_source_text([SAMPLE_SEGMENT]), reference_date=timezone.localdate())
