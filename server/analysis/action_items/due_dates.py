"""Stage 6: decides which of an utterance's dates is a task's deadline. `analysis.deadlines` computes the date."""

from collections.abc import Sequence

from analysis.action_items.candidates import Candidate
from analysis.action_items.matching import get_term_stems
from analysis.action_items.utterances import DeadlineMention, Utterance, get_preceding
from analysis.action_items.vocabulary import compile_pattern

MAX_EARLIER_DISTANCE = 3
MAX_BARE_LEAD_LENGTH = 6

PRONOUN = "(it | that | them | those | they | this | one | both)"
DELIVERED = """(done | ready | finished | sorted | sent | there | <particle> | (in | on) (your | my) (inbox | desk)
    | (to | with | for) (you | me | us | them | him | her | NAME+))"""
APPROXIMATELY = (
    "(probably | hopefully | maybe | ideally | realistically | definitely | more like | <preposition> | till | until)"
)

FRONTED_GAP = compile_pattern("(<opener> | NAME | <padding>)*")
BARE_DATE_OPENER = compile_pattern("so | but | okay | yeah | yes | sorry | actually | wait")
BARE_DATE_LEAD = compile_pattern(f"(<opener> | <agreement> | <commitment> | {APPROXIMATELY} | NAME | both | i think)*")
BARE_DATE_TAIL = compile_pattern(
    "$ | <tail> | <commitment> | please | if | i (think | hope | promise | will) | yeah | okay"
)
PROPOSAL_LEAD = compile_pattern(
    f"""(make (it | that) | say | call it | (aim | aiming | shoot | go) for | (how | what) about | i (mean | meant)
    | (can | could) (i | we | you)? <padding>* (do | manage) | give (me | us) | i can | (can | could) i have | let us do
    | (push | move | bring | change | leave) {PRONOUN} _? | (deadline | cutoff | cut-off) (is | 's) | due)
    {APPROXIMATELY}* $"""
)
DELIVERY_LEAD = compile_pattern(
    f"""((need | needs | want | wants | like | have | get | do) {PRONOUN} | {PRONOUN} can wait
    | ({PRONOUN} | ^) (will | would | should | might | can | must
    | (has | have | need | needs | is got | is going) to) not? <padding>*
    ((be | get) <delivery_participle>? | go | happen | take (me | us)?) | {PRONOUN} (gets _ | goes | is due | are due)
    | (can | could) {PRONOUN} (be | wait)) {DELIVERED}* {APPROXIMATELY}* $"""
)
DUE_LEAD = compile_pattern(
    f"""((is | 's | are)? due (in | back)? | (deadline | cutoff | cut-off) _{{0,4}} (is | 's)
    | (must | (has | have | need | needs | is got | 's got) to) (be | go) {DELIVERED}
    | (need | needs | want | wants | expect | expects | asked for) ((?P<object> {PRONOUN}) | _{{1,5}}?) {DELIVERED}?)
    $"""
)
# Matched up to the deadline's first word, since "until" and "due" can be a part of the deadline.
LIMIT_LEAD = compile_pattern(
    f"""((have | has | got | need | (give | gives | gave | given) _) (until | till) | {PRONOUN} (is | are | 's) due
    | not (wait | go | slip | run | leave {PRONOUN}) (past | beyond | later than)) _? $"""
)
REPORT_LEAD = compile_pattern(
    f"(he | she | they | NAME) _? (said | says | promised | reckons | thinks) {APPROXIMATELY}* $"
)
APPROVAL_TAIL = compile_pattern(
    """('s | is | would be | will be | should be)?
    (fine | okay | ok | good | better | doable | great | perfect | easier | all right | alright | ideal | time enough
    | safer | more? realistic | possible | too (soon | late) | soon? enough | plenty) | works | work
    | suits | it is | then $ | instead | so (by | before) (then | that) | at the latest | (will | would) do | do $"""
)
OPPORTUNITY_LEAD = compile_pattern(
    """((i | he | she) (am | is | will be | would be)
    (going | passing | seeing | meeting | heading | driving | at | (over | up | down | in)? there) _{0,5}
    | (when | once | as soon as | after | before | while) (i | we | you) _{1,4}) $"""
)
DATE_ANAPHOR = compile_pattern(
    """(by | before | for) then | (that | the) same day | that (day | morning | afternoon) | before that
    | (?P<weak> then $)"""
)
CORRECTION_MARKER = compile_pattern(
    """actually | sorry | wait | hang on | make (it | that) | i (mean | meant) | second thought | second thoughts
    | instead | ^ no"""
)
REPORTED_CLAUSE = compile_pattern(
    "<inquiry_verb> _{1,5} (<subject_pronoun> | it <finite_auxiliary>) | _+ (who | which)"
)
NEGATION_LEAD = compile_pattern("(not (do | make | manage | by)? | no way) $")


def find_own_deadline(candidate: Candidate, siblings: Sequence[Candidate]) -> DeadlineMention | None:
    """Return the deadline inside the phrase, else one before it, else that of a later coordinated phrase."""
    coordinated = [other for other in siblings if other.start == candidate.start and other.end > candidate.end]
    trailing = (_find_inner_deadline(other) for other in coordinated)
    return (
        _find_inner_deadline(candidate)
        or _find_fronted_deadline(candidate, siblings)
        or next(filter(None, trailing), None)
    )


def find_earlier_deadline(
    utterances: Sequence[Utterance], candidate: Candidate, stems: frozenset[str]
) -> DeadlineMention | None:
    """Return a date that was said before the task. `stems` are those of the task's text."""
    for utterance in (candidate.utterance, *get_preceding(utterances, candidate.utterance, MAX_EARLIER_DISTANCE)):
        for deadline in reversed(utterance.deadlines):
            if utterance is candidate.utterance and deadline.indexes.start > candidate.start:
                continue
            if (
                _refers_to_date(candidate, utterance)
                or _is_occasion(candidate, utterance, deadline)
                or _is_due_date_of(utterance, deadline, stems)
            ):
                return deadline
    return None


def _refers_to_date(candidate: Candidate, dated_utterance: Utterance) -> bool:
    """Example: "They gave us until Friday, so I'll send it by then". A bare "then" reaches only its own sentence."""
    anaphor = DATE_ANAPHOR.search(candidate.utterance.symbols[candidate.verb_index : candidate.end + 1])
    return anaphor is not None and ("weak" not in anaphor.groups or dated_utterance is candidate.utterance)


def _is_occasion(candidate: Candidate, utterance: Utterance, deadline: DeadlineMention) -> bool:
    """Example: "When's the next boat?" "Thursday. I'll put a battery on it"."""
    is_adjacent = utterance.index == candidate.utterance.index - 1 and utterance.speaker == candidate.utterance.speaker
    has_pronoun = not {"it", "that", "then"}.isdisjoint(candidate.symbols[2:])
    return is_adjacent and has_pronoun and len(deadline.indexes) == len(utterance.tokens)


def _is_due_date_of(utterance: Utterance, deadline: DeadlineMention, stems: frozenset[str]) -> bool:
    """Example: "The grant report is due on the 30th." "I'll write it"."""
    start = deadline.indexes.start
    own_lead = ("due",) if deadline.tokens[0].word == "due" else ()
    lead = DUE_LEAD.search((*utterance.symbols[:start], *own_lead))
    if not lead:
        return False
    has_pronoun = utterance.get_symbol(lead.start - 1) in {"it", "that", "they"} or "object" in lead.groups
    return has_pronoun or not stems.isdisjoint(get_term_stems(utterance.tokens[:start]))


def is_deadline_statement(utterance: Utterance, deadline: DeadlineMention) -> bool:
    """Tell whether a date outside a task's phrase sets the deadline of the task being discussed."""
    preceding = utterance.symbols[: deadline.indexes.start]
    if NEGATION_LEAD.search(preceding) and deadline.tokens[0].word not in {"till", "until", "before"}:
        return False
    return (
        (deadline.is_time_allowance and not is_bare_date(utterance, deadline))
        or any(lead.search(preceding) for lead in (PROPOSAL_LEAD, DELIVERY_LEAD, REPORT_LEAD))
        or LIMIT_LEAD.search((*preceding, deadline.tokens[0].word)) is not None
        or APPROVAL_TAIL.match(utterance.symbols, deadline.indexes.stop) is not None
    )


def is_part_of_task(candidate: Candidate, deadline: DeadlineMention) -> bool:
    """Match the date of "move the delivery to Friday" and of "tell them we ship on Friday", which is no deadline."""
    preceding = candidate.utterance.symbols[candidate.verb_index : deadline.indexes.start]
    is_reported = deadline.tokens[0].word == "on" and REPORTED_CLAUSE.match(preceding) is not None
    return is_reported or (preceding[-1:] == ("to",) and not has_deadline_preposition(deadline))


def is_opportunity(utterance: Utterance, deadline: DeadlineMention) -> bool:
    """Example: "I'll fix it, I'm going past there on Thursday"."""
    return OPPORTUNITY_LEAD.search(utterance.symbols[: deadline.indexes.start]) is not None


def has_correction_marker(utterance: Utterance) -> bool:
    return CORRECTION_MARKER.search(utterance.symbols) is not None


def has_deadline_preposition(deadline: DeadlineMention) -> bool:
    return deadline.tokens[0].word in {"by", "before", "within"}


def _find_inner_deadline(candidate: Candidate) -> DeadlineMention | None:
    """Prefer a date to a vague phrase, and "by Friday" to "on Monday" in "tell them by Friday about Monday"."""
    deadlines = [
        deadline
        for deadline in candidate.utterance.deadlines
        if candidate.start <= deadline.indexes.start < candidate.end and not is_part_of_task(candidate, deadline)
    ]
    return max(
        deadlines, key=lambda deadline: (bool(deadline.due_date), has_deadline_preposition(deadline)), default=None
    )


def _find_fronted_deadline(candidate: Candidate, siblings: Sequence[Candidate]) -> DeadlineMention | None:
    """Example: "Tomorrow I'll call the bank", "By Friday, Ana, can you send it?"."""
    utterance = candidate.utterance
    for deadline in utterance.deadlines:
        start, stop = deadline.indexes.start, deadline.indexes.stop
        is_taken = any(other.start <= start < other.end for other in siblings)
        is_adjacent = stop <= candidate.start and FRONTED_GAP.fullmatch(utterance.symbols[stop : candidate.start])
        if is_adjacent and not is_taken and utterance.is_clause_start(start):
            return deadline
    return None


def is_bare_date(utterance: Utterance, deadline: DeadlineMention) -> bool:
    """Example: "By Thursday.", "Yeah, probably early next week.", "I'm away, so Monday."."""
    start, stop = deadline.indexes.start, deadline.indexes.stop
    lead_starts = (
        index
        for index in range(start, max(-1, start - MAX_BARE_LEAD_LENGTH), -1)
        if index == 0 or utterance.tokens[index - 1].punctuation or BARE_DATE_OPENER.match(utterance.symbols, index)
    )
    has_bare_lead = any(BARE_DATE_LEAD.fullmatch(utterance.symbols[index:start]) for index in lead_starts)
    return has_bare_lead and bool(deadline.tokens[-1].punctuation or BARE_DATE_TAIL.match(utterance.symbols, stop))
