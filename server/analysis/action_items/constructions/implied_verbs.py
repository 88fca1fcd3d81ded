"""Constructions that name only the task's object, and imply its verb."""

from analysis.action_items.constructions.fragments import FUTURE, PEOPLE, TEAM, WANT
from analysis.action_items.constructions.types import Construction, SpeechAct, VerbForm
from analysis.action_items.vocabulary import compile_pattern


def define_requested_object() -> Construction:
    """Example: "Ana, I'll need the figures by Friday"."""
    pattern = f"""i {WANT} (from you is)? | (can | could) i (have | get)
        | any chance of (?= _{{1,3}} <document_noun> DATE)
        | would be (good | great | helpful | useful) to (have | get) (?= the _{{1,4}} DATE)
        | we {WANT} (?= _{{1,8}} from (you | NAME | <everyone>))"""
    return Construction(
        SpeechAct.REQUEST, compile_pattern(pattern), VerbForm.ABSENT, is_tentative=True, implied_verb="send"
    )


def define_owed_object() -> Construction:
    """Example: "I owe the school a quote by Friday"."""
    pattern = """(?P<subject> i) <padding>* owe | (you (will | shall | should) (have | get | receive)
        | (^ | you can) expect) (?= _{1,8} DATE) | (gets | get | getting | receiving
        | will (have | get | receive | see) | (look | watch) out? for) (?= _{1,6} from me DATE)"""
    return Construction(
        SpeechAct.COMMITMENT, compile_pattern(pattern), VerbForm.ABSENT, is_tentative=True, implied_verb="send"
    )


def define_promised_delivery() -> Construction:
    """Example: "The report will be with you by Friday"."""
    pattern = """(will | should) <padding>* (be with (?= you | them) | be (on | in) your (?= desk | inbox | hands)
        | be in the (?= mail | post) | reach (?= you | them)) | (is | are | 's) coming your (?= way)"""
    return Construction(
        SpeechAct.COMMITMENT,
        compile_pattern(pattern),
        VerbForm.PASSIVE,
        is_tentative=True,
        needs_deadline=True,
        implied_verb="send",
    )


def define_third_party_debt() -> Construction:
    """Example: "Ana owes me the report by Friday"."""
    pattern = f"""(?P<subject> {PEOPLE} | <team> | you) (<padding>* (owes | owe) (me | us)
        | (has | have | 's) promised (me | us)?)"""
    return Construction(
        SpeechAct.ASSIGNMENT,
        compile_pattern(pattern),
        VerbForm.ABSENT,
        is_tentative=True,
        needs_deadline=True,
        implied_verb="send",
    )


def define_promised_completion() -> Construction:
    """Example: "I'll be done with the report by Friday"."""
    pattern = "(?P<subject> i) (will | should) <padding>* be (done | finished | through) with"
    return Construction(
        SpeechAct.COMMITMENT,
        compile_pattern(pattern),
        VerbForm.ABSENT,
        is_tentative=True,
        needs_deadline=True,
        implied_verb="finish",
    )


def define_promised_start() -> Construction:
    """Example: "I'll get cracking on the report tomorrow"."""
    pattern = f"""(?P<subject> i) {FUTURE} <padding>* (get (cracking | going | moving | the ball rolling) (on | with)
        | (crack | get | press) on with | get stuck into)"""
    return Construction(
        SpeechAct.COMMITMENT, compile_pattern(pattern), VerbForm.ABSENT, is_tentative=True, implied_verb="start"
    )


def define_promised_contact() -> Construction:
    """Example: "I'll be on to the bank about the loan tomorrow"."""
    pattern = f"(?P<subject> i) {FUTURE} <padding>* (be (on to | onto | in (touch | contact) with) | get after)"
    return Construction(SpeechAct.COMMITMENT, compile_pattern(pattern), VerbForm.ABSENT, implied_verb="contact")


def define_shared_debt() -> Construction:
    """Example: "We owe the client a proposal by Friday"."""
    pattern = "we <padding>* owe"
    return Construction(
        SpeechAct.NEED, compile_pattern(pattern), VerbForm.ABSENT, is_tentative=True, implied_verb="send"
    )


def define_responsibility() -> Construction:
    """Example: "Ana is in charge of the raffle prizes"."""
    pattern = f"""(?P<subject> i | you | {TEAM} | {PEOPLE}) (am | is | are | 's | will be)
        <in_charge>"""
    return Construction(SpeechAct.ASSIGNMENT, compile_pattern(pattern), VerbForm.ABSENT, implied_verb="handle")


def define_claimed_object() -> Construction:
    """Example: "Leave the raffle prizes with me"."""
    pattern = "leave (?= _{1,6} (with | to) (?P<subject> me))"
    return Construction(SpeechAct.COMMITMENT, compile_pattern(pattern), VerbForm.ABSENT, implied_verb="handle")


def define_entrusted_object() -> Construction:
    """Example: "Tom, can I leave the catering with you?"."""
    pattern = "((can | could | may) i | i will) leave (?= _{1,6} (with | to) you)"
    return Construction(SpeechAct.REQUEST, compile_pattern(pattern), VerbForm.ABSENT, implied_verb="handle")


def define_allotted_object() -> Construction:
    """Example: "Let's give the glossary to Ana"."""
    pattern = f"""(let us (give | hand | assign | leave) | (i | we) (will | am | are)
        (assign | assigning | delegate | delegating)) (?= _{{1,5}} (to | with) (?P<subject> {PEOPLE}))"""
    return Construction(SpeechAct.ASSIGNMENT, compile_pattern(pattern), VerbForm.ABSENT, implied_verb="handle")


def define_expected_object() -> Construction:
    """Example: "Tom, can I count on you for the catering?"."""
    pattern = "(count | counting | rely | relying) on (?P<subject> you) for"
    return Construction(SpeechAct.REQUEST, compile_pattern(pattern), VerbForm.ABSENT, implied_verb="handle")


def define_adopted_object() -> Construction:
    """Example: "Ana has taken on the newsletter, by Friday"."""
    pattern = f"""(?P<subject> i | you | {TEAM} | {PEOPLE})
        ((has | have | 's) <padding>* (taken on | (volunteered | signed up) for) | (am | are) on (?= it | that)
        | will put my hand up for)"""
    return Construction(
        SpeechAct.ASSIGNMENT, compile_pattern(pattern), VerbForm.ABSENT, is_tentative=True, implied_verb="handle"
    )


def define_sign_up() -> Construction:
    """Example: "Put me down for the raffle prizes"."""
    pattern = f"(put | putting) (?P<subject> me | you | {PEOPLE}) (down for | in charge of)"
    return Construction(SpeechAct.ASSIGNMENT, compile_pattern(pattern), VerbForm.ABSENT, implied_verb="handle")


def define_owned_object() -> Construction:
    """Example: "The raffle prizes are on me, by Friday"."""
    pattern = "(is | 's | are) (on | down to | all)? (?= (?P<subject> me | you | mine | yours))"
    return Construction(
        SpeechAct.ASSIGNMENT, compile_pattern(pattern), VerbForm.PASSIVE, is_tentative=True, implied_verb="handle"
    )


def define_owned_duty() -> Construction:
    """Example: "The venue is my job for tomorrow"."""
    pattern = "(is | 's | are | will be) (?P<subject> my | your | NAME+) 's? (?= <duty_noun>)"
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
    define_promised_delivery,
    define_third_party_debt,
    define_promised_completion,
    define_promised_start,
    define_promised_contact,
    define_shared_debt,
    define_responsibility,
    define_claimed_object,
    define_entrusted_object,
    define_allotted_object,
    define_expected_object,
    define_adopted_object,
    define_sign_up,
    define_owned_object,
    define_owned_duty,
    define_needed_object,
)
