"""Decides which task a "never mind" or an "I already did that" withdraws."""

from collections.abc import Sequence

from analysis.action_items.continuations import is_digression
from analysis.action_items.matching import get_term_stems
from analysis.action_items.meeting import Meeting
from analysis.action_items.mentions import Task
from analysis.action_items.noun_phrases import find_noun_phrases
from analysis.action_items.references import is_sentence_topic
from analysis.action_items.responses import find_cancellation, is_completion_report
from analysis.action_items.revisions import find_referenced_task
from analysis.action_items.utterances import Utterance
from analysis.action_items.vocabulary import compile_pattern

# "No need" after one of these dismisses an idea that never became a task.
IDEA = compile_pattern(
    """(i | we) (could | might) | (can | should | shall) (i | we) | asked for | suggested | what if | was thinking
    | (thought | wondered) (about | of | i | we)"""
)


def find_cancelled_tasks(
    meeting: Meeting, utterance: Utterance, indexes: range, *, focus: Sequence[Task], tasks: Sequence[Task]
) -> list[Task]:
    """A cancellation that starts within `indexes` applies to the one of `tasks` that it names, else to the focus."""
    cancellation = find_cancellation(utterance)
    if not cancellation or cancellation.start not in indexes:
        is_done = indexes.start == 0 and is_completion_report(utterance)
        return [task for task in focus[-1:] if is_done and _is_direct_reply(task, utterance)]
    tokens = utterance.get_tokens(cancellation.object_indexes)
    if get_term_stems(tokens):
        index = find_referenced_task(tokens, [task.text for task in tasks])
        return [] if index is None else [tasks[index]]
    return [task for task in focus[-1:] if not _follows_other_idea(meeting, task, utterance, cancellation.start)]


def _is_direct_reply(task: Task, utterance: Utterance) -> bool:
    previous = task.utterances[-1]
    is_next_turn = utterance.index - previous.index <= 2 and utterance.speaker != previous.speaker
    return is_next_turn and previous is task.mentions[-1].utterance and not _has_other_subject(task, utterance)


def _follows_other_idea(meeting: Meeting, task: Task, utterance: Utterance, token_index: int) -> bool:
    between = [other.symbols for other in meeting.utterances[task.utterances[-1].index + 1 : utterance.index]]
    own_lead = [] if task.utterances[-1] is utterance else [utterance.symbols[:token_index]]
    return any(map(IDEA.search, [*between, *own_lead]))


def _has_other_subject(task: Task, utterance: Utterance) -> bool:
    """Match "Physics is done already" after a task about biology."""
    subjects = [phrase for phrase in find_noun_phrases(utterance) if is_sentence_topic(phrase) and not phrase.is_person]
    return bool(subjects) and is_digression(task, utterance)
