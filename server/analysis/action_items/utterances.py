"""Stage 1: sentences with their names and deadlines marked, which is the form that every rule reads."""

from collections.abc import Collection, Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import groupby

from analysis.action_items.name_positions import is_team_name
from analysis.action_items.names import NameDetector
from analysis.action_items.respelling import respell_sentence
from analysis.action_items.time_allowances import find_time_allowances
from analysis.action_items.vocabulary import DATE, NAME, WORDS, compile_pattern
from analysis.deadlines import find_deadlines, find_event_dates, resolve_due_date
from analysis.text import Sentence, Token, build_sentences
from analysis.types import Segment

# About five minutes of talk.
LONG_MEETING_UTTERANCE_COUNT = 80
MAX_REPLY_DISTANCE = 5
QUESTION_START = compile_pattern(
    """<opener>* NAME* (who | what | when | where | why | how | which | any | anything | anyone | anybody
    | <finite_auxiliary> not? (i | you | we | they | he | she | there | <someone>) | (is | was | does | did | has) _)"""
)


@dataclass(frozen=True)
class DeadlineMention:
    """`indexes` are the positions of `tokens` in their utterance."""

    indexes: range
    tokens: tuple[Token, ...]
    expression: str
    due_date: date | None
    is_time_allowance: bool = False


@dataclass(frozen=True, eq=False)
class Utterance:
    """The sentence at `index` of the meeting. `symbols` has each token's word, NAME, DATE, TEAM_NAME or IT."""

    index: int
    speaker: str | None
    tokens: tuple[Token, ...]
    symbols: tuple[str, ...]
    deadlines: tuple[DeadlineMention, ...]

    @property
    def is_question(self) -> bool:
        return "?" in self.tokens[-1].punctuation or QUESTION_START.match(self.symbols) is not None

    def get_symbol(self, index: int) -> str:
        """Return "" outside the utterance."""
        return self.symbols[index] if 0 <= index < len(self.symbols) else ""

    def get_tag(self, index: int) -> str:
        """Return "" outside the utterance, and NAME or DATE for their words."""
        symbol = self.get_symbol(index)
        return symbol if symbol in {"", NAME, DATE} else self.tokens[index].tag

    def is_clause_start(self, index: int) -> bool:
        if index == 0 or self.tokens[index - 1].punctuation or self.tokens[index].start == 0:
            return True
        return self.symbols[index - 1] == DATE or self.symbols[index - 1] in WORDS["opener"]

    def find_names(self) -> Iterator[range]:
        """Yield the token indexes of each name. A comma separates two names."""
        start = None
        for index, token in enumerate(self.tokens):
            if self.symbols[index] == NAME:
                start = index if start is None else start
                if self.get_symbol(index + 1) != NAME or (token.punctuation and token.word not in WORDS["title"]):
                    yield range(start, index + 1)
                    start = None

    def get_tokens(self, indexes: Sequence[int]) -> tuple[Token, ...]:
        return tuple(self.tokens[index] for index in indexes)


def build_utterances(
    segments: Sequence[Segment], *, reference_date: date, known_names: Collection[str] = ()
) -> list[Utterance]:
    sentences = [respell_sentence(sentence) for sentence in build_sentences(segments)]
    speakers = {segment.speaker for segment in segments if segment.speaker}
    name_detector = NameDetector(sentences, {*known_names, *speakers})
    event_dates = find_event_dates([sentence.text for sentence in sentences], reference_date=reference_date)
    utterances = []
    for index, sentence in enumerate(sentences):
        deadlines = tuple(_find_deadline_mentions(sentence, reference_date, event_dates))
        symbols = _build_symbols(sentence, name_detector.find_name_indexes(sentence), deadlines)
        utterances.append(Utterance(index, sentence.speaker, sentence.tokens, symbols, deadlines))
    return utterances


def get_reply(utterances: Sequence[Utterance], utterance: Utterance) -> list[Utterance]:
    """Return the start of the next speaker's turn, or nothing when the speaker of `utterance` talks on."""
    following = utterances[utterance.index + 1 : utterance.index + 1 + MAX_REPLY_DISTANCE]
    turns = groupby(following, key=lambda other: other.speaker)
    return next((list(turn) for speaker, turn in turns if speaker != utterance.speaker), [])


def get_preceding(utterances: Sequence[Utterance], utterance: Utterance, count: int) -> list[Utterance]:
    """Return up to `count` utterances before `utterance`, the nearest first."""
    return list(reversed(utterances[max(0, utterance.index - count) : utterance.index]))


def get_previous_speaker(utterances: Sequence[Utterance], utterance: Utterance) -> str | None:
    preceding = get_preceding(utterances, utterance, MAX_REPLY_DISTANCE)
    return next((other.speaker for other in preceding if other.speaker != utterance.speaker), None)


def _build_symbols(sentence: Sentence, name_indexes: set[int], deadlines: Sequence[DeadlineMention]) -> tuple[str, ...]:
    marks = dict.fromkeys(name_indexes, NAME) | {index: DATE for deadline in deadlines for index in deadline.indexes}
    return tuple(marks.get(index) or _get_word_symbol(sentence, index) for index in range(len(sentence.tokens)))


def _get_word_symbol(sentence: Sentence, index: int) -> str:
    token = sentence.tokens[index]
    if token.text in {"IT", "I.T"}:
        return "IT"
    if index > 0 and token.word in WORDS["dialect_you"]:
        return "you"
    return "TEAM_NAME" if is_team_name(sentence, index) else token.word


def _find_deadline_mentions(
    sentence: Sentence, reference_date: date, event_dates: Mapping[str, date]
) -> Iterator[DeadlineMention]:
    dated_indexes: set[int] = set()
    for deadline in find_deadlines(sentence.text, reference_date=reference_date, event_dates=event_dates):
        if indexes := sentence.get_token_indexes(deadline.start, deadline.end):
            dated_indexes.update(indexes)
            tokens = sentence.tokens[indexes.start : indexes.stop]
            yield DeadlineMention(indexes, tokens, deadline.expression, deadline.due_date)
    for indexes in filter(dated_indexes.isdisjoint, find_time_allowances(sentence.words)):
        tokens = sentence.tokens[indexes.start : indexes.stop]
        expression = " ".join(token.text for token in tokens)
        if due_date := resolve_due_date(f"in {expression}", reference_date=reference_date):
            yield DeadlineMention(indexes, tokens, expression, due_date, is_time_allowance=True)
