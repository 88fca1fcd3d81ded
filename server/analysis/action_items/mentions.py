"""Combines a candidate with its text, owner and deadline, and collects the mentions of one task."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from enum import Enum, auto
from functools import cached_property
from operator import attrgetter

from analysis.action_items.candidates import Candidate, find_candidates
from analysis.action_items.constructions import SpeechAct
from analysis.action_items.due_dates import find_own_deadline
from analysis.action_items.exclusions import is_excluded
from analysis.action_items.matching import TaskTerms, parse_task_terms
from analysis.action_items.meeting import Meeting
from analysis.action_items.owners import Owner, resolve_owner
from analysis.action_items.task_text import TaskText, write_task_text
from analysis.action_items.utterances import DeadlineMention, Utterance


@dataclass(frozen=True)
class Mention:
    candidate: Candidate
    wording: TaskText
    owner: Owner | None
    deadline: DeadlineMention | None

    @property
    def utterance(self) -> Utterance:
        return self.candidate.utterance

    @property
    def terms(self) -> TaskTerms:
        return parse_task_terms(self.wording.text)

    @cached_property
    def specificity(self) -> tuple[bool, ...]:
        """Ranks "I'll write the notice" above "Staff need to be told", "I'll do the notice" and "I'll write it"."""
        wording = self.wording
        has_own_verb = not self.terms.has_generic_verb and not self.candidate.construction.implied_verb
        return (
            wording.is_complete,
            not wording.is_anaphoric,
            has_own_verb,
            not self.is_unassigned,
            self.candidate.act is not SpeechAct.OFFER,
        )

    @property
    def is_unassigned(self) -> bool:
        return self.candidate.act in {SpeechAct.NEED, SpeechAct.OMISSION}

    @property
    def is_first_person(self) -> bool:
        return self.candidate.act in {SpeechAct.COMMITMENT, SpeechAct.OFFER}


class Status(Enum):
    TENTATIVE = auto()
    CONFIRMED = auto()
    DECLINED = auto()
    CANCELLED = auto()


@dataclass(eq=False)
class Task:
    """The state of one task while the meeting is read. `utterances` holds everything that was said about it."""

    mentions: list[Mention]
    status: Status = Status.TENTATIVE
    owner: Owner | None = None
    deadline: DeadlineMention | None = None
    utterances: list[Utterance] = field(default_factory=list)

    @property
    def main_mention(self) -> Mention:
        """The first of the most specific mentions."""
        return max(self.mentions, key=attrgetter("specificity"))

    @property
    def text(self) -> str:
        return self.main_mention.wording.text

    def set_owner(self, owner: Owner | None) -> None:
        """A later owner wins. A repeat of the same owner keeps the words that first named them."""
        if owner and not (self.owner and self.owner.name == owner.name and self.owner.tokens):
            self.owner = owner

    def set_deadline(self, deadline: DeadlineMention | None) -> None:
        """A later deadline wins, unless it is vague or repeats the date."""
        current_date = self.deadline.due_date if self.deadline else None
        if deadline and not (current_date and deadline.due_date in {None, current_date}):
            self.deadline = deadline


def find_mentions(meeting: Meeting, utterance: Utterance) -> list[Mention]:
    candidates = find_candidates(utterance)
    return [_build_mention(meeting, candidate, candidates) for candidate in candidates if not is_excluded(candidate)]


def _build_mention(meeting: Meeting, candidate: Candidate, siblings: Sequence[Candidate]) -> Mention:
    wording = write_task_text(meeting, candidate)
    return Mention(candidate, wording, resolve_owner(meeting, candidate), find_own_deadline(candidate, siblings))
