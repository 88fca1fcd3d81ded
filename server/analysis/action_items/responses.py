"""Recognises what is said about a task after it is raised: acceptance, refusal, handover and cancellation."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto

from analysis.action_items.constructions import PEOPLE
from analysis.action_items.utterances import Utterance
from analysis.action_items.verb_phrases import find_phrase_end
from analysis.action_items.vocabulary import compile_pattern

MAX_REPLY_LENGTH = 2

HESITATION = "(oh | well | so | ooh | sorry | actually | honestly | ha | NAME)*"
COMMITMENT = compile_pattern(
    f"""{HESITATION} <agreement>* (<commitment> (?! not | be | but) | no that is (fine | okay | grand)
    | i (will | can | shall) (?! say) ($ | do | <agreement> | <tail> | i | DATE))"""
)
AGREEMENT = compile_pattern(f"{HESITATION} (<agreement> (?! not | you | we) | _{{0,4}} (thanks | thank you))")
# "No" refuses only before a new clause: "no bother" and "no wahala" accept.
REFUSAL = compile_pattern(
    f"{HESITATION} (<refusal> | no ($ | <after_no> | <subject_pronoun> | NAME) (?! is fine | can do | will do))"
)
# Recognisers confuse "can" with "can't", and nobody refuses with only "Yeah, can't do" or "I can't, yes".
MISHEARD_CAN = compile_pattern("(yes | yeah | yep | sure) can not do | i can not (yes | yep | sure)")
ADMISSION = compile_pattern("<opener>* (not yet | no sorry | sorry no | i forgot)")
APOLOGY = compile_pattern("<opener>* (oops | whoops | guilty | (that is)? my (bad | fault) | it slipped my mind)")
EXCUSE = compile_pattern("<excuse>")
CANCELLATION = compile_pattern(
    "<cancellation> | so no (?= _ $) | (then | case | okay) i will not $ | i will not (then | bother)"
)
NEGATED_IMPERATIVE = compile_pattern(
    "(^ | <opener> | NAME) do not (?! let | tell me | get me | ask me | go $) (?= $ | <work_verb> | <subject_pronoun>)"
)
COMPLETION = compile_pattern(
    "<completion> (?! start | started | begun) | ^ <opener>* (one (second | sec | moment) | (there | here) you go) $"
)

IT = "(it | that | this | them | those | (that | this) one)"
OWNER = f"(?P<owner> {PEOPLE} | <team> | me | you (two | both | and NAME+)?)"
SHORT_ANSWER = compile_pattern(f"^ <opener>* (?P<owner> i | {PEOPLE}) (am | is | are | do) DATE* $")
# Keyed by example.
HANDOVERS = {
    "Leave it with me.": compile_pattern(
        f"(leave | give | hand | pass | assign | reassign) {IT} over? (with | to) {OWNER}"
    ),
    "That's you, Ana.": compile_pattern(
        f"""{IT} (is | 's | are | will be | would be | can be) (on | with | for | down to | one for)?
        (?P<owner> me | mine | yours | you (two | both | and NAME+)?) (?= $ | <tail> | please | NAME | DATE | i)"""
    ),
    "That one goes to Ana.": compile_pattern(
        f"{IT} ((is | 's) (on | down to | one for | over to) | (goes | belongs | can go) to) {OWNER}"
    ),
    "Add it to my list.": compile_pattern(f"_ {IT} (on | to | onto) (?P<owner> my) (list | plate | pile)"),
    "Tom instead of Ana.": compile_pattern(
        f"(?P<owner> {PEOPLE}) (instead of | in place of | rather than) (NAME | me)"
    ),
    "Make that Tom.": compile_pattern(
        f"(make (it | that) | ^ <opener>* (?= NAME+ (then | instead) $)) (?P<owner> {PEOPLE}) (then | instead)? $"
    ),
    "Put me down for that.": compile_pattern(f"(put | sign | count) {OWNER} (down | up | in)"),
    "I can.": compile_pattern(
        f"""^ (<opener> | go on | i suppose | i guess)* (?P<owner> i | {PEOPLE})
        (can | will | could | it is | ('s | has) (offered | volunteered) | (do | take) (it | them) | volunteer
        | am happy to | do not mind) (<tail> | DATE)* $"""
    ),
    "Ana's on it.": compile_pattern(
        f"""(?P<owner> i | {PEOPLE} | <team>) ((am | is | 's | are) on | (have | has | 's) (got | taken | picked)) {IT}
        (?= $ | <tail> | DATE | on | over | up)"""
    ),
    "That's a job for Ana.": compile_pattern(
        f"""((is | like) (a job | one) for | (might | may) as well be | (had | would) better be | falls to) {OWNER}
        (?= $ | <tail> | DATE)"""
    ),
    "That has my name on it.": compile_pattern("(?P<owner> my | your) name (on | all over) it"),
    "Me.": compile_pattern("^ <opener>* (?P<owner> me | mine) (<tail> | i (guess | suppose))* $"),
}


class Reply(Enum):
    COMMITMENT = auto()  # "Will do."
    AGREEMENT = auto()  # "Okay."
    REFUSAL = auto()  # "I'm off until Monday."
    OTHER = auto()


@dataclass(frozen=True)
class Cancellation:
    """`object_indexes` covers "the flyers" in "forget the flyers"."""

    start: int
    object_indexes: range


def classify_reply(reply: Sequence[Utterance]) -> Reply:
    """Classify a turn by its opening. An excuse outweighs a leading "yeah", but not a "will do"."""
    opening = [utterance.symbols for utterance in reply[:MAX_REPLY_LENGTH]]
    if COMMITMENT.match(opening[0]) or MISHEARD_CAN.fullmatch(opening[0]):
        return Reply.COMMITMENT
    if (
        REFUSAL.match(opening[0])
        or EXCUSE.search(opening[0])
        or (opening[0][0] == "no" and reply[0].tokens[0].punctuation)
    ):
        return Reply.REFUSAL
    if COMMITMENT.match(opening[-1]):
        return Reply.COMMITMENT
    if AGREEMENT.match(opening[0]):
        return Reply.AGREEMENT
    return Reply.REFUSAL if REFUSAL.match(opening[-1]) or EXCUSE.search(opening[-1]) else Reply.OTHER


def find_handover(utterance: Utterance, *, is_asked: bool) -> range | None:
    """Return the token indexes of whoever takes the task being discussed. `is_asked`: someone has asked for a taker."""
    for pattern in [*HANDOVERS.values(), *([SHORT_ANSWER] if is_asked else [])]:
        if match := pattern.search(utterance.symbols):
            return range(match.groups["owner"].start, match.groups["owner"].stop)
    return None


def find_cancellation(utterance: Utterance) -> Cancellation | None:
    """Example: "Scratch that", "Don't bother with the flyers", "Actually, don't order the toner"."""
    match = CANCELLATION.search(utterance.symbols) or NEGATED_IMPERATIVE.search(utterance.symbols)
    if not match or (
        utterance.get_symbol(match.start - 1) in {"not", "will", "can", "you", "to", "thing", "job", "a", "the"}
        and utterance.symbols[match.start] != "do"
    ):
        return None
    end = find_phrase_end(utterance, match.end - 1, len(utterance.tokens))
    is_reassurance = (
        "worry" in utterance.symbols[match.start : match.end] and "will" in utterance.symbols[: match.start]
    )
    if is_reassurance or utterance.get_symbol(match.end) in {"be", "come", "stay", "wait", "decide"}:
        return None
    has_object = not utterance.tokens[match.end - 1].punctuation
    return Cancellation(match.start, range(match.end, end if has_object else match.end))


def is_completion_report(utterance: Utterance) -> bool:
    """Example: "I already did that", or "Sure, one second" for work that is done on the spot."""
    return COMPLETION.search(utterance.symbols) is not None


def is_admission(utterance: Utterance, *, is_asked: bool) -> bool:
    """Example: "My fault" after "Nobody has called the bank", or "Not yet" when `is_asked`: "Did you call it?"."""
    return bool(APOLOGY.match(utterance.symbols) or (is_asked and ADMISSION.match(utterance.symbols)))
