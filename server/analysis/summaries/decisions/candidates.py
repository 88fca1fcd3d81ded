"""Collects the clauses that could be decisions and can be written as a whole line."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from analysis.summaries.decisions.constructions import find_wording
from analysis.summaries.decisions.cues import ASKING_CONSTRUCTIONS, CHOICE_VERB, MIN_CUE_SCORE, is_contested, score_cues
from analysis.summaries.decisions.wordings import Commitment, Wording
from analysis.summaries.statements.antecedents import resolve_references, restore_unit
from analysis.summaries.statements.clauses import Clause
from analysis.summaries.statements.grammar import is_whole_imperative, is_whole_statement
from analysis.summaries.statements.phrases import Phrase
from analysis.summaries.statements.references import is_self_contained
from analysis.summaries.statements.trimming import list_prefixes
from analysis.summaries.supersession import list_value_kinds
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import TIME_WORDS, WORD_CLASSES, compile_pattern, contains_phrase

# What follows one of these is not asserted.
UNASSERTING_WORDS = WORD_CLASSES["conditional"] | WORD_CLASSES["negation"] | WORD_CLASSES["hedge"] | {"before", "until"}
QUALIFYING_WORDS = WORD_CLASSES["conditional"] | {"or", "not", "only", "until", "except"}
TRANSITIVE_CHOICE = compile_pattern(
    "<choice_verb> | <inclusion_verb> | drop | we (want | need | will have | should have)"
)
OBJECT_PATTERN = re.compile(r"[DQ]?[RCJEN]*N(?=[WHSPY]|K[^DJN]|[IT][YOQHPW]|I.*[YOQH])")
# "The first one is that ...", "We must keep in mind that ..."
LEAD_IN = compile_pattern(
    "(is | are | was | in mind | clear | worked out | the fact | remember | certainty now?) that $"
)


@dataclass(frozen=True)
class Candidate:
    """`score` ranks the accepted candidates. `sources` are the clauses besides `clause` that the line cites."""

    clause: Clause
    wording: Wording
    cue_score: int
    score: float = 0.0
    sources: tuple[Clause, ...] = ()
    is_inferred: bool = False


def find_candidates(transcript: Transcript) -> list[Candidate]:
    return [candidate for clause in transcript.clauses if (candidate := _build_candidate(clause, transcript))]


def _build_candidate(clause: Clause, transcript: Transcript) -> Candidate | None:
    wording = _find_presentable_wording(clause, transcript) if clause.body.stems else None
    if wording is None or is_contested(clause, transcript) or contains_phrase(clause.spoken.words, "past_marker"):
        return None
    cue_score = score_cues(wording, clause, transcript)
    is_unanswered = (
        clause.is_question or wording.construction in {*ASKING_CONSTRUCTIONS, "fragment", "winner"}
    ) and cue_score < MIN_CUE_SCORE
    return None if is_unanswered else Candidate(clause, wording, cue_score)


def _find_presentable_wording(clause: Clause, transcript: Transcript) -> Wording | None:
    for wording in _list_wordings(clause.body):
        if (
            not clause.is_question
            or _is_confirmation_request(wording, clause)
            or wording.construction in ASKING_CONSTRUCTIONS
        ):
            phrase = resolve_references(restore_unit(wording.phrase, clause, transcript), clause, transcript)
            for prefix in (*list_prefixes(phrase), *_cut_after_object(phrase, wording)):
                if _is_presentable(shortened := replace(wording, phrase=prefix)):
                    return shortened
    return None


def _is_confirmation_request(wording: Wording, clause: Clause) -> bool:
    """Match "So we're going with Acme?", which has the word order of a statement."""
    states_choice = wording.construction in {"decided", "intention"} or CHOICE_VERB.match(wording.phrase.words)
    return bool(states_choice) and clause.body.shape[0] not in "WAM"


def _cut_after_object(phrase: Phrase, wording: Wording) -> list[Phrase]:
    """Keep "go for a rubber case" of a choice that then loses its way. A condition or an alternative is never cut."""
    verb = TRANSITIVE_CHOICE.match(phrase.words)
    if verb is None or wording.construction == "statement" or not QUALIFYING_WORDS.isdisjoint(phrase.words[verb.end :]):
        return []
    match = OBJECT_PATTERN.match(phrase.shape, verb.end)
    return [phrase[: match.end()]] if match else []


def _list_wordings(body: Phrase) -> Iterator[Wording]:
    """Yield the wording of `body`, then of a decision that starts inside it after a false start or a run-on."""
    yield find_wording(body)
    for index in range(1, len(body)):
        if body.words[index - 1] in UNASSERTING_WORDS or body.shape[index - 1] == "W":
            return
        if body.words[index] in {"we", "let"} and body.shape[index - 1] not in "MA":
            wording = find_wording(body[index:])
            is_firm = wording.commitment == Commitment.EXPLICIT or wording.phrase.words[:2] == ("do", "not")
            is_relative_clause = body.shape[index - 1] in "NH" and body.words[index - 1] not in TIME_WORDS
            if is_firm or not is_relative_clause:
                yield wording
        if body.words[index - 1] == "that" and LEAD_IN.search(body.words[max(index - 3, 0) : index]):
            yield find_wording(body[index:])


def _is_presentable(wording: Wording) -> bool:
    phrase = wording.phrase
    is_whole = is_whole_imperative if wording.is_imperative else is_whole_statement
    if "whether" in phrase.words:
        return False
    return is_self_contained(phrase) and is_whole(phrase) and _has_subject_matter(phrase) and not _is_procedure(wording)


def _has_subject_matter(phrase: Phrase) -> bool:
    """Accept "go with dahlias", "go with March" and "go with two sides", but not "go with three"."""
    value_kinds = set(list_value_kinds(phrase))
    has_date = bool(value_kinds & {"month", "weekday"})
    return bool(phrase.subject_stems) or has_date or re.search(r"CN(?!C)", phrase.shape) is not None


def _is_procedure(wording: Wording) -> bool:
    """Match "move on to the next item" and "discuss the budget"."""
    phrase = wording.phrase
    verb = re.match(r"(?:AR)?V|P[RMA]*V(?:TV)?", phrase.shape)
    if (
        verb
        and wording.commitment < Commitment.EXPLICIT
        and phrase.words[verb.end() - 1] in WORD_CLASSES["procedure_verb"]
    ):
        return wording.construction != "wish" or "T" in verb.group()
    if wording.construction != "placement" and contains_phrase(phrase.words, "procedure_phrase"):
        return True
    return wording.commitment < Commitment.EXPLICIT and contains_phrase(phrase.words, "procedure_noun")
