"""Clipped constructions that state a task only in a passage where work is being handed out."""

from analysis.action_items.constructions.fragments import PEOPLE, TEAM, TEAM_PAIR
from analysis.action_items.constructions.types import Construction, SpeechAct, VerbForm
from analysis.action_items.vocabulary import compile_pattern

SUBJECT = f"(?P<subject> {TEAM_PAIR} | {TEAM} | {PEOPLE} | you two? | i)"
AUXILIARIES = "(<finite_auxiliary> | <padding> | going | supposed | get | be | to | together)*"


def define_clipped_assignment() -> Construction:
    """Example: "Supposed to work on the interface"."""
    pattern = f"({SUBJECT} | ^ <opener>* | to | and | we) {AUXILIARIES} (?= <assignment_verb>)"
    return Construction(SpeechAct.ASSIGNMENT, compile_pattern(pattern), is_tentative=True)


def define_clipped_activity() -> Construction:
    """Example: "Marketing gonna be thinking about the trends"."""
    pattern = f"{SUBJECT} {AUXILIARIES} (be | is | are) <padding>* | be | keep | ^ and"
    return Construction(SpeechAct.ASSIGNMENT, compile_pattern(pattern), VerbForm.GERUND, is_tentative=True)


def define_allotted_subject() -> Construction:
    """Example: "And for Ana, the user requirements"."""
    pattern = f"(for | and | ^ <opener>*) {SUBJECT} (it is | gets | get | have | has)? (?= the)"
    return Construction(
        SpeechAct.ASSIGNMENT, compile_pattern(pattern), VerbForm.ABSENT, is_tentative=True, implied_verb="handle"
    )


DEFINITIONS = (define_clipped_assignment, define_clipped_activity, define_allotted_subject)
