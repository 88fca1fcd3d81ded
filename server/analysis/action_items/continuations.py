"""Decides whether an utterance is still about a task, and whether a mention makes the task definite."""

from analysis.action_items.constructions import SpeechAct, VerbForm
from analysis.action_items.matching import get_term_stems, has_conflict
from analysis.action_items.meeting import Meeting
from analysis.action_items.mentions import Mention, Status, Task
from analysis.action_items.noun_phrases import find_noun_phrases
from analysis.action_items.references import is_sentence_topic
from analysis.action_items.utterances import Utterance
from analysis.action_items.verb_forms import is_work_verb
from analysis.action_items.vocabulary import NAME, compile_pattern

MAX_FOCUS_DISTANCE = 8
MAX_DIGRESSION_COUNT = 2
IDEA_CONSTRUCTIONS = frozenset({"proposal", "open_proposal"})

WHEN_QUESTION = compile_pattern(
    """by when | when (by | for | $) | how (urgent | soon | quickly | quick | fast | long | far (ahead | in advance)
    | much (time | notice)) | (until | till) when | when (do | can | could | will | would) (you | he | she | they | we)
    | (what | which) (day | date) | (the | a | your) (deadline | timeline | timeframe | eta)
    | when (is | does) (it | that) | when (it | that) is due"""
)
INNER_QUESTION = compile_pattern(
    "(do | did | have) (you | i | we) (want | need | got | get) | (shall | should) (i | we)"
)
PRO_VERB_PHRASE = compile_pattern(
    """<generic_verb> <preposition>? (all of?)? <object_pronoun>?
    (done | sorted | finished | ready | a _ | <particle> | <tail> | <preposition> _+)*"""
)


CAUSATIVE_PRONOUN = compile_pattern("(have | get) (it | them | that | those | one) _ <particle>? $")
OUTCOME = compile_pattern(
    """do (the needful | so) | (have | get you | give you) (an answer | an update | something | news)
    ((for | to) you | from _{1,2})? | (let you know | get back to you | report back)"""
)

NEXT_ITEM = compile_pattern(
    "^ <agreement>* (and | also | next | now | lastly) (?! i | you) | (wants | asked for) (a | an)"
)
ADDITION = compile_pattern("also | too | as well | (his | her | my | your | their) own")


def is_in_focus(meeting: Meeting, task: Task, utterance: Utterance) -> bool:
    """A task leaves the focus after a question about something else, or after a few other statements."""
    between = meeting.utterances[task.utterances[-1].index + 1 : utterance.index]
    digressions = [other for other in between if is_digression(task, other)]
    has_new_topic = any(
        (other.is_question or INNER_QUESTION.search(other.symbols)) and not is_when_question(other)
        for other in digressions
    )
    max_digression_count = 0 if _is_idea(task) else MAX_DIGRESSION_COUNT
    return len(between) < MAX_FOCUS_DISTANCE and len(digressions) <= max_digression_count and not has_new_topic


def _is_idea(task: Task) -> bool:
    return task.status is Status.TENTATIVE and task.mentions[-1].candidate.construction.name in IDEA_CONSTRUCTIONS


def is_settled(meeting: Meeting, task: Task, utterance: Utterance) -> bool:
    """Tell whether a task has an owner and a date and the talk has moved on, so "That's mine" means another."""
    since_task = meeting.utterances[task.utterances[-1].index + 1 : utterance.index + 1]
    has_new_topic = any(
        is_digression(task, other) and (_raises_topic(other) or NEXT_ITEM.search(other.symbols)) for other in since_task
    )
    return task.status is Status.CONFIRMED and bool(task.owner and task.deadline) and has_new_topic


def is_aside(task: Task) -> bool:
    """Match a remark such as "I'm looking at their letter", which takes no other task out of the focus."""
    mention = task.mentions[-1]
    return (
        task.status is Status.TENTATIVE
        and mention.is_first_person
        and mention.candidate.construction.verb_form is VerbForm.GERUND
    )


def is_when_question(utterance: Utterance) -> bool:
    """Example: "By when?", "When do you think, roughly?"."""
    return WHEN_QUESTION.search(utterance.symbols) is not None


def continues_task(task: Task, mention: Mention) -> bool:
    """Tell whether `mention` is about the task in focus, though its words differ."""
    terms = task.main_mention.terms
    if OUTCOME.fullmatch(mention.candidate.symbols) or mention.candidate.symbols[:3] == ("do", "the", terms.verb):
        return True
    if not mention.wording.is_anaphoric:
        shares_object = not terms.stems.isdisjoint(mention.terms.stems) and not has_conflict(terms, mention.terms)
        return (shares_object or _is_means(task, mention)) and is_answer(task, mention)
    if mention.terms.verb == terms.verb and not terms.has_generic_verb:
        return True
    if task.status is not Status.DECLINED and _has_newer_antecedent(task, mention):
        return False
    if mention.candidate.act is SpeechAct.OMISSION or (
        len(mention.candidate.symbols) == 1 and not mention.is_first_person
    ):
        return False
    if PRO_VERB_PHRASE.fullmatch(mention.candidate.symbols) or CAUSATIVE_PRONOUN.match(mention.candidate.symbols):
        return True
    is_same_owner = bool(task.owner and mention.owner and task.owner.name == mention.owner.name)
    is_next_step = is_same_owner and mention.utterance.index - task.utterances[-1].index <= 2
    is_work = is_work_verb(mention.terms.verb) or mention.deadline is not None
    return (is_next_step or is_answer(task, mention)) and (is_work or task.status is Status.CONFIRMED)


def _is_means(task: Task, mention: Mention) -> bool:
    """Match "Yes, I'll phone the surgery today" or "You'll have a date today" after "Can you get the dentist in?"."""
    if task.deadline or not mention.deadline or ADDITION.search(mention.utterance.symbols):
        return False
    is_accepted = task.mentions[-1].candidate.act is SpeechAct.REQUEST and task.status is Status.CONFIRMED
    return is_accepted or mention.candidate.construction.name == "owed_object"


def is_additional(task: Task, mention: Mention) -> bool:
    """Match "Ana will also submit a timesheet" after "Tom will submit a timesheet", which is no reassignment."""
    has_other_owner = bool(task.owner and mention.owner and task.owner.name != mention.owner.name)
    symbols = mention.utterance.symbols[mention.candidate.start : mention.candidate.end]
    return has_other_owner and not mention.wording.is_anaphoric and ADDITION.search(symbols) is not None


def _has_newer_antecedent(task: Task, mention: Mention) -> bool:
    """Match "I'll submit the report." "And the van needs a service." "Tom's taking it in"."""
    antecedent = mention.wording.antecedent
    if not antecedent or antecedent.utterance.index <= task.utterances[-1].index:
        return False
    is_new_request = (mention.candidate.act is SpeechAct.REQUEST and task.status is Status.TENTATIVE) or (
        mention.is_unassigned and task.owner is not None
    )
    is_own_topic = antecedent.utterance is mention.utterance and task.deadline is not None
    is_topic = (
        is_sentence_topic(antecedent) or is_own_topic or is_new_request or _is_settled_with_other_owner(task, mention)
    )
    return (is_topic or _is_idea(task)) and is_digression(task, antecedent.utterance)


def _is_settled_with_other_owner(task: Task, mention: Mention) -> bool:
    has_other_owner = bool(task.owner and mention.owner and task.owner.name != mention.owner.name)
    return has_other_owner and task.status is Status.CONFIRMED and task.deadline is not None


def is_answer(task: Task, mention: Mention) -> bool:
    """Match "I'll tape them off" after "Can you quarantine the pallets?" or "The pallets need moving"."""
    previous = task.mentions[-1]
    if previous.is_unassigned or task.status is Status.DECLINED:
        return True
    is_other_speaker = (
        mention.utterance.speaker != previous.utterance.speaker
        and mention.utterance.index - task.utterances[-1].index <= 2
    )
    is_addressee = not task.owner or task.owner.speaker in {None, mention.utterance.speaker}
    return previous.candidate.act is SpeechAct.REQUEST and mention.is_first_person and is_other_speaker and is_addressee


def is_digression(task: Task, utterance: Utterance) -> bool:
    has_subject_matter = any(not phrase.is_abstract and phrase.head != NAME for phrase in find_noun_phrases(utterance))
    return has_subject_matter and task.main_mention.terms.stems.isdisjoint(get_term_stems(utterance.tokens))


def _raises_topic(utterance: Utterance) -> bool:
    """Match "And the hotel is not booked", but not the excuse "I'm at the dentist"."""
    return any(
        is_sentence_topic(phrase) and not phrase.is_person and utterance.get_tag(phrase.indexes.start) == "DT"
        for phrase in find_noun_phrases(utterance)
    )
