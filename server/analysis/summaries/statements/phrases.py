"""A run of words with their shape, which can be sliced, joined and written out."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

from analysis.summaries.statements.shapes import compute_shape
from analysis.summaries.vocabulary import TIME_WORDS, WORD_CLASSES, get_class_stems
from analysis.text import STOP_WORDS, Token, capitalize_first, get_content_stems, is_common_word, stem_word, tokenize

NON_SUBJECT_WORDS = STOP_WORDS | TIME_WORDS
GENERIC_STEMS = get_class_stems("generic_noun") | get_class_stems("generic_adjective")


@dataclass(frozen=True)
class Phrase:
    """`shape` has one letter per token: see `shapes`."""

    tokens: tuple[Token, ...] = ()
    shape: str = ""

    def __len__(self) -> int:
        return len(self.tokens)

    def __getitem__(self, span: slice) -> "Phrase":
        return Phrase(self.tokens[span], self.shape[span])

    def __add__(self, other: "Phrase") -> "Phrase":
        return Phrase(self.tokens + other.tokens, self.shape + other.shape)

    @cached_property
    def words(self) -> tuple[str, ...]:
        return tuple(token.word for token in self.tokens)

    @cached_property
    def stems(self) -> frozenset[str]:
        return frozenset(get_content_stems(self.tokens))

    @cached_property
    def subject_stems(self) -> frozenset[str]:
        """The stems of the nouns and adjectives that say what the phrase is about."""
        pairs = zip(self.words, self.shape, strict=True)
        stems = frozenset(stem_word(word) for word, letter in pairs if letter in "NJ" and word not in NON_SUBJECT_WORDS)
        return stems - GENERIC_STEMS

    @cached_property
    def text(self) -> str:
        """The words with their inner commas and no other punctuation."""
        text = " ".join(map(_write_token, self.tokens, self.shape)).rstrip(",")
        return re.sub(r"\bcan not\b", "cannot", text.replace(" 's", "'s"))

    def lower_first_word(self) -> "Phrase":
        """Remove the capital that only marks the start of a sentence."""
        first = self.tokens[0]
        starts_name = len(self) > 1 and self.tokens[1].text.istitle() and self.shape[0] in "NJ"
        if not first.text.istitle() or first.word == "i" or starts_name or not is_common_word(first.word):
            return self
        return Phrase((first._replace(text=first.text.lower()), *self.tokens[1:]), self.shape)


def build_phrase(tokens: Sequence[Token]) -> Phrase:
    """Write the contractions of `tokens` in full and compute their shape."""
    expanded = tuple(_normalize_token(tokens, index) for index in range(len(tokens)))
    return Phrase(expanded, compute_shape(expanded))


def parse_phrase(text: str) -> Phrase:
    return build_phrase(tokenize(text))


def parse_imperative(text: str) -> Phrase:
    """Parse a text whose first word is known to be a verb."""
    phrase = parse_phrase(text)
    return Phrase(phrase.tokens, "V" + phrase.shape[1:]) if phrase else phrase


def write_sentence(phrase: Phrase, end_mark: str = ".") -> str:
    return capitalize_first(phrase.text) + end_mark


def _write_token(token: Token, letter: str) -> str:
    is_calendar_name = letter == "N" and (token.word in WORD_CLASSES["weekday"] or token.word in WORD_CLASSES["month"])
    text = capitalize_first(token.text) if is_calendar_name else token.text
    if token.word.startswith("to-") and token.word in TIME_WORDS:
        # The recogniser's spelling of "today" and "tomorrow".
        text = text.replace("-", "")
    if token.punctuation.startswith(("'", "’")) and text.endswith("s"):
        text += "'"
    return text + "," if "," in token.punctuation else text


def _normalize_token(tokens: Sequence[Token], index: int) -> Token:
    token, following = tokens[index], tokens[index + 1 : index + 3]
    if token.is_clitic:
        word = _expand_apostrophe_s(tokens[index - 1], token, following) if token.word in {"'s", "is"} else token.word
        return token._replace(text=word, word=word, is_clitic=False)
    if following and following[0].is_clitic and token.text.lower() != token.word:
        return token._replace(text=token.word)
    # A recogniser starts each segment with a capital, also in the middle of a sentence.
    is_segment_start = index > 0 and token.start == 0 and token.text.istitle() and token.word != "i"
    return token._replace(text=token.word) if is_segment_start and not token.tag.startswith("NN") else token


def _expand_apostrophe_s(host: Token, token: Token, following: Sequence[Token]) -> str:
    """Tell "Ana's report" from "Ana's writing the report" and "Ana's got the report"."""
    tags = [other.tag for other in following]
    has_object = tags[:1] in (["VBN"], ["VBD"]) and tags[1:] in (["DT"], ["PRP"], ["PRP$"], ["CD"])
    if has_object or any(other.word in WORD_CLASSES["perfect_participle"] for other in following[:1]):
        return "has"
    if tags[1:] == ["DT"] or host.word in STOP_WORDS:
        return "is"
    precedes_noun = re.match(r"((JJ\w?|VB[GN]|CD) )?(NN|VB[PZ]?\b)", " ".join(tags))
    return token.word if precedes_noun or not following else "is"
