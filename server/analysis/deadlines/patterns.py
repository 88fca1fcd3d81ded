"""Rewrite rules over tokens.

A token pattern is a regular expression whose atoms are token symbols: "the? day:ORDINAL (of|in) month:MONTH".
The atom WORD is any lower-case word, and CLAUSE_GAP is up to ten tokens without a conjunction.
`name:` passes the value of the first token that it matches to the rule's function as the argument `name`. The
function can also declare the parameters `reference_date` and `event_dates`. Its result becomes the value of one token
that replaces the match; a result of None rejects the match.
"""

import inspect
import re
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from enum import Enum
from itertools import accumulate
from typing import Any, TypeVar

from analysis.deadlines.tokens import Token, is_content_word

Function = TypeVar("Function", bound=Callable[..., Any])

ELEMENT_PATTERN = re.compile(r"(?:(?P<name>\w+):)?(?:(?P<symbol>[\w']+)|\()|\s+")
INNERMOST_GROUP_PATTERN = re.compile(r"(\w+:)?\([^()]*\)[?*+]?")
REGEX_BY_WILDCARD = {"WORD": "[a-z']+ ", "CLAUSE_GAP": "(?:(?!and |but |then |so )[^ ]+ ){0,10}?"}


class Unresolved(Enum):
    """The value of a phrase that states a deadline but no single date. It propagates through enclosing rules."""

    UNRESOLVED = "unresolved"


UNRESOLVED = Unresolved.UNRESOLVED


@dataclass(frozen=True)
class Rule:
    symbol: str
    regex: re.Pattern[str]
    required_symbols: frozenset[str]
    is_phrase_final: bool
    function: Callable[..., Any]
    parameter_names: frozenset[str]


class RuleList(list[Rule]):
    """Rules in the order of their definition, which is their precedence."""

    def register(
        self,
        symbol: str,
        *patterns: str,
        after: str = "",
        before: str = "",
        not_before: str = "",
        is_phrase_final: bool = False,
    ) -> Callable[[Function], Function]:
        """Return a decorator that rewrites each of `patterns` to `symbol`.

        `after`, `before` and `not_before` are token patterns for context that is not consumed. With
        `is_phrase_final`, a match that a content word follows is rejected.
        """
        prefix = f"(?<![^ ])(?:{translate_pattern(after)})"
        suffix = f"(?={translate_pattern(before)})" + (f"(?!{translate_pattern(not_before)})" if not_before else "")

        def register_function(function: Function) -> Function:
            parameter_names = frozenset(inspect.signature(function).parameters)
            for pattern in patterns:
                regex = re.compile(f"{prefix}(?P<_body>{translate_pattern(pattern)}){suffix}")
                required_symbols = find_required_symbols(pattern)
                self.append(Rule(symbol, regex, required_symbols, is_phrase_final, function, parameter_names))
            return function

        return register_function


def translate_pattern(pattern: str) -> str:
    """Translate a token pattern to a regular expression over the output of `join_symbols`."""

    def translate_element(match: re.Match[str]) -> str:
        if match.group().isspace():
            return ""
        group_start = f"(?P<{match['name']}>" if match["name"] else "(?:"
        symbol = match["symbol"]
        return f"{group_start}{REGEX_BY_WILDCARD.get(symbol, symbol + ' ')})" if symbol else group_start

    return ELEMENT_PATTERN.sub(translate_element, pattern)


def find_required_symbols(pattern: str) -> frozenset[str]:
    """Return symbols that every match of `pattern` contains, so that most rules are skipped without a search."""
    while "(" in pattern:
        pattern = INNERMOST_GROUP_PATTERN.sub("", pattern)
    if "|" in pattern:
        return frozenset()
    symbols = (element.rpartition(":")[2] for element in pattern.split())
    return frozenset(symbol for symbol in symbols if symbol.isidentifier() and symbol not in REGEX_BY_WILDCARD)


def join_symbols(tokens: Sequence[Token]) -> str:
    return "".join(f"{token.symbol} " for token in tokens)


def compile_suffix_pattern(pattern: str) -> re.Pattern[str]:
    """Compile `pattern` to match the last tokens in the output of `join_symbols`."""
    return re.compile(f"(?<![^ ])(?:{translate_pattern(pattern)})$")


def apply_rules(rules: Sequence[Rule], tokens: list[Token], context: Mapping[str, Any]) -> list[Token]:
    """Apply each rule once, in order. `context` holds the arguments that do not come from tokens."""
    symbol_text, symbols = join_symbols(tokens), {token.symbol for token in tokens}
    for rule in rules:
        if rule.required_symbols <= symbols and rule.regex.search(symbol_text):
            tokens = rewrite_matches(rule, tokens, context)
            symbol_text, symbols = join_symbols(tokens), {token.symbol for token in tokens}
    return tokens


def rewrite_matches(rule: Rule, tokens: list[Token], context: Mapping[str, Any]) -> list[Token]:
    symbol_text = join_symbols(tokens)
    offsets = accumulate((len(token.symbol) + 1 for token in tokens), initial=0)
    index_by_offset = {offset: index for index, offset in enumerate(offsets)}
    rewritten_tokens: list[Token] = []
    copied_count = search_offset = 0
    while match := rule.regex.search(symbol_text, search_offset):
        start_index, end_index = (index_by_offset[offset] for offset in match.span("_body"))
        captures = {
            name: tokens[index_by_offset[match.start(name)]].value
            for name, matched_text in match.groupdict().items()
            if matched_text
        }
        value = evaluate_rule(rule, {**context, **captures})
        if value is None or (rule.is_phrase_final and is_content_word(tokens, end_index)):
            search_offset = match.start() + 1
            continue
        rewritten_tokens += tokens[copied_count:start_index]
        rewritten_tokens.append(Token(rule.symbol, value, tokens[start_index].start, tokens[end_index - 1].end))
        copied_count, search_offset = end_index, match.end()
    return rewritten_tokens + tokens[copied_count:]


def evaluate_rule(rule: Rule, values: Mapping[str, Any]) -> Any:
    arguments = {name: value for name, value in values.items() if name in rule.parameter_names}
    if UNRESOLVED in arguments.values():
        return UNRESOLVED
    try:
        return rule.function(**arguments)
    except (ValueError, OverflowError):
        # `date` raises these for a day that does not exist, such as 30 February or one after the year 9999.
        return UNRESOLVED
