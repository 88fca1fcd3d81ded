"""Constructions that state the work or its result rather than who does it."""

from analysis.action_items.constructions.fragments import AFFILIATION, FUTURE, OBLIGATION, WANT
from analysis.action_items.constructions.types import Construction, SpeechAct, VerbForm
from analysis.action_items.vocabulary import compile_pattern


def define_shared_need() -> Construction:
    """Example: "We need to raise the threshold"."""
    pattern = f"""(we | <someone> {AFFILIATION}?) (do | will | (are | is | 's) going to)? <padding>* {OBLIGATION}
        | we have got? (until | till)? DATE+ to
        | it is (essential | vital | critical | crucial | imperative | urgent) that? we"""
    return Construction(SpeechAct.NEED, compile_pattern(pattern))


def define_proposal() -> Construction:
    """Example: "We should update the price list this week"."""
    pattern = """(we | <someone>) <padding>* (should | ought to) | (can | could) we
        | (next step | action | action item | plan | priority | (that is | thing) left) is to | we must not forget to"""
    return Construction(SpeechAct.NEED, compile_pattern(pattern), is_tentative=True)


def define_shared_plan() -> Construction:
    """Example: "We'll ship the replacement on Monday"."""
    pattern = f"(?P<subject> we | they) <padding>* {FUTURE} | let us"
    return Construction(SpeechAct.PLAN, compile_pattern(pattern), is_tentative=True)


def define_remaining_work() -> Construction:
    """Example: "There's still the gate to fix by Friday"."""
    pattern = "(there (is | are) | we still? have got?) (still | also | just)? (?= the)"
    return Construction(SpeechAct.NEED, compile_pattern(pattern), VerbForm.DELAYED_INFINITIVE, is_tentative=True)


def define_passive_need() -> Construction:
    """Example: "The register has to be audited"."""
    pattern = f"""(will | is going to)? <padding>* (({OBLIGATION} | (has | have) yet to | (remains | remain) to)
        <padding>* (be | get) | needs | need | wants | could do with)"""
    return Construction(SpeechAct.NEED, compile_pattern(pattern), VerbForm.PASSIVE)


def define_needed_treatment() -> Construction:
    """Example: "The extractor could do with a clean"."""
    pattern = """(needs | need | could (do with | use) | (is | are | 's) (due | overdue) for?) (a | an)
        (good | proper | quick | thorough)? (?= <treatment_verb>
        ($ | DATE | <particle> | <tail> | <clause_break> | before))"""
    return Construction(SpeechAct.NEED, compile_pattern(pattern), VerbForm.ACTION_NOUN, is_tentative=True)


def define_outgoing_object() -> Construction:
    """Example: "The newsletter has to go out by Friday"."""
    pattern = f"<padding>* {OBLIGATION} (?= go (out | in | off | back | to))"
    return Construction(SpeechAct.NEED, compile_pattern(pattern), VerbForm.PASSIVE, implied_verb="send")


def define_scheduled_dispatch() -> Construction:
    """Example: "The draft goes to the lawyer by Friday"."""
    pattern = "(will | is going to)? (?= (go | goes) (out | off)? (to | from (?P<subject> me)))"
    return Construction(
        SpeechAct.NEED,
        compile_pattern(pattern),
        VerbForm.PASSIVE,
        is_tentative=True,
        needs_deadline=True,
        implied_verb="send",
    )


def define_passive_future() -> Construction:
    """Example: "The invoice will be sent tomorrow"."""
    pattern = f"""({FUTURE} <padding>* (be | get) | (is | are | 's) (being | getting))
        (?= <delivery_participle> | _ <particle>? by (NAME | <team>))"""
    return Construction(
        SpeechAct.NEED, compile_pattern(pattern), VerbForm.PASSIVE, is_tentative=True, needs_deadline=True
    )


def define_passive_plan() -> Construction:
    """Example: "The minutes are to be circulated by Friday"."""
    pattern = "(should | (is | are)? to) be"
    return Construction(SpeechAct.PLAN, compile_pattern(pattern), VerbForm.PASSIVE, is_tentative=True)


def define_requested_result() -> Construction:
    """Example: "Gurpreet, I need the locations marked by Thursday"."""
    pattern = f"i {WANT} | (can | could) i (have | get)"
    return Construction(SpeechAct.REQUEST, compile_pattern(pattern), VerbForm.RESULT)


def define_needed_result() -> Construction:
    """Example: "We need the gutters cleared"."""
    pattern = f"we {WANT}"
    return Construction(SpeechAct.NEED, compile_pattern(pattern), VerbForm.RESULT)


def define_dated_work() -> Construction:
    """Example: "Pays all to issue the letters by Friday", whose subject was misheard."""
    return Construction(SpeechAct.NEED, compile_pattern(""), is_tentative=True)


def define_demanded_result() -> Construction:
    """Example: "Head office wants the accounts closed by Friday"."""
    pattern = (
        "(<team> | <role_noun> | NAME | he | she | they) (wants | want | needs | need | expects | expect | would like)"
    )
    return Construction(
        SpeechAct.NEED, compile_pattern(pattern), VerbForm.RESULT, is_tentative=True, needs_deadline=True
    )


DEFINITIONS = (
    define_shared_need,
    define_proposal,
    define_shared_plan,
    define_remaining_work,
    define_passive_need,
    define_needed_treatment,
    define_outgoing_object,
    define_scheduled_dispatch,
    define_passive_future,
    define_passive_plan,
    define_requested_result,
    define_needed_result,
    define_demanded_result,
)
