"""Ranks statements of fact, and leaves out the asides and jokes among them."""

import math
import re
from collections.abc import Iterator, Sequence
from itertools import pairwise

from analysis.summaries.key_points.candidates import find_statements
from analysis.summaries.key_points.importance_model import predict_importance
from analysis.summaries.lines import Line
from analysis.summaries.statements.clauses import Clause
from analysis.summaries.statements.phrases import Phrase
from analysis.summaries.supersession import has_figure, list_value_kinds
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import contains_phrase, get_class_stems

SHORTLIST_LENGTH = 40
MIN_SCORE = 0.6
MIN_LONG_MEETING_SCORE = 0.48
MIN_RELEVANCE = 0.5
FIGURE_BONUS = 0.5
REPORT_WORD_BONUS = 0.6
OUTCOME_BONUS = 0.5
ANSWER_BONUS = 0.3
LEAD_IN_BONUS = 0.3
RECURRENCE_BONUS = 0.2
SMALL_TALK_PENALTY = 0.3
ROUGHNESS_PENALTY = 0.8
OPINION_PENALTY = 0.7
# Applied once per stem that an earlier key point has, so that the list covers several topics.
COVERED_STEM_PENALTY = 0.8
LONG_LINE_WORD_COUNT = 18
ANSWER_CLAUSE_COUNT = 3


def rank_key_points(transcript: Transcript, outcomes: Sequence[Line]) -> Iterator[Line]:
    """Yield the statements, best first. Those that give the background of one of `outcomes` rank higher."""
    outcome_stems = frozenset(stem for line in outcomes for stem in line.phrase.subject_stems)
    lead_in_indexes = {line.segment_indexes[0] - distance for line in outcomes for distance in (0, 1)}
    scored = [
        (_score_line(line, outcome_stems, line.segment_indexes[0] in lead_in_indexes, transcript), line)
        for line in find_statements(transcript)
    ]
    min_score = MIN_LONG_MEETING_SCORE if transcript.is_long else MIN_SCORE
    remaining = sorted((pair for pair in scored if pair[0] >= min_score), key=lambda pair: -pair[0])[:SHORTLIST_LENGTH]
    covered_stems: set[str] = set()
    while remaining:
        best = max(
            remaining, key=lambda pair: pair[0] * COVERED_STEM_PENALTY ** len(pair[1].phrase.stems & covered_stems)
        )
        remaining.remove(best)
        covered_stems |= best[1].phrase.subject_stems
        yield best[1]


def _score_line(line: Line, outcome_stems: frozenset[str], is_lead_in: bool, transcript: Transcript) -> float:
    """`is_lead_in` marks a statement just before a task or decision, which often gives its reason."""
    phrase, clause = line.phrase, line.clause
    if clause is None:
        return 0.0
    penalty = (
        SMALL_TALK_PENALTY ** len(phrase.stems & transcript.small_talk_stems - outcome_stems)
        * OPINION_PENALTY ** contains_phrase(clause.opening, "opinion")
        * ROUGHNESS_PENALTY ** _count_rough_spots(phrase)
    )
    if transcript.is_long:
        return predict_importance(phrase, clause, transcript) * (1 + score_content(phrase) / 2) * math.sqrt(penalty)
    relevance = (
        score_content(phrase)
        + OUTCOME_BONUS * (not outcome_stems.isdisjoint(phrase.subject_stems))
        + LEAD_IN_BONUS * is_lead_in
        + ANSWER_BONUS * _is_answer(clause, transcript)
        + RECURRENCE_BONUS * any(transcript.stem_counts[stem] > 1 for stem in phrase.subject_stems)
    )
    if relevance < MIN_RELEVANCE or _is_quip(phrase, clause, transcript):
        return 0.0
    specificity = transcript.sum_weights(phrase.stems) / math.sqrt(len(phrase.stems))
    return (1 + relevance) * specificity * penalty


def score_content(phrase: Phrase) -> float:
    return FIGURE_BONUS * has_figure(phrase) + REPORT_WORD_BONUS * min(_count_report_words(phrase), 2)


def _count_report_words(phrase: Phrase) -> int:
    return len(phrase.stems & get_class_stems("report_word")) + contains_phrase(phrase.words, "trouble_phrase")


def _is_quip(phrase: Phrase, clause: Clause, transcript: Transcript) -> bool:
    """Match a forecast or a one-line comment that reports nothing: "Sultanas will be next"."""
    if _count_report_words(phrase):
        return False
    neighbours = (*transcript.get_preceding_clauses(clause, 1), *transcript.get_following_clauses(clause, 1))
    is_comment = len(neighbours) == 2 and all(other.speaker != clause.speaker for other in neighbours)
    has_no_news = is_comment and not _is_answer(clause, transcript) and not score_content(phrase)
    is_forecast = "will" in phrase.words and not {"month", "weekday", "ordinal"} & set(list_value_kinds(phrase))
    return has_no_news or (is_forecast and "so" not in clause.opening)


def _is_answer(clause: Clause, transcript: Transcript) -> bool:
    preceding = transcript.get_preceding_clauses(clause, ANSWER_CLAUSE_COUNT)
    return next((other.is_question for other in reversed(preceding) if other.speaker != clause.speaker), False)


def _count_rough_spots(phrase: Phrase) -> int:
    """Count what makes a line read like speech: pronouns, extra clauses, and gaps where a hesitation was cut out."""
    gap_count = sum(not 0 <= token.start - previous.end <= 1 for previous, token in pairwise(phrase.tokens))
    return gap_count + len(re.findall(r"[SWHKXYP]", phrase.shape[1:])) + len(phrase) // LONG_LINE_WORD_COUNT
