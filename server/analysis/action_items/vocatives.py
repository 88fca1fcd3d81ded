"""Finds the names by which a speaker addresses someone, as opposed to talking about them."""

from collections.abc import Sequence

from analysis.action_items.utterances import Utterance
from analysis.action_items.vocabulary import DATE, NAME, WORDS, compile_pattern
from analysis.text import is_base_verb

AFTER_VOCATIVE = compile_pattern(
    """<finite_auxiliary> not? (you | we | i | there) | (is | was | does | did | has) (it | that | the | this | your)
    | you | your | i | we | please | what | how | where | when | why | who | any | anything | let us | do not | if
    | over to you | thanks | thank you | that is | it is | welcome | sorry | just | one more | quick | same | kindly"""
)
BEFORE_VOCATIVE = compile_pattern(
    """(thanks | thank you | cheers | hi | hello | hey | morning | afternoon | evening | welcome | bye | sorry | please
    | go ahead | go on | (^ | <opener> | hand | hand it) over to | over to you | (what | how) about you? | and you | start with you? | yes | yeah
    | well done | (good | nice | great) (one | point | work | job | question | idea)) $"""
)
NAME_LINKS = WORDS["preposition"] | {"and", "or", "is", "am", "was", "'s", "than", "like", "the", "not"}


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
    is_clause_start = utterance.is_clause_start(name.start)
    if AFTER_VOCATIVE.match(utterance.symbols, name.stop):
        return is_clause_start or not _is_object(utterance, name)
    if not is_clause_start:
        return False
    next_symbol = utterance.get_symbol(name.stop)
    if utterance.tokens[name.stop - 1].punctuation:
        return next_symbol not in {"who", "our", "he", "she", "from", "will", "is", "to", NAME}
    return is_base_verb(next_symbol) and next_symbol not in WORDS["finite_auxiliary"]


def _is_trailing_vocative(utterance: Utterance, name: range) -> bool:
    """Match "Thanks Ana", "How bad is it, Ana?" and "by Friday Ana"."""
    next_symbol = utterance.get_symbol(name.stop)
    if next_symbol in {"'s", "will", "is", "to", "has", "can", "said"}:
        return False
    if BEFORE_VOCATIVE.search(utterance.symbols[: name.start]):
        return True
    return next_symbol in {"", "please", DATE} and not _is_object(utterance, name)


def _is_object(utterance: Utterance, name: range) -> bool:
    """Match "with Ana" and "call Ana"."""
    if name.start == 0 or utterance.tokens[name.start - 1].punctuation:
        return False
    previous_symbol = utterance.symbols[name.start - 1]
    if previous_symbol == "and":
        return not utterance.is_clause_start(name.start - 1)
    is_verb = utterance.get_tag(name.start - 1).startswith("VB") or previous_symbol in WORDS["contact_verb"]
    return is_verb or previous_symbol in NAME_LINKS
