"""The code of each stage. A handler takes a Step and ends it with `complete_step` or `complete_job`.

It can be interrupted and run again at any point, so it writes to the database only inside those or `lock_step`.
"""

from processing.handlers import (
    creation,
    documents,
    plain_language,
    plans,
    questions,
    regeneration,
    sessions,
    transcription,
)
from processing.jobs.stages import Stage

HANDLERS = {
    Stage.DECODE_AUDIO: transcription.decode_audio,
    Stage.EXTRACT_FEATURES: transcription.extract_features,
    Stage.ASSIGN_SPEAKERS: transcription.assign_speakers,
    Stage.TRANSCRIBE_SPEECH: transcription.transcribe_speech,
    Stage.WRITE_MEETING_BRIEF: creation.write_meeting_brief,
    Stage.EXTRACT_TEXT: documents.extract_text,
    Stage.WRITE_DOCUMENT_BRIEF: documents.write_document_brief,
    Stage.SIMPLIFY_BRIEF: plain_language.simplify_brief,
    Stage.TRANSLATE_BRIEF: regeneration.translate_brief,
    Stage.ANSWER_QUESTION: questions.answer_question,
    Stage.DRAFT_PLAN: plans.draft_plan,
    Stage.SPLIT_SESSION: sessions.split_out_session,
    Stage.REDATE_SESSION: sessions.redate_session,
}
