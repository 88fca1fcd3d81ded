"""Splits text into words with character offsets. Punctuation is an attribute of a word, so rules can ignore it."""

import re
from collections.abc import Iterator, Sequence
from typing import NamedTuple

from analysis.text.lexicon import WORD_CLASSES
from analysis.text.tagging import tag_words
from analysis.text.word_lists import DATA_DIRECTORY, load_word_map

CONTRACTIONS = load_word_map(DATA_DIRECTORY / "contractions.txt")
CLITIC_WORDS = {"'ll": "will", "'m": "am", "'re": "are", "'ve": "have", "'d": "would", "n't": "not", "'s": "'s"}

_LETTER = r"[\w\u0300-\u036f]"
_INNER_MARK = r"(?:['’./@&+-]|://|(?<=\d)[,:](?=\d))"
WORD_PATTERN = re.compile(rf"[$£€¥₹#@]?{_LETTER}+(?:{_INNER_MARK}{_LETTER}+)*[%+#]*|[&+=]")
CLITIC_PATTERN = re.compile(r"(?<=\w)(?:n't|'(?:ll|m|re|ve|d|s))$")
OPENING_MARKS = "\"'“‘([¿¡-"


class Token(NamedTuple):
    """`text` is `segment.text[start:end]`. `word` is its lower-case full form: "will" for "'ll"."""

    text: str
    word: str
    start: int
    end: int
    segment_index: int = 0
    tag: str = ""
    opening_punctuation: str = ""
    punctuation: str = ""
    is_clitic: bool = False


def tokenize(text: str, *, segment_index: int = 0) -> list[Token]:
    """Split `text` into tagged words: "I'll go." gives "i", "will" and "go", whose `punctuation` is "."."""
    parts = [part for match in WORD_PATTERN.finditer(text) for part in _split_contraction(match)]
    tags = tag_words([word for word, _, _ in parts])
    tokens = []
    opening = _split_gap(" " + text[: parts[0][1]])[1] if parts else ""
    for index, (word, start, end) in enumerate(parts):
        gap = text[end : parts[index + 1][1]] if index + 1 < len(parts) else text[end:] + " "
        closing, next_opening = _split_gap(gap)
        is_clitic = index > 0 and parts[index - 1][2] == start
        tokens.append(Token(text[start:end], word, start, end, segment_index, tags[index], opening, closing, is_clitic))
        opening = next_opening
    return tokens


def join_tokens(tokens: Sequence[Token]) -> str:
    return "".join(spell_tokens(tokens))


def spell_tokens(tokens: Sequence[Token]) -> Iterator[str]:
    """Yield each token with its space and punctuation. A clitic without its host is written in full: "will"."""
    for index, token in enumerate(tokens):
        if token.is_clitic and index > 0 and tokens[index - 1].end == token.start:
            yield token.text + token.punctuation
        else:
            text = token.word if token.is_clitic else token.text
            yield f"{' ' if index else ''}{token.opening_punctuation}{text}{token.punctuation}"


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def _split_gap(gap: str) -> tuple[str, str]:
    """Split the characters between two words into the first word's closing marks and the second's opening marks."""
    if gap == " ":
        return "", ""
    closing = gap.rstrip(OPENING_MARKS)
    if not closing[-1:].isspace():
        return gap, ""
    return closing.rstrip().replace("\n", " "), gap[len(closing) :]


def _split_contraction(match: re.Match[str]) -> Iterator[tuple[str, int, int]]:
    """Yield `(word, start, end)` once, or twice for a contraction."""
    word = match.group().lower().replace("’", "'")
    start, end = match.span()
    if word in CONTRACTIONS:
        host, clitic, clitic_text = CONTRACTIONS[word].split()
    elif clitic_match := CLITIC_PATTERN.search(word):
        clitic_text = clitic_match.group()
        host, clitic = word.removesuffix(clitic_text), CLITIC_WORDS[clitic_text]
        if clitic == "'s" and host in WORD_CLASSES["non_possessor"]:
            clitic = "is"
    else:
        yield word, start, end
        return
    yield host, start, end - len(clitic_text)
    yield clitic, end - len(clitic_text), end
