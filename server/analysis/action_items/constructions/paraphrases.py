"""Open-ended constructions for the idioms that no other lists. Each needs a deadline or a clear acceptance."""

from analysis.action_items.constructions.types import Construction, SpeechAct, VerbForm
from analysis.action_items.vocabulary import compile_pattern

LINK = """((?! <non_intent_marker> | <subject_pronoun> | <clause_break> | you | NAME | and
    | (it | that | this | there) <finite_auxiliary>) _)"""


def define_paraphrased_request() -> Construction:
    """Example: "Do you have the stomach to clean the drains by Friday?"."""
    pattern = f"(?P<subject> you) {LINK}{{1,7}}? to (?= <work_verb>)"
    return Construction(SpeechAct.REQUEST, compile_pattern(pattern), is_tentative=True)


def define_paraphrased_activity_request() -> Construction:
    """Example: "Do you take charge of calling the caterer tomorrow?"."""
    pattern = f"(?P<subject> you) {LINK}{{1,4}}? (of | on | about | to | with)"
    return Construction(SpeechAct.REQUEST, compile_pattern(pattern), VerbForm.GERUND, is_tentative=True)


def define_paraphrased_commitment() -> Construction:
    """Example: "I'm away up there this afternoon to chase the invoice"."""
    pattern = f"(?P<subject> i) {LINK}{{1,7}}? to (?= <work_verb>)"
    return Construction(SpeechAct.COMMITMENT, compile_pattern(pattern), is_tentative=True, needs_deadline=True)


def define_paraphrased_activity() -> Construction:
    """Example: "I'm dead set on cleaning filters on Friday"."""
    pattern = f"(?P<subject> i) {LINK}{{1,6}}? (of | on | for | to | with)"
    return Construction(
        SpeechAct.COMMITMENT, compile_pattern(pattern), VerbForm.GERUND, is_tentative=True, needs_deadline=True
    )


DEFINITIONS = (
    define_paraphrased_request,
    define_paraphrased_activity_request,
    define_paraphrased_commitment,
    define_paraphrased_activity,
)
