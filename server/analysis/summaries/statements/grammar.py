"""Tells whole statements and instructions from the fragments of speech."""

import re

from analysis.summaries.statements.fluency import FINITE_GROUP_PATTERN, MAX_WORD_COUNT, is_fluent
from analysis.summaries.statements.phrases import Phrase
from analysis.summaries.statements.shapes import CLAUSE_START_PATTERN, NOUN_PHRASE
from analysis.summaries.vocabulary import WORD_CLASSES, compile_pattern

FRONTED_PHRASE_PATTERN = re.compile(rf"I{NOUN_PHRASE}(?=[PDX])|I(?=C)|[JQ]?N(?=P)|KR(?=[PD])|R(?=[PDX])")
FRONTED_TIME = compile_pattern(
    "(on | in | by | from | since) (last | next | this)? (<weekday> | <month> | <time_noun>)"
)
REDUCED_RELATIVE = compile_pattern("_ by | based | gone | given | taken | done | known | made (of | from) | compared")


def is_whole_statement(phrase: Phrase) -> bool:
    """Accept a subject, a finite verb and a complete ending: "The appeal brought in eighteen thousand"."""
    start = find_clause_start(phrase)
    if start is None or (start.end() == len(phrase) and phrase.words[-1] not in WORD_CLASSES["intransitive_verb"]):
        return False
    subject = phrase[start.start() : start.end("subject")]
    is_subordinate = not (WORD_CLASSES["clause_preposition"] | {"so", "but"}).isdisjoint(subject.words)
    has_wrong_agreement = _has_wrong_agreement(subject, verb=phrase[start.start("verb") : start.end()])
    # "The costs estimated by finance" is a noun phrase.
    predicate = phrase[start.start("verb") :]
    is_participle = start["verb"] == "E" and REDUCED_RELATIVE.match(predicate.words) and "C" not in predicate.shape
    # After a noun, a verb in -ed could be a participle, so the count of clauses does not include it.
    clause_count = int(FINITE_GROUP_PATTERN.search(phrase.shape, 0, start.end()) is not None)
    return not (is_subordinate or has_wrong_agreement or is_participle) and is_fluent(phrase, clause_count=clause_count)


def is_whole_imperative(phrase: Phrase) -> bool:
    """Accept a base verb and a complete ending: "Move the launch to March"."""
    return len(phrase) > 1 and phrase.shape[0] in "VA" and is_fluent(phrase, clause_count=0)


def find_clause_start(phrase: Phrase) -> re.Match[str] | None:
    """Match the subject and its verb in `phrase.shape`, also after a fronted phrase such as "in March"."""
    fronted = FRONTED_PHRASE_PATTERN.match(phrase.shape)
    fronted_time = FRONTED_TIME.match(phrase.words)
    index = max(fronted.end() if fronted else 0, fronted_time.end if fronted_time else 0)
    match = CLAUSE_START_PATTERN.match(phrase.shape[:MAX_WORD_COUNT], index)
    if match and any(token.punctuation for token in phrase.tokens[match.start() : min(match.end(), len(phrase) - 1)]):
        return None
    return match


def _has_wrong_agreement(subject: Phrase, *, verb: Phrase) -> bool:
    """Find "the button stick", "the button are" and "the buttons is"."""
    if not re.fullmatch(r"D?[JN]*N", subject.shape) or subject.words[-1] in WORD_CLASSES["collective_noun"]:
        return False
    if subject.tokens[-1].tag == "NNS":
        return subject.shape[0] == "D" and verb.words[0] in {"is", "was"}
    is_plural_verb = verb.shape == "V" and len(subject.stems) == 1
    return subject.tokens[-1].tag == "NN" and (is_plural_verb or verb.words[0] in {"are", "were"})
