from briefs.models.briefs import QA, Brief, BriefContent, BriefKind
from briefs.models.sessions import AUDIO_SOURCE_TYPES, Session, SourceType, Speaker, TranscriptSegment
from briefs.models.synced import SyncedRecord
from briefs.models.tasks import OVERRIDABLE_FIELDS, Task, TaskMention, TaskSource

__all__ = [
    "AUDIO_SOURCE_TYPES",
    "OVERRIDABLE_FIELDS",
    "QA",
    "Brief",
    "BriefContent",
    "BriefKind",
    "Session",
    "SourceType",
    "Speaker",
    "SyncedRecord",
    "Task",
    "TaskMention",
    "TaskSource",
    "TranscriptSegment",
]
