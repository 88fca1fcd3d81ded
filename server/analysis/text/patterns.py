"""Regular expressions whose unit is the word, so that a language rule reads like the sentence that it matches."""

import re
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from itertools import groupby

_WORD = r"[\w'][\w'.-]*"
_WORD_CLASS = r"<\w+>"
_GROUP_START = r"\((?:\?P<\w+>|\?[=!])?"
_OPERATOR = r"[)|?*+$^]|\{\d*,?\d*\}"
ELEMENT_PATTERN = re.compile("|".join([_GROUP_START, _OPERATOR, _WORD_CLASS, _WORD]))


@dataclass(frozen=True)
class TokenMatch:
    """Indexes into the matched words. `groups` holds the named groups that took part in the match."""

    start: int
    end: int
    groups: Mapping[str, slice]


class TokenPattern:
    """A pattern over `Token.word` values: `TokenPattern("i (will | shall) <adverb>* (?P<verb> _)", word_classes)`.

    `_` is any word, and `<name>` is any phrase of `word_classes[name]`. Groups, alternatives, quantifiers,
    look-aheads, `^` and `$` are those of `re`.
    """

    def __init__(self, pattern: str, word_classes: Mapping[str, frozenset[str]] | None = None) -> None:
        elements = (_translate_element(element, word_classes or {}) for element in ELEMENT_PATTERN.findall(pattern))
        # The literal space lets `re` skip from word to word instead of trying the pattern at every character.
        self._regex = re.compile(f" ({''.join(elements)})")

    def match(self, words: Sequence[str], start: int = 0) -> TokenMatch | None:
        """Match at `words[start]`."""
        match = self._regex.match(_join_words(words[start:]))
        return _convert_match(match, start) if match else None

    def fullmatch(self, words: Sequence[str]) -> TokenMatch | None:
        match = self._regex.fullmatch(_join_words(words))
        return _convert_match(match) if match else None

    def search(self, words: Sequence[str]) -> TokenMatch | None:
        match = self._regex.search(_join_words(words))
        return _convert_match(match) if match else None

    def finditer(self, words: Sequence[str]) -> Iterator[TokenMatch]:
        text, position = _join_words(words), 0
        while match := self._regex.search(text, position):
            yield _convert_match(match)
            # A match's last space is the first of the next match.
            position = max(match.end() - 1, match.start() + 1)


def _translate_element(element: str, word_classes: Mapping[str, frozenset[str]]) -> str:
    if element == "_":
        return r"(?:\S+ )"
    if element == "^":
        return r"(?<!\S )"
    if element == "(":
        return "(?:"
    if re.fullmatch(_WORD_CLASS, element):
        return f"(?:{_build_prefix_tree(word_classes[element.strip('<>')])} )"
    return f"(?:{re.escape(element)} )" if re.fullmatch(_WORD, element) else element


@cache
def _build_prefix_tree(phrases: frozenset[str]) -> str:
    """Return "se(?:nd|t)" for "send" and "set", which is faster than a flat list. The longest phrase wins."""
    groups = groupby(sorted(phrases - {""}), key=lambda phrase: phrase[0])
    branches = [
        re.escape(letter) + _build_prefix_tree(frozenset(phrase[1:] for phrase in group)) for letter, group in groups
    ]
    if "" in phrases:
        branches.append("")
    return branches[0] if len(branches) == 1 else f"(?:{'|'.join(branches)})"


def _join_words(words: Sequence[str]) -> str:
    return f" {' '.join(words)} " if words else " "


def _convert_match(match: re.Match[str], offset: int = 0) -> TokenMatch:
    def get_slice(group: int | str) -> slice:
        return slice(*(offset + match.string.count(" ", 1, position) for position in match.span(group)))

    groups = {name: get_slice(name) for name, text in match.groupdict().items() if text is not None}
    whole = get_slice(1)
    return TokenMatch(whole.start, whole.stop, groups)
