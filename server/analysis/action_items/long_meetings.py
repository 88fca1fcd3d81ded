"""Selects the tasks of a long meeting, where most sentences with the grammar of a task only think aloud."""

from collections.abc import Iterator, Sequence

from analysis.action_items.constructions import IMPERATIVE, SpeechAct, VerbForm
from analysis.action_items.due_dates import has_deadline_preposition
from analysis.action_items.matching import find_same_task
from analysis.action_items.meeting import Meeting
from analysis.action_items.mentions import Status, Task, find_wrap_up_tasks
from analysis.action_items.readability import is_readable
from analysis.action_items.relevance import predict_relevance
from analysis.action_items.vocabulary import NAME, WORDS, compile_pattern

MIN_RELEVANCE = 0.2
# An utterance must also reach this share of the meeting's highest relevance.
MIN_RELATIVE_RELEVANCE = 0.6
SMOOTHING_DISTANCE = 2
# In this share of the meeting, "I'll review the minutes" announces the agenda.
OPENING_SHARE = 0.1

FOLLOW_UP = compile_pattern("<follow_up_verb>")
THINKING_ALOUD = compile_pattern("<thinking_marker>")
LOOSE_TIME = compile_pattern(
    "right (now | away) | minute | minutes | hour | years | ^ (this | next) year | of this (meeting | call)"
)


def select_long_meeting_tasks(meeting: Meeting, tasks: Sequence[Task]) -> list[Task]:
    """Keep a task with a firm deadline, a plain promise, and whatever is said where work is being handed out."""
    assignment_indexes = find_assignment_indexes(predict_relevance(meeting.utterances))
    selected = [
        task
        for task in tasks
        if task.is_open and (has_firm_deadline(task) or _is_follow_up(meeting, task, assignment_indexes))
    ]
    withdrawn = [task for task in tasks if not task.is_open]
    for task in _list_wrap_up_tasks(meeting, assignment_indexes):
        if not _is_listed(task, [*selected, *withdrawn]):
            selected.append(task)
    return sorted(selected, key=lambda task: (task.utterances[0].index, task.mentions[0].candidate.verb_index))


def find_assignment_indexes(probabilities: Sequence[float]) -> set[int]:
    """Return the indexes of the utterances that hand out work. Each is judged together with its best neighbour."""
    threshold = max(MIN_RELEVANCE, MIN_RELATIVE_RELEVANCE * max(probabilities, default=0))
    return {index for index in range(len(probabilities)) if _smooth_probability(probabilities, index) >= threshold}


def has_firm_deadline(task: Task) -> bool:
    """Accept "by Friday", but not "Let's have two releases this year", where the date only sets the scene."""
    deadline, mention = task.deadline, task.main_mention
    if task.status is not Status.CONFIRMED or not deadline:
        return False
    words = [token.word for token in deadline.tokens]
    if LOOSE_TIME.search(words) or not (deadline.due_date or "next" in words):
        return False
    if deadline.due_date and has_deadline_preposition(deadline):
        return True
    candidate = mention.candidate
    is_vague = mention.wording.is_anaphoric or (candidate.verb in WORDS["light_verb"] and "in" in words)
    if is_vague and candidate.construction.is_tentative:
        return False
    return task.owner is not None and candidate.states_work and is_readable(task.text)


def is_self_contained(task: Task) -> bool:
    """In rambling talk, a pronoun's antecedent is too often wrong."""
    return not task.main_mention.wording.is_anaphoric and is_readable(task.text)


def is_description(task: Task) -> bool:
    """Match "The client is calling it twice", "We'll have a break" and "I'm working on it right now"."""
    if task.deadline and task.deadline.expression.lower() == "right now":
        return True
    construction = task.main_mention.candidate.construction
    if construction.act is SpeechAct.PLAN and task.main_mention.candidate.verb == "have":
        return True
    is_present_tense = construction.is_tentative and construction.verb_form in {VerbForm.GERUND, VerbForm.PRESENT}
    return is_present_tense and construction.act is not SpeechAct.REQUEST and task.status is not Status.CONFIRMED


def is_plain_promise(task: Task) -> bool:
    """Accept "I'll post the link" and "Ana to add the test", but not "We need to fix the process"."""
    candidate = task.main_mention.candidate
    lead = candidate.utterance.symbols[: candidate.verb_index]
    if task.status is not Status.CONFIRMED or candidate.construction.implied_verb or THINKING_ALOUD.search(lead):
        return False
    if candidate.construction is IMPERATIVE and candidate.utterance.get_tag(candidate.verb_index + 1) in {"NN", "IN"}:
        return False
    has_taker = task.owner is not None or not WORDS["someone"].isdisjoint(lead[candidate.start :])
    is_dictated = candidate.construction.name in {"minutes_style", "action_label"} and NAME in candidate.subject_symbols
    return is_dictated or (has_taker and FOLLOW_UP.match(candidate.symbols) is not None)


def _smooth_probability(probabilities: Sequence[float], index: int) -> float:
    neighbours = probabilities[max(0, index - SMOOTHING_DISTANCE) : index + SMOOTHING_DISTANCE + 1]
    return (probabilities[index] + max(neighbours)) / 2


def _is_follow_up(meeting: Meeting, task: Task, assignment_indexes: set[int]) -> bool:
    if not is_self_contained(task) or is_description(task):
        return False
    index = task.main_mention.utterance.index
    return index in assignment_indexes or (index >= OPENING_SHARE * len(meeting.utterances) and is_plain_promise(task))


def _list_wrap_up_tasks(meeting: Meeting, assignment_indexes: set[int]) -> Iterator[Task]:
    for index in sorted(assignment_indexes):
        yield from filter(is_self_contained, find_wrap_up_tasks(meeting, meeting.utterances[index]))


def _is_listed(task: Task, tasks: Sequence[Task]) -> bool:
    candidate = task.main_mention.candidate
    others = (
        mention.candidate for other in tasks for mention in other.mentions if mention.utterance is candidate.utterance
    )
    overlaps = any(other.start < candidate.end and candidate.verb_index < other.end for other in others)
    return overlaps or find_same_task(task.text, [other.text for other in tasks]) is not None
