"""Applies the second thoughts of a meeting, so that each decision appears in its final form only."""

from collections.abc import Mapping, Sequence
from dataclasses import replace
from itertools import groupby

from analysis.summaries.decisions.candidates import Candidate
from analysis.summaries.decisions.wordings import Commitment
from analysis.summaries.statements.clauses import Clause
from analysis.summaries.statements.phrases import Phrase
from analysis.summaries.statements.trimming import remove_final_punctuation
from analysis.summaries.supersession import is_reversed, list_value_kinds, parse_claim
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import WORD_CLASSES, compile_pattern, contains_phrase

REVISION_CLAUSE_COUNT = 8

CORRECTION = compile_pattern(
    "(make | move | push | keep | leave | change) (it | that) | (let us | we will | better) (say | do | go with)"
)
TASK = compile_pattern("i will | (can | could | will | would) you")


def apply_revisions(
    decisions: Sequence[Candidate], candidates: Sequence[Candidate], transcript: Transcript
) -> list[Candidate]:
    """Return `decisions`, which are in spoken order, with corrections applied and reversed ones left out."""
    by_clause_index = {decision.clause.index: decision for decision in decisions}
    updates = {parse_claim(item.wording.phrase).subject: item for item in candidates if _is_update(item)}
    revised: list[Candidate] = []
    for decision in decisions:
        if decision.clause.index in by_clause_index and (
            final := _revise_decision(decision, by_clause_index, transcript)
        ):
            revised.append(_apply_update(final, updates))
    claims = [parse_claim(decision.wording.phrase) for decision in revised]
    return [
        decision
        for index, decision in enumerate(revised)
        if not any(is_reversed(claims[index], later) for later in claims[index + 1 :])
    ]


def _is_update(candidate: Candidate) -> bool:
    """Match "Let's make the release the 21st", which names its subject and so can come at any later point."""
    wording = candidate.wording
    if wording.commitment == Commitment.NONE or wording.phrase.words[0] not in WORD_CLASSES["setting_verb"]:
        return False
    return not parse_claim(wording.phrase).details and "by" not in wording.phrase.words


def _apply_update(decision: Candidate, updates: Mapping[frozenset[str], Candidate]) -> Candidate:
    """Change the date in "push the release to the 20th and ship the beta on Monday", and keep the second half."""
    phrase = decision.wording.phrase
    first_half = phrase[: len(phrase.shape.split("K")[0])]
    claim = parse_claim(first_half)
    update = updates.get(claim.subject)
    if update is None or update.clause.index <= decision.clause.index or "by" in first_half.words:
        return decision
    if claim.is_negative or not is_reversed(claim, parse_claim(update.wording.phrase)):
        return decision
    old_spans, new_spans = _find_value_spans(first_half), _find_value_spans(update.wording.phrase)
    for is_amount in sorted(old_spans.keys() & new_spans.keys()):
        value = remove_final_punctuation(update.wording.phrase[new_spans[is_amount]])
        corrected = phrase[: old_spans[is_amount].start] + value + phrase[old_spans[is_amount].stop :]
        return _replace_phrase(decision, corrected, update.clause)
    return decision


def _replace_phrase(decision: Candidate, phrase: Phrase, correction: Clause) -> Candidate:
    wording = replace(decision.wording, phrase=phrase)
    return replace(decision, clause=correction, wording=wording, sources=(decision.clause, *decision.sources))


def _revise_decision(
    decision: Candidate, by_clause_index: dict[int, Candidate], transcript: Transcript
) -> Candidate | None:
    """Return the corrected `decision`, or None when withdrawn. A correcting clause leaves `by_clause_index`."""
    is_withdrawn = is_doubted = False
    for clause in transcript.get_following_clauses(decision.clause, REVISION_CLAUSE_COUNT):
        if TASK.search(clause.spoken.words):
            break
        is_withdrawn = is_withdrawn or contains_phrase(clause.spoken.words, "reversal")
        is_doubted = is_doubted or is_withdrawn or contains_phrase(clause.spoken.words, "revision_marker")
        if phrase := _correct_value(decision.wording.phrase, clause, is_doubted=is_doubted):
            by_clause_index.pop(clause.index, None)
            return _replace_phrase(decision, phrase, clause)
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
            has_article = kinds[0] == "ordinal" and phrase.words[start - 1 : start] == ("the",)
            spans[set(kinds) == {"number"}] = slice(start - has_article, start + len(kinds))
        start += len(kinds)
    return spans
