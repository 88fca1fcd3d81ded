"""New versions of a whole brief. Lines and tasks keep their ids, so the user's edits and ticks survive."""

from billing.services.ledger import release_run
from briefs.models import QA, Brief, Task, TaskMention
from briefs.services.records import save_records
from processing.jobs.steps import complete_job
from processing.languages.output import OutputTranslator
from processing.models import Step
from processing.results.lines import list_source_texts, replace_contents, translate_sections
from processing.results.sessions import list_people
from processing.selectors import get_job_brief


def translate_brief(step: Step) -> None:
    brief, _ = get_job_brief(step.job)
    translator = OutputTranslator(step.job.parameters["output_language"], names=list_people(brief))
    translator.preload_texts(list_english_texts(brief))

    with complete_job(step) as job:
        brief, content = get_job_brief(job)
        if brief.output_language == translator.language and brief.unavailable_language != translator.language:
            release_run(job_id=job.id)
        brief.output_language, brief.unavailable_language = translator.language, None
        plain_sections = translate_sections(brief.plain_content.sections, translator) if brief.plain_content else None
        replace_contents(brief, translate_sections(content.sections, translator), plain_sections)
        translate_titles(brief, translator)
        translate_mentions(brief, translator)
        translate_answers(brief, translator)
        save_records(brief, *(translate_plan(task, translator) for task in brief.tasks.all()))


def list_english_texts(brief: Brief) -> list[str]:
    return [
        *(text for content in brief.contents.all() for text in list_source_texts(content.sections)),
        *brief.sessions.values_list("source_title", flat=True),
        *TaskMention.objects.filter(session__brief=brief).values_list("source_text", flat=True),
        *brief.answers.values_list("source_answer", flat=True),
        *(step for task in brief.tasks.all() for step in task.source_plan or ()),
    ]


def translate_titles(brief: Brief, translator: OutputTranslator) -> None:
    for session in brief.sessions.all():
        session.title = translator.translate_text(session.source_title)
        session.save(update_fields=["title"])
        if session.merged_at is None and not brief.is_title_edited:
            brief.title = session.title


def translate_mentions(brief: Brief, translator: OutputTranslator) -> None:
    mentions = list(TaskMention.objects.filter(session__brief=brief))
    for mention in mentions:
        mention.text = translator.translate_text(mention.source_text)
    TaskMention.objects.bulk_update(mentions, ["text"])


def translate_answers(brief: Brief, translator: OutputTranslator) -> None:
    answers = list(brief.answers.exclude(source_answer=""))
    for answer in answers:
        answer.answer = translator.translate_text(answer.source_answer)
    QA.objects.bulk_update(answers, ["answer"])


def translate_plan(task: Task, translator: OutputTranslator) -> Task:
    if task.source_plan:
        task.plan = translator.translate_texts(task.source_plan)
    return task
