"""Finds what a meeting left open: matters put off, and questions that nobody could answer."""

import re
from typing import NamedTuple

from analysis.summaries.decisions.constructions import find_wording
from analysis.summaries.decisions.wordings import Commitment
from analysis.summaries.lines import Line
from analysis.summaries.statements.antecedents import resolve_references
from analysis.summaries.statements.clauses import Clause
from analysis.summaries.statements.fluency import is_fluent
from analysis.summaries.statements.phrases import Phrase, parse_imperative
from analysis.summaries.statements.references import has_dangling_reference
from analysis.summaries.statements.trimming import list_prefixes
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import WORD_CLASSES, compile_pattern, contains_phrase, get_class_stems

DEFERRED_CLAUSE_COUNT = 4

_PLAN = (
    "((we | i) <adverb>* (will | can | should | could | shall | are going to)? <adverb>* ((need | have) to)? | let us)"
)
_PRONOUN = "(that | this | it)"
_WH = "(whether | if | who | what | when | where | which | why | how)"
_HAS_NOT_DECIDED = "have not yet? (decided | agreed | settled | figured out | worked out)"
_MUST_DECIDE = f"will? (need | have | have yet) to (decide | figure out | work out) | {_HAS_NOT_DECIDED}"
_IS_UNSURE = "we still? (do not yet? know | are still? not sure) | (i am)? still not sure | i still do not know"
_IS_UNKNOWN = f"{_IS_UNSURE} | nobody knows | it is still? (unclear | not clear)"


class Rewrite(NamedTuple):
    """The line is `verb`, followed by the words that the group `rest` of `pattern` matches."""

    verb: str
    pattern: str


REWRITES = (
    # "Let's table the permits until April."
    Rewrite("defer", f"{_PLAN} <defer> (?P<rest> _+ (until | till) _+)"),
    # "Let's come back to annual pricing once the test ends." "Park the rebrand for now."
    Rewrite("revisit", f"({_PLAN}? <revisit> | {_PLAN} <defer>) (?P<rest> _+?) (for now | for today)? $"),
    Rewrite("revisit", "<defer> (?P<rest> _+) for now $"),
    # "We'll discuss the budget next week."
    Rewrite("", f"{_PLAN} (?P<rest> <discuss> _+ <later> _*)"),
    # "We still need to decide whether to renew the lease."
    Rewrite("decide", f"we <adverb>* ({_MUST_DECIDE}) (?P<rest> ({_WH} | on) _+?) yet? $"),
    # "We don't know yet when the permit arrives."
    Rewrite("find out", f"({_IS_UNKNOWN}) yet? (?P<rest> {_WH} _+?) yet? $"),
    # "The open question is who pays for shipping."
    Rewrite("work out", f"_? (open | remaining | big)? question (is | remains) (?P<rest> {_WH} _+)"),
    # "One thing we haven't figured out is who pays for shipping."
    Rewrite("work out", f"(_{{1,2}} thing that? | what) we still? ({_MUST_DECIDE}) yet? is (?P<rest> {_WH} _+)"),
    # "We're still waiting on the permit."
    Rewrite("", "(?P<rest> we (are still? waiting (on | for | to hear) | still? have not heard) _+)"),
    # "The venue is still undecided."
    Rewrite("", "(?P<rest> _{1,8} (is | are | remains) <unresolved> _*)"),
)
DEFERRAL = compile_pattern(f"{_PLAN}? ((<revisit> | <defer>) {_PRONOUN} | <discuss> {_PRONOUN} _{{0,3}} <later>)")
UNKNOWN_REPLY = compile_pattern("<opening_filler>* <unknown>")


def rank_follow_ups(transcript: Transcript) -> list[Line]:
    """Return the open matters, those closest to the meeting's topics first."""
    lines = [line for clause in transcript.clauses if (line := _build_line(clause, transcript))]
    return sorted(lines, key=lambda line: -transcript.sum_weights(line.phrase.subject_stems))


def _build_line(clause: Clause, transcript: Transcript) -> Line | None:
    if clause.is_question:
        return _quote_question(clause, transcript) if _is_unanswered(clause, transcript) else None
    return _rewrite_clause(clause, transcript) or _find_deferred_matter(clause, transcript)


def _rewrite_clause(clause: Clause, transcript: Transcript) -> Line | None:
    for verb, pattern in REWRITES:
        if match := compile_pattern(pattern).match(clause.body.words):
            phrase = resolve_references(parse_imperative(verb) + clause.body[match.groups["rest"]], clause, transcript)
            prefix = next(filter(_is_presentable, list_prefixes(phrase)), None)
            return Line(prefix, clause.segment_indexes, clause) if prefix else None
    return None


def _find_deferred_matter(clause: Clause, transcript: Transcript) -> Line | None:
    """Return the proposal or question that the "that" of "Let's park that" stands for."""
    if not DEFERRAL.match(clause.body.words):
        return None
    for other in reversed(transcript.get_preceding_clauses(clause, DEFERRED_CLAUSE_COUNT)):
        wording = find_wording(other.body)
        if wording.is_imperative and wording.commitment == Commitment.NONE and _is_presentable(wording.phrase):
            segment_indexes = tuple(dict.fromkeys(other.segment_indexes + clause.segment_indexes))
            return Line(parse_imperative("decide whether to") + wording.phrase, segment_indexes, other)
        if other.is_question:
            return _quote_question(other, transcript)
    return None


def _quote_question(clause: Clause, transcript: Transcript) -> Line | None:
    is_specific = len(clause.body.subject_stems) >= (2 if transcript.is_long else 1)
    if is_specific and _is_whole_question(clause.body):
        return Line(clause.body, clause.segment_indexes, clause, is_question=True)
    return None


def _is_unanswered(question: Clause, transcript: Transcript) -> bool:
    """Match "When is the audit?" "No idea.", but not "Not yet, but Ana has offered."."""
    replies = transcript.get_following_clauses(question, 2)
    if not replies or replies[0].speaker == question.speaker or "but" in replies[-1].opening:
        return False
    return UNKNOWN_REPLY.match(replies[0].spoken.words) is not None


def _is_whole_question(phrase: Phrase) -> bool:
    """Check the words after the inverted verb, which would look like a restart in a statement."""
    opening = re.match(r"(W[QJRN]*)?[AM]R?P?", phrase.shape)
    return (
        opening is not None
        and not has_dangling_reference(phrase[: opening.end()])
        and not contains_phrase(phrase.words, "procedure_noun")
        and _is_presentable(phrase[opening.end() :])
    )


def _is_presentable(phrase: Phrase) -> bool:
    # An indirect question may end in its verb: "when the audit is".
    checked = phrase[:-1] if re.search(r"W.*NA$", phrase.shape) else phrase
    return (
        bool(phrase.subject_stems - get_class_stems("procedure_noun"))
        and is_fluent(checked, clause_count=1)
        and not has_dangling_reference(phrase)
        and WORD_CLASSES["vague_word"].isdisjoint(phrase.words)
        and not contains_phrase(phrase.words, "procedure_phrase")
    )
