"""Finds statements that name an earlier task and change its date or owner: "the report slips to Tuesday"."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from analysis.action_items.constructions import PEOPLE
from analysis.action_items.matching import get_term_stems, parse_task_terms
from analysis.action_items.meeting import Meeting
from analysis.action_items.noun_phrases import find_noun_phrases
from analysis.action_items.owners import Owner, resolve_subject
from analysis.action_items.utterances import DeadlineMention, Utterance
from analysis.action_items.vocabulary import DATE, NAME, compile_pattern
from analysis.text import Token, stem_word

TASK = "TASK"
MIN_REFERENCE_OVERLAP = 0.5

OWNER = f"(?P<owner> {PEOPLE} | <team> | i | me | you)"
NEW_DATE = "(<particle> | to | till | until | for | now | forward)* (?P<date> DATE+)"
# Keyed by example. TASK stands for each word of the noun phrase that names the task.
REVISIONS = {
    "The report slips to Tuesday.": compile_pattern(
        f"""TASK+ (<finite_auxiliary> | going to | <padding> | been | be | being | got)*
        (slip | slips | slipped | slipping | move | moves | moved | moving | pushed | delayed | postponed | wait | due
        | now | (needs | has | have | need | got) to (be | go) _? | (not | will) be (ready | done | finished)?)
        {NEW_DATE}"""
    ),
    "Push the report to Tuesday.": compile_pattern(
        f"""(push | pushing | pushed | move | moving | moved | bring | postpone | delay | extend | make | need | want
        | (deadline | date) (for | on)) TASK+ (is | 's | done | ready)? {NEW_DATE}"""
    ),
    "On the report, make that Tuesday.": compile_pattern(
        f"""TASK+ _{{0,8}}? (make (it | that) | let us say | (that | it) (is now | can wait | will be)
        | need (it | that | them | those)) {NEW_DATE}"""
    ),
    "Tuesday is fine for the report.": compile_pattern(
        "(?P<date> DATE+) ((is | 's) (fine | okay | better) | works | then)? for TASK+"
    ),
    "Tom takes over the report.": compile_pattern(
        f"""{OWNER} now? (takes | (took | has taken | 's taken) over | owns | handles | gets | does
        | (has | have | 's) got? | (is | 's | am | are) on) (over | on)? TASK+ (from _)? (?P<date> DATE+)?"""
    ),
    "Give the report to Tom.": compile_pattern(
        f"""(give | giving | hand | handing | handed | reassign | reassigned | assign | leave) TASK+ over? (to | with)
        {OWNER}"""
    ),
    "The report goes to Tom.": compile_pattern(
        f"TASK+ ((goes | moves | passes) over? to | (is | 's) now with) {OWNER}"
    ),
}


@dataclass(frozen=True)
class Revision:
    """`task_index` is an index into the task texts, and `tokens` are the words that name that task."""

    task_index: int
    tokens: tuple[Token, ...]
    owner: Owner | None
    deadline: DeadlineMention | None


def can_revise(utterance: Utterance) -> bool:
    return DATE in utterance.symbols or NAME in utterance.symbols


def find_revisions(meeting: Meeting, utterance: Utterance, task_texts: Sequence[str]) -> Iterator[Revision]:
    if not can_revise(utterance):
        return
    for indexes in _list_references(utterance):
        tokens = utterance.get_tokens(indexes)
        task_index = find_referenced_task(tokens, task_texts)
        if task_index is None:
            continue
        symbols = [TASK if index in indexes else symbol for index, symbol in enumerate(utterance.symbols)]
        for match in filter(None, (pattern.search(symbols) for pattern in REVISIONS.values())):
            owner, date = match.groups.get("owner", slice(0, 0)), match.groups.get("date", slice(0, 0))
            deadlines = (deadline for deadline in utterance.deadlines if deadline.indexes.stop == date.stop)
            yield Revision(
                task_index,
                tokens,
                resolve_subject(meeting, utterance, range(owner.start, owner.stop)),
                next(deadlines, None),
            )


def find_referenced_task(tokens: Sequence[Token], task_texts: Sequence[str]) -> int | None:
    """Return the index of the only task that "the venue booking" or "the flyers" fits best."""
    stems = get_term_stems(tokens)
    overlaps = [_measure_overlap(stems, text) for text in task_texts]
    best_overlap = max(overlaps, default=0.0)
    is_unique = best_overlap >= MIN_REFERENCE_OVERLAP and overlaps.count(best_overlap) == 1
    return overlaps.index(best_overlap) if is_unique else None


def _measure_overlap(stems: frozenset[str], task_text: str) -> float:
    """Return the share of `stems` that the task has. "The tax report" is not "the sales report"."""
    terms = parse_task_terms(task_text)
    if stems.isdisjoint(terms.stems):
        return 0.0
    other_stems = stems - terms.stems - {stem_word(terms.verb)}
    return 0.0 if other_stems and terms.object_stems - stems else 1 - len(other_stems) / len(stems)


def _list_references(utterance: Utterance) -> Iterator[range]:
    """Yield each noun phrase, and the phrase with a following gerund: "the venue booking"."""
    for phrase in find_noun_phrases(utterance):
        if phrase.head != NAME and not phrase.is_abstract:
            yield phrase.indexes
            if utterance.get_tag(phrase.indexes.stop) == "VBG":
                yield range(phrase.indexes.start, phrase.indexes.stop + 1)
            if phrase.head in {"slips", "moves", "needs"}:
                yield range(phrase.indexes.start, phrase.head_index)
