"""Finds the verb that follows a construction, in the form that the construction requires."""

import re

from analysis.action_items.constructions import Construction, SpeechAct, VerbForm
from analysis.action_items.noun_phrases import find_noun_phrases, read_noun_phrase
from analysis.action_items.utterances import Utterance
from analysis.action_items.vocabulary import WORDS, compile_pattern
from analysis.text import get_lemma, get_rarity, is_base_verb, is_common_word

MIN_TRADE_VERB_RARITY = 0.68

MOTION = """(run | nip | pop | head | go | come | pass | swing | log | hop | jump)
    (<particle> | by)? there? DATE* and
    | go (?= <frequent_task_verb>)
    | (go | come) (?! <particle> | <preposition>) (?= _ (the | a | an | it | them | NAME))"""
PADDING = compile_pattern(f"(<padding> | DATE | {MOTION})*")
PADDING_WITH_NAME = compile_pattern(
    f"NAME* (<padding> | DATE | {MOTION} | be (a | an) _ and | help (me | us) to? (?= <work_verb>))*"
)
OBJECT_START = compile_pattern("the | a | an | that | this | those | these | all | both | every | it | them | our | my")
UNINFLECTED_WORD_PATTERN = re.compile(r"[a-z-]+(?<!ing)(?<!ed)(?<!ly)")
PASSIVE_AUXILIARIES = frozenset({"been", "is", "are", "'s", "get", "gets"})
RESULT_VERBS = {"done": "finish", "ready": "prepare"}


def find_verb_index(utterance: Utterance, construction: Construction, index: int) -> int | None:
    """Return the index of the task's verb, given the index after the construction's pattern."""
    if construction.verb_form is VerbForm.ABSENT:
        is_pronoun = utterance.get_symbol(index) in WORDS["object_pronoun"] | {"you"}
        return index - 1 if is_pronoun or read_noun_phrase(utterance, index) else None
    if construction.implied_verb:
        return index
    if construction.verb_form in {VerbForm.RESULT, VerbForm.DELAYED_INFINITIVE, VerbForm.PASSIVE_CLAUSE}:
        return _find_verb_after_object(utterance, index, construction.verb_form)
    padding = (PADDING_WITH_NAME if construction.act is SpeechAct.REQUEST else PADDING).match(utterance.symbols, index)
    verb_index = padding.end if padding else index
    if has_verb_form(utterance, verb_index, construction.verb_form):
        return verb_index
    # "Try" is padding in "try and call", and the verb in "try the union" or "try calling".
    return verb_index - 1 if verb_index > index and utterance.symbols[verb_index - 1] == "try" else None


def has_verb_form(utterance: Utterance, index: int, verb_form: VerbForm) -> bool:
    symbol = utterance.get_symbol(index)
    is_inflected = get_lemma(symbol, "VERB") != symbol
    if verb_form in {VerbForm.INFINITIVE, VerbForm.ACTION_NOUN}:
        return (symbol.islower() and is_base_verb(symbol) and get_infinitive(symbol) == symbol) or _is_unlisted_verb(
            utterance, index
        )
    if verb_form is VerbForm.GERUND or utterance.get_symbol(index - 1) in {"need", "needs", "wants", "with"}:
        return is_inflected and symbol.endswith(
            ("ing",) if verb_form is VerbForm.GERUND else ("ing", "ed", "done", "sent")
        )
    if verb_form is VerbForm.PRESENT:
        return (
            is_inflected
            and symbol.endswith("s")
            and get_lemma(symbol, "VERB") in WORDS["work_verb"] - WORDS["non_task_verb"] - {"turn", "work"}
        )
    return (is_inflected and not symbol.endswith(("ing", "s"))) or symbol in WORDS["invariant_verb"]


def get_infinitive(word: str) -> str:
    """Return "send" for "sent", and "prepare" for the "ready" of "I need it ready"."""
    if word in RESULT_VERBS:
        return RESULT_VERBS[word]
    return word if is_base_verb(word) and word != "found" else get_lemma(word, "VERB")


def is_work_verb(verb: str) -> bool:
    """Accept a listed verb, and any verb that is rare enough to be a term of some trade: "flameproof"."""
    is_listed = not WORDS["work_verb"].isdisjoint({verb, verb.removeprefix("re"), verb.rpartition("-")[2]})
    return is_listed or get_rarity(verb) >= MIN_TRADE_VERB_RARITY


def _is_unlisted_verb(utterance: Utterance, index: int) -> bool:
    """Match "X-ray the pack" and "will invoice it": a word that the dictionary has as no verb, before an object."""
    symbol, previous_symbol = utterance.get_symbol(index), utterance.get_symbol(index - 1)
    if not UNINFLECTED_WORD_PATTERN.fullmatch(symbol) or not OBJECT_START.match(utterance.symbols, index + 1):
        return False
    if is_common_word(symbol):
        return previous_symbol == "will" and utterance.get_tag(index) == "NN"
    return index > 0 and symbol not in WORDS["non_name"]


def _find_verb_after_object(utterance: Utterance, start: int, verb_form: VerbForm) -> int | None:
    """Return the index of the verb in "the gate fixed", "it ready" or "the gate to fix"."""
    ends = [phrase.indexes.stop for phrase in find_noun_phrases(utterance) if phrase.indexes.start == start]
    if utterance.get_symbol(start) in WORDS["object_pronoun"] | {"they"}:
        ends.append(start + 1)
    for end in ends:
        symbol = utterance.get_symbol(end)
        if verb_form is VerbForm.RESULT and (symbol == "ready" or has_verb_form(utterance, end, VerbForm.PARTICIPLE)):
            return end
        if verb_form is VerbForm.DELAYED_INFINITIVE and symbol == "to" and is_base_verb(utterance.get_symbol(end + 1)):
            return end + 1
        if (
            verb_form is VerbForm.PASSIVE_CLAUSE
            and symbol in PASSIVE_AUXILIARIES
            and has_verb_form(utterance, end + 1, VerbForm.PARTICIPLE)
        ):
            return end + 1
    return None
