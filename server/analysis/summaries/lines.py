"""A line of a brief before it is written out, and the selection of lines that do not repeat one another."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property

from analysis.summaries.statements.clauses import Clause
from analysis.summaries.statements.phrases import Phrase, parse_imperative, write_sentence
from analysis.summaries.supersession import Claim, is_superseded, parse_claim
from analysis.text import capitalize_first, get_lemma
from analysis.types import ActionItem, BriefLine

MIN_REPEATED_SHARE = 0.7
MIN_REPEATED_SHARE_IN_SEGMENT = 0.6


@dataclass(frozen=True)
class Line:
    """`clause` is where the line was said. A task has none, and may have an `owner`.

    `is_explicit` marks a decision that was announced as one, and `is_inferred` one that only the passage model found.
    """

    phrase: Phrase
    segment_indexes: tuple[int, ...]
    clause: Clause | None = None
    is_imperative: bool = False
    is_question: bool = False
    is_explicit: bool = False
    is_inferred: bool = False
    owner: str | None = None

    @cached_property
    def claim(self) -> Claim:
        return parse_claim(self.phrase)


def convert_action_item(item: ActionItem) -> Line:
    return Line(parse_imperative(item.text), item.segment_indexes, is_imperative=True, owner=item.owner)


def select_distinct(ranked_lines: Iterable[Line], *, shown_lines: Sequence[Line], max_count: int) -> list[Line]:
    """Return the first `max_count` of `ranked_lines` that repeat neither one another nor one of `shown_lines`."""
    selected: list[Line] = []
    for line in ranked_lines:
        if len(selected) == max_count:
            break
        if not any(_is_repeat(line, other) for other in (*selected, *shown_lines)):
            selected.append(line)
    return selected


def remove_outdated(lines: Iterable[Line], later_lines: Sequence[Line]) -> Iterator[Line]:
    """Yield the `lines` that no line of `later_lines` which was said after them reverses or settles."""
    for line in lines:
        later_claims = (other.claim for other in later_lines if _get_position(other) > _get_position(line))
        if not any(is_superseded(line.claim, claim) for claim in later_claims):
            yield line


def write_lines(lines: Iterable[Line]) -> tuple[BriefLine, ...]:
    """Return `lines` as sentences, in spoken order."""
    return tuple(
        BriefLine(write_sentence(line.phrase, "?" if line.is_question else "."), line.segment_indexes)
        for line in sort_by_time(lines)
    )


def sort_by_time(lines: Iterable[Line]) -> list[Line]:
    return sorted(lines, key=_get_position)


def _get_position(line: Line) -> tuple[int, int]:
    return line.segment_indexes[0], line.clause.index if line.clause else 0


def _is_repeat(line: Line, other: Line) -> bool:
    if line.clause is other.clause:
        return True
    stems, other_stems = line.phrase.stems, other.phrase.stems
    shared_count = len(stems & other_stems)
    if other.clause is None and _restates_task(line, other):
        return True
    if line.segment_indexes[0] in other.segment_indexes[: 1 if other.clause else None] and line.is_imperative:
        return shared_count >= max(MIN_REPEATED_SHARE_IN_SEGMENT * min(len(stems), len(other_stems)), 1)
    if other.clause and line.phrase.subject_stems and line.phrase.subject_stems <= other.phrase.subject_stems:
        return line.claim.amounts <= other_stems and line.claim.subject <= other_stems
    if other.clause is None and line.phrase.words[:2] == ("go", "with"):
        # The task "Book the DJ" does not say that a DJ was chosen.
        return False
    # "The venue holds ninety" adds to the task "Book the venue", so the share is that of the new line.
    is_covered = shared_count >= MIN_REPEATED_SHARE * len(stems)
    return is_covered or (other.clause is not None and len(other_stems) > 1 and other_stems <= stems)


def _restates_task(line: Line, task: Line) -> bool:
    """Match "Maria is getting three quotes" and the recap "Maria has the quotes" with her task "Get three quotes"."""
    if line.phrase.stems.isdisjoint(task.phrase.stems):
        return False
    has_verb = task.phrase.words[0] in {get_lemma(word, "VERB") for word in line.phrase.words}
    has_owner = task.owner is not None and line.phrase.text.lower().startswith(task.owner.lower())
    is_past = "E" in line.phrase.shape and "V" not in line.phrase.shape
    return (has_owner and not is_past) or (has_verb and line.segment_indexes[0] in task.segment_indexes)


def join_list(parts: Sequence[str]) -> str:
    return parts[0] if len(parts) == 1 else f"{', '.join(parts[:-1])} and {parts[-1]}"


def build_sentence(text: str, segment_indexes: Sequence[int]) -> BriefLine:
    return BriefLine(f"{capitalize_first(text)}.", tuple(dict.fromkeys(segment_indexes)))
