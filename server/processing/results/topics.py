"""Finds the brief that a new meeting follows up. The caller holds the user's lock."""

from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from analysis.topics import propose_topic_key
from analysis.types import Segment
from briefs.models import Brief, BriefKind, TranscriptSegment
from processing.languages.source_text import SourceText

MERGE_WINDOW = timedelta(days=30)
# A daily stand-up is represented by its latest sessions, which bounds the time under the lock.
MAX_COMPARED_SESSION_COUNT = 3


def list_meeting_briefs(user: User) -> QuerySet[Brief]:
    return Brief.objects.filter(user=user, kind=BriefKind.MEETING, contents__is_plain_language=False)


def match_topic(user: User, source: SourceText) -> tuple[str, Brief | None]:
    """Returns the meeting's topic key, and the recently updated brief that has that key."""
    recent_briefs = list_meeting_briefs(user).filter(updated_at__gte=timezone.now() - MERGE_WINDOW)
    briefs_by_key = {brief.topic_key: brief for brief in recent_briefs.order_by("updated_at")}
    candidates = {key: load_latest_segments(brief) for key, brief in briefs_by_key.items()}
    topic_key = propose_topic_key(source.english_segments, candidates=candidates)
    return topic_key, briefs_by_key.get(topic_key)


def load_latest_segments(brief: Brief) -> list[Segment]:
    """Builds no model instances, since a busy user's month has tens of thousands of segments."""
    segments = TranscriptSegment.objects.filter(session__in=brief.sessions.reverse()[:MAX_COMPARED_SESSION_COUNT])
    rows = segments.order_by("session__recorded_at", "index").values_list("english_text", "text", "speaker__name")
    return [Segment(english_text or text, speaker=name) for english_text, text, name in rows]
