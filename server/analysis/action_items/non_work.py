"""Recognises candidates whose verb phrase is no work: states, idioms, moves inside the meeting and absences."""

from analysis.action_items.candidates import Candidate
from analysis.action_items.constructions import SpeechAct
from analysis.action_items.constructions.fragments import TEAM
from analysis.action_items.due_dates import find_own_deadline
from analysis.action_items.vocabulary import compile_pattern

NON_TASK_VERB = compile_pattern("(?! <task_phrase> | let _{1,2} know | go back to the <role_noun>) <non_task_verb>")
NON_TASK_PHRASE = compile_pattern(
    """(?! take care of | sit down with) <non_task_phrase> | (tell | see what) $ | give (me | us) $
    | give (me | us) _{1,3} (day | days | week | weeks) | give you a _? (job | task | mission)
    | _ (something | anything) else | _ (everything | nothing) $
    | (give | send) _{1,2} (my | our) (best | love | regards)
    | (grab | get | take | find | pull up) (yourself | yourselves)? a _? (chair | seat | plate | cup | drink)
    | _ (it | this | that) (a bit | a little)? (closer | bigger | smaller | louder)"""
)
RESCHEDULING = compile_pattern(
    "(push | move | bring | change | bump) (it | that | this | the (deadline | date)) _? to DATE"
)
MEETING_TIME = compile_pattern("(?! (for | in) a second (?! <opener> | <subject_pronoun> | $)) <meeting_time>")
WAIT_REQUEST = compile_pattern(
    """(bear with me | (hang | hold) on i will just | (one | just a | give me a) (moment | second | sec | minute))
    _{0,4} $ | let me (just | quickly) $"""
)
MEETING_MOVE = compile_pattern("<meeting_move>")
OTHER_PARTY = compile_pattern(f"(to | with) ({TEAM} | NAME)")
MEETING_DAY = compile_pattern("(for? today | this (morning | afternoon) | right now) $")
ABSENCE = compile_pattern(
    """take (the | a | some)? _? off $ | take (a | some | annual)? (leave | holiday | vacation)
    | (pick up | collect | get | fetch | drop off) (my | the) (kids | son | daughter | children)
    | catch (a | my | the) (train | bus | flight | plane)
    | (run | drop | drop off | jump | head | shoot | fly | hop off) $
    | (fly | travel | head | go | drive) <particle>? to (NAME | the? _ $)"""
)


def is_state_or_idiom(candidate: Candidate) -> bool:
    """Example: "I'll be honest", "Ana will love that", "let me share my screen"."""
    return bool(NON_TASK_VERB.match(candidate.symbols) or NON_TASK_PHRASE.match(candidate.symbols))


def is_inside_meeting(candidate: Candidate) -> bool:
    """Example: "I'll cover the budget in a minute", "Bear with me, I'll run a test"."""
    utterance = candidate.utterance
    is_awaited = not utterance.deadlines and WAIT_REQUEST.search(utterance.symbols[: candidate.verb_index])
    return bool(is_awaited or MEETING_TIME.search(candidate.get_clause_words()))


def is_meeting_move(candidate: Candidate) -> bool:
    """Example: "I'll walk you through the plan", "Today I'll explain the budget"."""
    if not MEETING_MOVE.match(candidate.symbols):
        return False
    deadline = find_own_deadline(candidate, [candidate])
    if not deadline or not deadline.due_date or candidate.act is SpeechAct.PLAN:
        return True
    is_same_day = MEETING_DAY.match([token.word for token in deadline.tokens]) is not None
    return is_same_day and not OTHER_PARTY.search(candidate.symbols)


def is_absence(candidate: Candidate) -> bool:
    """Example: "I'm taking Friday off", "I have to run", "I'm seeing the dentist on Friday"."""
    is_appointment = candidate.construction.name == "own_activity" and candidate.verb in {
        "see",
        "meet",
        "attend",
        "have",
    }
    return is_appointment or ABSENCE.match(candidate.symbols) is not None


def is_rescheduling(candidate: Candidate) -> bool:
    """Example: "Let's push that to Monday", which changes a deadline."""
    return RESCHEDULING.match(candidate.utterance.symbols, candidate.verb_index) is not None
