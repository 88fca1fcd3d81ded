"""Chooses the decisions of a brief, and the passages that each one cites."""

import math
from collections.abc import Iterator, Sequence
from dataclasses import replace

from analysis.summaries.decisions.candidates import Candidate, find_candidates
from analysis.summaries.decisions.cues import MIN_CUE_SCORE
from analysis.summaries.decisions.evidence import find_cited_segment_index, find_sources
from analysis.summaries.decisions.passage_model import predict_probabilities
from analysis.summaries.decisions.plausibility import is_plausible_decision
from analysis.summaries.decisions.revisions import apply_revisions
from analysis.summaries.decisions.wordings import Commitment
from analysis.summaries.lines import Line
from analysis.summaries.transcript import Transcript

SHORTLIST_LENGTH = 30
# `find_sources` scans every clause, so this limit keeps the total time linear.
MAX_SEARCHED_CANDIDATE_COUNT = 60
MIN_MODEL_SCORE = 0.09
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
    scored = (replace(item, score=probabilities[item.clause.index]) for item in candidates)
    plausible = [
        item for item in scored if is_plausible_decision(item, transcript, is_likely=item.score >= LIKELY_PROBABILITY)
    ]
    for candidate in _sort_by_score(plausible)[:MAX_SEARCHED_CANDIDATE_COUNT]:
        sources = find_sources(candidate.wording.phrase, candidate.clause, probabilities, transcript)
        own_score = candidate.score * (CUE_WEIGHT if candidate.cue_score >= MIN_CUE_SCORE else 1)
        subject_score = 1 - math.prod(1 - probabilities[clause.index] for clause in (candidate.clause, *sources))
        score = math.sqrt(own_score * subject_score)
        is_inferred = candidate.cue_score < Commitment.EXPLICIT
        if not is_inferred or (score >= MIN_MODEL_SCORE and own_score >= MIN_OWN_SCORE):
            yield replace(candidate, score=score, sources=sources, is_inferred=is_inferred)


def _sort_by_score(candidates: Sequence[Candidate]) -> list[Candidate]:
    """A "we decided" comes first. Of two equal candidates the later does, since a recap is the final form."""
    return sorted(
        candidates, key=lambda item: (item.wording.construction != "decided", -item.score, -item.clause.index)
    )


def _build_line(decision: Candidate) -> Line:
    phrase = decision.wording.phrase
    passage_indexes = [find_cited_segment_index(phrase, clause) for clause in (decision.clause, *decision.sources)]
    segment_indexes = tuple(dict.fromkeys([*passage_indexes, *decision.clause.segment_indexes]))
    return Line(
        phrase,
        segment_indexes,
        decision.clause,
        is_imperative=decision.wording.is_imperative,
        is_explicit=decision.wording.commitment == Commitment.EXPLICIT,
        is_inferred=decision.is_inferred,
    )
