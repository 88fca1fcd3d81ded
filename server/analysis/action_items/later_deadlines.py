"""Decides whether a date outside any task's phrase is the deadline of a task that was just discussed."""

from collections.abc import Sequence

from analysis.action_items.constructions import SpeechAct
from analysis.action_items.continuations import is_digression, is_when_question
from analysis.action_items.due_dates import (
    has_correction_marker,
    has_deadline_preposition,
    is_bare_date,
    is_deadline_statement,
    is_opportunity,
)
from analysis.action_items.meeting import Meeting
from analysis.action_items.mentions import Status, Task
from analysis.action_items.responses import Reply, classify_reply
from analysis.action_items.utterances import DeadlineMention, Utterance, get_preceding, get_reply
from analysis.action_items.vocabulary import compile_pattern

FOLLOW_UP_QUESTION = compile_pattern("and DATE+")  # "And the fourth?"
OTHER_EVENT = compile_pattern(
    """not | because | since | was | were | (i | we) (am | are | have) (?! on to? (it | that)) | away | off
    | ^ <opener>* (the | my | our | their)"""
)
RETRACTION = compile_pattern(
    "oh? (actually no | no (not | wait | sorry | hang on | (i | we) (am | are | have)) | wait no | sorry no)"
)


def list_dated_tasks(focus: Sequence[Task], utterance: Utterance) -> list[Task]:
    """In "I'll send the link, and you fill in the form, ideally by Friday", the date covers the last owner's tasks."""
    is_shared = not {"both", "all", "each"}.isdisjoint(utterance.symbols)
    return [
        task for task in focus if is_shared or task.utterances[-1] is not utterance or task.owner == focus[-1].owner
    ]


def is_deadline_of_task(meeting: Meeting, task: Task, utterance: Utterance, deadline: DeadlineMention) -> bool:
    between = meeting.utterances[task.utterances[-1].index + 1 : utterance.index]
    is_stated, is_bare = is_deadline_statement(utterance, deadline), is_bare_date(utterance, deadline)
    if _is_refused_date(meeting, task, utterance) or (
        task.deadline and FOLLOW_UP_QUESTION.fullmatch(utterance.symbols)
    ):
        return False
    if _is_dated_in(task, utterance):
        is_retracted = RETRACTION.search(utterance.symbols) is not None and deadline.indexes.stop == len(
            utterance.tokens
        )
        return is_retracted or (has_correction_marker(utterance) and (is_bare or is_stated))
    if _answers_when_question(meeting, task, utterance) or _is_self_correction(task, [*between, utterance], deadline):
        return True
    if is_bare and (_is_afterthought(task, [*between, utterance]) or _is_date_disputed(task, between)):
        return True
    if not task.deadline and _is_owners_elaboration(meeting, task, utterance, deadline):
        return True
    if is_stated:
        is_on_topic = not any(is_digression(task, other) for other in between)
        return is_on_topic or has_correction_marker(utterance) or not task.deadline
    if is_bare:
        is_correction = any(map(has_correction_marker, (*between, utterance)))
        return not between or is_correction or has_deadline_preposition(deadline)
    is_hint = has_deadline_preposition(deadline) or is_opportunity(utterance, deadline)
    return is_hint and not task.deadline and not between


def _is_dated_in(task: Task, utterance: Utterance) -> bool:
    mention = task.mentions[-1]
    return mention.utterance is utterance and bool(mention.deadline and mention.deadline.due_date)


def _answers_when_question(meeting: Meeting, task: Task, utterance: Utterance) -> bool:
    return not task.deadline and any(map(is_when_question, get_preceding(meeting.utterances, utterance, 2)))


def _is_owners_elaboration(meeting: Meeting, task: Task, utterance: Utterance, deadline: DeadlineMention) -> bool:
    """Match a date later in the task's sentence, or in the turn that accepts it: "Gladly. It goes out on Monday"."""
    mention = task.mentions[-1]
    if mention.utterance is utterance:
        lead = utterance.symbols[mention.candidate.end : deadline.indexes.start]
        is_past = any(token.tag == "VBD" for token in utterance.tokens[mention.candidate.end : deadline.indexes.start])
        is_related = task.owner is not None and bool(lead) and (has_deadline_preposition(deadline) or not is_past)
    else:
        lead = utterance.symbols[: deadline.indexes.start]
        is_accepted = mention.candidate.act is SpeechAct.REQUEST and task.status is Status.CONFIRMED
        is_related = is_accepted and utterance in get_reply(meeting.utterances, mention.utterance)
    return is_related and deadline.due_date is not None and not OTHER_EVENT.search(lead)


def _is_afterthought(task: Task, utterances: Sequence[Utterance]) -> bool:
    """Match the end of "I'll order it tomorrow. Oh, they're closed. Tuesday"."""
    return len(utterances) <= 2 and all(utterance.speaker == task.utterances[-1].speaker for utterance in utterances)


def _is_refused_date(meeting: Meeting, task: Task, utterance: Utterance) -> bool:
    """Match "Could you make it Thursday?" "No", which leaves the earlier deadline standing."""
    reply = get_reply(meeting.utterances, utterance) if task.deadline and utterance.is_question else []
    return bool(reply) and classify_reply(reply) is Reply.REFUSAL


def _is_self_correction(task: Task, utterances: Sequence[Utterance], deadline: DeadlineMention) -> bool:
    """Match what follows "by Thursday" in "by Thursday no not Thursday I am away by Friday"."""
    is_last = deadline.indexes.stop == len(utterances[-1].tokens)
    return bool(
        task.deadline and is_last and _is_afterthought(task, utterances) and RETRACTION.match(utterances[0].symbols)
    )


def _is_date_disputed(task: Task, utterances: Sequence[Utterance]) -> bool:
    """Match "On Tuesday you're in court", said of a task that is due on Tuesday."""
    due_dates = {deadline.due_date for utterance in utterances for deadline in utterance.deadlines}
    return task.deadline is not None and task.deadline.due_date in due_dates
