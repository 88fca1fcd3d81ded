from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

from analysis.answers.sentence_index import SentenceIndex
from analysis.types import BriefDraft, BriefLine, Segment


@dataclass(frozen=True)
class Content:
    """All that an answer may use, in English. `brief` is what the user sees now, with their edits."""

    segments: Sequence[Segment]
    brief: BriefDraft
    # The lines of `brief` that the user wrote. They take precedence over the source text.
    edited_lines: Sequence[BriefLine] = ()
    # The owners that "I" in a question stands for.
    user_names: Sequence[str] = ()

    @cached_property
    def index(self) -> SentenceIndex:
        return SentenceIndex(self.segments)

    @cached_property
    def speakers(self) -> frozenset[str]:
        return frozenset(segment.speaker for segment in self.segments if segment.speaker)
