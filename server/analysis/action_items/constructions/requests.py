"""Constructions that ask the addressee, or anyone, to do something."""

from analysis.action_items.constructions.fragments import ADDRESSEE, FUTURE, OBLIGATION
from analysis.action_items.constructions.types import Construction, SpeechAct, VerbForm
from analysis.action_items.vocabulary import compile_pattern


def define_question_request() -> Construction:
    """Example: "Could you review the contract?"."""
    pattern = f"(can | could | would | will | might) {ADDRESSEE} (?! all? see (the | my | that | this))"
    return Construction(SpeechAct.REQUEST, compile_pattern(pattern))


def define_indirect_request() -> Construction:
    """Example: "Any chance you could review the contract?"."""
    pattern = f"""(if | any chance | something | (do you)? (think | reckon) | hoping | any way | maybe | perhaps
        | (do not)? suppose | please (tell me | say) | (wonder | wondered | wondering) whether) {ADDRESSEE}
        (could | can | would | might) (?! mind | fancy)
        | (how about | why do not | (i will | i would) ask that | i (suggest | request | recommend) that? | see that)
        you | you (could | would) not (?= _+ (could | would) you)
        | (any (way | chance) | if) your (side | end | <group_noun>) (could | can)"""
    return Construction(SpeechAct.REQUEST, compile_pattern(pattern))


def define_willingness_request() -> Construction:
    """Example: "Are you able to review the contract?"."""
    pattern = f"""(are | would | will | do) {ADDRESSEE} be? still?
        (<willing> | have time | want | like | care) to | you (are | be) the (one | person) (to | who will)"""
    return Construction(SpeechAct.REQUEST, compile_pattern(pattern))


def define_feasibility_question() -> Construction:
    """Example: "Is it possible for you to review the contract?"."""
    pattern = f"""(is | would | will) (it | that | DATE+) be? (at all)? (<feasibility> | too DATE) DATE*
        (for {ADDRESSEE})? to | (do | would | will | have) you (have | got) (a | an | any | the | some)? _?
        <spare_time> DATE* to | (would | will) you be (so (kind | good) as | (kind | good) enough) to
        | (can | could | may | might) (i | we) ((trouble | bother | persuade | trust | tempt | beg | convince | rope
        | (count | rely | lean | prevail | impose | depend | bank) (on | upon)) you in? | twist your arm) to"""
    return Construction(SpeechAct.REQUEST, compile_pattern(pattern))


def define_duration_question() -> Construction:
    """Example: "How long do you need to review the contract?"."""
    pattern = "how (long | much time | many days) ((will | would) it take you? | (do | will | would) you need)? to"
    return Construction(SpeechAct.REQUEST, compile_pattern(pattern), is_tentative=True)


def define_intention_question() -> Construction:
    """Example: "Are you going to check the references by Friday?"."""
    pattern = f"are {ADDRESSEE} still? (going | planning) to"
    return Construction(SpeechAct.REQUEST, compile_pattern(pattern), is_tentative=True)


def define_mind_request() -> Construction:
    """Example: "Would you mind reviewing the contract?"."""
    pattern = f"""(would | do | are) {ADDRESSEE} (mind | (okay | happy | all right | alright) with?
        | be? (up for | open to) | fancy | feel like) | you would (mind | fancy)
        | (any chance | the chances) of (you | your)?
        | (^ | NAME) (you? (mind | fancy | feel like | up for) | you (okay | good | happy) with?)
        | how (do | would) you feel about | (i | we) (am | are)? (task | tasking | trust) you with
        | (talk | rope) you into | (put | putting) you (in charge of | down for | on)"""
    return Construction(SpeechAct.REQUEST, compile_pattern(pattern), VerbForm.GERUND)


def define_wishful_request() -> Construction:
    """Example: "I'd appreciate it if you sent the invoice"."""
    pattern = f"(appreciate it | be (good | great | grateful | helpful | nice | useful) | help) if {ADDRESSEE}"
    return Construction(SpeechAct.REQUEST, compile_pattern(pattern), VerbForm.PARTICIPLE)


def define_stated_request() -> Construction:
    """Example: "I need you to review the contract"."""
    pattern = f"""((i | we) (will | would | am going to | are going to | do)? <padding>*
        (need | want | would like | would love | ask | am asking | request | expect
        | (am | are) ((counting | relying | depending | banking) on | looking to) | leave it (to | with) | leave)
        | (can | could | may) (i | we) <padding>* (ask | get | leave) | ^ need
        | i am (volunteering | nominating | trusting)) {ADDRESSEE} to | beg you to?
        | i will let you (?= <deliberate_verb>) | would it kill you to | (got | put | putting | have) you down to"""
    return Construction(SpeechAct.REQUEST, compile_pattern(pattern))


def define_stated_duty() -> Construction:
    """Example: "You'll need to sign the contract by Friday"."""
    pattern = f"""{ADDRESSEE} (will | are going to)? <padding>* {OBLIGATION}
        | your (job | task | action | homework | assignment | mission) _? is to"""
    return Construction(SpeechAct.REQUEST, compile_pattern(pattern), is_tentative=True)


def define_stated_future() -> Construction:
    """Example: "Murugan, you send the samples by Wednesday"."""
    pattern = f"""(?P<subject> you (two | both | and NAME+)? | the two of you)
        ({FUTURE} | should | can | could (?= _+ DATE) | might want to | are to | get to
        | (want | okay | good | happy | able) to)? (?! <padding>*
        (have | get (?! (the _{{1,2}} | NAME+) to | the _{{2,3}} DATE) | go (?! <particle>? and) | know | look | sound
        | speak (?! to | with)))"""
    return Construction(SpeechAct.REQUEST, compile_pattern(pattern), is_tentative=True, is_clause_initial=True)


def define_stated_activity() -> Construction:
    """Example: "Ana, you're booking the venue by Friday"."""
    pattern = f"(?P<subject> you (two | both | and NAME+)?) ({FUTURE} <padding>* be | are)"
    return Construction(SpeechAct.REQUEST, compile_pattern(pattern), VerbForm.GERUND, is_tentative=True)


def define_polite_imperative() -> Construction:
    """Example: "Don't forget to lock the gate"."""
    pattern = """(?P<subject> <everyone>)? (please | kindly | (do not forget | remember | be sure | make sure) to
        | make sure that? you)"""
    return Construction(SpeechAct.REQUEST, compile_pattern(pattern))


def define_requested_assurance() -> Construction:
    """Example: "Ana, see that the gate is fixed by Friday"."""
    pattern = "(^ <opener>* | NAME | you | please) see (to it)? that"
    return Construction(SpeechAct.REQUEST, compile_pattern(pattern), VerbForm.PASSIVE_CLAUSE)


def define_open_request() -> Construction:
    """Example: "Who can call the venue?"."""
    pattern = """who (can | could | wants to | would like to | is <willing> to
        | (has | 's | is) got? (a | an | any | the | some)? _? <spare_time> DATE* to)
        | (can | could | would | will) <someone> | (does | is)? <someone> (want | care | <willing>) to
        | (any | a) (volunteer | volunteers | takers) to | (need | needs | want) <someone> to
        | if <someone> (could | can)"""
    return Construction(SpeechAct.NEED, compile_pattern(pattern))


def define_open_future() -> Construction:
    """Example: "Who's going to call the venue tomorrow?"."""
    pattern = "who (will | is going to | should)"
    return Construction(SpeechAct.NEED, compile_pattern(pattern), is_tentative=True)


def define_open_question() -> Construction:
    """Example: "Who's booking the venue by Friday?"."""
    pattern = "who (is | fancies) | <someone> (fancy | up for | mind | feel like) | (volunteers | takers) for"
    return Construction(SpeechAct.NEED, compile_pattern(pattern), VerbForm.GERUND, is_tentative=True)


def define_imperative() -> Construction:
    """Example: "Email the contract today"."""
    pattern = "((?! look (at | for | into | over | through | up)) <opener>)* (?P<subject> <everyone>)?"
    return Construction(SpeechAct.REQUEST, compile_pattern(pattern), is_tentative=True)


DEFINITIONS = (
    define_question_request,
    define_indirect_request,
    define_willingness_request,
    define_feasibility_question,
    define_duration_question,
    define_intention_question,
    define_mind_request,
    define_wishful_request,
    define_stated_request,
    define_stated_duty,
    define_stated_future,
    define_stated_activity,
    define_polite_imperative,
    define_requested_assurance,
    define_open_request,
    define_open_future,
    define_open_question,
)
