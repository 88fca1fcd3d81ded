"""Ranks the statements of fact that someone who missed the meeting would want to know."""

import math
import re
from collections.abc import Iterator, Sequence
from itertools import pairwise

from analysis.summaries.lines import Line
from analysis.summaries.statements.clauses import Clause
from analysis.summaries.statements.grammar import find_clause_start, is_whole_statement
from analysis.summaries.statements.phrases import Phrase
from analysis.summaries.statements.references import has_dangling_reference, replace_first_person
from analysis.summaries.statements.trimming import list_prefixes
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import WORD_CLASSES, compile_pattern, contains_phrase, get_class_stems
from analysis.text import get_lemma

MIN_WORD_COUNT = 4
MIN_LONG_MEETING_STEM_COUNT = 4
SHORTLIST_LENGTH = 40
MIN_SCORE = 0.8
MIN_LONG_MEETING_SCORE = 2.0
FIGURE_BONUS = 0.5
REPORT_WORD_BONUS = 0.6
OUTCOME_BONUS = 0.5
RECURRENCE_BONUS = 0.2
SMALL_TALK_PENALTY = 0.3
ROUGHNESS_PENALTY = 0.8
LONG_LINE_WORD_COUNT = 18
MAX_PLAN_LENGTH = 6
RETRACTION_CLAUSE_COUNT = 2
OPINION_PENALTY = 0.7
# Applied once per stem that an earlier key point has, so that the list covers several topics.
COVERED_STEM_PENALTY = 0.8

# Promises and plans are tasks or decisions. Those that were withdrawn must not return as key points.
PLAN = compile_pattern(
    "(i | we) <adverb>* (will | shall | should | can (?! not) | (am | are) going to | have? <decided>) | let"
)
# "I finished the migration" and "My pull request is waiting" are worth a line with a name. "I am sure" is not.
PROGRESS_REPORT_PATTERN = re.compile(r"N?PA?R*E[IT]?[DCN]|D")
SELF_EXPLANATORY_SUBJECT = compile_pattern("we all? | there | nobody | everyone | everybody | _* (people | team | work)")
MAIN_VERB_PATTERN = re.compile(r"[MAR]*(?:[VGE]?T|E(?=G))?[VZEG]")


def rank_key_points(transcript: Transcript, outcomes: Sequence[Line]) -> Iterator[Line]:
    """Yield the statements, best first. Those that give the background of one of `outcomes` rank higher."""
    outcome_stems = frozenset(stem for line in outcomes for stem in line.phrase.subject_stems)
    lines = [line for clause in transcript.clauses if (line := _build_line(clause, transcript))]
    scored = [(_score_line(line, outcome_stems, transcript), line) for line in lines]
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


def _build_line(clause: Clause, transcript: Transcript) -> Line | None:
    if len(clause.body) < MIN_WORD_COUNT or not _is_asserted(clause, transcript):
        return None
    min_stem_count = MIN_LONG_MEETING_STEM_COUNT if transcript.is_long else 2
    name = transcript.get_speaker_name(clause) if PROGRESS_REPORT_PATTERN.match(clause.body.shape) else None
    for prefix in list_prefixes(clause.body):
        phrase = replace_first_person(prefix, name)
        if len(prefix.stems) >= min_stem_count and prefix.subject_stems and _is_presentable(phrase):
            return None if transcript.has_misheard_word(phrase) else Line(phrase, clause.segment_indexes, clause)
    return None


def _is_asserted(clause: Clause, transcript: Transcript) -> bool:
    """Reject a question, a plan, an example, and a statement that is taken back at once."""
    following = transcript.get_following_clauses(clause, RETRACTION_CLAUSE_COUNT)
    return not (
        clause.is_question
        or PLAN.search(clause.body.words[:MAX_PLAN_LENGTH])
        or {"example", "instance", "or"}.intersection(clause.opening)
        or any(contains_phrase(other.spoken.words, "reversal") for other in following)
    )


def _is_presentable(phrase: Phrase) -> bool:
    return (
        len(phrase) >= MIN_WORD_COUNT
        and WORD_CLASSES["hedge"].isdisjoint(phrase.words)
        and WORD_CLASSES["vague_word"].isdisjoint(phrase.words)
        and not has_dangling_reference(phrase)
        and is_whole_statement(phrase)
        and not _is_about_conversation(phrase)
    )


def _is_about_conversation(phrase: Phrase) -> bool:
    """Match "We talked about the case", "The next slide is mine" and "The second option is cheaper"."""
    start = find_clause_start(phrase)
    if (
        start is None
        or contains_phrase(phrase.words, "procedure_noun")
        or contains_phrase(phrase.words, "procedure_phrase")
    ):
        return True
    subject = phrase[start.start() : start.end("subject")]
    if not subject.subject_stems and not SELF_EXPLANATORY_SUBJECT.fullmatch(subject.words):
        return True
    verb = MAIN_VERB_PATTERN.match(phrase.shape, start.start("verb"))
    return verb is not None and get_lemma(phrase.words[verb.end() - 1], "VERB") in WORD_CLASSES["conversation_verb"]


def _score_line(line: Line, outcome_stems: frozenset[str], transcript: Transcript) -> float:
    phrase = line.phrase
    relevance = _score_relevance(phrase, outcome_stems, transcript)
    specificity = transcript.sum_weights(phrase.stems) / math.sqrt(len(phrase.stems))
    penalty = (
        SMALL_TALK_PENALTY ** len(phrase.stems & transcript.small_talk_stems - outcome_stems)
        * OPINION_PENALTY ** (line.clause is not None and contains_phrase(line.clause.opening, "opinion"))
        * ROUGHNESS_PENALTY ** _count_rough_spots(phrase)
    )
    # A statement of two words, such as "Sultanas will be next", has to report something.
    is_informative = relevance > 0 and (len(phrase.stems) > 2 or not phrase.stems.isdisjoint(get_class_stems("report_word")))
    return (1 + relevance) * specificity * penalty if is_informative else 0.0


def _score_relevance(phrase: Phrase, outcome_stems: frozenset[str], transcript: Transcript) -> float:
    """Return 0 for an aside: a statement with no figure, no news and no word that the meeting returns to."""
    has_figure = "C" in phrase.shape and "one" not in phrase.words
    has_date = not (WORD_CLASSES["month"] | WORD_CLASSES["weekday"]).isdisjoint(phrase.words)
    return (
        FIGURE_BONUS * (has_figure or has_date)
        + REPORT_WORD_BONUS * min(len(phrase.stems & get_class_stems("report_word")), 2)
        + OUTCOME_BONUS * (not outcome_stems.isdisjoint(phrase.subject_stems))
        + RECURRENCE_BONUS * any(transcript.stem_counts[stem] > 1 for stem in phrase.subject_stems)
    )


def _count_rough_spots(phrase: Phrase) -> int:
    """Count what makes a line read like speech: pronouns, extra clauses, and gaps where a hesitation was cut out."""
    gap_count = sum(not 0 <= token.start - previous.end <= 1 for previous, token in pairwise(phrase.tokens))
    return gap_count + len(re.findall(r"[SWHKXYP]", phrase.shape)) + len(phrase) // LONG_LINE_WORD_COUNT
