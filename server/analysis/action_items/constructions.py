"""The ways in which English introduces a task. Each pattern matches the words before the task's verb."""

from dataclasses import dataclass
from enum import Enum, auto

from analysis.action_items.vocabulary import compile_pattern
from analysis.text import TokenPattern


class SpeechAct(Enum):
    COMMITMENT = auto()  # The speaker will do it.
    OFFER = auto()  # The speaker would do it.
    REQUEST = auto()  # The addressee is to do it.
    ASSIGNMENT = auto()  # The subject, a third party, is to do it.
    NEED = auto()  # It is to be done, and nobody has taken it yet.
    PLAN = auto()  # "We" will do it, which is more often a decision than a task.
    OMISSION = auto()  # It may not have been done yet. It is a task once someone says "I'll do it".


class VerbForm(Enum):
    INFINITIVE = auto()
    GERUND = auto()
    PRESENT = auto()  # "Ana sends"
    PARTICIPLE = auto()  # "nobody has sent"
    RESULT = auto()  # The task's object stands before the verb: "I need the gate fixed".
    DELAYED_INFINITIVE = auto()  # The task's object stands before "to" and the verb: "I have the gate to fix".
    ABSENT = auto()  # Only the object follows, and `implied_verb` is the verb: "I owe her a quote".
    PASSIVE = auto()  # The task's object stands before the pattern: "the gate needs fixing".


@dataclass(frozen=True)
class Construction:
    """A tentative construction is a task only with more evidence: a deadline, an acceptance or a volunteer."""

    act: SpeechAct
    pattern: TokenPattern
    example: str
    verb_form: VerbForm = VerbForm.INFINITIVE
    is_tentative: bool = False
    is_clause_initial: bool = False
    implied_verb: str | None = None


PEOPLE = "(me and NAME+ | NAME+ (and NAME+)* (and (i | myself | (his | her) <group_noun>))?)"
MODIFIER = "((?! <finite_auxiliary> | <preposition> | NAME will | <subject_pronoun> | and | you | it | that | DATE) _)"
TEAM = f"""((the | our | my | their | your | NAME 's) {MODIFIER}{{0,2}}
    (<group_noun> | <role_noun>) | (night | day | morning | evening) <group_noun> | <team> <group_noun>?)"""
DESCRIBED_PARTY = f"(the | our) {MODIFIER}{{1,3}}"
THIRD_PARTY = f"(?P<subject> {TEAM} | {PEOPLE} | <everyone> | he | she) ((from | in | at) the? {MODIFIER}{{1,2}}?)??"
FUTURE = "(will | shall | (am | is | are | 's) <padding>* (going | planning) to | (plan | intend | intends) to)"
OBLIGATION = (
    "(need to | needs to | have to | has to | (have | has | 's | is)? <padding>* got to | must | (had | would) better)"
)
WANT = "(will | (am | are) going to | do)? <padding>* (need | want | would like)"
ADDRESSEE = (
    "(?P<subject> <everyone> (?! right) | you (two | both | and NAME+)? | (the two | both) of you | NAME+ and you)"
)

# When two constructions lead to the same verb, the earlier one in this table wins.
CONSTRUCTIONS = {
    "minutes_style": Construction(
        SpeechAct.ASSIGNMENT,
        compile_pattern(
            f"(action (item | point)? (for | on)? | that is)? (?P<subject> {TEAM} | {PEOPLE} | <everyone> | all | me) to"
        ),
        "Ana to send the report by Friday.",
        is_clause_initial=True,
    ),
    "action_label": Construction(
        SpeechAct.ASSIGNMENT,
        compile_pattern(
            f"(action | task | to-do | one | job) (item | point)? (for | on | to)? (?P<subject> {TEAM} | {PEOPLE} | <everyone> | all | me) is? to?"
        ),
        "Action for Imran and Joyce, trace the leak.",
    ),
    "question_request": Construction(
        SpeechAct.REQUEST,
        compile_pattern(f"(can | could | would | will | might) {ADDRESSEE}"),
        "Could you review the contract?",
    ),
    "indirect_request": Construction(
        SpeechAct.REQUEST,
        compile_pattern(
            f"""(if | any chance | something | (do you)? (think | reckon) | hoping | any way | maybe | perhaps) {ADDRESSEE}
            (could | can | would) | (how about | why do not | (i will | i would) ask that) you"""
        ),
        "Any chance you could review the contract?",
    ),
    "willingness_request": Construction(
        SpeechAct.REQUEST,
        compile_pattern(
            f"""(are | would | will | do) {ADDRESSEE} be? still?
            (able | okay | ok | happy | willing | all right | alright | good | free | have time | want | like) to"""
        ),
        "Are you able to review the contract?",
    ),
    "mind_request": Construction(
        SpeechAct.REQUEST,
        compile_pattern(
            f"(would | do | are) {ADDRESSEE} (mind | okay with? | be? (up for | open to) | fancy) | (^ | NAME) you? (mind | fancy)"
        ),
        "Would you mind reviewing the contract?",
        VerbForm.GERUND,
    ),
    "stated_request": Construction(
        SpeechAct.REQUEST,
        compile_pattern(
            f"""((i | we) (will | am going to | do)? <padding>* (need | want | would like | would love | ask | am asking | leave it to | leave)
            | (can | could | may) (i | we) <padding>* (ask | get | leave) | ^ need) {ADDRESSEE} to"""
        ),
        "I need you to review the contract.",
    ),
    "stated_duty": Construction(
        SpeechAct.REQUEST,
        compile_pattern(
            f"(?P<subject> you) (will | are going to)? <padding>* {OBLIGATION} | your (job | task | action | homework) _? is to"
        ),
        "You'll need to sign the contract by Friday.",
        is_tentative=True,
    ),
    "stated_future": Construction(
        SpeechAct.REQUEST,
        compile_pattern(
            f"(?P<subject> you (two | both | and NAME+)? | the two of you) ({FUTURE} | should | can | are to | get to | (want | okay | good | happy | able) to)? (?! have | get | go | look | sound)"
        ),
        "Murugan, you send the samples by Wednesday.",
        is_tentative=True,
        is_clause_initial=True,
    ),
    "stated_activity": Construction(
        SpeechAct.REQUEST,
        compile_pattern(f"(?P<subject> you (two | both | and NAME+)?) ({FUTURE} <padding>* be | are)"),
        "Ana, you're booking the venue by Friday.",
        VerbForm.GERUND,
        is_tentative=True,
    ),
    "polite_imperative": Construction(
        SpeechAct.REQUEST,
        compile_pattern(
            """(?P<subject> <everyone>)? (please | kindly | (do not forget | remember | be sure | make sure) to
            | make sure that? you)"""
        ),
        "Don't forget to lock the gate.",
    ),
    "open_request": Construction(
        SpeechAct.NEED,
        compile_pattern(
            """who (can | could | wants to | would like to | is (able | free | willing | happy) to | has time to)
            | (can | could | would | will) <someone> | (does | is)? <someone> (want | able | free | willing | happy) to
            | (any | a) (volunteer | volunteers | takers) to | (need | needs | want) <someone> to | if <someone> (could | can)"""
        ),
        "Who can call the venue?",
    ),
    "open_future": Construction(
        SpeechAct.NEED,
        compile_pattern("who (will | is going to | should)"),
        "Who's going to call the venue tomorrow?",
        is_tentative=True,
    ),
    "open_question": Construction(
        SpeechAct.NEED,
        compile_pattern(
            "who (is | fancies) | <someone> (fancy | up for | mind | feel like) | (volunteers | takers) for"
        ),
        "Who's booking the venue by Friday?",
        VerbForm.GERUND,
        is_tentative=True,
    ),
    "third_party_future": Construction(
        SpeechAct.ASSIGNMENT,
        compile_pattern(
            f"{THIRD_PARTY} <padding>* ({FUTURE} | {OBLIGATION} | plans to | (is | are | 's) (coming <particle>? | in)? DATE* to)"
        ),
        "Legal is going to check the terms.",
    ),
    "third_party_promise": Construction(
        SpeechAct.ASSIGNMENT,
        compile_pattern(
            f"""{THIRD_PARTY} (has | have | 's | is)? (already | kindly)? ((agreed | offered | promised | volunteered) to
            | (said | says | say | promised | confirmed | told me) that? (he | she | they) (will | would | can | is going to))"""
        ),
        "Desmond has offered to write the letters.",
    ),
    "delegation": Construction(
        SpeechAct.ASSIGNMENT,
        compile_pattern(
            f"""((i | we) (have? (asked | told) | need | want | would like) | (let us | can we | we will) (have | get | ask) | i will have)
            (?P<subject> {TEAM} | {PEOPLE}) to?"""
        ),
        "I've asked Desmond to write the letters.",
    ),
    "described_party": Construction(
        SpeechAct.ASSIGNMENT,
        compile_pattern(
            f"(?P<subject> {DESCRIBED_PARTY}) ({FUTURE} | (is | are | 's) (coming <particle>? | in)? DATE* to)"
        ),
        "The glaziers will fit the window on Tuesday.",
        is_tentative=True,
    ),
    "third_party_option": Construction(
        SpeechAct.ASSIGNMENT,
        compile_pattern(f"{THIRD_PARTY} (can | should)"),
        "Desmond can write the letters tomorrow.",
        is_tentative=True,
    ),
    "third_party_question": Construction(
        SpeechAct.ASSIGNMENT,
        compile_pattern(f"(can | could | let) (?P<subject> {TEAM} | {PEOPLE})"),
        "Can Legal check the terms by Friday?",
        is_tentative=True,
    ),
    "third_party_future_activity": Construction(
        SpeechAct.ASSIGNMENT,
        compile_pattern(f"{THIRD_PARTY} {FUTURE} <padding>* be"),
        "Ana will be drafting the agenda.",
        VerbForm.GERUND,
    ),
    "third_party_activity": Construction(
        SpeechAct.ASSIGNMENT,
        compile_pattern(f"(?P<subject> {TEAM} | {PEOPLE} | {DESCRIBED_PARTY} | <everyone> | he | she) (is | are | 's)"),
        "Ana's writing the announcement by Friday.",
        VerbForm.GERUND,
        is_tentative=True,
    ),
    "third_party_present": Construction(
        SpeechAct.ASSIGNMENT,
        compile_pattern(f"(?P<subject> {PEOPLE} | <team> | <everyone>)"),
        "Ana sends the report on Friday.",
        VerbForm.PRESENT,
        is_tentative=True,
        is_clause_initial=True,
    ),
    "commitment": Construction(
        SpeechAct.COMMITMENT,
        compile_pattern(f"(?P<subject> i) <padding>* ({FUTURE} | promise to | volunteer to) (do is (i will)?)?"),
        "I'll send the report.",
    ),
    "own_duty": Construction(
        SpeechAct.COMMITMENT,
        compile_pattern(
            f"""(?P<subject> i) do? <padding>* {OBLIGATION} | remind me to | (note | reminder) to (self | myself) to?
            | my (action | job | task | next step) item? is to"""
        ),
        "I need to organise a pest inspection.",
    ),
    "commitment_without_subject": Construction(
        SpeechAct.COMMITMENT,
        compile_pattern("^ <opener>* <padding>* (need to | got to | have to | must | going to | will | better)"),
        "Also need to order more gloves.",
    ),
    "own_future_activity": Construction(
        SpeechAct.COMMITMENT,
        compile_pattern(f"(?P<subject> i) {FUTURE} <padding>* be"),
        "I'll be sending the invitations.",
        VerbForm.GERUND,
    ),
    "willingness": Construction(
        SpeechAct.COMMITMENT,
        compile_pattern("(?P<subject> i) ((do | would) not mind | am (up for | fine | okay) with?)"),
        "I don't mind collecting the forms.",
        VerbForm.GERUND,
    ),
    "own_backlog": Construction(
        SpeechAct.COMMITMENT,
        compile_pattern("(?P<subject> i) still? have still? got?"),
        "I've still got the care plans to review by Friday.",
        VerbForm.DELAYED_INFINITIVE,
        is_tentative=True,
    ),
    "own_activity": Construction(
        SpeechAct.COMMITMENT,
        compile_pattern("(?P<subject> i) am (planning on)?"),
        "I'm sending the invitations tomorrow.",
        VerbForm.GERUND,
        is_tentative=True,
    ),
    "offer": Construction(
        SpeechAct.OFFER,
        compile_pattern(
            """(?P<subject> i) (can | could | should | ought to | (am | would be) (happy | glad) to | would like to | want to
            | (may | might) as well) | ^ <opener>* happy to | let me | why do not i | how about i"""
        ),
        "I can print the flyers tomorrow.",
        is_tentative=True,
    ),
    "offer_question": Construction(
        SpeechAct.OFFER,
        compile_pattern("(shall | should) (?P<subject> i) | (want | like | need) me to"),
        "Shall I print the flyers tomorrow?",
        is_tentative=True,
    ),
    "shared_need": Construction(
        SpeechAct.NEED,
        compile_pattern(f"""(we | <someone>) (do | will | (are | is | 's) going to)? <padding>* {OBLIGATION}"""),
        "We need to raise the threshold.",
    ),
    "proposal": Construction(
        SpeechAct.NEED,
        compile_pattern(
            "(we | <someone>) <padding>* (should | ought to) | (can | could) we | (next step | action | action item) is to"
        ),
        "We should update the price list this week.",
        is_tentative=True,
    ),
    "shared_plan": Construction(
        SpeechAct.PLAN,
        compile_pattern(f"(?P<subject> we | they) <padding>* {FUTURE} | let us"),
        "We'll ship the replacement on Monday.",
        is_tentative=True,
    ),
    "passive_need": Construction(
        SpeechAct.NEED,
        compile_pattern(
            f"(will | is going to)? <padding>* ({OBLIGATION} <padding>* (be | get) | needs | need | wants)"
        ),
        "The register has to be audited.",
        VerbForm.PASSIVE,
    ),
    "outgoing_object": Construction(
        SpeechAct.NEED,
        compile_pattern(f"<padding>* {OBLIGATION} (?= go (out | in | off | back | to))"),
        "The newsletter has to go out by Friday.",
        VerbForm.PASSIVE,
        implied_verb="send",
    ),
    "passive_plan": Construction(
        SpeechAct.PLAN,
        compile_pattern("(should | (is | are)? to) be"),
        "The minutes are to be circulated by Friday.",
        VerbForm.PASSIVE,
        is_tentative=True,
    ),
    "requested_result": Construction(
        SpeechAct.REQUEST,
        compile_pattern(f"i {WANT} | (can | could) i (have | get)"),
        "Gurpreet, I need the locations marked by Thursday.",
        VerbForm.RESULT,
    ),
    "needed_result": Construction(
        SpeechAct.NEED,
        compile_pattern(f"we {WANT}"),
        "We need the gutters cleared.",
        VerbForm.RESULT,
    ),
    "requested_object": Construction(
        SpeechAct.REQUEST,
        compile_pattern(
            f"i {WANT} (from you is)? | (can | could) i (have | get) | we {WANT} (?= _{{1,8}} from (you | NAME | <everyone>))"
        ),
        "Ana, I'll need the figures by Friday.",
        VerbForm.ABSENT,
        is_tentative=True,
        implied_verb="send",
    ),
    "owed_object": Construction(
        SpeechAct.COMMITMENT,
        compile_pattern("(?P<subject> i) <padding>* owe | you will (have | get) (?= _{1,8} DATE)"),
        "I owe the school a quote by Friday.",
        VerbForm.ABSENT,
        is_tentative=True,
        implied_verb="send",
    ),
    "responsibility": Construction(
        SpeechAct.ASSIGNMENT,
        compile_pattern(
            f"(?P<subject> i | you | {TEAM} | {PEOPLE}) (am | is | are | 's | will be) (in charge of | responsible for | down for)"
        ),
        "Ana is in charge of the raffle prizes.",
        VerbForm.ABSENT,
        implied_verb="handle",
    ),
    "claimed_object": Construction(
        SpeechAct.COMMITMENT,
        compile_pattern("leave (?= _{1,6} (with | to) (?P<subject> me))"),
        "Leave the raffle prizes with me.",
        VerbForm.ABSENT,
        implied_verb="handle",
    ),
    "sign_up": Construction(
        SpeechAct.ASSIGNMENT,
        compile_pattern(f"put (?P<subject> me | you | {PEOPLE}) down for"),
        "Put me down for the raffle prizes.",
        VerbForm.ABSENT,
        implied_verb="handle",
    ),
    "owned_object": Construction(
        SpeechAct.ASSIGNMENT,
        compile_pattern("(is | 's | are) (on | down to)? (?= (?P<subject> me | you | mine | yours))"),
        "The raffle prizes are on me, by Friday.",
        VerbForm.PASSIVE,
        is_tentative=True,
        implied_verb="handle",
    ),
    "needed_object": Construction(
        SpeechAct.OMISSION,
        compile_pattern(
            f"we {WANT} | we are <padding>* (nearly | almost | running)? (out of | low on | short of | short on)"
        ),
        "We're low on toner. I'll do it.",
        VerbForm.ABSENT,
        is_tentative=True,
        implied_verb="get",
    ),
    "unfinished_work": Construction(
        SpeechAct.OMISSION,
        compile_pattern(
            """(has | have) (you | we | <someone> | NAME+) | (i | we) <padding>* have not (yet | even)?
            | (nobody | no one) (has | 's)"""
        ),
        "Nobody has booked the room. I'll do it.",
        VerbForm.PARTICIPLE,
        is_tentative=True,
    ),
    "neglected_object": Construction(
        SpeechAct.OMISSION,
        compile_pattern("still? (has | have | 's | is) (not | never) (yet | even)? been"),
        "The generator hasn't been tested. I'll do it.",
        VerbForm.PASSIVE,
        is_tentative=True,
    ),
    "forgotten_work": Construction(
        SpeechAct.OMISSION,
        compile_pattern(
            """did (you | we | <someone> | NAME+) ever? (manage to | get a chance to)?
            | (forgot | meant | meaning | (was | were) (supposed | going) | not had (time | a chance) | yet) to"""
        ),
        "I forgot to book the room. I'll do it.",
        is_tentative=True,
    ),
}

IMPERATIVE = Construction(
    SpeechAct.REQUEST,
    compile_pattern("<opener>* (?P<subject> <everyone>)?"),
    "Email the contract today.",
    is_tentative=True,
)
