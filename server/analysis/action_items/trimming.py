"""Removes from a task's words whatever a reader does not need."""

from analysis.action_items.noun_phrases import NOUN_TAGS
from analysis.action_items.task_objects import (
    get_words,
)
from analysis.action_items.vocabulary import compile_pattern
from analysis.text import Token, capitalize_first, join_tokens

MIN_WORD_COUNT = 3
MAX_WORD_COUNT = 16
MIN_SHORTENED_WORD_COUNT = 5
TAIL = compile_pattern("<tail>+ $")
HEDGE = compile_pattern(
    "(the | a)? (maybe | kind of | sort of) (?= the | a | an) | maybe | probably | basically | really | a bit (?= more)"
)
DANGLING_WORDS = compile_pattern("(for | of | with | about | from | at | as | that | what | which | how | is)+ $")


def format_text(tokens: list[Token]) -> str:
    tokens = _remove_stray_commas(_remove_stray_letters(_remove_dangling_words(_shorten_text(tokens))))
    return capitalize_first(_remove_unpaired_marks(join_tokens(tokens).rstrip(",.;:?!-–—… ")))


def remove_hedges(tokens: list[Token]) -> list[Token]:
    """Turn "at the kind of the layout" into "at the layout"."""
    hedge_indexes = {index for match in HEDGE.finditer(get_words(tokens)) for index in range(match.start, match.end)}
    return [token for index, token in enumerate(tokens) if index not in hedge_indexes]


def remove_tail(tokens: list[Token]) -> list[Token]:
    tail = TAIL.search(get_words(tokens[1:]))
    return tokens[: tail.start + 1] if tail else tokens


def _remove_dangling_words(tokens: list[Token]) -> list[Token]:
    """Drop the end of "review the options for what", whose speaker broke off."""
    dangling = DANGLING_WORDS.search(get_words(tokens[MIN_WORD_COUNT:]))
    return tokens[: MIN_WORD_COUNT + dangling.start] if dangling else tokens


def _remove_stray_letters(tokens: list[Token]) -> list[Token]:
    """Drop the "m" of "test it with m some users", but not the letter of "plan b" or "the x axis"."""
    stray_tokens = {
        token
        for previous, token, following in zip(tokens, tokens[1:], tokens[2:], strict=False)
        if len(token.text) == 1
        and token.text in "bcdfghjklmnpqrstvw"
        and following.tag == "DT"
        and previous.tag in {"IN", "TO"}
    }
    return [token for token in tokens if token not in stray_tokens]


def _remove_stray_commas(tokens: list[Token]) -> list[Token]:
    """A comma outside a list was put at a pause: "redo the retention, chart"."""
    if not {"and", "or"}.isdisjoint(get_words(tokens)):
        return tokens
    return [
        token._replace(punctuation="") if token.punctuation == "," and token.tag not in {"JJ", "VBN"} else token
        for token in tokens
    ]


def _remove_unpaired_marks(text: str) -> str:
    """Drop the bracket or quotation mark of a task that starts or ends inside them."""
    if text.count("(") != text.count(")"):
        text = text.replace("(", "").replace(")", "")
    return text.replace('"', "").rstrip(",.") if text.count('"') % 2 else text


def _shorten_text(tokens: list[Token]) -> list[Token]:
    """Cut a long text after the last noun that fits and that a preposition or a conjunction follows."""
    if len(tokens) <= MAX_WORD_COUNT:
        return tokens
    cut_indexes = (
        index
        for index in range(MAX_WORD_COUNT, MIN_SHORTENED_WORD_COUNT - 1, -1)
        if tokens[index].tag in {"IN", "TO", "CC", "WDT"} and tokens[index - 1].tag in NOUN_TAGS
    )
    return remove_tail(tokens[: next(cut_indexes, MAX_WORD_COUNT)])
