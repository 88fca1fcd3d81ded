"""The stages of all jobs, and the order in which they run. `processing.handlers` has their code."""

from dataclasses import dataclass
from enum import StrEnum, auto

from processing.models import JobStatus


class Queue(StrEnum):
    """Each has its own workers, so that a question waits for neither a transcription nor OCR."""

    SPEECH = auto()
    MEETINGS = auto()
    DOCUMENTS = auto()
    INTERACTIVE = auto()


class Stage(StrEnum):
    DECODE_AUDIO = auto()
    EXTRACT_FEATURES = auto()
    ASSIGN_SPEAKERS = auto()
    CONFIRM_ENGLISH = auto()
    TRANSCRIBE_SPEECH = auto()
    WRITE_MEETING_BRIEF = auto()
    EXTRACT_TEXT = auto()
    WRITE_DOCUMENT_BRIEF = auto()
    SIMPLIFY_BRIEF = auto()
    TRANSLATE_BRIEF = auto()
    ANSWER_QUESTION = auto()
    DRAFT_PLAN = auto()
    SPLIT_SESSION = auto()
    REDATE_SESSION = auto()


@dataclass(frozen=True)
class StageOptions:
    """`next_stage` starts when the job has no unfinished step. A stage without one completes the job."""

    queue: Queue = Queue.INTERACTIVE
    status: JobStatus = JobStatus.BRIEFING
    next_stage: Stage | None = None
    # The part of the status's progress that the stage covers, roughly its share of the CPU time.
    progress_range: tuple[float, float] = (0, 1)


PIPELINE_OPTIONS = {
    Stage.DECODE_AUDIO: StageOptions(Queue.SPEECH, JobStatus.TRANSCRIBING, Stage.ASSIGN_SPEAKERS, (0, 0.03)),
    Stage.EXTRACT_FEATURES: StageOptions(Queue.SPEECH, JobStatus.TRANSCRIBING, Stage.ASSIGN_SPEAKERS, (0.03, 0.22)),
    Stage.ASSIGN_SPEAKERS: StageOptions(Queue.SPEECH, JobStatus.TRANSCRIBING, Stage.WRITE_MEETING_BRIEF, (0.22, 0.25)),
    Stage.CONFIRM_ENGLISH: StageOptions(Queue.SPEECH, JobStatus.TRANSCRIBING, Stage.WRITE_MEETING_BRIEF, (0.25, 0.26)),
    Stage.TRANSCRIBE_SPEECH: StageOptions(Queue.SPEECH, JobStatus.TRANSCRIBING, Stage.WRITE_MEETING_BRIEF, (0.25, 1)),
    Stage.WRITE_MEETING_BRIEF: StageOptions(Queue.MEETINGS),
    Stage.EXTRACT_TEXT: StageOptions(Queue.DOCUMENTS, JobStatus.TRANSCRIBING, Stage.WRITE_DOCUMENT_BRIEF),
    Stage.WRITE_DOCUMENT_BRIEF: StageOptions(Queue.DOCUMENTS),
}


def get_stage_options(stage: str) -> StageOptions:
    """A stage outside the two pipelines is a whole job on the interactive queue."""
    return PIPELINE_OPTIONS.get(Stage(stage), StageOptions())
