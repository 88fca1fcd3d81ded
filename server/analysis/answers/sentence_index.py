"""The source text as sentences, with the sentences in which each term occurs."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby

import numpy as np

from analysis.answers.terms import WORDS, build_alternation, extract_terms, split_words
from analysis.passages import iterate_bounded_ranges
from analysis.types import Segment

LIST_NUMBER_PATTERN = re.compile(r"[\d.]+")
ANNOUNCEMENT_PATTERN = re.compile(build_alternation("announcement"), re.IGNORECASE)
MAX_ANNOUNCEMENT_TERM_COUNT = 6
MAX_LABEL_WORD_COUNT = 4
MAX_TITLE_TERM_COUNT = 8
MAX_FRAGMENT_TERM_COUNT = 3
# A pronoun further into a sentence usually refers to something in that sentence.
MAX_ANAPHOR_INDEX = 5


@dataclass(frozen=True)
class SourceSentence:
    text: str
    terms: list[str]
    segment_index: int
    speaker: str | None
    is_heading: bool

    @property
    def is_question(self) -> bool:
        return self.text.endswith("?")


class SentenceIndex:
    """Each array has one entry per sentence. A sentence without an antecedent or a heading points to itself."""

    def __init__(self, segments: Sequence[Segment]) -> None:
        self.sentences = [
            sentence for index, segment in enumerate(segments) for sentence in build_sentences(segment, index)
        ]
        self.postings: dict[str, list[int]] = defaultdict(list)
        for sentence_index, sentence in enumerate(self.sentences):
            for term in dict.fromkeys(sentence.terms):
                self.postings[term].append(sentence_index)
        self.segment_indexes = np.array([sentence.segment_index for sentence in self.sentences])
        self.term_counts = np.array([len(sentence.terms) for sentence in self.sentences])
        self.antecedent_indexes = np.array(find_antecedents(self.sentences))
        self.heading_indexes = np.array(find_headings(self.sentences))
        self.is_meeting = any(segment.speaker for segment in segments)
        self.has_title = bool(self.sentences) and is_title(self.sentences[0])


def build_sentences(segment: Segment, segment_index: int) -> list[SourceSentence]:
    """The opening words of a passage such as "3. Rent. The tenant pays…" count as a heading."""
    texts = split_sentences(segment.text)
    has_label = not segment.speaker and bool(texts) and is_label(texts[0], is_alone=len(texts) == 1)
    return [
        SourceSentence(
            text, extract_terms(text), segment_index, segment.speaker, segment.is_heading or (has_label and index == 0)
        )
        for index, text in enumerate(texts)
    ]


def is_title(sentence: SourceSentence) -> bool:
    return not sentence.speaker and len(sentence.terms) <= MAX_TITLE_TERM_COUNT and sentence.text[-1].isalnum()


def is_label(text: str, *, is_alone: bool) -> bool:
    words = [word for word in text.rstrip(".:,").split() if word not in ("and", "of", "&")]
    words = words[1:] if words and LIST_NUMBER_PATTERN.fullmatch(words[0]) else words
    if len(words) > MAX_LABEL_WORD_COUNT or not all(word.isalpha() for word in words):
        return False
    return all(word[0].isupper() for word in words) and not (is_alone and text.endswith("."))


def split_sentences(text: str) -> list[str]:
    text = text.strip()
    return [text[start:end] for start, end in iterate_bounded_ranges(text)]


def find_antecedents(sentences: Sequence[SourceSentence]) -> list[int]:
    antecedent_indexes = []
    previous_index = 0
    for index, sentence in enumerate(sentences):
        antecedent_indexes.append(previous_index if is_continuation(sentence, sentences[previous_index]) else index)
        if sentence.terms:
            previous_index = index
    return antecedent_indexes


def is_continuation(sentence: SourceSentence, previous: SourceSentence) -> bool:
    """Match a reply, a spoken fragment ("Four hundred pounds.") and a sentence such as "It costs $40."."""
    if previous.is_question or is_announcement(previous):
        return True
    if sentence.speaker and len(sentence.terms) <= MAX_FRAGMENT_TERM_COUNT:
        return not WORDS["new_subject"] & set(split_words(sentence.text)[:1])
    if not sentence.speaker and sentence.segment_index != previous.segment_index:
        return False
    opening = " ".join(sentence.text.split(maxsplit=MAX_ANAPHOR_INDEX)[:MAX_ANAPHOR_INDEX])
    return not WORDS["anaphor"].isdisjoint(split_words(opening))


def is_announcement(sentence: SourceSentence) -> bool:
    """Example: "Item two, the ash trees."."""
    is_short = len(sentence.terms) <= MAX_ANNOUNCEMENT_TERM_COUNT
    return bool(sentence.speaker and is_short and ANNOUNCEMENT_PATTERN.match(sentence.text))


def find_headings(sentences: Sequence[SourceSentence]) -> list[int]:
    """A heading that opens a passage covers only that passage."""
    heading_indexes: list[int] = []
    section_heading_index = None
    for _, group in groupby(range(len(sentences)), key=lambda index: sentences[index].segment_index):
        indexes = list(group)
        has_heading = sentences[indexes[0]].is_heading
        heading_index = indexes[0] if has_heading else section_heading_index
        heading_indexes += indexes if heading_index is None else [heading_index] * len(indexes)
        if has_heading:
            section_heading_index = indexes[-1] if sentences[indexes[-1]].is_heading else None
    return heading_indexes
