"""Generated briefs of a typical size, for benchmark_sync."""

import uuid

from django.db import connection, transaction
from django.utils import timezone

from accounts.models import User
from briefs.lines import SECTION_NAMES, Line
from briefs.models import Brief, BriefContent, Session, SourceType, Speaker, Task, TaskMention

TASKS_PER_BRIEF = 5
SPEAKERS_PER_SESSION = 3
LINE_COUNTS = {"summary": 3, "key_points": 4, "decisions": 3, "follow_ups": 2}
SENTENCE = "Send the revised launch budget and the supplier comparison to the board."


@transaction.atomic
def create_account(*, brief_count: int) -> User:
    """Each brief shares a revision with its tasks, as after a job."""
    user = User.objects.create(email="benchmark@example.com", revision=brief_count)
    briefs = Brief.objects.bulk_create(
        Brief(user=user, title=f"Meeting {number}", revision=number) for number in range(1, brief_count + 1)
    )
    sessions = Session.objects.bulk_create(map(build_session, briefs))
    BriefContent.objects.bulk_create(map(build_content, sessions))
    Speaker.objects.bulk_create(
        Speaker(session=session, number=index + 1) for session in sessions for index in range(SPEAKERS_PER_SESSION)
    )
    for _ in range(TASKS_PER_BRIEF):
        tasks = Task.objects.bulk_create(Task(user=user, brief=brief, revision=brief.revision) for brief in briefs)
        TaskMention.objects.bulk_create(map(build_mention, tasks, sessions))
    with connection.cursor() as cursor:
        cursor.execute("ANALYZE")
    return user


def build_session(brief: Brief) -> Session:
    return Session(
        brief=brief,
        title=brief.title,
        source_title=brief.title,
        source_type=SourceType.RECORDING,
        recorded_at=brief.created_at,
        time_zone="UTC",
        language="en",
    )


def build_content(session: Session) -> BriefContent:
    sections = {name: [build_line(session) for _ in range(LINE_COUNTS.get(name, 0))] for name in SECTION_NAMES}
    return BriefContent(brief=session.brief, version=1, language="en", sections=sections)


def build_line(session: Session) -> Line:
    return Line(
        id=str(uuid.uuid4()),
        session_id=str(session.id),
        text=SENTENCE,
        label=None,
        source_text=SENTENCE,
        source_label=None,
        segment_ids=[str(uuid.uuid4())],
        start_ms=0,
        page=None,
        superseded_by_session_id=None,
    )


def build_mention(task: Task, session: Session) -> TaskMention:
    segment_id = uuid.uuid4()
    return TaskMention(
        task=task,
        session=session,
        text=SENTENCE,
        source_text=SENTENCE,
        owner="Ana",
        due_date=timezone.localdate(),
        segment_ids=[segment_id],
        spans=[{"kind": kind, "segment_id": str(segment_id), "start": 0, "end": 9} for kind in ("task", "owner")],
    )
