"""Constructions with which the speaker takes or offers to take a task."""

from analysis.action_items.constructions.fragments import FUTURE, OBLIGATION
from analysis.action_items.constructions.types import Construction, SpeechAct, VerbForm
from analysis.action_items.vocabulary import compile_pattern


def define_future_perfect() -> Construction:
    """Example: "By Friday I'll have updated the tracker"."""
    pattern = "(?P<subject> i) will have"
    return Construction(
        SpeechAct.COMMITMENT, compile_pattern(pattern), VerbForm.PARTICIPLE, is_tentative=True, needs_deadline=True
    )


def define_commitment() -> Construction:
    """Example: "I'll send the report"."""
    pattern = f"""(?P<subject> i) <padding>* ({FUTURE} | (promise | volunteer | commit | agree) to
        | (am about | going) to) (do is (i will)? | take (an | the) action to)?
        | ^ <opener>* imma | (muggins here? | yours truly) (will | can) | (that | which) leaves me to
        | ((count | rely | depend | bank) on | trust | leave it (to | with)) me to"""
    return Construction(SpeechAct.COMMITMENT, compile_pattern(pattern))


def define_assured_result() -> Construction:
    """Example: "I'll see that the deposit is mailed by Friday"."""
    pattern = f"(?P<subject> i) {FUTURE} <padding>* see (to it)? that?"
    return Construction(SpeechAct.COMMITMENT, compile_pattern(pattern), VerbForm.PASSIVE_CLAUSE)


def define_errand() -> Construction:
    """Example: "I'm going into town tomorrow to buy the paint"."""
    pattern = """(?P<subject> i) (am? (going | heading | driving | popping | nipping | running | coming | off)
        | will (go | head | pop | nip | come | be)) (?= <particle> | to | into | by) (?! away | to <work_verb>)
        ((?! and | <subject_pronoun>) _){1,7}? to (?! see) (?= <frequent_task_verb>)"""
    return Construction(SpeechAct.COMMITMENT, compile_pattern(pattern), is_tentative=True)


def define_reserved_time() -> Construction:
    """Example: "I've set aside Friday to write the report"."""
    pattern = """(?P<subject> i) (have | will | am) ((set | setting | put | putting) aside
        | (block | blocked | blocking) (out | off)? | (pencil | pencilled | penciled) in | earmarked | use | using)
        DATE+ to"""
    return Construction(SpeechAct.COMMITMENT, compile_pattern(pattern))


def define_own_duty() -> Construction:
    """Example: "I need to organise a pest inspection"."""
    pattern = f"""(?P<subject> i) do? <padding>* {OBLIGATION} | (remind me | do not let me forget | make a note) to
        | (note | reminder) to (self | myself) to? | my (<duty_noun> | next step | plan | priority | mission) item?
        for? DATE* is to | left for me (to do)? is to | (on | top of) my (list | to-do list) for? DATE* is? to
        | i have? made a note to | (my | ^) plan for? DATE+ is to
        | i (get | am (stuck having | on the hook)) to (?= <frequent_task_verb>) | i have got? (until | till)? DATE+ to
        | (first | next) (job | thing | task) DATE* is to | it is my (job | turn) to | i? must not forget to"""
    return Construction(SpeechAct.COMMITMENT, compile_pattern(pattern))


def define_commitment_without_subject() -> Construction:
    """Example: "Also need to order more gloves"."""
    pattern = "^ ((?! no need) <opener>)* <padding>* (need to | got to | have to | must | going to | will | better)"
    return Construction(SpeechAct.COMMITMENT, compile_pattern(pattern))


def define_own_future_activity() -> Construction:
    """Example: "I'll be sending the invitations"."""
    pattern = f"""(?P<subject> i) ({FUTURE} <padding>* (be | spend DATE+) | am spending DATE+
        | (plan | intend | figure) on) | (on | top of) my list for? DATE* is"""
    return Construction(SpeechAct.COMMITMENT, compile_pattern(pattern), VerbForm.GERUND)


def define_willingness() -> Construction:
    """Example: "I don't mind collecting the forms"."""
    pattern = "(?P<subject> i) ((do | would) not mind | am (up for | fine | okay) with?)"
    return Construction(SpeechAct.COMMITMENT, compile_pattern(pattern), VerbForm.GERUND)


def define_own_backlog() -> Construction:
    """Example: "I've still got the care plans to review by Friday"."""
    pattern = "(?P<subject> i) still? have still? got? (?! (a | half a | a good) mind)"
    return Construction(SpeechAct.COMMITMENT, compile_pattern(pattern), VerbForm.DELAYED_INFINITIVE, is_tentative=True)


def define_own_activity() -> Construction:
    """Example: "I'm sending the invitations tomorrow"."""
    pattern = "(?P<subject> i) am (planning on | the one | (sitting down | going <particle>? | coming <particle>) and)?"
    return Construction(SpeechAct.COMMITMENT, compile_pattern(pattern), VerbForm.GERUND, is_tentative=True)


def define_reported_promise() -> Construction:
    """Example: "I told her I'd send the report by Friday"."""
    pattern = """(?P<subject> i) (have? (said | promised | told) _{0,2}? i (would | will)
        | have? (promised | agreed | offered) to | am (supposed | meant | due | hoping)? to | (hope | expect) to)"""
    return Construction(SpeechAct.COMMITMENT, compile_pattern(pattern), is_tentative=True, needs_deadline=True)


def define_offer() -> Construction:
    """Example: "I can print the flyers tomorrow"."""
    pattern = """(?P<subject> i) (can | could | should | ought to
        | (am | would be) (more than)? (happy | glad | keen | prepared) to | would like to | want to
        | (may | might) as well) | ^ <opener>* (happy to | ought to | should (probably | really)) | let me (?! know)
        | allow me to | i have (a | a good) mind to | i (was thinking | thought | figured) i would | why do not i
        | how about i"""
    return Construction(SpeechAct.OFFER, compile_pattern(pattern), is_tentative=True)


def define_offer_question() -> Construction:
    """Example: "Shall I print the flyers tomorrow?"."""
    pattern = "(shall | should) (?P<subject> i) | (want | like | need) me to"
    return Construction(SpeechAct.OFFER, compile_pattern(pattern), is_tentative=True)


def define_own_present() -> Construction:
    """Example: "I send the sample tomorrow"."""
    pattern = "(?P<subject> i) (?! <padding>* (<non_task_verb> | <invariant_verb>))"
    return Construction(SpeechAct.COMMITMENT, compile_pattern(pattern), is_tentative=True, needs_deadline=True)


def define_activity_without_subject() -> Construction:
    """Example: "Sending the invitations tonight"."""
    pattern = "^ <opener>* (?= _ <particle>? (the | a | an | it | them | that | those | NAME))"
    return Construction(
        SpeechAct.COMMITMENT, compile_pattern(pattern), VerbForm.GERUND, is_tentative=True, needs_deadline=True
    )


def define_own_dated_work() -> Construction:
    """Example: "I all submitted the report by Friday", whose auxiliary was misheard."""
    pattern = "(?P<subject> i) ((?! you | NAME) _){0,3} $"
    return Construction(SpeechAct.COMMITMENT, compile_pattern(pattern), is_tentative=True)


def define_promised_result() -> Construction:
    """Example: "The report will be ready on Friday"."""
    pattern = "(will | should) <padding>* be (?= ready | done | finished)"
    return Construction(
        SpeechAct.COMMITMENT,
        compile_pattern(pattern),
        VerbForm.PASSIVE,
        is_tentative=True,
        needs_deadline=True,
        implied_verb="finish",
    )


DEFINITIONS = (
    define_future_perfect,
    define_commitment,
    define_assured_result,
    define_errand,
    define_reserved_time,
    define_own_duty,
    define_commitment_without_subject,
    define_own_future_activity,
    define_willingness,
    define_own_backlog,
    define_own_activity,
    define_reported_promise,
    define_offer,
    define_offer_question,
    define_own_present,
    define_activity_without_subject,
    define_promised_result,
)
