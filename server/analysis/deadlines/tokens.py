"""Splits text into the terminal symbols of the grammar. Case, fillers and punctuation between words are discarded."""

import re
from collections.abc import Iterator, Sequence
from typing import Any, NamedTuple

from lemminflect import getAllLemmas

from analysis.deadlines.lexicon import LEXICON, MAX_PHRASE_LENGTH_BY_FIRST_WORD
from analysis.deadlines.word_lists import FUNCTION_WORDS, OBJECT_STARTS, WORD_LISTS

PATTERN_BY_SYMBOL = {
    "NUMERIC_DATE": r"\d{1,4}(?P<separator>[-/.])\d{1,2}(?P=separator)\d{1,4}(?![-/.]?\d)",
    "NUMBER_PAIR": r"\d{1,2} ?/ ?(?:\d{4}|\d{1,2})\b|\d{4}[-/](?:0\d|1[0-2])\b",
    "CLOCK": r"\d{1,2}(?:[:h]\d\d){1,2}",
    "DECIMAL": r"\d{1,2}\.\d{1,2}(?![\d%]|\.\d)",
    "AMOUNT": r"[$£€₹#]\d+(?:[.,]\d+)*|\d{5,}|\d+(?:\.\d+|,\d{3}\b)+%?|\d+%",
    "ORDINAL": r"\d{1,2}(?:st|nd|rd|th)\b",
    "YEAR": r"(?:19|20)\d\d",
    "SHORT_YEAR": r"'\d\d\b(?![' ]*[\w:'])",
    "NUMBER": r"\d+",
    "WORD": r"'s\b|[^\W\d_]+(?:'(?!s\b)[^\W\d_]+)?",
}
TOKEN_PATTERN = re.compile(
    "|".join(f"(?P<{symbol}>{pattern})" for symbol, pattern in PATTERN_BY_SYMBOL.items()), re.IGNORECASE
)
FILLERS = frozenset(WORD_LISTS["fillers"])
EXPANSIONS = {word: expansion.split() for word, expansion in WORD_LISTS["expansions"].items()}


class Token(NamedTuple):
    """The characters `text[start:end]`. `symbol` is a lower-case word or an upper-case category such as WEEKDAY."""

    symbol: str
    value: Any
    start: int
    end: int


def tokenize_text(text: str) -> list[Token]:
    """Return the tokens of `text`, with the longest lexicon phrase at each position as one token."""
    words = list(split_words(text))
    symbols = tuple(word.symbol for word in words)
    tokens = []
    index = 0
    while index < len(words):
        token, next_index = words[index], index + 1
        max_end_index = min(index + MAX_PHRASE_LENGTH_BY_FIRST_WORD.get(token.symbol, 0), len(words))
        for end_index in range(max_end_index, index, -1):
            if entry := LEXICON.get(symbols[index:end_index]):
                token, next_index = Token(*entry, token.start, words[end_index - 1].end), end_index
                break
        tokens.append(token)
        index = next_index
    return tokens


def split_words(text: str) -> Iterator[Token]:
    for match in TOKEN_PATTERN.finditer(text.replace("’", "'")):
        symbol, characters = str(match.lastgroup), match.group().lower()
        if symbol in ("NUMBER", "ORDINAL", "YEAR"):
            yield Token(symbol, int(characters[:-2] if symbol == "ORDINAL" else characters), *match.span())
        elif symbol == "SHORT_YEAR":
            yield Token("YEAR", 2000 + int(characters[1:]), *match.span())
        elif symbol != "WORD":
            yield Token(symbol, characters, *match.span())
        elif characters not in FILLERS:
            for word in EXPANSIONS.get(characters, (characters,)):
                yield Token(word, word, *match.span())


def get_symbol(tokens: Sequence[Token], index: int) -> str:
    """Return the symbol at `index`, or an empty string when `index` is out of range."""
    return tokens[index].symbol if 0 <= index < len(tokens) else ""


def is_content_word(tokens: Sequence[Token], index: int) -> bool:
    """Whether the token at `index` continues the phrase before it: "the second *draft*", "before May *leaves*".

    An imperative starts a new clause instead ("by the second *book* the venue"), and so does a name.
    """
    symbol = get_symbol(tokens, index)
    if symbol in ("EVENT_NOUN", "EVENT_VERB", "UNDATED_PERIOD"):
        return get_symbol(tokens, index + 1) not in OBJECT_STARTS
    if not symbol.islower() or symbol in FUNCTION_WORDS:
        return False
    lemmas = getAllLemmas(symbol)
    is_imperative = symbol in lemmas.get("VERB", ()) and get_symbol(tokens, index + 1) in OBJECT_STARTS
    return bool(lemmas.keys() - {"ADV"}) and not is_imperative
