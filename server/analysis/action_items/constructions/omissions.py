"""Constructions that report undone work. It becomes a task once someone takes it."""

from analysis.action_items.constructions.types import Construction, SpeechAct, VerbForm
from analysis.action_items.vocabulary import compile_pattern


def define_unfinished_work() -> Construction:
    """Example: "Nobody has booked the room. I'll do it"."""
    pattern = """(has | have) (you | we | <someone> | NAME+) | (i | we | ^ <opener>*) <padding>* have not (yet | even)?
        | (nobody | no one) (has | 's)"""
    return Construction(SpeechAct.OMISSION, compile_pattern(pattern), VerbForm.PARTICIPLE, is_tentative=True)


def define_neglected_object() -> Construction:
    """Example: "The generator hasn't been tested. I'll do it"."""
    pattern = "still? (has | have | 's | is) (not | never) (yet | even)? been"
    return Construction(SpeechAct.OMISSION, compile_pattern(pattern), VerbForm.PASSIVE, is_tentative=True)


def define_forgotten_work() -> Construction:
    """Example: "I forgot to book the room. I'll do it"."""
    pattern = """did (you | we | <someone> | NAME+) ever? (manage to | get a chance to)?
        | (forgot | forgotten | keep forgetting | neglected | meant | meaning | (was | were) (supposed | going)
        | not had (time | a chance) | yet) to"""
    return Construction(SpeechAct.OMISSION, compile_pattern(pattern), is_tentative=True)


def define_postponed_work() -> Construction:
    """Example: "I never got round to booking the room. I'll do it"."""
    pattern = "(never | not) (got | gotten | get) (round | around) to | (keep | been) putting off"
    return Construction(SpeechAct.OMISSION, compile_pattern(pattern), VerbForm.GERUND, is_tentative=True)


def define_status_question() -> Construction:
    """Example: "Have the licences been renewed? I'll do it"."""
    pattern = "has | have"
    return Construction(SpeechAct.OMISSION, compile_pattern(pattern), VerbForm.PASSIVE_CLAUSE, is_tentative=True)


def define_wished_work() -> Construction:
    """Example: "It would be good if someone checked the gutters. I'll do it"."""
    pattern = "(be (good | great | helpful | nice | useful) if | it is (about | high)? time) (we | <someone>)"
    return Construction(SpeechAct.OMISSION, compile_pattern(pattern), VerbForm.PARTICIPLE, is_tentative=True)


def define_open_proposal() -> Construction:
    """Example: "Should we order more chairs? I'll do it"."""
    pattern = "(should | shall) we | do we (need | have | want) to | we could"
    return Construction(SpeechAct.OMISSION, compile_pattern(pattern), is_tentative=True)


DEFINITIONS = (
    define_unfinished_work,
    define_neglected_object,
    define_forgotten_work,
    define_postponed_work,
    define_status_question,
    define_wished_work,
    define_open_proposal,
)
