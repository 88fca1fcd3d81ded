"""Chooses the decisions of a brief, and the passages that each one cites."""

import math
from collections.abc import Iterator, Sequence
from dataclasses import replace

from analysis.summaries.decisions.candidates import Candidate, find_candidates
from analysis.summaries.decisions.constructions import Commitment
from analysis.summaries.decisions.cues import MIN_CUE_SCORE
from analysis.summaries.decisions.passage_model import predict_probabilities
from analysis.summaries.decisions.revisions import apply_revisions
from analysis.summaries.lines import Line
from analysis.summaries.statements.clauses import Clause
from analysis.summaries.supersession import list_value_kinds
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import WORD_CLASSES, compile_pattern, contains_phrase, get_class_stems

SHORTLIST_LENGTH = 30
MAX_PASSAGE_COUNT = 5
MIN_PASSAGE_GAP = 3
LIKELY_CLAUSE_COUNT = 200
MAX_SUBJECT_SHARE = 0.1
MIN_MODEL_SCORE = 0.08
STATEMENT_WEIGHT = 0.7
CUE_WEIGHT = 2.0
SPECIFICATION = compile_pattern("(the | our) _{1,3} (is | are | has | have) (?! that | been)")
_WILL = "(will | shall | going to) (<adverb> | not)*"
REQUIREMENT = compile_pattern(f"(?! we | people) _+ ({_WILL} <specification_verb> | should | must | (?! going) _ to)")
# "Let's move to the budget." "We'll do speech."
PASSING_REMARK = compile_pattern(
    "(do not)? (do (?! not) | move to | go (?! with | for | in for | ahead | live | without))"
)


def rank_decisions(transcript: Transcript) -> list[Line]:
    """Return the decisions in their final form, the most certain first."""
    candidates = find_candidates(transcript)
    if transcript.is_long:
        accepted = list(_accept_with_model(candidates, transcript))
    else:
        accepted = [replace(item, score=item.cue_score) for item in candidates if item.cue_score >= MIN_CUE_SCORE]
    shortlist = _sort_by_score(accepted)[:SHORTLIST_LENGTH]
    decisions = apply_revisions(sorted(shortlist, key=lambda item: item.clause.index), transcript)
    return [_build_line(decision) for decision in _sort_by_score(decisions)]


def _accept_with_model(candidates: Sequence[Candidate], transcript: Transcript) -> Iterator[Candidate]:
    """In a long meeting most intentions are passing ideas, so only an explicit decision needs no model score."""
    probabilities = predict_probabilities(transcript)
    likely_clauses = sorted(transcript.clauses, key=lambda clause: -probabilities[clause.index])[:LIKELY_CLAUSE_COUNT]
    for candidate in filter(_can_be_implicit_decision, candidates):
        sources = _find_related_passages(candidate, likely_clauses, transcript)
        own_score = probabilities[candidate.clause.index] * _get_wording_weight(candidate)
        subject_score = 1 - math.prod(1 - probabilities[clause.index] for clause in (candidate.clause, *sources))
        score = math.sqrt(own_score * subject_score)
        if score >= MIN_MODEL_SCORE or candidate.cue_score >= Commitment.EXPLICIT:
            yield replace(candidate, score=score, sources=sources)


def _can_be_implicit_decision(candidate: Candidate) -> bool:
    """Without a cue, accept no opinion, no forecast, and no plain statement but one such as "The case is rubber"."""
    wording, phrase = candidate.wording, candidate.wording.phrase
    if not (phrase.subject_stems - get_class_stems("attribute_noun") or any(list_value_kinds(phrase))):
        return False
    if wording.commitment == Commitment.EXPLICIT:
        return not contains_phrase(phrase.words, "procedure_noun")
    if not WORD_CLASSES["evaluative_word"].isdisjoint(phrase.words) or PASSING_REMARK.match(phrase.words):
        return False
    if wording.construction == "statement":
        return SPECIFICATION.match(phrase.words) is not None
    return wording.construction != "requirement" or REQUIREMENT.match(phrase.words) is not None


def _get_wording_weight(candidate: Candidate) -> float:
    if candidate.cue_score >= MIN_CUE_SCORE:
        return CUE_WEIGHT
    return STATEMENT_WEIGHT if candidate.wording.construction in {"statement", "present"} else 1.0


def _find_related_passages(
    candidate: Candidate, likely_clauses: Sequence[Clause], transcript: Transcript
) -> tuple[Clause, ...]:
    """Return one clause of each other passage in which the same subject is proposed, agreed or recapped."""
    stems = candidate.wording.phrase.subject_stems
    # A word that runs through the whole meeting, such as the product's name, links unrelated passages.
    max_count = MAX_SUBJECT_SHARE * len(transcript.clauses)
    stems = frozenset(stem for stem in stems if transcript.stem_counts[stem] <= max_count) or stems
    passages = [candidate.clause]
    for clause in likely_clauses:
        if len(passages) < MAX_PASSAGE_COUNT and not stems.isdisjoint(clause.body.stems):
            gap = min(abs(clause.segment_indexes[0] - other.segment_indexes[0]) for other in passages)
            if gap >= MIN_PASSAGE_GAP:
                passages.append(clause)
    return tuple(passages[1:])


def _sort_by_score(candidates: Sequence[Candidate]) -> list[Candidate]:
    """Of two equal candidates the later comes first, since a recap is the fuller and final form."""
    return sorted(candidates, key=lambda item: (-item.score, -item.clause.index))


def _build_line(decision: Candidate) -> Line:
    passage_starts = [clause.segment_indexes[0] for clause in (decision.clause, *decision.sources)]
    segment_indexes = tuple(dict.fromkeys([*passage_starts, *decision.clause.segment_indexes]))
    return Line(
        decision.wording.phrase,
        segment_indexes,
        decision.clause,
        is_imperative=decision.wording.is_imperative,
        is_explicit=decision.wording.commitment == Commitment.EXPLICIT,
    )
