"""A meeting as the summary rules see it: clauses, speaker names and the weight of each word."""

import heapq
import math
import re
from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property

from analysis.summaries.statements.clauses import Clause, build_clauses
from analysis.summaries.statements.phrases import Phrase
from analysis.summaries.vocabulary import compile_pattern, get_class_stems, is_unknown_word
from analysis.text import STOP_WORDS, build_sentences, get_rarity, stem_word
from analysis.types import Segment

LONG_MEETING_WORD_COUNT = 1200
MAX_TEAM_SIZE = 7
TOP_STEM_COUNT = 40
MAIN_STEM_COUNT = 2
MIN_TOPIC_COUNT = 3
WORDS_PER_TOPIC_MENTION = 150
SUPPOSITION_CLAUSE_COUNT = 3
SUPPOSITION = compile_pattern("if | what if | suppose | imagine | assuming | let us (say | assume | imagine)")
ADDRESS = compile_pattern("let us | (can | could | will | would) you | we (decided | agreed) | everyone | welcome")


@dataclass(frozen=True)
class Transcript:
    """`stem_counts` counts clauses. A stem's weight is high when it is frequent here and rare in general English."""

    clauses: Sequence[Clause]
    speaker_names: Mapping[str, str]
    stem_counts: Counter[str]
    stem_weights: Mapping[str, float]
    word_count: int

    @property
    def is_long(self) -> bool:
        return self.word_count >= LONG_MEETING_WORD_COUNT

    @cached_property
    def is_memo(self) -> bool:
        """One voice that addresses nobody."""
        has_one_speaker = len({clause.speaker for clause in self.clauses}) == 1
        return has_one_speaker and not any(ADDRESS.search(clause.spoken.words) for clause in self.clauses)

    @cached_property
    def has_several_teams(self) -> bool:
        """On a call of many voices, a reader cannot tell who "we" is."""
        return len({clause.speaker for clause in self.clauses}) > MAX_TEAM_SIZE

    @cached_property
    def top_stems(self) -> frozenset[str]:
        return frozenset(heapq.nlargest(TOP_STEM_COUNT, sorted(self.stem_weights), key=self.stem_weights.__getitem__))

    @cached_property
    def main_stems(self) -> frozenset[str]:
        """The two nouns that run through the whole meeting, and so tell none of its passages from another."""
        counts = Counter(stem for clause in self.clauses for stem in clause.body.subject_stems & self.top_stems)
        return frozenset(heapq.nlargest(MAIN_STEM_COUNT, sorted(counts), key=counts.__getitem__))

    @cached_property
    def small_talk_stems(self) -> frozenset[str]:
        """Coffee is small talk, except in a meeting that keeps returning to it."""
        min_topic_count = max(MIN_TOPIC_COUNT, self.word_count // WORDS_PER_TOPIC_MENTION)
        return frozenset(
            stem for stem in get_class_stems("small_talk_word") if self.stem_counts[stem] < min_topic_count
        )

    def has_misheard_word(self, phrase: Phrase) -> bool:
        """Find an unknown word that is no name and was said only once: "snurged"."""
        words = re.findall(r"\b[a-z]+\b", phrase.text)
        return any(self.stem_counts[stem_word(word)] <= 1 and is_unknown_word(word) for word in words)

    def is_hypothetical(self, clause: Clause) -> bool:
        """Match the second sentence of "Suppose the disk fills up. The backup fails."."""
        return any(
            other.speaker == clause.speaker
            and SUPPOSITION.match(other.body.words)
            and (other.body.words[0] != "if" or clause.sentence_index - other.sentence_index <= 1)
            for other in self.get_preceding_clauses(clause, SUPPOSITION_CLAUSE_COUNT if self.is_long else 1)
        )

    def sum_weights(self, stems: Iterable[str]) -> float:
        # fsum gives the same result for any order of a set.
        return math.fsum(self.stem_weights.get(stem, 0.0) for stem in stems)

    def get_preceding_clauses(self, clause: Clause, count: int) -> Sequence[Clause]:
        return self.clauses[max(clause.index - count, 0) : clause.index]

    def get_following_clauses(self, clause: Clause, count: int) -> Sequence[Clause]:
        return self.clauses[clause.index + 1 : clause.index + 1 + count]

    def get_speaker_name(self, clause: Clause) -> str | None:
        """An imported transcript has names in place of labels such as "Speaker 2"."""
        speaker = clause.speaker or ""
        return self.speaker_names.get(speaker) or (speaker if speaker.replace(" ", "").isalpha() else None)


def build_transcript(segments: Sequence[Segment], speaker_names: Mapping[str, str]) -> Transcript:
    clauses = build_clauses(build_sentences(segments))
    stem_counts = Counter(stem for clause in clauses for stem in clause.body.stems)
    rarities: dict[str, float] = {}
    for word in {word for clause in clauses for word in clause.body.words} - STOP_WORDS:
        rarities[stem_word(word)] = min(get_rarity(word), rarities.get(stem_word(word), 1.0))
    return Transcript(
        clauses=clauses,
        speaker_names=speaker_names,
        stem_counts=stem_counts,
        stem_weights={stem: rarities.get(stem, 0.0) * math.log2(1 + count) for stem, count in stem_counts.items()},
        word_count=sum(len(clause.spoken) for clause in clauses),
    )
