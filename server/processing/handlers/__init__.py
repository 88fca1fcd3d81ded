"""The code of each stage. A handler takes a Step and ends it with `complete_step` or `complete_job`.

It can be interrupted and run again at any point, so it writes to the database only inside those or `lock_step`.
"""

from collections.abc import Callable

from django.utils.module_loading import import_string

from processing.jobs.stages import Stage
from processing.models import Step


def import_lazily(name: str) -> Callable[[Step], None]:
    """A worker imports only the stages of its queue. The text analysis would add 250 MB to each speech process."""
    return lambda step: import_string(f"{__name__}.{name}")(step)


HANDLERS = {
    Stage.DECODE_AUDIO: import_lazily("transcription.decode_audio"),
    Stage.EXTRACT_FEATURES: import_lazily("transcription.extract_features"),
    Stage.ASSIGN_SPEAKERS: import_lazily("transcription.assign_speakers"),
    Stage.CONFIRM_ENGLISH: import_lazily("transcription.confirm_english"),
    Stage.TRANSCRIBE_SPEECH: import_lazily("transcription.transcribe_speech"),
    Stage.WRITE_MEETING_BRIEF: import_lazily("creation.write_meeting_brief"),
    Stage.EXTRACT_TEXT: import_lazily("documents.extract_text"),
    Stage.WRITE_DOCUMENT_BRIEF: import_lazily("documents.write_document_brief"),
    Stage.SIMPLIFY_BRIEF: import_lazily("plain_language.simplify_brief"),
    Stage.TRANSLATE_BRIEF: import_lazily("regeneration.translate_brief"),
    Stage.ANSWER_QUESTION: import_lazily("questions.answer_question"),
    Stage.DRAFT_PLAN: import_lazily("plans.draft_plan"),
    Stage.SPLIT_SESSION: import_lazily("sessions.split_out_session"),
    Stage.REDATE_SESSION: import_lazily("sessions.redate_session"),
}
