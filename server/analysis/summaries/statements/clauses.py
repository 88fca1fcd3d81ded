"""Splits spoken sentences, which run on, into clauses that each state one thing."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property

from analysis.summaries.statements.phrases import Phrase, build_phrase
from analysis.summaries.statements.repairs import remove_word_fragments
from analysis.summaries.statements.shapes import CLAUSE_START_PATTERN
from analysis.summaries.statements.trimming import measure_opening, remove_inner_fillers, trim_ending
from analysis.summaries.vocabulary import TIME_WORDS, WORD_CLASSES, compile_pattern
from analysis.text import Sentence, is_common_word

CLAUSE_LINKS = frozenset({"and", "but", "so", "because", "cause", "although", "whereas"})
QUESTION_SHAPE_PATTERN = re.compile(r"(W[QJRN]*)?[AM]R?[PYX]|W[QJRN]*[AM]")
FINITE_VERB_PATTERN = re.compile(r"[MAVZE]")
TIME_PHRASE = compile_pattern("<opening_filler>* (last | next | this) <time_noun>")
# These bound the work per word, so that a sentence of any length is split in linear time.
LOOKAHEAD_LENGTH = 12
MAX_CLAUSE_LENGTH = 60


@dataclass(frozen=True, eq=False)
class Clause:
    """`spoken` is the clause as said, `body` is its statement, and `opening` holds the words before the body."""

    index: int
    sentence_index: int
    speaker: str | None
    spoken: Phrase
    opening: tuple[str, ...]
    body: Phrase
    is_question: bool

    @cached_property
    def segment_indexes(self) -> tuple[int, ...]:
        return tuple(dict.fromkeys(token.segment_index for token in (self.body or self.spoken).tokens))


def build_clauses(sentences: Sequence[Sentence]) -> list[Clause]:
    clauses: list[Clause] = []
    for sentence_index, sentence in enumerate(_attach_time_phrases(sentences)):
        for spoken in _split_sentence(build_phrase(remove_word_fragments(sentence.tokens))):
            opening_length = measure_opening(spoken)
            body = remove_inner_fillers(trim_ending(spoken[opening_length:]))
            opening = spoken.words[:opening_length]
            clauses.append(
                Clause(
                    len(clauses), sentence_index, sentence.speaker, spoken, opening, body, _is_question(body, spoken)
                )
            )
    return clauses


def _attach_time_phrases(sentences: Sequence[Sentence]) -> list[Sentence]:
    """Undo the break in the unpunctuated "last year | we raised four thousand", which would change its meaning."""
    joined: list[Sentence] = []
    for sentence in sentences:
        previous = joined[-1] if joined and joined[-1].speaker == sentence.speaker else None
        if previous and not previous.tokens[-1].punctuation and TIME_PHRASE.fullmatch(previous.words):
            joined[-1] = Sentence(sentence.speaker, previous.tokens + sentence.tokens)
        else:
            joined.append(sentence)
    return joined


def _is_question(body: Phrase, spoken: Phrase) -> bool:
    """A statement with a tag, such as "We ship in May, right?", is no question."""
    if not body:
        return False
    if "?" in spoken.tokens[-1].punctuation and (body.shape[0] in "WAM" or "," not in body.tokens[-1].punctuation):
        return True
    return QUESTION_SHAPE_PATTERN.match(body.shape) is not None


def _split_sentence(sentence: Phrase) -> Iterator[Phrase]:
    start = 0
    for index in range(1, len(sentence)):
        previous, token = sentence.tokens[index - 1 : index + 1]
        is_pause = bool(previous.punctuation.strip("'’")) or previous.segment_index != token.segment_index
        is_boundary = (is_pause or token.word in CLAUSE_LINKS) and _is_clause_boundary(
            sentence[start:index], sentence[index : index + LOOKAHEAD_LENGTH]
        )
        if is_boundary or _starts_minutes_item(sentence, index) or index - start == MAX_CLAUSE_LENGTH:
            yield sentence[start:index]
            start = index
    yield sentence[start:]


def _starts_minutes_item(sentence: Phrase, index: int) -> bool:
    """Match the name in "move the launch to March, Anna to send the report", where a full stop was lost."""
    previous, token = sentence.tokens[index - 1 : index + 1]
    if not sentence.shape.startswith("NTV", index) or token.word in TIME_WORDS:
        return False
    is_name = token.text.istitle() or not is_common_word(token.word)
    return is_name and (bool(previous.punctuation) or previous.word in TIME_WORDS)


def _is_clause_boundary(before: Phrase, after: Phrase) -> bool:
    """A condition stays with its consequence, so that neither is reported as a fact."""
    if before.shape[-1] in "DPKSMTHWp" or before.words[-1] in WORD_CLASSES["reporting_verb"] - {"agreed", "decided"}:
        return False
    is_inside_number = before.words[-1] in {"hundred", "thousand"} and after.shape.startswith(("KC", "KJ"))
    if is_inside_number or not _starts_clause(after):
        return False
    statement = before[measure_opening(before) :]
    if not FINITE_VERB_PATTERN.search(statement.shape):
        return len(statement) > 1 and statement.shape[0] not in "IS" and bool(before.tokens[-1].punctuation)
    return after.words[0] in {"but", "so"} or WORD_CLASSES["conditional"].isdisjoint(statement.words)


def _starts_clause(phrase: Phrase) -> bool:
    statement = phrase[measure_opening(phrase) :]
    if statement.words[:1] == ("which",) or statement.words[:2] == ("let", "us"):
        return True
    return CLAUSE_START_PATTERN.match(trim_ending(statement).shape) is not None
