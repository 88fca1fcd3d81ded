"""Decides whether an utterance is still about a task, and whether a mention makes the task definite."""

from analysis.action_items.constructions import IMPERATIVE, SpeechAct, VerbForm
from analysis.action_items.matching import get_term_stems, has_conflict
from analysis.action_items.meeting import Meeting
from analysis.action_items.mentions import Mention, Status, Task
from analysis.action_items.noun_phrases import find_noun_phrases
from analysis.action_items.utterances import Utterance
from analysis.action_items.vocabulary import NAME, WORDS, compile_pattern

MAX_FOCUS_DISTANCE = 8
MAX_DIGRESSION_COUNT = 2

WHEN_QUESTION = compile_pattern(
    """by when | when (by | for | $) | how (soon | quickly | long) | when (do | can | could | will | would) (you | he | she | they | we)
    | (what | which) (day | date) | (the | a | your) (deadline | timeline | timeframe | eta) | when (is | does) (it | that)"""
)
GENERIC_PHRASE = compile_pattern("<generic_verb>")


def is_in_focus(meeting: Meeting, task: Task, utterance: Utterance) -> bool:
    """A task leaves the focus after a question about something else, or after a few other statements."""
    between = meeting.utterances[task.utterances[-1].index + 1 : utterance.index]
    digressions = [other for other in between if _is_digression(task, other)]
    has_new_topic = any(other.is_question and not is_when_question(other) for other in digressions)
    return len(between) < MAX_FOCUS_DISTANCE and len(digressions) <= MAX_DIGRESSION_COUNT and not has_new_topic


def is_when_question(utterance: Utterance) -> bool:
    """Example: "By when?", "When do you think, roughly?"."""
    return WHEN_QUESTION.search(utterance.symbols) is not None


def continues_task(task: Task, mention: Mention) -> bool:
    """Tell whether `mention` is about the task in focus, though its words differ."""
    terms = task.main_mention.terms
    if not mention.wording.is_anaphoric:
        shares_object = not terms.stems.isdisjoint(mention.terms.stems) and not has_conflict(terms, mention.terms)
        return shares_object and _is_answer(task, mention)
    if GENERIC_PHRASE.match(mention.candidate.symbols) or mention.terms.verb == terms.verb:
        return True
    is_same_owner = bool(task.owner and mention.owner and task.owner.name == mention.owner.name)
    is_delivery = is_same_owner and mention.utterance.index - task.utterances[-1].index <= 2
    return is_delivery or _is_answer(task, mention)


def is_confirmed(meeting: Meeting, task: Task, mention: Mention) -> bool:
    """Tell whether `mention`, which is about to join `task`, leaves no doubt that the work is to be done."""
    candidate = mention.candidate
    if not candidate.construction.is_tentative or mention.deadline:
        return True
    if task.mentions:
        return mention.owner is not None and task.status is not Status.CANCELLED
    if candidate.act is SpeechAct.REQUEST:
        is_addressed = mention.owner is not None and (candidate.construction is IMPERATIVE or not meeting.is_memo)
        return is_addressed and not mention.wording.is_anaphoric
    is_activity = candidate.act is SpeechAct.ASSIGNMENT and candidate.construction.verb_form is VerbForm.GERUND
    return is_activity and NAME in candidate.subject_symbols and candidate.verb in WORDS["ownership_verb"]


def _is_answer(task: Task, mention: Mention) -> bool:
    """Match "I'll tape them off" after "Can you quarantine the pallets?" or "The pallets need moving"."""
    previous = task.mentions[-1]
    if previous.candidate.act is SpeechAct.NEED or task.status is Status.DECLINED:
        return True
    is_other_speaker = mention.utterance.speaker != previous.utterance.speaker
    is_addressee = not task.owner or task.owner.speaker in {None, mention.utterance.speaker}
    return previous.candidate.act is SpeechAct.REQUEST and mention.is_first_person and is_other_speaker and is_addressee


def _is_digression(task: Task, utterance: Utterance) -> bool:
    has_subject_matter = any(not phrase.is_abstract and phrase.head != NAME for phrase in find_noun_phrases(utterance))
    return has_subject_matter and task.main_mention.terms.stems.isdisjoint(get_term_stems(utterance.tokens))
