"""Decides whether what was said leaves no doubt that the work is to be done."""

from analysis.action_items.constructions import IMPERATIVE, PARAPHRASES, SpeechAct, VerbForm
from analysis.action_items.constructions.fragments import REPORTED
from analysis.action_items.due_dates import has_deadline_preposition
from analysis.action_items.meeting import Meeting
from analysis.action_items.mentions import Mention, Status, Task
from analysis.action_items.task_objects import PROBLEM
from analysis.action_items.verb_forms import is_work_verb
from analysis.action_items.vocabulary import NAME, WORDS, compile_pattern

POSSESSION = compile_pattern("have (my | our | the) _")  # "I'll have my laptop"
REPORT = compile_pattern(REPORTED)
RECAP = compile_pattern("<recap_marker>")


def is_confirmed(meeting: Meeting, task: Task, mention: Mention) -> bool:
    """Tell whether `mention`, which is about to join `task`, leaves no doubt that the work is to be done."""
    candidate = mention.candidate
    if candidate.act is SpeechAct.OMISSION:
        return False
    if task.mentions:
        is_definite = not candidate.construction.is_tentative or mention.deadline is not None
        is_taken = mention.owner is not None and not _is_musing(task, mention)
        return is_definite or (is_taken and task.status is not Status.CANCELLED)
    if candidate.subject_symbols in {("he",), ("she",), ("they",)}:
        has_object = not WORDS["particle"].issuperset(candidate.symbols[1:])
        return has_object and mention.owner is not None and (mention.deadline is not None or _is_delivery(mention))
    if mention.deadline and not _is_ongoing(mention):
        is_event = len(candidate.symbols) == 1 or candidate.verb in {"hold", "host", "have", "launch", "open", "close"}
        return candidate.act is not SpeechAct.PLAN or not is_event or has_deadline_preposition(mention.deadline)
    if (
        candidate.construction in PARAPHRASES
        or _is_reaction(meeting, mention)
        or POSSESSION.fullmatch(candidate.symbols)
    ):
        return False
    is_definite = not candidate.construction.is_tentative and not _awaits_acceptance(meeting, mention)
    return candidate.states_work and (is_definite or _is_addressed(meeting, mention))


def is_clear_request(mention: Mention) -> bool:
    """Tell whether a mere "Okay" accepts it, as it does "Can you call the bank?" and "So you'll call the bank"."""
    candidate = mention.candidate
    if not candidate.construction.is_tentative:
        return is_work_verb(candidate.verb)
    is_plain = candidate.verb in WORDS["deliberate_verb"] and candidate.has_direct_object
    return is_plain and not mention.wording.is_anaphoric


def _is_musing(task: Task, mention: Mention) -> bool:
    """Match "I could run it" after the same speaker's "We should get a second truck"."""
    is_own_idea = task.mentions[-1].utterance.speaker == mention.utterance.speaker
    return is_own_idea and "could" in mention.utterance.symbols[mention.candidate.start : mention.candidate.verb_index]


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
    is_reported = candidate.states_work and REPORT.search(mention.utterance.symbols[: candidate.verb_index]) is not None
    is_owned = is_reported or candidate.verb in WORDS["ownership_verb"] | WORDS["deliberate_verb"]
    is_recap = candidate.subject_symbols == ("i",) and RECAP.search(mention.utterance.symbols[: candidate.start])
    return (
        candidate.construction.verb_form is VerbForm.GERUND
        and is_owned
        and bool(NAME in candidate.subject_symbols or is_recap)
    )


def _is_ongoing(mention: Mention) -> bool:
    """Match "I'm managing the audit this year", whose date is a period of activity rather than a deadline."""
    is_long_period = mention.deadline is not None and mention.deadline.expression.lower() in {"this year", "this term"}
    return is_long_period and mention.candidate.construction.verb_form is VerbForm.GERUND


def _is_reaction(meeting: Meeting, mention: Mention) -> bool:
    """Match "I'll take it" after good news, where nobody has raised a problem or asked a question."""
    antecedent, candidate = mention.wording.antecedent, mention.candidate
    if (
        not antecedent
        or len(candidate.symbols) > 2
        or candidate.verb in WORDS["frequent_task_verb"] - WORDS["light_verb"]
    ):
        return False
    since_topic = meeting.utterances[antecedent.utterance.index : mention.utterance.index + 1]
    return not any(other.is_question or PROBLEM.search(other.symbols) for other in since_topic)
