"""Ranks the statements of fact that someone who missed the meeting would want to know."""

import math
from collections.abc import Iterator, Sequence

from analysis.summaries.lines import Line
from analysis.summaries.statements.clauses import Clause
from analysis.summaries.statements.grammar import is_whole_statement
from analysis.summaries.statements.phrases import Phrase
from analysis.summaries.statements.references import has_dangling_reference, replace_first_person
from analysis.summaries.statements.trimming import list_prefixes
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import WORD_CLASSES, compile_pattern, contains_phrase, get_class_stems

MIN_WORD_COUNT = 4
MIN_LONG_MEETING_STEM_COUNT = 4
SHORTLIST_LENGTH = 60
MIN_SCORE = 1.0
FIGURE_BONUS = 0.5
REPORT_WORD_BONUS = 0.6
OUTCOME_BONUS = 0.5
SMALL_TALK_PENALTY = 0.3
OPINION_PENALTY = 0.7
# Applied once per stem that an earlier key point has, so that the list covers several topics.
COVERED_STEM_PENALTY = 0.8

# Promises and plans are tasks or decisions. Those that were withdrawn must not return as key points.
PLAN = compile_pattern(
    "(i | we) <adverb>* (will | shall | should | can (?! not) | (am | are) going to | have? <decided>) | let"
)


def rank_key_points(transcript: Transcript, outcomes: Sequence[Line]) -> Iterator[Line]:
    """Yield the statements, best first. Those that give the background of one of `outcomes` rank higher."""
    outcome_stems = frozenset(stem for line in outcomes for stem in line.phrase.subject_stems)
    lines = [line for clause in transcript.clauses if (line := _build_line(clause, transcript))]
    scored = [(_score_line(line, outcome_stems, transcript), line) for line in lines]
    remaining = sorted((pair for pair in scored if pair[0] >= MIN_SCORE), key=lambda pair: -pair[0])[:SHORTLIST_LENGTH]
    covered_stems: set[str] = set()
    while remaining:
        best = max(
            remaining, key=lambda pair: pair[0] * COVERED_STEM_PENALTY ** len(pair[1].phrase.stems & covered_stems)
        )
        remaining.remove(best)
        covered_stems |= best[1].phrase.subject_stems
        yield best[1]


def _build_line(clause: Clause, transcript: Transcript) -> Line | None:
    if clause.is_question or len(clause.body) < MIN_WORD_COUNT or PLAN.match(clause.body.words):
        return None
    if "for" in clause.opening and {"example", "instance"}.intersection(clause.opening):
        return None
    min_stem_count = MIN_LONG_MEETING_STEM_COUNT if transcript.is_long else 2
    for prefix in list_prefixes(clause.body):
        phrase = replace_first_person(prefix, transcript.get_speaker_name(clause))
        if len(prefix.stems) >= min_stem_count and _is_presentable(phrase):
            return Line(phrase, clause.segment_indexes, clause)
    return None


def _is_presentable(phrase: Phrase) -> bool:
    return (
        len(phrase) >= MIN_WORD_COUNT
        and WORD_CLASSES["hedge"].isdisjoint(phrase.words)
        and WORD_CLASSES["vague_word"].isdisjoint(phrase.words)
        and bool(phrase.subject_stems)
        and not has_dangling_reference(phrase)
        and is_whole_statement(phrase)
        and not contains_phrase(phrase.words, "procedure_noun")
        and not contains_phrase(phrase.words, "procedure_phrase")
    )


def _score_line(line: Line, outcome_stems: frozenset[str], transcript: Transcript) -> float:
    phrase = line.phrase
    has_figure = "C" in phrase.shape and "one" not in phrase.words
    has_date = not (WORD_CLASSES["month"] | WORD_CLASSES["weekday"]).isdisjoint(phrase.words)
    bonus = (
        FIGURE_BONUS * (has_figure or has_date)
        + REPORT_WORD_BONUS * min(len(phrase.stems & get_class_stems("report_word")), 2)
        + OUTCOME_BONUS * (not outcome_stems.isdisjoint(phrase.subject_stems))
    )
    score = (1 + bonus) * transcript.sum_weights(phrase.stems) / math.sqrt(len(phrase.stems))
    score *= SMALL_TALK_PENALTY ** len(phrase.stems & transcript.small_talk_stems - outcome_stems)
    return score * OPINION_PENALTY if line.clause and contains_phrase(line.clause.opening, "opinion") else score
