"""Stage 9: keeps the tasks that a person would have written down."""

from collections.abc import Sequence
from itertools import pairwise

from analysis.action_items.constructions import IMPERATIVE, SpeechAct, VerbForm
from analysis.action_items.due_dates import has_deadline_preposition
from analysis.action_items.garbling import is_garbled
from analysis.action_items.meeting import Meeting
from analysis.action_items.mentions import Status, Task
from analysis.action_items.noun_phrases import NOUN_TAGS
from analysis.action_items.relevance import predict_relevance
from analysis.action_items.utterances import LONG_MEETING_UTTERANCE_COUNT
from analysis.action_items.vocabulary import WORDS, compile_pattern
from analysis.text import STOP_WORDS, Token, get_lemma, tokenize

MIN_RELEVANCE = 0.25

FOLLOW_UP = compile_pattern("<follow_up_verb> | <deliberate_verb>")
THINKING_ALOUD = compile_pattern("<thinking_marker>")
LOOSE_TIME = compile_pattern("now | minute | minutes | hour | ^ (this | next) year | of this (meeting | call)")
VAGUE_WORDING = compile_pattern(
    """<vague_word> | ^ (<preposition> | <particle>)? (it | them | that | this | me | us)
    | (it | that | this | these | those) $ | in the? _? (chat | comments) | here"""
)


def select_tasks(meeting: Meeting, tasks: Sequence[Task]) -> list[Task]:
    tasks = [task for task in tasks if is_open(task)]
    if is_garbled([token for utterance in meeting.utterances for token in utterance.tokens]):
        tasks = [task for task in tasks if not is_weakly_stated(task)]
    if len(meeting.utterances) < LONG_MEETING_UTTERANCE_COUNT:
        return [task for task in tasks if task.status is Status.CONFIRMED]
    return [task for task in tasks if is_noteworthy(meeting, task)]


def is_open(task: Task) -> bool:
    return task.status in {Status.CONFIRMED, Status.TENTATIVE} and task.main_mention.wording.is_complete


def is_weakly_stated(task: Task) -> bool:
    """Misheard words often form an undated imperative, an unusual verb or a pronoun by chance."""
    mention = task.main_mention
    is_unusual = mention.candidate.construction is IMPERATIVE or mention.candidate.verb not in WORDS["work_verb"]
    return not task.deadline and (is_unusual or mention.wording.is_anaphoric)


def is_noteworthy(meeting: Meeting, task: Task) -> bool:
    """In a long meeting most sentences with the grammar of a task only think aloud, so each needs more evidence."""
    if has_firm_deadline(task):
        return True
    if not is_readable(task) or is_description(task):
        return False
    return is_plain_follow_up(task) or predict_relevance(meeting, task) >= MIN_RELEVANCE


def has_firm_deadline(task: Task) -> bool:
    """Accept "by Friday", but not "Let's have two releases this year", where the date only sets the scene."""
    deadline = task.deadline
    if task.status is not Status.CONFIRMED or not deadline:
        return False
    words = [token.word for token in deadline.tokens]
    if LOOSE_TIME.search(words):
        return False
    candidate = task.main_mention.candidate
    is_loose = candidate.construction.is_tentative and candidate.verb in WORDS["light_verb"] and "in" in words
    is_assigned = bool(task.owner) and candidate.states_work and is_readable(task) and not is_loose
    if not deadline.due_date:
        return is_assigned and "next" in words
    return is_assigned or has_deadline_preposition(deadline)


def is_plain_follow_up(task: Task) -> bool:
    """Accept "I'll post the link" and "Someone needs to book the hall", but not "We need to fix the process"."""
    mention = task.main_mention
    candidate = mention.candidate
    lead = candidate.utterance.symbols[: candidate.verb_index]
    if task.status is not Status.CONFIRMED or mention.wording.is_anaphoric or THINKING_ALOUD.search(lead):
        return False
    has_taker = task.owner is not None or not WORDS["someone"].isdisjoint(lead[candidate.start :])
    return has_taker and FOLLOW_UP.match(candidate.symbols) is not None


def is_description(task: Task) -> bool:
    """Match "The client is calling it twice" and "I'm working on it right now", which assign nothing."""
    if task.deadline and "now" in task.deadline.expression:
        return True
    construction = task.main_mention.candidate.construction
    is_present_tense = construction.is_tentative and construction.verb_form in {VerbForm.GERUND, VerbForm.PRESENT}
    return is_present_tense and construction.act is not SpeechAct.REQUEST and task.status is not Status.CONFIRMED


def is_readable(task: Task) -> bool:
    """Reject "Figure out how" and "Write some stuff down", which name nothing that a reader could act on."""
    tokens = tokenize(task.text)
    nouns = {get_lemma(token.word, "NOUN") for previous, token in pairwise(tokens) if _is_noun(previous, token)}
    return bool(nouns - WORDS["abstract_noun"]) and not VAGUE_WORDING.search([token.word for token in tokens[1:]])


def _is_noun(previous: Token, token: Token) -> bool:
    return token.tag in NOUN_TAGS | {"VBG"} or (previous.tag in {"DT", "PRP$", "JJ"} and token.word not in STOP_WORDS)
