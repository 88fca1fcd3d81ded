"""Decides whether an utterance is still about a task, and whether a mention makes the task definite."""

from collections.abc import Sequence

from analysis.action_items.constructions import IMPERATIVE, SpeechAct, VerbForm
from analysis.action_items.due_dates import (
    has_correction_marker,
    has_deadline_preposition,
    is_bare_date,
    is_deadline_statement,
    is_opportunity,
)
from analysis.action_items.matching import get_term_stems, has_conflict
from analysis.action_items.meeting import Meeting
from analysis.action_items.mentions import Mention, Status, Task
from analysis.action_items.noun_phrases import find_noun_phrases
from analysis.action_items.references import is_sentence_topic
from analysis.action_items.responses import Reply, classify_reply
from analysis.action_items.utterances import DeadlineMention, Utterance, get_preceding, get_reply
from analysis.action_items.verb_forms import is_work_verb
from analysis.action_items.vocabulary import NAME, WORDS, compile_pattern

MAX_FOCUS_DISTANCE = 8
MAX_DIGRESSION_COUNT = 2

WHEN_QUESTION = compile_pattern(
    """by when | when (by | for | $) | how (soon | quickly | long)
    | when (do | can | could | will | would) (you | he | she | they | we) | (what | which) (day | date)
    | (the | a | your) (deadline | timeline | timeframe | eta) | when (is | does) (it | that)"""
)
INNER_QUESTION = compile_pattern(
    "(do | did | have) (you | i | we) (want | need | got | get) | (shall | should) (i | we)"
)
PRO_VERB_PHRASE = compile_pattern(
    """<generic_verb> <preposition>? (all of?)? <object_pronoun>?
    (done | sorted | finished | ready | a _ | <particle> | <tail> | <preposition> _+)*"""
)


CAUSATIVE_PRONOUN = compile_pattern("(have | get) (it | them | that | those | one) _ <particle>? $")
RETRACTION = compile_pattern("oh? (actually no | no (not | wait | sorry | hang on) | wait no | sorry no)")
RECAP = compile_pattern("<recap_marker>")
ADDITION = compile_pattern("also | too | as well | (his | her | my | your | their) own")


def is_in_focus(meeting: Meeting, task: Task, utterance: Utterance) -> bool:
    """A task leaves the focus after a question about something else, or after a few other statements."""
    between = meeting.utterances[task.utterances[-1].index + 1 : utterance.index]
    digressions = [other for other in between if _is_digression(task, other)]
    has_new_topic = any(
        (other.is_question or INNER_QUESTION.search(other.symbols)) and not is_when_question(other)
        for other in digressions
    )
    return len(between) < MAX_FOCUS_DISTANCE and len(digressions) <= MAX_DIGRESSION_COUNT and not has_new_topic


def is_aside(task: Task) -> bool:
    """Match a remark such as "I'm looking at their letter", which takes no other task out of the focus."""
    mention = task.mentions[-1]
    return (
        task.status is Status.TENTATIVE
        and mention.is_first_person
        and mention.candidate.construction.verb_form is VerbForm.GERUND
    )


def list_dated_tasks(focus: Sequence[Task], utterance: Utterance) -> list[Task]:
    """In "I'll send the link, and you fill in the form, ideally by Friday", the date covers the last owner's tasks."""
    is_shared = not {"both", "all", "each"}.isdisjoint(utterance.symbols)
    return [
        task for task in focus if is_shared or task.utterances[-1] is not utterance or task.owner == focus[-1].owner
    ]


def is_deadline_of_task(meeting: Meeting, task: Task, utterance: Utterance, deadline: DeadlineMention) -> bool:
    """Tell whether a date outside any task's phrase belongs to the task in focus."""
    between = meeting.utterances[task.utterances[-1].index + 1 : utterance.index]
    if _is_refused_date(meeting, task, utterance):
        return False
    mention = task.mentions[-1]
    if mention.utterance is utterance and mention.deadline and mention.deadline.due_date:
        return has_correction_marker(utterance) and (
            is_bare_date(utterance, deadline) or is_deadline_statement(utterance, deadline)
        )
    if any(map(is_when_question, get_preceding(meeting.utterances, utterance, 2))) and not task.deadline:
        return True
    if _is_self_correction(task, [*between, utterance]) and deadline.indexes.stop == len(utterance.tokens):
        return True
    is_afterthought = len(between) <= 1 and all(
        other.speaker == utterance.speaker for other in (task.utterances[-1], *between)
    )
    if (is_afterthought or _is_date_disputed(task, between)) and is_bare_date(utterance, deadline):
        return True
    if is_deadline_statement(utterance, deadline):
        return (
            not any(_is_digression(task, other) for other in between)
            or has_correction_marker(utterance)
            or not task.deadline
        )
    if is_bare_date(utterance, deadline):
        return (
            not between or has_deadline_preposition(deadline) or any(map(has_correction_marker, (*between, utterance)))
        )
    return (
        not task.deadline
        and not between
        and (has_deadline_preposition(deadline) or is_opportunity(utterance, deadline))
    )


def _is_refused_date(meeting: Meeting, task: Task, utterance: Utterance) -> bool:
    """Match "Could you make it Thursday?" "No", which leaves the earlier deadline standing."""
    reply = get_reply(meeting.utterances, utterance) if task.deadline and utterance.is_question else []
    return bool(reply) and classify_reply(reply) is Reply.REFUSAL


def _is_self_correction(task: Task, utterances: Sequence[Utterance]) -> bool:
    """Match what follows "by Thursday" in "by Thursday no not Thursday I am away by Friday"."""
    is_same_turn = all(utterance.speaker == task.utterances[-1].speaker for utterance in utterances)
    return bool(task.deadline and is_same_turn and len(utterances) <= 2 and RETRACTION.match(utterances[0].symbols))


def _is_date_disputed(task: Task, utterances: Sequence[Utterance]) -> bool:
    """Match "On Tuesday you're in court", said of a task that is due on Tuesday."""
    due_dates = {deadline.due_date for utterance in utterances for deadline in utterance.deadlines}
    return task.deadline is not None and task.deadline.due_date in due_dates


def is_when_question(utterance: Utterance) -> bool:
    """Example: "By when?", "When do you think, roughly?"."""
    return WHEN_QUESTION.search(utterance.symbols) is not None


def continues_task(task: Task, mention: Mention) -> bool:
    """Tell whether `mention` is about the task in focus, though its words differ."""
    terms = task.main_mention.terms
    if not mention.wording.is_anaphoric:
        shares_object = not terms.stems.isdisjoint(mention.terms.stems) and not has_conflict(terms, mention.terms)
        return shares_object and _is_answer(task, mention)
    if mention.terms.verb == terms.verb and not terms.has_generic_verb:
        return True
    if task.status is not Status.DECLINED and _has_newer_antecedent(task, mention):
        return False
    if len(mention.candidate.symbols) == 1 and not mention.is_first_person:
        return False
    if PRO_VERB_PHRASE.fullmatch(mention.candidate.symbols) or CAUSATIVE_PRONOUN.match(mention.candidate.symbols):
        return True
    is_same_owner = bool(task.owner and mention.owner and task.owner.name == mention.owner.name)
    is_next_step = is_same_owner and mention.utterance.index - task.utterances[-1].index <= 2
    is_work = is_work_verb(mention.terms.verb) or mention.deadline is not None
    return (is_next_step or _is_answer(task, mention)) and (is_work or task.status is Status.CONFIRMED)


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
    is_new_request = mention.candidate.act is SpeechAct.REQUEST and task.status is Status.TENTATIVE
    is_topic = is_sentence_topic(antecedent) or is_new_request or _is_settled_with_other_owner(task, mention)
    return is_topic and _is_digression(task, antecedent.utterance)


def _is_settled_with_other_owner(task: Task, mention: Mention) -> bool:
    has_other_owner = bool(task.owner and mention.owner and task.owner.name != mention.owner.name)
    return has_other_owner and task.status is Status.CONFIRMED and task.deadline is not None


def is_confirmed(meeting: Meeting, task: Task, mention: Mention) -> bool:
    """Tell whether `mention`, which is about to join `task`, leaves no doubt that the work is to be done."""
    candidate = mention.candidate
    if candidate.act is SpeechAct.OMISSION:
        return False
    if task.mentions:
        is_definite = not candidate.construction.is_tentative or mention.deadline is not None
        return is_definite or (mention.owner is not None and task.status is not Status.CANCELLED)
    if candidate.subject_symbols in {("he",), ("she",), ("they",)}:
        return mention.owner is not None and (mention.deadline is not None or _is_delivery(mention))
    if mention.deadline:
        return candidate.act is not SpeechAct.PLAN or len(candidate.symbols) > 1
    is_definite = not candidate.construction.is_tentative and not _awaits_acceptance(meeting, mention)
    return candidate.states_work and (is_definite or _is_addressed(meeting, mention))


def is_clear_request(mention: Mention) -> bool:
    """Tell whether a mere "Okay" accepts it, as it does "Can you call the bank?" and "So you'll call the bank"."""
    candidate = mention.candidate
    if not candidate.construction.is_tentative:
        return is_work_verb(candidate.verb)
    is_plain = candidate.verb in WORDS["deliberate_verb"] and candidate.has_direct_object
    return is_plain and not mention.wording.is_anaphoric


def _awaits_acceptance(meeting: Meeting, mention: Mention) -> bool:
    """A request to nobody in particular, such as "Could you move over?", needs a yes, unless it asks for a delivery."""
    return mention.candidate.act is SpeechAct.REQUEST and not (
        mention.owner or meeting.is_memo or _is_delivery(mention)
    )


def _is_delivery(mention: Mention) -> bool:
    candidate = mention.candidate
    is_delivery_verb = candidate.verb in WORDS["document_verb"] | {"book", "order", "bring"}
    return is_delivery_verb and not candidate.construction.is_tentative


def _is_addressed(meeting: Meeting, mention: Mention) -> bool:
    """Match "Ana, send the report", a memo's "Send the report", and "Ana's handling the venue"."""
    candidate = mention.candidate
    if candidate.act is SpeechAct.REQUEST and candidate.construction.verb_form is VerbForm.INFINITIVE:
        has_addressee = mention.owner is not None and (candidate.construction is IMPERATIVE or not meeting.is_memo)
        return has_addressee and not mention.wording.is_anaphoric
    is_owned = candidate.verb in WORDS["ownership_verb"] | WORDS["deliberate_verb"]
    is_recap = candidate.subject_symbols == ("i",) and RECAP.search(mention.utterance.symbols[: candidate.start])
    return (
        candidate.construction.verb_form is VerbForm.GERUND
        and is_owned
        and bool(NAME in candidate.subject_symbols or is_recap)
    )


def _is_answer(task: Task, mention: Mention) -> bool:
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


def _is_digression(task: Task, utterance: Utterance) -> bool:
    has_subject_matter = any(not phrase.is_abstract and phrase.head != NAME for phrase in find_noun_phrases(utterance))
    return has_subject_matter and task.main_mention.terms.stems.isdisjoint(get_term_stems(utterance.tokens))
