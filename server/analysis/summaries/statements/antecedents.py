"""Replaces the "it" of "We'll postpone it" with what was under discussion."""

import re

from analysis.summaries.statements.clauses import Clause
from analysis.summaries.statements.phrases import Phrase
from analysis.summaries.statements.trimming import remove_final_punctuation
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import TIME_WORDS, WORD_CLASSES

ANTECEDENT_CLAUSE_COUNT = 4
OBJECT_PRONOUN_PATTERN = re.compile(r"(?<=V)[YOH](?![NJ]*N|[MAVZPD])")
DEFINITE_PHRASE_PATTERN = re.compile(r"D[JCN]*N")


def resolve_object_pronoun(phrase: Phrase, clause: Clause, transcript: Transcript) -> Phrase:
    """Return `phrase` unchanged unless a question or plan just before it names exactly one thing that fits."""
    match = OBJECT_PRONOUN_PATTERN.search(phrase.shape)
    if not match or phrase.words[match.start()] not in {"it", "them", "that"}:
        return phrase
    if re.search(r"N.*[KS]", phrase.shape[: match.start()]) or phrase.words[match.start() - 1] in {
        "make",
        "do",
        "have",
    }:
        return phrase
    is_plural = phrase.words[match.start()] == "them"
    for other in reversed(transcript.get_preceding_clauses(clause, ANTECEDENT_CLAUSE_COUNT)):
        if things := _find_definite_phrases(other.body, is_plural=is_plural):
            is_under_discussion = other.is_question or other.body.words[0] in {"we", "let"}
            if is_under_discussion and len(things) == 1:
                return phrase[: match.start()] + things[0] + phrase[match.end() :]
            break
    return phrase


def _find_definite_phrases(body: Phrase, *, is_plural: bool) -> list[Phrase]:
    if body.words[:2] == ("what", "about") and re.fullmatch(r"D?[JN]*N", body.shape[2:]):
        return [remove_final_punctuation(body[2:])]
    phrases = (body[match.start() : match.end()] for match in DEFINITE_PHRASE_PATTERN.finditer(body.shape))
    return [
        remove_final_punctuation(phrase).lower_first_word()
        for phrase in phrases
        if phrase.words[0] in {"the", "our"}
        and (phrase.tokens[-1].tag == "NNS") == is_plural
        and phrase.words[-1] not in TIME_WORDS | WORD_CLASSES["generic_noun"]
    ]
