"""Constructions that name only the task's object, and imply its verb."""

from analysis.action_items.constructions.fragments import PEOPLE, TEAM, WANT
from analysis.action_items.constructions.types import Construction, SpeechAct, VerbForm
from analysis.action_items.vocabulary import compile_pattern


def define_requested_object() -> Construction:
    """Example: "Ana, I'll need the figures by Friday"."""
    pattern = f"""i {WANT} (from you is)? | (can | could) i (have | get)
        | we {WANT} (?= _{{1,8}} from (you | NAME | <everyone>))"""
    return Construction(
        SpeechAct.REQUEST, compile_pattern(pattern), VerbForm.ABSENT, is_tentative=True, implied_verb="send"
    )


def define_owed_object() -> Construction:
    """Example: "I owe the school a quote by Friday"."""
    pattern = (
        "(?P<subject> i) <padding>* owe | (you will (have | get | receive) | (^ | you can) expect) (?= _{1,8} DATE)"
    )
    return Construction(
        SpeechAct.COMMITMENT, compile_pattern(pattern), VerbForm.ABSENT, is_tentative=True, implied_verb="send"
    )


def define_shared_debt() -> Construction:
    """Example: "We owe the client a proposal by Friday"."""
    pattern = "we <padding>* owe"
    return Construction(
        SpeechAct.NEED, compile_pattern(pattern), VerbForm.ABSENT, is_tentative=True, implied_verb="send"
    )


def define_responsibility() -> Construction:
    """Example: "Ana is in charge of the raffle prizes"."""
    pattern = f"""(?P<subject> i | you | {TEAM} | {PEOPLE}) (am | is | are | 's | will be)
        (in charge of | responsible for | down for)"""
    return Construction(SpeechAct.ASSIGNMENT, compile_pattern(pattern), VerbForm.ABSENT, implied_verb="handle")


def define_claimed_object() -> Construction:
    """Example: "Leave the raffle prizes with me"."""
    pattern = "leave (?= _{1,6} (with | to) (?P<subject> me))"
    return Construction(SpeechAct.COMMITMENT, compile_pattern(pattern), VerbForm.ABSENT, implied_verb="handle")


def define_entrusted_object() -> Construction:
    """Example: "Tom, can I leave the catering with you?"."""
    pattern = "((can | could | may) i | i will) leave (?= _{1,6} (with | to) you)"
    return Construction(SpeechAct.REQUEST, compile_pattern(pattern), VerbForm.ABSENT, implied_verb="handle")


def define_sign_up() -> Construction:
    """Example: "Put me down for the raffle prizes"."""
    pattern = f"put (?P<subject> me | you | {PEOPLE}) down for"
    return Construction(SpeechAct.ASSIGNMENT, compile_pattern(pattern), VerbForm.ABSENT, implied_verb="handle")


def define_owned_object() -> Construction:
    """Example: "The raffle prizes are on me, by Friday"."""
    pattern = "(is | 's | are) (on | down to)? (?= (?P<subject> me | you | mine | yours))"
    return Construction(
        SpeechAct.ASSIGNMENT, compile_pattern(pattern), VerbForm.PASSIVE, is_tentative=True, implied_verb="handle"
    )


def define_needed_object() -> Construction:
    """Example: "We're low on toner. I'll do it"."""
    pattern = f"we {WANT} | we are <padding>* (nearly | almost | running)? (out of | low on | short of | short on)"
    return Construction(
        SpeechAct.OMISSION, compile_pattern(pattern), VerbForm.ABSENT, is_tentative=True, implied_verb="get"
    )


DEFINITIONS = (
    define_requested_object,
    define_owed_object,
    define_shared_debt,
    define_responsibility,
    define_claimed_object,
    define_entrusted_object,
    define_sign_up,
    define_owned_object,
    define_needed_object,
)
