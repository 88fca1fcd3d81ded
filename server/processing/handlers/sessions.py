"""The two free jobs, which rearrange a brief's sessions."""

from datetime import datetime
from uuid import UUID

from analysis.action_items import extract_action_items
from analysis.deadlines import find_event_dates
from analysis.text import build_sentences
from briefs.models import Session, Task, TaskMention
from briefs.selectors import get_session
from briefs.services.records import save_records
from briefs.services.splitting import split_session
from processing.jobs.steps import complete_job
from processing.languages.deadlines import resolve_expression
from processing.models import Job, Step
from processing.results.lines import arrange_sections, replace_contents
from processing.results.sessions import convert_to_english_segments, get_session_date, load_segments
from processing.selectors import get_ready_brief


def split_out_session(step: Step) -> None:
    with complete_job(step) as job:
        session = get_job_session(job)
        new_brief_id = UUID(job.parameters["new_brief_id"])
        split_session(user=job.user, brief_id=session.brief_id, session_id=session.id, new_brief_id=new_brief_id)
        job.target_brief_id = new_brief_id


def redate_session(step: Step) -> None:
    """Only mentions change, so a due date that the user has edited stays as it is."""
    mentions = resolve_mentions(get_redated_session(step.job))
    with complete_job(step) as job:
        session = get_redated_session(job)
        session.save(update_fields=["recorded_at", "time_zone"])
        TaskMention.objects.bulk_update(mentions, ["due_date"])

        brief, content = get_ready_brief(user=job.user, brief_id=session.brief_id)
        sections = arrange_sections(content.sections, brief)
        if sections != content.sections:
            replace_contents(brief, sections, brief.plain_content.sections if brief.plain_content else None)
        save_records(brief, *Task.objects.filter(mentions__session=session).distinct())


def get_job_session(job: Job) -> Session:
    assert job.session_id is not None
    return get_session(user=job.user, session_id=job.session_id)


def get_redated_session(job: Job) -> Session:
    session = get_job_session(job)
    session.recorded_at = datetime.fromisoformat(job.parameters["recorded_at"])
    session.time_zone = job.parameters["time_zone"]
    return session


def resolve_mentions(session: Session) -> list[TaskMention]:
    """Prefers a new extraction, which reads a deadline in its context and repairs a misheard one."""
    reference_date = get_session_date(session)
    stored_segments = load_segments([session])
    segments = convert_to_english_segments(stored_segments)
    extracted_dates = {
        (item.text, stored_segments[item.segment_indexes[0]].id): item.due_date
        for item in extract_action_items(segments, reference_date=reference_date)
    }
    sentences = [sentence.text for sentence in build_sentences(segments)]
    event_dates = find_event_dates(sentences, reference_date=reference_date)

    mentions = list(session.mentions.exclude(deadline_expression=None))
    for mention in mentions:
        due_dates = (extracted_dates.get((mention.source_text, segment_id)) for segment_id in mention.segment_ids)
        mention.due_date = next(filter(None, due_dates), None) or resolve_expression(
            mention.deadline_expression or "",
            language=session.language,
            reference_date=reference_date,
            event_dates=event_dates,
        )
    return mentions
