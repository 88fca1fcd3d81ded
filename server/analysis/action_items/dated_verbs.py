"""Finds a task's verb from its deadline, for sentences whose opening is unusual or misheard."""

from analysis.action_items.utterances import DeadlineMention, Utterance
from analysis.action_items.verb_forms import get_infinitive
from analysis.action_items.vocabulary import NAME, WORDS, compile_pattern

MAX_VERB_DISTANCE = 10
SPECIFIC_VERBS = WORDS["work_verb"] - WORDS["non_task_verb"] - WORDS["light_verb"]

OBJECT = compile_pattern("<particle>? (the | a | an | our | your | their | another | some | those | it | them | NAME)")
NON_TASK_LEAD = compile_pattern(
    """(not | never | no | nobody | if | was | were | would | might | used | went | thought | considered)
    _{0,4} $
    | (we | they | he | she | it | that | who) _? $ | (has | have | had) $
    | (decided | agreed | (told | asked | wanted) _) to $"""
)
MISHEARD_FUTURE_LEAD = compile_pattern("(i (?! have | had) _? | please | kindly | <everyone>) $")


def find_dated_verb(utterance: Utterance, deadline: DeadlineMention) -> int | None:
    """Return the index of "issue" in "pays all to issue the letters by Friday"."""
    stop = deadline.indexes.start
    indexes = range(max(0, stop - MAX_VERB_DISTANCE), stop - 1)
    return next((index for index in indexes if _is_task_verb(utterance, index, deadline)), None)


def _is_task_verb(utterance: Utterance, index: int, deadline: DeadlineMention) -> bool:
    symbol, preceding = utterance.symbols[index], utterance.symbols[:index]
    if symbol == NAME or get_infinitive(symbol) not in SPECIFIC_VERBS or not OBJECT.match(utterance.symbols, index + 1):
        return False
    if utterance.tokens[index].punctuation or utterance.get_symbol(index - 1) in {
        "the",
        "a",
        "an",
        "our",
        "my",
        "your",
    }:
        return False
    if symbol in WORDS["invariant_verb"] and preceding[-1:] == ("'s",):
        return False
    if symbol in SPECIFIC_VERBS or symbol.endswith("ing"):
        return NON_TASK_LEAD.search(preceding) is None
    # A past form contradicts a deadline, so "I ordered the part by Friday" was "I'll order the part by Friday".
    return deadline.tokens[0].word in {"by", "within", "tomorrow", "next"} and bool(
        MISHEARD_FUTURE_LEAD.search(preceding)
    )
