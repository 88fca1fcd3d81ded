"""Decides from its neighbouring tokens whether a date is a deadline."""

from collections.abc import Sequence

from analysis.deadlines.patterns import compile_suffix_pattern, join_symbols
from analysis.deadlines.tokens import Token, get_symbol, is_content_word
from analysis.deadlines.word_lists import DETERMINERS, WORD_LISTS, build_alternation

NON_DEADLINE_WORDS = frozenset(WORD_LISTS["non_deadline_words"])
COMPLETION_WORDS = frozenset(WORD_LISTS["completion_words"])
DELIVERY_VERBS = frozenset(WORD_LISTS["delivery_verbs"])
SCHEDULING_VERBS = frozenset(WORD_LISTS["scheduling_verbs"])
# The excluded words are also objects: "do that Friday", "call her tomorrow".
ATTRIBUTIVE_DETERMINERS = DETERMINERS - {"this", "that", "these", "those", "her"}
EVENT_OBJECT_PATTERN = compile_suffix_pattern("(for|about|from|of) EVENT on")
NEGATION_PATTERN = compile_suffix_pattern("(not|instead of|rather than) (on|by|before|in)|(can't|cannot) (do|make)")
POSTPONEMENT_PATTERN = compile_suffix_pattern(f"{build_alternation('postponing_verbs')} WORD* to")
LIMIT_PATTERN = compile_suffix_pattern("(wait|slip|go|run|it) past")
CONTEXT_LENGTH = 8


def is_deadline(tokens: Sequence[Token], index: int, first_symbol: str) -> bool:
    """Whether the DAY token at `index`, whose first terminal is `first_symbol`, can state when work is due."""
    preceding_tokens = tokens[max(0, index - CONTEXT_LENGTH) : index]
    if is_possessive(tokens, index) or is_negated(preceding_tokens):
        return False
    if first_symbol in ("in", "within", "before", "VAGUE") or is_postponement(preceding_tokens):
        return True
    return bool(LIMIT_PATTERN.search(join_symbols(preceding_tokens))) or not (
        get_symbol(tokens, index - 1) in NON_DEADLINE_WORDS
        or is_attribute(tokens, index, has_article=first_symbol == "the")
        or is_date_of_object(preceding_tokens)
    )


def is_possessive(tokens: Sequence[Token], index: int) -> bool:
    """Example: "Friday's meeting", but not "Friday's fine" or "before Friday's run"."""
    if get_symbol(tokens, index + 1) != "'s" or get_symbol(tokens, index - 1) in ("by", "before"):
        return False
    return get_symbol(tokens, index + 2) not in WORD_LISTS["acceptance_words"]


def is_negated(preceding_tokens: Sequence[Token]) -> bool:
    """Example: "not on Friday", "I can't do Friday"."""
    return bool(NEGATION_PATTERN.search(join_symbols(preceding_tokens)))


def is_postponement(preceding_tokens: Sequence[Token]) -> bool:
    """Example: "the report slips to Tuesday", "push it back to Tuesday", but not "move the launch to March"."""
    return bool(POSTPONEMENT_PATTERN.search(join_symbols(preceding_tokens)))


def is_attribute(tokens: Sequence[Token], index: int, *, has_article: bool) -> bool:
    """Example: "the June 5th party", "the end of month report", but not "on the Friday"."""
    if get_symbol(tokens, index - 1) in ATTRIBUTIVE_DETERMINERS:
        return get_symbol(tokens, index - 2) not in ("by", "on", "before") or is_content_word(tokens, index + 1)
    has_preposition = get_symbol(tokens, index - 1) in ("by", "before", "until")
    return has_article and not has_preposition and is_content_word(tokens, index + 1)


def is_date_of_object(preceding_tokens: Sequence[Token]) -> bool:
    """Example: "book the room for Friday", "slides for the demo on Friday", but not "have it ready for Friday"."""
    symbols = [token.symbol for token in preceding_tokens]
    if symbols[-1:] == ["for"] and len(symbols) > 1:
        is_due = not COMPLETION_WORDS.isdisjoint(symbols[-2:]) or not DELIVERY_VERBS.isdisjoint(symbols)
        return not is_due or not SCHEDULING_VERBS.isdisjoint(symbols)
    return bool(EVENT_OBJECT_PATTERN.search(join_symbols(preceding_tokens))) and "ready" not in symbols
