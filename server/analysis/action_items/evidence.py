"""Builds an ActionItem, with the segments and characters that show where each field came from."""

from collections.abc import Iterable, Iterator, Sequence
from itertools import groupby

from analysis.action_items.owners import Owner
from analysis.action_items.utterances import DeadlineMention
from analysis.text import Token
from analysis.types import ActionItem, EvidenceSpan, SpanKind


def build_action_item(
    text: str,
    *,
    task_tokens: Sequence[Token],
    owner: Owner | None,
    deadline: DeadlineMention | None,
    other_segment_indexes: Iterable[int] = (),
) -> ActionItem:
    """The segment of the first of `task_tokens` is cited first. Spans never overlap."""
    kinds: dict[Token, SpanKind] = dict.fromkeys(task_tokens, "task")
    kinds.update(dict.fromkeys(owner.tokens if owner else (), "owner"))
    kinds.update(dict.fromkeys(deadline.tokens if deadline else (), "deadline"))
    segment_indexes = [*(token.segment_index for token in kinds), *other_segment_indexes]
    return ActionItem(
        text=text,
        segment_indexes=tuple(dict.fromkeys(segment_indexes)),
        owner=owner.name if owner else None,
        owner_speaker=owner.speaker if owner else None,
        due_date=deadline.due_date if deadline else None,
        deadline_expression=deadline.expression if deadline else None,
        spans=tuple(_build_spans(kinds)),
    )


def _build_spans(kinds: dict[Token, SpanKind]) -> Iterator[EvidenceSpan]:
    """Yield one span for each run of tokens that have the same segment and kind."""
    tokens = sorted(kinds, key=lambda token: (token.segment_index, token.start))
    for (segment_index, kind), group in groupby(tokens, key=lambda token: (token.segment_index, kinds[token])):
        run = list(group)
        yield EvidenceSpan(kind, segment_index, run[0].start, run[-1].end)
