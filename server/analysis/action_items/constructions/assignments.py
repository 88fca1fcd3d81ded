"""Constructions that give a task to a third party."""

from analysis.action_items.constructions.fragments import (
    BE,
    DESCRIBED_PARTY,
    FUTURE,
    OBLIGATION,
    PEOPLE,
    REPORTED,
    TEAM,
    THIRD_PARTY,
    THIRD_PARTY_OR_THEY,
)
from analysis.action_items.constructions.types import Construction, SpeechAct, VerbForm
from analysis.action_items.vocabulary import compile_pattern


def define_minutes_style() -> Construction:
    """Example: "Ana to send the report by Friday"."""
    pattern = f"""(action (item | point)? (for | on)? | that is)?
        (?P<subject> {TEAM} | {PEOPLE} | <everyone> | all | me | myself) to"""
    return Construction(SpeechAct.ASSIGNMENT, compile_pattern(pattern), is_clause_initial=True)


def define_action_label() -> Construction:
    """Example: "Action for Imran and Joyce, trace the leak"."""
    pattern = f"""(action | task | to-do | one | job) (item | point)? (for | on | to)?
        (?P<subject> {TEAM} | {PEOPLE} | <everyone> | all | me | myself) is? to?"""
    return Construction(SpeechAct.ASSIGNMENT, compile_pattern(pattern))


def define_third_party_future() -> Construction:
    """Example: "Legal is going to check the terms"."""
    pattern = f"""{THIRD_PARTY} <padding>* ({FUTURE} | {OBLIGATION} | (plans | going) to
        | (is | are | 's) (coming <particle>? | in)? DATE* to)"""
    return Construction(SpeechAct.ASSIGNMENT, compile_pattern(pattern))


def define_third_party_promise() -> Construction:
    """Example: "Desmond has offered to write the letters"."""
    pattern = f"""{THIRD_PARTY_OR_THEY} (has | have | 's | is)? (already | kindly)?
        ((agreed | offered | promised | volunteered | committed | undertook | undertaken) to
        | {REPORTED}
        (will | would | can | (is | are)? going to?))"""
    return Construction(SpeechAct.ASSIGNMENT, compile_pattern(pattern))


def define_reported_agreement() -> Construction:
    """Example: "We agreed that Ana would draft the policy"."""
    pattern = f"""(agreed | decided | resolved) that? (?P<subject> i | {TEAM} | {PEOPLE})
        (would | should | (is | are) to | (?= <work_verb> (the | a | an | to)))"""
    return Construction(SpeechAct.ASSIGNMENT, compile_pattern(pattern))


def define_appointment() -> Construction:
    """Example: "The clerk is directed to publish the notice"."""
    pattern = f"""{THIRD_PARTY_OR_THEY} ((is | are | 's | was | (has | have | 's) been) <padding>* <appointed> to
        | (is | are) to
        | 's (job | task | action) is to)"""
    return Construction(SpeechAct.ASSIGNMENT, compile_pattern(pattern))


def define_allotted_duty() -> Construction:
    """Example: "It's up to Ana to book the venue"."""
    pattern = f"""(it | that) ((is | will be) (on | up to | down to | for) | falls to)
        (?P<subject> me | you | {TEAM} | {PEOPLE}) to"""
    return Construction(SpeechAct.ASSIGNMENT, compile_pattern(pattern))


def define_delegation() -> Construction:
    """Example: "I've asked Desmond to write the letters"."""
    pattern = f"""((i | we) (have? (asked | told) | need | want | would like)
        | (let us | can we | we will) (have | get | ask) | i will have | ^ <opener>* have)
        (?P<subject> {TEAM} | {PEOPLE}) to?"""
    return Construction(SpeechAct.ASSIGNMENT, compile_pattern(pattern))


def define_described_party() -> Construction:
    """Example: "The glaziers will fit the window on Tuesday"."""
    pattern = f"(?P<subject> {DESCRIBED_PARTY}) ({FUTURE} | (is | are | 's) (coming <particle>? | in)? DATE* to)"
    return Construction(SpeechAct.ASSIGNMENT, compile_pattern(pattern), is_tentative=True)


def define_third_party_option() -> Construction:
    """Example: "Desmond can write the letters tomorrow"."""
    pattern = f"{THIRD_PARTY} (can | could | should)"
    return Construction(SpeechAct.ASSIGNMENT, compile_pattern(pattern), is_tentative=True)


def define_third_party_question() -> Construction:
    """Example: "Can Legal check the terms by Friday?"."""
    pattern = f"(can | could | let) (?P<subject> {TEAM} | {PEOPLE} | he | she) (?! know | have)"
    return Construction(SpeechAct.ASSIGNMENT, compile_pattern(pattern), is_tentative=True)


def define_third_party_future_activity() -> Construction:
    """Example: "Ana will be drafting the agenda"."""
    pattern = f"{THIRD_PARTY} ({FUTURE} | {BE} <appointed> to) <padding>* be"
    return Construction(SpeechAct.ASSIGNMENT, compile_pattern(pattern), VerbForm.GERUND)


def define_third_party_activity() -> Construction:
    """Example: "Ana's writing the announcement by Friday"."""
    pattern = f"""(?P<subject> {TEAM} | {PEOPLE} | {DESCRIBED_PARTY} | <everyone> | he | she | they)
        ((has | have)? {REPORTED} (is | are)? | is | are | 's)"""
    return Construction(SpeechAct.ASSIGNMENT, compile_pattern(pattern), VerbForm.GERUND, is_tentative=True)


def define_third_party_present() -> Construction:
    """Example: "Ana sends the report on Friday"."""
    pattern = f"(?P<subject> {PEOPLE} | <team> | <everyone>) (?! _ (DATE | $))"
    return Construction(
        SpeechAct.ASSIGNMENT, compile_pattern(pattern), VerbForm.PRESENT, is_tentative=True, is_clause_initial=True
    )


def define_joint_present() -> Construction:
    """Example: "Ana and Tom replace the motor on Friday"."""
    pattern = "(?P<subject> (me | NAME+) and (NAME+ | i))"
    return Construction(
        SpeechAct.ASSIGNMENT, compile_pattern(pattern), is_tentative=True, is_clause_initial=True, needs_deadline=True
    )


def define_responsibility_for_activity() -> Construction:
    """Example: "Ana is in charge of booking the venue"."""
    pattern = f"(?P<subject> i | you | {TEAM} | {PEOPLE}) (am | is | are | 's | will be) <in_charge>"
    return Construction(SpeechAct.ASSIGNMENT, compile_pattern(pattern), VerbForm.GERUND)


def define_named_dated_work() -> Construction:
    """Example: "I've roped Ana into painting the fence by Friday", whatever words link the name and the verb."""
    pattern = f"(?P<subject> {PEOPLE}) (((?! <subject_pronoun> | you | NAME) _){{0,4}} (to | into))? $"
    return Construction(SpeechAct.ASSIGNMENT, compile_pattern(pattern), is_tentative=True)


DEFINITIONS = (
    define_minutes_style,
    define_action_label,
    define_third_party_future,
    define_third_party_promise,
    define_reported_agreement,
    define_appointment,
    define_allotted_duty,
    define_delegation,
    define_described_party,
    define_third_party_option,
    define_third_party_question,
    define_third_party_future_activity,
    define_third_party_activity,
    define_third_party_present,
    define_joint_present,
    define_responsibility_for_activity,
)
