"""Chooses the decisions of a brief, and the passages that each one cites."""

import heapq
import math
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import replace

from analysis.summaries.decisions.candidates import Candidate, find_candidates
from analysis.summaries.decisions.cues import MIN_CUE_SCORE
from analysis.summaries.decisions.passage_model import predict_probabilities
from analysis.summaries.decisions.plausibility import is_plausible_decision
from analysis.summaries.decisions.revisions import apply_revisions
from analysis.summaries.decisions.wordings import Commitment
from analysis.summaries.lines import Line
from analysis.summaries.statements.clauses import Clause
from analysis.summaries.transcript import Transcript

SHORTLIST_LENGTH = 30
MAX_PASSAGE_COUNT = 5
MIN_PASSAGE_GAP = 3
LIKELY_CLAUSE_COUNT = 200
MIN_MODEL_SCORE = 0.08
MIN_OWN_SCORE = 0.03
LIKELY_PROBABILITY = 0.1
CUE_WEIGHT = 2.0


def rank_decisions(transcript: Transcript) -> list[Line]:
    """Return the decisions in their final form, the most certain first."""
    candidates = find_candidates(transcript)
    if transcript.is_long:
        accepted = list(_accept_with_model(candidates, transcript))
    else:
        accepted = [replace(item, score=item.cue_score) for item in candidates if item.cue_score >= MIN_CUE_SCORE]
    shortlist = _sort_by_score(accepted)[:SHORTLIST_LENGTH]
    decisions = apply_revisions(sorted(shortlist, key=lambda item: item.clause.index), candidates, transcript)
    return [_build_line(decision) for decision in _sort_by_score(decisions)]


def _accept_with_model(candidates: Sequence[Candidate], transcript: Transcript) -> Iterator[Candidate]:
    """In a long meeting most intentions are passing ideas, so only an explicit decision needs no model score."""
    probabilities = predict_probabilities(transcript)
    top_clauses = heapq.nlargest(
        LIKELY_CLAUSE_COUNT, transcript.clauses, key=lambda clause: probabilities[clause.index]
    )
    likely_clauses = {clause: probabilities[clause.index] for clause in top_clauses}
    for candidate in candidates:
        probability = probabilities[candidate.clause.index]
        if not is_plausible_decision(candidate, transcript, is_likely=probability >= LIKELY_PROBABILITY):
            continue
        sources = _find_related_passages(candidate, likely_clauses, transcript)
        own_score = probability * (CUE_WEIGHT if candidate.cue_score >= MIN_CUE_SCORE else 1)
        subject_score = 1 - math.prod(1 - probabilities[clause.index] for clause in (candidate.clause, *sources))
        score = math.sqrt(own_score * subject_score)
        is_inferred = candidate.cue_score < Commitment.EXPLICIT
        if not is_inferred or (score >= MIN_MODEL_SCORE and own_score >= MIN_OWN_SCORE):
            yield replace(candidate, score=score, sources=sources, is_inferred=is_inferred)


def _find_related_passages(
    candidate: Candidate, likely_clauses: Mapping[Clause, float], transcript: Transcript
) -> tuple[Clause, ...]:
    """Return one clause of each other passage in which the same subject is proposed, agreed or recapped."""
    phrase = candidate.wording.phrase
    scores = {
        clause: probability * math.sqrt(transcript.sum_weights(phrase.stems & clause.body.stems))
        for clause, probability in likely_clauses.items()
        if not clause.body.stems.isdisjoint(phrase.subject_stems or phrase.stems)
    }
    passages = [candidate.clause]
    for clause in sorted(scores, key=scores.__getitem__, reverse=True):
        gap = min(abs(clause.segment_indexes[0] - other.segment_indexes[0]) for other in passages)
        if gap >= MIN_PASSAGE_GAP and len(passages) < MAX_PASSAGE_COUNT:
            passages.append(clause)
    return tuple(passages[1:])


def _sort_by_score(candidates: Sequence[Candidate]) -> list[Candidate]:
    """A "we decided" comes first. Of two equal candidates the later does, since a recap is the final form."""
    return sorted(
        candidates, key=lambda item: (item.wording.construction != "decided", -item.score, -item.clause.index)
    )


def _build_line(decision: Candidate) -> Line:
    passage_starts = [clause.segment_indexes[0] for clause in (decision.clause, *decision.sources)]
    segment_indexes = tuple(dict.fromkeys([*passage_starts, *decision.clause.segment_indexes]))
    return Line(
        decision.wording.phrase,
        segment_indexes,
        decision.clause,
        is_imperative=decision.wording.is_imperative,
        is_explicit=decision.wording.commitment == Commitment.EXPLICIT,
        is_inferred=decision.is_inferred,
    )
