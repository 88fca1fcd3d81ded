"""Rebuilds sentences from segments, which a recogniser cuts at pauses rather than at sentence ends."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property, lru_cache

from analysis.text.boundaries import find_sentence_ends
from analysis.text.disfluencies import remove_disfluencies
from analysis.text.tokens import Token, join_tokens, spell_tokens, tokenize
from analysis.types import Segment

MAX_BACKCHANNEL_LENGTH = 2
# Punctuated speech has a comma or a question mark about every 10 words.
MAX_WORDS_PER_MARK = 60
MIN_RUN_ON_LENGTH = 20
INNER_MARK_PATTERN = re.compile(r"[,?]")


@dataclass(frozen=True)
class Sentence:
    """One speaker's sentence without disfluencies. `tokens` is never empty, and keeps the segments' offsets."""

    speaker: str | None
    tokens: tuple[Token, ...]

    @cached_property
    def text(self) -> str:
        return join_tokens(self.tokens)

    @cached_property
    def words(self) -> tuple[str, ...]:
        return tuple(token.word for token in self.tokens)

    @cached_property
    def segment_indexes(self) -> tuple[int, ...]:
        return tuple(dict.fromkeys(token.segment_index for token in self.tokens))

    def get_token_indexes(self, start: int, end: int) -> range:
        """Return the indexes of the tokens that overlap `text[start:end]`."""
        indexes = []
        offset = 0
        for index, (token, part) in enumerate(zip(self.tokens, spell_tokens(self.tokens), strict=True)):
            offset += len(part)
            word_end = offset - len(token.punctuation)
            if word_end > start and word_end - len(token.text) < end:
                indexes.append(index)
        return range(indexes[0], indexes[-1] + 1) if indexes else range(0)


def build_sentences(segments: Sequence[Segment]) -> list[Sentence]:
    """Return the sentences of `segments` in the order in which they start."""
    return list(_build_sentences(tuple(segments)))


# Action items and the summary read the same transcript one after the other.
@lru_cache(maxsize=1)
def _build_sentences(segments: tuple[Segment, ...]) -> list[Sentence]:
    unpunctuated_indexes = _find_unpunctuated_indexes(segments)
    sentences = [
        sentence
        for speaker, tokens in group_turns(segments)
        for sentence in _split_turn(speaker, remove_disfluencies(tokens), unpunctuated_indexes)
    ]
    return sorted(sentences, key=lambda sentence: sentence.tokens[0].segment_index)


def is_punctuated(segments: Sequence[Segment]) -> bool:
    """Tell whether punctuation shows the grammar, rather than being absent or only marking pauses."""
    word_count = sum(len(segment.text.split()) for segment in segments)
    mark_count = sum(len(INNER_MARK_PATTERN.findall(segment.text)) for segment in segments)
    has_full_stop = any(segment.text.endswith(".") for segment in segments)
    return word_count <= MAX_WORDS_PER_MARK * (mark_count + has_full_stop)


def group_turns(segments: Sequence[Segment]) -> list[tuple[str | None, list[Token]]]:
    """Join a speaker's consecutive segments, also across a listener's "Mm-hmm". Passages are never joined."""
    turns: list[tuple[str | None, list[Token]]] = []
    open_turn: tuple[str | None, list[Token]] = (None, [])
    for segment_index, segment in enumerate(segments):
        tokens = tokenize(segment.text, segment_index=segment_index)
        if segment.speaker is not None and segment.speaker == open_turn[0]:
            open_turn[1].extend(tokens)
            continue
        turns.append((segment.speaker, tokens))
        if not _is_backchannel(tokens):
            open_turn = turns[-1]
    return turns


def _find_unpunctuated_indexes(segments: Sequence[Segment]) -> set[int]:
    """A recogniser can also lose the punctuation of a single long segment. Passages are taken as written."""
    has_punctuation = is_punctuated(segments)
    return {
        index
        for index, segment in enumerate(segments)
        if segment.speaker is not None and (not has_punctuation or _is_run_on(segment.text))
    }


def _is_run_on(text: str) -> bool:
    return text.count(" ") >= MIN_RUN_ON_LENGTH and not any(mark in text for mark in ",.?")


def _is_backchannel(tokens: Sequence[Token]) -> bool:
    return len(tokens) <= MAX_BACKCHANNEL_LENGTH and all(token.tag == "UH" for token in tokens)


def _split_turn(speaker: str | None, tokens: Sequence[Token], unpunctuated_indexes: set[int]) -> Iterator[Sentence]:
    start = 0
    for end in find_sentence_ends(tokens, unpunctuated_indexes=unpunctuated_indexes):
        inner_tokens = (_drop_pause_mark(tokens[index], tokens[index + 1]) for index in range(start, end - 1))
        yield Sentence(speaker, (*inner_tokens, tokens[end - 1]))
        start = end


def _drop_pause_mark(token: Token, next_token: Token) -> Token:
    """Remove the full stop that a recogniser put at a pause inside a sentence."""
    if token.segment_index != next_token.segment_index and "." in token.punctuation:
        return token._replace(punctuation="")
    return token
