"""Help me plan. A new plan replaces the task's earlier one."""

from datetime import date

from analysis.plans import PlanRequest
from analysis.types import ActionItem
from briefs.models import Task
from briefs.selectors import get_task
from briefs.services.records import save_records
from processing.brief_reader import BriefReader
from processing.jobs.steps import complete_job
from processing.languages.output import OutputTranslator
from processing.languages.typed_text import translate_typed_text
from processing.models import Job, Step
from processing.writer import get_writer


def draft_plan(step: Step) -> None:
    task = get_job_task(step.job)
    language = task.brief.output_language if task.brief else step.job.parameters["output_language"]
    request = build_plan_request(task, language=language, today=date.fromisoformat(step.job.parameters["today"]))
    english_steps = get_writer().draft_plan(request)
    names = [request.task.owner, *{segment.speaker for segment in request.segments}]
    steps = OutputTranslator(language, names=names).translate_texts(english_steps)

    with complete_job(step) as job:
        task = get_job_task(job)
        task.source_plan, task.plan = english_steps, steps
        save_records(task)


def get_job_task(job: Job) -> Task:
    assert job.task_id is not None
    return get_task(user=job.user, task_id=job.task_id)


def build_plan_request(task: Task, *, language: str, today: date) -> PlanRequest:
    if task.brief:
        reader = BriefReader(task.brief)
        return PlanRequest(reader.read_task(task), today, reader.segments)
    values = task.get_values()
    text = translate_typed_text(values.text, expected_languages=[language, task.user.ui_language])
    return PlanRequest(ActionItem(text, (), owner=values.owner, due_date=values.due_date), today)
