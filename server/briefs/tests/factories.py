import uuid
from datetime import UTC, date, datetime, timedelta

from briefs.lines import SECTION_NAMES
from briefs.models import QA, Brief, Session, Task
from briefs.services.records import replace_content, save_records

FIRST_RECORDED_AT = datetime(2026, 3, 3, 10, tzinfo=UTC)


def create_brief(user, *, title="Launch plan", **session_fields):
    """A ready meeting brief with one session."""
    brief = Brief.objects.create(user=user, title=title, topic_key="launch")
    add_session(brief, title=title, **session_fields)
    return brief


def add_session(brief, *, title="Launch follow-up", decision="The launch moves to March.", **fields):
    """Adds a session, one day after the previous one, with a speaker, a segment and a decision line."""
    session_count = brief.sessions.count()
    recorded_at = FIRST_RECORDED_AT + timedelta(days=session_count)
    defaults = {
        "source_type": "recording",
        "file_type": "wav",
        "recorded_at": recorded_at,
        "merged_at": recorded_at if session_count else None,
        "time_zone": "Europe/London",
        "language": "en",
    }
    session = Session.objects.create(brief=brief, title=title, source_title=title, **defaults | fields)
    speaker = session.speakers.create(number=1)
    session.segments.create(index=0, speaker=speaker, start_ms=0, end_ms=4000, text=decision)

    sections = brief.content.sections if brief.content else {name: [] for name in SECTION_NAMES}
    sections["decisions"].append(build_line(session, decision))
    replace_content(brief=brief, sections=sections, language="en")
    save_records(brief)
    return session


def build_line(session, text):
    return {
        "id": str(uuid.uuid4()),
        "session_id": str(session.id),
        "text": text,
        "label": None,
        "source_text": text,
        "source_label": None,
        "segment_ids": [str(session.segments.first().id)],
        "start_ms": 0,
        "page": None,
        "superseded_by_session_id": None,
    }


def create_task(session, **mention_fields):
    """An extracted task with one mention."""
    task = Task.objects.create(user=session.brief.user, brief=session.brief)
    add_mention(task, session, **{"owner": "Ana", "due_date": date(2026, 3, 6)} | mention_fields)
    return task


def add_mention(task, session, *, text="Send the report", **fields):
    segment = session.segments.first()
    spans = [{"kind": "task", "segment_id": str(segment.id), "start": 0, "end": 3}]
    task.mentions.create(session=session, text=text, source_text=text, segment_ids=[segment.id], spans=spans, **fields)
    task.refresh_from_db()
    save_records(task)


def add_answer(brief, *cited_sessions):
    citations = [
        {"segment_id": str(session.segments.first().id), "session_id": str(session.id)} for session in cited_sessions
    ]
    return QA.objects.create(
        brief=brief,
        question="When?",
        answer="En marzo.",
        source_answer="In March.",
        is_answerable=bool(citations),
        citations=citations,
    )
