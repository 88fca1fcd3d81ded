"""Scores the signs around a clause that it settles a matter. A score of `MIN_CUE_SCORE` makes a decision."""

import re
from itertools import takewhile

from analysis.summaries.decisions.wordings import Wording
from analysis.summaries.statements.clauses import Clause
from analysis.summaries.supersession import has_figure
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import WORD_CLASSES, compile_pattern, contains_phrase

MIN_CUE_SCORE = 3
REPLY_CLAUSE_COUNT = 2
QUESTION_CLAUSE_COUNT = 6
DIRECT_ANSWER_DISTANCE = 2
MAX_RESPONSE_LENGTH = 2

RATIFICATION = compile_pattern("<ratification> | ^ <opening_filler>* <short_ratification> then? $")
CHOICE_QUESTION = compile_pattern(
    "(shall | should | are | do) we (?! have | know | all here | on) | ^ which | the question is whether"
)
CHOICE_VERB = compile_pattern("(do not)? <choice_verb>")
AGREEMENT = compile_pattern("<agreement>")
CONFIRMATION_TAGS = frozenset({"okay", "ok", "agreed", "alright", "deal"})
ENDORSEMENT = compile_pattern("<agreement>? that? <endorsement>")
PLAN_CONSTRUCTIONS = frozenset({"intention", "progressive", "present", "suggestion"})
ASKING_CONSTRUCTIONS = frozenset({"proposal", "idea", "question", "poll"})


def score_cues(wording: Wording, clause: Clause, transcript: Transcript) -> int:
    if wording.construction in {"fragment", "winner"}:
        return MIN_CUE_SCORE * _picks_option(wording, clause, transcript)
    if wording.construction == "progressive" and not WORD_CLASSES["shortfall_word"].isdisjoint(wording.phrase.words):
        return 0
    score = wording.commitment + _score_verb(wording, clause, transcript)
    if _is_ratified(clause, transcript):
        return score + MIN_CUE_SCORE
    acceptance_score = _score_acceptance(clause, transcript)
    if clause.is_question or wording.construction in ASKING_CONSTRUCTIONS:
        # A tentative idea needs more than a "yeah".
        return score + 2 if acceptance_score > (wording.construction == "idea") else 0
    if wording.construction in {"suggestion", "option"}:
        return score + acceptance_score - (wording.construction == "option") if acceptance_score else 0
    if wording.construction == "order":
        return score + 2 if _answers_choice_question(wording, clause, transcript) else 0
    return (
        score
        + min(_count_conclusion_markers(clause, transcript), 1 + wording.is_imperative)
        + _is_ruling(wording, clause, transcript)
        + max(acceptance_score, _names_value(wording))
        * (wording.construction == "intention" and not transcript.is_long)
        + 2 * (acceptance_score > 0 and _asks_for_confirmation(clause))
        + 2 * contains_phrase(clause.spoken.words, "policy_marker")
        + MIN_CUE_SCORE * contains_phrase(clause.spoken.words, "rule_marker")
        + 2 * _answers_choice_question(wording, clause, transcript)
    )


def is_contested(clause: Clause, transcript: Transcript) -> bool:
    """Tell whether the first reply is an objection: "Let's drop the demo." "No, sales needs it."."""
    reply = _find_reply(clause, transcript)
    is_negative = not WORD_CLASSES["negation"].isdisjoint(clause.body.words)
    asks_for_objections = clause.body.words[:1] == ("any",)
    if reply is None or is_negative or asks_for_objections:
        return False
    return compile_pattern("<refusal>").match(reply.spoken.words) is not None


def _score_verb(wording: Wording, clause: Clause, transcript: Transcript) -> int:
    if not wording.is_imperative:
        has_definite_subject = wording.phrase.words[0] in {"the", "our"}
        return (1 + has_definite_subject) * (wording.construction == "retention")
    verb = wording.phrase.words[wording.phrase.shape.index("V")]
    # "Let's do the buffet" and "We take the flat" choose only among options that were just discussed.
    was_light_verb = wording.phrase.words[:2] == ("go", "with") and "with" not in clause.body.words
    if (was_light_verb and wording.construction in PLAN_CONSTRUCTIONS) or (
        verb == "take" and re.fullmatch("VDJ?N+", wording.phrase.shape)
    ):
        is_conclusion = "instead" in clause.spoken.words or has_figure(wording.phrase)
        return 2 if is_conclusion or _find_earlier_mentions(wording, clause, transcript) else -1
    if CHOICE_VERB.match(wording.phrase.words):
        return 2
    if verb in WORD_CLASSES["policy_verb"]:
        # The simple present also describes habits: "We keep the logs for a week."
        return 1 if wording.construction == "present" else 2
    is_refusal = wording.phrase.words[:2] == ("do", "not") and wording.construction != "present"
    return (verb in WORD_CLASSES["weak_policy_verb"]) + is_refusal


def _picks_option(wording: Wording, clause: Clause, transcript: Transcript) -> bool:
    """Match "Oak, then." and the answer to "Do we want oak or pine?". A bare noun phrase is otherwise no decision."""
    preceding = transcript.get_preceding_clauses(clause, QUESTION_CLAUSE_COUNT)
    if not wording.phrase.subject_stems or transcript.is_long:
        return False
    if wording.construction == "winner":
        return any(contains_phrase(other.spoken.words, "vote") or "vote" in other.body.stems for other in preceding)
    questions = [other for other in preceding[-DIRECT_ANSWER_DISTANCE - 1 :] if _is_choice_question(other)]
    if clause.body.words[-1] == "only":
        return bool(questions) or clause.spoken.words[-1] == "then" or _is_ratified(clause, transcript)
    sources = _find_earlier_mentions(wording, clause, transcript)
    is_concluded = clause.spoken.words[-1] in {"then", "so"} or contains_phrase(clause.spoken.words, "ratification")
    return any(is_concluded or (other in questions and "or" in other.body.words) for other in sources)


def _find_earlier_mentions(wording: Wording, clause: Clause, transcript: Transcript) -> list[Clause]:
    preceding = transcript.get_preceding_clauses(clause, QUESTION_CLAUSE_COUNT)
    return [other for other in preceding if not other.body.stems.isdisjoint(wording.phrase.subject_stems)]


def _is_ruling(wording: Wording, clause: Clause, transcript: Transcript) -> bool:
    """Match a turn that opens with "Fine, the van stays" or "We're not hiring", but not after a factual question."""
    previous = transcript.get_preceding_clauses(clause, REPLY_CLAUSE_COUNT + 1)
    turn_start = list(takewhile(lambda other: other.speaker == clause.speaker, reversed(previous)))
    if transcript.is_long or any(len(other.spoken) > MAX_RESPONSE_LENGTH for other in turn_start):
        return False
    if any(other.is_question and not _is_choice_question(other) for other in previous[-len(turn_start) - 1 :]):
        return False
    if wording.construction == "progressive":
        return wording.phrase.words[:2] == ("do", "not") or not {"then", "fine", "great"}.isdisjoint(clause.opening)
    if wording.construction == "prohibition":
        return not {"then", "fine", "so"}.isdisjoint(clause.opening)
    return wording.construction in {"retention", "placement"} and _count_conclusion_markers(clause, transcript) > 0


def _names_value(wording: Wording) -> bool:
    """Match "use Stripe" and "charge ten dollars", which choose between options."""
    return has_figure(wording.phrase) or any(token.text.istitle() for token in wording.phrase.tokens[1:2])


def _count_conclusion_markers(clause: Clause, transcript: Transcript) -> int:
    """Count 2 in "Fine. We hold the story, then."."""
    words = set(clause.opening) | ({"then"} & set(clause.spoken.words[-1:]))
    for other in transcript.get_preceding_clauses(clause, 1):
        if other.speaker == clause.speaker and len(other.spoken) <= MAX_RESPONSE_LENGTH:
            words.update(other.spoken.words)
    return len(WORD_CLASSES["conclusion_marker"] & words)


def _asks_for_confirmation(clause: Clause) -> bool:
    """Match "So the piano goes to the church, okay?"."""
    last = clause.spoken.tokens[-1]
    return last.word in CONFIRMATION_TAGS and "?" in last.punctuation


def _is_ratified(clause: Clause, transcript: Transcript) -> bool:
    """Match "..., that's final", a reply of "Agreed", and "Motion carries, ..."."""
    if contains_phrase(clause.opening, "vote") or (
        contains_phrase(clause.spoken.words, "ratification") and not clause.is_question
    ):
        return True
    for other in transcript.get_following_clauses(clause, REPLY_CLAUSE_COUNT + 1):
        if RATIFICATION.search(other.spoken.words) and len(other.body.stems) <= 2 and not _has_own_subject(other):
            return True
        if len(other.body.stems) > 1 or other.body.words[-1:] in {("no",), ("only",)}:
            break
    return any(
        other.speaker == clause.speaker and len(other.body.stems) <= 2 and contains_phrase(other.spoken.words, "vote")
        for other in transcript.get_preceding_clauses(clause, REPLY_CLAUSE_COUNT)
    )


def _has_own_subject(clause: Clause) -> bool:
    """In "so they're one forty, and that's final", the ratified statement is in the clause itself."""
    return clause.body.words[:1] in {("they",), ("he",), ("she",)}


def _score_acceptance(clause: Clause, transcript: Transcript) -> int:
    """Return 2 for a reply of "Good idea", and 1 for "Yeah", which may only show attention."""
    reply = _find_reply(clause, transcript)
    if reply is None or not WORD_CLASSES["objection"].isdisjoint(reply.spoken.words):
        return 0
    return 2 if ENDORSEMENT.match(reply.spoken.words) else int(AGREEMENT.match(reply.spoken.words) is not None)


def _find_reply(clause: Clause, transcript: Transcript) -> Clause | None:
    following = transcript.get_following_clauses(clause, REPLY_CLAUSE_COUNT)
    return next((other for other in following if other.speaker != clause.speaker), None)


def _answers_choice_question(wording: Wording, clause: Clause, transcript: Transcript) -> bool:
    """Match "Should we drill before the rains?" ... "We shall drill in July."."""
    for other in transcript.get_preceding_clauses(clause, QUESTION_CLAUSE_COUNT):
        if _is_choice_question(other):
            is_direct = wording.is_imperative and clause.index - other.index <= DIRECT_ANSWER_DISTANCE
            if is_direct or other.body.stems & clause.body.stems:
                return True
    return False


def _is_choice_question(clause: Clause) -> bool:
    """The word order of "for May do we hire a band" shows a question that has lost its question mark."""
    words = clause.body.words
    return CHOICE_QUESTION.search(words) is not None and (clause.is_question or words[0] != "which")
