"""Rejects candidates that have the grammar of a task but are no work for after the meeting."""

import re
from collections.abc import Sequence

from analysis.action_items.candidates import Candidate
from analysis.action_items.constructions import IMPERATIVE, PARAPHRASES, SpeechAct, VerbForm
from analysis.action_items.due_dates import find_own_deadline, has_deadline_preposition
from analysis.action_items.non_work import (
    is_absence,
    is_inside_meeting,
    is_meeting_move,
    is_rescheduling,
    is_state_or_idiom,
)
from analysis.action_items.noun_phrases import is_person_noun
from analysis.action_items.verb_forms import is_work_verb
from analysis.action_items.verb_phrases import FINITE_TAGS
from analysis.action_items.vocabulary import DATE, NAME, WORDS, compile_pattern
from analysis.text import get_lemma

NON_SUBJECT_LEADS = frozenset({"to", "with", "for", "from", "of", "at", "the", "a", "if"})
BARE_VERB = compile_pattern("_ <tail>*")
GENERIC_PHRASE = compile_pattern("<generic_verb>")
AGENT = compile_pattern(
    "<subject_pronoun> | me | my | myself | mine | you | your | yours | all | <everyone> | ^ <team> $"
)
AGENT_NOUN_PATTERN = re.compile("(er|or|ist|ian|ant|man|men)s?$")
HABIT = compile_pattern("(?! never (got | gotten)) <habit_marker>")
SPECULATION = compile_pattern("<speculation_marker> (?! before | after | ahead)")
SUPPOSITION = compile_pattern("<opener>* (suppose | supposing | imagine | pretend)")
HEDGE = compile_pattern("<hedge> that? $")
CONDITION = compile_pattern("(if | unless) (?! <politeness_condition>) (?P<subject> _)")
QUOTATION = compile_pattern(
    """((he | she | they | NAME | i | you | <someone>) _? <reporting_verb> | told me) that? (i | we)
    | (keeps | keep | always) (saying | says | say | promising) _"""
)
RECOLLECTION = compile_pattern(
    """(used to | (he | she | they | NAME | <role_noun>) would always?) (say | shout | yell | tell (me | us))
    | (he | she | they | NAME) asked me? (would | could | can | if | whether) $"""
)
OWN_PROMISE = compile_pattern("i have? (said | promised) that? i will")
SUBORDINATOR = compile_pattern(
    "(when | whenever | how | what | why | where | before | until | whether | than | unless | nobody) $"
)
PURPOSE = compile_pattern("(?! <opener>) _ so that? _{1,2} (can | could) <padding>* $")
COORDINATED_DEADLINE = compile_pattern("and <work_verb> _{1,6} DATE")
NEGATED_INFINITIVE = compile_pattern("(not | never | no need) (need | have | going | want)? to <padding>* $")
PAST_TIME = compile_pattern("(yesterday | ago | last (week | month | year | night)) $")


def is_excluded(candidate: Candidate) -> bool:
    return any(is_rejected(candidate) for is_rejected in EXCLUSIONS)


def is_habit(candidate: Candidate) -> bool:
    """Example: "I'll usually check the fridge", "I have to restart it every morning"."""
    return HABIT.search(candidate.get_clause_words(margin=int(candidate.start == 1))) is not None


def is_hypothetical(candidate: Candidate) -> bool:
    """Example: "If it breaks again, I'll replace it", "Maybe I'll repaint it one day"."""
    symbols = candidate.utterance.symbols
    preceding = symbols[: candidate.start]
    if SPECULATION.search(candidate.get_clause_words(margin=3)) or SUPPOSITION.match(preceding):
        return True
    if DATE in symbols[candidate.start : candidate.end] or candidate.act is SpeechAct.REQUEST:
        return "if" in preceding and candidate.construction.is_tentative
    # "If you send me the list, I'll order them" is an agreement rather than a condition.
    condition = CONDITION.search(preceding) or CONDITION.match(symbols, candidate.end)
    return bool(HEDGE.search(preceding) or (condition and symbols[condition.groups["subject"]] != ("you",)))


def is_quoted(candidate: Candidate) -> bool:
    """Example: "He keeps writing, I'll come home by Christmas", but not "Like I said, I'll send it"."""
    utterance = candidate.utterance
    if RECOLLECTION.search(utterance.symbols[: candidate.start]):
        return True
    if utterance.get_symbol(candidate.start - 1) in WORDS["reporting_verb"]:
        is_aside = not {"like", "as", "that", "in"}.isdisjoint(utterance.symbols[: candidate.start][-3:])
        if candidate.construction is IMPERATIVE or (utterance.tokens[candidate.start - 1].punctuation and not is_aside):
            return True
    match = QUOTATION.search(utterance.symbols[: candidate.start + 1])
    if not match or OWN_PROMISE.match(utterance.symbols, match.start):
        return False
    return utterance.get_symbol(match.start - 1) not in {"like", "as"}


def is_embedded(candidate: Candidate) -> bool:
    """Example: "Do we need to tell them?", "The email from Ana will explain it"."""
    utterance = candidate.utterance
    preceding = utterance.symbols[: candidate.start]
    if not preceding or utterance.tokens[candidate.start - 1].punctuation:
        return False
    if (
        PURPOSE.search(utterance.symbols[: candidate.verb_index])
        and DATE not in utterance.symbols[candidate.start : candidate.end]
    ):
        return True
    if (
        utterance.symbols[candidate.start : candidate.start + 2] == ("who", "is")
        and utterance.get_tag(candidate.start - 2) == "DT"
    ):
        return True
    if candidate.act is SpeechAct.ASSIGNMENT and preceding[-1] in NON_SUBJECT_LEADS:
        return True
    if preceding[-1] == "i" and utterance.symbols[candidate.start] in {"can", "could"}:
        return True  # "I can, I have the keys"
    if preceding[-1] == "what" and "is" in utterance.symbols[candidate.start + 2 : candidate.verb_index + 1]:
        return False  # "What I'll do is send it"
    if preceding[-1] == "do" and candidate.construction in PARAPHRASES:
        return candidate.act is not SpeechAct.REQUEST
    is_deadline_question = preceding[-1] == "when" and candidate.act is SpeechAct.REQUEST
    is_inverted = preceding[-1] in {"do", "does", "did"} and utterance.get_tag(candidate.start - 2) != "PRP"
    return (is_inverted or SUBORDINATOR.search(preceding) is not None) and not is_deadline_question


def lacks_required_deadline(candidate: Candidate) -> bool:
    """Example: "I send the invoices", which is a task only as "I send the invoices tomorrow"."""
    if not candidate.construction.needs_deadline:
        return False
    is_subordinate = candidate.utterance.get_symbol(candidate.start - 1) in {"after", "once", "as", "if", "till"}
    is_work = is_work_verb(candidate.verb) and candidate.has_direct_object and not candidate.utterance.is_question
    return is_subordinate or not is_work or not _has_deadline(candidate)


def is_weak(candidate: Candidate) -> bool:
    """Example: "Mind the step", "I'm hunting next week": neither the construction nor the verb suggests work."""
    if candidate.construction.verb_form is VerbForm.GERUND and BARE_VERB.fullmatch(candidate.symbols):
        return True
    if is_work_verb(candidate.verb) or GENERIC_PHRASE.match(candidate.symbols):
        return False
    if candidate.construction.verb_form is VerbForm.GERUND and candidate.act is SpeechAct.COMMITMENT:
        return not candidate.has_direct_object
    has_deadline = DATE in candidate.utterance.symbols[candidate.start : candidate.end]
    is_named = NAME in candidate.utterance.symbols[max(0, candidate.start - 1) : candidate.verb_index]
    return candidate.construction.is_tentative and not (candidate.has_direct_object and (has_deadline or is_named))


def is_prediction(candidate: Candidate) -> bool:
    """Example: "The frost will damage the vines on Friday", "The council will probably ask for more"."""
    if candidate.construction.name == "promised_result":
        return not _is_own_work(candidate)
    subject = candidate.subject_symbols
    is_estimate = not {"probably", "likely", "only"}.isdisjoint(
        candidate.utterance.symbols[candidate.start : candidate.verb_index]
    )
    if candidate.construction.name == "stated_future":
        return is_estimate
    if candidate.act is not SpeechAct.ASSIGNMENT and subject != ("they",):
        return False
    if not _is_agent(subject) and not _is_deliberate(candidate):
        return True
    is_vague = len(candidate.symbols) == 1 or candidate.verb == "have"
    return is_estimate or (is_vague and not candidate.utterance.deadlines and NAME not in subject)


def is_negated(candidate: Candidate) -> bool:
    """Example: "There's no need to send it", "We agreed not to send it"."""
    lead = candidate.utterance.symbols[max(0, candidate.start - 3) : candidate.verb_index]
    return NEGATED_INFINITIVE.search(lead) is not None


def is_past(candidate: Candidate) -> bool:
    """Example: "Somebody should have told her", "Tom said he'd fix it last week"."""
    words = candidate.get_clause_words()
    if "would" in words and candidate.act is SpeechAct.ASSIGNMENT and PAST_TIME.search(words):
        return True
    return candidate.verb == "have" and candidate.utterance.get_tag(candidate.verb_index + 1) in {"VBN", "VBD"}


def is_statement(candidate: Candidate) -> bool:
    """Example: "Order numbers are down", where the first word is a noun, and "Is the gate going to be fixed?"."""
    utterance = candidate.utterance
    if candidate.construction.verb_form is VerbForm.PASSIVE:
        return utterance.is_question and candidate.end == len(utterance.tokens)
    if candidate.construction is not IMPERATIVE:
        return False
    if candidate.verb in {"have", "do"} and (utterance.is_question or "been" in candidate.symbols):
        return True
    if utterance.get_tag(candidate.verb_index + 1) in {"DT", "PRP", "PRP$", NAME}:
        return False
    return any(
        utterance.get_tag(index) in FINITE_TAGS and utterance.symbols[index - 1] != "and"
        for index in candidate.complement[:3]
    )


def _is_own_work(candidate: Candidate) -> bool:
    """Tell "The report will be ready on Friday" from "The bypass will be ready in June"."""
    lead = candidate.utterance.symbols[: candidate.verb_index]
    is_own = not {"i", "me", "my"}.isdisjoint(lead) and "it" not in candidate.symbols
    return is_own or any(get_lemma(symbol, "NOUN") in WORDS["document_noun"] for symbol in candidate.symbols)


def _is_agent(subject: Sequence[str]) -> bool:
    return bool(AGENT.search(subject) or AGENT_NOUN_PATTERN.search(subject[-1]) or is_person_noun(subject[-1]))


def _is_deliberate(candidate: Candidate) -> bool:
    """Match "Civils will repaint the lines by Friday", whose unknown subject must be a team."""
    deadline = find_own_deadline(candidate, [candidate])
    if not deadline or not candidate.has_direct_object or candidate.verb in WORDS["generic_verb"]:
        return False
    is_named = candidate.subject_symbols[0] != "the" and candidate.states_work and has_deadline_preposition(deadline)
    return is_named or candidate.verb in WORDS["deliberate_verb"]


def _has_deadline(candidate: Candidate) -> bool:
    """Also accept the shared deadline of "I sign the contract and pay the deposit on Monday"."""
    following = candidate.utterance.symbols[candidate.end :]
    return find_own_deadline(candidate, [candidate]) is not None or COORDINATED_DEADLINE.match(following) is not None


EXCLUSIONS = (
    is_state_or_idiom,
    is_inside_meeting,
    is_meeting_move,
    is_absence,
    is_habit,
    is_hypothetical,
    is_quoted,
    is_embedded,
    lacks_required_deadline,
    is_weak,
    is_prediction,
    is_rescheduling,
    is_past,
    is_negated,
    is_statement,
)
