"""Applies the second thoughts of a meeting, so that each decision appears in its final form only."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import groupby

from analysis.summaries.decisions.candidates import Candidate
from analysis.summaries.statements.clauses import Clause
from analysis.summaries.statements.phrases import Phrase
from analysis.summaries.statements.trimming import remove_final_punctuation
from analysis.summaries.supersession import is_reversed, list_value_kinds, parse_claim
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import compile_pattern, contains_phrase

REVISION_CLAUSE_COUNT = 8

CORRECTION = compile_pattern(
    "(make | move | push | keep | leave | change) (it | that) | (let us | we will | better) (say | do | go with)"
)
TASK = compile_pattern("i will | (can | could | will | would) you")


def apply_revisions(decisions: Sequence[Candidate], transcript: Transcript) -> list[Candidate]:
    """Return `decisions`, which are in spoken order, with corrections applied and reversed ones left out."""
    by_clause_index = {decision.clause.index: decision for decision in decisions}
    revised: list[Candidate] = []
    for decision in decisions:
        if decision.clause.index in by_clause_index and (final := _revise(decision, by_clause_index, transcript)):
            revised.append(final)
    claims = [parse_claim(decision.wording.phrase) for decision in revised]
    return [
        decision
        for index, decision in enumerate(revised)
        if not any(is_reversed(claims[index], later) for later in claims[index + 1 :])
    ]


def _revise(decision: Candidate, by_clause_index: dict[int, Candidate], transcript: Transcript) -> Candidate | None:
    """Return the corrected `decision`, or None when withdrawn. A correcting clause leaves `by_clause_index`."""
    is_withdrawn = is_doubted = False
    for clause in transcript.get_following_clauses(decision.clause, REVISION_CLAUSE_COUNT):
        if TASK.search(clause.spoken.words):
            break
        is_withdrawn = is_withdrawn or contains_phrase(clause.spoken.words, "reversal")
        is_doubted = is_doubted or is_withdrawn or contains_phrase(clause.spoken.words, "revision_marker")
        if phrase := _correct_value(decision.wording.phrase, clause, is_doubted=is_doubted):
            by_clause_index.pop(clause.index, None)
            wording = replace(decision.wording, phrase=phrase)
            return replace(decision, clause=clause, wording=wording, sources=(decision.clause, *decision.sources))
        if later := by_clause_index.get(clause.index):
            is_other_option = later.wording.phrase.words[:2] == decision.wording.phrase.words[:2] == ("go", "with")
            return None if is_withdrawn or (is_doubted and is_other_option) else decision
    return None if is_withdrawn else decision


def _correct_value(phrase: Phrase, clause: Clause, *, is_doubted: bool) -> Phrase | None:
    """Apply "Make it April" or "No wait, April" to "move the launch to March"."""
    if clause.is_question or "not" in clause.body.words:
        return None
    old_spans = _find_value_spans(phrase)
    for is_amount, span in _find_value_spans(clause.body).items():
        value = remove_final_punctuation(clause.body[span])
        is_bare_value = len(clause.body.stems - value.stems) <= 2 and "N" not in clause.body.shape[: span.start]
        is_correction = CORRECTION.search(clause.spoken.words) or (is_doubted and "A" not in clause.body.shape)
        if is_amount in old_spans and is_bare_value and is_correction:
            return phrase[: old_spans[is_amount].start] + value + phrase[old_spans[is_amount].stop :]
    return None


def _find_value_spans(phrase: Phrase) -> dict[bool, slice]:
    """Return the last amount of `phrase` under the key True, and its last date under False."""
    spans, start = {}, 0
    for is_value, group in groupby(list_value_kinds(phrase), key=bool):
        kinds = list(group)
        if is_value:
            spans[set(kinds) == {"number"}] = slice(start, start + len(kinds))
        start += len(kinds)
    return spans
