"""Finds the names by which a speaker addresses someone, as opposed to talking about them."""

from collections.abc import Sequence

from analysis.action_items.names import is_listed_name
from analysis.action_items.utterances import Utterance
from analysis.action_items.vocabulary import DATE, NAME, WORDS, compile_pattern
from analysis.text import get_lemma, is_base_verb

AFTER_VOCATIVE = compile_pattern(
    """<finite_auxiliary> not? (you | we | i | there) | (is | was | does | did | has) (it | that | the | this | your)
    | you | your | i | we | please | what | how | where | when | why | who | any | anything | let us | do not | if
    | over to you | thanks | thank you | that is | it is | welcome | sorry | just | one more | quick | same | kindly
    | the | those | think you | (because | since) you | there is | do one thing | have the | first $ | next $
    | (is | 's) (up | next) $"""
)
QUESTION_TO_LISTENER = compile_pattern("what about | how (is | are | about) | where are (we | you)")
BEFORE_VOCATIVE = compile_pattern(
    """(thanks | thank you | cheers | hi | hello | hey | morning | afternoon | evening | welcome | bye | sorry
    | please | go ahead | go on | (^ | <opener> | hand | hand it) over to | over to you | (what | how) about you?
    | and you | start with you? | yes | yeah | am i (speaking | talking) (to | with) | is (this | that) | well done
    | (good | nice | great) (one | point | work | job | question | idea)) $"""
)
AFTER_MENTIONED_NAME = frozenset({"who", "our", "he", "she", "from", "will", "to", NAME})
OBJECT_VERBS = WORDS["contact_verb"] | WORDS["transfer_verb"] | {"want", "need", "expect", "have", "see"}
NON_COMMAND_VERBS = WORDS["finite_auxiliary"] | {"still", "even", "say", "last", "back", "well", "up", "down", "like"}
NAME_LINKS = WORDS["preposition"] | WORDS["name_link"] | {NAME}


def find_vocatives(utterance: Utterance) -> list[range]:
    """Return the token indexes of each address. "Mei and Hamish, that's you" has one, of three tokens."""
    return [
        indexes
        for indexes in _join_name_pairs(utterance, list(utterance.find_names()))
        if _is_leading_vocative(utterance, indexes) or _is_trailing_vocative(utterance, indexes)
    ]


def _join_name_pairs(utterance: Utterance, names: Sequence[range]) -> list[range]:
    joined: list[range] = []
    for name in names:
        is_pair = joined and utterance.symbols[joined[-1].stop : name.start] == ("and",)
        if is_pair and not utterance.tokens[joined[-1].stop - 1].punctuation:
            joined[-1] = range(joined[-1].start, name.stop)
        else:
            joined.append(name)
    return joined


def _is_leading_vocative(utterance: Utterance, name: range) -> bool:
    """Match "Ana, the report", "Ana can you" and "Ana send the report"."""
    if is_object(utterance, name.start):
        return QUESTION_TO_LISTENER.match(utterance.symbols, name.stop) is not None
    if AFTER_VOCATIVE.match(utterance.symbols, name.stop):
        return True
    next_symbol = utterance.get_symbol(name.stop)
    if not utterance.tokens[name.stop - 1].punctuation:
        return is_base_verb(next_symbol) and next_symbol not in NON_COMMAND_VERBS
    if next_symbol == "is":
        is_parenthetical = name.start > 0 and utterance.get_tag(name.start - 1).startswith("VB")
        return is_parenthetical or "?" in utterance.tokens[-1].punctuation
    return utterance.is_clause_start(name.start) and next_symbol not in AFTER_MENTIONED_NAME


def _is_trailing_vocative(utterance: Utterance, name: range) -> bool:
    """Match "Thanks Ana", "How bad is it, Ana?" and "by Friday Ana"."""
    next_symbol = utterance.get_symbol(name.stop)
    if next_symbol in {"'s", "will", "is", "to", "has", "can", "said"}:
        return False
    if BEFORE_VOCATIVE.search(utterance.symbols[: name.start]):
        return True
    if not next_symbol and _is_complete_question(utterance, name.start):
        return True
    return next_symbol in {"", "please", DATE} and not is_object(utterance, name.start)


def _is_complete_question(utterance: Utterance, end: int) -> bool:
    """Match the words before the name in "how's he walking Aoife"."""
    is_participle = utterance.get_symbol(end - 1).endswith("ing") and utterance.symbols[end - 1] not in NAME_LINKS
    return is_participle and not {"how", "what"}.isdisjoint(utterance.symbols[:end])


def is_object(utterance: Utterance, index: int) -> bool:
    """Tell whether the name at `index` belongs to the word before it: "with Ana", "call Ana"."""
    if index == 0 or utterance.tokens[index - 1].punctuation:
        return False
    previous_symbol = utterance.symbols[index - 1]
    if previous_symbol == NAME:  # A given name after another capitalised word starts a name: "to Norwich Anna".
        return is_listed_name(utterance.tokens[index - 1].word) or not is_listed_name(utterance.tokens[index].word)
    if utterance.symbols[index - 2 : index] in {("is", "it"), ("was", "it")}:
        return index == 2
    if previous_symbol == "and":
        return utterance.get_symbol(index - 2) in {NAME, "you", "me"} and not utterance.tokens[index - 2].punctuation
    is_verb = (
        utterance.get_tag(index - 1) in {"VB", "VBP", "VBZ", "VBG"}
        or get_lemma(previous_symbol, "VERB") in OBJECT_VERBS
        or (utterance.get_symbol(index - 2) == "to" and is_base_verb(previous_symbol))
    )
    return is_verb or previous_symbol in NAME_LINKS
