"""Scores the signs around a clause that it settles a matter. A score of `MIN_CUE_SCORE` makes a decision."""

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
    "(shall | should | are | do) we (?! have | know | all here | on) | which | are we all happy"
)
CHOICE_VERB = compile_pattern("(do not)? <choice_verb>")
AGREEMENT = compile_pattern("<agreement>")
CONFIRMATION_TAGS = frozenset({"okay", "ok", "agreed", "alright", "deal"})
ENDORSEMENT = compile_pattern("<agreement>? that? <endorsement>")
ASKING_CONSTRUCTIONS = frozenset({"proposal", "idea", "question", "poll"})


def score_cues(wording: Wording, clause: Clause, transcript: Transcript) -> int:
    score = wording.commitment + _score_verb(wording)
    if _is_ratified(clause, transcript):
        return score + MIN_CUE_SCORE
    acceptance_score = _score_acceptance(clause, transcript)
    if wording.construction in ASKING_CONSTRUCTIONS:
        # A tentative idea needs more than a "yeah".
        return score + 2 if acceptance_score > (wording.construction == "idea") else 0
    if wording.construction in {"suggestion", "option"}:
        return score + acceptance_score - (wording.construction == "option") if acceptance_score else 0
    if wording.construction == "order":
        return score + 2 if _answers_choice_question(wording, clause, transcript) else 0
    return (
        score
        + min(_count_conclusion_markers(clause, transcript), 1 + wording.is_imperative)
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
    return reply is not None and not is_negative and compile_pattern("<refusal>").match(reply.spoken.words) is not None


def _score_verb(wording: Wording) -> int:
    if not wording.is_imperative:
        return 2 * (wording.construction == "retention")
    verb = wording.phrase.words[wording.phrase.shape.index("V")]
    if CHOICE_VERB.match(wording.phrase.words):
        return 2
    if verb in WORD_CLASSES["policy_verb"]:
        # The simple present also describes habits: "We keep the logs for a week."
        return 1 if wording.construction == "present" else 2
    is_refusal = wording.phrase.words[:2] == ("do", "not") and wording.construction != "present"
    return (verb in WORD_CLASSES["weak_policy_verb"]) + is_refusal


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
    if contains_phrase(clause.spoken.words, "ratification"):
        return True
    for other in transcript.get_following_clauses(clause, REPLY_CLAUSE_COUNT + 1):
        if RATIFICATION.search(other.spoken.words) and len(other.body.stems) <= 2 and not _has_own_subject(other):
            return True
        if len(other.body.stems) > 1:
            break
    return any(
        contains_phrase(other.spoken.words, "vote") and other.speaker == clause.speaker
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
        if other.is_question and CHOICE_QUESTION.match(other.body.words):
            is_direct = wording.is_imperative and clause.index - other.index <= DIRECT_ANSWER_DISTANCE
            if is_direct or other.body.stems & clause.body.stems:
                return True
    return False
