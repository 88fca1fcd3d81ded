"""The constructions that can state a decision."""

from collections.abc import Callable
from dataclasses import dataclass, replace

from analysis.summaries.decisions.wordings import (
    Commitment,
    Wording,
    rewrite_option,
    rewrite_order,
    rewrite_present,
    rewrite_progressive,
    rewrite_prohibition,
    rewrite_rejection,
    rewrite_split_option,
    rewrite_verb_phrase,
)
from analysis.summaries.statements.phrases import Phrase, parse_phrase
from analysis.summaries.vocabulary import compile_pattern


@dataclass(frozen=True)
class Construction:
    """`pattern` matches the start of a clause, and `rewrite` receives the words of its group `rest`."""

    name: str
    commitment: Commitment
    rewrite: Callable[[Phrase], Wording | None]
    pattern: str


def find_wording(body: Phrase) -> Wording:
    """Return the written form that the first matching construction gives `body`, or `body` as a plain statement."""
    for construction in CONSTRUCTIONS:
        match = compile_pattern(construction.pattern).match(body.words)
        if match and (wording := construction.rewrite(body[match.groups["rest"]])):
            return replace(wording, construction=construction.name, commitment=construction.commitment)
    return Wording(body)


def _find_reported_wording(phrase: Phrase) -> Wording:
    """The "would" of "We agreed that the case would be rubber" is no hedge."""
    if "would" in phrase.words and "if" not in phrase.words:
        index = phrase.words.index("would")
        phrase = phrase[:index] + parse_phrase("will") + phrase[index + 1 :]
    return find_wording(phrase)


_REST = "(?P<rest> _+)"
_THING = "((?! <subject_pronoun> | <auxiliary> | <modal> | to) _){1,4}"
_GROUP = "(we | i | everyone | everybody | the team | the group)"
_PERFECT = "<adverb>* (have | has | are | is)? <adverb>*"
_HAS_DECIDED = f"(({_GROUP} {_PERFECT} | it (is | was | has been) <adverb>*) <decided> | decided | agreed)"
_DECISION_IS = (
    "((the | a | our | my) _? <decision_noun> ((was | has been) (made | taken) | is | was (?! to)) | (final)? decision)"
)
_WE_WILL = "we <adverb>* (will | shall | are (?= <adverb>* not? <adverb>* going to))"
_MEAN_TO = "(<intention_verb> | are) to (be able to)?"
_WE_SHOULD = (
    f"we (<adverb> | probably)* (should | must | (will | would)? {_MEAN_TO} | would better) probably? (try (to | and))?"
)
_PROPOSAL = (
    "(i would? (propose | move | suggest | recommend | vote | say) that? we | (why do not | how about) we"
    " | why not | motion to | i (move | propose | vote) to | my (proposal | suggestion | vote) is (to | that? we))"
)
_IDEA = (
    "((maybe | perhaps) we <adverb>* (should | can | could | will)? | we <adverb>* could | what? if we | could we"
    " | (how | what) about) (?! not)"
)
_QUESTION = "(shall | should | can) we (all? agree to)?"
_IS_BEST = (
    "it (is | will be | would be) <adverb>* (better | best | a good idea) | it makes sense"
    " | (the | our) (best _ | only (option | solution) | aim | goal) is"
)
_HAS_CONSENSUS = (
    "(we <adverb>* (have | are | have? (reached | come to | came to)) | there is) (all? in | a | an)? _? <consensus>"
)
_HAS_RULED = "((decided | agreed | voted) not? to (?! <determiner>) | (approved | rejected) (the | our | a | an))"
_MUST_HAVE = "(should | must | have to) <adverb>* have | are looking for"
_CANNOT = "can not (afford | have | <inclusion_verb>)"
_IS_CARRIED = "(passes | passed | carries | (is | was | has) (carried | passed | approved | adopted))"
_HAS_CHOSEN = "(we have? (chose | chosen | ended up (choosing | picking)) | we have landed on | the winner is)"
_POLL = (
    "((are we all? | is? everyone | is? everybody) (happy | okay | good | fine | agreed) (with | on)"
    " | (all those? | those) in (favour | favor) of | any (objection | objections) to)"
)
_REQUIRED = "(will | shall | should | must | (is | are) <adverb>* not? going to | (has | have | needs | need) to)"

CONSTRUCTIONS = (
    # "We decided to move the launch to March." "The decision is to lease."
    Construction(
        "decided", Commitment.EXPLICIT, rewrite_verb_phrase, f"({_HAS_DECIDED} | {_DECISION_IS}) (?= not? to) {_REST}"
    ),
    # "We settled on the blue logo." "We chose Lisbon."
    Construction(
        "decided", Commitment.EXPLICIT, rewrite_option, f"({_HAS_DECIDED} (on | upon | for) | {_HAS_CHOSEN}) {_REST}"
    ),
    # "We decided against the rebrand."
    Construction("decided", Commitment.EXPLICIT, rewrite_rejection, f"{_HAS_DECIDED} against {_REST}"),
    # "We agreed that the budget stays at ten thousand."
    Construction(
        "decided",
        Commitment.EXPLICIT,
        _find_reported_wording,
        f"(?! i agree) ({_HAS_DECIDED} | {_DECISION_IS}) that? {_REST}",
    ),
    # "We have consensus on dropping the opcode." "We're in agreement that the fee stays."
    Construction(
        "decided", Commitment.EXPLICIT, rewrite_verb_phrase, f"{_HAS_CONSENSUS} (on | regarding | (?= not? to)) {_REST}"
    ),
    Construction("decided", Commitment.EXPLICIT, find_wording, f"({_HAS_CONSENSUS} that | let us agree that?) {_REST}"),
    # "Two sides it is."
    Construction("choice", Commitment.EXPLICIT, rewrite_option, "(?P<rest> _{1,5}) it is $"),
    # "Tuesday it is for the release."
    Construction("choice", Commitment.EXPLICIT, rewrite_split_option, "(?P<rest> _{1,3} it is then? for _+)"),
    # "The motion to repave the car park passes."
    Construction("decided", Commitment.EXPLICIT, rewrite_verb_phrase, f"the? motion to (?P<rest> _+) {_IS_CARRIED}"),
    # "Lisbon wins." "Chicken has it."
    Construction("winner", Commitment.INTENDED, rewrite_option, "(?P<rest> _{1,4}) (wins | has it) $"),
    # "Let's go with dahlias."
    Construction(
        "choice", Commitment.EXPLICIT, rewrite_verb_phrase, f"({_WE_WILL} | let us | we) (?= <choice_verb>) {_REST}"
    ),
    # "We went for the rubber case." "We've gone with oak."
    Construction(
        "recap", Commitment.INTENDED, rewrite_option, f"we <adverb>* (went | have <adverb>* gone) (for | with) {_REST}"
    ),
    # "We dropped the scroll wheel."
    Construction("recap", Commitment.NONE, rewrite_verb_phrase, f"we have? <adverb>* (?= <past_removal>) {_REST}"),
    # "The landlord has agreed to freeze the rent." "The board approved the budget."
    Construction(
        "verdict",
        Commitment.EXPLICIT,
        Wording,
        f"(?P<rest> ((?! <negation>) _){{1,5}} {_HAS_RULED} _+)",
    ),
    # "The offsite is cancelled."
    Construction(
        "verdict",
        Commitment.EXPLICIT,
        Wording,
        "(?P<rest> _{1,6} (is | are | (has | have) <adverb>* been) <adverb>* <verdict> _*)",
    ),
    # "I propose we lease the van."
    Construction("proposal", Commitment.NONE, rewrite_verb_phrase, f"{_PROPOSAL} (should | will)? {_REST}"),
    # "Maybe we should lease the van." "We could lease the van."
    Construction("idea", Commitment.NONE, rewrite_verb_phrase, f"{_IDEA} {_REST}"),
    # "I'd recommend a soft latex."
    Construction(
        "proposal",
        Commitment.NONE,
        rewrite_option,
        f"i would? (recommend | suggest | propose | vote for | go (for | with)) {_REST}",
    ),
    # "Shall we drop the late fines?" "Are we adding a late boat?"
    Construction("question", Commitment.NONE, rewrite_verb_phrase, f"{_QUESTION} (?P<rest> _+?) (or not)? $"),
    Construction("question", Commitment.NONE, rewrite_progressive, "are we (?P<rest> _+?) (or not)? $"),
    # "Are we all happy with the dark blue?" "All in favour of raising the dues?"
    Construction("poll", Commitment.INTENDED, rewrite_option, f"{_POLL} {_REST}"),
    # "I'm approving the extra headcount."
    Construction("choice", Commitment.EXPLICIT, rewrite_verb_phrase, f"i am (?= approving | rejecting) {_REST}"),
    # "We'll split the episode." "Let's not print the scorecards."
    Construction("intention", Commitment.INTENDED, rewrite_verb_phrase, f"({_WE_WILL} | let us) {_REST}"),
    # "We should drop the display."
    Construction("suggestion", Commitment.NONE, rewrite_verb_phrase, f"{_WE_SHOULD} (?! have) {_REST}"),
    # "It's better to include a battery."
    Construction("suggestion", Commitment.NONE, rewrite_verb_phrase, f"({_IS_BEST}) (?= not? to) {_REST}"),
    # "We can keep the wheel."
    Construction("option", Commitment.NONE, rewrite_verb_phrase, f"we <adverb>* can (?! not) {_REST}"),
    # "The client wants us to use their colours."
    Construction(
        "mandate", Commitment.NONE, Wording, "(?P<rest> (the | our)? <authority> <adverb>* <mandate_verb> _+)"
    ),
    # "We want large buttons." "We should have a display."
    Construction(
        "wish",
        Commitment.NONE,
        Wording,
        f"(?P<rest> we <adverb>* (do not <adverb>*)? (want | need | {_MUST_HAVE} | {_CANNOT}) _+)",
    ),
    # "We're switching to iced tea."
    Construction(
        "progressive", Commitment.INTENDED, rewrite_progressive, f"we <adverb>* (are | (?= going (for | with))) {_REST}"
    ),
    # "We stay with the confocal." "We don't give two board seats."
    Construction(
        "present", Commitment.INTENDED, rewrite_present, f"we (do (?= not))? (?! <auxiliary> | <modal>) {_REST}"
    ),
    # "Cut the swamp level."
    Construction("order", Commitment.NONE, rewrite_order, f"(?= <policy_verb> | <choice_verb>) {_REST}"),
    # "The budget stays at ten thousand."
    Construction(
        "retention", Commitment.INTENDED, Wording, f"(?P<rest> {_THING} <retention_verb> (?! <trend_word>) _+)"
    ),
    # "The premium goes to the borehole."
    Construction("placement", Commitment.INTENDED, Wording, f"(?P<rest> {_THING} <placement_verb> _*)"),
    # "No deliveries before seven."
    Construction("prohibition", Commitment.INTENDED, rewrite_prohibition, "(?P<rest> no _+)"),
    # "Nobody uses the yard until it is fixed."
    Construction(
        "prohibition", Commitment.INTENDED, Wording, "(?P<rest> (nobody | nothing | no one) _+ (until | till) _+)"
    ),
    # "The case will be rubber."
    Construction(
        "requirement", Commitment.NONE, Wording, f"(?P<rest> (?! i) ((?! <conditional>) _){{1,7}} {_REQUIRED} _+)"
    ),
    # "The plain oak, then." "Appointments only."
    Construction("fragment", Commitment.NONE, rewrite_option, "(?P<rest> _{1,5}) $"),
)
